title: Peanut butter toast with caramelised banana
description: Two minutes in a hot pan turns a banana into something worth getting up for.
tags: [breakfast, american, spring, summer, autumn, winter, family, budget]
minutes: 10
servings: 2
published: 2026-10-04
ingredients:
  - 1 tbsp maple-syrup
  - 0.25 tsp ground-cinnamon
  - 2 banana, thickly sliced
  - 4 slice wholemeal-bread
  - 3 tbsp peanut-butter
  - 1 tbsp hemp-seeds
steps:
  - text: Warm the maple syrup and cinnamon in a non-stick frying pan over a medium heat until bubbling.
    uses: [maple-syrup, ground-cinnamon]
  - text: Add the bananas and cook for 2 minutes, turning once, until golden and sticky.
    uses: [banana]
    timer: { minutes: 2, label: Banana }
  - text: Toast the bread and spread with the peanut butter. Top with the bananas and hemp seeds.
    uses: [wholemeal-bread, peanut-butter, hemp-seeds]
