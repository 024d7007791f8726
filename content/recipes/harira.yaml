title: Harira
description: Morocco's silky tomato, lentil and chickpea soup, served with dates and lemon.
tags: [lunch, dinner, moroccan, autumn, winter, soup, batch, budget]
minutes: 60
servings: 4
published: 2026-07-06
ingredients:
  - 3 tbsp olive-oil
  - 1 onion, finely chopped
  - 3 stalk celery, finely chopped
  - 2 tsp ground-ginger
  - 1 tsp ground-turmeric
  - 1 tsp ground-cinnamon
  - 500 g passata
  - 1400 ml low-salt-vegetable-stock
  - 160 g brown-lentils, rinsed
  - 1 can chickpea, drained and rinsed
  - 0.5 tsp salt
  - 30 g coriander, chopped
  - 80 g wheat-vermicelli, broken
  - 1 lemon, cut into wedges
  - 4 medjool-date
steps:
  - text: Heat the oil in a large pan over a medium heat. Fry the onion and celery for 6 minutes, until soft. Stir in the ginger, turmeric and cinnamon.
    uses: [olive-oil, onion, celery, ground-ginger, ground-turmeric, ground-cinnamon]
    timer: { minutes: 6, label: Vegetables }
  - text: Add the passata, stock, lentils, chickpeas, salt and half the coriander. Simmer, half covered, for 40 minutes, until the lentils are soft.
    uses: [passata, low-salt-vegetable-stock, brown-lentils, chickpea, salt, coriander]
    timer: { minutes: 40, label: Soup }
  - text: Add the vermicelli and stir for 4 minutes, until tender and the soup has thickened.
    uses: [wheat-vermicelli]
    timer: { minutes: 4, label: Vermicelli }
  - text: Stir in the remaining coriander. Serve with the lemon and dates.
    uses: [coriander, lemon, medjool-date]
