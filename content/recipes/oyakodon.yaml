title: Oyakodon
description: Chicken and onion simmered in sweet soy broth, bound with softly set egg and slid over rice.
tags: [lunch, dinner, japanese, bowl, family, spring, summer, autumn, winter]
minutes: 25
servings: 2
published: 2026-09-27
ingredients:
  - 130 g sushi-rice, rinsed
  - 160 ml kombu-dashi
  - 1.5 tbsp soy-sauce
  - 2 tbsp mirin
  - 2 tsp sugar
  - 1 onion, thinly sliced
  - 220 g chicken-thigh, in 2 cm pieces
  - 3 egg, barely beaten
  - 2 spring-onion, sliced
steps:
  - text: Boil the rice in plenty of water for 13 minutes, until tender. Drain and cover.
    uses: [sushi-rice]
    timer: { minutes: 13, label: Rice }
  - text: Meanwhile, simmer the dashi, soy sauce, mirin, sugar and onion in a frying pan over a medium heat for 3 minutes.
    uses: [kombu-dashi, soy-sauce, mirin, sugar, onion]
    timer: { minutes: 3, label: Onion }
  - text: Add the chicken and simmer for 7 minutes, turning once, until no pink remains inside.
    uses: [chicken-thigh]
    timer: { minutes: 7, label: Chicken }
  - text: Pour the eggs over, cover and cook over a low heat for 2 minutes, until just set.
    uses: [egg]
    timer: { minutes: 2, label: Eggs }
  - text: Slide on to bowls of rice with the broth and scatter with the spring onions.
    uses: [spring-onion]
