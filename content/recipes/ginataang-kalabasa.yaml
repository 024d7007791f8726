title: Ginataang kalabasa
description: Pumpkin, green beans and black-eyed beans stewed in gingery coconut milk until the pumpkin begins to melt into the sauce.
tags: [lunch, dinner, filipino, curry, autumn]
minutes: 35
servings: 4
published: 2026-04-13
ingredients:
  - 1 tbsp vegetable-oil
  - 1 onion, sliced
  - 4 clove garlic, chopped
  - 25 g ginger, in matchsticks
  - 800 g pumpkin, peeled and in 3 cm cubes
  - 400 ml coconut-milk
  - 120 ml water
  - 0.75 tsp salt
  - 240 g jasmine-rice, rinsed
  - 300 g green-beans, halved
  - 2 can black-eyed-beans, drained and rinsed
  - 1 red-chilli, sliced
steps:
  - text: Heat the oil in a wide pan over a medium heat and soften the onion, garlic and ginger for 4 minutes.
    uses: [vegetable-oil, onion, garlic, ginger]
    timer: { minutes: 4, label: Onion }
  - text: Add the pumpkin, coconut milk, water and salt. Cover and simmer for 8 minutes, until nearly tender.
    uses: [pumpkin, coconut-milk, water, salt]
    timer: { minutes: 8, label: Pumpkin }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [jasmine-rice]
    timer: { minutes: 10, label: Rice }
  - text: Add the green beans, black-eyed beans and chilli to the pumpkin and simmer uncovered for 6 minutes, until tender. Crush a few cubes to thicken the sauce and serve with the rice.
    uses: [green-beans, red-chilli, black-eyed-beans]
    timer: { minutes: 6, label: Beans }
