title: Chicken yassa
description: Senegal's tangy braise of chicken and a mountain of onions with lemon and mustard.
tags: [dinner, senegalese, spring, summer, autumn, winter, batch]
minutes: 65
servings: 4
published: 2026-08-15
ingredients:
  - 600 g chicken-thigh, halved
  - 4 clove garlic, crushed
  - 0.5 tsp salt
  - 6 tsp dijon-mustard
  - 2 lemon
  - 2 tbsp vegetable-oil
  - 5 onion, sliced
  - 2 carrot, sliced
  - 40 g green-olive
  - 1 scotch-bonnet, left whole
  - 250 ml water
  - 260 g long-grain-rice
steps:
  - text: Toss the chicken with the garlic, salt, half the mustard and half the juice of the lemons. Leave for 10 minutes.
    uses: [chicken-thigh, garlic, salt, dijon-mustard, lemon]
    timer: { minutes: 10, label: Marinate }
  - text: Heat the oil in a casserole over a high heat. Brown the chicken for 3 minutes a side, then lift it on to a plate.
    uses: [vegetable-oil]
    timer: { minutes: 3, label: Each side }
  - text: Turn the heat to medium and fry the onions for 12 minutes, scraping the pan, until soft and golden.
    uses: [onion]
    timer: { minutes: 12, label: Onions }
  - text: Return the chicken with the carrots, olives, whole Scotch bonnet, water and the remaining mustard and lemon juice. Cover and simmer for 20 minutes, until the chicken has no pink inside.
    uses: [carrot, green-olive, scotch-bonnet, water, dijon-mustard, lemon]
    timer: { minutes: 20, label: Braise }
  - text: Meanwhile, boil the rice in plenty of water for 12 minutes, until tender, and drain. Discard the Scotch bonnet and serve the yassa over the rice.
    uses: [long-grain-rice]
    timer: { minutes: 12, label: Rice }
