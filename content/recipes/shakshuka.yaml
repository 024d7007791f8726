title: Shakshuka
description: Eggs poached in a smoky pepper and tomato sauce, with bread for mopping the pan.
tags: [breakfast, lunch, dinner, tunisian, spring, summer, autumn, winter, one-pot]
minutes: 30
servings: 2
published: 2026-06-04
ingredients:
  - 1 tbsp olive-oil
  - 1 onion, thinly sliced
  - 1 red-pepper, thinly sliced
  - 2 clove garlic, crushed
  - 1 tsp ground-cumin
  - 1 tsp smoked-paprika
  - 1 tbsp harissa
  - 1 can tinned-tomatoes
  - 4 egg
  - 50 g feta, crumbled
  - 10 g parsley, chopped
  - 2 slice crusty-bread
steps:
  - text: Heat the oil in a frying pan over a medium heat. Fry the onion and red pepper for 8 minutes, until soft.
    uses: [olive-oil, onion, red-pepper]
    timer: { minutes: 8, label: Vegetables }
  - text: Stir in the garlic, cumin and paprika for 1 minute. Add the harissa and tomatoes and simmer for 7 minutes, until a spoon leaves a trail.
    uses: [garlic, ground-cumin, smoked-paprika, harissa, tinned-tomatoes]
    timer: { minutes: 7, label: Sauce }
  - text: Make a hollow for each egg and crack it in. Cover and cook over a low heat for 6 minutes, until the whites are set and the yolks still wobble.
    uses: [egg]
    timer: { minutes: 6, label: Eggs }
  - text: Scatter with the feta and parsley and serve from the pan with the bread.
    uses: [feta, parsley, crusty-bread]
