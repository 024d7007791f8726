title: Lemony lentil and chard soup
description: 'Adas bil hamod: a brothy lentil soup lifted by fried garlic, coriander and lots of lemon.'
tags: [lunch, dinner, lebanese, spring, autumn, soup, batch, budget]
minutes: 45
servings: 4
published: 2026-10-31
ingredients:
  - 3 tbsp olive-oil
  - 1 onion, chopped
  - 280 g green-lentils, rinsed
  - 1600 ml low-salt-gluten-free-vegetable-stock
  - 450 g potato, diced
  - 350 g chard, shredded
  - 0.25 tsp salt
  - 6 clove garlic, crushed
  - 30 g coriander, chopped
  - 2 lemon
steps:
  - text: Heat half the oil in a large pan over a medium heat. Fry the onion for 5 minutes, until soft.
    uses: [olive-oil, onion]
    timer: { minutes: 5, label: Onion }
  - text: Add the lentils and stock and simmer, half covered, for 15 minutes.
    uses: [green-lentils, low-salt-gluten-free-vegetable-stock]
    timer: { minutes: 15, label: Lentils }
  - text: Add the potatoes, chard and salt. Simmer for 14 minutes more, until the lentils and potatoes are tender.
    uses: [potato, chard, salt]
    timer: { minutes: 14, label: Vegetables }
  - text: Fry the garlic and coriander in the remaining oil over a medium heat for 1 minute. Stir into the soup with the juice of the lemons.
    uses: [garlic, coriander, olive-oil, lemon]
