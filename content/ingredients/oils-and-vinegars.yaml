olive-oil:
  name: olive oil
  aliases: [light olive oil, mild olive oil, pure olive oil]
  aisle: sauces
  links: [olive-plant]
  usda: '04053'
  fdcId: 171413
  footprint: olive-oil
  staple: true
  density: 0.91
  unit: tbsp

extra-virgin-olive-oil:
  name: extra virgin olive oil
  aliases: [virgin olive oil, EVOO]
  aisle: sauces
  links: [olive-oil]
  usda: '04053'
  fdcId: 171413
  footprint: olive-oil
  staple: true
  density: 0.91
  unit: tbsp

vegetable-oil:
  name: vegetable oil
  aliases: [oil, cooking oil, neutral oil, veg oil, vegetable cooking oil, frying oil, flavourless oil, salad oil]
  aisle: sauces
  usda: '04582'
  fdcId: 172336
  footprint: rapeseed-oil
  staple: true
  density: 0.92
  unit: tbsp

rapeseed-oil:
  name: rapeseed oil
  aliases: [canola oil, canola]
  aisle: sauces
  links: [vegetable-oil]
  usda: '04582'
  fdcId: 172336
  footprint: rapeseed-oil
  staple: true
  density: 0.92
  unit: tbsp

sunflower-oil:
  name: sunflower oil
  aliases: [sunflower seed oil]
  aisle: sauces
  links: [vegetable-oil, sunflower-seeds]
  usda: '04506'
  fdcId: 171025
  footprint: sunflower-oil
  staple: true
  density: 0.92
  unit: tbsp

corn-oil:
  name: corn oil
  aliases: [maize oil]
  aisle: sauces
  links: [corn]
  usda: '04518'
  fdcId: 171029
  footprint: sunflower-oil
  density: 0.92
  unit: tbsp

soybean-oil:
  name: soya oil
  aliases: [soybean oil, soy oil]
  aisle: sauces
  links: [soy]
  usda: '04044'
  fdcId: 171411
  footprint: soybean-oil
  density: 0.92
  unit: tbsp

groundnut-oil:
  name: groundnut oil
  aliases: [peanut oil, arachis oil]
  aisle: sauces
  links: [peanut]
  usda: '04042'
  fdcId: 171410
  footprint: sunflower-oil
  density: 0.92
  unit: tbsp

sesame-oil:
  name: sesame oil
  aliases: [toasted sesame oil, dark sesame oil, gingelly oil, sesame seed oil, chamgireum, til oil]
  aisle: sauces
  links: [sesame-seeds]
  usda: '04058'
  fdcId: 171016
  footprint: sunflower-oil
  density: 0.92
  unit: tbsp

coconut-oil:
  name: coconut oil
  aliases: [virgin coconut oil]
  aisle: sauces
  links: [coconut]
  usda: '04047'
  fdcId: 171412
  footprint: palm-oil
  density: 0.92
  unit: tbsp

avocado-oil:
  name: avocado oil
  aisle: sauces
  links: [avocado]
  usda: '04581'
  fdcId: 173573
  footprint: olive-oil
  density: 0.92
  unit: tbsp

grapeseed-oil:
  name: grapeseed oil
  aliases: [grape seed oil]
  aisle: sauces
  links: [grape]
  usda: '04517'
  fdcId: 171028
  footprint: rapeseed-oil
  density: 0.92
  unit: tbsp

safflower-oil:
  name: safflower oil
  aisle: sauces
  usda: '04511'
  fdcId: 171027
  footprint: sunflower-oil
  density: 0.92
  unit: tbsp

rice-bran-oil:
  name: rice bran oil
  aisle: sauces
  links: [rice, rice-bran]
  usda: '04037'
  fdcId: 171013
  footprint: rapeseed-oil
  density: 0.92
  unit: tbsp

walnut-oil:
  name: walnut oil
  aisle: sauces
  links: [walnut]
  usda: '04528'
  fdcId: 171030
  footprint: rapeseed-oil
  density: 0.92
  unit: tbsp

hazelnut-oil:
  name: hazelnut oil
  aisle: sauces
  links: [hazelnut]
  usda: '04532'
  fdcId: 171427
  footprint: rapeseed-oil
  density: 0.92
  unit: tbsp

almond-oil:
  name: almond oil
  aisle: sauces
  links: [almond]
  usda: '04529'
  fdcId: 171031
  footprint: rapeseed-oil
  density: 0.92
  unit: tbsp

flaxseed-oil:
  name: flaxseed oil
  aliases: [linseed oil, flax oil]
  aisle: sauces
  links: [flaxseed]
  usda: '42231'
  fdcId: 167702
  footprint: rapeseed-oil
  density: 0.92
  unit: tbsp

pumpkin-seed-oil:
  name: pumpkin seed oil
  aisle: sauces
  links: [pumpkin-seeds]
  estimate: { '04518': 1 }
  footprint: rapeseed-oil
  density: 0.92
  unit: tbsp

mustard-oil:
  name: mustard oil
  aisle: sauces
  links: [mustard]
  usda: '04583'
  fdcId: 172337
  footprint: rapeseed-oil
  density: 0.92
  unit: tbsp

palm-oil:
  name: palm oil
  aliases: [red palm oil, dendê oil]
  aisle: sauces
  usda: '04055'
  fdcId: 171015
  footprint: palm-oil
  density: 0.92
  unit: tbsp

chilli-oil:
  name: chilli oil
  aliases: [chili oil, chile oil]
  aisle: sauces
  links: [chilli, sesame-seeds]
  estimate: { '04582': 1 }
  footprint: rapeseed-oil
  density: 0.92
  unit: tbsp

garlic-oil:
  name: garlic oil
  aliases: [garlic-infused oil, garlic-infused olive oil]
  aisle: sauces
  links: [garlic, olive-oil]
  estimate: { '04053': 1 }
  footprint: olive-oil
  density: 0.92
  unit: tbsp

lemon-oil:
  name: lemon oil
  aliases: [lemon-infused olive oil]
  aisle: sauces
  links: [lemon, olive-oil]
  estimate: { '04053': 1 }
  footprint: olive-oil
  density: 0.92
  unit: tbsp

truffle-oil:
  name: truffle oil
  aisle: sauces
  links: [mushroom, olive-oil, truffle]
  estimate: { '04053': 1 }
  footprint: olive-oil
  density: 0.92
  unit: tsp

cooking-spray:
  name: cooking spray
  aliases: [oil spray, nonstick cooking spray, nonstick spray, non-stick spray]
  aisle: sauces
  links: [soy]
  usda: '04679'
  fdcId: 171430
  footprint: rapeseed-oil
  density: 0.92
  weights: { each: 0.3 }
  unit: tbsp

vegetable-shortening:
  name: vegetable shortening
  aliases: [shortening, Crisco, Trex, white vegetable fat, dairy-free shortening]
  aisle: baking
  links: [soy]
  usda: '04615'
  fdcId: 173584
  footprint: palm-oil
  density: 0.87
  unit: g

vegetable-suet:
  name: vegetable suet
  aliases: [vegetarian suet]
  aisle: baking
  links: [wheat]
  estimate: { '04615': 0.85, '20481': 0.15 }
  footprint: palm-oil
  density: 0.55
  unit: g

lard:
  name: lard
  aliases: [pork fat, manteca, rendered fat, animal fat, strutto, smalec]
  aisle: chilled
  links: [pork]
  animal: [meat]
  usda: '04002'
  fdcId: 171401
  footprint: pork
  density: 0.87
  weights: { knob: 15 }
  unit: g

bacon-fat:
  name: bacon fat
  aliases: [bacon grease, bacon drippings]
  aisle: chilled
  links: [bacon]
  animal: [meat]
  usda: '04609'
  fdcId: 172345
  footprint: pork
  density: 0.87
  unit: tbsp

beef-dripping:
  name: beef dripping
  aliases: [dripping, beef fat, tallow, beef tallow]
  aisle: chilled
  links: [beef]
  animal: [meat]
  usda: '04001'
  fdcId: 171400
  footprint: dairy-beef
  density: 0.87
  unit: g

bone-marrow:
  name: bone marrow
  aliases: [marrow bones, beef bones, veal bones]
  aisle: meat-and-fish
  links: [beef]
  animal: [meat]
  estimate: { '35021': 1 }
  footprint: dairy-beef
  density: 0.87
  unit: g

suet:
  name: suet
  aliases: [beef suet, shredded suet]
  aisle: baking
  links: [beef, wheat]
  animal: [meat]
  usda: '13335'
  fdcId: 170193
  footprint: dairy-beef
  density: 0.55
  unit: g

duck-fat:
  name: duck fat
  aisle: sauces
  links: [duck]
  animal: [meat]
  estimate: { '04574': 1 }
  footprint: poultry
  density: 0.87
  unit: tbsp

goose-fat:
  name: goose fat
  aisle: sauces
  links: [goose]
  animal: [meat]
  usda: '04576'
  fdcId: 173572
  footprint: poultry
  density: 0.87
  unit: tbsp

chicken-fat:
  name: chicken fat
  aliases: [schmaltz]
  aisle: sauces
  links: [chicken]
  animal: [meat]
  usda: '04542'
  fdcId: 173564
  footprint: poultry
  density: 0.87
  unit: tbsp

vinegar:
  name: vinegar
  aliases: [white vinegar, distilled vinegar, distilled white vinegar, spirit vinegar]
  aisle: sauces
  usda: '02053'
  fdcId: 172237
  footprint: wine
  staple: true
  density: 1.01
  unit: tbsp

cider-vinegar:
  name: cider vinegar
  aliases: [apple cider vinegar, apple vinegar]
  aisle: sauces
  links: [vinegar, apple, sulphites]
  usda: '02048'
  fdcId: 173469
  footprint: apples
  staple: true
  density: 1.01
  unit: tbsp

red-wine-vinegar:
  name: red wine vinegar
  aliases: [wine vinegar]
  aisle: sauces
  links: [vinegar, sulphites, grape]
  usda: '02068'
  fdcId: 172240
  footprint: wine
  staple: true
  density: 1.01
  unit: tbsp

white-wine-vinegar:
  name: white wine vinegar
  aliases: [champagne vinegar]
  aisle: sauces
  links: [vinegar, sulphites, grape]
  estimate: { '02048': 1 }
  footprint: wine
  staple: true
  density: 1.01
  unit: tbsp

sherry-vinegar:
  name: sherry vinegar
  aisle: sauces
  links: [vinegar, sulphites, grape]
  estimate: { '02048': 1 }
  footprint: wine
  density: 1.01
  unit: tbsp

tarragon-vinegar:
  name: tarragon vinegar
  aisle: sauces
  links: [vinegar, white-wine-vinegar, tarragon]
  estimate: { '02048': 1 }
  footprint: wine
  density: 1.01
  unit: tbsp

balsamic-vinegar:
  name: balsamic vinegar
  aliases: [balsamic, aceto balsamico]
  aisle: sauces
  links: [vinegar, sulphites, grape]
  estimate: { '02048': 0.83, '19335': 0.17 }
  footprint: wine
  density: 1.07
  unit: tbsp

white-balsamic-vinegar:
  name: white balsamic vinegar
  aliases: [white balsamic]
  aisle: sauces
  links: [vinegar, sulphites, grape, balsamic-vinegar]
  estimate: { '02069': 1 }
  footprint: wine
  density: 1.07
  unit: tbsp

balsamic-glaze:
  name: balsamic glaze
  aliases: [balsamic reduction]
  aisle: sauces
  links: [vinegar, balsamic-vinegar]
  estimate: { '02069': 0.65, '19335': 0.35 }
  footprint: wine
  density: 1.25
  unit: tbsp

rice-vinegar:
  name: rice vinegar
  aliases: [rice wine vinegar, unseasoned rice vinegar]
  aisle: sauces
  links: [vinegar, rice]
  estimate: { '02053': 1 }
  footprint: rice
  density: 1.01
  unit: tbsp

seasoned-rice-vinegar:
  name: seasoned rice vinegar
  aliases: [sushi vinegar, sushi seasoning, seasoned rice wine vinegar]
  aisle: sauces
  links: [vinegar, rice-vinegar]
  estimate: { '02053': 0.7, '19335': 0.26, '02047': 0.04 }
  footprint: rice
  density: 1.12
  unit: tbsp

black-vinegar:
  name: Chinese black vinegar
  aliases: [black vinegar, Chinkiang vinegar, black rice vinegar]
  aisle: sauces
  links: [vinegar, rice, wheat]
  estimate: { '02048': 0.94, '19335': 0.04, '02047': 0.015 }
  footprint: rice
  density: 1.01
  unit: tbsp

malt-vinegar:
  name: malt vinegar
  aisle: sauces
  links: [vinegar, barley, malt]
  estimate: { '02048': 1 }
  footprint: barley
  density: 1.01
  unit: tbsp

coconut-vinegar:
  name: coconut vinegar
  aisle: sauces
  links: [vinegar, coconut]
  estimate: { '02048': 1 }
  footprint: wine
  density: 1.01
  unit: tbsp
