title: Ukrainian borscht with white beans
description: A deep red, sweet and sour soup with enough beetroot, cabbage and beans to stand a spoon in.
tags: [lunch, dinner, ukrainian, autumn, winter, soup, batch, budget]
minutes: 60
servings: 4
published: 2026-04-29
ingredients:
  - 3 tbsp sunflower-oil
  - 1 onion, chopped
  - 2 carrot, grated
  - 450 g beetroot, peeled and cut into matchsticks
  - 3 tbsp tomato-puree
  - 1500 ml low-salt-vegetable-stock
  - 400 g potato, peeled and cubed
  - 300 g white-cabbage, shredded
  - 2 can cannellini-beans, drained and rinsed
  - 3 clove garlic, crushed
  - 2 tbsp red-wine-vinegar
  - 15 g dill, chopped
  - 4 slice rye-bread
steps:
  - text: Cook the onion, carrots and beetroot in the oil in a large pan over a medium heat for 10 minutes, until softening. Stir in the tomato purée.
    uses: [onion, carrot, beetroot, sunflower-oil, tomato-puree]
    timer: { minutes: 10, label: Vegetables }
  - text: Add the stock and potatoes, bring to the boil and simmer for 10 minutes.
    uses: [low-salt-vegetable-stock, potato]
    timer: { minutes: 10, label: Potatoes }
  - text: Add the cabbage and beans and simmer for 12 minutes more, until everything is tender.
    uses: [white-cabbage, cannellini-beans]
    timer: { minutes: 12, label: Cabbage }
  - text: Off the heat, stir in the garlic, vinegar and half the dill. Cover and rest for 5 minutes.
    uses: [garlic, red-wine-vinegar, dill]
    timer: { minutes: 5, label: Rest }
  - text: Scatter with the remaining dill and serve with the rye bread.
    uses: [dill, rye-bread]
