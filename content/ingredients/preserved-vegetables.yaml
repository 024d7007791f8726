tinned-sweetcorn:
  name: tinned sweetcorn
  aliases: [canned sweetcorn, canned corn, whole kernel corn]
  aisle: tins
  links: [corn, sweetcorn]
  usda: '11172'
  fdcId: 169214
  footprint: maize
  plant: maize
  density: 0.69
  weights: { can: 165 }
  unit: g

creamed-corn:
  name: creamed corn
  aliases: [cream style corn, creamed sweetcorn]
  aisle: tins
  links: [corn, sweetcorn]
  usda: '11174'
  fdcId: 169215
  footprint: maize
  plant: maize
  density: 1.08
  weights: { can: 418 }
  unit: g

olive:
  name: olive
  plural: olives
  aliases: [pitted olive, mixed olives]
  aisle: tins
  links: [olive-plant]
  estimate: { '09193': 0.5, '09195': 0.5 }
  footprint: other-fruit
  plant: olive
  density: 0.57
  weights: { each: 3.5, handful: 35, jar: 160 }
  unit: g

olive-plant:
  name: olive fruit and oil
  aisle: tins
  family: true

black-olive:
  name: black olive
  plural: black olives
  aliases: [pitted black olive, ripe olive]
  aisle: tins
  links: [olive]
  usda: '09193'
  fdcId: 169094
  footprint: other-fruit
  plant: olive
  density: 0.57
  weights: { each: 3.8, handful: 35, can: 170, jar: 160 }
  unit: g

green-olive:
  name: green olive
  plural: green olives
  aliases: [pitted green olive, castelvetrano olive, nocellara olive, manzanilla olive, pimento-stuffed olives]
  aisle: tins
  links: [olive]
  usda: '09195'
  fdcId: 169096
  footprint: other-fruit
  plant: olive
  density: 0.57
  weights: { each: 3.5, handful: 35, jar: 160 }
  unit: g

kalamata-olive:
  name: Kalamata olive
  plural: Kalamata olives
  aliases: [pitted kalamata olive, black kalamata olive, kalamata, nicoise olive]
  aisle: tins
  links: [olive, sulphites]
  estimate: { '09195': 0.92, '04053': 0.08 }
  footprint: other-fruit
  plant: olive
  density: 0.57
  weights: { each: 4, handful: 35, jar: 160 }
  unit: g

capers:
  name: capers
  aliases: [baby caper, salted caper, fine caper, nonpareil caper]
  aisle: tins
  usda: '02054'
  fdcId: 172238
  footprint: other-vegetables
  plant: caper
  density: 0.57
  weights: { jar: 60 }
  unit: tbsp

caper-berries:
  name: caper berries
  aliases: [caperberry, caperberries]
  aisle: tins
  links: [capers]
  estimate: { '02054': 1 }
  footprint: other-vegetables
  plant: caper
  density: 0.57
  weights: { each: 5 }
  unit: g

gherkin:
  name: gherkin
  plural: gherkins
  aliases: [dill pickle, pickle, pickled cucumber, pickled gherkin]
  aisle: tins
  links: [cucumber, mustard, dill, vinegar]
  usda: '11937'
  fdcId: 168558
  footprint: other-vegetables
  plant: cucumber
  density: 0.6
  weights: { each: 35, slice: 7 }
  unit: g

cornichon:
  name: cornichon
  plural: cornichons
  aliases: [baby gherkin]
  aisle: tins
  links: [gherkin, onion, sulphites]
  usda: '11937'
  fdcId: 168558
  footprint: other-vegetables
  plant: cucumber
  density: 0.6
  weights: { each: 7 }
  unit: g

sweet-pickle-relish:
  name: sweet pickle relish
  aliases: [sweet relish]
  aisle: tins
  links: [gherkin, onion, bell-pepper]
  usda: '11945'
  fdcId: 168561
  footprint: other-vegetables
  density: 1
  unit: tbsp

pickled-onion:
  name: pickled onion
  plural: pickled onions
  aliases: [cocktail onion, silverskin onion]
  aisle: tins
  links: [onion, barley, sulphites, malt-vinegar]
  estimate: { '11285': 0.95, '19335': 0.04, '02047': 0.005 }
  footprint: onions-and-leeks
  plant: onion
  density: 0.7
  weights: { each: 15 }
  unit: g

pickled-red-onion:
  name: pickled red onion
  aliases: [pink pickled onion]
  aisle: tins
  links: [onion, sulphites, red-onion, vinegar]
  estimate: { '11282': 0.8, '02048': 0.14, '19335': 0.05, '02047': 0.01 }
  footprint: onions-and-leeks
  plant: onion
  density: 0.7
  unit: g

pickled-beetroot:
  name: pickled beetroot
  aliases: [pickled beet]
  aisle: tins
  links: [beetroot, barley, malt-vinegar]
  usda: '11609'
  fdcId: 170480
  footprint: root-vegetables
  plant: beetroot
  density: 0.75
  weights: { each: 30, slice: 8 }
  unit: g

pickled-red-cabbage:
  name: pickled red cabbage
  aliases: [pickled cabbage]
  aisle: tins
  links: [cabbage, barley, malt-vinegar, red-cabbage]
  estimate: { '11112': 0.8, '02053': 0.17, '19335': 0.02, '02047': 0.01 }
  footprint: brassicas
  plant: cabbage
  density: 0.62
  unit: g

pickled-jalapenos:
  name: pickled jalapeños
  aliases: [jarred jalapeno, pickled jalapeno pepper]
  aisle: tins
  links: [chilli, jalapeno, vinegar]
  usda: '11632'
  fdcId: 170080
  footprint: other-vegetables
  plant: chilli
  density: 0.5
  weights: { each: 22, slice: 2 }
  unit: g

pickled-chillies:
  name: pickled chillies
  aliases: [pepperoncini, guindilla, pickled chilli, pickled pepper]
  aisle: tins
  links: [chilli, sulphites, vinegar]
  usda: '31034'
  fdcId: 169766
  footprint: other-vegetables
  plant: chilli
  density: 0.57
  weights: { each: 10 }
  unit: g

pickled-ginger:
  name: pickled ginger
  aliases: [sushi ginger, gari, beni shoga]
  aisle: tins
  links: [ginger, vinegar]
  usda: '31033'
  fdcId: 169765
  footprint: root-vegetables
  plant: ginger
  density: 0.8
  weights: { slice: 2 }
  unit: g

umeboshi:
  name: umeboshi
  aliases: [umeboshi paste]
  aisle: tins
  links: [plum]
  estimate: { '09279': 0.8, '02047': 0.18 }
  footprint: root-vegetables
  plant: plum
  density: 0.8
  weights: { slice: 2 }
  unit: g

pickled-radish:
  name: pickled radish
  aliases: [takuan, danmuji, pickled daikon]
  aisle: tins
  links: [radish, daikon, vinegar]
  usda: '43142'
  fdcId: 169889
  footprint: root-vegetables
  plant: radish
  density: 0.63
  weights: { strip: 15 }
  unit: g

pickled-turnip:
  name: pickled turnip
  aisle: tins
  links: [turnip, beetroot, vinegar]
  estimate: { '11564': 0.85, '02053': 0.13, '02047': 0.02 }
  footprint: root-vegetables
  plant: turnip
  density: 0.63
  unit: g

sauerkraut:
  name: sauerkraut
  aisle: tins
  links: [cabbage]
  usda: '11439'
  fdcId: 169279
  footprint: brassicas
  plant: cabbage
  density: 0.6
  weights: { jar: 400, can: 400 }
  unit: g

kimchi:
  name: kimchi
  aliases: [cabbage kimchi, kimchee]
  aisle: chilled
  links: [cabbage, chilli, garlic, onion, ginger, radish, anchovy, crustaceans]
  animal: [fish]
  usda: '11118'
  fdcId: 170392
  footprint: brassicas
  plant: chinese cabbage
  density: 0.63
  weights: { jar: 350 }
  unit: g

vegan-kimchi:
  name: vegan kimchi
  aliases: [vegetarian kimchi]
  aisle: chilled
  links: [cabbage, chilli, garlic, onion, ginger, radish, soy]
  usda: '11118'
  fdcId: 170392
  footprint: brassicas
  plant: chinese cabbage
  density: 0.63
  weights: { jar: 350 }
  unit: g

roasted-red-peppers:
  name: roasted red peppers
  aliases: [roasted pepper, jarred roasted red pepper, jarred red pepper, piquillo pepper, roasted red bell pepper]
  aisle: tins
  links: [bell-pepper, red-pepper]
  estimate: { '11943': 1 }
  footprint: other-vegetables
  plant: sweet pepper
  density: 0.7
  weights: { each: 70, jar: 350 }
  unit: g

pimento:
  name: pimento
  plural: pimentos
  aliases: [pimiento]
  aisle: tins
  links: [bell-pepper, red-pepper]
  usda: '11943'
  fdcId: 168559
  footprint: other-vegetables
  plant: sweet pepper
  density: 0.8
  weights: { each: 66, jar: 113 }
  unit: g

artichoke-hearts:
  name: artichoke hearts
  aliases: [canned artichoke heart, tinned artichoke heart, tinned artichoke]
  aisle: tins
  links: [globe-artichoke]
  estimate: { '11008': 0.8, '02047': 0.007 }
  footprint: other-vegetables
  plant: artichoke
  density: 0.71
  weights: { each: 30, can: 240, jar: 170 }
  unit: g

marinated-artichokes:
  name: marinated artichokes
  aliases: [marinated artichoke heart, chargrilled artichoke, artichokes in oil]
  aisle: tins
  links: [globe-artichoke, garlic, sulphites, olive-oil, artichoke-hearts]
  estimate: { '11008': 0.89, '04053': 0.1, '02047': 0.01 }
  footprint: other-vegetables
  plant: artichoke
  density: 0.71
  weights: { each: 25, jar: 170 }
  unit: g

hearts-of-palm:
  name: hearts of palm
  aliases: [palm heart, heart of palm]
  aisle: tins
  usda: '11961'
  fdcId: 168569
  footprint: other-vegetables
  plant: palm
  density: 0.62
  weights: { each: 33, can: 220 }
  unit: g

bamboo-shoots:
  name: bamboo shoots
  aisle: tins
  usda: '11028'
  fdcId: 169212
  footprint: other-vegetables
  plant: bamboo
  density: 0.55
  weights: { can: 140 }
  unit: g

water-chestnuts:
  name: water chestnuts
  aisle: tins
  usda: '11590'
  fdcId: 170067
  footprint: other-vegetables
  plant: water chestnut
  density: 0.59
  weights: { each: 7, can: 140 }
  unit: g

young-jackfruit:
  name: young jackfruit
  aliases: [tinned young jackfruit, jackfruit, green jackfruit, young green jackfruit, canned jackfruit, tinned jackfruit]
  aisle: tins
  estimate: { '11961': 0.5, '11008': 0.4 }
  footprint: other-fruit
  plant: jackfruit
  density: 0.65
  weights: { can: 280 }
  unit: can

pumpkin-puree:
  name: pumpkin purée
  aliases: [canned pumpkin, tinned pumpkin]
  aisle: tins
  links: [pumpkin]
  usda: '11424'
  fdcId: 168450
  footprint: other-vegetables
  plant: pumpkin
  density: 1.04
  weights: { can: 425 }
  unit: g

vine-leaves:
  name: vine leaves
  aliases: [vine leaf, grape leaf, grape leaves]
  aisle: tins
  links: [grape]
  usda: '11975'
  fdcId: 169393
  footprint: other-vegetables
  plant: grape
  weights: { each: 4, leaf: 4, jar: 230, package: 227 }
  unit: g

tinned-peas:
  name: tinned peas
  aliases: [canned peas]
  aisle: tins
  links: [peas]
  usda: '11308'
  fdcId: 170013
  footprint: peas
  plant: pea
  density: 0.74
  weights: { can: 180 }
  unit: g

tinned-green-chillies:
  name: tinned green chillies
  aliases: [canned green chile, diced green chile, diced green chilies]
  aisle: tins
  links: [chilli, green-chilli]
  usda: '11980'
  fdcId: 168577
  footprint: other-vegetables
  plant: chilli
  density: 0.59
  weights: { can: 113 }
  unit: g

preserved-lemon:
  name: preserved lemon
  plural: preserved lemons
  aliases: [preserved lemon rind, preserved lemon peel]
  aisle: tins
  links: [lemon]
  estimate: { '09156': 0.4, '09150': 0.5, '02047': 0.06 }
  footprint: citrus
  plant: lemon
  density: 0.8
  weights: { each: 35 }
  unit: each

crispy-fried-onions:
  name: crispy fried onions
  aliases: [crispy onion, french fried onion, crispy shallot, fried shallot, crispy fried shallot]
  aisle: tins
  links: [onion, wheat, shallot]
  estimate: { '11284': 0.35, '20481': 0.2, '04055': 0.43, '02047': 0.012 }
  footprint: onions-and-leeks
  plant: onion
  density: 0.4
  weights: { handful: 15 }
  unit: tbsp

garlic-paste:
  name: garlic paste
  aliases: [garlic puree]
  aisle: sauces
  links: [garlic]
  estimate: { '11215': 0.85, '04044': 0.05, '02047': 0.01 }
  footprint: onions-and-leeks
  plant: garlic
  density: 1.05
  unit: tsp

ginger-paste:
  name: ginger paste
  aliases: [ginger puree]
  aisle: sauces
  links: [ginger]
  estimate: { '11216': 0.85, '04044': 0.05, '02047': 0.01 }
  footprint: root-vegetables
  plant: ginger
  density: 1.05
  unit: tsp

ginger-garlic-paste:
  name: ginger and garlic paste
  aliases: [ginger garlic paste, garlic ginger paste, garlic and ginger paste]
  aisle: sauces
  links: [ginger, garlic]
  estimate: { '11215': 0.43, '11216': 0.43, '04044': 0.05, '02047': 0.01 }
  footprint: onions-and-leeks
  plant: garlic
  density: 1.05
  unit: tsp

lemongrass-paste:
  name: lemongrass paste
  aliases: [lemongrass puree]
  aisle: sauces
  links: [lemongrass]
  estimate: { '11972': 0.6, '04044': 0.1, '02047': 0.02 }
  footprint: other-vegetables
  plant: lemongrass
  density: 1.05
  unit: tsp
