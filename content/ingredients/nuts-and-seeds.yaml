tree-nuts:
  name: tree nuts
  aisle: nuts
  links: [nuts]
  family: true

nuts:
  name: nuts
  aisle: nuts
  family: true

sesame:
  name: sesame
  aisle: nuts
  links: [seeds]
  family: true

mixed-nuts:
  name: mixed nuts
  aliases: [chopped nuts, chopped mixed nuts]
  aisle: nuts
  links: [almond, cashew, hazelnut, walnut, pecan, brazil-nuts, peanut]
  usda: '12135'
  fdcId: 170585
  footprint: nuts
  density: 0.56
  weights: { handful: 30 }
  unit: g

trail-mix:
  name: trail mix
  aisle: nuts
  links: [mixed-nuts, raisins, sunflower-seeds, coconut, sulphites]
  usda: '19059'
  fdcId: 167561
  footprint: nuts
  density: 0.56
  weights: { handful: 30 }
  unit: g

bombay-mix:
  name: Bombay mix
  aliases: [chevda]
  aisle: nuts
  links: [chickpea-flour, peanut, lentil, wheat, curry-powder]
  estimate: { '16157': 0.55, '16087': 0.2, '04582': 0.22, '02047': 0.02 }
  footprint: other-pulses
  density: 0.56

almond:
  name: almonds
  aliases: [whole almonds, raw almonds, natural almonds, roasted almonds, badam]
  aisle: nuts
  links: [tree-nuts]
  usda: '12061'
  fdcId: 170567
  footprint: nuts
  plant: almond
  density: 0.6
  weights: { each: 1.2, handful: 30 }
  unit: g

blanched-almonds:
  name: blanched almonds
  aliases: [whole blanched almonds, Marcona almonds]
  aisle: nuts
  links: [almond]
  usda: '12062'
  fdcId: 170568
  footprint: nuts
  plant: almond
  density: 0.61
  weights: { each: 1.2, handful: 30 }
  unit: g

flaked-almonds:
  name: flaked almonds
  aliases: [sliced almonds, slivered almonds, almond flakes, toasted flaked almonds]
  aisle: nuts
  links: [almond]
  usda: '12061'
  fdcId: 170567
  footprint: nuts
  plant: almond
  density: 0.39
  weights: { handful: 20 }
  unit: g

ground-almonds:
  name: ground almonds
  aliases: [almond flour, almond meal]
  aisle: nuts
  links: [almond]
  usda: '12062'
  fdcId: 170568
  footprint: nuts
  plant: almond
  density: 0.42
  unit: g

almond-butter:
  name: almond butter
  aisle: nuts
  links: [almond]
  usda: '12195'
  fdcId: 168588
  footprint: nuts
  plant: almond
  density: 1.06
  unit: tbsp

marzipan:
  name: marzipan
  aliases: [almond paste]
  aisle: baking
  links: [almond, sugar, egg]
  animal: [product]
  usda: '12071'
  fdcId: 170160
  footprint: nuts
  density: 0.96
  weights: { block: 500 }
  unit: g

frangipane:
  name: frangipane
  aisle: baking
  links: [almond, butter, egg, wheat, sugar]
  animal: [product]
  estimate: { '12071': 1 }
  footprint: nuts
  density: 0.96
  weights: { block: 500 }
  unit: g

cashew:
  name: cashews
  aliases: [cashew nuts, raw cashews, unsalted cashews, kaju]
  aisle: nuts
  links: [tree-nuts]
  usda: '12087'
  fdcId: 170162
  footprint: nuts
  plant: cashew
  density: 0.57
  weights: { each: 1.6, handful: 30 }
  unit: g

roasted-cashews:
  name: roasted cashews
  aliases: [toasted cashews]
  aisle: nuts
  links: [cashew]
  usda: '12085'
  fdcId: 170571
  footprint: nuts
  plant: cashew
  density: 0.58
  weights: { each: 1.6, handful: 30 }
  unit: g

cashew-butter:
  name: cashew butter
  aisle: nuts
  links: [cashew]
  usda: '12088'
  fdcId: 170163
  footprint: nuts
  plant: cashew
  density: 1.06
  unit: tbsp

walnut:
  name: walnuts
  aliases: [walnut halves, walnut pieces]
  aisle: nuts
  links: [tree-nuts]
  usda: '12155'
  fdcId: 170187
  footprint: nuts
  plant: walnut
  density: 0.47
  weights: { each: 4, handful: 30 }
  unit: g

hazelnut:
  name: hazelnuts
  aliases: [filberts, cobnuts, whole hazelnuts, blanched hazelnuts, roasted hazelnuts]
  aisle: nuts
  links: [tree-nuts]
  usda: '12120'
  fdcId: 170581
  footprint: nuts
  plant: hazelnut
  density: 0.57
  weights: { each: 1.4, handful: 30 }
  unit: g

ground-hazelnuts:
  name: ground hazelnuts
  aliases: [hazelnut flour, hazelnut meal]
  aisle: nuts
  links: [hazelnut]
  usda: '12120'
  fdcId: 170581
  footprint: nuts
  plant: hazelnut
  density: 0.35
  unit: g

hazelnut-butter:
  name: hazelnut butter
  aisle: nuts
  links: [hazelnut]
  estimate: { '12122': 1 }
  footprint: nuts
  plant: hazelnut
  density: 1.06
  unit: tbsp

nut-butter:
  name: nut butter
  aliases: [mixed nut butter]
  aisle: nuts
  links: [almond, cashew, hazelnut, peanut]
  estimate: { '12195': 0.5, '16398': 0.5 }
  footprint: nuts
  density: 1.06
  unit: tbsp

pecan:
  name: pecans
  aliases: [pecan nuts, pecan halves, pecan pieces]
  aisle: nuts
  links: [tree-nuts]
  usda: '12142'
  fdcId: 170182
  footprint: nuts
  plant: pecan
  density: 0.44
  weights: { each: 2.8, handful: 30 }
  unit: g

candied-pecans:
  name: candied pecans
  aliases: [glazed pecans]
  aisle: nuts
  links: [pecan, sugar, egg, butter]
  animal: [product]
  estimate: { '12142': 0.7, '19335': 0.3 }
  footprint: nuts
  density: 0.44

pistachio:
  name: pistachios
  aliases: [pistachio nuts, shelled pistachios, pistachio kernels]
  aisle: nuts
  links: [tree-nuts]
  usda: '12151'
  fdcId: 170184
  footprint: nuts
  plant: pistachio
  density: 0.52
  weights: { each: 0.6, handful: 30 }
  unit: g

pistachio-paste:
  name: pistachio paste
  aliases: [pistachio butter]
  aisle: nuts
  links: [pistachio]
  estimate: { '12152': 1 }
  footprint: nuts
  plant: pistachio
  density: 1.06
  unit: tbsp

pine-nuts:
  name: pine nuts
  aliases: [pine kernels, pinenuts, pignoli, piñon nuts, pinoli]
  aisle: nuts
  links: [tree-nuts]
  usda: '12147'
  fdcId: 170591
  footprint: nuts
  plant: pine
  density: 0.57
  weights: { handful: 25 }
  unit: g

brazil-nuts:
  name: Brazil nuts
  aisle: nuts
  links: [tree-nuts]
  usda: '12078'
  fdcId: 170569
  footprint: nuts
  plant: brazil-nut
  density: 0.56
  weights: { each: 5, handful: 30 }
  unit: g

macadamia:
  name: macadamias
  aliases: [macadamia nuts]
  aisle: nuts
  links: [tree-nuts]
  usda: '12131'
  fdcId: 170178
  footprint: nuts
  plant: macadamia
  density: 0.57
  weights: { each: 2.5, handful: 30 }
  unit: g

candlenuts:
  name: candlenuts
  aliases: [kemiri, buah keras]
  aisle: nuts
  links: [tree-nuts]
  estimate: { '12131': 1 }
  footprint: nuts
  plant: candlenut
  density: 0.57
  weights: { each: 3.5 }
  unit: g

chestnut:
  name: cooked chestnuts
  aliases: [chestnuts, roasted chestnuts, vacuum-packed chestnuts]
  aisle: nuts
  links: [tree-nuts]
  usda: '12167'
  fdcId: 170190
  footprint: nuts
  plant: chestnut
  density: 0.6
  weights: { each: 8.4, package: 180 }
  unit: g

chestnut-puree:
  name: chestnut purée
  aliases: [unsweetened chestnut purée]
  aisle: tins
  links: [chestnut]
  estimate: { '12167': 0.45 }
  footprint: nuts
  plant: chestnut
  density: 1.05
  weights: { can: 435 }
  unit: g

peanut:
  name: peanuts
  aliases: [groundnuts, raw peanuts, monkey nuts, unsalted peanuts]
  aisle: nuts
  links: [nuts, legumes]
  usda: '16087'
  fdcId: 172430
  footprint: groundnuts
  plant: peanut
  density: 0.62
  weights: { each: 0.9, handful: 30 }
  unit: g

roasted-peanuts:
  name: roasted peanuts
  aliases: [unsalted roasted peanuts, toasted peanuts]
  aisle: nuts
  links: [peanut]
  usda: '16390'
  fdcId: 173806
  footprint: groundnuts
  plant: peanut
  density: 0.62
  weights: { handful: 30 }
  unit: g

salted-peanuts:
  name: salted peanuts
  aliases: [dry-roasted peanuts, roasted salted peanuts]
  aisle: nuts
  links: [peanut]
  usda: '16090'
  fdcId: 174262
  footprint: groundnuts
  plant: peanut
  density: 0.62
  weights: { handful: 30 }
  unit: g

peanut-butter:
  name: peanut butter
  aliases: [smooth peanut butter, creamy peanut butter, natural peanut butter, PB, Skippy]
  aisle: nuts
  links: [peanut]
  usda: '16098'
  fdcId: 174266
  footprint: groundnuts
  plant: peanut
  density: 1.07
  weights: { jar: 340 }
  unit: tbsp

crunchy-peanut-butter:
  name: crunchy peanut butter
  aliases: [chunky peanut butter]
  aisle: nuts
  links: [peanut-butter]
  usda: '16097'
  fdcId: 174265
  footprint: groundnuts
  plant: peanut
  density: 1.07
  weights: { jar: 340 }
  unit: tbsp

peanut-flour:
  name: peanut flour
  aliases: [peanut butter powder, powdered peanut butter, PB2]
  aisle: nuts
  links: [peanut]
  usda: '16100'
  fdcId: 172435
  footprint: groundnuts
  plant: peanut
  density: 0.35
  unit: g

sesame-seeds:
  name: sesame seeds
  aliases: [white sesame seeds, toasted sesame seeds, benne seeds, irigoma, shirogoma, til seeds]
  aisle: nuts
  links: [sesame]
  usda: '12201'
  fdcId: 169412
  footprint: nuts
  plant: sesame
  density: 0.6
  weights: { handful: 20 }
  unit: tbsp

gomasio:
  name: gomasio
  aliases: [gomashio, sesame salt]
  aisle: spices
  links: [sesame-seeds, salt]
  estimate: { '12023': 0.92, '02047': 0.08 }
  footprint: nuts
  plant: sesame
  density: 0.6
  weights: { handful: 20 }
  unit: tbsp

black-sesame-seeds:
  name: black sesame seeds
  aliases: [black sesame, unhulled sesame seeds, kurogoma]
  aisle: nuts
  links: [sesame-seeds]
  usda: '12023'
  fdcId: 170150
  footprint: nuts
  plant: sesame
  density: 0.6
  unit: tbsp

tahini:
  name: tahini
  aliases: [tahina, sesame paste, tahini paste, raw tahini, sesame butter, tehina]
  aisle: sauces
  links: [sesame-seeds]
  usda: '12166'
  fdcId: 170189
  footprint: nuts
  plant: sesame
  density: 1
  weights: { jar: 300 }
  unit: tbsp

chinese-sesame-paste:
  name: Chinese sesame paste
  aliases: [toasted sesame paste, neri goma]
  aisle: sauces
  links: [sesame-seeds, peanut]
  usda: '12169'
  fdcId: 170191
  footprint: nuts
  plant: sesame
  density: 1.07
  unit: tbsp

sunflower-seeds:
  name: sunflower seeds
  aliases: [sunflower kernels]
  aisle: nuts
  links: [seeds]
  usda: '12036'
  fdcId: 170562
  footprint: nuts
  plant: sunflower
  density: 0.59
  weights: { handful: 25 }
  unit: tbsp

sunflower-seed-butter:
  name: sunflower seed butter
  aliases: [sunflower butter, sunbutter]
  aisle: nuts
  links: [sunflower-seeds]
  usda: '12040'
  fdcId: 170155
  footprint: nuts
  plant: sunflower
  density: 1.07
  unit: tbsp

pumpkin-seeds:
  name: pumpkin seeds
  aliases: [pepitas]
  aisle: nuts
  links: [seeds]
  usda: '12014'
  fdcId: 170556
  footprint: nuts
  plant: pumpkin
  density: 0.58
  weights: { handful: 25 }
  unit: tbsp

pumpkin-seed-butter:
  name: pumpkin seed butter
  aisle: nuts
  links: [pumpkin-seeds]
  estimate: { '12016': 1 }
  footprint: nuts
  plant: pumpkin
  density: 1.07
  unit: tbsp

chia-seeds:
  name: chia seeds
  aliases: [chia]
  aisle: nuts
  links: [seeds]
  usda: '12006'
  fdcId: 170554
  footprint: nuts
  plant: chia
  density: 0.75
  unit: tbsp

flaxseed:
  name: flaxseed
  aliases: [linseed, flax seeds, whole flaxseed, golden linseed]
  aisle: nuts
  links: [seeds]
  usda: '12220'
  fdcId: 169414
  footprint: nuts
  plant: flax
  density: 0.69
  unit: tbsp

ground-flaxseed:
  name: ground flaxseed
  aliases: [ground linseed, milled flaxseed, flaxseed meal, flax meal, ground flax, ground flax seeds]
  aisle: nuts
  links: [flaxseed]
  usda: '12220'
  fdcId: 169414
  footprint: nuts
  plant: flax
  density: 0.47
  unit: tbsp

hemp-seeds:
  name: hemp seeds
  aliases: [hemp hearts, shelled hemp seeds, hulled hemp seeds]
  aisle: nuts
  links: [seeds]
  usda: '12012'
  fdcId: 170148
  footprint: nuts
  plant: hemp
  density: 0.67
  unit: tbsp

poppy-seeds:
  name: poppy seeds
  aliases: [poppyseed]
  aisle: nuts
  links: [seeds]
  usda: '02033'
  fdcId: 171330
  footprint: nuts
  plant: poppy
  density: 0.59
  unit: tbsp

mixed-seeds:
  name: mixed seeds
  aliases: [seed mix]
  aisle: nuts
  links: [sunflower-seeds, pumpkin-seeds, sesame-seeds, flaxseed]
  estimate: { '12036': 0.4, '12014': 0.3, '12220': 0.15, '12201': 0.15 }
  footprint: nuts
  plant: sunflower
  density: 0.6
  weights: { handful: 25 }
  unit: tbsp

seeds:
  name: all seeds
  aisle: nuts
  family: true

egusi:
  name: egusi seeds
  aliases: [egusi, melon seeds, ground egusi, watermelon seeds]
  aisle: nuts
  links: [seeds]
  usda: '12174'
  fdcId: 169407
  footprint: nuts
  plant: egusi
  density: 0.46
  unit: g

coconut:
  name: coconut
  aliases: [fresh coconut, grated coconut, coconut flesh, frozen grated coconut]
  aisle: produce
  usda: '12104'
  fdcId: 170169
  footprint: other-fruit
  plant: coconut
  density: 0.34
  weights: { each: 397, piece: 45 }
  unit: g

desiccated-coconut:
  name: desiccated coconut
  aliases: [shredded coconut, unsweetened coconut, unsweetened shredded coconut, dried coconut]
  aisle: nuts
  links: [coconut, sulphites]
  usda: '12108'
  fdcId: 170170
  footprint: other-fruit
  plant: coconut
  density: 0.36
  weights: { handful: 15 }
  unit: g

coconut-flakes:
  name: coconut flakes
  aliases: [coconut chips, flaked coconut, toasted coconut]
  aisle: nuts
  links: [coconut, sulphites]
  usda: '12108'
  fdcId: 170170
  footprint: other-fruit
  plant: coconut
  density: 0.25
  weights: { handful: 15 }
  unit: g

sweetened-shredded-coconut:
  name: sweetened shredded coconut
  aliases: [sweetened coconut, sweetened flaked coconut, sweetened coconut flakes]
  aisle: nuts
  links: [coconut, sugar, sulphites, desiccated-coconut]
  usda: '12179'
  fdcId: 168586
  footprint: other-fruit
  plant: coconut
  density: 0.39
  unit: g

coconut-milk:
  name: coconut milk
  aliases: [canned coconut milk, tinned coconut milk, full-fat coconut milk]
  aisle: tins
  links: [coconut]
  estimate: { '12117': 0.85 }
  footprint: other-fruit
  plant: coconut
  density: 0.96
  weights: { can: 385 }
  unit: ml

light-coconut-milk:
  name: light coconut milk
  aliases: [reduced-fat coconut milk, lite coconut milk]
  aisle: tins
  links: [coconut-milk]
  estimate: { '12117': 0.31 }
  footprint: other-fruit
  plant: coconut
  density: 0.99
  weights: { can: 396 }
  unit: ml

coconut-cream:
  name: coconut cream
  aisle: tins
  links: [coconut, coconut-milk]
  estimate: { '12115': 0.75 }
  footprint: other-fruit
  plant: coconut
  density: 1
  weights: { can: 160, carton: 250 }
  unit: ml

creamed-coconut:
  name: creamed coconut
  aliases: [coconut butter, coconut manna]
  aisle: tins
  links: [coconut]
  usda: '12177'
  fdcId: 168585
  footprint: other-fruit
  plant: coconut
  density: 1.05
  weights: { block: 200, sachet: 50 }
  unit: g

cream-of-coconut:
  name: cream of coconut
  aliases: [sweetened coconut cream]
  aisle: tins
  links: [coconut, sugar]
  usda: '12116'
  fdcId: 170171
  footprint: other-fruit
  plant: coconut
  density: 1.25
  weights: { can: 425 }
  unit: ml

coconut-milk-powder:
  name: coconut milk powder
  aisle: tins
  links: [coconut, milk, coconut-milk]
  animal: [product]
  estimate: { '12177': 0.8, '20027': 0.2 }
  footprint: other-fruit
  plant: coconut
  density: 0.5
  unit: g

coconut-water:
  name: coconut water
  aisle: drinks
  links: [coconut]
  usda: '12119'
  fdcId: 170174
  footprint: other-fruit
  plant: coconut
  density: 1.01
  weights: { carton: 330 }
  unit: ml

coconut-flour:
  name: coconut flour
  aisle: baking
  links: [coconut]
  estimate: { '12108': 0.25, '20077': 0.55, '16117': 0.15 }
  footprint: other-fruit
  plant: coconut
  density: 0.47
  unit: g
