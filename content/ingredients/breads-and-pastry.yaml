bread:
  name: breads and rolls
  aliases: [bread]
  aisle: bakery
  links: [wheat]
  family: true

white-bread:
  name: white bread
  aliases: [sliced bread, sandwich bread, white sandwich bread, toast, stale bread, day-old bread]
  aisle: bakery
  links: [bread, soy, yeast]
  usda: '18069'
  fdcId: 174924
  footprint: wheat-and-rye
  plant: wheat
  density: 0.19
  weights: { slice: 36, each: 36, piece: 36, loaf: 800 }
  unit: slice

wholemeal-bread:
  name: wholemeal bread
  aliases: [whole wheat bread, wholewheat bread, brown bread, wholemeal toast]
  aisle: bakery
  links: [bread, soy, yeast]
  usda: '18075'
  fdcId: 172688
  footprint: wheat-and-rye
  plant: wheat
  density: 0.19
  weights: { slice: 38, each: 38, piece: 38, loaf: 800 }
  unit: slice

seeded-bread:
  name: seeded bread
  aliases: [multigrain bread, wholegrain bread, whole grain bread, granary bread, seeded roll, seeded bun]
  aisle: bakery
  links: [bread, soy, yeast, barley, rye, oat, sesame-seeds, sunflower-seeds, flaxseed, pumpkin-seeds, poppy-seeds]
  usda: '28397'
  fdcId: 168013
  footprint: wheat-and-rye
  plant: wheat
  weights: { slice: 41, loaf: 800 }
  unit: slice

sourdough-bread:
  name: sourdough bread
  aliases: [sourdough, sourdough loaf, sourdough toast]
  aisle: bakery
  links: [bread, rye]
  usda: '18029'
  fdcId: 172675
  footprint: wheat-and-rye
  plant: wheat
  density: 0.19
  weights: { slice: 50, piece: 50, loaf: 700 }
  unit: slice

crusty-bread:
  name: crusty bread
  aliases: [country bread, rustic bread, Italian bread, crusty loaf, country loaf]
  aisle: bakery
  links: [bread, yeast]
  usda: '18029'
  fdcId: 172675
  footprint: wheat-and-rye
  plant: wheat
  density: 0.19
  weights: { slice: 45, piece: 45, loaf: 500 }
  unit: slice

rye-bread:
  name: rye bread
  aliases: [dark rye bread, rugbrød]
  aisle: bakery
  links: [bread, rye, barley, yeast]
  usda: '18060'
  fdcId: 172684
  footprint: wheat-and-rye
  plant: rye
  weights: { slice: 40, loaf: 500 }
  unit: slice

pumpernickel:
  name: pumpernickel
  aliases: [pumpernickel bread]
  aisle: bakery
  links: [rye-bread]
  usda: '18044'
  fdcId: 174918
  footprint: wheat-and-rye
  plant: rye
  weights: { slice: 45, loaf: 500 }
  unit: slice

soda-bread:
  name: soda bread
  aliases: [Irish soda bread, wheaten bread]
  aisle: bakery
  links: [bread, milk, oat]
  animal: [product]
  estimate: { '20080': 0.35, '20481': 0.25, '01088': 0.38, '18372': 0.007, '02047': 0.007 }
  footprint: wheat-and-rye
  plant: wheat
  weights: { slice: 45, loaf: 500 }
  unit: slice

gluten-free-bread:
  name: gluten-free bread
  aliases: [gluten-free toast]
  aisle: bakery
  links: [rice, corn, egg, yeast, potato, tapioca]
  animal: [product]
  usda: '28337'
  fdcId: 174100
  footprint: rice
  plant: rice
  weights: { slice: 35, loaf: 450 }
  unit: slice

brioche:
  name: brioche
  aliases: [brioche loaf, brioche bread]
  aisle: bakery
  links: [bread, egg, butter, soy, yeast]
  animal: [product]
  estimate: { '18027': 0.85, '01145': 0.1, '19335': 0.05 }
  footprint: wheat-and-rye
  plant: wheat
  weights: { slice: 35, loaf: 400 }
  unit: slice

challah:
  name: challah
  aliases: [challah bread, egg bread]
  aisle: bakery
  links: [bread, egg, honey, sesame-seeds, yeast]
  animal: [product]
  usda: '18027'
  fdcId: 172673
  footprint: wheat-and-rye
  plant: wheat
  weights: { slice: 40, loaf: 500 }
  unit: slice

fruit-loaf:
  name: fruit loaf
  aliases: [raisin bread]
  aisle: bakery
  links: [bread, grape, milk, soy, yeast, raisins, sultanas, currants]
  animal: [product]
  usda: '18414'
  fdcId: 172817
  footprint: wheat-and-rye
  plant: wheat
  weights: { slice: 32, loaf: 400 }
  unit: slice

panettone:
  name: panettone
  aisle: bakery
  links: [bread, egg, butter, grape, orange, soy, sulphites, yeast, raisins]
  animal: [product]
  estimate: { '18414': 0.8, '01145': 0.12, '19335': 0.08 }
  footprint: wheat-and-rye
  plant: wheat
  weights: { slice: 80, each: 750 }
  unit: slice

garlic-bread:
  name: garlic bread
  aisle: bakery
  links: [bread, garlic, butter, yeast, soy]
  animal: [product]
  usda: '18963'
  fdcId: 167939
  footprint: wheat-and-rye
  plant: wheat
  weights: { slice: 43, each: 200 }
  unit: slice

baguette:
  name: baguette
  plural: baguettes
  aliases: [French bread, French stick]
  aisle: bakery
  links: [bread, yeast]
  usda: '18029'
  fdcId: 172675
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 260, slice: 20, loaf: 260, piece: 65 }
  unit: each

ciabatta:
  name: ciabatta
  aliases: [ciabatta bread, ciabatta loaf]
  aisle: bakery
  links: [bread, yeast, olive-oil]
  usda: '18033'
  fdcId: 174913
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 270, slice: 30, loaf: 270 }
  unit: g

focaccia:
  name: focaccia
  aisle: bakery
  links: [bread, yeast, olive-oil]
  usda: '18973'
  fdcId: 167945
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 400, slice: 57, piece: 57 }
  unit: g

bread-roll:
  name: bread roll
  plural: bread rolls
  aliases: [crusty roll, dinner roll, ciabatta roll, kaiser roll, sub roll, hoagie roll, bap, bolillo, sandwich roll, white roll]
  aisle: bakery
  links: [bread, soy, yeast]
  usda: '18353'
  fdcId: 175031
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 70 }
  unit: each

burger-bun:
  name: burger bun
  plural: burger buns
  aliases: [hamburger bun, burger roll, slider bun, hamburger roll]
  aisle: bakery
  links: [bread, soy, sesame-seeds, yeast, milk, egg]
  animal: [product]
  usda: '18350'
  fdcId: 172796
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 60 }
  unit: each

vegan-burger-bun:
  name: vegan burger bun
  plural: vegan burger buns
  aisle: bakery
  links: [bread, soy, sesame-seeds, yeast]
  usda: '18350'
  fdcId: 172796
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 60 }
  unit: each

wholemeal-roll:
  name: wholemeal roll
  plural: wholemeal rolls
  aliases: [wholemeal bun, whole wheat bun, whole wheat roll]
  aisle: bakery
  links: [bread, soy, yeast]
  usda: '18348'
  fdcId: 172794
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 65 }
  unit: each

hot-dog-bun:
  name: hot dog bun
  plural: hot dog buns
  aliases: [hot dog roll, finger roll]
  aisle: bakery
  links: [bread, soy, yeast, milk]
  animal: [product]
  usda: '18350'
  fdcId: 172796
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 50 }
  unit: each

brioche-bun:
  name: brioche bun
  plural: brioche buns
  aliases: [brioche roll, brioche burger bun, Hawaiian roll]
  aisle: bakery
  links: [brioche]
  animal: [product]
  estimate: { '18027': 0.85, '01145': 0.1, '19335': 0.05 }
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 55 }
  unit: each

bagel:
  name: bagel
  plural: bagels
  aliases: [plain bagel, everything bagel]
  aisle: bakery
  links: [bread, barley, sesame-seeds, yeast, malt]
  usda: '18408'
  fdcId: 175051
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 90 }
  unit: each

english-muffin:
  name: English muffin
  plural: English muffins
  aliases: [breakfast muffin]
  aisle: bakery
  links: [bread, milk, soy, yeast]
  animal: [product]
  usda: '18439'
  fdcId: 173238
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 62 }
  unit: each

crumpet:
  name: crumpet
  plural: crumpets
  aisle: bakery
  links: [bread, yeast]
  estimate: { '20481': 0.48, '18370': 0.012, '02047': 0.007, '19335': 0.015 }
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 55 }
  unit: each

yorkshire-pudding:
  name: Yorkshire pudding
  plural: Yorkshire puddings
  aliases: [popover, Yorkshire pud]
  aisle: bakery
  links: [wheat, egg, milk]
  animal: [product]
  estimate: { '18293': 1 }
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 25 }
  unit: each

pancake:
  name: ready-made pancake
  plural: ready-made pancakes
  aliases: [Scotch pancake, ready-made crêpe]
  aisle: bakery
  links: [wheat, egg, milk]
  animal: [product]
  usda: '18293'
  fdcId: 175009
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 40 }
  unit: each

french-toast:
  name: French toast
  aliases: [eggy bread]
  aisle: bakery
  links: [white-bread, egg, milk]
  animal: [product]
  estimate: { '18069': 0.5, '01123': 0.25, '01211': 0.2, '01001': 0.05 }
  footprint: wheat-and-rye
  weights: { each: 65, slice: 65 }

croissant:
  name: croissant
  plural: croissants
  aisle: bakery
  links: [wheat, butter, egg, yeast, pastry]
  animal: [product]
  usda: '18239'
  fdcId: 174987
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 57 }
  unit: each

pitta:
  name: pitta bread
  plural: pitta breads
  aliases: [pitta, pita, pita bread, pita pocket]
  aisle: bakery
  links: [bread, yeast]
  usda: '18413'
  fdcId: 172816
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 60 }
  unit: each

wholemeal-pitta:
  name: wholemeal pitta
  plural: wholemeal pittas
  aliases: [wholemeal pitta bread, whole wheat pita, whole wheat pita bread]
  aisle: bakery
  links: [pitta]
  usda: '18042'
  fdcId: 174916
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 60 }
  unit: each

flatbread:
  name: flatbread
  plural: flatbreads
  aliases: [flat bread, lavash, khobez]
  aisle: bakery
  links: [bread, yeast]
  estimate: { '18413': 0.96, '04582': 0.04 }
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 80 }
  unit: each

naan:
  name: naan
  plural: naans
  aliases: [naan bread, nan bread]
  aisle: bakery
  links: [bread, milk, egg, yeast]
  animal: [product]
  usda: '28307'
  fdcId: 171845
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 110, piece: 110 }
  unit: each

peshwari-naan:
  name: peshwari naan
  plural: peshwari naans
  aliases: [peshwari naan bread]
  aisle: bakery
  links: [naan, almond, coconut, sultanas]
  animal: [product]
  estimate: { '28307': 1 }
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 110, piece: 110 }
  unit: each

chapati:
  name: chapati
  plural: chapatis
  aliases: [roti, chapatti, phulka]
  aisle: bakery
  links: [bread]
  usda: '28306'
  fdcId: 171844
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 45, piece: 45 }
  unit: each

paratha:
  name: paratha
  plural: parathas
  aisle: bakery
  links: [bread, milk]
  animal: [product]
  usda: '28286'
  fdcId: 174076
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 80 }
  unit: each

flour-tortilla:
  name: flour tortilla
  plural: flour tortillas
  aliases: [tortilla, tortilla wrap, wheat tortilla, soft tortilla]
  aisle: bakery
  links: [wheat]
  usda: '18364'
  fdcId: 175037
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 60 }
  unit: each

wholemeal-tortilla:
  name: wholemeal tortilla
  plural: wholemeal tortillas
  aliases: [wholemeal wrap, whole wheat tortilla, wholewheat wrap, whole wheat wrap]
  aisle: bakery
  links: [flour-tortilla]
  usda: '28295'
  fdcId: 174081
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 60 }
  unit: each

corn-tortilla:
  name: corn tortilla
  plural: corn tortillas
  aisle: bakery
  links: [corn]
  usda: '18363'
  fdcId: 175036
  footprint: maize
  plant: corn
  weights: { each: 26 }
  unit: each

taco-shell:
  name: taco shell
  plural: taco shells
  aliases: [hard taco shell]
  aisle: grains
  links: [corn]
  usda: '18360'
  fdcId: 172800
  footprint: maize
  plant: corn
  weights: { each: 13 }
  unit: each

tostada:
  name: tostada
  plural: tostadas
  aliases: [tostada shell]
  aisle: grains
  links: [corn]
  usda: '18952'
  fdcId: 167525
  footprint: maize
  plant: corn
  weights: { each: 12 }
  unit: each

injera:
  name: injera
  aisle: bakery
  links: [teff, wheat, barley]
  estimate: { '20142': 0.3, '20481': 0.12 }
  footprint: wheat-and-rye
  plant: teff
  weights: { each: 150 }
  unit: each

pizza-base:
  name: pizza base
  plural: pizza bases
  aliases: [pizza crust]
  aisle: bakery
  links: [bread, yeast]
  estimate: { '18033': 1 }
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 200 }
  unit: each

breadcrumbs:
  name: dried breadcrumbs
  aliases: [breadcrumbs, bread crumbs, dry breadcrumbs, dried bread crumbs, plain breadcrumbs, pangrattato]
  aisle: baking
  links: [bread, soy, yeast]
  usda: '18079'
  fdcId: 174928
  footprint: wheat-and-rye
  plant: wheat
  density: 0.46
  weights: { handful: 25 }
  unit: g

fresh-breadcrumbs:
  name: fresh breadcrumbs
  aliases: [white breadcrumbs, soft breadcrumbs, fresh bread crumbs, fresh white breadcrumbs]
  aisle: baking
  links: [white-bread, breadcrumbs]
  usda: '18069'
  fdcId: 174924
  footprint: wheat-and-rye
  plant: wheat
  density: 0.22
  weights: { handful: 15 }
  unit: g

panko:
  name: panko breadcrumbs
  aliases: [panko, panko bread crumbs, Japanese breadcrumbs]
  aisle: baking
  links: [bread, yeast, soy, breadcrumbs]
  estimate: { '18079': 1 }
  footprint: wheat-and-rye
  plant: wheat
  density: 0.25
  weights: { handful: 15 }
  unit: g

seasoned-breadcrumbs:
  name: seasoned breadcrumbs
  aliases: [Italian breadcrumbs, Italian bread crumbs, seasoned bread crumbs, seasoned dry breadcrumbs]
  aisle: baking
  links: [breadcrumbs, cheese, onion, garlic]
  animal: [meat, product]
  usda: '18376'
  fdcId: 172806
  footprint: wheat-and-rye
  plant: wheat
  density: 0.5
  unit: g

croutons:
  name: croutons
  aliases: [crostini]
  aisle: baking
  links: [bread, milk]
  animal: [product]
  usda: '18242'
  fdcId: 172751
  footprint: wheat-and-rye
  plant: wheat
  density: 0.13
  weights: { handful: 12, each: 2 }
  unit: g

stuffing-mix:
  name: stuffing mix
  aliases: [sage and onion stuffing, Paxo, Stove Top stuffing]
  aisle: baking
  links: [bread, onion, celery, soy, chicken, sage]
  animal: [meat]
  usda: '18081'
  fdcId: 174930
  footprint: wheat-and-rye
  plant: wheat
  density: 0.3
  weights: { package: 170, box: 170 }
  unit: g

matzo-meal:
  name: matzo meal
  aliases: [matzoh meal, matzo, matzah, matzah meal]
  aisle: baking
  links: [wheat]
  usda: '18217'
  fdcId: 172740
  footprint: wheat-and-rye
  plant: wheat
  density: 0.5
  weights: { each: 28, sheet: 28 }
  unit: g

sourdough-starter:
  name: sourdough starter
  aliases: [levain, active sourdough starter, sourdough discard, sourdough starter discard, stiff starter]
  aisle: baking
  links: [wheat, rye]
  estimate: { '20481': 0.5 }
  footprint: wheat-and-rye
  plant: wheat
  density: 1
  unit: g

pizza-dough:
  name: pizza dough
  aisle: chilled
  links: [wheat, yeast]
  estimate: { '20129': 0.61, '04053': 0.02, '02047': 0.011 }
  footprint: wheat-and-rye
  plant: wheat
  weights: { ball: 250, each: 400, package: 400 }
  unit: g

puff-pastry:
  name: puff pastry
  aliases: [ready-rolled puff pastry, all-butter puff pastry, puff pastry sheet, pâte feuilletée]
  aisle: chilled
  links: [wheat, butter, pastry]
  animal: [product]
  usda: '18337'
  fdcId: 172790
  footprint: wheat-and-rye
  plant: wheat
  weights: { sheet: 320, each: 320, package: 320, block: 500 }
  unit: g

vegan-puff-pastry:
  name: vegan puff pastry
  aliases: [dairy-free puff pastry]
  aisle: chilled
  links: [wheat, pastry]
  usda: '18337'
  fdcId: 172790
  footprint: wheat-and-rye
  plant: wheat
  weights: { sheet: 320, package: 320, block: 500 }
  unit: g

shortcrust-pastry:
  name: shortcrust pastry
  aliases: [pie crust, pie dough, pie shell, pastry case, ready-rolled shortcrust pastry, shortcrust, pâte brisée]
  aisle: chilled
  links: [wheat, butter, pastry]
  animal: [product]
  usda: '18446'
  fdcId: 175065
  footprint: wheat-and-rye
  plant: wheat
  weights: { sheet: 320, each: 230, package: 320, block: 500 }
  unit: g

vegan-shortcrust-pastry:
  name: vegan shortcrust pastry
  aliases: [dairy-free shortcrust pastry, vegan pie crust]
  aisle: chilled
  links: [wheat, pastry]
  usda: '18446'
  fdcId: 175065
  footprint: wheat-and-rye
  plant: wheat
  weights: { sheet: 320, package: 320, block: 500 }
  unit: g

sweet-shortcrust-pastry:
  name: sweet shortcrust pastry
  aliases: [sweet pastry, pâte sucrée, sweet shortcrust, pasta frolla]
  aisle: chilled
  links: [shortcrust-pastry, egg]
  animal: [product]
  estimate: { '18446': 0.87, '19335': 0.13 }
  footprint: wheat-and-rye
  plant: wheat
  weights: { sheet: 320, package: 320 }
  unit: g

filo-pastry:
  name: filo pastry
  aliases: [filo, phyllo, phyllo dough, phyllo pastry, kataifi]
  aisle: chilled
  links: [wheat, pastry]
  usda: '18338'
  fdcId: 172791
  footprint: wheat-and-rye
  plant: wheat
  weights: { sheet: 38, package: 270 }
  unit: g

pastry:
  name: pastry
  aisle: chilled
  links: [wheat]
  family: true

rye-crispbread:
  name: rye crispbread
  plural: rye crispbreads
  aliases: [crispbread, knäckebröd, Ryvita]
  aisle: other
  links: [rye]
  usda: '18216'
  fdcId: 172739
  footprint: wheat-and-rye
  plant: rye
  weights: { each: 11, slice: 11 }
  unit: each

oatcake:
  name: oatcake
  plural: oatcakes
  aliases: [oat biscuit]
  aisle: other
  links: [oat, gluten, wheat]
  estimate: { '08120': 0.82, '04582': 0.15, '02047': 0.015 }
  footprint: oats
  plant: oat
  weights: { each: 10 }
  unit: each

crackers:
  name: crackers
  aliases: [cream crackers, saltines, saltine crackers, water biscuits, Triscuits, oyster crackers]
  aisle: other
  links: [wheat, barley, soy, yeast]
  usda: '18228'
  fdcId: 172746
  footprint: wheat-and-rye
  density: 0.3
  weights: { each: 5 }
  unit: g

seeded-crackers:
  name: seeded crackers
  aliases: [multigrain crackers]
  aisle: other
  links: [crackers, mixed-seeds, rye, oat]
  estimate: { '18228': 1 }
  footprint: wheat-and-rye
  density: 0.3
  weights: { each: 5 }
  unit: g

butter-crackers:
  name: butter crackers
  aliases: [Ritz crackers]
  aisle: other
  links: [crackers, milk, butter]
  animal: [product]
  usda: '18229'
  fdcId: 174982
  footprint: wheat-and-rye
  density: 0.3
  weights: { each: 3.2 }
  unit: g

cheese-crackers:
  name: cheese crackers
  aliases: [Cheez-Its, Goldfish crackers, Mini Cheddars]
  aisle: other
  links: [crackers, cheese]
  animal: [product]
  estimate: { '18229': 0.9, '01009': 0.1 }
  footprint: wheat-and-rye
  density: 0.3

rice-cake:
  name: rice cake
  plural: rice cakes
  aliases: [puffed rice cake]
  aisle: other
  links: [rice]
  usda: '19816'
  fdcId: 170250
  footprint: rice
  plant: rice
  weights: { each: 9 }
  unit: each

rice-crackers:
  name: rice crackers
  aisle: other
  links: [rice, soy, wheat, sesame-seeds]
  usda: '25071'
  fdcId: 173161
  footprint: wheat-and-rye
  density: 0.3
  weights: { each: 2 }
  unit: g

breadsticks:
  name: breadsticks
  aliases: [grissini]
  aisle: other
  links: [bread, barley, sesame-seeds, yeast]
  usda: '18080'
  fdcId: 174929
  footprint: wheat-and-rye
  weights: { each: 6 }
  unit: g

pretzels:
  name: pretzels
  aisle: other
  links: [wheat, barley, yeast]
  usda: '19047'
  fdcId: 167555
  footprint: wheat-and-rye
  density: 0.19
  weights: { each: 3, handful: 20 }
  unit: g

poppadom:
  name: poppadom
  plural: poppadoms
  aliases: [papad, papadum, pappadam, poppadum]
  aisle: other
  links: [urad-dal]
  usda: '42200'
  fdcId: 168106
  footprint: other-pulses
  weights: { each: 10 }
  unit: each

prawn-crackers:
  name: prawn crackers
  aliases: [shrimp crackers, krupuk, kerupuk, kroepoek]
  aisle: other
  links: [crustaceans, wheat, prawn]
  animal: [fish]
  usda: '25070'
  fdcId: 173160
  footprint: cassava
  weights: { each: 3, handful: 12 }
  unit: g

tortilla-chips:
  name: tortilla chips
  aliases: [corn chips, nacho chips, totopos, Fritos]
  aisle: other
  links: [corn]
  usda: '19056'
  fdcId: 167558
  footprint: maize
  plant: corn
  density: 0.12
  weights: { each: 2.5, handful: 25, bag: 200 }
  unit: g

potato-crisps:
  name: potato crisps
  aliases: [potato chips, ready salted crisps]
  aisle: other
  links: [potato]
  usda: '19411'
  fdcId: 169677
  footprint: potatoes
  plant: potato
  density: 0.1
  weights: { handful: 15, bag: 150 }
  unit: g

flavoured-crisps:
  name: cheese and onion crisps
  aliases: [sour cream and onion crisps, sour cream and onion chips, Pringles, Cheetos]
  aisle: other
  links: [potato-crisps, cheese, onion, wheat]
  animal: [product]
  estimate: { '19043': 1 }
  footprint: potatoes
  plant: potato
  density: 0.1
  weights: { handful: 15, bag: 150 }
  unit: g

plantain-chips:
  name: plantain chips
  aliases: [plantain crisps]
  aisle: other
  links: [plantain]
  usda: '25027'
  fdcId: 173142
  footprint: bananas
  density: 0.3
  weights: { handful: 20 }
  unit: g

popcorn:
  name: popcorn
  aliases: [popped popcorn]
  aisle: other
  links: [corn]
  usda: '19034'
  fdcId: 167959
  footprint: maize
  plant: corn
  density: 0.034
  weights: { handful: 5 }
  unit: g

digestive-biscuit:
  name: digestive biscuit
  plural: digestive biscuits
  aliases: [digestives]
  aisle: other
  links: [wheat, milk, sugar]
  animal: [product]
  estimate: { '20481': 0.48, '20080': 0.14, '04055': 0.2, '19335': 0.16, '02047': 0.012 }
  footprint: wheat-and-rye
  density: 0.42
  weights: { each: 15 }
  unit: g

graham-cracker:
  name: graham cracker
  plural: graham crackers
  aliases: [graham cracker crumbs]
  aisle: other
  links: [wheat, honey, soy, sugar]
  animal: [product]
  usda: '18173'
  fdcId: 174957
  footprint: wheat-and-rye
  density: 0.36
  weights: { each: 14, sheet: 14 }
  unit: g

ginger-biscuit:
  name: ginger biscuit
  plural: ginger biscuits
  aliases: [gingersnaps, ginger nuts, ginger nut biscuits, gingersnap cookies]
  aisle: other
  links: [wheat, ginger, sugar, milk, soy]
  animal: [product]
  usda: '18172'
  fdcId: 174956
  footprint: wheat-and-rye
  density: 0.42
  weights: { each: 10 }
  unit: g

shortbread:
  name: shortbread
  aliases: [shortbread biscuits, shortbread cookies]
  aisle: other
  links: [wheat, butter, sugar]
  animal: [product]
  usda: '18192'
  fdcId: 174967
  footprint: wheat-and-rye
  density: 0.42
  weights: { each: 15 }
  unit: g

sponge-finger:
  name: sponge finger
  plural: sponge fingers
  aliases: [ladyfingers, savoiardi, boudoir biscuits]
  aisle: other
  links: [wheat, egg, sugar]
  animal: [product]
  usda: '18423'
  fdcId: 172821
  footprint: wheat-and-rye
  weights: { each: 11 }
  unit: g

chocolate-sandwich-biscuit:
  name: chocolate sandwich biscuit
  plural: chocolate sandwich biscuits
  aliases: [Oreo, Oreo cookies, chocolate sandwich cookies]
  aisle: other
  links: [wheat, soy, chocolate, sugar, milk]
  animal: [product]
  usda: '18166'
  fdcId: 172718
  footprint: wheat-and-rye
  density: 0.45
  weights: { each: 11.5 }
  unit: g

vanilla-wafer:
  name: vanilla wafer
  plural: vanilla wafers
  aliases: [Nilla wafers]
  aisle: other
  links: [wheat, egg, milk, soy, sugar, vanilla]
  animal: [product]
  usda: '18213'
  fdcId: 174974
  footprint: wheat-and-rye
  density: 0.34
  weights: { each: 4 }
  unit: g

rich-tea-biscuit:
  name: rich tea biscuit
  plural: rich tea biscuits
  aliases: [Marie biscuits, Maria cookies]
  aisle: other
  links: [wheat, barley, milk, sugar, malt]
  animal: [product]
  usda: '28351'
  fdcId: 171867
  footprint: wheat-and-rye
  density: 0.42
  weights: { each: 8 }
  unit: g

amaretti:
  name: amaretti
  aliases: [amaretti biscuits, amaretti cookies, macarons]
  aisle: other
  links: [almond, egg, sugar]
  animal: [product]
  estimate: { '19335': 0.62, '12062': 0.3, '01124': 0.08 }
  footprint: nuts
  density: 0.35
  weights: { each: 5 }
  unit: g

biscotti:
  name: biscotti
  aliases: [cantuccini, cantucci]
  aisle: other
  links: [wheat, egg, almond, butter, sugar]
  animal: [product]
  estimate: { '20481': 0.45, '19335': 0.28, '12061': 0.2, '01123': 0.07 }
  footprint: wheat-and-rye
  density: 0.35

speculoos-biscuit:
  name: speculoos biscuit
  plural: speculoos biscuits
  aliases: [Biscoff biscuits, Biscoff cookies]
  aisle: other
  links: [wheat, soy, sugar, ground-cinnamon]
  estimate: { '18172': 0.9, '04055': 0.1 }
  footprint: wheat-and-rye
  density: 0.42
  weights: { each: 8 }
  unit: g

meringue-nest:
  name: meringue nest
  plural: meringue nests
  aliases: [meringues, meringue shells]
  aisle: other
  links: [egg, sugar]
  animal: [product]
  estimate: { '19335': 0.93, '01173': 0.05 }
  footprint: beet-sugar
  weights: { each: 13 }
  unit: g

sponge-cake:
  name: sponge cake
  aliases: [Madeira cake, pound cake, trifle sponge]
  aisle: other
  links: [wheat, egg, butter, sugar, soy]
  animal: [product]
  usda: '18120'
  fdcId: 172704
  footprint: wheat-and-rye
  weights: { slice: 40, each: 300 }
  unit: g
