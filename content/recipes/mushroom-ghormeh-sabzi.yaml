title: Mushroom ghormeh sabzi
description: Iran's best-loved stew, deep green with fried herbs and sour with dried lime.
tags: [dinner, persian, spring, autumn, batch]
minutes: 75
servings: 4
published: 2026-08-14
ingredients:
  - 5 tbsp vegetable-oil
  - 500 g chestnut-mushroom, halved
  - 1 onion, chopped
  - 1 tsp ground-turmeric
  - 150 g parsley, finely chopped
  - 100 g coriander, finely chopped
  - 1 leek, finely chopped
  - 2 can kidney-beans, drained and rinsed
  - 3 tsp dried-fenugreek-leaves
  - 3 dried-lime, pierced
  - 600 ml water
  - 0.75 tsp salt
  - 280 g basmati-rice
  - 100 g radish
steps:
  - text: Heat half the oil in a casserole over a high heat. Fry the mushrooms and onion for 8 minutes, until browned. Stir in the turmeric and tip into a bowl.
    uses: [vegetable-oil, chestnut-mushroom, onion, ground-turmeric]
    timer: { minutes: 8, label: Mushrooms }
  - text: Add the remaining oil with the parsley, coriander and leek. Fry over a medium heat for 12 minutes, stirring, until dark green and much reduced.
    uses: [vegetable-oil, parsley, coriander, leek]
    timer: { minutes: 12, label: Herbs }
  - text: Return the mushrooms with the beans, fenugreek, dried limes, water and salt. Simmer, half covered, over a low heat for 30 minutes, until thick.
    uses: [kidney-beans, dried-fenugreek-leaves, dried-lime, water, salt]
    timer: { minutes: 30, label: Stew }
  - text: Near the end, boil the rice in plenty of water for 10 minutes, until tender, and drain. Press the limes against the pan, discard them and serve the stew with the rice and radishes.
    uses: [basmati-rice, radish]
    timer: { minutes: 10, label: Rice }
