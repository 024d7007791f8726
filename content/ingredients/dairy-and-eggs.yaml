milk:
  name: milk
  aliases: [cow's milk, dairy milk, semi-skimmed milk, reduced-fat milk, 2% milk, fresh milk, dairy, lactose]
  aisle: chilled
  animal: [product]
  usda: '01174'
  fdcId: 172205
  footprint: milk
  density: 1.03
  unit: ml

whole-milk:
  name: whole milk
  aliases: [full-fat milk, full-cream milk]
  aisle: chilled
  links: [milk]
  animal: [product]
  usda: '01211'
  fdcId: 172217
  footprint: milk
  density: 1.03
  unit: ml

skimmed-milk:
  name: skimmed milk
  aliases: [skim milk, nonfat milk, fat-free milk]
  aisle: chilled
  links: [milk]
  animal: [product]
  usda: '01151'
  fdcId: 173432
  footprint: milk
  density: 1.03
  unit: ml

low-fat-milk:
  name: low-fat milk
  aliases: [1% milk]
  aisle: chilled
  links: [milk]
  animal: [product]
  usda: '01175'
  fdcId: 173441
  footprint: milk
  density: 1.03
  unit: ml

lactose-free-milk:
  name: lactose-free milk
  aisle: chilled
  links: [milk]
  animal: [product]
  estimate: { '01174': 1 }
  footprint: milk
  density: 1.03
  unit: ml

goats-milk:
  name: goat's milk
  aisle: chilled
  links: [milk]
  animal: [product]
  usda: '01106'
  fdcId: 171278
  footprint: milk
  density: 1.03
  unit: ml

buttermilk:
  name: buttermilk
  aliases: [cultured buttermilk, low-fat buttermilk]
  aisle: chilled
  links: [milk]
  animal: [product]
  usda: '01088'
  fdcId: 170874
  footprint: milk
  density: 1.03
  weights: { carton: 290 }
  unit: ml

kefir:
  name: kefir
  aliases: [milk kefir, plain kefir]
  aisle: chilled
  links: [milk]
  animal: [product]
  estimate: { '01116': 0.5, '01174': 0.5 }
  footprint: milk
  density: 1.03
  unit: ml

evaporated-milk:
  name: evaporated milk
  aisle: tins
  links: [milk]
  animal: [product]
  estimate: { '01214': 1 }
  footprint: milk
  density: 1.06
  weights: { can: 400 }
  unit: ml

condensed-milk:
  name: condensed milk
  aliases: [sweetened condensed milk]
  aisle: tins
  links: [milk]
  animal: [product]
  usda: '01095'
  fdcId: 171275
  footprint: milk
  density: 1.29
  weights: { can: 397 }
  unit: g

milk-powder:
  name: milk powder
  aliases: [dried milk, powdered milk, dry milk, skimmed milk powder, nonfat dry milk]
  aisle: baking
  links: [milk]
  animal: [product]
  usda: '01091'
  fdcId: 170877
  footprint: cheese
  density: 0.51
  unit: g

whole-milk-powder:
  name: whole milk powder
  aliases: [full-cream milk powder]
  aisle: baking
  links: [milk, milk-powder, whole-milk]
  animal: [product]
  usda: '01212'
  fdcId: 173454
  footprint: cheese
  density: 0.54
  unit: g

malted-milk-powder:
  name: malted milk powder
  aliases: [malted milk, Horlicks, malt powder, Ovaltine, Milo]
  aisle: drinks
  links: [milk, barley, wheat, malt, milk-powder]
  animal: [product]
  usda: '14311'
  fdcId: 173220
  footprint: milk
  density: 0.5
  unit: tbsp

drinking-chocolate:
  name: drinking chocolate
  aliases: [hot chocolate powder, hot chocolate mix, hot cocoa mix]
  aisle: drinks
  links: [chocolate, milk, soy, sugar]
  animal: [product]
  usda: '14192'
  fdcId: 174122
  footprint: milk
  density: 0.5
  unit: tbsp

single-cream:
  name: single cream
  aliases: [light cream, pouring cream, table cream, coffee cream]
  aisle: chilled
  links: [milk, cream]
  animal: [product]
  usda: '01050'
  fdcId: 170857
  footprint: milk
  density: 1.01
  unit: ml

cream:
  name: cream
  aisle: chilled
  links: [milk]
  animal: [product]
  family: true

double-cream:
  name: double cream
  aliases: [thick cream, Elmlea]
  aisle: chilled
  links: [milk, cream]
  animal: [product]
  estimate: { '01053': 0.82, '01003': 0.18 }
  footprint: milk
  density: 1
  weights: { tub: 300, carton: 300 }
  unit: ml

whipping-cream:
  name: whipping cream
  aliases: [heavy cream, heavy whipping cream, thickened cream, fresh cream]
  aisle: chilled
  links: [milk, cream]
  animal: [product]
  usda: '01053'
  fdcId: 170859
  footprint: milk
  density: 1
  weights: { tub: 300, carton: 300 }
  unit: ml

half-and-half:
  name: half and half
  aliases: [half & half, half and half creamer]
  aisle: chilled
  links: [milk, cream]
  animal: [product]
  usda: '01049'
  fdcId: 171255
  footprint: milk
  density: 1.02
  unit: ml

whipped-cream:
  name: whipped cream
  aliases: [squirty cream, Chantilly cream]
  aisle: chilled
  links: [milk, cream]
  animal: [product]
  usda: '01054'
  fdcId: 170860
  footprint: milk
  density: 0.25
  unit: g

whipped-topping:
  name: whipped topping
  aliases: [Cool Whip]
  aisle: frozen
  links: [milk, coconut]
  animal: [product]
  usda: '01073'
  fdcId: 170868
  footprint: milk
  density: 0.32
  weights: { tub: 227 }
  unit: g

clotted-cream:
  name: clotted cream
  aliases: [malai]
  aisle: chilled
  links: [milk, cream]
  animal: [product]
  estimate: { '01053': 0.58, '01003': 0.42 }
  footprint: milk
  density: 1
  weights: { tub: 227 }
  unit: g

soured-cream:
  name: soured cream
  aliases: [sour cream, crema, Mexican crema, smetana]
  aisle: chilled
  links: [milk, cream]
  animal: [product]
  usda: '01056'
  fdcId: 171257
  footprint: milk
  density: 0.97
  weights: { tub: 300 }
  unit: g

reduced-fat-soured-cream:
  name: reduced-fat soured cream
  aliases: [light sour cream, reduced-fat sour cream, low-fat sour cream]
  aisle: chilled
  links: [milk, cream, soured-cream]
  animal: [product]
  usda: '01178'
  fdcId: 173442
  footprint: milk
  density: 1
  unit: g

creme-fraiche:
  name: crème fraîche
  aisle: chilled
  links: [milk, cream]
  animal: [product]
  estimate: { '01056': 0.35, '01053': 0.65 }
  footprint: milk
  density: 1
  weights: { tub: 300 }
  unit: g

half-fat-creme-fraiche:
  name: half-fat crème fraîche
  aliases: [light crème fraîche, reduced-fat crème fraîche, low-fat crème fraîche]
  aisle: chilled
  links: [milk, cream, creme-fraiche]
  animal: [product]
  estimate: { '01178': 1 }
  footprint: milk
  density: 1
  weights: { tub: 300 }
  unit: g

yoghurt:
  name: yoghurt
  aliases: [yogurt, plain yoghurt, plain yogurt, natural yoghurt, natural yogurt, whole milk yogurt, whole milk yoghurt, dahi, whole milk natural yoghurt]
  aisle: chilled
  links: [milk]
  animal: [product]
  usda: '01116'
  fdcId: 171284
  footprint: milk
  density: 1.04
  weights: { tub: 500 }
  unit: g

low-fat-yoghurt:
  name: low-fat yoghurt
  aliases: [low-fat yogurt, low-fat natural yoghurt, low-fat plain yogurt]
  aisle: chilled
  links: [milk, yoghurt]
  animal: [product]
  usda: '01117'
  fdcId: 170886
  footprint: milk
  density: 1.04
  weights: { tub: 500 }
  unit: g

fat-free-yoghurt:
  name: fat-free yoghurt
  aliases: [nonfat yogurt, fat-free yogurt]
  aisle: chilled
  links: [milk, yoghurt]
  animal: [product]
  usda: '01118'
  fdcId: 170887
  footprint: milk
  density: 1.04
  weights: { tub: 500 }
  unit: g

greek-yoghurt:
  name: Greek yoghurt
  aliases: [Greek yogurt, Greek-style yoghurt, Greek-style yogurt, plain Greek yogurt, strained yoghurt]
  aisle: chilled
  links: [milk, yoghurt]
  animal: [product]
  usda: '01293'
  fdcId: 171304
  footprint: milk
  density: 1.04
  weights: { tub: 500 }
  unit: g

low-fat-greek-yoghurt:
  name: low-fat Greek yoghurt
  aliases: [low-fat Greek yogurt]
  aisle: chilled
  links: [milk, yoghurt, greek-yoghurt]
  animal: [product]
  usda: '01287'
  fdcId: 170903
  footprint: milk
  density: 1.04
  weights: { tub: 500 }
  unit: g

fat-free-greek-yoghurt:
  name: fat-free Greek yoghurt
  aliases: [nonfat Greek yogurt, fat-free Greek yogurt, 0% Greek yoghurt]
  aisle: chilled
  links: [milk, yoghurt, greek-yoghurt]
  animal: [product]
  usda: '01256'
  fdcId: 170894
  footprint: milk
  density: 1.04
  weights: { tub: 500 }
  unit: g

skyr:
  name: skyr
  aliases: [Icelandic yoghurt]
  aisle: chilled
  links: [milk, yoghurt]
  animal: [product]
  estimate: { '01256': 1 }
  footprint: milk
  density: 1.04
  weights: { tub: 450 }
  unit: g

vanilla-yoghurt:
  name: vanilla yoghurt
  aliases: [vanilla yogurt]
  aisle: chilled
  links: [milk, yoghurt, vanilla]
  animal: [product]
  usda: '01119'
  fdcId: 170888
  footprint: milk
  density: 1.04
  unit: g

fruit-yoghurt:
  name: fruit yoghurt
  aliases: [fruit yogurt]
  aisle: chilled
  links: [milk, yoghurt]
  animal: [product]
  usda: '01121'
  fdcId: 171285
  footprint: milk
  density: 1.04
  unit: g

labneh:
  name: labneh
  aliases: [labne, labna, lebneh]
  aisle: chilled
  links: [milk, yoghurt]
  animal: [product]
  estimate: { '01293': 0.8, '01017': 0.19, '02047': 0.005 }
  footprint: milk
  density: 1.04
  unit: g

custard:
  name: custard
  aliases: [ready-made custard, crème anglaise, vanilla custard, crème pâtissière, pastry cream]
  aisle: chilled
  links: [milk, egg, vanilla]
  animal: [product]
  estimate: { '01211': 0.78, '01125': 0.08, '19335': 0.11, '20027': 0.03 }
  footprint: milk
  density: 1.08
  weights: { carton: 500, can: 400 }
  unit: g

dulce-de-leche:
  name: dulce de leche
  aliases: [cajeta, Carnation caramel, tinned caramel, arequipe, doce de leite, manjar]
  aisle: baking
  links: [milk]
  animal: [product]
  usda: '01225'
  fdcId: 173461
  footprint: milk
  density: 1.28
  weights: { can: 397, jar: 400 }
  unit: g

vanilla-ice-cream:
  name: vanilla ice cream
  aliases: [ice cream, gelato]
  aisle: frozen
  links: [milk, egg, cream, vanilla]
  animal: [product]
  usda: '19095'
  fdcId: 167575
  footprint: milk
  density: 0.56
  weights: { scoop: 66, tub: 500 }
  unit: g

chocolate-ice-cream:
  name: chocolate ice cream
  aisle: frozen
  links: [milk, egg, chocolate, soy, cream]
  animal: [product]
  usda: '19270'
  fdcId: 168809
  footprint: milk
  density: 0.56
  weights: { scoop: 66, tub: 500 }
  unit: g

frozen-yoghurt:
  name: frozen yoghurt
  aliases: [frozen yogurt]
  aisle: frozen
  links: [milk, yoghurt]
  animal: [product]
  usda: '19293'
  fdcId: 168815
  footprint: milk
  density: 0.61
  weights: { scoop: 70 }
  unit: g

whey-protein-powder:
  name: whey protein powder
  aliases: [whey protein, protein powder, casein]
  aisle: other
  links: [milk, soy, whey]
  animal: [product]
  usda: '14066'
  fdcId: 173180
  footprint: cheese
  density: 0.4
  weights: { scoop: 32 }
  unit: g

butter:
  name: butter
  aliases: [salted butter, Lurpak, Kerrygold, beurre noisette]
  aisle: chilled
  links: [milk]
  animal: [product]
  usda: '01001'
  fdcId: 173410
  footprint: cheese
  density: 0.96
  weights: { stick: 113, knob: 15, block: 250, package: 250, slice: 10 }
  unit: g

unsalted-butter:
  name: unsalted butter
  aliases: [sweet butter, butter unsalted]
  aisle: chilled
  links: [milk, butter]
  animal: [product]
  usda: '01145'
  fdcId: 173430
  footprint: cheese
  density: 0.96
  weights: { stick: 113, knob: 15, block: 250, package: 250 }
  unit: g

garlic-butter:
  name: garlic butter
  aisle: chilled
  links: [milk, butter, garlic]
  animal: [product]
  estimate: { '01001': 0.92, '11215': 0.08 }
  footprint: cheese
  density: 0.96
  weights: { knob: 15 }
  unit: g

ghee:
  name: ghee
  aliases: [clarified butter, desi ghee, niter kibbeh, smen]
  aisle: sauces
  links: [milk, butter]
  animal: [product]
  usda: '01003'
  fdcId: 173412
  footprint: cheese
  density: 0.87
  unit: tbsp

egg:
  name: egg
  plural: eggs
  aliases: [whole egg, hen's egg, free-range egg, egg wash, beaten egg, Egg Beaters, century egg]
  aisle: chilled
  animal: [product]
  usda: '01123'
  fdcId: 171287
  footprint: eggs
  density: 1.03
  weights: { each: 50 }
  unit: each

egg-white:
  name: egg white
  plural: egg whites
  aliases: [liquid egg white, albumen]
  aisle: chilled
  links: [egg]
  animal: [product]
  usda: '01124'
  fdcId: 172183
  footprint: eggs
  density: 1.03
  weights: { each: 33 }
  unit: each

egg-yolk:
  name: egg yolk
  plural: egg yolks
  aliases: [yolk]
  aisle: chilled
  links: [egg]
  animal: [product]
  usda: '01125'
  fdcId: 172184
  footprint: eggs
  density: 1.03
  weights: { each: 17 }
  unit: each

hard-boiled-egg:
  name: hard-boiled egg
  plural: hard-boiled eggs
  aliases: [boiled egg, hard-cooked egg]
  aisle: chilled
  links: [egg]
  animal: [product]
  usda: '01129'
  fdcId: 173424
  footprint: eggs
  density: 0.57
  weights: { each: 50 }
  unit: each

duck-egg:
  name: duck egg
  plural: duck eggs
  aisle: chilled
  links: [egg]
  animal: [product]
  usda: '01138'
  fdcId: 172189
  footprint: eggs
  density: 1.03
  weights: { each: 70 }
  unit: each

quail-egg:
  name: quail egg
  plural: quail eggs
  aisle: chilled
  links: [egg]
  animal: [product]
  usda: '01140'
  fdcId: 172191
  footprint: eggs
  density: 1.03
  weights: { each: 9 }
  unit: each
