title: Mushroom bourguignon with mash
description: Mushrooms, shallots and lentils braised in vegan red wine until they taste as though they took all day.
tags: [dinner, french, autumn, winter]
minutes: 55
servings: 4
published: 2026-11-03
ingredients:
  - 5 tbsp olive-oil
  - 600 g chestnut-mushroom, halved
  - 8 shallot, halved
  - 3 carrot, thickly sliced
  - 3 clove garlic, chopped
  - 2 tbsp tomato-puree
  - 5 g thyme
  - 300 ml vegan-red-wine
  - 400 ml gluten-free-vegetable-stock
  - 1 can tinned-lentils, drained
  - 900 g floury-potato, peeled and cut into chunks
  - 0.5 tsp salt
  - 1 tbsp cornflour
  - 30 ml water, cold
steps:
  - text: Brown the mushrooms in a quarter of the oil in a wide casserole over a high heat for 8 minutes, then lift out.
    uses: [chestnut-mushroom, olive-oil]
    timer: { minutes: 8, label: Mushrooms }
  - text: Add as much oil again and brown the shallots and carrots over a medium heat for 6 minutes. Stir in the garlic, tomato purée and thyme.
    uses: [olive-oil, shallot, carrot, garlic, tomato-puree, thyme]
    timer: { minutes: 6, label: Shallots }
  - text: Add the wine and boil for 2 minutes. Add the stock, lentils and mushrooms and simmer for 22 minutes, until the carrots are tender.
    uses: [vegan-red-wine, gluten-free-vegetable-stock, tinned-lentils]
    timer: { minutes: 22, label: Stew }
  - text: Meanwhile, boil the potatoes for about 15 minutes, until soft. Drain, keeping a splash of the water, and mash with that, the salt and the remaining oil.
    uses: [floury-potato, salt, olive-oil]
    timer: { minutes: 15, label: Potatoes }
  - text: Mix the cornflour to a paste with the cold water and stir into the stew for 1 minute, until glossy. Remove the thyme stalks and serve on the mash.
    uses: [cornflour, water]
