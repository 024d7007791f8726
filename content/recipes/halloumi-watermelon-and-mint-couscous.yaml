title: Halloumi, watermelon and mint couscous
description: Hot, salty halloumi with cold watermelon, just as it is eaten in Cyprus.
tags: [lunch, dinner, cypriot, summer, salad]
minutes: 15
servings: 2
published: 2026-11-17
ingredients:
  - 110 g couscous
  - 150 ml water, boiling
  - 160 g halloumi, sliced
  - 1 tbsp extra-virgin-olive-oil
  - 1 lime
  - 350 g watermelon, cubed
  - 40 g rocket
  - 10 g mint, torn
steps:
  - text: Put the couscous in a bowl, pour over the water, cover and leave for 5 minutes, until absorbed.
    uses: [couscous, water]
    timer: { minutes: 5, label: Couscous }
  - text: Meanwhile, fry the halloumi in a dry non-stick pan over a medium-high heat for 2 minutes a side, until golden.
    uses: [halloumi]
    timer: { minutes: 2, label: Each side }
  - text: Fluff the couscous with the oil and the juice of the lime. Fold in the watermelon, rocket and mint and top with the halloumi.
    uses: [extra-virgin-olive-oil, lime, watermelon, rocket, mint]
