title: Blueberry cornmeal waffles
description: Crisp, sunny waffles with a little crunch, under warm burst blueberries.
tags: [breakfast, american, summer, family]
minutes: 35
servings: 4
published: 2026-03-01
ingredients:
  - 0.5 lemon
  - 360 ml fortified-soy-drink
  - 4 tbsp vegetable-oil
  - 180 g plain-flour
  - 100 g cornmeal, fine
  - 3 tsp baking-powder
  - 4 tsp sugar
  - 300 g blueberry
  - 3 tbsp maple-syrup
steps:
  - text: Heat a waffle iron. Grate the zest of the lemon into the soya drink, squeeze in its juice and whisk in most of the oil.
    uses: [lemon, fortified-soy-drink, vegetable-oil]
  - text: Whisk in the flour, cornmeal, baking powder and sugar until just smooth.
    uses: [plain-flour, cornmeal, baking-powder, sugar]
  - text: Brush the iron with the remaining oil. Cook the batter in batches for 5 minutes each, until golden and no longer steaming.
    uses: [vegetable-oil]
    timer: { minutes: 5, label: Waffle }
  - text: Meanwhile, simmer the blueberries and maple syrup over a medium heat for 4 minutes, until the berries burst. Spoon over the waffles.
    uses: [blueberry, maple-syrup]
    timer: { minutes: 4, label: Berries }
