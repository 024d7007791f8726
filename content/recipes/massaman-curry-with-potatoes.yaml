title: Massaman curry with potatoes and peanuts
description: A rich, mellow southern Thai curry with cinnamon, tamarind, waxy potatoes and sauce-soaked tofu puffs.
tags: [dinner, thai, curry, batch, autumn, winter]
minutes: 40
servings: 4
published: 2026-12-20
ingredients:
  - 4 tbsp vegan-massaman-curry-paste
  - 400 ml coconut-milk
  - 1 cinnamon-stick
  - 500 g waxy-potato, in chunks
  - 2 carrot, thickly sliced
  - 1 onion, in wedges
  - 300 ml water
  - 180 g jasmine-rice, rinsed
  - 160 g tofu-puffs, halved
  - 50 g roasted-peanuts
  - 1.5 tbsp tamarind-paste
  - 1.5 tbsp tamari
  - 15 g palm-sugar
steps:
  - text: Fry the curry paste and cinnamon in a quarter of the coconut milk over a medium heat for 4 minutes, until the oil separates.
    uses: [vegan-massaman-curry-paste, cinnamon-stick, coconut-milk]
    timer: { minutes: 4, label: Paste }
  - text: Add the potatoes, carrots, onion, water and remaining coconut milk. Simmer half covered for 20 minutes, until the potatoes are tender.
    uses: [waxy-potato, carrot, onion, water, coconut-milk]
    timer: { minutes: 20, label: Potatoes }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [jasmine-rice]
    timer: { minutes: 10, label: Rice }
  - text: Add the tofu puffs, peanuts, tamarind paste, tamari and sugar to the curry and simmer for 5 minutes, until thick. Remove the cinnamon and serve with the rice.
    uses: [tofu-puffs, roasted-peanuts, tamarind-paste, tamari, palm-sugar]
    timer: { minutes: 5, label: Curry }
