title: Vegetable chow mein
description: Egg noodles fried with crunchy shredded vegetables, soy and sesame, faster than a delivery.
tags: [lunch, dinner, chinese, family, budget, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-09-16
ingredients:
  - 150 g egg-noodles
  - 1 tbsp soy-sauce
  - 1.5 tbsp vegan-oyster-sauce
  - 0.5 tbsp sesame-oil
  - 1 tbsp vegetable-oil
  - 1 carrot, in matchsticks
  - 100 g mangetout, halved
  - 150 g chinese-leaf, shredded
  - 2 clove garlic, sliced
  - 100 g beansprouts
  - 3 spring-onion, shredded
steps:
  - text: Boil the noodles for 3 minutes, until barely tender. Drain well and toss with the sesame oil.
    uses: [egg-noodles, sesame-oil]
    timer: { minutes: 3, label: Noodles }
  - text: Heat the vegetable oil in a wok over a high heat. Stir-fry the carrot, mangetout, Chinese leaf and garlic for 3 minutes, until just wilting.
    uses: [vegetable-oil, carrot, mangetout, chinese-leaf, garlic]
    timer: { minutes: 3, label: Vegetables }
  - text: Add the noodles, beansprouts, spring onions, soy sauce and stir-fry sauce. Toss for 3 minutes, until steaming hot and evenly brown.
    uses: [beansprouts, spring-onion, soy-sauce, vegan-oyster-sauce]
    timer: { minutes: 3, label: Frying }
