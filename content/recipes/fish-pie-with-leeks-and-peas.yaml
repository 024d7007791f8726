title: Fish pie with leeks and peas
description: Smoked haddock and salmon in parsley sauce, under a golden lid of mash.
tags: [dinner, british, winter, spring, family]
minutes: 65
servings: 4
published: 2026-08-11
ingredients:
  - 900 g floury-potato, peeled and cut into chunks
  - 45 g butter
  - 0.5 tsp salt
  - 550 ml milk
  - 2 leek, sliced
  - 35 g plain-flour
  - 250 g smoked-haddock, skinned and cubed
  - 250 g salmon, skinned and cubed
  - 150 g frozen-peas
  - 15 g parsley, chopped
steps:
  - text: Heat the oven to 200°C (180°C fan). Boil the potatoes for 15 minutes, until soft. Drain and mash with the salt, a third of the butter and a splash of the milk.
    uses: [floury-potato, butter, milk, salt]
    timer: { minutes: 15, label: Potatoes }
  - text: Meanwhile, soften the leeks in the remaining butter over a medium heat for about 6 minutes. Stir in the flour, then gradually the remaining milk, and simmer until thick.
    uses: [leek, butter, plain-flour, milk]
    timer: { minutes: 6, label: Leeks }
  - text: Off the heat, fold in the haddock, salmon, peas and parsley. Spread in a baking dish and cover with the mash.
    uses: [smoked-haddock, salmon, frozen-peas, parsley]
  - text: Bake for 32 minutes, until golden, bubbling and piping hot in the middle.
    timer: { minutes: 32, label: Pie }
