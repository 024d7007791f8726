title: Yaki udon with mushrooms and cabbage
description: Fat, chewy noodles fried with mushrooms and sweet cabbage in soy and mirin.
tags: [lunch, dinner, japanese, one-pot, autumn, winter]
minutes: 20
servings: 2
published: 2026-11-05
ingredients:
  - 400 g udon-noodles
  - 1.5 tbsp vegetable-oil
  - 180 g chestnut-mushroom, sliced
  - 180 g savoy-cabbage, cut into squares
  - 1 carrot, in matchsticks
  - 3 spring-onion, cut into short lengths
  - 1.5 tbsp soy-sauce
  - 2 tbsp mirin
  - 1 sheet nori, snipped
  - 10 g pickled-ginger, shredded
steps:
  - text: Loosen the noodles in a bowl of boiling water for 1 minute, then drain.
    uses: [udon-noodles]
  - text: Heat the oil in a wok over a high heat and fry the mushrooms for 3 minutes, until browned. Add the cabbage, carrot and spring onions for 3 minutes, until just tender.
    uses: [vegetable-oil, chestnut-mushroom, savoy-cabbage, carrot, spring-onion]
    timer: { minutes: 3, label: Mushrooms }
  - text: Add the noodles, soy sauce and mirin and toss for 2 minutes, until glossy and hot.
    uses: [soy-sauce, mirin]
    timer: { minutes: 2, label: Noodles }
  - text: Top with the nori and pickled ginger.
    uses: [nori, pickled-ginger]
