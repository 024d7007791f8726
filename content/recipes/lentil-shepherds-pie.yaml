title: Lentil shepherd's pie
description: Savoury lentils and vegetables in a dark gravy, under a crisp-ridged blanket of mash.
tags: [dinner, british, autumn, winter, family, batch]
minutes: 75
servings: 4
published: 2026-07-27
ingredients:
  - 250 g green-lentils, rinsed
  - 1000 g floury-potato, peeled and cut into chunks
  - 4 tbsp olive-oil
  - 1 onion, chopped
  - 3 carrot, diced
  - 2 tbsp tomato-puree
  - 5 g thyme, leaves picked
  - 800 ml low-salt-gluten-free-vegetable-stock
  - 150 g frozen-peas
  - 1 tbsp balsamic-vinegar
  - 1 tsp salt
steps:
  - text: Soften the onion and carrots in a quarter of the oil over a medium heat for 6 minutes. Stir in the tomato purée and thyme.
    uses: [onion, carrot, olive-oil, tomato-puree, thyme]
    timer: { minutes: 6, label: Vegetables }
  - text: Add the lentils and stock. Simmer, half covered, for 28 minutes, until tender and still saucy.
    uses: [green-lentils, low-salt-gluten-free-vegetable-stock]
    timer: { minutes: 28, label: Lentils }
  - text: Meanwhile, heat the oven to 220°C (200°C fan). Boil the potatoes for about 15 minutes, until soft. Drain, keeping a splash of the water, and mash with that, the remaining oil and half the salt.
    uses: [floury-potato, olive-oil, salt]
    timer: { minutes: 15, label: Potatoes }
  - text: Stir the peas, vinegar and remaining salt into the lentils. Spread in a baking dish, cover with the mash and rough it up with a fork.
    uses: [frozen-peas, balsamic-vinegar, salt]
  - text: Bake for 22 minutes, until the ridges are golden and the edges bubble.
    timer: { minutes: 22, label: Pie }
