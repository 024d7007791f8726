title: Thai red curry with squash and chickpeas
description: Sweet squash softens into a spicy red coconut sauce, with chickpeas and spinach to fill it out.
tags: [lunch, dinner, thai, curry, autumn, winter]
minutes: 30
servings: 4
published: 2026-08-03
ingredients:
  - 400 ml coconut-milk
  - 4 tbsp vegan-thai-red-curry-paste
  - 600 g butternut-squash, peeled and in 2 cm cubes
  - 4 lime-leaves, torn
  - 250 ml water
  - 0.25 tsp salt
  - 220 g jasmine-rice, rinsed
  - 2 can chickpea, drained
  - 100 g baby-spinach
  - 1 lime
steps:
  - text: Boil a quarter of the coconut milk in a wide pan over a medium-high heat for 2 minutes. Add the curry paste and fry for 2 minutes, until fragrant.
    uses: [coconut-milk, vegan-thai-red-curry-paste]
    timer: { minutes: 2, label: Paste }
  - text: Add the squash, lime leaves, water, salt and remaining coconut milk. Cover and simmer for 12 minutes, until the squash is tender.
    uses: [butternut-squash, lime-leaves, water, salt, coconut-milk]
    timer: { minutes: 12, label: Squash }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [jasmine-rice]
    timer: { minutes: 10, label: Rice }
  - text: Stir the chickpeas and spinach into the curry for 2 minutes, until hot. Squeeze in the lime and serve with the rice.
    uses: [chickpea, baby-spinach, lime]
