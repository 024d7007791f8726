title: Bubble and squeak cakes with tomatoes
description: Crusty cakes of potato, cabbage and butter beans that do not depend on having leftovers.
tags: [breakfast, british, autumn, winter, budget]
minutes: 30
servings: 2
published: 2026-04-01
ingredients:
  - 350 g floury-potato, peeled and diced small
  - 150 g savoy-cabbage, finely shredded
  - 0.5 can butter-beans, drained and rinsed
  - 3 spring-onion, sliced
  - 20 g chickpea-flour
  - 0.25 tsp salt
  - 2 tbsp rapeseed-oil
  - 150 g cherry-tomato
steps:
  - text: Boil the potatoes for 10 minutes, until soft, adding the cabbage for the last 3 minutes. Drain well and let the steam escape.
    uses: [floury-potato, savoy-cabbage]
    timer: { minutes: 10, label: Potatoes }
  - text: Mash roughly with the beans, spring onions, flour and salt. Shape into cakes about 2 cm thick.
    uses: [butter-beans, spring-onion, chickpea-flour, salt]
  - text: Heat the oil in a large frying pan over a medium-high heat. Fry the cakes for 4 minutes a side, until deeply golden.
    uses: [rapeseed-oil]
    timer: { minutes: 4, label: Each side }
  - text: Add the tomatoes when you turn the cakes, and serve them alongside once their skins split.
    uses: [cherry-tomato]
