title: Tteokbokki with boiled eggs
description: Chewy rice cakes simmered in a sweet, fiery red sauce, as sold from Seoul's street carts.
tags: [lunch, dinner, korean, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-08-19
ingredients:
  - 2 egg
  - 450 ml kombu-dashi
  - 2 tbsp gochujang
  - 2 tsp gochugaru
  - 3 tsp sugar
  - 2 clove garlic, grated
  - 320 g korean-rice-cakes, separated
  - 150 g white-cabbage, cut into squares
  - 3 spring-onion, cut into short lengths
  - 0.5 tbsp sesame-seeds
steps:
  - text: Boil the eggs for 8 minutes, then cool under the tap and peel.
    uses: [egg]
    timer: { minutes: 8, label: Eggs }
  - text: Meanwhile, bring the dashi, gochujang, gochugaru, sugar and garlic to the boil in a wide pan.
    uses: [kombu-dashi, gochujang, gochugaru, sugar, garlic]
  - text: Add the rice cakes and cabbage. Simmer over a medium-high heat for 10 minutes, stirring often, until the cakes are soft and the sauce is thick.
    uses: [korean-rice-cakes, white-cabbage]
    timer: { minutes: 10, label: Rice cakes }
  - text: Stir in the spring onions for 1 minute. Top with the halved eggs and sesame seeds.
    uses: [spring-onion, sesame-seeds]
