title: Koshari
description: Cairo's street bowl of rice, lentils and macaroni, with vinegary tomato sauce and dark onions.
tags: [lunch, dinner, egyptian, spring, summer, autumn, winter, budget, batch]
minutes: 45
servings: 4
published: 2026-01-09
ingredients:
  - 3 onion, thinly sliced
  - 5 tbsp vegetable-oil
  - 160 g brown-lentils, rinsed
  - 140 g long-grain-rice
  - 140 g macaroni
  - 1 can chickpea, drained and rinsed
  - 5 clove garlic, crushed
  - 3 tsp ground-cumin
  - 0.5 tsp chilli-flakes
  - 600 g passata
  - 1 tsp salt
  - 2 tbsp vinegar
steps:
  - text: Fry the onions in most of the oil over a medium heat for 25 minutes, stirring now and then, until dark brown. Cook the rest while they fry.
    uses: [onion, vegetable-oil]
    timer: { minutes: 25, label: Onions }
  - text: Boil the lentils in a large pan of water for 14 minutes, until starting to soften.
    uses: [brown-lentils]
    timer: { minutes: 14, label: Lentils }
  - text: Add the rice and macaroni to the same pan and boil for 11 minutes, until all are tender. Add the chickpeas to warm through, then drain.
    uses: [long-grain-rice, macaroni, chickpea]
    timer: { minutes: 11, label: Rice and pasta }
  - text: Meanwhile, sizzle the garlic, cumin and chilli flakes in the remaining oil. Add the passata and salt and simmer over a medium heat for 10 minutes, until thick. Stir in the vinegar.
    uses: [garlic, ground-cumin, chilli-flakes, vegetable-oil, passata, salt, vinegar]
    timer: { minutes: 10, label: Sauce }
  - text: Spoon the rice mixture into bowls and top with the sauce and onions.
