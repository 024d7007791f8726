title: Moroccan carrot and orange salad with lentils
description: A bright winter lunch of grated carrot, juicy orange and cumin on couscous.
tags: [lunch, dinner, moroccan, winter, spring, salad, lunchbox]
minutes: 15
servings: 2
published: 2026-05-28
ingredients:
  - 90 g wholewheat-couscous
  - 25 g raisins
  - 130 ml water, boiling
  - 2 tbsp extra-virgin-olive-oil
  - 1 tsp ground-cumin
  - 0.25 tsp ground-cinnamon
  - 0.25 tsp salt
  - 0.5 lemon
  - 3 carrot, coarsely grated
  - 1 can tinned-lentils, drained and rinsed
  - 1 orange, peeled and sliced
  - 10 g mint
  - 2 tbsp pumpkin-seeds
steps:
  - text: Put the couscous and raisins in a large bowl. Add the water, cover and leave for 6 minutes, until absorbed.
    uses: [wholewheat-couscous, raisins, water]
    timer: { minutes: 6, label: Couscous }
  - text: Meanwhile, whisk the oil with the cumin, cinnamon, salt and the juice of the lemon.
    uses: [extra-virgin-olive-oil, ground-cumin, ground-cinnamon, salt, lemon]
  - text: Fluff the couscous and toss with the dressing, carrots and lentils. Top with the orange, mint and pumpkin seeds.
    uses: [carrot, tinned-lentils, orange, mint, pumpkin-seeds]
