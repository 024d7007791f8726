title: Thai omelette on rice
description: Khai jiao puffs up in a very hot wok, crisp outside and fluffy within, and needs only rice and chilli sauce.
tags: [breakfast, thai, budget, spring, summer, autumn, winter]
minutes: 15
servings: 2
published: 2026-01-10
ingredients:
  - 4 egg
  - 1 tbsp tamari
  - 0.5 tbsp cornflour
  - 15 ml water
  - 2 spring-onion, sliced
  - 0.25 tsp white-pepper
  - 250 g cooked-rice, from a pouch
  - 2.5 tbsp vegetable-oil
  - 1 tbsp sriracha
  - 1 baby-cucumber, sliced
steps:
  - text: Mix the cornflour with the water, then beat in the eggs, tamari, spring onions and white pepper until frothy.
    uses: [cornflour, water, egg, tamari, spring-onion, white-pepper]
  - text: Microwave the rice for 2 minutes, until steaming hot, and divide between plates.
    uses: [cooked-rice]
    timer: { minutes: 2, label: Rice }
  - text: For each omelette, heat a share of the oil in a wok over a high heat until shimmering. Pour in one portion of egg, let it puff for 1 minute, then flip and cook for 30 seconds, until golden and set.
    uses: [vegetable-oil]
  - text: Lay it on the rice and serve with the sriracha and cucumber.
    uses: [sriracha, baby-cucumber]
