title: Devilled mushrooms and tofu on toast
description: The country-house breakfast of hot mustard and cayenne, made with crisp tofu and chestnut mushrooms.
tags: [breakfast, lunch, british, autumn, winter]
minutes: 15
servings: 2
published: 2026-02-10
ingredients:
  - 260 g firm-tofu, torn into pieces
  - 250 g chestnut-mushroom, thickly sliced
  - 1 tbsp rapeseed-oil
  - 2 tsp english-mustard
  - 1 tbsp tomato-puree
  - 1 tbsp vegan-worcestershire-sauce
  - 0.25 tsp cayenne-pepper
  - 80 ml water
  - 3 slice sourdough-bread, halved
  - 5 g parsley, chopped
steps:
  - text: Heat the oil in a large frying pan over a high heat. Fry the tofu and mushrooms for 7 minutes, until well browned.
    uses: [rapeseed-oil, firm-tofu, chestnut-mushroom]
    timer: { minutes: 7, label: Mushrooms }
  - text: Meanwhile, mix the mustard, tomato purée, Worcestershire sauce, cayenne and water. Toast the bread.
    uses: [english-mustard, tomato-puree, vegan-worcestershire-sauce, cayenne-pepper, water, sourdough-bread]
  - text: Pour the sauce into the pan and bubble for 1 minute, until it clings.
  - text: Pile on to the toast and scatter with the parsley.
    uses: [parsley]
