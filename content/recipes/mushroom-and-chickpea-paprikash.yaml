title: Mushroom and chickpea paprikash
description: Browned mushrooms in a creamy, rust-coloured paprika sauce, spooned over rice.
tags: [lunch, dinner, hungarian, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-10-11
ingredients:
  - 100 g long-grain-rice
  - 1 tbsp sunflower-oil
  - 1 onion, thinly sliced
  - 350 g mushroom, thickly sliced
  - 4 tsp paprika
  - 1 tbsp tomato-puree
  - 200 ml gluten-free-vegetable-stock
  - 0.5 can chickpea, drained and rinsed
  - 90 ml soy-cream
  - 0.25 tsp salt
  - 5 g dill
steps:
  - text: Boil the rice in plenty of water for about 12 minutes, until tender, then drain.
    uses: [long-grain-rice]
    timer: { minutes: 12, label: Rice }
  - text: Meanwhile, fry the onion and mushrooms in the oil over a high heat for 7 minutes, until browned.
    uses: [onion, mushroom, sunflower-oil]
    timer: { minutes: 7, label: Mushrooms }
  - text: Turn the heat to low and stir in the paprika and tomato purée. Add the stock, chickpeas and salt and simmer for 5 minutes.
    uses: [paprika, tomato-puree, gluten-free-vegetable-stock, chickpea, salt]
    timer: { minutes: 5, label: Sauce }
  - text: Stir in the soya cream and warm through. Serve on the rice with the dill.
    uses: [soy-cream, dill]
