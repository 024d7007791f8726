title: Pasta e ceci
description: Rome's thick, rosemary-scented bowl of pasta and chickpeas, halfway between a soup and a stew.
tags: [lunch, dinner, italian, spring, summer, autumn, winter, pasta, one-pot, budget]
minutes: 30
servings: 2
published: 2026-06-07
ingredients:
  - 2 tbsp olive-oil
  - 1 onion, finely chopped
  - 2 clove garlic, chopped
  - 3 g rosemary, leaves chopped
  - 2 tbsp tomato-puree
  - 1 can chickpea, drained and rinsed
  - 130 g ditalini
  - 700 ml water
  - 0.5 tsp salt
  - 0.25 tsp black-pepper
steps:
  - text: Soften the onion in the oil in a saucepan over a medium heat for 5 minutes.
    uses: [onion, olive-oil]
    timer: { minutes: 5, label: Onion }
  - text: Add the garlic, rosemary and tomato purée and stir for 1 minute, until the oil turns orange.
    uses: [garlic, rosemary, tomato-puree]
  - text: Add the chickpeas and crush about a third of them. Pour in the water, add the salt and bring to the boil.
    uses: [chickpea, water, salt]
  - text: Add the ditalini and simmer for 11 minutes, stirring often, until the pasta is tender and the broth is thick.
    uses: [ditalini]
    timer: { minutes: 11, label: Pasta }
  - text: Ladle into bowls and finish with the pepper.
    uses: [black-pepper]
