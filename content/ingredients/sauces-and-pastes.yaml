soy-sauce:
  name: soy sauce
  aliases: [soya sauce, light soy sauce, shoyu, nama shoyu, regular soy, light soy, usukuchi, usukuchi soy sauce, koikuchi, ganjang, guk ganjang, kecap asin, toyo]
  aisle: sauces
  links: [soy, wheat]
  usda: '16123'
  fdcId: 174277
  footprint: tofu
  staple: true
  density: 1.08
  unit: tbsp

dark-soy-sauce:
  name: dark soy sauce
  aliases: [dark soya sauce, dark soy]
  aisle: sauces
  links: [soy-sauce]
  estimate: { '16123': 0.88, '19304': 0.12 }
  footprint: tofu
  density: 1.15
  unit: tbsp

reduced-salt-soy-sauce:
  name: reduced-salt soy sauce
  aliases: [low-sodium soy sauce, reduced-sodium soy sauce, low-salt soy sauce, low-sodium light soy sauce]
  aisle: sauces
  links: [soy-sauce]
  usda: '16424'
  fdcId: 172473
  footprint: tofu
  density: 1.06
  unit: tbsp

tamari:
  name: tamari
  aliases: [gluten-free soy sauce, tamari soy sauce, tamari sauce, gluten-free tamari]
  aisle: sauces
  links: [soy]
  usda: '16124'
  fdcId: 174278
  footprint: tofu
  density: 1.15
  unit: tbsp

liquid-aminos:
  name: liquid aminos
  aisle: sauces
  links: [soy]
  estimate: { '16125': 1 }
  footprint: tofu
  density: 1.1
  unit: tbsp

coconut-aminos:
  name: coconut aminos
  aisle: sauces
  links: [coconut]
  estimate: { '19335': 0.25, '02047': 0.045 }
  footprint: other-fruit
  density: 1.1
  unit: tbsp

kecap-manis:
  name: kecap manis
  aliases: [ketjap manis, sweet soy sauce]
  aisle: sauces
  links: [soy-sauce]
  estimate: { '16123': 0.4, '19334': 0.6 }
  footprint: tofu
  density: 1.35
  unit: tbsp

teriyaki-sauce:
  name: teriyaki sauce
  aliases: [teriyaki marinade, teriyaki]
  aisle: sauces
  links: [soy-sauce, garlic, ginger, alcohol]
  usda: '06112'
  fdcId: 171167
  footprint: tofu
  density: 1.2
  unit: tbsp

unagi-sauce:
  name: unagi sauce
  aliases: [eel sauce]
  aisle: sauces
  links: [soy-sauce, mirin, eel, sugar]
  animal: [fish]
  estimate: { '06112': 1 }
  footprint: tofu
  density: 1.2

ponzu:
  name: ponzu
  aliases: [ponzu sauce]
  aisle: sauces
  links: [soy-sauce, fish, lemon, kombu]
  animal: [fish]
  estimate: { '16123': 0.45, '09152': 0.3, '19335': 0.1 }
  footprint: tofu
  density: 1.1
  unit: tbsp

noodle-soup-base:
  name: tsuyu
  aliases: [mentsuyu, noodle soup base, shiro dashi]
  aisle: sauces
  links: [soy-sauce, dashi, mirin]
  animal: [fish]
  estimate: { '16123': 0.45, '09152': 0.3, '19335': 0.1 }
  footprint: tofu
  density: 1.1
  unit: tbsp

hoisin-sauce:
  name: hoisin sauce
  aliases: [hoisin]
  aisle: sauces
  links: [soy, wheat, sesame-seeds, garlic, chilli]
  usda: '06175'
  fdcId: 172886
  footprint: tofu
  density: 1.08
  unit: tbsp

oyster-sauce:
  name: oyster sauce
  aisle: sauces
  links: [oyster, wheat, soy]
  animal: [fish]
  usda: '06176'
  fdcId: 174529
  footprint: fish
  density: 1.2
  unit: tbsp

pad-thai-sauce:
  name: pad Thai sauce
  aliases: [pad Thai paste]
  aisle: sauces
  links: [fish-sauce, tamarind, soy-sauce, peanut, garlic, shallot, sugar]
  animal: [fish]
  estimate: { '19335': 0.35, '06179': 0.2, '09322': 0.15 }
  footprint: beet-sugar
  density: 1.2

stir-fry-sauce:
  name: stir-fry sauce
  aliases: [char siu sauce, chow mein sauce]
  aisle: sauces
  links: [oyster-sauce, soy-sauce, sesame-oil, garlic, ginger]
  animal: [fish]
  estimate: { '06176': 0.5, '06175': 0.5 }
  footprint: fish
  density: 1.2

yakisoba-sauce:
  name: yakisoba sauce
  aisle: sauces
  links: [stir-fry-sauce, worcestershire-sauce]
  animal: [fish]
  estimate: { '06176': 0.5, '06175': 0.5 }
  footprint: fish
  density: 1.2

vegan-oyster-sauce:
  name: mushroom stir-fry sauce
  aliases: [vegetarian oyster sauce, vegan oyster sauce, mushroom oyster sauce, vegetarian stir-fry sauce]
  aisle: sauces
  links: [mushroom, soy, wheat]
  estimate: { '16123': 0.5, '19335': 0.2, '20027': 0.04 }
  footprint: tofu
  density: 1.2
  unit: tbsp

fish-sauce:
  name: fish sauce
  aliases: [Thai fish sauce, nam pla, nuoc mam, patis, garum, colatura, colatura di alici, aekjeot, kecap ikan]
  aisle: sauces
  links: [anchovy]
  animal: [fish]
  usda: '06179'
  fdcId: 174531
  footprint: fish
  density: 1.2
  unit: tbsp

vegan-fish-sauce:
  name: vegan fish sauce
  aliases: [vegetarian fish sauce, fish-free sauce]
  aisle: sauces
  links: [soy, wheat, mushroom, seaweed]
  estimate: { '16124': 0.5, '19335': 0.08, '02047': 0.08 }
  footprint: tofu
  density: 1.15
  unit: tbsp

black-bean-sauce:
  name: black bean sauce
  aliases: [black bean garlic sauce]
  aisle: sauces
  links: [soy, wheat, garlic, beans]
  estimate: { '16112': 0.4, '16123': 0.15, '19335': 0.1, '04582': 0.05, '11215': 0.05 }
  footprint: tofu
  density: 1.1
  unit: tbsp

fermented-black-beans:
  name: fermented black beans
  aliases: [salted black beans, preserved black beans, douchi]
  aisle: sauces
  links: [soy, beans, wheat]
  estimate: { '16112': 1 }
  footprint: tofu
  density: 0.6
  unit: tbsp

doubanjiang:
  name: chilli bean paste
  aliases: [doubanjiang, chili bean paste, toban djan, chilli bean sauce, chili bean sauce, toban jiang, Pixian doubanjiang]
  aisle: sauces
  links: [beans, soy, wheat, chilli, broad-beans]
  estimate: { '16112': 0.5, '11819': 0.38, '02047': 0.09 }
  footprint: tofu
  density: 1.15
  unit: tbsp

miso:
  name: miso
  aliases: [miso paste]
  aisle: sauces
  links: [soy, rice, barley]
  usda: '16112'
  fdcId: 172442
  footprint: tofu
  plant: soy
  density: 1.16
  unit: tbsp

white-miso:
  name: white miso
  aliases: [white miso paste, shiro miso, sweet white miso, yellow miso, saikyo miso]
  aisle: sauces
  links: [miso]
  usda: '16112'
  fdcId: 172442
  footprint: tofu
  plant: soy
  density: 1.16
  unit: tbsp

red-miso:
  name: red miso
  aliases: [red miso paste, brown miso, aka miso, dark miso, hatcho miso]
  aisle: sauces
  links: [miso]
  usda: '16112'
  fdcId: 172442
  footprint: tofu
  plant: soy
  density: 1.16
  unit: tbsp

doenjang:
  name: doenjang
  aliases: [Korean soybean paste, fermented soybean paste, yellow bean sauce, yellow bean paste]
  aisle: sauces
  links: [soy, wheat]
  estimate: { '16112': 1 }
  footprint: tofu
  density: 1.16
  unit: tbsp

ssamjang:
  name: ssamjang
  aisle: sauces
  links: [doenjang, gochujang, sesame-seeds, garlic, onion]
  estimate: { '16112': 0.79, '19350': 0.099, '20061': 0.03, '02028': 0.03, '02047': 0.011 }
  footprint: tofu
  density: 1.16

gochujang:
  name: gochujang
  aliases: [gochujang paste, Korean chilli paste, Korean chili paste, kochujang]
  aisle: sauces
  links: [soy, wheat, barley, rice, chilli, garlic]
  estimate: { '16112': 0.3, '19350': 0.33, '20061': 0.1, '02028': 0.1, '02047': 0.035 }
  footprint: tofu
  density: 1.25
  unit: tbsp

xo-sauce:
  name: XO sauce
  aliases: [XO]
  aisle: sauces
  links: [scallop, prawn, ham, chilli, garlic, onion, soy-sauce]
  animal: [meat, fish]
  estimate: { '04582': 0.4, '15151': 0.3, '11677': 0.15, '11819': 0.1, '02047': 0.035 }
  footprint: prawns
  density: 1
  unit: tbsp

shrimp-paste:
  name: shrimp paste
  aliases: [belacan, terasi, kapi, prawn paste, saeujeot, mam tom, blachan, belachan, trassi, gapi]
  aisle: sauces
  links: [prawn]
  animal: [fish]
  estimate: { '15151': 0.75, '02047': 0.25 }
  footprint: prawns
  density: 1.2
  unit: tsp

sambal-belacan:
  name: sambal belacan
  aliases: [sambal terasi]
  aisle: sauces
  links: [shrimp-paste, chilli, lime]
  animal: [fish]
  estimate: { '11819': 0.722, '02047': 0.084, '15151': 0.112 }
  footprint: other-vegetables
  density: 1.2

bagoong:
  name: bagoong
  aisle: sauces
  links: [shrimp-paste, anchovy]
  animal: [fish]
  estimate: { '15151': 0.75, '02047': 0.25 }
  footprint: prawns
  density: 1.2

anchovy-paste:
  name: anchovy paste
  aisle: sauces
  links: [anchovy]
  animal: [fish]
  estimate: { '15002': 0.92, '02047': 0.08 }
  footprint: fish
  density: 1.1
  unit: tsp

anchovy-butter:
  name: anchovy butter
  aliases: [Gentleman's Relish, Patum Peperium]
  aisle: sauces
  links: [anchovy-paste, butter, wheat]
  animal: [fish, product]
  estimate: { '15002': 0.6, '01001': 0.3 }
  footprint: fish
  density: 1.1

peanut-sauce:
  name: peanut sauce
  aliases: [satay sauce, satay]
  aisle: sauces
  links: [peanut, soy-sauce, coconut, chilli, garlic]
  usda: '27059'
  fdcId: 174070
  footprint: groundnuts
  density: 1.1
  unit: tbsp

mustard:
  name: mustard
  aliases: [yellow mustard, American mustard, prepared mustard]
  aisle: sauces
  usda: '02046'
  fdcId: 172234
  footprint: other-vegetables
  density: 1.05
  unit: tsp

dijon-mustard:
  name: Dijon mustard
  aliases: [Dijon, French mustard, Grey Poupon]
  aisle: sauces
  links: [mustard, sulphites, vinegar]
  estimate: { '02046': 0.83, '02024': 0.14, '02047': 0.03 }
  footprint: other-vegetables
  staple: true
  density: 1.05
  unit: tsp

wholegrain-mustard:
  name: wholegrain mustard
  aliases: [grain mustard, whole grain mustard, grainy mustard, coarse mustard, stone-ground mustard]
  aisle: sauces
  links: [mustard, sulphites, vinegar]
  estimate: { '02046': 0.8, '02024': 0.18, '02047': 0.018 }
  footprint: other-vegetables
  density: 1.05
  unit: tsp

english-mustard:
  name: English mustard
  aliases: [hot mustard, Colman's]
  aisle: sauces
  links: [mustard, wheat, ground-turmeric]
  estimate: { '02046': 0.66, '02024': 0.2, '19335': 0.08, '02047': 0.06 }
  footprint: other-vegetables
  density: 1.05
  unit: tsp

ketchup:
  name: ketchup
  aliases: [tomato ketchup, catsup]
  aisle: sauces
  links: [tomato, onion, celery, vinegar]
  usda: '11935'
  fdcId: 168556
  footprint: tomatoes
  staple: true
  density: 1.15
  unit: tbsp

brown-sauce:
  name: brown sauce
  aliases: [HP sauce]
  aisle: sauces
  links: [tomato, barley, rye, tamarind, date, malt-vinegar]
  estimate: { '27048': 1 }
  footprint: tomatoes
  density: 1.15
  unit: tbsp

steak-sauce:
  name: steak sauce
  aliases: [A1 sauce]
  aisle: sauces
  links: [tomato, garlic, onion, celery, grape]
  usda: '27048'
  fdcId: 171825
  footprint: tomatoes
  density: 1.15
  unit: tbsp

barbecue-sauce:
  name: barbecue sauce
  aliases: [BBQ sauce, barbeque sauce]
  aisle: sauces
  links: [tomato, mustard, onion, garlic, celery, vinegar]
  usda: '06150'
  fdcId: 174523
  footprint: tomatoes
  density: 1.18
  unit: tbsp

worcestershire-sauce:
  name: Worcestershire sauce
  aliases: [Worcestershire, Worcester sauce, Lea and Perrins]
  aisle: sauces
  links: [anchovy, barley, tamarind, onion, garlic, malt-vinegar]
  animal: [fish]
  usda: '06971'
  fdcId: 171610
  footprint: other-vegetables
  density: 1.15
  unit: tbsp

vegan-worcestershire-sauce:
  name: vegan Worcestershire sauce
  aliases: [vegetarian Worcestershire sauce, Henderson's Relish, anchovy-free Worcestershire sauce]
  aisle: sauces
  links: [barley, soy, wheat, tamarind, onion, garlic, malt-vinegar]
  estimate: { '06971': 1 }
  footprint: other-vegetables
  density: 1.15
  unit: tbsp

tonkatsu-sauce:
  name: tonkatsu sauce
  aliases: [katsu sauce]
  aisle: sauces
  links: [soy-sauce, tomato, apple, onion]
  estimate: { '27048': 0.85, '19335': 0.15 }
  footprint: other-vegetables
  density: 1.18
  unit: tbsp

okonomiyaki-sauce:
  name: okonomiyaki sauce
  aliases: [okonomi sauce, takoyaki sauce]
  aisle: sauces
  links: [tonkatsu-sauce, oyster-sauce, fish]
  animal: [fish]
  estimate: { '27048': 0.85, '19335': 0.15 }
  footprint: other-vegetables
  density: 1.18

hot-sauce:
  name: hot sauce
  aliases: [hot pepper sauce, chilli sauce, chili sauce, pepper sauce, hot chilli sauce, Frank's RedHot, Frank's RedHot sauce]
  aisle: sauces
  links: [chilli, garlic, vinegar]
  usda: '06168'
  fdcId: 174527
  footprint: other-vegetables
  density: 1
  unit: tbsp

tabasco:
  name: Tabasco
  aliases: [Tabasco sauce]
  aisle: sauces
  links: [chilli, vinegar]
  usda: '06169'
  fdcId: 174528
  footprint: other-vegetables
  density: 0.98
  unit: tsp

sriracha:
  name: sriracha
  aliases: [sriracha sauce, sriracha hot sauce, sriracha hot chilli sauce]
  aisle: sauces
  links: [chilli, garlic, sulphites, hot-sauce]
  usda: '06631'
  fdcId: 171186
  footprint: other-vegetables
  density: 1.2
  unit: tbsp

sweet-chilli-sauce:
  name: sweet chilli sauce
  aliases: [sweet chili sauce, Thai sweet chilli sauce, sweet chile sauce]
  aisle: sauces
  links: [chilli, garlic, vinegar]
  estimate: { '19335': 0.48, '11819': 0.1, '11215': 0.03, '20027': 0.02, '02047': 0.028 }
  footprint: other-vegetables
  density: 1.25
  unit: tbsp

chilli-garlic-sauce:
  name: chilli garlic sauce
  aliases: [chili garlic sauce, chile garlic sauce]
  aisle: sauces
  links: [chilli, garlic, sulphites, hot-sauce]
  estimate: { '11819': 0.7, '11215': 0.1, '02047': 0.055 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

sambal-oelek:
  name: sambal oelek
  aliases: [sambal ulek, chilli paste, chili paste, chile paste]
  aisle: sauces
  links: [chilli, sulphites]
  estimate: { '11819': 0.85, '02047': 0.055 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

chilli-crisp:
  name: chilli crisp
  aliases: [chili crisp, crispy chilli oil, chili crunch, chiu chow chilli oil, Lao Gan Ma chilli crisp]
  aisle: sauces
  links: [chilli, onion, garlic, soy, peanut, sesame-seeds, sichuan-pepper]
  estimate: { '04044': 0.62, '11962': 0.2, '11284': 0.1, '02047': 0.035 }
  footprint: soybean-oil
  density: 0.95
  unit: tbsp

peri-peri-sauce:
  name: peri-peri sauce
  aliases: [piri-piri sauce]
  aisle: sauces
  links: [chilli, garlic, onion, lemon, hot-sauce]
  estimate: { '06168': 0.7, '09152': 0.15, '11282': 0.1, '04506': 0.05 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

plum-sauce:
  name: plum sauce
  aliases: [duck sauce]
  aisle: sauces
  links: [ginger, chilli, plum]
  usda: '06151'
  fdcId: 172879
  footprint: other-vegetables
  density: 1.28
  unit: tbsp

sweet-and-sour-sauce:
  name: sweet and sour sauce
  aisle: sauces
  links: [tomato, onion, bell-pepper, soy-sauce, vinegar]
  usda: '27050'
  fdcId: 174066
  footprint: other-vegetables
  density: 1.15
  weights: { jar: 450 }
  unit: tbsp

harissa:
  name: harissa
  aliases: [harissa paste, rose harissa, rose harissa paste]
  aisle: sauces
  links: [chilli, garlic, bell-pepper, ground-cumin, ground-coriander, caraway-seeds]
  estimate: { '11821': 0.45, '11962': 0.14, '04506': 0.12, '11215': 0.05, '02014': 0.015, '02047': 0.025 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

chipotle-paste:
  name: chipotle paste
  aliases: [chipotle chilli paste]
  aisle: sauces
  links: [chilli, tomato, onion, garlic, chipotle]
  estimate: { '11962': 0.15, '11546': 0.2, '11282': 0.15, '19335': 0.08, '04582': 0.04, '02047': 0.025 }
  footprint: other-vegetables
  density: 1.1
  unit: tbsp

chipotle-in-adobo:
  name: chipotle in adobo
  plural: chipotles in adobo
  aliases: [chipotle pepper in adobo, chipotle in adobo sauce, chipotle pepper in adobo sauce, chipotle chile in adobo, adobo sauce, canned chipotle chilli, chipotle pepper]
  aisle: sauces
  links: [chilli, tomato, onion, garlic, wheat, chipotle]
  estimate: { '11632': 0.6, '11546': 0.2, '19335': 0.04, '04582': 0.025 }
  footprint: other-vegetables
  density: 1.05
  weights: { each: 15, can: 200 }
  unit: tbsp

chipotle:
  name: chipotle
  aisle: sauces
  links: [jalapeno]
  family: true

aji-amarillo-paste:
  name: ají amarillo paste
  aliases: [yellow chilli paste]
  aisle: sauces
  links: [chilli]
  estimate: { '11819': 0.95, '02047': 0.02 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

jerk-paste:
  name: jerk paste
  aliases: [jerk marinade, jerk sauce]
  aisle: sauces
  links: [chilli, onion, garlic, ginger, soy-sauce, ground-cinnamon, thyme, ground-allspice]
  estimate: { '11291': 0.4, '11819': 0.2, '02001': 0.06, '19334': 0.08, '02047': 0.07 }
  footprint: other-vegetables
  density: 1.1
  unit: tbsp

thai-red-curry-paste:
  name: Thai red curry paste
  aliases: [red curry paste, Thai curry paste]
  aisle: sauces
  links: [shrimp-paste, fish, chilli, garlic, onion, coriander, lemongrass, galangal, ground-cumin, ground-coriander, lime, curry]
  animal: [fish]
  estimate: { '11962': 0.14, '11215': 0.16, '11677': 0.15, '11216': 0.15, '02047': 0.08 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

thai-green-curry-paste:
  name: Thai green curry paste
  aliases: [green curry paste]
  aisle: sauces
  links: [shrimp-paste, fish, chilli, garlic, onion, coriander, lemongrass, galangal, ground-cumin, ground-coriander, lime, curry]
  animal: [fish]
  estimate: { '11670': 0.4, '11215': 0.16, '11677': 0.15, '11216': 0.18, '02047': 0.08 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

thai-yellow-curry-paste:
  name: Thai yellow curry paste
  aliases: [yellow curry paste]
  aisle: sauces
  links: [shrimp-paste, chilli, garlic, onion, coriander, mustard, ground-turmeric, lemongrass, galangal, ground-cumin, ground-coriander, curry]
  animal: [fish]
  estimate: { '11962': 0.08, '02015': 0.07, '11215': 0.16, '11677': 0.15, '11216': 0.15, '02047': 0.08 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

massaman-curry-paste:
  name: massaman curry paste
  aliases: [massaman paste]
  aisle: sauces
  links: [shrimp-paste, peanut, chilli, garlic, onion, lemongrass, galangal, ground-cumin, ground-coriander, ground-cinnamon, curry, ground-cardamom]
  animal: [fish]
  estimate: { '11962': 0.1, '02015': 0.07, '11215': 0.16, '11677': 0.15, '04582': 0.06, '02047': 0.08 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

panang-curry-paste:
  name: panang curry paste
  aliases: [panang paste]
  aisle: sauces
  links: [shrimp-paste, peanut, chilli, garlic, onion, coriander, lemongrass, galangal, ground-cumin, ground-coriander, lime, curry]
  animal: [fish]
  estimate: { '11962': 0.14, '11215': 0.16, '11677': 0.15, '11216': 0.15, '02047': 0.08 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

laksa-paste:
  name: laksa paste
  aisle: sauces
  links: [shrimp-paste, fish, tree-nuts, chilli, garlic, onion, ground-turmeric, lemongrass, galangal, curry, ground-coriander]
  animal: [fish]
  estimate: { '11962': 0.08, '11215': 0.1, '11677': 0.25, '04582': 0.18, '02047': 0.07 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

tom-yum-paste:
  name: tom yum paste
  aliases: [nam prik pao, Thai chilli paste]
  aisle: sauces
  links: [shrimp-paste, fish, soy, chilli, garlic, onion, lime, lemongrass, galangal]
  animal: [fish]
  estimate: { '11962': 0.06, '19335': 0.1, '11677': 0.2, '04044': 0.2, '02047': 0.1 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

vegan-thai-red-curry-paste:
  name: vegan Thai red curry paste
  aliases: [vegan red curry paste, vegetarian red curry paste]
  aisle: sauces
  links: [chilli, garlic, onion, coriander, lemongrass, galangal, ground-cumin, ground-coriander, lime, curry]
  estimate: { '11962': 0.14, '11215': 0.16, '11677': 0.15, '11216': 0.15, '02047': 0.07 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

vegan-thai-green-curry-paste:
  name: vegan Thai green curry paste
  aliases: [vegan green curry paste, vegetarian green curry paste]
  aisle: sauces
  links: [chilli, garlic, onion, coriander, lemongrass, galangal, ground-cumin, ground-coriander, lime, curry]
  estimate: { '11670': 0.4, '11215': 0.16, '11677': 0.15, '11216': 0.18, '02047': 0.07 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

vegan-thai-yellow-curry-paste:
  name: vegan Thai yellow curry paste
  aliases: [vegan yellow curry paste]
  aisle: sauces
  links: [chilli, garlic, onion, coriander, mustard, ground-turmeric, lemongrass, galangal, ground-cumin, ground-coriander, curry]
  estimate: { '11962': 0.08, '02015': 0.07, '11215': 0.16, '11677': 0.15, '11216': 0.15, '02047': 0.07 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

vegan-massaman-curry-paste:
  name: vegan massaman curry paste
  aliases: [vegan massaman paste]
  aisle: sauces
  links: [chilli, garlic, onion, peanut, lemongrass, galangal, ground-cumin, ground-coriander, ground-cinnamon, curry, ground-cardamom]
  estimate: { '11962': 0.1, '02015': 0.07, '11215': 0.16, '11677': 0.15, '04582': 0.06, '02047': 0.07 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

curry-paste:
  name: curry paste
  aliases: [Indian curry paste, madras paste, madras curry paste, balti paste, rogan josh paste]
  aisle: sauces
  links: [chilli, garlic, ginger, onion, mustard, tomato, tamarind, ground-turmeric, ground-cumin, ground-coriander, curry, fenugreek-seeds]
  estimate: { '02015': 0.22, '04582': 0.24, '11546': 0.1, '02047': 0.045 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

curry:
  name: curry pastes and powders
  aliases: [curry]
  aisle: sauces
  family: true

tikka-paste:
  name: tikka paste
  aliases: [tikka masala paste, tikka curry paste, tikka masala curry paste]
  aisle: sauces
  links: [curry-paste]
  estimate: { '02015': 0.2, '04582': 0.2, '11546': 0.12, '02047': 0.045 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

tandoori-paste:
  name: tandoori paste
  aliases: [tandoori marinade]
  aisle: sauces
  links: [tikka-paste, yoghurt]
  animal: [product]
  estimate: { '02015': 0.2, '04582': 0.2, '11546': 0.12, '02047': 0.045 }
  footprint: other-vegetables
  density: 1.05

korma-paste:
  name: korma paste
  aliases: [korma curry paste]
  aisle: sauces
  links: [curry-paste, coconut]
  estimate: { '02015': 0.14, '04582': 0.2, '12108': 0.08, '11546': 0.1, '02047': 0.035 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

japanese-curry-roux:
  name: Japanese curry roux
  aliases: [curry roux, Japanese curry cubes]
  aisle: sauces
  links: [wheat, soy, milk, mustard, celery, onion, garlic, chilli, ground-turmeric, ground-cumin, ground-coriander, curry, fenugreek-seeds]
  animal: [product]
  estimate: { '04615': 0.34, '20481': 0.33, '02015': 0.12, '19335': 0.1, '02047': 0.1 }
  footprint: palm-oil
  weights: { cube: 20, block: 92 }
  unit: g

pomegranate-molasses:
  name: pomegranate molasses
  aliases: [pomegranate syrup]
  aisle: sauces
  links: [pomegranate]
  estimate: { '09442': 0.45, '19335': 0.55 }
  footprint: other-fruit
  density: 1.35
  unit: tbsp

mango-chutney:
  name: mango chutney
  aisle: sauces
  links: [garlic, chilli, ginger, mustard, mango, vinegar]
  estimate: { '09176': 0.45, '19335': 0.48, '02047': 0.02 }
  footprint: other-fruit
  density: 1.3
  unit: tbsp

chutney:
  name: chutney
  aliases: [fruit chutney, Branston pickle, ploughman's pickle]
  aisle: sauces
  links: [onion, apple, barley, mustard, sulphites, malt-vinegar]
  estimate: { '09003': 0.35, '11282': 0.2, '19335': 0.3, '02047': 0.02 }
  footprint: other-fruit
  density: 1.2
  unit: tbsp

piccalilli:
  name: piccalilli
  aliases: [mustard pickle]
  aisle: sauces
  links: [mustard, cauliflower, onion, gherkin, wheat, barley, sulphites, malt-vinegar, ground-turmeric]
  estimate: { '11945': 0.7 }
  footprint: other-fruit
  density: 1.2
  unit: tbsp

onion-chutney:
  name: onion chutney
  aliases: [caramelised onion chutney, onion marmalade, onion jam]
  aisle: sauces
  links: [onion, sulphites, barley, malt-vinegar]
  estimate: { '11282': 0.5, '19335': 0.45, '02047': 0.006 }
  footprint: other-vegetables
  density: 1.2
  unit: tbsp

cranberry-sauce:
  name: cranberry sauce
  aliases: [whole berry cranberry sauce]
  aisle: sauces
  links: [cranberry]
  usda: '09081'
  fdcId: 173961
  footprint: berries-and-grapes
  density: 1.17
  weights: { can: 397 }
  unit: tbsp

horseradish-sauce:
  name: horseradish sauce
  aliases: [creamed horseradish, horseradish cream]
  aisle: sauces
  links: [prepared-horseradish, egg, milk, mustard]
  animal: [product]
  usda: '27066'
  fdcId: 171833
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

prepared-horseradish:
  name: prepared horseradish
  aliases: [jarred horseradish]
  aisle: sauces
  links: [sulphites, horseradish-root]
  usda: '02055'
  fdcId: 173472
  footprint: other-vegetables
  density: 1.05
  unit: tsp

wasabi:
  name: wasabi
  aliases: [wasabi paste, wasabi powder]
  aisle: sauces
  links: [mustard, prepared-horseradish]
  usda: '27064'
  fdcId: 171831
  footprint: other-vegetables
  density: 1.2
  unit: tsp

mint-sauce:
  name: mint sauce
  aisle: sauces
  links: [barley, mint, malt-vinegar]
  estimate: { '02065': 0.25, '02053': 0.45, '19335': 0.2, '02047': 0.012 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

liquid-smoke:
  name: liquid smoke
  aisle: sauces
  estimate: { '02053': 1 }
  footprint: other-vegetables
  density: 1
  unit: tsp

liquid-seasoning:
  name: liquid seasoning
  aliases: [Maggi seasoning, Maggi jugo, Maggi sauce]
  aisle: sauces
  links: [wheat, soy]
  estimate: { '16125': 1 }
  footprint: other-vegetables
  density: 1.15
  unit: tsp

salsa:
  name: salsa
  aliases: [tomato salsa, chunky salsa, salsa roja, picante sauce, salsa ranchera]
  aisle: sauces
  links: [tomato, onion, chilli, garlic, coriander, bell-pepper]
  usda: '06164'
  fdcId: 174524
  footprint: tomatoes
  density: 1.09
  weights: { jar: 300 }
  unit: g

pico-de-gallo:
  name: pico de gallo
  aliases: [fresh salsa, salsa fresca]
  aisle: chilled
  links: [tomato, onion, chilli, coriander, lime]
  estimate: { '11529': 0.7, '11282': 0.2, '11979': 0.04, '09160': 0.05, '02047': 0.007 }
  footprint: tomatoes
  density: 0.9
  unit: g

tomatillo-salsa:
  name: tomatillo salsa
  aliases: [green salsa, Mexican salsa verde]
  aisle: sauces
  links: [onion, chilli, garlic, coriander, tomatillo]
  usda: '27047'
  fdcId: 171824
  footprint: other-vegetables
  density: 1.05
  weights: { jar: 450 }
  unit: g

enchilada-sauce:
  name: enchilada sauce
  aliases: [red enchilada sauce]
  aisle: sauces
  links: [tomato, chilli, onion, garlic, wheat, ground-cumin]
  usda: '27063'
  fdcId: 174074
  footprint: tomatoes
  density: 1.05
  weights: { can: 283 }
  unit: g

mole-sauce:
  name: mole sauce
  aliases: [mole, mole poblano, mole negro, mole paste]
  aisle: sauces
  links: [ancho-chilli, sesame-seeds, peanut, almond, chocolate, wheat, soy, onion, garlic, lard]
  animal: [meat]
  estimate: { '27063': 0.75, '16087': 0.1, '12201': 0.05, '19904': 0.05, '04582': 0.05 }
  footprint: tomatoes
  density: 1.05

tomato-pasta-sauce:
  name: tomato pasta sauce
  aliases: [marinara, marinara sauce, pasta sauce, spaghetti sauce]
  aisle: sauces
  links: [tomato, onion, garlic, basil, celery]
  usda: '06931'
  fdcId: 171192
  footprint: tomatoes
  density: 1.09
  weights: { jar: 500 }
  unit: g

meat-ragu:
  name: meat ragù
  aliases: [ragù, bolognese, bolognese sauce, meat sauce]
  aisle: sauces
  links: [beef, pork, tomato-pasta-sauce, wine, milk]
  animal: [meat, product]
  estimate: { '06931': 0.7, '23572': 0.3 }
  footprint: tomatoes
  density: 1.09
  weights: { jar: 500 }
  unit: g

pesto:
  name: pesto
  aliases: [basil pesto, green pesto, pesto sauce, pesto Genovese, pesto alla Genovese]
  aisle: sauces
  links: [basil, pine-nuts, cashew, parmesan, grana-padano, garlic, olive-oil]
  animal: [meat, product]
  usda: '06626'
  fdcId: 171579
  footprint: olive-oil
  density: 1.05
  weights: { jar: 190 }
  unit: tbsp

red-pesto:
  name: red pesto
  aliases: [sun-dried tomato pesto, pesto rosso]
  aisle: sauces
  links: [tomato, bell-pepper, basil, pine-nuts, cashew, grana-padano, garlic, olive-oil]
  animal: [meat, product]
  estimate: { '11955': 0.15, '11546': 0.2, '04506': 0.28, '12087': 0.05, '01033': 0.05, '02047': 0.015 }
  footprint: olive-oil
  density: 1.05
  weights: { jar: 190 }
  unit: tbsp

vegetarian-pesto:
  name: vegetarian pesto
  aliases: [vegetarian basil pesto]
  aisle: sauces
  links: [basil, pine-nuts, cashew, vegetarian-hard-cheese, garlic, olive-oil]
  animal: [product]
  estimate: { '02044': 0.35, '04053': 0.36, '12087': 0.07, '01033': 0.08, '02047': 0.018 }
  footprint: olive-oil
  density: 1.05
  weights: { jar: 190 }
  unit: tbsp

vegan-pesto:
  name: vegan pesto
  aliases: [dairy-free pesto, vegan basil pesto]
  aisle: sauces
  links: [basil, pine-nuts, cashew, garlic, soy, tofu, olive-oil]
  estimate: { '02044': 0.36, '04053': 0.36, '12087': 0.1, '12147': 0.02, '02047': 0.02 }
  footprint: olive-oil
  density: 1.05
  weights: { jar: 190 }
  unit: tbsp

tapenade:
  name: tapenade
  aliases: [olive tapenade, black olive tapenade]
  aisle: sauces
  links: [olive, anchovy, garlic, capers, olive-oil]
  animal: [fish]
  estimate: { '09193': 0.7, '04053': 0.17, '02054': 0.08, '15002': 0.05 }
  footprint: olive-oil
  density: 1.05
  unit: tbsp

chimichurri:
  name: chimichurri
  aliases: [chimichurri sauce]
  aisle: sauces
  links: [garlic, chilli, red-wine-vinegar, parsley, olive-oil, oregano]
  estimate: { '11297': 0.35, '04053': 0.42, '02048': 0.16, '11215': 0.05, '02047': 0.015 }
  footprint: olive-oil
  density: 0.95
  unit: tbsp

zhoug:
  name: zhoug
  aliases: [zhug, schug]
  aisle: sauces
  links: [coriander, green-chilli, garlic, ground-cumin, ground-cardamom, olive-oil]
  estimate: { '11297': 0.35, '04053': 0.42, '02048': 0.16, '11215': 0.05, '02047': 0.015 }
  footprint: olive-oil
  density: 0.95

ajvar:
  name: ajvar
  aisle: sauces
  links: [bell-pepper, aubergine, garlic, chilli, red-pepper]
  estimate: { '11821': 0.75, '11209': 0.14, '04506': 0.07, '19335': 0.02, '02047': 0.015 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

romesco:
  name: romesco sauce
  aliases: [romesco]
  aisle: sauces
  links: [almond, hazelnut, bell-pepper, tomato, garlic, bread, sherry-vinegar, olive-oil, red-pepper]
  estimate: { '11821': 0.6, '12061': 0.2, '04053': 0.15 }
  footprint: other-vegetables
  density: 1.05
  unit: tbsp

white-sauce:
  name: white sauce
  aliases: [béchamel, béchamel sauce, besciamella]
  aisle: sauces
  links: [butter, wheat]
  animal: [product]
  usda: '06166'
  fdcId: 174525
  footprint: milk
  density: 1.05
  unit: g

roux:
  name: roux
  aliases: [beurre manié]
  aisle: sauces
  links: [butter, wheat]
  animal: [product]
  estimate: { '01001': 0.5, '20481': 0.5 }
  footprint: milk
  density: 1.05
  unit: g

cheese-sauce:
  name: cheese sauce
  aliases: [Mornay sauce, nacho cheese, nacho cheese sauce, queso dip]
  aisle: sauces
  links: [cheese, wheat, mustard]
  animal: [product]
  usda: '01164'
  fdcId: 172200
  footprint: cheese
  density: 1.05
  unit: g

hollandaise:
  name: hollandaise
  aliases: [hollandaise sauce, béarnaise, béarnaise sauce]
  aisle: sauces
  links: [butter, egg, lemon]
  animal: [product]
  estimate: { '01001': 0.6, '01125': 0.22, '09152': 0.08 }
  footprint: cheese
  density: 1
  unit: tbsp

beurre-blanc:
  name: beurre blanc
  aisle: sauces
  links: [butter, white-wine, shallot]
  animal: [product]
  estimate: { '01001': 0.65, '14106': 0.25, '11677': 0.1 }
  footprint: cheese
  density: 1

hummus:
  name: hummus
  aliases: [houmous, hommus, humous]
  aisle: chilled
  links: [chickpea, tahini, garlic, lemon, olive-oil]
  estimate: { '16057': 0.55, '12166': 0.13, '04582': 0.1, '09152': 0.05, '11215': 0.01, '02047': 0.009 }
  footprint: other-pulses
  plant: chickpea
  density: 1.04
  weights: { tub: 200 }
  unit: g

taramasalata:
  name: taramasalata
  aisle: chilled
  links: [fish-roe, bread, egg, lemon]
  animal: [fish, product]
  estimate: { '15072': 0.1, '04582': 0.48, '20481': 0.08 }
  footprint: rapeseed-oil
  density: 1.04
  weights: { tub: 200 }
  unit: g

guacamole:
  name: guacamole
  aisle: chilled
  links: [avocado, lime, onion, coriander, chilli, tomato, garlic]
  estimate: { '09037': 0.82, '11529': 0.07, '11282': 0.06, '09160': 0.04, '02047': 0.008 }
  footprint: other-fruit
  plant: avocado
  density: 0.98
  weights: { tub: 170 }
  unit: g

tzatziki:
  name: tzatziki
  aliases: [cacik, raita]
  aisle: chilled
  links: [yoghurt, cucumber, garlic]
  animal: [product]
  estimate: { '01293': 0.7, '11205': 0.24, '04053': 0.035, '11215': 0.01, '02047': 0.008 }
  footprint: milk
  density: 1.02
  weights: { tub: 200 }
  unit: g

baba-ganoush:
  name: baba ganoush
  aliases: [baba ghanoush]
  aisle: chilled
  links: [aubergine, tahini, garlic, lemon, olive-oil]
  estimate: { '11210': 0.76, '12166': 0.12, '04053': 0.05, '09152': 0.05, '02047': 0.009 }
  footprint: other-vegetables
  plant: aubergine
  density: 1.02
  weights: { tub: 170 }
  unit: g

muhammara:
  name: muhammara
  aisle: chilled
  links: [roasted-red-peppers, walnut, bread, pomegranate-molasses, garlic, chilli, olive-oil]
  estimate: { '11943': 0.6, '12155': 0.22, '18079': 0.1, '04053': 0.08 }
  footprint: other-vegetables
  density: 1.02

mayonnaise:
  name: mayonnaise
  aliases: [mayo, mayonaise, Hellmann's]
  aisle: sauces
  links: [egg, mustard, vinegar]
  animal: [product]
  usda: '04025'
  fdcId: 171009
  footprint: rapeseed-oil
  density: 0.93
  unit: tbsp

light-mayonnaise:
  name: light mayonnaise
  aliases: [light mayo, reduced-fat mayonnaise, low-fat mayonnaise]
  aisle: sauces
  links: [mayonnaise, milk]
  animal: [product]
  usda: '04641'
  fdcId: 173594
  footprint: rapeseed-oil
  density: 1
  unit: tbsp

japanese-mayonnaise:
  name: Japanese mayonnaise
  aliases: [Kewpie mayonnaise, Kewpie mayo, Kewpie]
  aisle: sauces
  links: [mayonnaise, soy]
  animal: [product]
  estimate: { '04025': 1 }
  footprint: rapeseed-oil
  density: 0.93
  unit: tbsp

vegan-mayonnaise:
  name: vegan mayonnaise
  aliases: [vegan mayo, egg-free mayonnaise, egg-free mayo, Vegenaise]
  aisle: sauces
  links: [mustard, soy, vinegar]
  estimate: { '04582': 0.68, '02053': 0.06, '20027': 0.03, '19335': 0.025, '02047': 0.012 }
  footprint: rapeseed-oil
  density: 0.93
  unit: tbsp

aioli:
  name: aioli
  aliases: [garlic mayonnaise, garlic mayo, alioli, allioli]
  aisle: sauces
  links: [mayonnaise, garlic, lemon, olive-oil]
  animal: [product]
  estimate: { '04025': 0.95, '11215': 0.05 }
  footprint: rapeseed-oil
  density: 0.93
  unit: tbsp

tartare-sauce:
  name: tartare sauce
  aliases: [tartar sauce]
  aisle: sauces
  links: [mayonnaise, cucumber, onion, capers, gherkin]
  animal: [product]
  usda: '27049'
  fdcId: 171826
  footprint: rapeseed-oil
  density: 1
  unit: tbsp

remoulade:
  name: remoulade
  aisle: sauces
  links: [mayonnaise, cucumber, onion, anchovy, capers, gherkin]
  animal: [fish, product]
  estimate: { '04025': 0.7, '11945': 0.25, '02046': 0.05 }
  footprint: rapeseed-oil
  density: 1
  unit: tbsp

salad-cream:
  name: salad cream
  aliases: [Miracle Whip]
  aisle: sauces
  links: [egg, mustard, vinegar]
  animal: [product]
  estimate: { '04018': 1 }
  footprint: rapeseed-oil
  density: 1
  unit: tbsp

vinaigrette:
  name: vinaigrette
  aliases: [French dressing, vinaigrette dressing, sherry vinaigrette, French salad dressing, vinaigrette salad dressing]
  aisle: sauces
  links: [mustard, sulphites, garlic, olive-oil, vinegar]
  usda: '04135'
  fdcId: 171417
  footprint: rapeseed-oil
  density: 1
  unit: tbsp

italian-dressing:
  name: Italian dressing
  aliases: [Italian salad dressing]
  aisle: sauces
  links: [garlic, onion, bell-pepper, sulphites, vinegar, mustard]
  usda: '04114'
  fdcId: 171019
  footprint: rapeseed-oil
  density: 1
  unit: tbsp

ranch-dressing:
  name: ranch dressing
  aliases: [ranch, ranch salad dressing]
  aisle: sauces
  links: [mayonnaise, buttermilk, garlic, onion]
  animal: [product]
  usda: '04639'
  fdcId: 173592
  footprint: rapeseed-oil
  density: 1
  unit: tbsp

sesame-dressing:
  name: sesame dressing
  aliases: [goma dressing]
  aisle: sauces
  links: [sesame-seeds, soy-sauce, mayonnaise]
  animal: [product]
  estimate: { '04025': 0.4, '12166': 0.2, '16123': 0.12, '19335': 0.1 }
  footprint: rapeseed-oil
  density: 1

green-goddess-dressing:
  name: green goddess dressing
  aliases: [green goddess]
  aisle: sauces
  links: [mayonnaise, soured-cream, anchovy, tarragon, chives, parsley]
  animal: [fish, product]
  estimate: { '04639': 1 }
  footprint: rapeseed-oil
  density: 1

caesar-dressing:
  name: Caesar dressing
  aliases: [Caesar salad dressing]
  aisle: sauces
  links: [mayonnaise, anchovy, parmesan, garlic]
  animal: [meat, fish, product]
  usda: '43015'
  fdcId: 169055
  footprint: rapeseed-oil
  density: 1
  unit: tbsp

blue-cheese-dressing:
  name: blue cheese dressing
  aliases: [blue cheese salad dressing]
  aisle: sauces
  links: [mayonnaise, blue-cheese]
  animal: [product]
  usda: '04539'
  fdcId: 173562
  footprint: rapeseed-oil
  density: 1
  unit: tbsp

thousand-island-dressing:
  name: Thousand Island dressing
  aliases: [burger sauce, fry sauce, Thousand Island salad dressing]
  aisle: sauces
  links: [mayonnaise, ketchup, cucumber, gherkin]
  animal: [product]
  usda: '04017'
  fdcId: 171402
  footprint: rapeseed-oil
  density: 1
  unit: tbsp

marie-rose-sauce:
  name: Marie Rose sauce
  aliases: [Marie Rose, prawn cocktail sauce, Russian dressing]
  aisle: sauces
  links: [mayonnaise, ketchup, worcestershire-sauce]
  animal: [fish, product]
  estimate: { '04017': 1 }
  footprint: rapeseed-oil
  density: 1

honey-mustard-dressing:
  name: honey mustard dressing
  aliases: [honey mustard]
  aisle: sauces
  links: [honey, mustard, egg]
  animal: [product]
  usda: '04703'
  fdcId: 171043
  footprint: rapeseed-oil
  density: 1
  unit: tbsp
