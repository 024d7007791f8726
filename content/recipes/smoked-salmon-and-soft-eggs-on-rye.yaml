title: Smoked salmon and soft eggs on rye
description: Slow-stirred eggs and ribbons of smoked salmon on dark bread, as served at Norwegian weekend tables.
tags: [breakfast, norwegian, spring, summer, autumn, winter]
minutes: 10
servings: 2
published: 2026-06-12
ingredients:
  - 5 egg
  - 30 ml milk
  - 10 g butter
  - 100 g smoked-salmon
  - 3 slice rye-bread, halved
  - 0.5 cucumber, thinly sliced
  - 5 g dill
  - 0.25 tsp black-pepper
steps:
  - text: Beat the eggs with the milk and pepper.
    uses: [egg, milk, black-pepper]
  - text: Melt the butter in a non-stick pan over a low heat. Add the eggs and stir slowly for 4 minutes, until softly set.
    uses: [butter]
    timer: { minutes: 4, label: Eggs }
  - text: Lay the cucumber on the rye bread. Top with the eggs, the smoked salmon and the dill.
    uses: [cucumber, rye-bread, smoked-salmon, dill]
