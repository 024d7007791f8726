title: Bánh xèo with mushrooms and beansprouts
description: Sizzling, crisp turmeric and coconut pancakes, torn up, wrapped in lettuce and dunked in lime sauce.
tags: [lunch, dinner, vietnamese, spring, summer, autumn, winter]
minutes: 50
servings: 2
published: 2026-07-06
ingredients:
  - 120 g rice-flour
  - 0.5 tsp ground-turmeric
  - 80 ml coconut-milk
  - 260 ml water
  - 2 spring-onion, sliced
  - 1.5 tbsp tamari
  - 3 tsp sugar
  - 1 lime, juiced
  - 1 red-chilli, chopped
  - 2 tbsp vegetable-oil
  - 200 g mushroom, sliced
  - 160 g beansprouts
  - 0.5 round-lettuce
  - 10 g mint
steps:
  - text: Whisk the rice flour, turmeric, coconut milk, water and spring onions to a very thin batter. Rest for 20 minutes.
    uses: [rice-flour, ground-turmeric, coconut-milk, water, spring-onion]
    timer: { minutes: 20, label: Batter }
  - text: Meanwhile, stir the tamari, sugar, lime juice and chilli for dipping. Fry the mushrooms in a quarter of the oil over a high heat for 4 minutes, add the beansprouts for 2 minutes and tip out.
    uses: [tamari, sugar, lime, red-chilli, mushroom, vegetable-oil, beansprouts]
    timer: { minutes: 4, label: Mushrooms }
  - text: Heat a little more oil in a non-stick pan over a medium-high heat. Stir the batter, swirl in a thin layer and cook for 4 minutes, until the edges lift and the base is crisp.
    uses: [vegetable-oil]
    timer: { minutes: 4, label: Pancake }
  - text: Add some filling and fold in half. Repeat, making two per person, and eat at once with the lettuce, mint and sauce.
    uses: [round-lettuce, mint]
