title: Leeks braised in olive oil with rice
description: Sweet, melting leeks and carrots with orange and butter beans, good warm or cold.
tags: [lunch, dinner, turkish, spring, winter, one-pot]
minutes: 35
servings: 2
published: 2026-06-03
ingredients:
  - 3 tbsp extra-virgin-olive-oil
  - 3 leek, thickly sliced
  - 2 carrot, sliced
  - 70 g long-grain-rice, rinsed
  - 1 can butter-beans, drained and rinsed
  - 80 ml orange-juice
  - 250 ml water, hot
  - 0.5 tsp salt
  - 0.5 lemon
  - 10 g dill, chopped
steps:
  - text: Heat the oil in a wide pan over a medium heat. Turn the leeks and carrots in it for 5 minutes, without browning.
    uses: [extra-virgin-olive-oil, leek, carrot]
    timer: { minutes: 5, label: Vegetables }
  - text: Add the rice, beans, orange juice, water and salt, pushing the rice under the liquid.
    uses: [long-grain-rice, butter-beans, orange-juice, water, salt]
  - text: Cover and cook over a low heat for 20 minutes, until the leeks are very soft and the rice is tender.
    uses: []
    timer: { minutes: 20, label: Braise }
  - text: Squeeze in the lemon and scatter with the dill.
    uses: [lemon, dill]
