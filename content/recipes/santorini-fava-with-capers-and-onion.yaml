title: Santorini fava with capers and onion
description: Yellow split peas whipped to a warm purée, with sharp toppings and pitta for dipping.
tags: [lunch, dinner, greek, spring, summer, autumn, winter, budget]
minutes: 60
servings: 4
published: 2026-05-23
ingredients:
  - 300 g yellow-split-peas, rinsed
  - 1000 ml water
  - 1 bay-leaf
  - 2 clove garlic
  - 2 red-onion, thinly sliced
  - 1 lemon
  - 0.5 tsp salt
  - 5 tbsp extra-virgin-olive-oil
  - 2 tbsp capers
  - 1 tsp dried-oregano
  - 4 pitta
  - 300 g cherry-tomato, halved
steps:
  - text: Bring the split peas and water to the boil and skim. Add the bay leaf, garlic and half the onion.
    uses: [yellow-split-peas, water, bay-leaf, garlic, red-onion]
  - text: Simmer, half covered, over a low heat for 45 minutes, stirring now and then, until the peas collapse and most of the liquid has gone.
    timer: { minutes: 45, label: Split peas }
  - text: Meanwhile, soak the remaining onion in the juice of the lemon.
    uses: [red-onion, lemon]
  - text: Remove the bay leaf. Blend the peas with the salt and half the oil until smooth.
    uses: [salt, extra-virgin-olive-oil]
  - text: Top with the lemony onion, capers, oregano and remaining oil. Warm the pittas and serve alongside with the tomatoes.
    uses: [red-onion, capers, dried-oregano, extra-virgin-olive-oil, pitta, cherry-tomato]
