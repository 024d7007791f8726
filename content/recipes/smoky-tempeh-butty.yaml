title: Smoky tempeh butty
description: Thin rashers of tempeh with a sticky, smoky glaze, pressed between soft bread with tomato.
tags: [breakfast, lunch, british, spring, summer, autumn, winter]
minutes: 15
servings: 2
published: 2026-11-26
ingredients:
  - 220 g tempeh, thinly sliced
  - 1 tbsp rapeseed-oil
  - 1 tbsp soy-sauce
  - 1 tbsp maple-syrup
  - 1 tsp smoked-paprika
  - 30 ml water
  - 4 slice wholemeal-bread
  - 1 tomato, sliced
  - 30 g watercress
steps:
  - text: Mix the soy sauce, maple syrup, paprika and water in a cup.
    uses: [soy-sauce, maple-syrup, smoked-paprika, water]
  - text: Fry the tempeh in the oil over a medium-high heat for 3 minutes a side, until crisp at the edges.
    uses: [tempeh, rapeseed-oil]
    timer: { minutes: 3, label: Each side }
  - text: Pour in the glaze and turn the slices for 1 minute, until sticky.
  - text: Sandwich between the slices of bread with the tomato and watercress.
    uses: [wholemeal-bread, tomato, watercress]
