title: Lemon sevai
description: Fine rice noodles tossed Tamil-style with mustard seeds, curry leaves, coconut and plenty of lemon.
tags: [breakfast, indian, budget, spring, summer, autumn, winter]
minutes: 15
servings: 2
published: 2026-02-07
ingredients:
  - 130 g rice-vermicelli, broken
  - 1.5 tbsp coconut-oil
  - 1 tsp mustard-seeds
  - 12 curry-leaves
  - 1 dried-chilli, torn
  - 1 carrot, grated
  - 120 g frozen-peas
  - 0.5 tsp ground-turmeric
  - 0.25 tsp salt
  - 1 lemon
  - 15 g desiccated-coconut
steps:
  - text: Cover the vermicelli with boiling water and leave for 4 minutes, until tender. Drain well.
    uses: [rice-vermicelli]
    timer: { minutes: 4, label: Noodles }
  - text: Heat the oil in a wok over a medium heat and add the mustard seeds. When they pop, add the curry leaves and chilli and fry for 20 seconds.
    uses: [coconut-oil, mustard-seeds, curry-leaves, dried-chilli]
  - text: Add the carrot, peas, turmeric and salt and stir for 3 minutes, until the peas are hot.
    uses: [carrot, frozen-peas, ground-turmeric, salt]
    timer: { minutes: 3, label: Vegetables }
  - text: Toss in the noodles until evenly yellow. Off the heat, squeeze in half the lemon, sprinkle with the desiccated coconut and serve with the remaining lemon in wedges.
    uses: [lemon, desiccated-coconut]
