tinned-pineapple:
  name: tinned pineapple
  aliases: [canned pineapple, crushed pineapple, pineapple ring]
  aisle: tins
  links: [pineapple]
  usda: '09354'
  fdcId: 167767
  footprint: other-fruit
  plant: pineapple
  density: 0.77
  weights: { can: 260, slice: 45, each: 45 }
  unit: g

tinned-peaches:
  name: tinned peaches
  aliases: [canned peach, canned peaches]
  aisle: tins
  links: [peach]
  usda: '09238'
  fdcId: 169930
  footprint: other-fruit
  plant: peach
  density: 1.06
  weights: { can: 250 }
  unit: g

tinned-pears:
  name: tinned pears
  aliases: [canned pear]
  aisle: tins
  links: [pear]
  usda: '09254'
  fdcId: 169936
  footprint: apples
  plant: pear
  density: 1.05
  weights: { can: 230 }
  unit: g

tinned-apricots:
  name: tinned apricots
  aliases: [canned apricot]
  aisle: tins
  links: [apricot]
  usda: '09024'
  fdcId: 173937
  footprint: other-fruit
  plant: apricot
  density: 1.03
  weights: { can: 240 }
  unit: g

tinned-mandarins:
  name: tinned mandarins
  aliases: [canned mandarin orange]
  aisle: tins
  links: [orange, mandarin]
  usda: '09383'
  fdcId: 168184
  footprint: citrus
  plant: mandarin
  density: 0.8
  weights: { can: 175 }
  unit: g

fruit-cocktail:
  name: fruit cocktail
  aliases: [tinned fruit salad]
  aisle: tins
  links: [peach, pear, pineapple, grape, cherry]
  usda: '09097'
  fdcId: 174668
  footprint: other-fruit
  density: 1
  weights: { can: 250 }
  unit: g

maraschino-cherry:
  name: maraschino cherry
  plural: maraschino cherries
  aliases: [cocktail cherry]
  aisle: tins
  links: [cherry, sulphites]
  usda: '09328'
  fdcId: 167766
  footprint: other-fruit
  density: 0.7
  weights: { each: 5 }
  unit: g

raisins:
  name: raisins
  aliases: [black raisin, seedless raisin]
  aisle: nuts
  links: [grape, dried-fruit]
  usda: '09298'
  fdcId: 168165
  footprint: berries-and-grapes
  plant: grape
  density: 0.63
  weights: { handful: 30, box: 43 }
  unit: g

sultanas:
  name: sultanas
  aliases: [golden raisin]
  aisle: nuts
  links: [grape, sulphites, raisins]
  usda: '09297'
  fdcId: 168164
  footprint: berries-and-grapes
  plant: grape
  density: 0.63
  weights: { handful: 30 }
  unit: g

currants:
  name: currants
  aliases: [dried currant, zante currant]
  aisle: nuts
  links: [grape, raisins]
  usda: '09085'
  fdcId: 171724
  footprint: berries-and-grapes
  plant: grape
  density: 0.61
  weights: { handful: 30 }
  unit: g

mixed-dried-fruit:
  name: mixed dried fruit
  aliases: [dried mixed fruit]
  aisle: nuts
  links: [grape, orange, lemon, sulphites, raisins, sultanas, currants]
  estimate: { '09297': 0.5, '09298': 0.25, '09085': 0.15, '09426': 0.1 }
  footprint: berries-and-grapes
  plant: grape
  density: 0.63
  weights: { handful: 30 }
  unit: g

dried-fruit:
  name: dried fruit
  aisle: nuts
  family: true

date:
  name: date
  plural: dates
  aliases: [pitted date, stoned date, dried date, deglet noor date]
  aisle: nuts
  links: [dried-fruit]
  usda: '09087'
  fdcId: 171726
  footprint: other-fruit
  plant: date
  density: 0.62
  weights: { each: 7.1, handful: 40 }
  unit: g

medjool-date:
  name: Medjool date
  plural: Medjool dates
  aisle: nuts
  links: [date]
  usda: '09421'
  fdcId: 168191
  footprint: other-fruit
  plant: date
  density: 0.7
  weights: { each: 24 }
  unit: each

dried-apricots:
  name: dried apricots
  aliases: [ready to eat dried apricot]
  aisle: nuts
  links: [apricot, sulphites, dried-fruit]
  usda: '09032'
  fdcId: 173941
  footprint: other-fruit
  plant: apricot
  density: 0.55
  weights: { each: 8, handful: 40 }
  unit: g

dried-figs:
  name: dried figs
  aisle: nuts
  links: [fig, sulphites, dried-fruit]
  usda: '09094'
  fdcId: 174665
  footprint: other-fruit
  plant: fig
  density: 0.63
  weights: { each: 18 }
  unit: g

prunes:
  name: prunes
  aliases: [dried plum, pitted prune]
  aisle: nuts
  links: [plum, dried-fruit]
  usda: '09291'
  fdcId: 168162
  footprint: other-fruit
  plant: plum
  density: 0.74
  weights: { each: 9.5 }
  unit: g

dried-cranberries:
  name: dried cranberries
  aliases: [dried cranberry, craisins]
  aisle: nuts
  links: [cranberry, dried-fruit]
  usda: '09079'
  fdcId: 171723
  footprint: berries-and-grapes
  plant: cranberry
  density: 0.55
  weights: { handful: 30 }
  unit: g

dried-cherries:
  name: dried cherries
  aliases: [dried cherry, dried sour cherry, dried tart cherry]
  aisle: nuts
  links: [cherry, dried-fruit]
  usda: '09044'
  fdcId: 171708
  footprint: other-fruit
  plant: cherry
  density: 0.68
  weights: { handful: 30 }
  unit: g

dried-blueberries:
  name: dried blueberries
  aliases: [dried blueberry]
  aisle: nuts
  links: [blueberry, dried-fruit]
  usda: '09163'
  fdcId: 168158
  footprint: berries-and-grapes
  plant: blueberry
  density: 0.68
  weights: { handful: 30 }
  unit: g

dried-mango:
  name: dried mango
  aisle: nuts
  links: [mango, sulphites, dried-fruit]
  usda: '09178'
  fdcId: 169091
  footprint: other-fruit
  plant: mango
  density: 0.5
  weights: { slice: 8 }
  unit: g

dried-apple:
  name: dried apple
  aliases: [dried apple ring]
  aisle: nuts
  links: [apple, sulphites, dried-fruit]
  usda: '09011'
  fdcId: 171691
  footprint: apples
  plant: apple
  density: 0.36
  weights: { each: 6.4 }
  unit: g

dried-pear:
  name: dried pear
  aisle: nuts
  links: [pear, sulphites, dried-fruit]
  usda: '09259'
  fdcId: 169121
  footprint: other-fruit
  plant: pear
  density: 0.76
  weights: { each: 18 }
  unit: g

goji-berries:
  name: goji berries
  aliases: [goji berry, dried goji berry, wolfberry]
  aisle: nuts
  links: [sulphites, berries, nightshades, dried-fruit]
  usda: '09110'
  fdcId: 173032
  footprint: berries-and-grapes
  plant: goji
  density: 0.38
  weights: { handful: 20 }
  unit: g

barberries:
  name: barberries
  aliases: [dried barberry, barberry, zereshk]
  aisle: nuts
  links: [berries, dried-fruit]
  estimate: { '09085': 1 }
  footprint: berries-and-grapes
  plant: barberry
  density: 0.4
  unit: tbsp

freeze-dried-raspberries:
  name: freeze-dried raspberries
  aisle: baking
  links: [raspberry]
  estimate: { '09302': 6.5 }
  footprint: berries-and-grapes
  plant: raspberry
  density: 0.12
  unit: g

freeze-dried-strawberries:
  name: freeze-dried strawberries
  aisle: baking
  links: [strawberry]
  estimate: { '09316': 10 }
  footprint: berries-and-grapes
  plant: strawberry
  density: 0.1
  unit: g

mixed-peel:
  name: mixed peel
  aliases: [candied peel, candied orange peel, candied citrus peel, candied fruit]
  aisle: baking
  links: [orange, lemon, sulphites]
  usda: '09426'
  fdcId: 167781
  footprint: citrus
  density: 0.7
  unit: g

glace-cherry:
  name: glacé cherry
  plural: glacé cherries
  aliases: [candied cherry]
  aisle: baking
  links: [cherry, sulphites]
  usda: '09426'
  fdcId: 167781
  footprint: other-fruit
  density: 0.8
  weights: { each: 5 }
  unit: g
