title: Buckwheat waffles with blueberry compote
description: Crisp cardamom waffles in the Norwegian way, with hot blueberries to fill the hollows.
tags: [breakfast, norwegian, spring, summer, autumn, winter]
minutes: 30
servings: 2
published: 2026-03-15
ingredients:
  - 120 g buckwheat-flour
  - 1 tbsp ground-flaxseed
  - 1.5 tsp gluten-free-baking-powder
  - 0.5 tsp ground-cardamom
  - 220 ml fortified-rice-drink
  - 2 tbsp rapeseed-oil
  - 1.5 tbsp maple-syrup
  - 200 g blueberry
steps:
  - text: Whisk the flour, flaxseed, baking powder and cardamom with the rice drink, most of the oil and half the maple syrup. Rest for 5 minutes while a waffle iron heats.
    uses: [buckwheat-flour, ground-flaxseed, gluten-free-baking-powder, ground-cardamom, fortified-rice-drink, rapeseed-oil, maple-syrup]
    timer: { minutes: 5, label: Batter }
  - text: Simmer the blueberries and remaining maple syrup over a medium heat for 4 minutes, until they burst.
    uses: [blueberry, maple-syrup]
    timer: { minutes: 4, label: Compote }
  - text: Brush the iron with the remaining oil. Cook the batter in batches for about 5 minutes each, until the steam stops and the waffle is crisp.
    uses: [rapeseed-oil]
    timer: { minutes: 5, label: Waffle }
  - text: Serve hot, with the compote spooned over.
    uses: []
