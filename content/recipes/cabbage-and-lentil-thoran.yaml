title: Cabbage and lentil thoran
description: Kerala's quick stir-fry of finely shredded cabbage and coconut, made into a meal with lentils and rice.
tags: [lunch, dinner, indian, budget, winter, spring]
minutes: 20
servings: 2
published: 2026-08-20
ingredients:
  - 110 g basmati-rice, rinsed
  - 35 g desiccated-coconut
  - 45 ml water, hot
  - 1 tbsp coconut-oil
  - 1 tsp mustard-seeds
  - 0.5 tsp cumin-seeds
  - 12 curry-leaves
  - 2 shallot, sliced
  - 1 green-chilli, slit
  - 350 g pointed-cabbage, finely shredded
  - 0.5 tsp ground-turmeric
  - 0.5 tsp salt
  - 1 can tinned-lentils, drained
steps:
  - text: Boil the rice in plenty of water for 10 minutes, until tender, then drain. Moisten the desiccated coconut with the measured water.
    uses: [basmati-rice, desiccated-coconut, water]
    timer: { minutes: 10, label: Rice }
  - text: Meanwhile, heat the oil in a wok over a medium-high heat and add the mustard seeds. When they pop, add the cumin seeds, curry leaves, shallots and chilli and fry for 2 minutes.
    uses: [coconut-oil, mustard-seeds, cumin-seeds, curry-leaves, shallot, green-chilli]
  - text: Add the cabbage, turmeric and salt and stir-fry for 4 minutes, until wilted but still crunchy.
    uses: [pointed-cabbage, ground-turmeric, salt]
    timer: { minutes: 4, label: Cabbage }
  - text: Toss in the lentils and coconut for 2 minutes, until hot. Serve with the rice.
    uses: [tinned-lentils]
