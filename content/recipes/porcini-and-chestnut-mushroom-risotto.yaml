title: Porcini and chestnut mushroom risotto
description: A deep, woodsy risotto that gets its creaminess from stirring and a last spoonful of olive oil.
tags: [lunch, dinner, italian, autumn]
minutes: 40
servings: 2
published: 2026-05-15
ingredients:
  - 10 g dried-porcini
  - 800 ml low-salt-gluten-free-vegetable-stock, hot
  - 3 tbsp olive-oil
  - 300 g chestnut-mushroom, sliced
  - 1 onion, finely chopped
  - 2 clove garlic, chopped
  - 3 g thyme, leaves picked
  - 160 g risotto-rice
  - 3 tbsp nutritional-yeast
  - 0.5 lemon
  - 0.25 tsp salt
steps:
  - text: Drop the porcini into the hot stock. Fry the chestnut mushrooms with the salt in a third of the oil over a high heat for 6 minutes, until browned, then tip out.
    uses: [dried-porcini, low-salt-gluten-free-vegetable-stock, chestnut-mushroom, salt, olive-oil]
    timer: { minutes: 6, label: Mushrooms }
  - text: Soften the onion in half the remaining oil over a medium heat for 5 minutes. Add the garlic, thyme and rice and stir for 1 minute.
    uses: [onion, olive-oil, garlic, thyme, risotto-rice]
    timer: { minutes: 5, label: Onion }
  - text: Chop and add the porcini. Add the stock a ladle at a time, stirring, for 18 minutes, until the rice is creamy with a slight bite. Leave any grit in the jug.
    uses: [dried-porcini, low-salt-gluten-free-vegetable-stock]
    timer: { minutes: 18, label: Rice }
  - text: Beat in the nutritional yeast, the last of the oil and a squeeze of lemon. Fold in the mushrooms, cover and rest for 2 minutes.
    uses: [nutritional-yeast, olive-oil, lemon]
