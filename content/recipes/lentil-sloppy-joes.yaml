title: Lentil sloppy joes
description: Sweet, tangy lentils spilling out of a toasted bun, with crunchy pickles.
tags: [lunch, dinner, american, spring, summer, autumn, winter, family, budget]
minutes: 20
servings: 2
published: 2026-07-22
ingredients:
  - 1 tbsp vegetable-oil
  - 0.5 onion, finely chopped
  - 0.5 green-pepper, finely chopped
  - 1.5 can tinned-lentils, drained
  - 220 g passata
  - 0.5 tbsp brown-sugar
  - 0.5 tbsp cider-vinegar
  - 2 tsp mustard
  - 1.5 tsp smoked-paprika
  - salt, to taste
  - 2 vegan-burger-bun
  - 40 g gherkin, sliced
  - 2 carrot, cut into sticks
steps:
  - text: Heat the oil in a frying pan over a medium-high heat. Fry the onion and green pepper for 5 minutes, until soft.
    uses: [vegetable-oil, onion, green-pepper]
    timer: { minutes: 5, label: Vegetables }
  - text: Add the lentils, passata, sugar, vinegar, mustard, paprika and salt. Simmer for 8 minutes, until thick enough to mound on a spoon.
    uses: [tinned-lentils, passata, brown-sugar, cider-vinegar, mustard, smoked-paprika, salt]
    timer: { minutes: 8, label: Lentils }
  - text: Toast the buns, heap in the lentils and add the gherkin. Serve with the carrots.
    uses: [vegan-burger-bun, gherkin, carrot]
