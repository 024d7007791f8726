title: Carrot cake baked oats
description: All the spice, raisins and walnuts of the cake, in a soft bake that cuts into squares.
tags: [breakfast, british, spring, summer, autumn, winter, batch]
minutes: 45
servings: 4
published: 2026-05-10
ingredients:
  - 200 g rolled-oats
  - 2 carrot, finely grated
  - 2 banana, very ripe
  - 450 ml fortified-oat-drink
  - 60 g raisins
  - 50 g walnut, chopped
  - 2 tbsp ground-flaxseed
  - 2 tsp mixed-spice
  - 1 tsp baking-powder
  - 0.5 tbsp rapeseed-oil
steps:
  - text: Heat the oven to 190°C (170°C fan) and brush a baking dish with the oil.
    uses: [rapeseed-oil]
  - text: Mash the bananas in a large bowl and stir in the oat drink, flaxseed and carrots.
    uses: [banana, fortified-oat-drink, ground-flaxseed, carrot]
  - text: Mix in the oats, raisins, mixed spice and baking powder. Spread in the dish and scatter with the walnuts.
    uses: [rolled-oats, raisins, mixed-spice, baking-powder, walnut]
  - text: Bake for 30 minutes, until golden and set in the middle. Cool briefly before cutting.
    uses: []
    timer: { minutes: 30, label: Oats }
