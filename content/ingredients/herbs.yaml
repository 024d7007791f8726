coriander:
  name: fresh coriander
  aliases: [cilantro, coriander leaf, coriander leaves, cilantro leaf, cilantro leaves, fresh cilantro, coriander stalk, coriander root, cilantro leaves and stem, cilantro stem]
  aisle: produce
  links: [coriander-plant]
  usda: '11165'
  fdcId: 169997
  footprint: other-vegetables
  plant: coriander
  density: 0.17
  weights: { bunch: 30, handful: 12, sprig: 1.5, package: 30, stalk: 2 }
  unit: g

coriander-plant:
  name: coriander leaf and seed
  aliases: [coriander]
  aisle: produce
  family: true

basil:
  name: fresh basil
  aliases: [basil, basil leaf, basil leaves, sweet basil]
  aisle: produce
  usda: '02044'
  fdcId: 172232
  footprint: other-vegetables
  plant: basil
  density: 0.18
  weights: { bunch: 30, handful: 12, sprig: 2.5, leaf: 0.5, each: 0.5, package: 30 }
  unit: g

thai-basil:
  name: Thai basil
  aliases: [thai basil leaf, thai basil leaves, holy basil]
  aisle: produce
  links: [basil]
  estimate: { '02044': 1 }
  footprint: other-vegetables
  plant: basil
  density: 0.18
  weights: { bunch: 30, handful: 12, sprig: 2.5, leaf: 0.4, each: 0.4 }
  unit: g

parsley:
  name: fresh parsley
  aliases: [parsley, flat leaf parsley, flatleaf parsley, flat parsley, italian parsley, curly parsley, parsley leaf, parsley leaves, parsley stalk, parsley stem, flat leaf parsley leaf]
  aisle: produce
  usda: '11297'
  fdcId: 170416
  footprint: other-vegetables
  plant: parsley
  density: 0.25
  weights: { bunch: 30, handful: 12, sprig: 1, stalk: 1, package: 30, leaf: 0.1 }
  unit: g

mint:
  name: fresh mint
  aliases: [mint, mint leaf, mint leaves, spearmint, mint sprig]
  aisle: produce
  usda: '02065'
  fdcId: 173475
  footprint: other-vegetables
  plant: mint
  density: 0.2
  weights: { bunch: 30, handful: 10, sprig: 1.5, leaf: 0.15, each: 0.15, package: 30 }
  unit: g

dill:
  name: fresh dill
  aliases: [dill, dill weed, dill frond, dill leaf, dill sprig]
  aisle: produce
  usda: '02045'
  fdcId: 172233
  footprint: other-vegetables
  plant: dill
  density: 0.15
  weights: { bunch: 25, handful: 10, sprig: 0.5, package: 25 }
  unit: g

chives:
  name: chives
  aliases: [fresh chives]
  aisle: produce
  links: [alliums]
  usda: '11156'
  fdcId: 169994
  footprint: onions-and-leeks
  plant: chive
  density: 0.2
  weights: { bunch: 25, handful: 10, each: 0.5, package: 25 }
  unit: g

garlic-chives:
  name: garlic chives
  aliases: [chinese chives]
  aisle: produce
  links: [chives, garlic]
  estimate: { '11156': 1 }
  footprint: onions-and-leeks
  plant: garlic chive
  density: 0.2
  weights: { bunch: 100 }
  unit: g

thyme:
  name: fresh thyme
  aliases: [thyme, thyme leaf, thyme leaves, thyme sprig, lemon thyme]
  aisle: produce
  usda: '02049'
  fdcId: 173470
  footprint: other-vegetables
  plant: thyme
  density: 0.16
  weights: { bunch: 15, handful: 6, sprig: 0.5, each: 0.5 }
  unit: g

rosemary:
  name: fresh rosemary
  aliases: [rosemary, rosemary leaf, rosemary leaves, rosemary sprig]
  aisle: produce
  usda: '02063'
  fdcId: 173473
  footprint: other-vegetables
  plant: rosemary
  density: 0.14
  weights: { bunch: 20, handful: 8, sprig: 1.5, each: 1.5, stalk: 1.5 }
  unit: g

sage:
  name: fresh sage
  aliases: [sage, sage leaf, sage leaves]
  aisle: produce
  estimate: { '02038': 0.3 }
  footprint: other-vegetables
  plant: sage
  density: 0.14
  weights: { bunch: 20, handful: 8, sprig: 2.5, leaf: 0.5, each: 0.5 }
  unit: g

tarragon:
  name: fresh tarragon
  aliases: [tarragon, tarragon leaf, tarragon leaves]
  aisle: produce
  estimate: { '02041': 0.17 }
  footprint: other-vegetables
  plant: tarragon
  density: 0.17
  weights: { bunch: 20, handful: 8, sprig: 1, leaf: 0.05 }
  unit: g

oregano:
  name: fresh oregano
  aliases: [oregano leaf, oregano leaves, oregano sprig, oregano]
  aisle: produce
  estimate: { '02027': 0.25 }
  footprint: other-vegetables
  plant: oregano
  density: 0.17
  weights: { bunch: 20, handful: 8, sprig: 1 }
  unit: g

marjoram:
  name: fresh marjoram
  aliases: [marjoram, marjoram leaf]
  aisle: produce
  estimate: { '02023': 0.2 }
  footprint: other-vegetables
  plant: marjoram
  density: 0.17
  weights: { bunch: 20, handful: 8, sprig: 1 }
  unit: g

chervil:
  name: fresh chervil
  aliases: [chervil]
  aisle: produce
  estimate: { '02008': 0.17 }
  footprint: other-vegetables
  plant: chervil
  density: 0.15
  weights: { bunch: 20, handful: 8, sprig: 0.5 }
  unit: g

lovage:
  name: fresh lovage
  aliases: [lovage, lovage leaf]
  aisle: produce
  estimate: { '11297': 1 }
  footprint: other-vegetables
  plant: lovage
  density: 0.2
  weights: { bunch: 25, handful: 10, sprig: 2, leaf: 0.7 }
  unit: g

fennel-fronds:
  name: fennel fronds
  aliases: [fennel tops]
  aisle: produce
  links: [fennel]
  estimate: { '02045': 1 }
  footprint: other-vegetables
  plant: fennel
  density: 0.15
  weights: { handful: 8, sprig: 1 }
  unit: g

shiso:
  name: shiso
  aliases: [shiso leaf, perilla leaf, shiso cress]
  aisle: produce
  estimate: { '02044': 1 }
  footprint: other-vegetables
  plant: perilla
  density: 0.15
  weights: { each: 0.7, leaf: 0.7, handful: 10 }
  unit: g

vietnamese-coriander:
  name: Vietnamese coriander
  aliases: [laksa leaf, vietnamese mint, rau ram]
  aisle: produce
  links: [coriander]
  estimate: { '11165': 1 }
  footprint: other-vegetables
  plant: vietnamese coriander
  density: 0.17
  weights: { handful: 10, sprig: 1.5, leaf: 0.3 }
  unit: g

lemongrass:
  name: lemongrass
  aliases: [lemon grass, lemongrass stalk]
  aisle: produce
  estimate: { '11216': 1 }
  footprint: other-vegetables
  plant: lemongrass
  density: 0.3
  weights: { each: 15, stalk: 15, stick: 15 }
  unit: stalk

lime-leaves:
  name: lime leaf
  plural: lime leaves
  aliases: [makrut lime leaf, makrut lime leaves, kaffir lime leaf, kaffir lime leaves]
  aisle: produce
  links: [citrus]
  estimate: { '02004': 0.35 }
  footprint: other-vegetables
  plant: makrut lime
  density: 0.1
  weights: { each: 0.4, leaf: 0.4 }
  unit: each

curry-leaves:
  name: curry leaf
  plural: curry leaves
  aliases: [fresh curry leaves, kadi patta]
  aisle: produce
  estimate: { '02004': 0.35 }
  footprint: other-vegetables
  plant: curry leaf
  density: 0.08
  weights: { each: 0.15, leaf: 0.15, sprig: 2, handful: 4 }
  unit: each

fenugreek-leaves:
  name: fresh fenugreek leaves
  aliases: [methi, fresh methi, fenugreek leaves]
  aisle: produce
  links: [fenugreek]
  estimate: { '11457': 1 }
  footprint: other-vegetables
  plant: fenugreek
  density: 0.13
  weights: { bunch: 100, handful: 20 }
  unit: g

elderflower:
  name: elderflower
  plural: elderflowers
  aliases: [elderflower head]
  aisle: produce
  estimate: { '11416': 1 }
  footprint: other-vegetables
  plant: elder
  density: 0.1
  weights: { each: 5, head: 5 }
  unit: each

edible-flowers:
  name: edible flowers
  aliases: [nasturtium, nasturtium flower]
  aisle: produce
  estimate: { '11416': 1 }
  footprint: other-vegetables
  density: 0.1
  weights: { each: 0.4, handful: 5 }
  unit: g

bay-leaf:
  name: bay leaf
  plural: bay leaves
  aliases: [bay, dried bay leaf, fresh bay leaf]
  aisle: spices
  usda: '02004'
  fdcId: 170917
  footprint: other-vegetables
  plant: bay
  staple: true
  density: 0.12
  weights: { each: 0.2, leaf: 0.2, sprig: 0.8 }
  unit: each

dried-oregano:
  name: dried oregano
  aliases: [mexican oregano, greek oregano]
  aisle: spices
  links: [oregano]
  usda: '02027'
  fdcId: 171328
  footprint: other-vegetables
  plant: oregano
  staple: true
  density: 0.2
  weights: { sprig: 0.25 }
  unit: tsp

dried-thyme:
  name: dried thyme
  aliases: [ground thyme, dried thyme leaves]
  aisle: spices
  links: [thyme]
  usda: '02042'
  fdcId: 170938
  footprint: other-vegetables
  plant: thyme
  staple: true
  density: 0.2
  unit: tsp

dried-basil:
  name: dried basil
  aisle: spices
  links: [basil]
  usda: '02003'
  fdcId: 171317
  footprint: other-vegetables
  plant: basil
  density: 0.14
  unit: tsp

dried-rosemary:
  name: dried rosemary
  aisle: spices
  links: [rosemary]
  usda: '02036'
  fdcId: 171333
  footprint: other-vegetables
  plant: rosemary
  density: 0.24
  unit: tsp

dried-parsley:
  name: dried parsley
  aliases: [parsley flakes]
  aisle: spices
  links: [parsley]
  usda: '02029'
  fdcId: 170930
  footprint: other-vegetables
  plant: parsley
  density: 0.1
  unit: tsp

dried-mint:
  name: dried mint
  aisle: spices
  links: [mint]
  usda: '02066'
  fdcId: 172239
  footprint: other-vegetables
  plant: mint
  density: 0.1
  unit: tsp

dried-dill:
  name: dried dill
  aliases: [dried dill weed]
  aisle: spices
  links: [dill]
  usda: '02017'
  fdcId: 171322
  footprint: other-vegetables
  plant: dill
  density: 0.2
  unit: tsp

dried-sage:
  name: dried sage
  aliases: [ground sage, rubbed sage]
  aisle: spices
  links: [sage]
  usda: '02038'
  fdcId: 170935
  footprint: other-vegetables
  plant: sage
  density: 0.14
  unit: tsp

dried-marjoram:
  name: dried marjoram
  aisle: spices
  links: [marjoram]
  usda: '02023'
  fdcId: 170928
  footprint: other-vegetables
  plant: marjoram
  density: 0.12
  unit: tsp

dried-tarragon:
  name: dried tarragon
  aisle: spices
  links: [tarragon]
  usda: '02041'
  fdcId: 170937
  footprint: other-vegetables
  plant: tarragon
  density: 0.12
  unit: tsp

dried-chives:
  name: dried chives
  aisle: spices
  links: [chives]
  usda: '11615'
  fdcId: 170075
  footprint: other-vegetables
  plant: chive
  density: 0.03
  unit: tsp

dried-coriander-leaf:
  name: dried coriander leaf
  aliases: [dried cilantro]
  aisle: spices
  links: [coriander]
  usda: '02012'
  fdcId: 170921
  footprint: other-vegetables
  plant: coriander
  density: 0.12
  unit: tsp

dried-savory:
  name: dried savory
  aliases: [summer savory]
  aisle: spices
  usda: '02039'
  fdcId: 170936
  footprint: other-vegetables
  plant: savory
  density: 0.28
  unit: tsp

dried-fenugreek-leaves:
  name: dried fenugreek leaves
  aliases: [kasuri methi, kasoori methi, dried methi]
  aisle: spices
  links: [fenugreek-leaves]
  estimate: { '02029': 1 }
  footprint: other-vegetables
  plant: fenugreek
  density: 0.1
  unit: tsp

dried-lavender:
  name: dried lavender
  aliases: [lavender, culinary lavender, lavender flower]
  aisle: spices
  estimate: { '02036': 1 }
  footprint: other-vegetables
  plant: lavender
  density: 0.15
  weights: { sprig: 0.5 }
  unit: tsp

dried-rose-petals:
  name: dried rose petals
  aliases: [rose petal]
  aisle: spices
  links: [rose]
  estimate: { '02008': 1 }
  footprint: other-vegetables
  density: 0.05
  unit: tsp

rose:
  name: rose flavouring
  aisle: spices
  family: true

mixed-herbs:
  name: dried mixed herbs
  aliases: [mixed herb, dried herbs, mixed dried herbs]
  aisle: spices
  links: [basil, oregano, thyme, marjoram]
  estimate: { '02042': 0.3, '02023': 0.2, '02027': 0.3, '02003': 0.2 }
  footprint: other-vegetables
  staple: true
  density: 0.18
  weights: { handful: 3 }
  unit: tsp

italian-seasoning:
  name: Italian seasoning
  aliases: [italian herbs, italian herb seasoning, dried italian herbs]
  aisle: spices
  links: [basil, oregano, thyme, rosemary, garlic]
  estimate: { '02027': 0.4, '02003': 0.3, '02042': 0.15, '02036': 0.15 }
  footprint: other-vegetables
  density: 0.2
  unit: tsp

herbes-de-provence:
  name: herbes de Provence
  aliases: [herbs de provence]
  aisle: spices
  links: [thyme, rosemary, oregano, basil]
  estimate: { '02042': 0.3, '02036': 0.25, '02039': 0.2, '02027': 0.25 }
  footprint: other-vegetables
  density: 0.2
  unit: tsp

bouquet-garni:
  name: bouquet garni
  aisle: spices
  links: [thyme, bay-leaf, parsley, celery]
  estimate: { '02042': 0.4, '02004': 0.3, '02029': 0.3 }
  footprint: other-vegetables
  density: 0.2
  weights: { each: 1.5, sachet: 1.5 }
  unit: each
