title: Sri Lankan beetroot curry
description: Batons of beetroot simmered with coconut milk and cinnamon to a startling pink, with chickpeas and rice.
tags: [lunch, dinner, sri-lankan, curry, autumn, winter]
minutes: 35
servings: 2
published: 2026-06-03
ingredients:
  - 1 tbsp coconut-oil
  - 0.5 tsp mustard-seeds
  - 1 red-onion, sliced
  - 2 clove garlic, sliced
  - 1 green-chilli, slit
  - 10 curry-leaves
  - 1 cinnamon-stick
  - 1.5 tsp curry-powder
  - 400 g beetroot, peeled and cut into thin batons
  - 250 ml light-coconut-milk
  - 0.25 tsp salt
  - 100 g basmati-rice, rinsed
  - 1 can chickpea, drained
  - 0.5 lime
steps:
  - text: Pop the mustard seeds in the oil in a saucepan over a medium heat. Add the onion, garlic, chilli, curry leaves and cinnamon and soften for 4 minutes.
    uses: [mustard-seeds, coconut-oil, red-onion, garlic, green-chilli, curry-leaves, cinnamon-stick]
    timer: { minutes: 4, label: Onion }
  - text: Stir in the curry powder, beetroot, coconut milk and salt. Cover and simmer over a low heat for 16 minutes, until the beetroot is tender.
    uses: [curry-powder, beetroot, light-coconut-milk, salt]
    timer: { minutes: 16, label: Beetroot }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [basmati-rice]
    timer: { minutes: 10, label: Rice }
  - text: Add the chickpeas to the curry and bubble uncovered for 4 minutes, until thickened. Remove the cinnamon, squeeze in the lime and serve with the rice.
    uses: [chickpea, lime]
    timer: { minutes: 4, label: Chickpeas }
