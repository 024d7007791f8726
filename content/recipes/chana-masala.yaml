title: Chana masala
description: Chickpeas simmered in a tangy, deeply spiced tomato and onion gravy, with basmati rice.
tags: [lunch, dinner, indian, curry, budget, batch, spring, summer, autumn, winter]
minutes: 30
servings: 4
published: 2026-05-24
ingredients:
  - 3 tbsp vegetable-oil
  - 1 tsp cumin-seeds
  - 2 onion, finely chopped
  - 4 clove garlic, crushed
  - 25 g ginger, grated
  - 1 green-chilli, finely chopped
  - 3 tsp ground-coriander
  - 0.5 tsp ground-turmeric
  - 1 can tinned-tomatoes
  - 3 can chickpea, drained
  - 250 ml water
  - 0.5 tsp salt
  - 240 g basmati-rice, rinsed
  - 2 tsp garam-masala
  - 0.5 lemon
  - 15 g coriander, chopped
steps:
  - text: Heat the oil in a wide pan over a medium-high heat. Add the cumin seeds and, when they sizzle, the onions. Fry for 7 minutes, until well browned at the edges.
    uses: [vegetable-oil, cumin-seeds, onion]
    timer: { minutes: 7, label: Onions }
  - text: Add the garlic, ginger, chilli, ground coriander and turmeric and stir for 1 minute, until fragrant.
    uses: [garlic, ginger, green-chilli, ground-coriander, ground-turmeric]
  - text: Add the tomatoes, chickpeas, water and salt. Simmer over a medium heat for 15 minutes, until thick, crushing a few chickpeas against the pan.
    uses: [tinned-tomatoes, chickpea, water, salt]
    timer: { minutes: 15, label: Chickpeas }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [basmati-rice]
    timer: { minutes: 10, label: Rice }
  - text: Stir the garam masala into the chickpeas and squeeze in the lemon. Scatter with the fresh coriander and serve with the rice.
    uses: [garam-masala, lemon, coriander]
