title: Maple tempeh and potato skillet
description: A diner-style fry-up of crisp potatoes, kale and smoky-sweet tempeh.
tags: [breakfast, lunch, american, autumn, winter]
minutes: 25
servings: 2
published: 2026-08-26
ingredients:
  - 350 g waxy-potato, cut into 1.5 cm cubes
  - 1.5 tbsp vegetable-oil
  - 250 g tempeh, diced
  - 80 g kale, shredded
  - 1.5 tbsp tamari
  - 1 tbsp maple-syrup
  - 1 tsp smoked-paprika
  - 2 spring-onion, sliced
steps:
  - text: Boil the potatoes for 5 minutes, until almost tender. Drain and let them steam dry.
    uses: [waxy-potato]
    timer: { minutes: 5, label: Potatoes }
  - text: Heat the oil in a large frying pan over a medium-high heat. Fry the potatoes and tempeh for 9 minutes, turning now and then, until crisp.
    uses: [vegetable-oil, tempeh]
    timer: { minutes: 9, label: Fry }
  - text: Add the kale and toss for 2 minutes, until wilted.
    uses: [kale]
    timer: { minutes: 2, label: Kale }
  - text: Pour in the tamari and maple syrup, add the paprika and toss until glazed. Scatter with the spring onions.
    uses: [tamari, maple-syrup, smoked-paprika, spring-onion]
