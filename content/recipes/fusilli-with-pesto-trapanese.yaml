title: Fusilli with pesto trapanese
description: Western Sicily's raw pesto of almonds, tomatoes and basil is ready before the pasta is.
tags: [lunch, dinner, italian, summer, pasta]
minutes: 20
servings: 2
published: 2026-12-29
ingredients:
  - 180 g fusilli
  - 50 g blanched-almonds
  - 300 g cherry-tomato
  - 25 g basil
  - 1 clove garlic
  - 2 tbsp extra-virgin-olive-oil
  - 0.5 tsp salt
steps:
  - text: Boil the fusilli for 10 minutes, until just tender.
    uses: [fusilli]
    timer: { minutes: 10, label: Fusilli }
  - text: Meanwhile, toast the almonds in a dry pan over a medium heat for 3 minutes, until golden. Pulse in a food processor with the garlic, salt and most of the basil.
    uses: [blanched-almonds, garlic, salt, basil]
    timer: { minutes: 3, label: Almonds }
  - text: Add the oil and two thirds of the tomatoes and pulse to a coarse sauce. Halve the other tomatoes.
    uses: [extra-virgin-olive-oil, cherry-tomato]
  - text: Drain the pasta and toss with the pesto off the heat. Top with the halved tomatoes and the remaining basil.
    uses: [basil]
