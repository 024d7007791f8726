title: Eggs Florentine with lemon yoghurt sauce
description: Poached eggs and buttery spinach on a muffin, with a quick warm yoghurt sauce in place of hollandaise.
tags: [breakfast, british, spring]
minutes: 15
servings: 2
published: 2026-03-04
ingredients:
  - 4 egg, very fresh
  - 2 english-muffin, split
  - 200 g spinach
  - 20 g butter
  - 160 g greek-yoghurt
  - 1 tsp dijon-mustard
  - 0.5 lemon
  - 0.25 tsp black-pepper
steps:
  - text: Melt the butter in a large pan. Whisk most of it into the yoghurt with the mustard and a squeeze of lemon, and stand the bowl in hot water to warm.
    uses: [butter, greek-yoghurt, dijon-mustard, lemon]
  - text: Wilt the spinach in the buttery pan over a medium heat for 2 minutes, then press out the liquid. Toast the muffins.
    uses: [spinach, english-muffin]
  - text: Slip the eggs into barely simmering water and poach for 3 minutes, until the whites are set. Drain on kitchen paper.
    uses: [egg]
    timer: { minutes: 3, label: Eggs }
  - text: Top the muffins with the spinach, eggs and sauce, and finish with the pepper.
    uses: [black-pepper]
