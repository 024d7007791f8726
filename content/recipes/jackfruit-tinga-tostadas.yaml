title: Jackfruit tinga tostadas
description: Shredded jackfruit in chipotle and onion sauce, on crunchy tortillas spread with beans.
tags: [lunch, dinner, mexican, spring, summer, autumn, winter]
minutes: 30
servings: 2
published: 2026-01-31
ingredients:
  - 6 corn-tortilla
  - 2 tbsp vegetable-oil
  - 1 onion, thinly sliced
  - 1 can young-jackfruit, rinsed and shredded
  - 200 g passata
  - 1.5 tbsp chipotle-paste
  - 1 tsp dried-oregano
  - salt, to taste
  - 1 can pinto-beans, drained and rinsed
  - 50 ml water
  - 60 g romaine-lettuce, shredded
  - 0.5 avocado, diced
  - 5 g coriander
  - 0.5 lime
steps:
  - text: Heat the oven to 200°C (180°C fan). Brush the tortillas with half the oil and bake for 10 minutes, turning once, until crisp.
    uses: [corn-tortilla, vegetable-oil]
    timer: { minutes: 10, label: Tostadas }
  - text: Meanwhile, fry the onion and jackfruit in the remaining oil over a medium-high heat for 7 minutes, until browning.
    uses: [onion, young-jackfruit, vegetable-oil]
    timer: { minutes: 7, label: Jackfruit }
  - text: Add the passata, chipotle paste, oregano and salt. Simmer for 8 minutes, until the sauce clings.
    uses: [passata, chipotle-paste, dried-oregano, salt]
    timer: { minutes: 8, label: Tinga }
  - text: Warm the beans with the water in a small pan and mash. Spread on the tostadas and top with the lettuce, tinga, avocado and coriander. Serve with the lime.
    uses: [pinto-beans, water, romaine-lettuce, avocado, coriander, lime]
