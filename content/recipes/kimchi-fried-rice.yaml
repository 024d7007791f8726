title: Kimchi fried rice with edamame
description: Sour kimchi, fried until it caramelises, turns a pouch of rice into a fiery quarter-hour supper.
tags: [lunch, dinner, korean, one-pot, spring, summer, autumn, winter]
minutes: 15
servings: 2
published: 2026-11-01
ingredients:
  - 1 tbsp vegetable-oil
  - 160 g vegan-kimchi, chopped
  - 3 spring-onion, sliced
  - 200 g edamame
  - 1 tbsp gochujang
  - 400 g cooked-rice, from a pouch
  - 1 tbsp sesame-oil
  - 1 sheet nori, snipped into strips
  - 1 tbsp sesame-seeds
steps:
  - text: Heat the vegetable oil in a wok over a high heat. Fry the kimchi and most of the spring onions for 3 minutes, until starting to brown.
    uses: [vegetable-oil, vegan-kimchi, spring-onion]
    timer: { minutes: 3, label: Kimchi }
  - text: Add the edamame and gochujang and stir for 2 minutes.
    uses: [edamame, gochujang]
  - text: Break in the rice and toss for 4 minutes, until evenly red and steaming hot. Press it flat and leave for 1 minute to crisp underneath.
    uses: [cooked-rice]
    timer: { minutes: 4, label: Rice }
  - text: Stir in the sesame oil and top with the nori, sesame seeds and remaining spring onions.
    uses: [sesame-oil, nori, sesame-seeds, spring-onion]
