baking-powder:
  name: baking powder
  aliases: [double-acting baking powder]
  aisle: baking
  links: [wheat, corn]
  usda: '18370'
  fdcId: 172804
  footprint: maize
  staple: true
  density: 0.92
  weights: { sachet: 16 }
  unit: tsp

gluten-free-baking-powder:
  name: gluten-free baking powder
  aisle: baking
  links: [corn]
  usda: '18370'
  fdcId: 172804
  footprint: maize
  density: 0.92
  unit: tsp

bicarbonate-of-soda:
  name: bicarbonate of soda
  aliases: [baking soda, bicarb, sodium bicarbonate, bread soda]
  aisle: baking
  usda: '18372'
  fdcId: 175040
  staple: true
  density: 0.92
  unit: tsp

cream-of-tartar:
  name: cream of tartar
  aisle: baking
  usda: '18373'
  fdcId: 175041
  footprint: wine
  density: 0.6
  unit: tsp

yeast:
  name: dried yeast
  aliases: [yeast, active dry yeast, instant yeast, fast-action yeast, fast-action dried yeast, instant dried yeast, easy-bake yeast, dry yeast]
  aisle: baking
  usda: '18375'
  fdcId: 175043
  footprint: beet-sugar
  density: 0.62
  weights: { sachet: 7, package: 7 }
  unit: tsp

fresh-yeast:
  name: fresh yeast
  aliases: [compressed yeast, cake yeast]
  aisle: chilled
  links: [yeast]
  usda: '18374'
  fdcId: 175042
  footprint: beet-sugar
  density: 0.95
  weights: { cube: 42 }
  unit: g

nutritional-yeast:
  name: nutritional yeast
  aliases: [nutritional yeast flakes, nooch, yeast flakes]
  aisle: spices
  links: [yeast]
  estimate: { '18375': 1 }
  footprint: beet-sugar
  density: 0.33
  unit: tbsp

yeast-extract:
  name: yeast extract
  aliases: [Marmite, Vegemite]
  aisle: sauces
  links: [yeast, barley, wheat, oat, rye, celery]
  usda: '43406'
  fdcId: 167717
  footprint: barley
  density: 1.2
  unit: tsp

vanilla:
  name: vanilla
  aisle: baking
  usda: '02050'
  fdcId: 173471
  footprint: other-fruit
  density: 0.87
  unit: tsp

vanilla-extract:
  name: vanilla extract
  aliases: [pure vanilla extract, vanilla essence]
  aisle: baking
  links: [vanilla, alcohol]
  usda: '02050'
  fdcId: 173471
  footprint: other-fruit
  density: 0.87
  unit: tsp

vanilla-paste:
  name: vanilla paste
  aliases: [vanilla bean paste]
  aisle: baking
  links: [vanilla, sugar]
  estimate: { '02050': 0.45, '19335': 0.5 }
  footprint: other-fruit
  density: 1.2
  unit: tsp

vanilla-pod:
  name: vanilla pod
  plural: vanilla pods
  aliases: [vanilla bean]
  aisle: baking
  links: [vanilla]
  estimate: { '02050': 1 }
  footprint: other-fruit
  weights: { each: 3 }
  unit: each

almond-extract:
  name: almond extract
  aliases: [almond essence]
  aisle: baking
  links: [almond, alcohol]
  estimate: { '02050': 1 }
  footprint: other-fruit
  density: 0.87
  unit: tsp

peppermint-extract:
  name: peppermint extract
  aliases: [mint extract, peppermint essence]
  aisle: baking
  links: [alcohol, mint]
  estimate: { '02050': 1 }
  footprint: other-fruit
  density: 0.87
  unit: tsp

lemon-extract:
  name: lemon extract
  aliases: [lemon essence]
  aisle: baking
  links: [lemon, alcohol]
  estimate: { '02050': 1 }
  footprint: citrus
  density: 0.87
  unit: tsp

orange-extract:
  name: orange extract
  aliases: [orange essence]
  aisle: baking
  links: [orange, alcohol]
  estimate: { '02050': 1 }
  footprint: citrus
  density: 0.87
  unit: tsp

coconut-extract:
  name: coconut extract
  aliases: [coconut essence]
  aisle: baking
  links: [coconut, alcohol]
  estimate: { '02050': 1 }
  footprint: other-fruit
  density: 0.87
  unit: tsp

rose-water:
  name: rose water
  aliases: [rosewater]
  aisle: baking
  links: [rose]
  estimate: { '14411': 1 }
  footprint: other-fruit
  density: 1
  unit: tsp

orange-blossom-water:
  name: orange blossom water
  aliases: [orange flower water]
  aisle: baking
  links: [orange]
  estimate: { '14411': 1 }
  footprint: citrus
  density: 1
  unit: tsp

food-colouring:
  name: food colouring
  aliases: [food coloring, red food colouring, red food coloring, gel food colouring, food colouring paste, food colouring gel, cochineal, carmine]
  aisle: baking
  links: [insects, animal-additives]
  animal: [meat]
  estimate: { '14411': 1 }
  footprint: other-vegetables
  density: 1
  unit: tsp

gelatine:
  name: gelatine
  aliases: [gelatin, leaf gelatine, leaf gelatin, powdered gelatine, unflavored gelatin, gelatine leaves, aspic]
  aisle: baking
  links: [pork, beef, sulphites, animal-additives]
  animal: [meat]
  usda: '19177'
  fdcId: 169599
  footprint: pork
  density: 0.62
  weights: { sheet: 1.7, leaf: 1.7, each: 1.7, sachet: 7, package: 7 }
  unit: tsp

agar-agar:
  name: agar agar
  aliases: [agar, agar powder, agar flakes]
  aisle: baking
  links: [seaweed]
  usda: '11663'
  fdcId: 170090
  footprint: other-vegetables
  density: 0.5
  unit: tsp

pectin:
  name: pectin
  aliases: [fruit pectin, pectin powder]
  aisle: baking
  usda: '19310'
  fdcId: 168821
  footprint: apples
  density: 0.8
  weights: { sachet: 8, package: 50 }
  unit: tsp

xanthan-gum:
  name: xanthan gum
  aliases: [xanthan]
  aisle: baking
  estimate: { '42281': 1 }
  footprint: maize
  density: 0.6
  unit: tsp

lecithin:
  name: soya lecithin
  aliases: [lecithin, lecithin powder]
  aisle: baking
  links: [soy]
  usda: '04531'
  fdcId: 171426
  footprint: maize
  density: 0.6
  unit: tsp

guar-gum:
  name: guar gum
  aliases: [locust bean gum]
  aisle: baking
  usda: '42281'
  fdcId: 169045
  footprint: other-pulses
  density: 0.6
  unit: tsp

psyllium-husk:
  name: psyllium husk
  aliases: [psyllium, psyllium husk powder]
  aisle: baking
  estimate: { '42281': 1 }
  footprint: other-vegetables
  density: 0.35
  unit: tsp

custard-powder:
  name: custard powder
  aisle: baking
  links: [corn]
  estimate: { '20027': 0.98, '02047': 0.005 }
  footprint: maize
  density: 0.55
  unit: tbsp

egg-replacer:
  name: egg replacer
  aliases: [vegan egg replacer, egg replacement powder]
  aisle: baking
  links: [potato]
  estimate: { '20027': 0.85, '18370': 0.1 }
  footprint: potatoes
  density: 0.6
  unit: tsp

carob-powder:
  name: carob powder
  aliases: [carob flour, carob]
  aisle: baking
  usda: '16055'
  fdcId: 173755
  footprint: other-pulses
  plant: carob
  density: 0.44
  unit: tbsp

glycerine:
  name: glycerine
  aliases: [glycerin, vegetable glycerine]
  aisle: baking
  estimate: { '19350': 1 }
  footprint: rapeseed-oil
  density: 1.26
  unit: tsp
