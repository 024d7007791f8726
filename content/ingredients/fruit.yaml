lemon:
  name: lemon
  plural: lemons
  aliases: [unwaxed lemon, lemon wedge, lemon half, lemon slice, meyer lemon]
  aisle: produce
  links: [citrus]
  usda: '09150'
  fdcId: 167746
  footprint: citrus
  plant: lemon
  density: 0.9
  weights: { each: 58, wedge: 7, slice: 7 }
  unit: each

citrus:
  name: citrus fruit
  aliases: [citrus]
  aisle: produce
  family: true

lemon-juice:
  name: lemon juice
  aliases: [juice of lemon, fresh lemon juice]
  aisle: produce
  links: [lemon]
  usda: '09152'
  fdcId: 167747
  footprint: citrus
  plant: lemon
  density: 1.03
  weights: { each: 48 }
  unit: tbsp

lemon-zest:
  name: lemon zest
  aliases: [lemon rind, lemon peel, zest of lemon]
  aisle: produce
  links: [lemon]
  usda: '09156'
  fdcId: 167749
  footprint: citrus
  plant: lemon
  density: 0.4
  weights: { each: 6, strip: 1 }
  unit: tsp

lime:
  name: lime
  plural: limes
  aliases: [lime wedge, whole lime, key lime, lime slice]
  aisle: produce
  links: [citrus]
  usda: '09159'
  fdcId: 168155
  footprint: citrus
  plant: lime
  density: 0.9
  weights: { each: 55, wedge: 8, slice: 6 }
  unit: each

lime-juice:
  name: lime juice
  aliases: [juice of lime, fresh lime juice]
  aisle: produce
  links: [lime]
  usda: '09160'
  fdcId: 168156
  footprint: citrus
  plant: lime
  density: 1.02
  weights: { each: 35 }
  unit: tbsp

lime-zest:
  name: lime zest
  aliases: [lime rind, lime peel]
  aisle: produce
  links: [lime]
  estimate: { '09156': 1 }
  footprint: citrus
  plant: lime
  density: 0.4
  weights: { each: 4, strip: 1 }
  unit: tsp

orange:
  name: orange
  plural: oranges
  aliases: [navel orange, unwaxed orange, seville orange, orange segment]
  aisle: produce
  links: [citrus]
  usda: '09200'
  fdcId: 169097
  footprint: citrus
  plant: orange
  density: 0.76
  weights: { each: 140, slice: 15, wedge: 18 }
  unit: each

blood-orange:
  name: blood orange
  plural: blood oranges
  aisle: produce
  links: [orange]
  usda: '09200'
  fdcId: 169097
  footprint: citrus
  plant: orange
  density: 0.76
  weights: { each: 120 }
  unit: each

orange-juice:
  name: orange juice
  aliases: [fresh orange juice]
  aisle: drinks
  links: [orange]
  usda: '09206'
  fdcId: 169098
  footprint: citrus
  plant: orange
  density: 1.05
  weights: { each: 86 }
  unit: ml

orange-zest:
  name: orange zest
  aliases: [orange rind, orange peel, orange twist]
  aisle: produce
  links: [orange]
  usda: '09216'
  fdcId: 169103
  footprint: citrus
  plant: orange
  density: 0.4
  weights: { each: 10, strip: 2 }
  unit: tsp

clementine:
  name: clementine
  plural: clementines
  aliases: [easy peeler]
  aisle: produce
  links: [orange, mandarin]
  usda: '09218'
  fdcId: 169105
  footprint: citrus
  plant: mandarin
  density: 0.8
  weights: { each: 74 }
  unit: each

mandarin:
  name: mandarin
  plural: mandarins
  aliases: [satsuma, tangerine, mandarin orange]
  aisle: produce
  links: [orange]
  usda: '09218'
  fdcId: 169105
  footprint: citrus
  plant: mandarin
  density: 0.82
  weights: { each: 88 }
  unit: each

grapefruit:
  name: grapefruit
  aliases: [pink grapefruit, ruby grapefruit, red grapefruit]
  aisle: produce
  links: [citrus]
  usda: '09112'
  fdcId: 174673
  footprint: citrus
  plant: grapefruit
  density: 0.97
  weights: { each: 246 }
  unit: each

grapefruit-juice:
  name: grapefruit juice
  aisle: drinks
  links: [grapefruit]
  usda: '09404'
  fdcId: 167774
  footprint: citrus
  plant: grapefruit
  density: 1.04
  unit: ml

grapefruit-zest:
  name: grapefruit zest
  aliases: [grapefruit peel]
  aisle: produce
  links: [grapefruit]
  estimate: { '09216': 1 }
  footprint: citrus
  plant: grapefruit
  density: 0.4
  weights: { each: 14, strip: 2 }
  unit: tsp

pomelo:
  name: pomelo
  plural: pomelos
  aisle: produce
  links: [citrus]
  usda: '09295'
  fdcId: 167754
  footprint: citrus
  plant: pomelo
  density: 0.8
  weights: { each: 609 }
  unit: g

kumquat:
  name: kumquat
  plural: kumquats
  aisle: produce
  links: [citrus]
  usda: '09149'
  fdcId: 168154
  footprint: citrus
  plant: kumquat
  density: 0.65
  weights: { each: 19 }
  unit: g

yuzu-juice:
  name: yuzu juice
  aliases: [yuzu]
  aisle: sauces
  links: [citrus]
  estimate: { '09152': 1 }
  footprint: citrus
  plant: yuzu
  density: 1.03
  weights: { each: 20 }
  unit: tbsp

apple:
  name: apple
  plural: apples
  aliases: [eating apple, red apple, dessert apple, gala apple, fuji apple, braeburn apple, cox apple, honeycrisp apple, pink lady apple]
  aisle: produce
  usda: '09003'
  fdcId: 171688
  footprint: apples
  plant: apple
  density: 0.5
  weights: { each: 160, slice: 15 }
  unit: each

green-apple:
  name: green apple
  plural: green apples
  aliases: [granny smith apple, granny smith, tart apple]
  aisle: produce
  links: [apple]
  usda: '09003'
  fdcId: 171688
  footprint: apples
  plant: apple
  density: 0.46
  weights: { each: 167 }
  unit: each

cooking-apple:
  name: cooking apple
  plural: cooking apples
  aliases: [bramley apple, bramley, crab apple]
  aisle: produce
  links: [apple]
  estimate: { '09003': 1 }
  footprint: apples
  plant: apple
  density: 0.46
  weights: { each: 250 }
  unit: each

apple-juice:
  name: apple juice
  aliases: [cloudy apple juice, apple cider, sweet apple cider]
  aisle: drinks
  links: [apple]
  usda: '09016'
  fdcId: 173933
  footprint: apples
  plant: apple
  density: 1.05
  unit: ml

apple-sauce:
  name: apple sauce
  aliases: [applesauce, apple puree, unsweetened applesauce]
  aisle: tins
  links: [apple]
  usda: '09019'
  fdcId: 171695
  footprint: apples
  plant: apple
  density: 1.03
  weights: { jar: 270 }
  unit: g

pear:
  name: pear
  plural: pears
  aliases: [conference pear, dessert pear, bosc pear, anjou pear, bartlett pear, comice pear, williams pear]
  aisle: produce
  usda: '09252'
  fdcId: 169118
  footprint: apples
  plant: pear
  density: 0.59
  weights: { each: 170 }
  unit: each

asian-pear:
  name: Asian pear
  plural: Asian pears
  aliases: [nashi pear, nashi]
  aisle: produce
  links: [pear]
  usda: '09340'
  fdcId: 168177
  footprint: apples
  plant: pear
  density: 0.59
  weights: { each: 200 }
  unit: each

quince:
  name: quince
  plural: quinces
  aisle: produce
  usda: '09296'
  fdcId: 168163
  footprint: apples
  plant: quince
  density: 0.6
  weights: { each: 200 }
  unit: each

banana:
  name: banana
  plural: bananas
  aliases: [ripe banana, frozen banana]
  aisle: produce
  usda: '09040'
  fdcId: 173944
  footprint: bananas
  plant: banana
  density: 0.8
  weights: { each: 118 }
  unit: each

plantain:
  name: plantain
  plural: plantains
  aliases: [green plantain, ripe plantain]
  aisle: produce
  usda: '09277'
  fdcId: 169130
  footprint: bananas
  plant: plantain
  density: 0.63
  weights: { each: 179 }
  unit: each

strawberry:
  name: strawberry
  plural: strawberries
  aisle: produce
  links: [berries]
  usda: '09316'
  fdcId: 167762
  footprint: berries-and-grapes
  plant: strawberry
  density: 0.64
  weights: { each: 12, handful: 75, package: 400, punnet: 400 }
  unit: g

raspberry:
  name: raspberry
  plural: raspberries
  aisle: produce
  links: [berries]
  usda: '09302'
  fdcId: 167755
  footprint: berries-and-grapes
  plant: raspberry
  density: 0.52
  weights: { each: 3, handful: 50, package: 150, punnet: 150 }
  unit: g

blueberry:
  name: blueberry
  plural: blueberries
  aliases: [bilberry]
  aisle: produce
  links: [berries]
  usda: '09050'
  fdcId: 171711
  footprint: berries-and-grapes
  plant: blueberry
  density: 0.63
  weights: { each: 1.4, handful: 50, package: 150, punnet: 150 }
  unit: g

blackberry:
  name: blackberry
  plural: blackberries
  aliases: [bramble]
  aisle: produce
  links: [berries]
  usda: '09042'
  fdcId: 173946
  footprint: berries-and-grapes
  plant: blackberry
  density: 0.61
  weights: { each: 5, handful: 55, package: 150, punnet: 150 }
  unit: g

mixed-berries:
  name: mixed berries
  aliases: [summer berries, mixed berry]
  aisle: produce
  links: [strawberry, raspberry, blueberry, blackberry]
  estimate: { '09316': 0.25, '09302': 0.25, '09050': 0.25, '09042': 0.25 }
  footprint: berries-and-grapes
  plant: mixed berries
  density: 0.6
  weights: { handful: 55 }
  unit: g

berries:
  name: berries
  aisle: produce
  family: true

cranberry:
  name: cranberry
  plural: cranberries
  aliases: [fresh cranberry, frozen cranberry]
  aisle: produce
  links: [berries]
  usda: '09078'
  fdcId: 171722
  footprint: berries-and-grapes
  plant: cranberry
  density: 0.42
  weights: { handful: 40, bag: 340 }
  unit: g

lingonberry:
  name: lingonberry
  plural: lingonberries
  aisle: produce
  links: [berries]
  estimate: { '09078': 1 }
  footprint: berries-and-grapes
  plant: lingonberry
  density: 0.55
  weights: { handful: 45 }
  unit: g

blackcurrant:
  name: blackcurrant
  plural: blackcurrants
  aliases: [black currant, blackcurrant puree]
  aisle: produce
  links: [berries]
  usda: '09083'
  fdcId: 173963
  footprint: berries-and-grapes
  plant: blackcurrant
  density: 0.47
  weights: { handful: 45 }
  unit: g

redcurrant:
  name: redcurrant
  plural: redcurrants
  aliases: [red currant, white currant]
  aisle: produce
  links: [berries]
  usda: '09084'
  fdcId: 173964
  footprint: berries-and-grapes
  plant: redcurrant
  density: 0.47
  weights: { handful: 45, sprig: 6, punnet: 150 }
  unit: g

gooseberry:
  name: gooseberry
  plural: gooseberries
  aisle: produce
  links: [berries]
  usda: '09107'
  fdcId: 173030
  footprint: berries-and-grapes
  plant: gooseberry
  density: 0.63
  weights: { each: 5 }
  unit: g

loganberry:
  name: loganberry
  plural: loganberries
  aliases: [tayberry]
  aisle: produce
  links: [berries]
  usda: '09167'
  fdcId: 169088
  footprint: berries-and-grapes
  plant: loganberry
  density: 0.62
  weights: { each: 5 }
  unit: g

mulberry:
  name: mulberry
  plural: mulberries
  aisle: produce
  links: [berries]
  usda: '09190'
  fdcId: 169913
  footprint: berries-and-grapes
  plant: mulberry
  density: 0.59
  weights: { each: 1.5 }
  unit: g

elderberry:
  name: elderberry
  plural: elderberries
  aisle: produce
  links: [berries]
  usda: '09088'
  fdcId: 171727
  footprint: berries-and-grapes
  plant: elder
  density: 0.61
  unit: g

grape:
  name: grape
  plural: grapes
  aliases: [red grape, green grape, black grape, seedless grape, white grape]
  aisle: produce
  usda: '09132'
  fdcId: 174683
  footprint: berries-and-grapes
  plant: grape
  density: 0.64
  weights: { each: 4.9, handful: 70, bunch: 400 }
  unit: g

grape-juice:
  name: grape juice
  aisle: drinks
  links: [grape, sulphites]
  usda: '09135'
  fdcId: 173042
  footprint: berries-and-grapes
  plant: grape
  density: 1.07
  unit: ml

cranberry-juice:
  name: cranberry juice
  aliases: [cranberry juice cocktail]
  aisle: drinks
  links: [cranberry]
  usda: '14242'
  fdcId: 171903
  footprint: berries-and-grapes
  plant: cranberry
  density: 1.07
  unit: ml

avocado:
  name: avocado
  plural: avocados
  aliases: [hass avocado, avocado pear]
  aisle: produce
  usda: '09037'
  fdcId: 171705
  footprint: other-fruit
  plant: avocado
  density: 0.63
  weights: { each: 140, slice: 15 }
  unit: each

cherry:
  name: cherry
  plural: cherries
  aliases: [sweet cherry, black cherry]
  aisle: produce
  links: [stone-fruit]
  usda: '09070'
  fdcId: 171719
  footprint: other-fruit
  plant: cherry
  density: 0.65
  weights: { each: 8.2, handful: 70 }
  unit: g

sour-cherry:
  name: sour cherry
  plural: sour cherries
  aliases: [morello cherry, tart cherry]
  aisle: produce
  links: [cherry]
  usda: '09063'
  fdcId: 173954
  footprint: other-fruit
  plant: cherry
  density: 0.65
  weights: { each: 5 }
  unit: g

peach:
  name: peach
  plural: peaches
  aliases: [white peach, yellow peach, flat peach, peach half]
  aisle: produce
  links: [stone-fruit]
  usda: '09236'
  fdcId: 169928
  footprint: other-fruit
  plant: peach
  density: 0.65
  weights: { each: 150 }
  unit: each

nectarine:
  name: nectarine
  plural: nectarines
  aisle: produce
  links: [peach]
  usda: '09191'
  fdcId: 169914
  footprint: other-fruit
  plant: peach
  density: 0.6
  weights: { each: 142 }
  unit: each

apricot:
  name: apricot
  plural: apricots
  aisle: produce
  links: [stone-fruit]
  usda: '09021'
  fdcId: 171697
  footprint: other-fruit
  plant: apricot
  density: 0.68
  weights: { each: 35 }
  unit: each

plum:
  name: plum
  plural: plums
  aliases: [greengage, damson, victoria plum]
  aisle: produce
  links: [stone-fruit]
  usda: '09279'
  fdcId: 169949
  footprint: other-fruit
  plant: plum
  density: 0.7
  weights: { each: 66 }
  unit: each

stone-fruit:
  name: stone fruit
  aisle: produce
  family: true

fig:
  name: fig
  plural: figs
  aliases: [fresh fig, black fig, green fig]
  aisle: produce
  usda: '09089'
  fdcId: 173021
  footprint: other-fruit
  plant: fig
  density: 0.65
  weights: { each: 50 }
  unit: each

mango:
  name: mango
  plural: mangoes
  aliases: [honey mango, alphonso mango, ripe mango]
  aisle: produce
  usda: '09176'
  fdcId: 169910
  footprint: other-fruit
  plant: mango
  density: 0.7
  weights: { each: 250 }
  unit: each

green-mango:
  name: green mango
  plural: green mangoes
  aliases: [unripe mango, raw mango]
  aisle: produce
  links: [mango]
  estimate: { '09176': 1 }
  footprint: other-fruit
  plant: mango
  density: 0.6
  weights: { each: 220 }
  unit: each

mango-pulp:
  name: mango pulp
  aliases: [mango puree]
  aisle: tins
  links: [mango]
  estimate: { '09176': 0.92, '19335': 0.08 }
  footprint: other-fruit
  plant: mango
  density: 1.05
  weights: { can: 850 }
  unit: g

pineapple:
  name: pineapple
  aliases: [fresh pineapple, pineapple chunk]
  aisle: produce
  usda: '09266'
  fdcId: 169124
  footprint: other-fruit
  plant: pineapple
  density: 0.7
  weights: { each: 905, slice: 84 }
  unit: g

pineapple-juice:
  name: pineapple juice
  aisle: drinks
  links: [pineapple]
  usda: '09273'
  fdcId: 169947
  footprint: other-fruit
  plant: pineapple
  density: 1.06
  unit: ml

papaya:
  name: papaya
  plural: papayas
  aliases: [pawpaw]
  aisle: produce
  usda: '09226'
  fdcId: 169926
  footprint: other-fruit
  plant: papaya
  density: 0.61
  weights: { each: 300 }
  unit: g

green-papaya:
  name: green papaya
  aliases: [unripe papaya]
  aisle: produce
  links: [papaya]
  estimate: { '09226': 0.4, '11149': 0.6 }
  footprint: other-fruit
  plant: papaya
  density: 0.5
  weights: { each: 600 }
  unit: g

kiwi:
  name: kiwi
  plural: kiwis
  aliases: [kiwi fruit, kiwifruit]
  aisle: produce
  usda: '09148'
  fdcId: 168153
  footprint: other-fruit
  plant: kiwi
  density: 0.76
  weights: { each: 69 }
  unit: each

passion-fruit:
  name: passion fruit
  aliases: [passionfruit, passion fruit pulp]
  aisle: produce
  usda: '09231'
  fdcId: 169108
  footprint: other-fruit
  plant: passion fruit
  density: 1
  weights: { each: 18 }
  unit: each

pomegranate:
  name: pomegranate
  plural: pomegranates
  aisle: produce
  usda: '09286'
  fdcId: 169134
  footprint: other-fruit
  plant: pomegranate
  density: 0.74
  weights: { each: 170 }
  unit: each

pomegranate-seeds:
  name: pomegranate seeds
  aliases: [pomegranate aril]
  aisle: produce
  links: [pomegranate]
  usda: '09286'
  fdcId: 169134
  footprint: other-fruit
  plant: pomegranate
  density: 0.74
  weights: { handful: 40 }
  unit: g

pomegranate-juice:
  name: pomegranate juice
  aisle: drinks
  links: [pomegranate]
  usda: '09442'
  fdcId: 167787
  footprint: other-fruit
  plant: pomegranate
  density: 1.05
  unit: ml

melon:
  name: melon
  plural: melons
  aliases: [honeydew, honeydew melon, galia melon]
  aisle: produce
  usda: '09184'
  fdcId: 169911
  footprint: other-fruit
  plant: melon
  density: 0.72
  weights: { each: 1000, wedge: 125, slice: 125 }
  unit: g

cantaloupe:
  name: cantaloupe
  aliases: [cantaloupe melon, rockmelon, charentais melon]
  aisle: produce
  links: [melon]
  usda: '09181'
  fdcId: 169092
  footprint: other-fruit
  plant: melon
  density: 0.68
  weights: { each: 552, wedge: 69, slice: 69 }
  unit: g

watermelon:
  name: watermelon
  aisle: produce
  links: [melon]
  usda: '09326'
  fdcId: 167765
  footprint: other-fruit
  plant: watermelon
  density: 0.64
  weights: { each: 3000, wedge: 286, slice: 286 }
  unit: g

rhubarb:
  name: rhubarb
  aliases: [forced rhubarb]
  aisle: produce
  usda: '09307'
  fdcId: 167758
  footprint: other-fruit
  plant: rhubarb
  density: 0.52
  weights: { each: 51, stalk: 51, stick: 51 }
  unit: g

persimmon:
  name: persimmon
  plural: persimmons
  aliases: [sharon fruit, kaki]
  aisle: produce
  usda: '09263'
  fdcId: 169941
  footprint: other-fruit
  plant: persimmon
  density: 0.7
  weights: { each: 168 }
  unit: each

lychee:
  name: lychee
  plural: lychees
  aliases: [litchi]
  aisle: produce
  usda: '09164'
  fdcId: 169086
  footprint: other-fruit
  plant: lychee
  density: 0.8
  weights: { each: 9.6 }
  unit: g

guava:
  name: guava
  plural: guavas
  aisle: produce
  usda: '09139'
  fdcId: 173044
  footprint: other-fruit
  plant: guava
  density: 0.7
  weights: { each: 55 }
  unit: each

star-fruit:
  name: star fruit
  aliases: [carambola, starfruit]
  aisle: produce
  usda: '09060'
  fdcId: 171715
  footprint: other-fruit
  plant: star fruit
  density: 0.56
  weights: { each: 91 }
  unit: each

physalis:
  name: physalis
  aliases: [cape gooseberry]
  aisle: produce
  links: [nightshades]
  usda: '09138'
  fdcId: 173043
  footprint: other-fruit
  plant: physalis
  density: 0.59
  weights: { each: 5 }
  unit: g

dragon-fruit:
  name: dragon fruit
  aliases: [pitaya]
  aisle: produce
  estimate: { '09148': 0.9 }
  footprint: other-fruit
  plant: dragon fruit
  density: 0.75
  weights: { each: 250 }
  unit: each

tamarind:
  name: tamarind
  aliases: [tamarind pulp, tamarind block]
  aisle: sauces
  usda: '09322'
  fdcId: 167763
  footprint: other-fruit
  plant: tamarind
  density: 1.1
  weights: { each: 2, block: 200 }
  unit: g

tamarind-paste:
  name: tamarind paste
  aliases: [tamarind puree]
  aisle: sauces
  links: [tamarind]
  estimate: { '09322': 0.5 }
  footprint: other-fruit
  plant: tamarind
  density: 1.1
  unit: tbsp

tamarind-concentrate:
  name: tamarind concentrate
  aisle: sauces
  links: [tamarind]
  estimate: { '09322': 1 }
  footprint: other-fruit
  plant: tamarind
  density: 1.3
  unit: tsp

carrot-juice:
  name: carrot juice
  aisle: drinks
  links: [carrot]
  usda: '11655'
  fdcId: 170491
  footprint: root-vegetables
  plant: carrot
  density: 1
  unit: ml

ginger-juice:
  name: ginger juice
  aisle: drinks
  links: [ginger]
  estimate: { '11216': 0.5 }
  footprint: root-vegetables
  plant: ginger
  density: 1
  unit: tsp
