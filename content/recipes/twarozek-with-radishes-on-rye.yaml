title: Twarożek with radishes on rye
description: "Poland's spring breakfast: cool curd cheese, crunchy with radishes, cucumber and chives."
tags: [breakfast, lunch, polish, spring, summer, no-cook]
minutes: 10
servings: 2
published: 2026-06-01
ingredients:
  - 300 g quark
  - 120 g cottage-cheese
  - 120 g radish
  - 0.5 cucumber, diced
  - 10 g chives, snipped
  - 0.25 tsp black-pepper
  - 4 slice rye-bread
  - 2 tbsp sunflower-seeds
steps:
  - text: Slice a few of the radishes for the top and dice the rest.
    uses: [radish]
  - text: Mix the quark, cottage cheese and pepper, then fold in the diced radishes, the cucumber and most of the chives.
    uses: [quark, cottage-cheese, black-pepper, cucumber, chives]
  - text: Heap on to the rye bread and top with the sliced radishes, the sunflower seeds and the remaining chives.
    uses: [rye-bread, sunflower-seeds, chives]
