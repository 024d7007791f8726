title: Leek and potato soup with butter beans
description: Blended beans make this old favourite velvety, with toasted seeds for crunch.
tags: [lunch, dinner, irish, winter, spring, soup, one-pot, budget]
minutes: 30
servings: 2
published: 2026-06-11
ingredients:
  - 1.5 tbsp olive-oil
  - 2 leek, sliced
  - 300 g floury-potato, peeled and diced
  - 750 ml low-salt-gluten-free-vegetable-stock
  - 1 can butter-beans, drained and rinsed
  - 2 tbsp pumpkin-seeds
  - 5 g chives, snipped
  - 0.25 tsp black-pepper
steps:
  - text: Cook the leeks in the oil in a covered saucepan over a medium-low heat for 7 minutes, until soft. Set a spoonful aside.
    uses: [leek, olive-oil]
    timer: { minutes: 7, label: Leeks }
  - text: Add the potatoes, stock and beans and simmer for 13 minutes, until the potato falls apart.
    uses: [floury-potato, low-salt-gluten-free-vegetable-stock, butter-beans]
    timer: { minutes: 13, label: Soup }
  - text: Meanwhile, toast the pumpkin seeds in a dry pan over a medium heat for 2 minutes, until they pop.
    uses: [pumpkin-seeds]
  - text: Blend the soup briefly, until just smooth. Top with the reserved leeks, the seeds, chives and pepper.
    uses: [chives, black-pepper]
