title: Menemen
description: Eggs barely scrambled into sweet green peppers and juicy tomatoes.
tags: [breakfast, lunch, turkish, summer, one-pot]
minutes: 20
servings: 2
published: 2026-04-20
ingredients:
  - 1.5 tbsp olive-oil
  - 1 green-pepper, finely diced
  - 3 tomato, finely chopped
  - 1 tsp aleppo-pepper
  - 0.25 tsp salt
  - 4 egg, lightly beaten
  - 5 g parsley, chopped
  - 2 slice crusty-bread
steps:
  - text: Heat the oil in a frying pan over a medium heat. Fry the green pepper for 5 minutes, until soft.
    uses: [olive-oil, green-pepper]
    timer: { minutes: 5, label: Pepper }
  - text: Add the tomatoes, Aleppo pepper and salt. Cook for 6 minutes, until most of the liquid has gone.
    uses: [tomato, aleppo-pepper, salt]
    timer: { minutes: 6, label: Tomatoes }
  - text: Turn the heat to low and pour in the eggs. Fold gently for 2 minutes, until just set in soft curds.
    uses: [egg]
    timer: { minutes: 2, label: Eggs }
  - text: Scatter with the parsley and serve at once with the bread.
    uses: [parsley, crusty-bread]
