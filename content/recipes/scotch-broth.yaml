title: Scotch broth
description: Barley, split peas and roots, simmered into a soup that keeps the weather out.
tags: [lunch, dinner, scottish, winter, soup, one-pot, batch, budget]
minutes: 75
servings: 4
published: 2026-10-28
ingredients:
  - 3 tbsp rapeseed-oil
  - 2 leek, sliced
  - 3 carrot, diced
  - 350 g swede, peeled and diced
  - 160 g pearl-barley, rinsed
  - 160 g yellow-split-peas, rinsed
  - 1500 ml low-salt-vegetable-stock
  - 500 ml water
  - 150 g kale, shredded
  - 0.5 tsp salt
  - 0.5 tsp black-pepper
steps:
  - text: Soften the leeks, carrots and swede in the oil in a large pan over a medium heat for 5 minutes.
    uses: [leek, carrot, swede, rapeseed-oil]
    timer: { minutes: 5, label: Vegetables }
  - text: Add the barley, split peas, stock and water. Bring to the boil and skim off any froth.
    uses: [pearl-barley, yellow-split-peas, low-salt-vegetable-stock, water]
  - text: Simmer, half covered, for 50 minutes, stirring now and then, until the peas are soft and the barley is plump.
    timer: { minutes: 50, label: Broth }
  - text: Add the kale, salt and pepper and simmer for 5 minutes, until tender.
    uses: [kale, black-pepper, salt]
    timer: { minutes: 5, label: Kale }
