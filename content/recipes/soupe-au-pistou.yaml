title: Soupe au pistou
description: A Provençal garden in a bowl, with raw basil and garlic paste stirred in at the last moment.
tags: [lunch, dinner, french, summer, soup, one-pot]
minutes: 40
servings: 4
published: 2026-01-29
ingredients:
  - 5 tbsp olive-oil
  - 1 leek, sliced
  - 2 carrot, diced
  - 500 g waxy-potato, diced
  - 1400 ml water, just boiled
  - 1 tsp salt
  - 2 courgette, diced
  - 200 g green-beans, cut into short lengths
  - 2 can borlotti-beans, drained and rinsed
  - 50 g basil
  - 2 clove garlic
  - 1 tomato, chopped
steps:
  - text: Soften the leek and carrots in a little of the oil in a large pan over a medium heat for 4 minutes.
    uses: [leek, carrot, olive-oil]
    timer: { minutes: 4, label: Leek }
  - text: Add the potatoes, water and salt and boil gently for 7 minutes.
    uses: [waxy-potato, water, salt]
    timer: { minutes: 7, label: Potatoes }
  - text: Add the courgettes, green beans and borlotti beans and simmer for 9 minutes, until all are tender.
    uses: [courgette, green-beans, borlotti-beans]
    timer: { minutes: 9, label: Vegetables }
  - text: Meanwhile, pound or blend the basil, garlic, tomato and remaining oil to a paste. Stir a spoonful into each bowl of soup.
    uses: [basil, garlic, tomato, olive-oil]
