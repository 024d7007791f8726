title: Cauliflower macaroni cheese
description: Two comfort foods in one dish, browned under the grill.
tags: [lunch, dinner, british, winter, spring, pasta, family]
minutes: 30
servings: 4
published: 2026-11-08
ingredients:
  - 280 g macaroni
  - 600 g cauliflower, cut into small florets
  - 25 g butter
  - 35 g plain-flour
  - 650 ml milk
  - 2 tsp english-mustard
  - 180 g cheddar, mature, grated
  - 0.25 tsp salt
  - 5 g chives, snipped
steps:
  - text: Boil the macaroni for 8 minutes, adding the cauliflower for the last 5 minutes, until both are just tender. Drain well.
    uses: [macaroni, cauliflower]
    timer: { minutes: 8, label: Macaroni }
  - text: Meanwhile, melt the butter over a medium heat and stir in the flour for 1 minute. Whisk in the milk gradually and simmer for 4 minutes, until thick.
    uses: [butter, plain-flour, milk]
    timer: { minutes: 4, label: Sauce }
  - text: Off the heat, stir in the mustard, salt and two thirds of the Cheddar. Mix with the pasta and cauliflower in a baking dish.
    uses: [english-mustard, salt, cheddar]
  - text: Top with the remaining Cheddar and put under a hot grill for 5 minutes, until golden. Scatter with the chives.
    uses: [cheddar, chives]
    timer: { minutes: 5, label: Grill }
