title: Sundubu jjigae
description: A bubbling red stew of kimchi, mushrooms and big, soft spoonfuls of silken tofu.
tags: [lunch, dinner, korean, soup, autumn, winter]
minutes: 20
servings: 2
published: 2026-11-16
ingredients:
  - 120 g sushi-rice, rinsed
  - 1 tbsp sesame-oil
  - 3 spring-onion, sliced
  - 3 clove garlic, chopped
  - 3 tsp gochugaru
  - 140 g vegan-kimchi, chopped
  - 450 ml kombu-dashi
  - 120 g oyster-mushroom, torn
  - 1 tbsp tamari
  - 350 g silken-tofu
steps:
  - text: Boil the rice in plenty of water for 13 minutes, until tender, then drain.
    uses: [sushi-rice]
    timer: { minutes: 13, label: Rice }
  - text: Meanwhile, warm the sesame oil in a saucepan over a medium heat. Fry the garlic, gochugaru and half the spring onions for 1 minute, then the kimchi for 2 minutes.
    uses: [sesame-oil, garlic, gochugaru, spring-onion, vegan-kimchi]
  - text: Add the dashi, mushrooms and tamari and boil for 6 minutes, until the kimchi is tender.
    uses: [kombu-dashi, oyster-mushroom, tamari]
    timer: { minutes: 6, label: Broth }
  - text: Add the tofu in large spoonfuls and simmer for 3 minutes, until hot through. Top with the remaining spring onions and serve with the rice.
    uses: [silken-tofu, spring-onion]
    timer: { minutes: 3, label: Tofu }
