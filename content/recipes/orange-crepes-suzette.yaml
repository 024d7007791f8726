title: Orange crêpes Suzette
description: Lacy egg-free crêpes, folded and warmed in a bright, sticky orange sauce.
tags: [breakfast, french, winter, spring]
minutes: 30
servings: 2
published: 2026-10-07
ingredients:
  - 120 g plain-flour
  - 300 ml fortified-oat-drink
  - 1.5 tbsp rapeseed-oil
  - 0.5 tsp baking-powder
  - 3 orange
  - 1 tbsp maple-syrup
steps:
  - text: Whisk the flour, baking powder, oat drink and half the oil to a smooth, thin batter.
    uses: [plain-flour, baking-powder, fortified-oat-drink, rapeseed-oil]
  - text: Zest and juice two thirds of the oranges. Peel and slice the rest.
    uses: [orange]
  - text: Wipe a non-stick pan with a little oil and set over a medium-high heat. Swirl in a small ladle of batter, cook for 90 seconds until the edges lift, then flip for 30 seconds. Repeat with the rest.
    uses: [rapeseed-oil]
  - text: Boil the juice, zest and maple syrup in the pan for 3 minutes, until syrupy.
    uses: [maple-syrup]
    timer: { minutes: 3, label: Sauce }
  - text: Fold the crêpes into quarters, turn them in the sauce and serve with the orange slices.
    uses: []
