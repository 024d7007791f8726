title: Bauernfrühstück
description: "The farmer's breakfast: fried potatoes and smoked tofu bound with egg, with gherkins on the side."
tags: [breakfast, lunch, german, spring, summer, autumn, winter, budget]
minutes: 25
servings: 2
published: 2026-01-24
ingredients:
  - 350 g waxy-potato, cut into 1 cm dice
  - 1 tbsp rapeseed-oil
  - 1 onion, chopped
  - 160 g smoked-tofu, diced
  - 4 egg
  - 40 ml milk
  - 0.25 tsp salt
  - 5 g chives, snipped
  - 50 g gherkin, sliced
steps:
  - text: Boil the potatoes for 6 minutes, until almost tender, and drain well.
    uses: [waxy-potato]
    timer: { minutes: 6, label: Potatoes }
  - text: Fry them in the oil with the onion and tofu over a medium-high heat for 8 minutes, until golden.
    uses: [rapeseed-oil, onion, smoked-tofu]
    timer: { minutes: 8, label: Fry }
  - text: Beat the eggs with the milk and salt and pour into the pan. Cook over a low heat for 3 minutes, folding now and then, until set.
    uses: [egg, milk, salt]
    timer: { minutes: 3, label: Eggs }
  - text: Scatter with the chives and serve with the gherkins.
    uses: [chives, gherkin]
