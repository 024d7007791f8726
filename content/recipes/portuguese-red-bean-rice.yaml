title: Portuguese red bean rice
description: Arroz de feijão is served malandrinho, loose and saucy enough to run across the plate.
tags: [lunch, dinner, portuguese, winter, spring, one-pot, budget, family]
minutes: 30
servings: 2
published: 2026-07-20
ingredients:
  - 1.5 tbsp olive-oil
  - 1 onion, finely chopped
  - 2 clove garlic, chopped
  - 1 bay-leaf
  - 1 tsp paprika
  - 150 g passata
  - 110 g paella-rice
  - 550 ml water, just boiled
  - 0.5 tsp salt
  - 1 can kidney-beans, drained and rinsed
  - 100 g spring-greens, shredded
steps:
  - text: Soften the onion in the oil in a saucepan over a medium heat for 5 minutes. Stir in the garlic, bay leaf and paprika.
    uses: [onion, olive-oil, garlic, bay-leaf, paprika]
    timer: { minutes: 5, label: Onion }
  - text: Add the passata, rice, water and salt. Cover and simmer for 10 minutes, stirring once.
    uses: [passata, paella-rice, water, salt]
    timer: { minutes: 10, label: Rice }
  - text: Add the beans and greens and simmer for 7 minutes, until the rice is tender but still soupy. Remove the bay and serve at once.
    uses: [kidney-beans, spring-greens]
    timer: { minutes: 7, label: Beans }
