onion:
  name: onion
  plural: onions
  aliases: [brown onion, yellow onion, white onion, spanish onion, cooking onion]
  aisle: produce
  links: [alliums]
  usda: '11282'
  fdcId: 170000
  footprint: onions-and-leeks
  plant: onion
  density: 0.68
  weights: { each: 110, slice: 14, wedge: 18 }
  unit: each

alliums:
  name: alliums
  aisle: produce
  family: true

red-onion:
  name: red onion
  plural: red onions
  aliases: [purple onion, red onion rings]
  aisle: produce
  links: [onion]
  usda: '11282'
  fdcId: 170000
  footprint: onions-and-leeks
  plant: onion
  density: 0.68
  weights: { each: 110, slice: 14, wedge: 18 }
  unit: each

sweet-onion:
  name: sweet onion
  plural: sweet onions
  aliases: [vidalia onion]
  aisle: produce
  links: [onion]
  usda: '11294'
  fdcId: 170008
  footprint: onions-and-leeks
  plant: onion
  density: 0.68
  weights: { each: 331 }
  unit: each

spring-onion:
  name: spring onion
  plural: spring onions
  aliases: [scallion, green onion, salad onion, scallion greens, spring onion greens]
  aisle: produce
  links: [onion]
  usda: '11291'
  fdcId: 170005
  footprint: onions-and-leeks
  plant: onion
  density: 0.42
  weights: { each: 15, bunch: 110, stalk: 15, handful: 25 }
  unit: each

shallot:
  name: shallot
  plural: shallots
  aliases: [red shallot, thai shallot, asian shallot, eschalot]
  aisle: produce
  links: [onion]
  usda: '11677'
  fdcId: 170499
  footprint: onions-and-leeks
  plant: shallot
  density: 0.67
  weights: { each: 30 }
  unit: each

banana-shallot:
  name: banana shallot
  plural: banana shallots
  aliases: [echalion, echalion shallot, long shallot]
  aisle: produce
  links: [shallot]
  usda: '11677'
  fdcId: 170499
  footprint: onions-and-leeks
  plant: shallot
  density: 0.67
  weights: { each: 50 }
  unit: each

baby-onion:
  name: baby onion
  plural: baby onions
  aliases: [pearl onion, button onion, boiler onion, pickling onion, cipollini onion]
  aisle: produce
  links: [onion]
  usda: '11282'
  fdcId: 170000
  footprint: onions-and-leeks
  plant: onion
  density: 0.6
  weights: { each: 15 }
  unit: g

leek:
  name: leek
  plural: leeks
  aisle: produce
  links: [alliums]
  usda: '11246'
  fdcId: 169246
  footprint: onions-and-leeks
  plant: leek
  density: 0.38
  weights: { each: 130, stalk: 130 }
  unit: each

baby-leek:
  name: baby leek
  plural: baby leeks
  aisle: produce
  links: [leek]
  usda: '11246'
  fdcId: 169246
  footprint: onions-and-leeks
  plant: leek
  density: 0.38
  weights: { each: 25 }
  unit: each

garlic:
  name: garlic
  aliases: [garlic clove, clove of garlic, clove garlic, garlic bulb, garlic head, raw garlic]
  aisle: produce
  links: [alliums]
  usda: '11215'
  fdcId: 169230
  footprint: onions-and-leeks
  plant: garlic
  density: 0.57
  weights: { each: 3, clove: 3, bulb: 40, head: 40 }
  unit: clove

black-garlic:
  name: black garlic
  aisle: produce
  links: [garlic]
  estimate: { '11215': 1.4 }
  footprint: onions-and-leeks
  plant: garlic
  density: 0.7
  weights: { each: 2, clove: 2, bulb: 25, head: 25 }
  unit: clove

wild-garlic:
  name: wild garlic
  aliases: [ramsons, ramps, wild garlic leaf]
  aisle: produce
  links: [garlic]
  estimate: { '11156': 1 }
  footprint: onions-and-leeks
  plant: wild garlic
  density: 0.15
  weights: { handful: 25, bunch: 60, leaf: 1.5 }
  unit: g

garlic-scape:
  name: garlic scape
  plural: garlic scapes
  aliases: [garlic shoot, green garlic]
  aisle: produce
  links: [garlic]
  estimate: { '11291': 0.8, '11215': 0.2 }
  footprint: onions-and-leeks
  plant: garlic
  density: 0.45
  weights: { each: 12, bunch: 120 }
  unit: g

potato:
  name: potato
  plural: potatoes
  aliases: [white potato, yellow potato, yukon gold potato, yukon gold]
  aisle: produce
  links: [nightshades]
  usda: '11352'
  fdcId: 170026
  footprint: potatoes
  plant: potato
  density: 0.63
  weights: { each: 213 }
  unit: g

floury-potato:
  name: floury potato
  plural: floury potatoes
  aliases: [maris piper potato, maris piper, king edward potato, russet potato, russet, idaho potato, chipping potato, starchy potato]
  aisle: produce
  links: [potato]
  usda: '11353'
  fdcId: 170027
  footprint: potatoes
  plant: potato
  density: 0.63
  weights: { each: 213 }
  unit: g

baking-potato:
  name: baking potato
  plural: baking potatoes
  aliases: [jacket potato]
  aisle: produce
  links: [potato]
  usda: '11353'
  fdcId: 170027
  footprint: potatoes
  plant: potato
  density: 0.63
  weights: { each: 280 }
  unit: each

new-potato:
  name: new potato
  plural: new potatoes
  aliases: [baby potato, baby new potato, salad potato, jersey royal, jersey royal potato, fingerling potato, ratte potato, charlotte potato, baby yukon gold potato]
  aisle: produce
  links: [potato]
  usda: '11354'
  fdcId: 170028
  footprint: potatoes
  plant: potato
  density: 0.63
  weights: { each: 40 }
  unit: g

waxy-potato:
  name: waxy potato
  plural: waxy potatoes
  aliases: [red potato, boiling potato, desiree potato, red skinned potato]
  aisle: produce
  links: [potato]
  usda: '11355'
  fdcId: 170029
  footprint: potatoes
  plant: potato
  density: 0.63
  weights: { each: 170 }
  unit: g

cooked-potato:
  name: cooked potato
  plural: cooked potatoes
  aliases: [boiled potato, baked potato]
  aisle: produce
  links: [potato]
  usda: '11365'
  fdcId: 170438
  footprint: potatoes
  plant: potato
  density: 0.66
  weights: { each: 136 }
  unit: g

potato-gratin:
  name: potato gratin
  aliases: [dauphinoise, dauphinoise potatoes, scalloped potatoes, au gratin potatoes]
  aisle: chilled
  links: [potato, cream, cheese, garlic, wheat]
  animal: [product]
  usda: '11373'
  fdcId: 170442
  footprint: potatoes
  plant: potato
  density: 1.03
  unit: g

mashed-potato:
  name: mashed potato
  aliases: [creamed potatoes]
  aisle: chilled
  links: [potato, butter]
  animal: [product]
  usda: '11934'
  fdcId: 168555
  footprint: potatoes
  plant: potato
  density: 0.89
  unit: g

sweet-potato:
  name: sweet potato
  plural: sweet potatoes
  aliases: [kumara, garnet yam]
  aisle: produce
  usda: '11507'
  fdcId: 168482
  footprint: root-vegetables
  plant: sweet potato
  density: 0.56
  weights: { each: 200 }
  unit: g

carrot:
  name: carrot
  plural: carrots
  aisle: produce
  usda: '11124'
  fdcId: 170393
  footprint: root-vegetables
  plant: carrot
  density: 0.52
  weights: { each: 72, bunch: 500, stick: 7 }
  unit: each

baby-carrot:
  name: baby carrot
  plural: baby carrots
  aliases: [chantenay carrot]
  aisle: produce
  links: [carrot]
  usda: '11960'
  fdcId: 168568
  footprint: root-vegetables
  plant: carrot
  density: 0.55
  weights: { each: 12, bunch: 200, bag: 300 }
  unit: g

parsnip:
  name: parsnip
  plural: parsnips
  aisle: produce
  usda: '11298'
  fdcId: 170417
  footprint: root-vegetables
  plant: parsnip
  density: 0.56
  weights: { each: 120 }
  unit: g

beetroot:
  name: beetroot
  aliases: [beet, red beetroot, raw beetroot, red beet, golden beetroot, golden beet]
  aisle: produce
  usda: '11080'
  fdcId: 169145
  footprint: root-vegetables
  plant: beetroot
  density: 0.57
  weights: { each: 100, bunch: 450 }
  unit: g

cooked-beetroot:
  name: cooked beetroot
  aliases: [cooked beet, roasted beet, vacuum packed beetroot]
  aisle: produce
  links: [beetroot]
  usda: '11081'
  fdcId: 169146
  footprint: root-vegetables
  plant: beetroot
  density: 0.72
  weights: { each: 60, package: 250 }
  unit: g

swede:
  name: swede
  aliases: [rutabaga, neeps]
  aisle: produce
  usda: '11435'
  fdcId: 168454
  footprint: root-vegetables
  plant: swede
  density: 0.59
  weights: { each: 600 }
  unit: g

turnip:
  name: turnip
  plural: turnips
  aliases: [baby turnip]
  aisle: produce
  usda: '11564'
  fdcId: 170465
  footprint: root-vegetables
  plant: turnip
  density: 0.55
  weights: { each: 122 }
  unit: g

celeriac:
  name: celeriac
  aliases: [celery root]
  aisle: produce
  links: [celery]
  usda: '11141'
  fdcId: 170400
  footprint: root-vegetables
  plant: celery
  density: 0.66
  weights: { each: 600, head: 600 }
  unit: g

radish:
  name: radish
  plural: radishes
  aliases: [red radish, breakfast radish, watermelon radish]
  aisle: produce
  usda: '11429'
  fdcId: 169276
  footprint: root-vegetables
  plant: radish
  density: 0.49
  weights: { each: 10, bunch: 150, handful: 50 }
  unit: g

daikon:
  name: daikon
  aliases: [mooli, daikon radish, white radish, korean radish]
  aisle: produce
  links: [radish]
  usda: '11430'
  fdcId: 168451
  footprint: root-vegetables
  plant: radish
  density: 0.49
  weights: { each: 338 }
  unit: g

jerusalem-artichoke:
  name: Jerusalem artichoke
  plural: Jerusalem artichokes
  aliases: [sunchoke]
  aisle: produce
  usda: '11226'
  fdcId: 169236
  footprint: root-vegetables
  plant: jerusalem artichoke
  density: 0.63
  weights: { each: 60 }
  unit: g

salsify:
  name: salsify
  aliases: [scorzonera]
  aisle: produce
  usda: '11437'
  fdcId: 169277
  footprint: root-vegetables
  plant: salsify
  density: 0.56
  weights: { each: 100 }
  unit: g

jicama:
  name: jicama
  aliases: [yam bean]
  aisle: produce
  usda: '11603'
  fdcId: 170073
  footprint: root-vegetables
  plant: jicama
  density: 0.55
  weights: { each: 659 }
  unit: g

lotus-root:
  name: lotus root
  aliases: [renkon]
  aisle: produce
  usda: '11254'
  fdcId: 169250
  footprint: root-vegetables
  plant: lotus
  density: 0.5
  weights: { each: 115, slice: 8 }
  unit: g

burdock-root:
  name: burdock root
  aliases: [gobo]
  aisle: produce
  usda: '11104'
  fdcId: 169974
  footprint: root-vegetables
  plant: burdock
  density: 0.5
  weights: { each: 156 }
  unit: g

yam:
  name: yam
  aliases: [white yam, african yam]
  aisle: produce
  usda: '11601'
  fdcId: 170071
  footprint: root-vegetables
  plant: yam
  density: 0.63
  weights: { each: 600 }
  unit: g

taro:
  name: taro
  aliases: [taro root, eddoe, dasheen, cocoyam]
  aisle: produce
  usda: '11518'
  fdcId: 169308
  footprint: root-vegetables
  plant: taro
  density: 0.44
  weights: { each: 150 }
  unit: g

horseradish-root:
  name: horseradish root
  aliases: [fresh horseradish, horseradish]
  aisle: produce
  estimate: { '11990': 1 }
  footprint: root-vegetables
  plant: horseradish
  density: 0.55
  weights: { each: 150, cm: 6, inch: 15 }
  unit: g

ginger:
  name: ginger
  aliases: [root ginger, ginger root, fresh ginger, fresh root ginger, gingerroot, baby ginger]
  aisle: produce
  usda: '11216'
  fdcId: 169231
  footprint: root-vegetables
  plant: ginger
  density: 0.41
  weights: { each: 25, cm: 5, inch: 12, knob: 25, piece: 25, slice: 2.2 }
  unit: g

galangal:
  name: galangal
  aliases: [galangal root, fresh galangal]
  aisle: produce
  estimate: { '11216': 1 }
  footprint: root-vegetables
  plant: galangal
  density: 0.41
  weights: { cm: 5, inch: 12, knob: 25, piece: 25, slice: 2.5 }
  unit: g

fresh-turmeric:
  name: fresh turmeric
  aliases: [turmeric root, fresh turmeric root]
  aisle: produce
  links: [ground-turmeric]
  estimate: { '02043': 0.2 }
  footprint: root-vegetables
  plant: turmeric
  density: 0.41
  weights: { each: 10, cm: 2, inch: 5, knob: 10, piece: 10 }
  unit: g

cassava:
  name: cassava
  aliases: [yuca, manioc, cassava root]
  aisle: produce
  usda: '11134'
  fdcId: 169985
  footprint: cassava
  plant: cassava
  density: 0.87
  weights: { each: 408 }
  unit: g

cabbage:
  name: cabbage
  aliases: [green cabbage, cabbage leaf]
  aisle: produce
  usda: '11109'
  fdcId: 169975
  footprint: brassicas
  plant: cabbage
  density: 0.33
  weights: { each: 908, head: 908, leaf: 23, wedge: 110, handful: 40 }
  unit: g

white-cabbage:
  name: white cabbage
  aliases: [dutch cabbage]
  aisle: produce
  links: [cabbage]
  usda: '11109'
  fdcId: 169975
  footprint: brassicas
  plant: cabbage
  density: 0.33
  weights: { each: 908, head: 908, leaf: 23 }
  unit: g

red-cabbage:
  name: red cabbage
  aliases: [purple cabbage]
  aisle: produce
  links: [cabbage]
  usda: '11112'
  fdcId: 169977
  footprint: brassicas
  plant: cabbage
  density: 0.33
  weights: { each: 839, head: 839, leaf: 23, handful: 40 }
  unit: g

savoy-cabbage:
  name: Savoy cabbage
  aisle: produce
  links: [cabbage]
  usda: '11114'
  fdcId: 170388
  footprint: brassicas
  plant: cabbage
  density: 0.3
  weights: { each: 700, head: 700, leaf: 30 }
  unit: g

pointed-cabbage:
  name: pointed cabbage
  aliases: [hispi cabbage, sweetheart cabbage]
  aisle: produce
  links: [cabbage]
  usda: '11109'
  fdcId: 169975
  footprint: brassicas
  plant: cabbage
  density: 0.3
  weights: { each: 550, head: 550 }
  unit: g

chinese-leaf:
  name: Chinese leaf
  aliases: [napa cabbage, chinese cabbage, wombok, chinese leaf cabbage]
  aisle: produce
  links: [cabbage]
  usda: '11119'
  fdcId: 169979
  footprint: brassicas
  plant: chinese cabbage
  density: 0.32
  weights: { each: 800, head: 800, leaf: 35 }
  unit: g

coleslaw-mix:
  name: coleslaw mix
  aliases: [slaw mix, broccoli slaw]
  aisle: produce
  links: [cabbage, carrot]
  estimate: { '11109': 0.8, '11124': 0.2 }
  footprint: brassicas
  plant: cabbage
  density: 0.33
  weights: { bag: 400, package: 400 }
  unit: g

pak-choi:
  name: pak choi
  aliases: [bok choy, bok choi, pak choy, baby bok choy, baby pak choi]
  aisle: produce
  usda: '11116'
  fdcId: 170390
  footprint: brassicas
  plant: pak choi
  density: 0.3
  weights: { each: 110, head: 110, leaf: 14, bunch: 300 }
  unit: g

choi-sum:
  name: choi sum
  aliases: [choy sum, yu choy]
  aisle: produce
  estimate: { '11116': 1 }
  footprint: brassicas
  plant: choi sum
  density: 0.3
  weights: { bunch: 250 }
  unit: g

chinese-broccoli:
  name: Chinese broccoli
  aliases: [gai lan, kai lan]
  aisle: produce
  links: [broccoli]
  usda: '11994'
  fdcId: 169404
  footprint: brassicas
  plant: chinese broccoli
  density: 0.37
  weights: { bunch: 300 }
  unit: g

broccoli:
  name: broccoli
  aliases: [broccoli floret, calabrese, broccoli crown]
  aisle: produce
  usda: '11090'
  fdcId: 170379
  footprint: brassicas
  plant: broccoli
  density: 0.38
  weights: { each: 350, head: 350, bunch: 608, stalk: 151 }
  unit: g

tenderstem-broccoli:
  name: Tenderstem broccoli
  aliases: [broccolini, tenderstem, long stem broccoli]
  aisle: produce
  links: [broccoli]
  estimate: { '11090': 1 }
  footprint: brassicas
  plant: broccoli
  density: 0.38
  weights: { each: 18, bunch: 220, stalk: 18, package: 200 }
  unit: g

purple-sprouting-broccoli:
  name: purple sprouting broccoli
  aliases: [sprouting broccoli]
  aisle: produce
  links: [broccoli]
  estimate: { '11090': 1 }
  footprint: brassicas
  plant: broccoli
  density: 0.38
  weights: { bunch: 220, stalk: 20 }
  unit: g

cime-di-rapa:
  name: cime di rapa
  aliases: [rapini, broccoli rabe, broccoli raab]
  aisle: produce
  usda: '11096'
  fdcId: 170381
  footprint: brassicas
  plant: turnip
  density: 0.17
  weights: { bunch: 450, stalk: 19 }
  unit: g

cauliflower:
  name: cauliflower
  aliases: [cauliflower floret]
  aisle: produce
  usda: '11135'
  fdcId: 169986
  footprint: brassicas
  plant: cauliflower
  density: 0.45
  weights: { each: 588, head: 588 }
  unit: g

cauliflower-rice:
  name: cauliflower rice
  aliases: [riced cauliflower]
  aisle: produce
  links: [cauliflower]
  usda: '11135'
  fdcId: 169986
  footprint: brassicas
  plant: cauliflower
  density: 0.45
  weights: { bag: 300 }
  unit: g

romanesco:
  name: romanesco
  aliases: [romanesco cauliflower, green cauliflower]
  aisle: produce
  links: [cauliflower]
  usda: '11965'
  fdcId: 169389
  footprint: brassicas
  plant: cauliflower
  density: 0.4
  weights: { each: 431, head: 431 }
  unit: g

brussels-sprouts:
  name: Brussels sprouts
  aliases: [brussel sprout]
  aisle: produce
  usda: '11098'
  fdcId: 170383
  footprint: brassicas
  plant: brussels sprout
  density: 0.37
  weights: { each: 19 }
  unit: g

kale:
  name: kale
  aliases: [curly kale, kale leaf, baby kale]
  aisle: produce
  usda: '11233'
  fdcId: 168421
  footprint: brassicas
  plant: kale
  density: 0.14
  weights: { bunch: 200, handful: 30, leaf: 15, bag: 200, stalk: 20, head: 200 }
  unit: g

cavolo-nero:
  name: cavolo nero
  aliases: [black kale, tuscan kale, lacinato kale, dinosaur kale]
  aisle: produce
  links: [kale]
  usda: '11233'
  fdcId: 168421
  footprint: brassicas
  plant: kale
  density: 0.14
  weights: { bunch: 200, handful: 30, leaf: 12, head: 200 }
  unit: g

spring-greens:
  name: spring greens
  aliases: [collard greens, collards, greens, leafy greens]
  aisle: produce
  links: [cabbage]
  usda: '11161'
  fdcId: 170406
  footprint: brassicas
  plant: cabbage
  density: 0.15
  weights: { bunch: 300, head: 250, handful: 30, leaf: 25 }
  unit: g

crispy-seaweed:
  name: crispy seaweed
  aisle: chilled
  links: [spring-greens, seaweed, fish]
  animal: [fish]
  estimate: { '11161': 0.7, '04582': 0.3 }
  footprint: brassicas
  density: 0.15

mustard-greens:
  name: mustard greens
  aliases: [gai choy, mustard leaf]
  aisle: produce
  links: [mustard]
  usda: '11270'
  fdcId: 169256
  footprint: brassicas
  plant: mustard
  density: 0.24
  weights: { bunch: 300, handful: 30 }
  unit: g

turnip-greens:
  name: turnip greens
  aliases: [turnip tops]
  aisle: produce
  links: [turnip]
  usda: '11568'
  fdcId: 170061
  footprint: brassicas
  plant: turnip
  density: 0.23
  weights: { bunch: 300 }
  unit: g

kohlrabi:
  name: kohlrabi
  aisle: produce
  usda: '11241'
  fdcId: 168424
  footprint: brassicas
  plant: kohlrabi
  density: 0.57
  weights: { each: 250, bulb: 250 }
  unit: g

rocket:
  name: rocket
  aliases: [arugula, wild rocket, rocket leaf, baby arugula]
  aisle: produce
  usda: '11959'
  fdcId: 169387
  footprint: brassicas
  plant: rocket
  density: 0.085
  weights: { handful: 20, bag: 70, bunch: 100, leaf: 2 }
  unit: g

watercress:
  name: watercress
  aisle: produce
  usda: '11591'
  fdcId: 170068
  footprint: brassicas
  plant: watercress
  density: 0.14
  weights: { handful: 25, bag: 80, bunch: 100, sprig: 2.5 }
  unit: g

cress:
  name: cress
  aliases: [garden cress, salad cress, mustard cress, mustard and cress]
  aisle: produce
  links: [mustard]
  usda: '11203'
  fdcId: 168407
  footprint: brassicas
  plant: cress
  density: 0.21
  weights: { handful: 10, box: 20, tub: 20, sprig: 1, punnet: 20 }
  unit: g

mizuna:
  name: mizuna
  aliases: [mizuna leaf]
  aisle: produce
  links: [mustard]
  estimate: { '11274': 1 }
  footprint: brassicas
  plant: mizuna
  density: 0.1
  weights: { handful: 20, bunch: 100 }
  unit: g

spinach:
  name: spinach
  aliases: [spinach leaf, leaf spinach, english spinach]
  aisle: produce
  usda: '11457'
  fdcId: 168462
  footprint: other-vegetables
  plant: spinach
  density: 0.13
  weights: { handful: 30, bunch: 340, bag: 240, package: 284, leaf: 10 }
  unit: g

baby-spinach:
  name: baby spinach
  aliases: [baby leaf spinach, baby spinach leaf, young spinach]
  aisle: produce
  links: [spinach]
  usda: '11457'
  fdcId: 168462
  footprint: other-vegetables
  plant: spinach
  density: 0.13
  weights: { handful: 30, bag: 200, package: 142 }
  unit: g

chard:
  name: chard
  aliases: [swiss chard, rainbow chard, silverbeet, chard leaf]
  aisle: produce
  usda: '11147'
  fdcId: 169991
  footprint: other-vegetables
  plant: chard
  density: 0.15
  weights: { bunch: 300, leaf: 48, handful: 30, stalk: 48 }
  unit: g

beetroot-leaves:
  name: beetroot leaves
  aliases: [beet greens, beetroot tops]
  aisle: produce
  links: [beetroot]
  usda: '11086'
  fdcId: 170375
  footprint: other-vegetables
  plant: beetroot
  density: 0.16
  weights: { bunch: 200, leaf: 32, handful: 25 }
  unit: g

water-spinach:
  name: water spinach
  aliases: [morning glory, kangkong, ong choy]
  aisle: produce
  usda: '11503'
  fdcId: 169301
  footprint: other-vegetables
  plant: water spinach
  density: 0.24
  weights: { bunch: 250 }
  unit: g

amaranth-leaves:
  name: amaranth leaves
  aliases: [callaloo]
  aisle: produce
  links: [amaranth]
  usda: '11003'
  fdcId: 168385
  footprint: other-vegetables
  plant: amaranth
  density: 0.12
  weights: { bunch: 250 }
  unit: g

dandelion-leaves:
  name: dandelion leaves
  aliases: [dandelion greens]
  aisle: produce
  usda: '11207'
  fdcId: 169226
  footprint: other-vegetables
  plant: dandelion
  density: 0.23
  weights: { bunch: 200 }
  unit: g

sorrel:
  name: sorrel
  aliases: [sorrel leaf, wild sorrel]
  aisle: produce
  usda: '11616'
  fdcId: 170076
  footprint: other-vegetables
  plant: sorrel
  density: 0.2
  weights: { handful: 20, bunch: 60, leaf: 2 }
  unit: g

purslane:
  name: purslane
  aisle: produce
  usda: '11427'
  fdcId: 169274
  footprint: other-vegetables
  plant: purslane
  density: 0.18
  weights: { handful: 25, bunch: 150 }
  unit: g

lettuce:
  name: lettuce
  plural: lettuces
  aliases: [lettuce leaf, green leaf lettuce, leaf lettuce]
  aisle: produce
  usda: '11253'
  fdcId: 169249
  footprint: other-vegetables
  plant: lettuce
  density: 0.15
  weights: { each: 300, head: 300, leaf: 15, handful: 25 }
  unit: g

romaine-lettuce:
  name: romaine lettuce
  aliases: [romaine, cos lettuce, cos, romaine heart]
  aisle: produce
  links: [lettuce]
  usda: '11251'
  fdcId: 169247
  footprint: other-vegetables
  plant: lettuce
  density: 0.2
  weights: { each: 350, head: 350, leaf: 20, handful: 30 }
  unit: g

little-gem-lettuce:
  name: Little Gem lettuce
  plural: Little Gem lettuces
  aliases: [little gem, baby gem, gem lettuce, baby gem lettuce, baby lettuce]
  aisle: produce
  links: [lettuce]
  usda: '11251'
  fdcId: 169247
  footprint: other-vegetables
  plant: lettuce
  density: 0.2
  weights: { each: 100, head: 100, leaf: 7 }
  unit: each

iceberg-lettuce:
  name: iceberg lettuce
  plural: iceberg lettuces
  aliases: [iceberg]
  aisle: produce
  links: [lettuce]
  usda: '11252'
  fdcId: 169248
  footprint: other-vegetables
  plant: lettuce
  density: 0.3
  weights: { each: 539, head: 539, leaf: 15, wedge: 90 }
  unit: g

round-lettuce:
  name: round lettuce
  plural: round lettuces
  aliases: [butter lettuce, butterhead lettuce, bibb lettuce, boston lettuce]
  aisle: produce
  links: [lettuce]
  usda: '11250'
  fdcId: 168429
  footprint: other-vegetables
  plant: lettuce
  density: 0.23
  weights: { each: 163, head: 163, leaf: 8 }
  unit: each

red-leaf-lettuce:
  name: red leaf lettuce
  aliases: [lollo rosso, oak leaf lettuce]
  aisle: produce
  links: [lettuce]
  usda: '11257'
  fdcId: 168431
  footprint: other-vegetables
  plant: lettuce
  density: 0.12
  weights: { each: 309, head: 309, leaf: 17 }
  unit: g

salad-leaves:
  name: salad leaves
  aliases: [salad leaf, mixed salad leaf, mixed salad leaves, mixed leaves, mixed salad, mixed greens, salad greens, mesclun, spring mix, green salad]
  aisle: produce
  links: [lettuce, rocket, spinach]
  estimate: { '11253': 0.4, '11257': 0.3, '11457': 0.15, '11959': 0.15 }
  footprint: other-vegetables
  plant: lettuce
  density: 0.13
  weights: { handful: 20, bag: 120 }
  unit: g

lambs-lettuce:
  name: lamb's lettuce
  aliases: [mache]
  aisle: produce
  estimate: { '11253': 0.6, '11457': 0.4 }
  footprint: other-vegetables
  plant: lamb's lettuce
  density: 0.15
  weights: { handful: 20, bag: 80 }
  unit: g

chicory:
  name: chicory
  aliases: [belgian endive, witloof, endive, red chicory]
  aisle: produce
  usda: '11151'
  fdcId: 170404
  footprint: other-vegetables
  plant: chicory
  density: 0.38
  weights: { each: 90, head: 90, leaf: 7 }
  unit: g

frisee:
  name: frisée
  aliases: [curly endive, escarole, frisee lettuce]
  aisle: produce
  links: [chicory]
  usda: '11213'
  fdcId: 168412
  footprint: other-vegetables
  plant: endive
  density: 0.21
  weights: { each: 400, head: 400, handful: 25 }
  unit: g

radicchio:
  name: radicchio
  aliases: [treviso, Treviso chicory]
  aisle: produce
  links: [chicory]
  usda: '11952'
  fdcId: 168564
  footprint: other-vegetables
  plant: chicory
  density: 0.17
  weights: { each: 220, head: 220, leaf: 8 }
  unit: g

pea-shoots:
  name: pea shoots
  aliases: [pea tendril]
  aisle: produce
  links: [peas]
  estimate: { '11300': 0.7 }
  footprint: other-vegetables
  plant: pea
  density: 0.12
  weights: { handful: 15, bag: 60 }
  unit: g

microgreens:
  name: microgreens
  aliases: [micro herbs, micro greens, micro cress]
  aisle: produce
  links: [mustard]
  estimate: { '11203': 1 }
  footprint: other-vegetables
  plant: cress
  density: 0.12
  weights: { handful: 8 }
  unit: g

beansprouts:
  name: beansprouts
  aliases: [bean sprouts, mung bean sprouts]
  aisle: produce
  links: [pulses]
  usda: '11043'
  fdcId: 169957
  footprint: other-vegetables
  plant: mung bean
  density: 0.44
  weights: { handful: 50, bag: 300 }
  unit: g

soya-beansprouts:
  name: soya beansprouts
  aliases: [soybean sprouts]
  aisle: produce
  links: [soy, beansprouts]
  usda: '11452'
  fdcId: 169284
  footprint: other-vegetables
  plant: soy
  density: 0.44
  weights: { handful: 50, bag: 300 }
  unit: g

alfalfa-sprouts:
  name: alfalfa sprouts
  aliases: [alfalfa]
  aisle: produce
  usda: '11001'
  fdcId: 168384
  footprint: other-vegetables
  plant: alfalfa
  density: 0.14
  weights: { handful: 12 }
  unit: g

celery:
  name: celery
  aliases: [celery stick, celery stalk, celery rib, rib celery, celery heart]
  aisle: produce
  usda: '11143'
  fdcId: 169988
  footprint: other-vegetables
  plant: celery
  density: 0.43
  weights: { each: 40, stalk: 40, stick: 40, head: 450, bunch: 450 }
  unit: stalk

celery-leaves:
  name: celery leaves
  aliases: [celery leaf]
  aisle: produce
  links: [celery]
  estimate: { '11143': 1 }
  footprint: other-vegetables
  plant: celery
  density: 0.15
  weights: { handful: 12 }
  unit: g

fennel:
  name: fennel
  aliases: [fennel bulb, florence fennel, baby fennel]
  aisle: produce
  usda: '11957'
  fdcId: 169385
  footprint: other-vegetables
  plant: fennel
  density: 0.37
  weights: { each: 234, bulb: 234, head: 234 }
  unit: bulb

asparagus:
  name: asparagus
  aliases: [asparagus spear, asparagus tip, green asparagus, white asparagus]
  aisle: produce
  usda: '11011'
  fdcId: 168389
  footprint: other-vegetables
  plant: asparagus
  density: 0.57
  weights: { each: 16, stalk: 16, bunch: 250 }
  unit: g

globe-artichoke:
  name: globe artichoke
  plural: globe artichokes
  aliases: [artichoke]
  aisle: produce
  usda: '11007'
  fdcId: 169205
  footprint: other-vegetables
  plant: artichoke
  density: 0.7
  weights: { each: 128, head: 128 }
  unit: each

baby-artichoke:
  name: baby artichoke
  plural: baby artichokes
  aisle: produce
  links: [globe-artichoke]
  usda: '11007'
  fdcId: 169205
  footprint: other-vegetables
  plant: artichoke
  density: 0.7
  weights: { each: 40 }
  unit: each

aubergine:
  name: aubergine
  plural: aubergines
  aliases: [eggplant, brinjal, globe eggplant]
  aisle: produce
  links: [nightshades]
  usda: '11209'
  fdcId: 169228
  footprint: other-vegetables
  plant: aubergine
  density: 0.35
  weights: { each: 300, slice: 30 }
  unit: each

nightshades:
  name: nightshades
  aisle: produce
  family: true

baby-aubergine:
  name: baby aubergine
  plural: baby aubergines
  aliases: [baby eggplant, thai aubergine, thai eggplant]
  aisle: produce
  links: [aubergine]
  usda: '11209'
  fdcId: 169228
  footprint: other-vegetables
  plant: aubergine
  density: 0.35
  weights: { each: 50 }
  unit: g

long-aubergine:
  name: long aubergine
  plural: long aubergines
  aliases: [japanese eggplant, chinese eggplant, japanese aubergine, chinese aubergine]
  aisle: produce
  links: [aubergine]
  usda: '11209'
  fdcId: 169228
  footprint: other-vegetables
  plant: aubergine
  density: 0.35
  weights: { each: 180 }
  unit: each

courgette:
  name: courgette
  plural: courgettes
  aliases: [zucchini]
  aisle: produce
  usda: '11477'
  fdcId: 169291
  footprint: other-vegetables
  plant: courgette
  density: 0.52
  weights: { each: 196, slice: 10 }
  unit: each

baby-courgette:
  name: baby courgette
  plural: baby courgettes
  aliases: [baby zucchini]
  aisle: produce
  links: [courgette]
  usda: '11953'
  fdcId: 168565
  footprint: other-vegetables
  plant: courgette
  density: 0.52
  weights: { each: 25 }
  unit: g

courgette-flower:
  name: courgette flower
  plural: courgette flowers
  aliases: [zucchini flower, squash blossom, zucchini blossom]
  aisle: produce
  links: [courgette]
  estimate: { '11416': 1 }
  footprint: other-vegetables
  plant: courgette
  density: 0.14
  weights: { each: 5 }
  unit: each

yellow-squash:
  name: yellow squash
  aliases: [summer squash, yellow courgette, crookneck squash]
  aisle: produce
  links: [courgette, squash]
  usda: '11467'
  fdcId: 168464
  footprint: other-vegetables
  plant: courgette
  density: 0.54
  weights: { each: 196 }
  unit: g

patty-pan-squash:
  name: patty pan squash
  aliases: [pattypan, patty pan]
  aisle: produce
  links: [squash]
  usda: '11475'
  fdcId: 169289
  footprint: other-vegetables
  plant: courgette
  density: 0.55
  weights: { each: 60 }
  unit: g

marrow:
  name: marrow
  aliases: [vegetable marrow]
  aisle: produce
  links: [courgette, squash]
  usda: '11641'
  fdcId: 170487
  footprint: other-vegetables
  plant: courgette
  density: 0.5
  weights: { each: 1000 }
  unit: g

butternut-squash:
  name: butternut squash
  aliases: [butternut]
  aisle: produce
  links: [winter-squash]
  usda: '11485'
  fdcId: 169295
  footprint: other-vegetables
  plant: butternut squash
  density: 0.59
  weights: { each: 850 }
  unit: g

winter-squash:
  name: winter squash
  aliases: [kabocha squash, kabocha, delicata squash, onion squash, crown prince squash]
  aisle: produce
  links: [squash]
  usda: '11643'
  fdcId: 170489
  footprint: other-vegetables
  plant: squash
  density: 0.49
  weights: { each: 900 }
  unit: g

squash:
  name: squash
  aisle: produce
  family: true

acorn-squash:
  name: acorn squash
  aisle: produce
  links: [winter-squash]
  usda: '11482'
  fdcId: 168472
  footprint: other-vegetables
  plant: squash
  density: 0.59
  weights: { each: 431 }
  unit: g

spaghetti-squash:
  name: spaghetti squash
  aisle: produce
  links: [winter-squash]
  usda: '11492'
  fdcId: 169298
  footprint: other-vegetables
  plant: squash
  density: 0.43
  weights: { each: 1000 }
  unit: g

pumpkin:
  name: pumpkin
  aliases: [sugar pumpkin]
  aisle: produce
  links: [winter-squash]
  usda: '11422'
  fdcId: 168448
  footprint: other-vegetables
  plant: pumpkin
  density: 0.49
  weights: { each: 1500, wedge: 200 }
  unit: g

chayote:
  name: chayote
  plural: chayotes
  aliases: [chow chow squash, christophine]
  aisle: produce
  usda: '11149'
  fdcId: 170402
  footprint: other-vegetables
  plant: chayote
  density: 0.56
  weights: { each: 203 }
  unit: g

bitter-melon:
  name: bitter melon
  aliases: [bitter gourd, karela]
  aisle: produce
  usda: '11024'
  fdcId: 168393
  footprint: other-vegetables
  plant: bitter melon
  density: 0.39
  weights: { each: 124 }
  unit: g

bottle-gourd:
  name: bottle gourd
  aliases: [lauki, dudhi, calabash]
  aisle: produce
  usda: '11218'
  fdcId: 169232
  footprint: other-vegetables
  plant: bottle gourd
  density: 0.49
  weights: { each: 771 }
  unit: g

cucumber:
  name: cucumber
  plural: cucumbers
  aliases: [english cucumber, hothouse cucumber]
  aisle: produce
  usda: '11205'
  fdcId: 168409
  footprint: other-vegetables
  plant: cucumber
  density: 0.5
  weights: { each: 301, slice: 7, cm: 10, inch: 25 }
  unit: each

baby-cucumber:
  name: baby cucumber
  plural: baby cucumbers
  aliases: [persian cucumber, mini cucumber, lebanese cucumber, kirby cucumber, pickling cucumber]
  aisle: produce
  links: [cucumber]
  usda: '11205'
  fdcId: 168409
  footprint: other-vegetables
  plant: cucumber
  density: 0.5
  weights: { each: 80 }
  unit: each

okra:
  name: okra
  aliases: [bhindi, okra pod]
  aisle: produce
  usda: '11278'
  fdcId: 169260
  footprint: other-vegetables
  plant: okra
  density: 0.42
  weights: { each: 12, handful: 70 }
  unit: g

green-beans:
  name: green beans
  aliases: [french beans, fine beans, string beans, haricots verts, fine green beans, snap beans]
  aisle: produce
  links: [beans]
  usda: '11052'
  fdcId: 169961
  footprint: other-vegetables
  plant: green bean
  density: 0.42
  weights: { each: 5.5, handful: 70, package: 220 }
  unit: g

runner-beans:
  name: runner beans
  aliases: [flat beans, romano beans, helda beans]
  aisle: produce
  links: [beans]
  estimate: { '11052': 1 }
  footprint: other-vegetables
  plant: runner bean
  density: 0.42
  weights: { each: 20, handful: 70 }
  unit: g

yardlong-beans:
  name: yardlong beans
  aliases: [long beans, snake beans]
  aisle: produce
  links: [beans]
  usda: '11199'
  fdcId: 169222
  footprint: other-vegetables
  plant: yardlong bean
  density: 0.38
  weights: { each: 12, bunch: 250 }
  unit: g

wax-beans:
  name: wax beans
  aliases: [yellow wax beans]
  aisle: produce
  links: [beans]
  usda: '11722'
  fdcId: 169320
  footprint: other-vegetables
  plant: green bean
  density: 0.42
  weights: { each: 5.5 }
  unit: g

peas:
  name: peas
  aliases: [garden peas, green peas, fresh peas, podded peas, shelled peas, english peas, sweet peas]
  aisle: produce
  links: [pulses]
  usda: '11304'
  fdcId: 170419
  footprint: peas
  plant: pea
  density: 0.61
  weights: { handful: 50 }
  unit: g

broad-beans:
  name: broad beans
  aliases: [fava beans, frozen broad beans, podded broad beans]
  aisle: produce
  links: [beans]
  usda: '11973'
  fdcId: 168574
  footprint: other-pulses
  plant: broad bean
  density: 0.53
  weights: { handful: 50 }
  unit: g

mangetout:
  name: mangetout
  aliases: [snow peas, mange tout]
  aisle: produce
  links: [peas]
  usda: '11300'
  fdcId: 170010
  footprint: peas
  plant: pea
  density: 0.3
  weights: { each: 3.4, handful: 50 }
  unit: g

sugar-snap-peas:
  name: sugar snap peas
  aliases: [sugar snaps, snap peas, sugarsnap peas]
  aisle: produce
  links: [peas]
  usda: '11300'
  fdcId: 170010
  footprint: peas
  plant: pea
  density: 0.35
  weights: { each: 5, handful: 50 }
  unit: g

corn:
  name: corn
  aliases: [maize]
  aisle: produce
  family: true

corn-on-the-cob:
  name: corn cob
  plural: corn cobs
  aliases: [corn on the cob, ear of corn, ears of corn, ear corn, ears corn, sweetcorn cob, fresh corn, corn ear]
  aisle: produce
  links: [corn, sweetcorn]
  usda: '11167'
  fdcId: 169998
  footprint: maize
  plant: maize
  density: 0.61
  weights: { each: 102, ear: 102 }
  unit: each

baby-corn:
  name: baby corn
  aliases: [baby sweetcorn, babycorn]
  aisle: produce
  links: [corn, sweetcorn]
  estimate: { '11167': 0.2, '11052': 0.4 }
  footprint: maize
  plant: maize
  density: 0.55
  weights: { each: 12, package: 130 }
  unit: g

samphire:
  name: samphire
  aliases: [sea beans, sea asparagus, marsh samphire]
  aisle: produce
  estimate: { '11011': 0.98, '02047': 0.02 }
  footprint: other-vegetables
  plant: samphire
  density: 0.35
  weights: { handful: 30 }
  unit: g

nopales:
  name: nopales
  aliases: [cactus paddle, nopal]
  aisle: produce
  usda: '11963'
  fdcId: 168571
  footprint: other-vegetables
  plant: prickly pear
  density: 0.36
  weights: { each: 80 }
  unit: g

stir-fry-vegetables:
  name: stir-fry vegetables
  aliases: [stir fry veg, stir fry mix]
  aisle: produce
  links: [cabbage, carrot, bell-pepper, onion, beansprouts, mushroom]
  estimate: { '11043': 0.3, '11109': 0.3, '11124': 0.15, '11821': 0.15, '11282': 0.1 }
  footprint: other-vegetables
  density: 0.4
  weights: { bag: 320, package: 320 }
  unit: g

soffritto:
  name: soffritto
  aliases: [sofritto, mirepoix, soffritto mix]
  aisle: produce
  links: [onion, carrot, celery]
  estimate: { '11282': 0.4, '11124': 0.3, '11143': 0.3 }
  footprint: other-vegetables
  density: 0.58
  weights: { bag: 400 }
  unit: g

bell-pepper:
  name: bell pepper
  plural: bell peppers
  aliases: [sweet pepper, capsicum, mixed peppers, peppers]
  aisle: produce
  links: [nightshades, capsicums]
  usda: '11821'
  fdcId: 170108
  footprint: other-vegetables
  plant: sweet pepper
  density: 0.63
  weights: { each: 140, strip: 5 }
  unit: each

capsicums:
  name: peppers of every kind
  aisle: produce
  links: [nightshades]
  family: true

red-pepper:
  name: red pepper
  plural: red peppers
  aliases: [red bell pepper, sweet red pepper, sweet red bell pepper, red capsicum]
  aisle: produce
  links: [bell-pepper]
  usda: '11821'
  fdcId: 170108
  footprint: other-vegetables
  plant: sweet pepper
  density: 0.63
  weights: { each: 140, strip: 5 }
  unit: each

green-pepper:
  name: green pepper
  plural: green peppers
  aliases: [green bell pepper, green capsicum]
  aisle: produce
  links: [bell-pepper]
  usda: '11333'
  fdcId: 170427
  footprint: other-vegetables
  plant: sweet pepper
  density: 0.63
  weights: { each: 140, strip: 5 }
  unit: each

yellow-pepper:
  name: yellow pepper
  plural: yellow peppers
  aliases: [yellow bell pepper, yellow capsicum]
  aisle: produce
  links: [bell-pepper]
  usda: '11951'
  fdcId: 169383
  footprint: other-vegetables
  plant: sweet pepper
  density: 0.63
  weights: { each: 140, strip: 5 }
  unit: each

orange-pepper:
  name: orange pepper
  plural: orange peppers
  aliases: [orange bell pepper]
  aisle: produce
  links: [bell-pepper]
  estimate: { '11821': 1 }
  footprint: other-vegetables
  plant: sweet pepper
  density: 0.63
  weights: { each: 140 }
  unit: each

romano-pepper:
  name: Romano pepper
  plural: Romano peppers
  aliases: [pointed pepper, ramiro pepper]
  aisle: produce
  links: [bell-pepper, red-pepper]
  usda: '11821'
  fdcId: 170108
  footprint: other-vegetables
  plant: sweet pepper
  density: 0.63
  weights: { each: 100 }
  unit: each

mini-pepper:
  name: mini pepper
  plural: mini peppers
  aliases: [mini sweet pepper, baby pepper]
  aisle: produce
  links: [bell-pepper]
  usda: '11821'
  fdcId: 170108
  footprint: other-vegetables
  plant: sweet pepper
  density: 0.6
  weights: { each: 25 }
  unit: g

padron-pepper:
  name: Padrón pepper
  plural: Padrón peppers
  aliases: [shishito pepper]
  aisle: produce
  links: [bell-pepper, chilli]
  estimate: { '11333': 1 }
  footprint: other-vegetables
  plant: sweet pepper
  density: 0.35
  weights: { each: 8 }
  unit: g

chilli:
  name: chilli
  plural: chillies
  aliases: [chili, chile, chilies, chilli pepper, chili pepper, chile pepper, hot pepper, hot chili, fresh chilli, spicy food]
  aisle: produce
  links: [nightshades, capsicums]
  usda: '11819'
  fdcId: 170106
  footprint: other-vegetables
  plant: chilli
  density: 0.63
  weights: { each: 12 }
  unit: each

red-chilli:
  name: red chilli
  plural: red chillies
  aliases: [red chili, red chile, red chilies, hot red chile, fresno chile, fresno chilli, fresno pepper, red chilli pepper, red chili pepper]
  aisle: produce
  links: [chilli]
  usda: '11819'
  fdcId: 170106
  footprint: other-vegetables
  plant: chilli
  density: 0.63
  weights: { each: 12 }
  unit: each

green-chilli:
  name: green chilli
  plural: green chillies
  aliases: [green chili, green chile, green chilies, hot green chile, finger chilli, green chilli pepper, green chili pepper, hot green pepper]
  aisle: produce
  links: [chilli]
  usda: '11670'
  fdcId: 170497
  footprint: other-vegetables
  plant: chilli
  density: 0.63
  weights: { each: 8 }
  unit: each

birds-eye-chilli:
  name: bird's eye chilli
  plural: bird's eye chillies
  aliases: [thai chilli, thai chili, thai chile, bird's eye chili, bird's eye chile, bird eye chilli]
  aisle: produce
  links: [chilli]
  usda: '11819'
  fdcId: 170106
  footprint: other-vegetables
  plant: chilli
  density: 0.63
  weights: { each: 2 }
  unit: each

jalapeno:
  name: jalapeño
  plural: jalapeños
  aliases: [jalapeno pepper, jalapeno chile, jalapeno chilli]
  aisle: produce
  links: [chilli, green-chilli]
  usda: '11979'
  fdcId: 168576
  footprint: other-vegetables
  plant: chilli
  density: 0.38
  weights: { each: 14, slice: 2 }
  unit: each

serrano-chilli:
  name: serrano chilli
  plural: serrano chillies
  aliases: [serrano, serrano chile, serrano pepper, serrano chili]
  aisle: produce
  links: [chilli, green-chilli]
  usda: '11977'
  fdcId: 169395
  footprint: other-vegetables
  plant: chilli
  density: 0.44
  weights: { each: 6.1 }
  unit: each

scotch-bonnet:
  name: Scotch bonnet
  plural: Scotch bonnets
  aliases: [scotch bonnet chilli, scotch bonnet pepper, habanero, habanero pepper, habanero chile, habanero chilli]
  aisle: produce
  links: [chilli]
  estimate: { '11819': 1 }
  footprint: other-vegetables
  plant: chilli
  density: 0.6
  weights: { each: 9 }
  unit: each

poblano-pepper:
  name: poblano pepper
  plural: poblano peppers
  aliases: [poblano, poblano chile, anaheim pepper, anaheim chile]
  aisle: produce
  links: [chilli]
  estimate: { '11333': 1 }
  footprint: other-vegetables
  plant: chilli
  density: 0.6
  weights: { each: 90 }
  unit: each

banana-pepper:
  name: banana pepper
  plural: banana peppers
  aliases: [hungarian wax pepper]
  aisle: produce
  links: [chilli]
  usda: '11976'
  fdcId: 169394
  footprint: other-vegetables
  plant: chilli
  density: 0.52
  weights: { each: 46 }
  unit: each

tomatillo:
  name: tomatillo
  plural: tomatillos
  aisle: produce
  links: [nightshades]
  usda: '11954'
  fdcId: 168566
  footprint: other-vegetables
  plant: tomatillo
  density: 0.56
  weights: { each: 34 }
  unit: g
