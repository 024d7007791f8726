title: Salmon sinigang
description: A mouth-wateringly sour tamarind broth with salmon, radish and greens, served with rice.
tags: [lunch, dinner, filipino, soup, spring, summer, autumn, winter]
minutes: 30
servings: 2
published: 2026-08-30
ingredients:
  - 800 ml water
  - 1 onion, in wedges
  - 2 tomato, in wedges
  - 150 g daikon, sliced
  - 1 green-chilli, left whole
  - 100 g jasmine-rice, rinsed
  - 3 tbsp tamarind-paste
  - 100 g green-beans, halved
  - 250 g salmon, in large chunks
  - 80 g spinach
  - 1 tbsp fish-sauce
steps:
  - text: Simmer the water, onion, tomatoes, daikon and chilli over a medium heat for 10 minutes, until the tomatoes collapse.
    uses: [water, onion, tomato, daikon, green-chilli]
    timer: { minutes: 10, label: Broth }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [jasmine-rice]
    timer: { minutes: 10, label: Rice }
  - text: Stir the tamarind paste into the broth. Add the green beans and salmon and simmer gently for 6 minutes, until the fish flakes.
    uses: [tamarind-paste, green-beans, salmon]
    timer: { minutes: 6, label: Salmon }
  - text: Add the spinach and fish sauce and take off the heat. Serve in bowls with the rice alongside.
    uses: [spinach, fish-sauce]
