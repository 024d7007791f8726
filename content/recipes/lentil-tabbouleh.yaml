title: Lentil tabbouleh
description: More parsley than grain, as it should be, with lentils to make it a meal.
tags: [lunch, dinner, lebanese, spring, summer, salad, lunchbox]
minutes: 20
servings: 2
published: 2026-03-06
ingredients:
  - 80 g bulgur, fine
  - 110 ml water, boiling
  - 90 g parsley
  - 20 g mint
  - 3 spring-onion
  - 3 tomato
  - 2 tbsp extra-virgin-olive-oil
  - 0.25 tsp ground-allspice
  - 0.5 tsp salt
  - 1 lemon
  - 1 can tinned-lentils, drained and rinsed
steps:
  - text: Put the bulgur in a large bowl and pour over the water. Cover and leave for 12 minutes, until tender.
    uses: [bulgur, water]
    timer: { minutes: 12, label: Bulgur }
  - text: Meanwhile, slice the parsley, mint and spring onions as finely as you can, and dice the tomatoes.
    uses: [parsley, mint, spring-onion, tomato]
  - text: Fluff the bulgur with the oil, allspice, salt and the juice of the lemon. Fold in the lentils and everything you have chopped.
    uses: [extra-virgin-olive-oil, ground-allspice, salt, lemon, tinned-lentils]
