gluten:
  name: gluten
  aliases: [cereals containing gluten]
  aisle: grains
  family: true

wheat:
  name: wheat
  aisle: grains
  links: [gluten]
  family: true

rye:
  name: rye
  aisle: grains
  links: [gluten]
  family: true

oat:
  name: oat products
  aliases: [oats]
  aisle: grains
  family: true

wheat-berries:
  name: wheat berries
  aliases: [wheat grain, whole wheat grain]
  aisle: grains
  links: [wheat]
  usda: '20072'
  fdcId: 168890
  footprint: wheat-and-rye
  plant: wheat
  density: 0.81
  unit: g

bulgur:
  name: bulgur wheat
  aliases: [bulgur, bulghur, bulgar wheat, burghul, cracked wheat]
  aisle: grains
  links: [wheat]
  usda: '20012'
  fdcId: 170688
  footprint: wheat-and-rye
  plant: wheat
  density: 0.59
  unit: g

cooked-bulgur:
  name: cooked bulgur wheat
  aliases: [cooked bulgur]
  aisle: grains
  links: [bulgur]
  usda: '20013'
  fdcId: 170287
  footprint: wheat-and-rye
  plant: wheat
  density: 0.77
  unit: g

couscous:
  name: couscous
  aliases: [cous cous]
  aisle: grains
  links: [wheat]
  usda: '20028'
  fdcId: 169699
  footprint: wheat-and-rye
  plant: wheat
  density: 0.73
  unit: g

wholewheat-couscous:
  name: wholewheat couscous
  aliases: [whole wheat couscous, wholemeal couscous]
  aisle: grains
  links: [couscous]
  estimate: { '20124': 1 }
  footprint: wheat-and-rye
  plant: wheat
  density: 0.73
  unit: g

giant-couscous:
  name: giant couscous
  aliases: [pearl couscous, Israeli couscous, ptitim, maftoul, moghrabieh]
  aisle: grains
  links: [couscous]
  estimate: { '20420': 1 }
  footprint: wheat-and-rye
  plant: wheat
  density: 0.7
  unit: g

cooked-couscous:
  name: cooked couscous
  aisle: grains
  links: [couscous]
  usda: '20029'
  fdcId: 169700
  footprint: wheat-and-rye
  plant: wheat
  density: 0.66
  unit: g

freekeh:
  name: freekeh
  aliases: [frikeh, cracked freekeh]
  aisle: grains
  links: [wheat]
  estimate: { '20012': 1 }
  footprint: wheat-and-rye
  plant: wheat
  density: 0.68
  unit: g

farro:
  name: farro
  aliases: [emmer, pearled farro]
  aisle: grains
  links: [wheat]
  estimate: { '20140': 1 }
  footprint: wheat-and-rye
  plant: wheat
  density: 0.78
  unit: g

spelt:
  name: spelt
  aliases: [pearled spelt, spelt grain, spelt berries]
  aisle: grains
  links: [wheat]
  usda: '20140'
  fdcId: 169745
  footprint: wheat-and-rye
  plant: spelt
  density: 0.74
  unit: g

khorasan-wheat:
  name: khorasan wheat
  aliases: [kamut, einkorn]
  aisle: grains
  links: [wheat]
  usda: '20138'
  fdcId: 169743
  footprint: wheat-and-rye
  plant: spelt
  density: 0.74
  unit: g

cooked-spelt:
  name: cooked spelt
  aliases: [cooked farro]
  aisle: grains
  links: [spelt]
  usda: '20141'
  fdcId: 169746
  footprint: wheat-and-rye
  plant: spelt
  density: 0.82
  unit: g

semolina:
  name: semolina
  aliases: [semolina flour, fine semolina, coarse semolina, sooji, suji, rava, durum flour, farina, cream of wheat, rawa, semola, semola rimacinata]
  aisle: grains
  links: [wheat]
  usda: '20466'
  fdcId: 168933
  footprint: wheat-and-rye
  plant: wheat
  density: 0.71
  unit: g

wheat-bran:
  name: wheat bran
  aliases: [bran]
  aisle: grains
  links: [wheat]
  usda: '20077'
  fdcId: 169722
  footprint: wheat-and-rye
  plant: wheat
  density: 0.25
  unit: g

wheatgerm:
  name: wheatgerm
  aliases: [wheat germ]
  aisle: grains
  links: [wheat]
  usda: '20078'
  fdcId: 168892
  footprint: wheat-and-rye
  plant: wheat
  density: 0.49
  unit: g

rye-flakes:
  name: rye flakes
  aliases: [rolled rye]
  aisle: grains
  links: [rye]
  estimate: { '20062': 1 }
  footprint: wheat-and-rye
  plant: rye
  density: 0.42
  unit: g

rye-grain:
  name: rye grain
  aliases: [rye berries]
  aisle: grains
  links: [rye]
  usda: '20062'
  fdcId: 168884
  footprint: wheat-and-rye
  plant: rye
  density: 0.71
  unit: g

barley:
  name: barley
  aliases: [pot barley, hulled barley]
  aisle: grains
  links: [gluten]
  usda: '20004'
  fdcId: 170283
  footprint: barley
  plant: barley
  density: 0.78
  unit: g

pearl-barley:
  name: pearl barley
  aliases: [pearled barley]
  aisle: grains
  links: [barley]
  usda: '20005'
  fdcId: 170284
  footprint: barley
  plant: barley
  density: 0.85
  unit: g

cooked-pearl-barley:
  name: cooked pearl barley
  aliases: [cooked barley]
  aisle: grains
  links: [pearl-barley]
  usda: '20006'
  fdcId: 170285
  footprint: barley
  plant: barley
  density: 0.66
  unit: g

barley-flakes:
  name: barley flakes
  aliases: [rolled barley]
  aisle: grains
  links: [barley]
  estimate: { '20005': 1 }
  footprint: barley
  plant: barley
  density: 0.42
  unit: g

rolled-oats:
  name: rolled oats
  aliases: [porridge oats, old-fashioned oats, old-fashioned rolled oats, jumbo oats, quick oats, quick-cooking oats, instant oats, oatmeal, oat flakes]
  aisle: grains
  links: [oat, gluten]
  usda: '08120'
  fdcId: 173904
  footprint: oats
  plant: oat
  density: 0.38
  weights: { handful: 25 }
  unit: g

gluten-free-oats:
  name: gluten-free oats
  aliases: [gluten-free rolled oats, gluten-free porridge oats]
  aisle: grains
  links: [oat]
  usda: '08120'
  fdcId: 173904
  footprint: oats
  plant: oat
  density: 0.38
  weights: { handful: 25 }
  unit: g

pinhead-oatmeal:
  name: pinhead oatmeal
  aliases: [steel-cut oats, Irish oats, coarse oatmeal, oat groats]
  aisle: grains
  links: [oat, gluten]
  estimate: { '08120': 1 }
  footprint: oats
  plant: oat
  density: 0.7
  unit: g

fine-oatmeal:
  name: fine oatmeal
  aliases: [medium oatmeal, Scottish oats]
  aisle: grains
  links: [oat, gluten]
  estimate: { '08120': 1 }
  footprint: oats
  plant: oat
  density: 0.55
  unit: g

oat-bran:
  name: oat bran
  aliases: [oatbran]
  aisle: grains
  links: [oat, gluten]
  usda: '20033'
  fdcId: 168872
  footprint: oats
  plant: oat
  density: 0.4
  unit: g

rice:
  name: rice
  aliases: [white rice, uncooked rice]
  aisle: grains
  usda: '20444'
  fdcId: 169756
  footprint: rice
  plant: rice
  density: 0.78
  unit: g

long-grain-rice:
  name: long-grain rice
  aliases: [long-grain white rice]
  aisle: grains
  links: [rice]
  usda: '20444'
  fdcId: 169756
  footprint: rice
  plant: rice
  density: 0.78
  unit: g

basmati-rice:
  name: basmati rice
  aliases: [basmati, white basmati rice]
  aisle: grains
  links: [rice]
  usda: '20444'
  fdcId: 169756
  footprint: rice
  plant: rice
  density: 0.78
  unit: g

jasmine-rice:
  name: jasmine rice
  aliases: [Thai fragrant rice, Thai jasmine rice]
  aisle: grains
  links: [rice]
  usda: '20444'
  fdcId: 169756
  footprint: rice
  plant: rice
  density: 0.78
  unit: g

brown-rice:
  name: brown rice
  aliases: [wholegrain rice, long-grain brown rice, brown basmati rice]
  aisle: grains
  links: [rice]
  usda: '20036'
  fdcId: 169703
  footprint: rice
  plant: rice
  density: 0.78
  unit: g

short-grain-brown-rice:
  name: short-grain brown rice
  aliases: [medium-grain brown rice]
  aisle: grains
  links: [brown-rice]
  usda: '20040'
  fdcId: 169706
  footprint: rice
  plant: rice
  density: 0.8
  unit: g

risotto-rice:
  name: risotto rice
  aliases: [arborio rice, arborio, carnaroli rice, carnaroli, Vialone Nano rice]
  aisle: grains
  links: [rice]
  estimate: { '20444': 1 }
  footprint: rice
  plant: rice
  density: 0.82
  unit: g

paella-rice:
  name: paella rice
  aliases: [bomba rice, Calasparra rice, medium-grain rice]
  aisle: grains
  links: [rice]
  estimate: { '20444': 1 }
  footprint: rice
  plant: rice
  density: 0.82
  unit: g

sushi-rice:
  name: sushi rice
  aliases: [Japanese rice, short-grain rice, short-grain white rice]
  aisle: grains
  links: [rice]
  estimate: { '20444': 1 }
  footprint: rice
  plant: rice
  density: 0.85
  unit: g

pudding-rice:
  name: pudding rice
  aisle: grains
  links: [rice]
  estimate: { '20444': 1 }
  footprint: rice
  plant: rice
  density: 0.85
  unit: g

glutinous-rice:
  name: glutinous rice
  aliases: [sticky rice, sweet rice]
  aisle: grains
  links: [rice]
  usda: '20054'
  fdcId: 168883
  footprint: rice
  plant: rice
  density: 0.78
  unit: g

easy-cook-rice:
  name: easy-cook rice
  aliases: [parboiled rice, converted rice]
  aisle: grains
  links: [rice]
  usda: '20446'
  fdcId: 169758
  footprint: rice
  plant: rice
  density: 0.78
  unit: g

black-rice:
  name: black rice
  aliases: [forbidden rice, black glutinous rice]
  aisle: grains
  links: [rice]
  estimate: { '20036': 1 }
  footprint: rice
  plant: rice
  density: 0.78
  unit: g

red-rice:
  name: red rice
  aliases: [Camargue red rice]
  aisle: grains
  links: [rice]
  estimate: { '20036': 1 }
  footprint: rice
  plant: rice
  density: 0.78
  unit: g

cooked-rice:
  name: cooked rice
  aliases: [cooked white rice, boiled rice, steamed rice, leftover rice, cooked basmati rice, cooked jasmine rice, microwave rice]
  aisle: grains
  links: [rice]
  usda: '20445'
  fdcId: 169757
  footprint: rice
  plant: rice
  density: 0.67
  weights: { package: 250 }
  unit: g

special-fried-rice:
  name: special fried rice
  aliases: [Thai fried rice]
  aisle: grains
  links: [fried-rice, pork, chicken, prawn, fish-sauce]
  animal: [meat, fish, product]
  estimate: { '20445': 0.7, '01123': 0.1, '07029': 0.08, '15151': 0.07, '04582': 0.03, '16123': 0.02 }
  footprint: rice
  density: 0.67

fried-rice:
  name: egg fried rice
  aliases: [fried rice]
  aisle: grains
  links: [rice, egg, soy-sauce, sesame-oil, spring-onion, peas]
  animal: [product]
  estimate: { '20445': 0.8, '01123': 0.15, '04582': 0.03, '16123': 0.02 }
  footprint: rice
  density: 0.67

cooked-brown-rice:
  name: cooked brown rice
  aisle: grains
  links: [brown-rice]
  usda: '20037'
  fdcId: 169704
  footprint: rice
  plant: rice
  density: 0.82
  weights: { package: 250 }
  unit: g

poha:
  name: flattened rice
  aliases: [poha, rice flakes, flaked rice, beaten rice]
  aisle: grains
  links: [rice]
  estimate: { '20444': 1 }
  footprint: rice
  plant: rice
  density: 0.38
  unit: g

puffed-rice:
  name: puffed rice
  aliases: [murmura]
  aisle: grains
  links: [rice]
  estimate: { '20444': 1 }
  footprint: rice
  plant: rice
  density: 0.06
  unit: g

wild-rice:
  name: wild rice
  aisle: grains
  usda: '20088'
  fdcId: 169726
  footprint: rice
  plant: wild-rice
  density: 0.68
  unit: g

cooked-wild-rice:
  name: cooked wild rice
  aisle: grains
  links: [wild-rice]
  usda: '20089'
  fdcId: 168897
  footprint: rice
  plant: wild-rice
  density: 0.69
  unit: g

polenta:
  name: polenta
  aliases: [quick-cook polenta, instant polenta, coarse cornmeal]
  aisle: grains
  links: [corn, cornmeal]
  usda: '20422'
  fdcId: 168929
  footprint: maize
  plant: corn
  density: 0.66
  unit: g

cornmeal:
  name: cornmeal
  aliases: [yellow cornmeal, fine cornmeal, corn meal, maize meal]
  aisle: grains
  links: [corn]
  usda: '20422'
  fdcId: 168929
  footprint: maize
  plant: corn
  density: 0.66
  unit: g

grits:
  name: grits
  aliases: [corn grits, hominy grits, stone-ground grits]
  aisle: grains
  links: [corn]
  usda: '08160'
  fdcId: 171670
  footprint: maize
  plant: corn
  density: 0.66
  unit: g

hominy:
  name: hominy
  aliases: [canned hominy, tinned hominy]
  aisle: tins
  links: [corn]
  usda: '20030'
  fdcId: 169701
  footprint: maize
  plant: corn
  density: 0.7
  weights: { can: 260 }
  unit: g

popcorn-kernels:
  name: popcorn kernels
  aliases: [popping corn, unpopped popcorn]
  aisle: grains
  links: [corn, popcorn]
  estimate: { '20014': 1 }
  footprint: maize
  plant: corn
  density: 0.82
  unit: g

quinoa:
  name: quinoa
  aliases: [white quinoa, red quinoa, tricolour quinoa]
  aisle: grains
  usda: '20035'
  fdcId: 168874
  footprint: maize
  plant: quinoa
  density: 0.72
  unit: g

cooked-quinoa:
  name: cooked quinoa
  aisle: grains
  links: [quinoa]
  usda: '20137'
  fdcId: 168917
  footprint: maize
  plant: quinoa
  density: 0.78
  weights: { package: 250 }
  unit: g

quinoa-flakes:
  name: quinoa flakes
  aisle: grains
  links: [quinoa]
  estimate: { '20035': 1 }
  footprint: maize
  plant: quinoa
  density: 0.42
  unit: g

buckwheat:
  name: buckwheat
  aliases: [buckwheat groats]
  aisle: grains
  usda: '20008'
  fdcId: 170286
  footprint: maize
  plant: buckwheat
  density: 0.72
  unit: g

roasted-buckwheat:
  name: roasted buckwheat
  aliases: [kasha, toasted buckwheat]
  aisle: grains
  links: [buckwheat]
  usda: '20009'
  fdcId: 170685
  footprint: maize
  plant: buckwheat
  density: 0.69
  unit: g

buckwheat-flakes:
  name: buckwheat flakes
  aisle: grains
  links: [buckwheat]
  estimate: { '20008': 1 }
  footprint: maize
  plant: buckwheat
  density: 0.42
  unit: g

millet:
  name: millet
  aliases: [hulled millet, millet grain]
  aisle: grains
  usda: '20031'
  fdcId: 169702
  footprint: maize
  plant: millet
  density: 0.85
  unit: g

millet-flakes:
  name: millet flakes
  aisle: grains
  links: [millet]
  estimate: { '20031': 1 }
  footprint: maize
  plant: millet
  density: 0.42
  unit: g

amaranth:
  name: amaranth
  aliases: [amaranth grain]
  aisle: grains
  usda: '20001'
  fdcId: 170682
  footprint: maize
  plant: amaranth
  density: 0.82
  unit: g

teff:
  name: teff
  aliases: [teff grain]
  aisle: grains
  usda: '20142'
  fdcId: 169747
  footprint: maize
  plant: teff
  density: 0.82
  unit: g

sorghum:
  name: sorghum
  aliases: [sorghum grain, jowar]
  aisle: grains
  usda: '20067'
  fdcId: 169716
  footprint: maize
  plant: sorghum
  density: 0.81
  unit: g

tapioca-pearls:
  name: tapioca pearls
  aliases: [sago, sabudana, pearl tapioca]
  aisle: grains
  links: [cassava, tapioca]
  usda: '20068'
  fdcId: 169717
  footprint: cassava
  density: 0.64
  unit: g

tapioca:
  name: tapioca
  aisle: grains
  links: [cassava]
  family: true

granola:
  name: granola
  aisle: grains
  links: [oat, gluten, wheat, tree-nuts, honey, sesame-seeds, coconut, almond, hazelnut, pecan, cashew, walnut]
  animal: [product]
  usda: '08037'
  fdcId: 171646
  footprint: oats
  plant: oat
  density: 0.52
  weights: { handful: 30 }
  unit: g

vegan-granola:
  name: vegan granola
  aisle: grains
  links: [oat, gluten, wheat, tree-nuts, sesame-seeds, coconut, almond, hazelnut, pecan, cashew, walnut]
  estimate: { '08120': 0.62, '12061': 0.1, '19353': 0.18, '04582': 0.1 }
  footprint: oats
  plant: oat
  density: 0.5
  weights: { handful: 30 }
  unit: g

muesli:
  name: muesli
  aisle: grains
  links: [oat, wheat, barley, tree-nuts, milk, grape, sulphites, raisins, almond, hazelnut, pecan, cashew, walnut]
  animal: [product]
  usda: '43218'
  fdcId: 169075
  footprint: oats
  plant: oat
  density: 0.48
  weights: { handful: 30 }
  unit: g

cornflakes:
  name: cornflakes
  aliases: [corn flakes]
  aisle: grains
  links: [corn, barley, malt]
  estimate: { '20422': 0.9, '19335': 0.08, '02047': 0.012 }
  footprint: maize
  plant: corn
  density: 0.12
  weights: { handful: 12 }
  unit: g

bran-flakes:
  name: bran flakes
  aisle: grains
  links: [wheat, barley, malt, wheat-bran]
  estimate: { '20080': 0.65, '20077': 0.2, '19335': 0.14, '02047': 0.01 }
  footprint: wheat-and-rye
  plant: wheat
  density: 0.17
  unit: g

crisped-rice-cereal:
  name: crisped rice cereal
  aliases: [Rice Krispies, crispy rice cereal, rice pops, Rice Krispies cereal]
  aisle: grains
  links: [rice, barley, malt]
  estimate: { '20444': 0.9, '19335': 0.08, '02047': 0.01 }
  footprint: rice
  plant: rice
  density: 0.12
  unit: g

wholewheat-cereal-biscuit:
  name: wholewheat cereal biscuit
  plural: wholewheat cereal biscuits
  aliases: [Weetabix, Shreddies, Grape-Nuts]
  aisle: grains
  links: [wheat, barley, malt]
  usda: '42237'
  fdcId: 169040
  footprint: wheat-and-rye
  plant: wheat
  density: 0.24
  weights: { each: 19 }
  unit: each
