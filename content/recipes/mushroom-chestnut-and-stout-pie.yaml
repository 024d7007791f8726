title: Mushroom, chestnut and stout pie
description: Mushrooms and chestnuts in a dark gravy of vegan stout, under a puffed golden lid, for Sunday lunch.
tags: [dinner, irish, autumn, winter]
minutes: 80
servings: 4
published: 2026-09-19
ingredients:
  - 2 tbsp rapeseed-oil
  - 600 g chestnut-mushroom, quartered
  - 2 onion, chopped
  - 3 carrot, sliced
  - 25 g plain-flour
  - 250 ml vegan-stout
  - 250 ml vegetable-stock
  - 2 tsp yeast-extract
  - 5 g thyme, leaves picked
  - 150 g chestnut, halved
  - 220 g vegan-puff-pastry, rolled out
  - 250 g frozen-peas
steps:
  - text: Brown the mushrooms in the oil in a wide pan over a high heat for 7 minutes. Add the onions and carrots and cook over a medium heat for 5 minutes more.
    uses: [chestnut-mushroom, rapeseed-oil, onion, carrot]
    timer: { minutes: 12, label: Vegetables }
  - text: Stir in the flour, then the stout, stock, yeast extract, thyme and chestnuts. Simmer for 12 minutes, until thick.
    uses: [plain-flour, vegan-stout, vegetable-stock, yeast-extract, thyme, chestnut]
    timer: { minutes: 12, label: Filling }
  - text: Spoon into a pie dish and cool for 10 minutes while the oven heats to 210°C (190°C fan).
    timer: { minutes: 10, label: Cool }
  - text: Cover with the pastry, press the edges down and cut a slit. Bake for 27 minutes, until risen and golden.
    uses: [vegan-puff-pastry]
    timer: { minutes: 27, label: Pie }
  - text: Boil the peas for 3 minutes and serve with the pie.
    uses: [frozen-peas]
    timer: { minutes: 3, label: Peas }
