title: Tomates farcies with lentils and rice
description: Big tomatoes baked until they slump around a herby filling of rice, lentils and olives.
tags: [dinner, french, summer, autumn]
minutes: 60
servings: 2
published: 2026-12-23
ingredients:
  - 4 beef-tomato
  - 80 g long-grain-rice
  - 2 tbsp olive-oil
  - 2 shallot, finely chopped
  - 2 clove garlic, chopped
  - 1.5 tsp herbes-de-provence
  - 1 can tinned-lentils, drained
  - 30 g black-olive, chopped
  - 0.25 tsp salt
  - 10 g parsley, chopped
steps:
  - text: Heat the oven to 200°C (180°C fan). Boil the rice in plenty of water for 9 minutes, until nearly tender, and drain.
    uses: [long-grain-rice]
    timer: { minutes: 9, label: Rice }
  - text: Meanwhile, slice the tops off the tomatoes. Scoop out and chop the flesh, and stand the shells in a snug baking dish.
    uses: [beef-tomato]
  - text: Soften the shallots and garlic in half the oil over a medium heat for 3 minutes. Add the tomato flesh and herbes de Provence and boil for 6 minutes, until thick.
    uses: [shallot, garlic, olive-oil, herbes-de-provence]
    timer: { minutes: 6, label: Filling }
  - text: Stir in the rice, lentils, olives and salt. Fill the shells, spoon any extra around them, replace the tops and drizzle with the remaining oil.
    uses: [tinned-lentils, black-olive, salt, olive-oil]
  - text: Bake for 30 minutes, until the skins wrinkle. Scatter with the parsley.
    uses: [parsley]
    timer: { minutes: 30, label: Tomatoes }
