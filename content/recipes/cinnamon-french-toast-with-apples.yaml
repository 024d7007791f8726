title: Cinnamon French toast with apples
description: Custardy in the middle, crisp at the edges and heaped with buttery apples.
tags: [breakfast, american, autumn, family]
minutes: 20
servings: 2
published: 2026-09-17
ingredients:
  - 20 g butter
  - 1 apple, thinly sliced
  - 1.5 tbsp maple-syrup
  - 2 egg
  - 100 ml milk
  - 1 tsp ground-cinnamon
  - 4 slice white-bread
  - 15 g pecan, broken
steps:
  - text: Melt half the butter in a large frying pan over a medium heat. Fry the apple for 4 minutes, until golden. Tip into a bowl with the maple syrup.
    uses: [butter, apple, maple-syrup]
    timer: { minutes: 4, label: Apple }
  - text: Whisk the eggs, milk and cinnamon in a shallow dish. Soak the bread for 20 seconds a side.
    uses: [egg, milk, ground-cinnamon, white-bread]
  - text: Melt the remaining butter and fry the bread for 3 minutes a side, until browned and slightly puffed.
    uses: [butter]
    timer: { minutes: 3, label: Each side }
  - text: Top with the syrupy apple and the pecans.
    uses: [pecan]
