frozen-peas:
  name: frozen peas
  aliases: [petits pois, frozen garden peas, frozen green peas, frozen petits pois]
  aisle: frozen
  links: [peas]
  usda: '11312'
  fdcId: 170016
  footprint: peas
  plant: pea
  density: 0.57
  weights: { handful: 50, package: 284, bag: 900 }
  unit: g

sweetcorn:
  name: sweetcorn
  aliases: [sweet corn, corn kernel, frozen corn, frozen sweetcorn, sweetcorn kernel, frozen corn kernel]
  aisle: frozen
  links: [corn]
  usda: '11178'
  fdcId: 168398
  footprint: maize
  plant: maize
  density: 0.6
  weights: { handful: 50, can: 165, package: 284, ear: 102 }
  unit: g

frozen-spinach:
  name: frozen spinach
  aliases: [frozen chopped spinach, frozen leaf spinach]
  aisle: frozen
  links: [spinach]
  usda: '11463'
  fdcId: 169287
  footprint: other-vegetables
  plant: spinach
  density: 0.66
  weights: { package: 284, cube: 30, block: 30 }
  unit: g

frozen-mixed-vegetables:
  name: frozen mixed vegetables
  aliases: [mixed vegetables, frozen vegetables, mixed veg]
  aisle: frozen
  links: [carrot, peas, corn, green-beans, sweetcorn]
  usda: '11583'
  fdcId: 170471
  footprint: other-vegetables
  density: 0.6
  weights: { package: 284 }
  unit: g

frozen-peas-and-carrots:
  name: frozen peas and carrots
  aliases: [peas and carrots]
  aisle: frozen
  links: [peas, carrot]
  usda: '11322'
  fdcId: 170425
  footprint: other-vegetables
  plant: pea
  density: 0.59
  weights: { package: 284 }
  unit: g

frozen-berries:
  name: frozen mixed berries
  aliases: [frozen berry, frozen berries, frozen summer fruits, frozen forest fruits]
  aisle: frozen
  links: [strawberry, raspberry, blueberry, blackberry, mixed-berries]
  estimate: { '09318': 0.25, '09302': 0.25, '09054': 0.25, '09048': 0.25 }
  footprint: berries-and-grapes
  plant: mixed berries
  density: 0.62
  weights: { handful: 60, bag: 500 }
  unit: g

frozen-blueberries:
  name: frozen blueberries
  aisle: frozen
  links: [blueberry]
  usda: '09054'
  fdcId: 173950
  footprint: berries-and-grapes
  plant: blueberry
  density: 0.65
  weights: { handful: 60 }
  unit: g

frozen-raspberries:
  name: frozen raspberries
  aisle: frozen
  links: [raspberry]
  usda: '09302'
  fdcId: 167755
  footprint: berries-and-grapes
  plant: raspberry
  density: 0.59
  weights: { handful: 60 }
  unit: g

frozen-strawberries:
  name: frozen strawberries
  aisle: frozen
  links: [strawberry]
  usda: '09318'
  fdcId: 168173
  footprint: berries-and-grapes
  plant: strawberry
  density: 0.63
  weights: { each: 12, handful: 70 }
  unit: g

frozen-cherries:
  name: frozen cherries
  aliases: [frozen dark cherries, frozen sweet cherries]
  aisle: frozen
  links: [cherry]
  usda: '09070'
  fdcId: 171719
  footprint: berries-and-grapes
  plant: cherry
  density: 0.65
  weights: { handful: 70 }
  unit: g

frozen-mango:
  name: frozen mango
  aliases: [frozen mango chunks]
  aisle: frozen
  links: [mango]
  usda: '09176'
  fdcId: 169910
  footprint: other-fruit
  plant: mango
  density: 0.7
  weights: { handful: 70 }
  unit: g

frozen-pineapple:
  name: frozen pineapple
  aliases: [frozen pineapple chunks]
  aisle: frozen
  links: [pineapple]
  usda: '09266'
  fdcId: 169124
  footprint: other-fruit
  plant: pineapple
  density: 0.7
  weights: { handful: 70 }
  unit: g

acai-puree:
  name: frozen açaí purée
  aliases: [acai, acai puree, acai pulp]
  aisle: frozen
  estimate: { '09037': 0.33, '09042': 0.2 }
  footprint: berries-and-grapes
  plant: acai
  density: 1
  weights: { sachet: 100, package: 100 }
  unit: g
