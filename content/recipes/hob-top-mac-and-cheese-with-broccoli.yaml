title: Hob-top mac and cheese with broccoli
description: The pasta cooks in its own sauce, so there is one pan and no white sauce to make.
tags: [lunch, dinner, american, spring, summer, autumn, winter, pasta, family, one-pot]
minutes: 20
servings: 2
published: 2026-03-05
ingredients:
  - 350 ml milk
  - 280 ml water, boiling
  - 170 g macaroni
  - 220 g broccoli, in small florets
  - 110 g cheddar, grated
  - 1 tsp dijon-mustard
  - 0.25 tsp black-pepper
steps:
  - text: Bring the milk and water to a simmer in a wide saucepan. Add the macaroni and cook over a medium-low heat for 6 minutes, stirring often.
    uses: [milk, water, macaroni]
    timer: { minutes: 6, label: Macaroni }
  - text: Add the broccoli and cook for 5 minutes more, still stirring, until both are tender and the liquid is like cream.
    uses: [broccoli]
    timer: { minutes: 5, label: Broccoli }
  - text: Off the heat, stir in the Cheddar, mustard and black pepper until smooth and glossy.
    uses: [cheddar, dijon-mustard, black-pepper]
