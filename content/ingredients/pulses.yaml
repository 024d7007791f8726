beans:
  name: beans
  aisle: tins
  links: [pulses]
  family: true

white-beans:
  name: white beans
  aisle: tins
  links: [beans]
  family: true

legumes:
  name: legumes
  aisle: tins
  family: true

pulses:
  name: pulses
  aisle: tins
  links: [legumes]
  family: true

lupin:
  name: lupin
  aliases: [lupine]
  aisle: tins
  links: [legumes]
  family: true

chickpea:
  name: chickpeas
  aliases: [garbanzo beans, garbanzos, chick peas, canned chickpeas, tinned chickpeas]
  aisle: tins
  links: [pulses]
  usda: '16359'
  fdcId: 173801
  footprint: other-pulses
  plant: chickpea
  density: 0.64
  weights: { can: 240, jar: 400, handful: 40 }
  unit: can

black-beans:
  name: black beans
  aliases: [canned black beans, tinned black beans, black turtle beans]
  aisle: tins
  links: [beans]
  estimate: { '16015': 0.9, '02047': 0.005 }
  footprint: other-pulses
  plant: black-bean
  density: 0.72
  weights: { can: 240 }
  unit: can

kidney-beans:
  name: kidney beans
  aliases: [red kidney beans, canned kidney beans, tinned kidney beans, red beans, rajma]
  aisle: tins
  links: [beans]
  usda: '16145'
  fdcId: 174285
  footprint: other-pulses
  plant: kidney-bean
  density: 0.67
  weights: { can: 240 }
  unit: can

cannellini-beans:
  name: cannellini beans
  aliases: [white kidney beans, canned white beans, tinned cannellini beans, great northern beans, cannellini]
  aisle: tins
  links: [beans, white-beans]
  estimate: { '16050': 0.82, '02047': 0.005 }
  footprint: other-pulses
  plant: white-bean
  density: 0.75
  weights: { can: 240 }
  unit: can

haricot-beans:
  name: haricot beans
  aliases: [navy beans, canned navy beans]
  aisle: tins
  links: [beans, white-beans]
  estimate: { '16038': 0.82, '02047': 0.005 }
  footprint: other-pulses
  plant: white-bean
  density: 0.76
  weights: { can: 240 }
  unit: can

butter-beans:
  name: butter beans
  aliases: [lima beans, butterbeans, gigantes beans, canned butter beans]
  aisle: tins
  links: [beans, white-beans]
  estimate: { '16072': 0.95, '02047': 0.005 }
  footprint: other-pulses
  plant: butter-bean
  density: 0.76
  weights: { can: 240, jar: 400 }
  unit: can

borlotti-beans:
  name: borlotti beans
  aliases: [cranberry beans, roman beans]
  aisle: tins
  links: [beans]
  estimate: { '16020': 0.85, '02047': 0.005 }
  footprint: other-pulses
  plant: borlotti-bean
  density: 0.75
  weights: { can: 240 }
  unit: can

pinto-beans:
  name: pinto beans
  aliases: [canned pinto beans]
  aisle: tins
  links: [beans]
  usda: '16146'
  fdcId: 174286
  footprint: other-pulses
  plant: pinto-bean
  density: 0.72
  weights: { can: 240 }
  unit: can

flageolet-beans:
  name: flageolet beans
  aliases: [flageolets]
  aisle: tins
  links: [beans]
  estimate: { '16046': 0.8, '02047': 0.005 }
  footprint: other-pulses
  plant: white-bean
  density: 0.75
  weights: { can: 240 }
  unit: can

black-eyed-beans:
  name: black-eyed beans
  aliases: [black-eyed peas, cowpeas, blackeye beans]
  aisle: tins
  links: [beans]
  estimate: { '16063': 0.99, '02047': 0.005 }
  footprint: other-pulses
  plant: black-eyed-bean
  density: 0.72
  weights: { can: 240 }
  unit: can

adzuki-beans:
  name: adzuki beans
  aliases: [aduki beans, azuki beans]
  aisle: tins
  links: [beans]
  estimate: { '16002': 0.9, '02047': 0.005 }
  footprint: other-pulses
  plant: adzuki-bean
  density: 0.8
  weights: { can: 240 }
  unit: can

mixed-beans:
  name: mixed beans
  aliases: [tinned mixed beans, mixed pulses]
  aisle: tins
  links: [kidney-beans, cannellini-beans, chickpea, pinto-beans]
  estimate: { '16145': 0.35, '16146': 0.35, '16359': 0.3 }
  footprint: other-pulses
  plant: kidney-bean
  density: 0.72
  weights: { can: 240 }
  unit: can

tinned-fava-beans:
  name: ful medames beans
  aliases: [tinned fava beans, canned fava beans, foul medames]
  aisle: tins
  links: [beans, broad-beans]
  estimate: { '16053': 0.99, '02047': 0.005 }
  footprint: other-pulses
  plant: broad-bean
  density: 0.72
  weights: { can: 240 }
  unit: can

gungo-peas:
  name: gungo peas
  aliases: [pigeon peas, gandules]
  aisle: tins
  links: [beans]
  estimate: { '16102': 0.99, '02047': 0.005 }
  footprint: other-pulses
  plant: pigeon-pea
  density: 0.71
  weights: { can: 240 }
  unit: can

tinned-lentils:
  name: lentils in water
  aliases: [tinned lentils, canned lentils, tinned green lentils, canned green lentils, canned brown lentils, tinned brown lentils]
  aisle: tins
  links: [lentil]
  estimate: { '16070': 0.9, '02047': 0.003 }
  footprint: other-pulses
  plant: lentil
  density: 0.8
  weights: { can: 240 }
  unit: can

baked-beans:
  name: baked beans
  aliases: [vegetarian baked beans]
  aisle: tins
  links: [haricot-beans, tomato, sugar, onion]
  usda: '16006'
  fdcId: 175182
  footprint: other-pulses
  plant: white-bean
  density: 1.07
  weights: { can: 415 }
  unit: can

refried-beans:
  name: refried beans
  aisle: tins
  links: [pinto-beans, pork, onion, garlic]
  animal: [meat]
  usda: '16103'
  fdcId: 172438
  footprint: other-pulses
  plant: pinto-bean
  density: 1.01
  weights: { can: 435 }
  unit: can

vegetarian-refried-beans:
  name: vegetarian refried beans
  aliases: [vegan refried beans]
  aisle: tins
  links: [pinto-beans, onion, garlic]
  usda: '16171'
  fdcId: 174296
  footprint: other-pulses
  plant: pinto-bean
  density: 1.02
  weights: { can: 435 }
  unit: can

lupini-beans:
  name: lupini beans
  aliases: [lupin beans, lupini]
  aisle: tins
  links: [lupin]
  estimate: { '16077': 0.98, '02047': 0.015 }
  footprint: other-pulses
  plant: lupin
  density: 0.7
  weights: { jar: 225 }
  unit: g

aquafaba:
  name: aquafaba
  aliases: [chickpea water, chickpea liquid]
  aisle: tins
  links: [chickpea]
  estimate: { '16057': 0.11 }
  footprint: other-pulses
  density: 1
  unit: ml

sweet-red-bean-paste:
  name: sweet red bean paste
  aliases: [red bean paste, anko]
  aisle: tins
  links: [adzuki-beans, sugar]
  usda: '16003'
  fdcId: 173729
  footprint: other-pulses
  plant: adzuki-bean
  density: 1.25
  unit: g

cooked-chickpeas:
  name: cooked chickpeas
  aliases: [boiled chickpeas]
  aisle: tins
  links: [chickpea]
  usda: '16057'
  fdcId: 173757
  footprint: other-pulses
  plant: chickpea
  density: 0.69
  weights: { can: 240 }
  unit: g

cooked-lentils:
  name: cooked lentils
  aliases: [cooked green lentils, cooked brown lentils, ready-cooked lentils]
  aisle: tins
  links: [lentil]
  usda: '16070'
  fdcId: 172421
  footprint: other-pulses
  plant: lentil
  density: 0.84
  weights: { package: 250, can: 240 }
  unit: g

cooked-puy-lentils:
  name: cooked Puy lentils
  aliases: [ready-cooked Puy lentils, ready-to-eat Puy lentils]
  aisle: tins
  links: [puy-lentils]
  usda: '16070'
  fdcId: 172421
  footprint: other-pulses
  plant: lentil
  density: 0.84
  weights: { package: 250, can: 240 }
  unit: g

cooked-black-beans:
  name: cooked black beans
  aisle: tins
  links: [black-beans]
  usda: '16015'
  fdcId: 173735
  footprint: other-pulses
  plant: black-bean
  density: 0.73
  weights: { can: 240 }
  unit: g

cooked-kidney-beans:
  name: cooked kidney beans
  aisle: tins
  links: [kidney-beans]
  usda: '16033'
  fdcId: 175194
  footprint: other-pulses
  plant: kidney-bean
  density: 0.75
  weights: { can: 240 }
  unit: g

cooked-white-beans:
  name: cooked white beans
  aliases: [cooked cannellini beans]
  aisle: tins
  links: [cannellini-beans]
  usda: '16050'
  fdcId: 175203
  footprint: other-pulses
  plant: white-bean
  density: 0.76
  weights: { can: 240 }
  unit: g

cooked-pinto-beans:
  name: cooked pinto beans
  aisle: tins
  links: [pinto-beans]
  usda: '16043'
  fdcId: 175200
  footprint: other-pulses
  plant: pinto-bean
  density: 0.72
  weights: { can: 240 }
  unit: g

lentil:
  name: lentils
  aliases: [dried lentils]
  aisle: grains
  links: [pulses]
  usda: '16069'
  fdcId: 172420
  footprint: other-pulses
  plant: lentil
  density: 0.81
  unit: g

red-lentils:
  name: red lentils
  aliases: [split red lentils, red split lentils, masoor dal]
  aisle: grains
  links: [lentil]
  usda: '16144'
  fdcId: 174284
  footprint: other-pulses
  plant: lentil
  density: 0.81
  unit: g

green-lentils:
  name: green lentils
  aliases: [dried green lentils]
  aisle: grains
  links: [lentil]
  usda: '16069'
  fdcId: 172420
  footprint: other-pulses
  plant: lentil
  density: 0.81
  unit: g

brown-lentils:
  name: brown lentils
  aliases: [dried brown lentils, whole masoor, pardina lentils]
  aisle: grains
  links: [lentil]
  usda: '16069'
  fdcId: 172420
  footprint: other-pulses
  plant: lentil
  density: 0.81
  unit: g

puy-lentils:
  name: Puy lentils
  aliases: [French lentils, French green lentils, lentilles vertes]
  aisle: grains
  links: [lentil, green-lentils]
  usda: '16069'
  fdcId: 172420
  footprint: other-pulses
  plant: lentil
  density: 0.83
  unit: g

black-lentils:
  name: black lentils
  aliases: [beluga lentils]
  aisle: grains
  links: [lentil]
  usda: '16069'
  fdcId: 172420
  footprint: other-pulses
  plant: lentil
  density: 0.83
  unit: g

yellow-split-peas:
  name: yellow split peas
  aliases: [split peas, matar dal]
  aisle: grains
  links: [peas]
  usda: '16085'
  fdcId: 172428
  footprint: peas
  plant: pea
  density: 0.83
  unit: g

green-split-peas:
  name: green split peas
  aliases: [dried marrowfat peas]
  aisle: grains
  links: [peas]
  usda: '16085'
  fdcId: 172428
  footprint: peas
  plant: pea
  density: 0.83
  unit: g

chana-dal:
  name: chana dal
  aliases: [split chickpeas, Bengal gram]
  aisle: grains
  links: [chickpea]
  estimate: { '16056': 1 }
  footprint: other-pulses
  plant: chickpea
  density: 0.83
  unit: g

toor-dal:
  name: toor dal
  aliases: [toovar dal, arhar dal, split pigeon peas, tuvar dal]
  aisle: grains
  links: [gungo-peas]
  usda: '16101'
  fdcId: 172436
  footprint: other-pulses
  plant: pigeon-pea
  density: 0.87
  unit: g

moong-dal:
  name: moong dal
  aliases: [mung dal, split mung beans, yellow moong dal]
  aisle: grains
  links: [mung-beans]
  estimate: { '16080': 1 }
  footprint: other-pulses
  plant: mung-bean
  density: 0.85
  unit: g

urad-dal:
  name: urad dal
  aliases: [black gram, urid dal, split urad dal, whole urad]
  aisle: grains
  links: [beans]
  usda: '16083'
  fdcId: 174259
  footprint: other-pulses
  plant: urad-bean
  density: 0.87
  unit: g

mung-beans:
  name: mung beans
  aliases: [green gram, whole moong, dried mung beans]
  aisle: grains
  links: [beans]
  usda: '16080'
  fdcId: 174256
  footprint: other-pulses
  plant: mung-bean
  density: 0.87
  unit: g

dried-chickpeas:
  name: dried chickpeas
  aliases: [dried garbanzo beans, dry chickpeas]
  aisle: grains
  links: [chickpea]
  usda: '16056'
  fdcId: 173756
  footprint: other-pulses
  plant: chickpea
  density: 0.85
  unit: g

dried-black-beans:
  name: dried black beans
  aliases: [dry black beans]
  aisle: grains
  links: [black-beans]
  usda: '16014'
  fdcId: 173734
  footprint: other-pulses
  plant: black-bean
  density: 0.82
  unit: g

dried-kidney-beans:
  name: dried kidney beans
  aliases: [dried red kidney beans]
  aisle: grains
  links: [kidney-beans]
  usda: '16032'
  fdcId: 173744
  footprint: other-pulses
  plant: kidney-bean
  density: 0.78
  unit: g

dried-white-beans:
  name: dried white beans
  aliases: [dried cannellini beans, dried great northern beans, dried beans]
  aisle: grains
  links: [cannellini-beans]
  usda: '16049'
  fdcId: 175202
  footprint: other-pulses
  plant: white-bean
  density: 0.85
  unit: g

dried-haricot-beans:
  name: dried haricot beans
  aliases: [dried navy beans]
  aisle: grains
  links: [haricot-beans]
  usda: '16037'
  fdcId: 173745
  footprint: other-pulses
  plant: white-bean
  density: 0.88
  unit: g

dried-butter-beans:
  name: dried butter beans
  aliases: [dried lima beans]
  aisle: grains
  links: [butter-beans]
  usda: '16071'
  fdcId: 174252
  footprint: other-pulses
  plant: butter-bean
  density: 0.75
  unit: g

dried-pinto-beans:
  name: dried pinto beans
  aisle: grains
  links: [pinto-beans]
  usda: '16042'
  fdcId: 175199
  footprint: other-pulses
  plant: pinto-bean
  density: 0.82
  unit: g

dried-borlotti-beans:
  name: dried borlotti beans
  aliases: [dried cranberry beans]
  aisle: grains
  links: [borlotti-beans]
  usda: '16019'
  fdcId: 175189
  footprint: other-pulses
  plant: borlotti-bean
  density: 0.82
  unit: g

dried-black-eyed-beans:
  name: dried black-eyed beans
  aliases: [dried black-eyed peas]
  aisle: grains
  links: [black-eyed-beans]
  usda: '16062'
  fdcId: 173758
  footprint: other-pulses
  plant: black-eyed-bean
  density: 0.71
  unit: g

dried-adzuki-beans:
  name: dried adzuki beans
  aisle: grains
  links: [adzuki-beans]
  usda: '16001'
  fdcId: 173727
  footprint: other-pulses
  plant: adzuki-bean
  density: 0.83
  unit: g

dried-fava-beans:
  name: dried split fava beans
  aliases: [dried fava beans, dried broad beans, split fava beans]
  aisle: grains
  links: [beans, broad-beans]
  usda: '16052'
  fdcId: 175205
  footprint: other-pulses
  plant: broad-bean
  density: 0.63
  unit: g
