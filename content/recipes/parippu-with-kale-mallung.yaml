title: Parippu with kale mallung
description: Creamy coconut lentils and rice with a heap of barely cooked kale tossed with coconut and lime.
tags: [lunch, dinner, sri-lankan, curry, autumn, winter, budget]
minutes: 30
servings: 4
published: 2026-07-23
ingredients:
  - 280 g red-lentils, rinsed
  - 700 ml water
  - 1 tsp ground-turmeric
  - 2 tsp curry-powder
  - 3 clove garlic, sliced
  - 200 ml coconut-milk
  - 1.25 tsp salt
  - 200 g basmati-rice, rinsed
  - 1 tbsp coconut-oil
  - 1 tsp mustard-seeds
  - 3 shallot, sliced
  - 12 curry-leaves
  - 250 g kale, very finely shredded
  - 30 g desiccated-coconut
  - 1 lime
steps:
  - text: Simmer the lentils, water, turmeric, curry powder and garlic over a medium-low heat for 15 minutes, until soft. Add the coconut milk and most of the salt and cook for 5 minutes more.
    uses: [red-lentils, water, ground-turmeric, curry-powder, garlic, coconut-milk, salt]
    timer: { minutes: 15, label: Lentils }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [basmati-rice]
    timer: { minutes: 10, label: Rice }
  - text: Pop the mustard seeds in the oil in a wide pan over a medium heat. Add the shallots and curry leaves and fry for 4 minutes, until golden. Stir half into the lentils.
    uses: [mustard-seeds, coconut-oil, shallot, curry-leaves]
    timer: { minutes: 4, label: Shallots }
  - text: Add the kale, desiccated coconut and remaining salt to the pan and toss for 3 minutes, until just wilted. Squeeze in the lime and serve with the lentils and rice.
    uses: [kale, desiccated-coconut, salt, lime]
    timer: { minutes: 3, label: Kale }
