title: Kerala fish moilee
description: White fish poached in a light, golden coconut sauce with ginger, curry leaves and tomatoes.
tags: [lunch, dinner, indian, curry, spring, summer, autumn, winter]
minutes: 25
servings: 2
published: 2026-04-14
ingredients:
  - 120 g basmati-rice, rinsed
  - 0.5 tbsp coconut-oil
  - 1 onion, thinly sliced
  - 20 g ginger, in matchsticks
  - 2 green-chilli, slit
  - 12 curry-leaves
  - 0.5 tsp ground-turmeric
  - 200 ml coconut-milk
  - 100 ml water
  - 0.5 tsp salt
  - 300 g cod, skinned and in large chunks
  - 120 g cherry-tomato, halved
  - 0.5 lime
steps:
  - text: Heat the oil in a wide pan over a medium heat. Cook the onion, ginger, chillies and curry leaves for 6 minutes, until soft but not brown.
    uses: [coconut-oil, onion, ginger, green-chilli, curry-leaves]
    timer: { minutes: 6, label: Onion }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [basmati-rice]
    timer: { minutes: 10, label: Rice }
  - text: Stir the turmeric, coconut milk, water and salt into the onion and bring to a gentle simmer.
    uses: [ground-turmeric, coconut-milk, water, salt]
  - text: Add the cod and tomatoes, cover and poach over a low heat for 6 minutes, until the fish is opaque and flakes.
    uses: [cod, cherry-tomato]
    timer: { minutes: 6, label: Fish }
  - text: Squeeze in the lime and serve with the rice.
    uses: [lime]
