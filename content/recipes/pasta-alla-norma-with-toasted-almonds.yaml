title: Pasta alla Norma with toasted almonds
description: Catania's pasta of silky fried aubergine and tomato, finished with almonds instead of cheese.
tags: [lunch, dinner, italian, summer, autumn, pasta]
minutes: 30
servings: 2
published: 2026-06-23
ingredients:
  - 1 aubergine, cut into 2 cm cubes
  - 2.5 tbsp olive-oil
  - 2 clove garlic, sliced
  - 1 can tinned-tomatoes
  - 0.5 tsp dried-oregano
  - 0.5 tsp salt
  - 160 g rigatoni
  - 10 g basil
  - 20 g flaked-almonds
steps:
  - text: Toast the almonds in a large dry frying pan over a medium heat for 2 minutes, until golden, then tip out.
    uses: [flaked-almonds]
  - text: Add the oil and aubergine and fry over a medium-high heat for 10 minutes, until browned and soft. Put a pan of water on to boil.
    uses: [olive-oil, aubergine]
    timer: { minutes: 10, label: Aubergine }
  - text: Stir in the garlic, then the tomatoes, oregano and salt. Simmer gently while you boil the rigatoni for 12 minutes, until just tender.
    uses: [garlic, tinned-tomatoes, dried-oregano, salt, rigatoni]
    timer: { minutes: 12, label: Rigatoni }
  - text: Drain the pasta and toss with the sauce and basil. Scatter with the almonds.
    uses: [basil]
