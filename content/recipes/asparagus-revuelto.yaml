title: Asparagus revuelto
description: Spanish scrambled eggs, stirred straight into a pan of garlicky asparagus and olive oil.
tags: [breakfast, lunch, spanish, spring]
minutes: 12
servings: 2
published: 2026-09-09
ingredients:
  - 250 g asparagus, trimmed and cut into short lengths
  - 1 tbsp olive-oil
  - 1 clove garlic, sliced
  - 6 egg
  - 0.25 tsp salt
  - 0.25 tsp smoked-paprika
  - 3 slice sourdough-bread, halved
steps:
  - text: Fry the asparagus in the oil over a medium-high heat for 4 minutes, until just tender, adding the garlic for the last minute. Toast the bread.
    uses: [asparagus, olive-oil, garlic, sourdough-bread]
    timer: { minutes: 4, label: Asparagus }
  - text: Turn the heat to low and crack in the eggs. Add the salt. Let the whites start to set, then stir gently for 2 minutes, until in soft curds.
    uses: [egg, salt]
  - text: Dust with the paprika and serve at once with the toast.
    uses: [smoked-paprika]
