title: Pumpkin and oat breakfast muffins
description: Soft, warmly spiced muffins with a seedy top; two make a breakfast.
tags: [breakfast, american, autumn, batch, lunchbox]
minutes: 40
servings: 6
published: 2026-11-06
ingredients:
  - 300 g pumpkin-puree
  - 150 ml fortified-oat-drink
  - 5 tbsp vegetable-oil
  - 7 tbsp maple-syrup
  - 220 g wholemeal-flour
  - 3 tsp baking-powder
  - 3 tsp mixed-spice
  - 70 g dried-cranberries
  - 80 g rolled-oats
  - 4 tbsp pumpkin-seeds
steps:
  - text: Heat the oven to 190°C (170°C fan). Line a muffin tin with two paper cases for each person.
    uses: []
  - text: Whisk the pumpkin, oat drink, oil and maple syrup until smooth.
    uses: [pumpkin-puree, fortified-oat-drink, vegetable-oil, maple-syrup]
  - text: Fold in the flour, baking powder, mixed spice, cranberries and most of the oats until just combined.
    uses: [wholemeal-flour, baking-powder, mixed-spice, dried-cranberries, rolled-oats]
  - text: Divide between the cases and top with the pumpkin seeds and remaining oats. Bake for 23 minutes, until a skewer comes out clean. Cool a little before eating.
    uses: [pumpkin-seeds, rolled-oats]
    timer: { minutes: 23, label: Muffins }
