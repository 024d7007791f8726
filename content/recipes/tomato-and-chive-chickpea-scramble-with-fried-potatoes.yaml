title: Tomato and chive chickpea scramble with fried potatoes
description: Gram flour cooks into soft, savoury curds, served with a heap of crisp little potatoes.
tags: [breakfast, german, spring, summer, autumn, winter, budget]
minutes: 20
servings: 2
published: 2026-10-29
ingredients:
  - 300 g waxy-potato, cut into 1 cm dice
  - 2 tbsp rapeseed-oil
  - 100 g chickpea-flour
  - 180 ml water
  - 0.25 tsp ground-turmeric
  - 0.5 tsp salt
  - 150 g cherry-tomato, halved
  - 10 g chives, snipped
steps:
  - text: Fry the potatoes in half the oil in a covered pan over a medium-high heat for 13 minutes, shaking often, until tender and golden.
    uses: [waxy-potato, rapeseed-oil]
    timer: { minutes: 13, label: Potatoes }
  - text: Meanwhile, whisk the flour, water, turmeric and salt until smooth.
    uses: [chickpea-flour, water, ground-turmeric, salt]
  - text: Heat the remaining oil in a non-stick pan over a medium heat. Pour in the batter and leave for 2 minutes, until setting at the edges.
    uses: [rapeseed-oil]
  - text: Break it up and turn for 5 minutes, until dry, firm and no longer raw-tasting, adding the tomatoes halfway. Serve with the potatoes and chives.
    uses: [cherry-tomato, chives]
    timer: { minutes: 5, label: Scramble }
