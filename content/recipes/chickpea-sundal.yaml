title: Chickpea sundal with mango
description: Warm chickpeas tossed with coconut, curry leaves and firm mango, as sold along the beach in Chennai.
tags: [breakfast, indian, one-pot, spring, summer]
minutes: 10
servings: 2
published: 2026-01-21
ingredients:
  - 1 tbsp coconut-oil
  - 1 tsp mustard-seeds
  - 10 curry-leaves
  - 1 green-chilli, sliced
  - 1.5 can chickpea, drained
  - 25 g desiccated-coconut
  - 30 ml water
  - 0.25 tsp salt
  - 0.5 mango, firm and finely diced
  - 0.5 lime
steps:
  - text: Heat the oil in a frying pan over a medium heat and add the mustard seeds. When they pop, add the curry leaves and chilli and fry for 20 seconds.
    uses: [coconut-oil, mustard-seeds, curry-leaves, green-chilli]
  - text: Add the chickpeas, desiccated coconut, water and salt. Toss for 3 minutes, until hot and dry.
    uses: [chickpea, desiccated-coconut, water, salt]
    timer: { minutes: 3, label: Chickpeas }
  - text: Off the heat, fold in the mango and squeeze over the lime.
    uses: [mango, lime]
