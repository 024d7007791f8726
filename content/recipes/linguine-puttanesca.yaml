title: Linguine puttanesca
description: Olives, capers and chilli make a loud, salty sauce from little more than the cupboard.
tags: [lunch, dinner, italian, spring, summer, autumn, winter, pasta, budget]
minutes: 20
servings: 2
published: 2026-11-09
ingredients:
  - 200 g linguine
  - 2 tbsp olive-oil
  - 3 clove garlic, sliced
  - 0.5 tsp chilli-flakes
  - 60 g black-olive, halved
  - 2 tbsp capers, rinsed
  - 1 can tinned-tomatoes
  - 10 g parsley, chopped
steps:
  - text: Put a large pan of water on to boil. Fry the garlic, chilli flakes, olives and capers in the oil over a medium heat for 2 minutes, until fragrant.
    uses: [garlic, chilli-flakes, black-olive, capers, olive-oil]
  - text: Add the tomatoes and leave to bubble and thicken while you boil the linguine for 10 minutes, until just tender.
    uses: [tinned-tomatoes, linguine]
    timer: { minutes: 10, label: Linguine }
  - text: Lift the pasta into the sauce and toss for 1 minute, until coated. Stir in the parsley.
    uses: [parsley]
