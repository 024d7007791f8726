salt:
  name: salt
  aliases: [table salt, fine salt, sea salt, fine sea salt, cooking salt, pickling salt, pink salt, himalayan salt, iodised salt]
  aisle: spices
  usda: '02047'
  fdcId: 173468
  staple: true
  density: 1.2
  unit: tsp

flaky-salt:
  name: flaky sea salt
  aliases: [flaky salt, sea salt flakes, flaked sea salt, maldon salt, maldon sea salt, fleur de sel, salt flakes]
  aisle: spices
  links: [salt]
  usda: '02047'
  fdcId: 173468
  staple: true
  density: 0.55
  unit: tsp

kosher-salt:
  name: kosher salt
  aliases: [diamond crystal kosher salt, coarse kosher salt]
  aisle: spices
  links: [salt]
  usda: '02047'
  fdcId: 173468
  staple: true
  density: 0.75
  unit: tsp

coarse-salt:
  name: coarse salt
  aliases: [rock salt, coarse sea salt]
  aisle: spices
  links: [salt]
  usda: '02047'
  fdcId: 173468
  staple: true
  density: 1.05
  unit: tsp

smoked-salt:
  name: smoked salt
  aliases: [smoked sea salt]
  aisle: spices
  links: [salt]
  usda: '02047'
  fdcId: 173468
  density: 0.7
  unit: tsp

black-salt:
  name: black salt
  aliases: [kala namak]
  aisle: spices
  links: [salt]
  estimate: { '02047': 1 }
  density: 1.2
  unit: tsp

salt-and-pepper:
  name: salt and pepper
  aliases: [salt & pepper, salt and black pepper, kosher salt and black pepper, sea salt & black pepper, sea salt and black pepper, salt and freshly ground black pepper, salt and ground black pepper]
  aisle: spices
  links: [salt, black-pepper]
  estimate: { '02047': 0.75, '02030': 0.25 }
  staple: true
  density: 0.9
  unit: tsp

garlic-salt:
  name: garlic salt
  aisle: spices
  links: [garlic, salt]
  estimate: { '02047': 0.75, '02020': 0.25 }
  footprint: other-vegetables
  density: 1
  unit: tsp

celery-salt:
  name: celery salt
  aisle: spices
  links: [celery, salt]
  estimate: { '02047': 0.75, '02007': 0.25 }
  footprint: other-vegetables
  density: 1
  unit: tsp

onion-salt:
  name: onion salt
  aisle: spices
  links: [onion, salt]
  estimate: { '02047': 0.75, '02026': 0.25 }
  footprint: other-vegetables
  density: 1
  unit: tsp

seasoned-salt:
  name: seasoned salt
  aliases: [seasoning salt, all purpose seasoning]
  aisle: spices
  links: [salt, onion, garlic, celery, paprika]
  estimate: { '02047': 0.75, '02028': 0.1, '02026': 0.08, '02020': 0.07 }
  footprint: other-vegetables
  density: 1
  unit: tsp

msg:
  name: MSG
  aliases: [monosodium glutamate]
  aisle: spices
  estimate: { '02047': 0.32 }
  footprint: other-vegetables
  density: 0.85
  unit: tsp

black-pepper:
  name: black pepper
  aliases: [ground black pepper, freshly ground black pepper, cracked black pepper, ground pepper, coarse black pepper, cracked pepper, freshly ground pepper]
  aisle: spices
  links: [peppercorns]
  usda: '02030'
  fdcId: 170931
  footprint: other-vegetables
  plant: black pepper
  staple: true
  density: 0.46
  unit: tsp

black-peppercorns:
  name: black peppercorns
  aliases: [whole black peppercorn]
  aisle: spices
  links: [black-pepper]
  usda: '02030'
  fdcId: 170931
  footprint: other-vegetables
  plant: black pepper
  density: 0.58
  weights: { each: 0.05 }
  unit: tsp

peppercorns:
  name: peppercorns and ground pepper
  aliases: [peppercorn, pepper corn]
  aisle: spices
  family: true

white-pepper:
  name: white pepper
  aliases: [ground white pepper, white peppercorn]
  aisle: spices
  links: [black-pepper]
  usda: '02032'
  fdcId: 170933
  footprint: other-vegetables
  plant: black pepper
  density: 0.48
  unit: tsp

green-peppercorns:
  name: green peppercorns
  aisle: spices
  links: [black-pepper]
  estimate: { '02030': 0.3, '02047': 0.03 }
  footprint: other-vegetables
  plant: black pepper
  density: 0.6
  weights: { each: 0.08 }
  unit: tsp

pink-peppercorns:
  name: pink peppercorns
  aliases: [pink pepper]
  aisle: spices
  links: [peppercorns]
  estimate: { '02030': 1 }
  footprint: other-vegetables
  plant: pink pepper
  density: 0.35
  weights: { each: 0.03 }
  unit: tsp

sichuan-pepper:
  name: Sichuan peppercorns
  aliases: [sichuan pepper, szechuan pepper, szechuan peppercorn, szechwan pepper, sansho]
  aisle: spices
  links: [peppercorns]
  estimate: { '02030': 1 }
  footprint: other-vegetables
  plant: sichuan pepper
  density: 0.35
  unit: tsp

ground-cumin:
  name: ground cumin
  aliases: [cumin, cumin powder, cumin ground, dried cumin]
  aisle: spices
  usda: '02014'
  fdcId: 170923
  footprint: other-vegetables
  plant: cumin
  staple: true
  density: 0.45
  unit: tsp

cumin-seeds:
  name: cumin seeds
  aliases: [whole cumin, jeera]
  aisle: spices
  links: [ground-cumin]
  usda: '02014'
  fdcId: 170923
  footprint: other-vegetables
  plant: cumin
  density: 0.42
  unit: tsp

ground-coriander:
  name: ground coriander
  aliases: [coriander powder, dhania powder]
  aisle: spices
  links: [coriander-plant]
  usda: '02013'
  fdcId: 170922
  footprint: other-vegetables
  plant: coriander
  staple: true
  density: 0.38
  unit: tsp

coriander-seeds:
  name: coriander seeds
  aliases: [whole coriander]
  aisle: spices
  links: [ground-coriander]
  usda: '02013'
  fdcId: 170922
  footprint: other-vegetables
  plant: coriander
  density: 0.36
  unit: tsp

ground-turmeric:
  name: ground turmeric
  aliases: [turmeric, turmeric powder, haldi]
  aisle: spices
  usda: '02043'
  fdcId: 172231
  footprint: other-vegetables
  plant: turmeric
  staple: true
  density: 0.6
  unit: tsp

ground-cinnamon:
  name: ground cinnamon
  aliases: [cinnamon, cinnamon powder]
  aisle: spices
  usda: '02010'
  fdcId: 171320
  footprint: other-vegetables
  plant: cinnamon
  staple: true
  density: 0.52
  unit: tsp

cinnamon-stick:
  name: cinnamon stick
  plural: cinnamon sticks
  aliases: [cassia bark, cinnamon quill, stick cinnamon, stick of cinnamon, cinnamon bark]
  aisle: spices
  links: [ground-cinnamon]
  usda: '02010'
  fdcId: 171320
  footprint: other-vegetables
  plant: cinnamon
  density: 0.52
  weights: { each: 3, stick: 3, piece: 3, inch: 1, cm: 0.4 }
  unit: each

ground-ginger:
  name: ground ginger
  aliases: [ginger powder, dried ginger, powdered ginger]
  aisle: spices
  links: [ginger]
  usda: '02021'
  fdcId: 170926
  footprint: other-vegetables
  plant: ginger
  density: 0.36
  unit: tsp

nutmeg:
  name: nutmeg
  aliases: [ground nutmeg, grated nutmeg, whole nutmeg]
  aisle: spices
  usda: '02025'
  fdcId: 171326
  footprint: other-vegetables
  plant: nutmeg
  density: 0.44
  weights: { each: 5 }
  unit: tsp

mace:
  name: mace
  aliases: [ground mace, blade mace]
  aisle: spices
  links: [nutmeg]
  usda: '02022'
  fdcId: 170927
  footprint: other-vegetables
  plant: nutmeg
  density: 0.34
  weights: { each: 0.5 }
  unit: tsp

cloves:
  name: whole clove
  plural: whole cloves
  aisle: spices
  usda: '02011'
  fdcId: 171321
  footprint: other-vegetables
  plant: clove
  density: 0.4
  weights: { each: 0.1 }
  unit: each

ground-cloves:
  name: ground cloves
  aliases: [clove powder]
  aisle: spices
  links: [cloves]
  usda: '02011'
  fdcId: 171321
  footprint: other-vegetables
  plant: clove
  density: 0.42
  unit: tsp

ground-allspice:
  name: ground allspice
  aliases: [allspice]
  aisle: spices
  usda: '02001'
  fdcId: 171315
  footprint: other-vegetables
  plant: allspice
  density: 0.38
  unit: tsp

allspice-berries:
  name: allspice berry
  plural: allspice berries
  aliases: [whole allspice, pimento berry]
  aisle: spices
  links: [ground-allspice]
  usda: '02001'
  fdcId: 171315
  footprint: other-vegetables
  plant: allspice
  density: 0.4
  weights: { each: 0.1 }
  unit: each

cardamom-pods:
  name: cardamom pod
  plural: cardamom pods
  aliases: [green cardamom, green cardamom pod]
  aisle: spices
  links: [ground-cardamom]
  usda: '02006'
  fdcId: 170919
  footprint: other-vegetables
  plant: cardamom
  density: 0.4
  weights: { each: 0.2 }
  unit: each

ground-cardamom:
  name: ground cardamom
  aliases: [cardamom, cardamom powder, cardamom seed]
  aisle: spices
  usda: '02006'
  fdcId: 170919
  footprint: other-vegetables
  plant: cardamom
  density: 0.4
  weights: { each: 0.2 }
  unit: tsp

black-cardamom:
  name: black cardamom pod
  plural: black cardamom pods
  aliases: [black cardamom]
  aisle: spices
  links: [ground-cardamom]
  estimate: { '02006': 1 }
  footprint: other-vegetables
  plant: black cardamom
  density: 0.4
  weights: { each: 0.8 }
  unit: each

star-anise:
  name: star anise
  aliases: [whole star anise]
  aisle: spices
  links: [anise]
  estimate: { '02002': 1 }
  footprint: other-vegetables
  plant: star anise
  density: 0.35
  weights: { each: 1 }
  unit: each

aniseed:
  name: aniseed
  aliases: [anise seed]
  aisle: spices
  links: [anise]
  usda: '02002'
  fdcId: 171316
  footprint: other-vegetables
  plant: anise
  density: 0.42
  unit: tsp

anise:
  name: anise
  aisle: spices
  family: true

fennel-seeds:
  name: fennel seeds
  aliases: [whole fennel seed, ground fennel, saunf]
  aisle: spices
  links: [fennel]
  usda: '02018'
  fdcId: 171323
  footprint: other-vegetables
  plant: fennel
  density: 0.4
  unit: tsp

caraway-seeds:
  name: caraway seeds
  aliases: [caraway]
  aisle: spices
  usda: '02005'
  fdcId: 170918
  footprint: other-vegetables
  plant: caraway
  density: 0.42
  unit: tsp

celery-seeds:
  name: celery seeds
  aisle: spices
  links: [celery]
  usda: '02007'
  fdcId: 170920
  footprint: other-vegetables
  plant: celery
  density: 0.4
  unit: tsp

dill-seeds:
  name: dill seeds
  aisle: spices
  links: [dill]
  usda: '02016'
  fdcId: 170925
  footprint: other-vegetables
  plant: dill
  density: 0.42
  unit: tsp

fenugreek-seeds:
  name: fenugreek seeds
  aliases: [ground fenugreek, methi seeds]
  aisle: spices
  links: [fenugreek]
  usda: '02019'
  fdcId: 171324
  footprint: other-vegetables
  plant: fenugreek
  density: 0.74
  unit: tsp

fenugreek:
  name: fenugreek leaf and seed
  aliases: [fenugreek]
  aisle: spices
  family: true

mustard-seeds:
  name: mustard seeds
  aliases: [black mustard seed, brown mustard seed, yellow mustard seed]
  aisle: spices
  links: [mustard]
  usda: '02024'
  fdcId: 170929
  footprint: other-vegetables
  plant: mustard
  density: 0.66
  unit: tsp

mustard-powder:
  name: mustard powder
  aliases: [dry mustard, ground mustard, english mustard powder, dry English mustard, Colman's mustard powder, Colman's dry mustard]
  aisle: spices
  links: [mustard]
  usda: '02024'
  fdcId: 170929
  footprint: other-vegetables
  plant: mustard
  density: 0.41
  unit: tsp

nigella-seeds:
  name: nigella seeds
  aliases: [kalonji, black onion seed, nigella]
  aisle: spices
  estimate: { '02014': 1 }
  footprint: other-vegetables
  plant: nigella
  density: 0.55
  unit: tsp

ajwain:
  name: ajwain
  aliases: [ajowan seed, carom seed, ajwain seed]
  aisle: spices
  estimate: { '02014': 1 }
  footprint: other-vegetables
  plant: ajwain
  density: 0.45
  unit: tsp

juniper-berries:
  name: juniper berry
  plural: juniper berries
  aliases: [juniper]
  aisle: spices
  estimate: { '02001': 1 }
  footprint: other-vegetables
  plant: juniper
  density: 0.4
  weights: { each: 0.12 }
  unit: each

saffron:
  name: saffron
  aliases: [saffron thread, saffron strand]
  aisle: spices
  usda: '02037'
  fdcId: 170934
  footprint: other-vegetables
  plant: saffron
  density: 0.14
  weights: { each: 0.003 }
  unit: pinch

sumac:
  name: sumac
  aliases: [ground sumac]
  aisle: spices
  estimate: { '02028': 1 }
  footprint: other-vegetables
  plant: sumac
  density: 0.5
  unit: tsp

amchur:
  name: amchur
  aliases: [amchoor, mango powder, dried mango powder]
  aisle: spices
  links: [mango]
  estimate: { '09176': 5 }
  footprint: other-vegetables
  plant: mango
  density: 0.5
  unit: tsp

asafoetida:
  name: asafoetida
  aliases: [hing, asafetida]
  aisle: spices
  links: [wheat]
  estimate: { '20481': 0.7 }
  footprint: other-vegetables
  density: 0.6
  unit: tsp

dried-lime:
  name: dried lime
  plural: dried limes
  aliases: [black lime, loomi]
  aisle: spices
  links: [lime]
  estimate: { '09159': 7 }
  footprint: citrus
  plant: lime
  density: 0.45
  weights: { each: 5 }
  unit: each

annatto:
  name: annatto
  aliases: [achiote, ground annatto, annatto seed]
  aisle: spices
  estimate: { '02028': 1 }
  footprint: other-vegetables
  plant: annatto
  density: 0.55
  unit: tsp

paprika:
  name: paprika
  aliases: [sweet paprika, hungarian paprika, mild paprika, ground paprika]
  aisle: spices
  links: [nightshades, capsicums]
  usda: '02028'
  fdcId: 171329
  footprint: other-vegetables
  plant: sweet pepper
  staple: true
  density: 0.46
  unit: tsp

smoked-paprika:
  name: smoked paprika
  aliases: [pimenton, sweet smoked paprika, spanish paprika]
  aisle: spices
  links: [paprika]
  usda: '02028'
  fdcId: 171329
  footprint: other-vegetables
  plant: sweet pepper
  staple: true
  density: 0.46
  unit: tsp

hot-paprika:
  name: hot paprika
  aliases: [hot smoked paprika]
  aisle: spices
  links: [paprika, chilli]
  usda: '02028'
  fdcId: 171329
  footprint: other-vegetables
  plant: chilli
  density: 0.46
  unit: tsp

cayenne-pepper:
  name: cayenne pepper
  aliases: [cayenne, ground cayenne pepper, ground red pepper]
  aisle: spices
  links: [chilli]
  usda: '02031'
  fdcId: 170932
  footprint: other-vegetables
  plant: chilli
  density: 0.36
  unit: tsp

chilli-powder:
  name: chilli powder
  aliases: [red chilli powder, hot chilli powder, chile powder, ground chilli, ground red chilli]
  aisle: spices
  links: [chilli, garlic]
  usda: '02031'
  fdcId: 170932
  footprint: other-vegetables
  plant: chilli
  staple: true
  density: 0.5
  unit: tsp

mild-chilli-powder:
  name: mild chilli powder
  aliases: [chili powder, dark chili powder, chili seasoning]
  aisle: spices
  links: [chilli, garlic, onion, ground-cumin, oregano, paprika]
  usda: '02009'
  fdcId: 171319
  footprint: other-vegetables
  plant: chilli
  density: 0.54
  unit: tsp

kashmiri-chilli-powder:
  name: Kashmiri chilli powder
  aliases: [kashmiri chili powder, kashmiri red chilli powder, deggi mirch]
  aisle: spices
  links: [chilli]
  estimate: { '02028': 0.6, '02031': 0.4 }
  footprint: other-vegetables
  plant: chilli
  density: 0.48
  unit: tsp

chilli-flakes:
  name: chilli flakes
  aliases: [red pepper flakes, crushed red pepper, crushed red pepper flakes, dried chilli flakes, chili flakes, chile flakes, dried chile flakes, red chilli flakes, crushed chillies, hot red pepper flakes, dried red pepper flakes, crushed red chilli, red pepper chilli flakes]
  aisle: spices
  links: [chilli]
  usda: '02031'
  fdcId: 170932
  footprint: other-vegetables
  plant: chilli
  staple: true
  density: 0.38
  unit: tsp

aleppo-pepper:
  name: Aleppo pepper
  aliases: [pul biber, turkish pepper flakes, urfa biber, aleppo chilli flakes, espelette pepper]
  aisle: spices
  links: [chilli]
  estimate: { '02031': 0.5, '02028': 0.45, '02047': 0.05 }
  footprint: other-vegetables
  plant: chilli
  density: 0.45
  unit: tsp

gochugaru:
  name: gochugaru
  aliases: [korean chilli flakes, korean chili flakes, korean red pepper flakes, korean chilli powder]
  aisle: spices
  links: [chilli]
  estimate: { '02031': 0.5, '02028': 0.5 }
  footprint: other-vegetables
  plant: chilli
  density: 0.45
  unit: tsp

chipotle-powder:
  name: chipotle powder
  aliases: [chipotle chili powder, chipotle chilli powder, ground chipotle, chipotle flakes, chipotle chilli flakes]
  aisle: spices
  links: [chilli, chipotle]
  estimate: { '02031': 1 }
  footprint: other-vegetables
  plant: chilli
  density: 0.5
  unit: tsp

dried-chilli:
  name: dried red chilli
  plural: dried red chillies
  aliases: [dried chilli, dried chillies, dried red chile, dried chile, dried chili, dried red chili, chile de arbol, arbol chile, dried red pepper, cascabel chilli]
  aisle: spices
  links: [chilli, red-chilli]
  usda: '11962'
  fdcId: 168570
  footprint: other-vegetables
  plant: chilli
  density: 0.16
  weights: { each: 0.5, handful: 10 }
  unit: each

ancho-chilli:
  name: dried ancho chilli
  plural: dried ancho chillies
  aliases: [ancho, ancho chile, ancho chilli, chiles ancho, ancho chile powder, ancho chili powder]
  aisle: spices
  links: [chilli]
  usda: '11978'
  fdcId: 169396
  footprint: other-vegetables
  plant: chilli
  density: 0.5
  weights: { each: 17 }
  unit: each

guajillo-chilli:
  name: dried guajillo chilli
  plural: dried guajillo chillies
  aliases: [guajillo, guajillo chile, dried guajillo chile]
  aisle: spices
  links: [chilli]
  estimate: { '11982': 1 }
  footprint: other-vegetables
  plant: chilli
  density: 0.5
  weights: { each: 6 }
  unit: each

pasilla-chilli:
  name: dried pasilla chilli
  plural: dried pasilla chillies
  aliases: [pasilla, pasilla chile]
  aisle: spices
  links: [chilli]
  usda: '11982'
  fdcId: 168579
  footprint: other-vegetables
  plant: chilli
  density: 0.5
  weights: { each: 7 }
  unit: each

garlic-powder:
  name: garlic powder
  aliases: [garlic granules, granulated garlic, dried garlic]
  aisle: spices
  links: [garlic]
  usda: '02020'
  fdcId: 171325
  footprint: onions-and-leeks
  plant: garlic
  staple: true
  density: 0.62
  unit: tsp

onion-powder:
  name: onion powder
  aliases: [onion granules, granulated onion]
  aisle: spices
  links: [onion]
  usda: '02026'
  fdcId: 171327
  footprint: onions-and-leeks
  plant: onion
  density: 0.48
  unit: tsp

dried-onion:
  name: dried onion
  aliases: [onion flakes, dried minced onion, dried onion flakes]
  aisle: spices
  links: [onion]
  usda: '11284'
  fdcId: 170002
  footprint: onions-and-leeks
  plant: onion
  density: 0.33
  unit: tbsp

garam-masala:
  name: garam masala
  aisle: spices
  links: [ground-cumin, ground-coriander, black-pepper, ground-cinnamon, ground-cardamom, cloves, ginger, nutmeg]
  estimate: { '02013': 0.35, '02014': 0.3, '02030': 0.1, '02010': 0.1, '02006': 0.1, '02011': 0.05 }
  footprint: other-vegetables
  staple: true
  density: 0.42
  unit: tsp

curry-powder:
  name: curry powder
  aliases: [mild curry powder, medium curry powder, hot curry powder, madras curry powder]
  aisle: spices
  links: [mustard, celery, chilli, garlic, onion, ginger, ground-cumin, ground-coriander, ground-turmeric, fenugreek-seeds, curry, fennel-seeds, black-pepper, ground-cinnamon]
  usda: '02015'
  fdcId: 170924
  footprint: other-vegetables
  staple: true
  density: 0.42
  unit: tsp

chaat-masala:
  name: chaat masala
  aliases: [chat masala]
  aisle: spices
  links: [amchur, asafoetida, ground-cumin, chilli, ginger, black-pepper, salt, ground-coriander]
  estimate: { '02047': 0.3, '02014': 0.25, '02013': 0.25, '02030': 0.1, '02021': 0.1 }
  footprint: other-vegetables
  density: 0.6
  unit: tsp

tandoori-masala:
  name: tandoori masala
  aliases: [tandoori spice mix, tandoori seasoning, tikka seasoning]
  aisle: spices
  links: [chilli, garlic, onion, ginger, mustard, celery, ground-cumin, ground-coriander, ground-turmeric, black-pepper, ground-cinnamon, paprika, fenugreek-seeds]
  estimate: { '02013': 0.3, '02014': 0.2, '02028': 0.2, '02020': 0.1, '02021': 0.1, '02047': 0.1 }
  footprint: other-vegetables
  density: 0.48
  unit: tbsp

sambar-powder:
  name: sambar powder
  aliases: [sambar masala, sambhar masala]
  aisle: spices
  links: [chilli, mustard, asafoetida, chickpea, lentil, ground-coriander, ground-cumin, fenugreek-seeds, ground-turmeric, black-pepper]
  estimate: { '02013': 0.4, '02031': 0.2, '16056': 0.2, '02014': 0.1, '02019': 0.05, '02043': 0.05 }
  footprint: other-vegetables
  density: 0.48
  unit: tbsp

panch-phoron:
  name: panch phoron
  aliases: [panch puran, bengali five spice, panch phoran]
  aisle: spices
  links: [mustard, cumin-seeds, fennel-seeds, fenugreek-seeds, nigella-seeds]
  estimate: { '02014': 0.4, '02018': 0.2, '02019': 0.2, '02024': 0.2 }
  footprint: other-vegetables
  density: 0.55
  unit: tsp

chai-spice:
  name: chai spice
  aliases: [chai masala, chai spice mix]
  aisle: spices
  links: [ginger, ground-cinnamon, ground-cardamom, cloves, black-pepper]
  estimate: { '02010': 0.35, '02021': 0.3, '02006': 0.2, '02011': 0.08, '02030': 0.07 }
  footprint: other-vegetables
  density: 0.44
  unit: tsp

five-spice:
  name: Chinese five-spice
  aliases: [five spice, five spice powder, chinese five spice powder, chinese 5 spice, 5 spice]
  aisle: spices
  links: [star-anise, fennel-seeds, ground-cinnamon, cloves, black-pepper, sichuan-pepper]
  estimate: { '02002': 0.25, '02018': 0.25, '02010': 0.25, '02011': 0.1, '02030': 0.15 }
  footprint: other-vegetables
  density: 0.44
  unit: tsp

shichimi-togarashi:
  name: shichimi togarashi
  aliases: [togarashi, shichimi, japanese seven spice]
  aisle: spices
  links: [chilli, sesame-seeds, orange, seaweed, ginger, nori]
  estimate: { '02031': 0.55, '12023': 0.25, '02030': 0.1, '02021': 0.1 }
  footprint: other-vegetables
  density: 0.45
  unit: tsp

furikake:
  name: furikake
  aisle: spices
  links: [sesame-seeds, seaweed, fish, soy, wheat, egg, nori]
  animal: [fish, product]
  estimate: { '12023': 0.55, '11446': 0.6, '19335': 0.15, '02047': 0.1 }
  footprint: other-vegetables
  density: 0.45
  unit: tsp

mixed-spice:
  name: mixed spice
  aliases: [ground mixed spice, pumpkin pie spice, pumpkin spice, apple pie spice, gingerbread spice]
  aisle: spices
  links: [ground-cinnamon, ginger, nutmeg, cloves, ground-allspice, ground-coriander]
  usda: '02035'
  fdcId: 171332
  footprint: other-vegetables
  density: 0.34
  unit: tsp

ras-el-hanout:
  name: ras el hanout
  aliases: [ras el hanout spice mix]
  aisle: spices
  links: [ground-cumin, ground-coriander, ground-cinnamon, ginger, chilli, black-pepper, ground-turmeric, ground-cardamom, nutmeg, cloves]
  estimate: { '02013': 0.25, '02014': 0.25, '02010': 0.15, '02021': 0.15, '02028': 0.1, '02043': 0.1 }
  footprint: other-vegetables
  density: 0.45
  unit: tsp

baharat:
  name: baharat
  aliases: [lebanese seven spice, seven spice]
  aisle: spices
  links: [black-pepper, ground-cumin, ground-coriander, ground-cinnamon, ground-allspice, paprika, ground-cardamom, nutmeg, cloves]
  estimate: { '02030': 0.2, '02014': 0.2, '02013': 0.15, '02010': 0.15, '02001': 0.15, '02028': 0.15 }
  footprint: other-vegetables
  density: 0.45
  unit: tsp

zaatar:
  name: za'atar
  aliases: [zatar, zahtar]
  aisle: spices
  links: [sesame-seeds, sumac, thyme, oregano, wheat]
  estimate: { '02042': 0.35, '12023': 0.3, '02028': 0.2, '02027': 0.1, '02047': 0.05 }
  footprint: other-vegetables
  density: 0.45
  unit: tsp

dukkah:
  name: dukkah
  aliases: [dukka, duqqa]
  aisle: spices
  links: [hazelnut, almond, sesame-seeds, ground-cumin, ground-coriander]
  estimate: { '12120': 0.45, '12023': 0.3, '02013': 0.13, '02014': 0.1, '02047': 0.02 }
  footprint: nuts
  density: 0.52
  unit: tbsp

berbere:
  name: berbere
  aliases: [berbere spice, berbere spice mix]
  aisle: spices
  links: [chilli, garlic, onion, ginger, fenugreek-seeds, paprika, ground-cardamom, ground-cumin, ground-coriander, ground-cinnamon, black-pepper, cloves]
  estimate: { '02028': 0.45, '02031': 0.2, '02013': 0.1, '02021': 0.08, '02019': 0.06, '02020': 0.06, '02047': 0.05 }
  footprint: other-vegetables
  density: 0.48
  unit: tbsp

cajun-seasoning:
  name: Cajun seasoning
  aliases: [cajun spice, creole seasoning, cajun spice mix, blackening seasoning]
  aisle: spices
  links: [chilli, garlic, onion, celery, mustard, paprika, black-pepper, ground-cumin, oregano, thyme]
  estimate: { '02028': 0.35, '02020': 0.15, '02026': 0.15, '02031': 0.1, '02027': 0.1, '02047': 0.15 }
  footprint: other-vegetables
  density: 0.55
  unit: tsp

jerk-seasoning:
  name: jerk seasoning
  aliases: [jerk spice, jamaican jerk seasoning]
  aisle: spices
  links: [chilli, garlic, onion, ginger, ground-allspice, thyme, mustard, celery, ground-cinnamon, black-pepper, nutmeg]
  estimate: { '02001': 0.25, '02026': 0.15, '02020': 0.1, '02031': 0.1, '02042': 0.1, '19335': 0.15, '02047': 0.15 }
  footprint: other-vegetables
  density: 0.55
  unit: tsp

taco-seasoning:
  name: taco seasoning
  aliases: [fajita seasoning, taco seasoning mix, taco spice mix]
  aisle: spices
  links: [chilli, garlic, onion, ground-cumin, wheat, corn, paprika, oregano]
  usda: '02075'
  fdcId: 172243
  footprint: other-vegetables
  density: 0.57
  weights: { sachet: 28, package: 28 }
  unit: tsp

old-bay-seasoning:
  name: Old Bay seasoning
  aliases: [old bay, seafood seasoning]
  aisle: spices
  links: [celery, mustard, chilli, paprika, black-pepper, bay-leaf]
  estimate: { '02047': 0.55, '02007': 0.2, '02028': 0.15, '02030': 0.05, '02024': 0.05 }
  footprint: other-vegetables
  density: 0.5
  unit: tsp

lemon-pepper:
  name: lemon pepper
  aliases: [lemon pepper seasoning]
  aisle: spices
  links: [lemon, black-pepper, garlic, onion]
  estimate: { '02030': 0.45, '02047': 0.35, '09156': 0.2 }
  footprint: other-vegetables
  density: 0.6
  unit: tsp

poultry-seasoning:
  name: poultry seasoning
  aisle: spices
  links: [sage, thyme, celery, onion, black-pepper]
  usda: '02034'
  fdcId: 171331
  footprint: other-vegetables
  density: 0.3
  unit: tsp

everything-bagel-seasoning:
  name: everything bagel seasoning
  aliases: [everything seasoning, everything but the bagel seasoning]
  aisle: spices
  links: [sesame-seeds, garlic, onion, poppy-seeds]
  estimate: { '12023': 0.45, '02033': 0.15, '11284': 0.15, '02020': 0.15, '02047': 0.1 }
  footprint: other-vegetables
  density: 0.6
  unit: tsp

pickling-spice:
  name: pickling spice
  aisle: spices
  links: [mustard, chilli, coriander-seeds, ginger, black-pepper, cloves]
  estimate: { '02013': 0.35, '02024': 0.35, '02001': 0.15, '02030': 0.15 }
  footprint: other-vegetables
  density: 0.45
  unit: tsp

sazon:
  name: sazón
  aliases: [sazon seasoning]
  aisle: spices
  links: [garlic, annatto, ground-cumin, ground-coriander]
  usda: '02074'
  fdcId: 172242
  footprint: other-vegetables
  density: 0.8
  weights: { sachet: 5, package: 5 }
  unit: tsp

chilli-lime-seasoning:
  name: chilli and lime seasoning
  aliases: [tajin, chili lime seasoning]
  aisle: spices
  links: [chilli, lime]
  estimate: { '02031': 0.45, '02047': 0.48 }
  footprint: other-vegetables
  density: 0.8
  unit: tsp
