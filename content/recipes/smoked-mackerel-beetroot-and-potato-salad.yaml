title: Smoked mackerel, beetroot and potato salad
description: Rich smoked fish with warm potatoes, crisp apple and a nose-tingling horseradish dressing.
tags: [lunch, dinner, danish, autumn, spring, salad, lunchbox]
minutes: 20
servings: 2
published: 2026-07-03
ingredients:
  - 400 g new-potato, quartered
  - 120 g skyr
  - 3 tsp prepared-horseradish
  - 0.5 lemon
  - 150 g smoked-mackerel, skinned and flaked
  - 150 g cooked-beetroot, cut into wedges
  - 1 apple, sliced
  - 50 g watercress
  - 5 g dill
steps:
  - text: Boil the potatoes for 12 minutes, until tender, then drain.
    uses: [new-potato]
    timer: { minutes: 12, label: Potatoes }
  - text: Mix the skyr with the horseradish and the juice of the lemon.
    uses: [skyr, prepared-horseradish, lemon]
  - text: Arrange the watercress, potatoes, beetroot, apple and mackerel on plates. Spoon over the dressing and add the dill.
    uses: [watercress, cooked-beetroot, apple, smoked-mackerel, dill]
