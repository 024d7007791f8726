title: "Çılbır: poached eggs on garlic yoghurt"
description: Runny eggs on cool yoghurt, with foaming red pepper butter poured over.
tags: [breakfast, lunch, turkish, spring, summer, autumn, winter]
minutes: 15
servings: 2
published: 2026-09-06
ingredients:
  - 320 g low-fat-greek-yoghurt, at room temperature
  - 1 clove garlic, crushed
  - 4 egg, very fresh
  - 25 g butter
  - 1.5 tsp aleppo-pepper
  - 2 slice sourdough-bread
  - 5 g dill
steps:
  - text: Beat the yoghurt with the garlic and spread it over shallow bowls.
    uses: [low-fat-greek-yoghurt, garlic]
  - text: Bring a deep pan of water to a bare simmer. Slide in the eggs and poach for 3 minutes, until the whites are set. Lift out and drain.
    uses: [egg]
    timer: { minutes: 3, label: Eggs }
  - text: Melt the butter in a small pan over a medium heat until it foams. Take off the heat and stir in the Aleppo pepper.
    uses: [butter, aleppo-pepper]
  - text: Toast the bread. Set the eggs on the yoghurt, pour over the butter and scatter with the dill.
    uses: [sourdough-bread, dill]
