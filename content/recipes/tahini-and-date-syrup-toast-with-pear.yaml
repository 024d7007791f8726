title: Tahini and date syrup toast with pear
description: A take on tahin pekmez, the Turkish breakfast spread that tastes like melted halva.
tags: [breakfast, turkish, autumn, winter]
minutes: 10
servings: 2
published: 2026-02-18
ingredients:
  - 3 tbsp tahini
  - 1.5 tbsp date-syrup
  - 4 slice seeded-bread
  - 1 pear, thinly sliced
  - 10 g pistachio, chopped
  - 0.5 tbsp sesame-seeds
steps:
  - text: Stir the tahini with most of the date syrup until it thickens to a glossy spread.
    uses: [tahini, date-syrup]
  - text: Toast the bread until golden and spread it while hot.
    uses: [seeded-bread]
  - text: Fan the pear on top, scatter with the pistachios and sesame seeds and trickle over the remaining syrup.
    uses: [pear, pistachio, sesame-seeds, date-syrup]
