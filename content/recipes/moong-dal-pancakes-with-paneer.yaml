title: Moong dal pancakes with paneer
description: Soaked yellow lentils, blended with ginger, make soft golden pancakes to roll around spiced paneer.
tags: [breakfast, indian, spring, summer, autumn, winter]
minutes: 90
servings: 2
published: 2026-12-21
ingredients:
  - 130 g moong-dal, rinsed
  - 170 ml water
  - 10 g ginger, sliced
  - 1 green-chilli
  - 0.5 tsp salt
  - 150 g paneer, grated
  - 0.5 red-onion, finely chopped
  - 10 g coriander, chopped
  - 0.5 tsp garam-masala
  - 1 tbsp vegetable-oil
  - 0.5 lemon, in wedges
steps:
  - text: Cover the moong dal generously with hot water and soak for 1 hour, until a grain breaks easily with a fingernail. Drain.
    uses: [moong-dal]
    timer: { minutes: 60, label: Soak }
  - text: Blend the dal with the measured water, ginger, chilli and salt to a smooth, pourable batter.
    uses: [water, ginger, green-chilli, salt]
  - text: Toss the paneer with the onion, coriander and garam masala.
    uses: [paneer, red-onion, coriander, garam-masala]
  - text: Wipe a non-stick pan with a little of the oil and set over a medium heat. Spread a ladle of batter thinly and cook for 2 minutes, until golden underneath. Flip and cook for 2 minutes more.
    uses: [vegetable-oil]
    timer: { minutes: 2, label: First side }
  - text: Fill with some paneer and roll up. Repeat with the remaining oil and batter, and serve with the lemon.
    uses: [vegetable-oil, lemon]
