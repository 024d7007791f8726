title: Shawarma-spiced cauliflower traybake
description: Charred cauliflower, potatoes and chickpeas under lemony tahini and pomegranate.
tags: [lunch, dinner, lebanese, winter, spring, traybake]
minutes: 45
servings: 2
published: 2026-06-14
ingredients:
  - 450 g cauliflower, in florets
  - 300 g potato, cut into 2 cm cubes
  - 1 red-onion, cut into wedges
  - 1 can chickpea, drained and dried
  - 2 tbsp olive-oil
  - 3 tsp baharat
  - 0.5 tsp ground-turmeric
  - 0.5 tsp salt
  - 2.5 tbsp tahini
  - 50 ml water
  - 0.5 lemon
  - 50 g pomegranate-seeds
  - 10 g parsley, chopped
steps:
  - text: Heat the oven to 220°C (200°C fan). On a large tray, toss the cauliflower, potatoes, onion and chickpeas with the oil, baharat, turmeric and salt.
    uses: [cauliflower, potato, red-onion, chickpea, olive-oil, baharat, ground-turmeric, salt]
  - text: Roast for 32 minutes, turning once, until the potatoes are tender and the cauliflower is dark at the tips.
    timer: { minutes: 32, label: Roast }
  - text: Stir the tahini with the water and the juice of the lemon. Drizzle over the tray and scatter with the pomegranate seeds and parsley.
    uses: [tahini, water, lemon, pomegranate-seeds, parsley]
