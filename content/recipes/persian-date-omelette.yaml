title: Persian date omelette
description: 'Dates softened in butter and cinnamon, then set in eggs: sweet, savoury and very quick.'
tags: [breakfast, persian, autumn, winter]
minutes: 10
servings: 2
published: 2026-12-15
ingredients:
  - 15 g butter
  - 4 medjool-date, stoned and halved
  - 0.25 tsp ground-cinnamon
  - 4 egg, beaten
  - 15 g walnut, chopped
  - 1 flatbread
steps:
  - text: Melt the butter in a small frying pan over a medium-low heat. Add the dates and cinnamon and turn for 2 minutes, until soft.
    uses: [butter, medjool-date, ground-cinnamon]
    timer: { minutes: 2, label: Dates }
  - text: Pour in the eggs. Cover and cook for 4 minutes, until just set on top.
    uses: [egg]
    timer: { minutes: 4, label: Eggs }
  - text: Scatter with the walnuts. Warm the flatbread and serve it alongside.
    uses: [walnut, flatbread]
