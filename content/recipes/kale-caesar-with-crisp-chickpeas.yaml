title: Kale Caesar with crisp chickpeas
description: Tender kale in a garlicky tahini and caper dressing, with hot croutons from the pan.
tags: [lunch, dinner, american, autumn, winter, salad]
minutes: 20
servings: 2
published: 2026-09-10
ingredients:
  - 2 tbsp olive-oil
  - 1 can chickpea, drained and dried
  - 2 slice sourdough-bread, torn
  - 2.5 tbsp tahini
  - 1 tbsp capers, finely chopped
  - 1 tsp dijon-mustard
  - 1 clove garlic, crushed
  - 50 ml water
  - 3 tbsp nutritional-yeast
  - 0.5 lemon
  - 180 g kale, stalks removed, shredded
steps:
  - text: Heat the oil in a large frying pan over a medium-high heat. Fry the chickpeas for 5 minutes, until they start to pop.
    uses: [olive-oil, chickpea]
    timer: { minutes: 5, label: Chickpeas }
  - text: Add the bread and toss for 4 minutes, until golden.
    uses: [sourdough-bread]
    timer: { minutes: 4, label: Croutons }
  - text: Whisk the tahini, capers, mustard, garlic, water and half the nutritional yeast with the juice of the lemon.
    uses: [tahini, capers, dijon-mustard, garlic, water, nutritional-yeast, lemon]
  - text: Rub the dressing into the kale for 1 minute, until it softens. Top with the chickpeas, croutons and remaining nutritional yeast.
    uses: [kale, nutritional-yeast]
