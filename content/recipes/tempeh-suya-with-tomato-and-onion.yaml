title: Tempeh suya with tomato and onion
description: Grilled skewers crusted in ground peanuts, ginger and cayenne, with a crisp raw salad.
tags: [lunch, dinner, nigerian, summer]
minutes: 30
servings: 2
published: 2026-10-25
ingredients:
  - 30 g roasted-peanuts
  - 2 tsp smoked-paprika
  - 1 tsp ground-ginger
  - 1 tsp garlic-powder
  - 0.5 tsp cayenne-pepper
  - 0.5 tsp salt
  - 240 g tempeh, cubed
  - 1 tbsp vegetable-oil
  - 1 red-onion, cut into wedges
  - 100 g long-grain-rice
  - 2 tomato, sliced
  - 100 g white-cabbage, finely shredded
  - 0.5 lime
steps:
  - text: Heat the grill to high. Pulse the peanuts with the paprika, ginger, garlic powder, cayenne and salt to a sandy powder.
    uses: [roasted-peanuts, smoked-paprika, ground-ginger, garlic-powder, cayenne-pepper, salt]
  - text: Coat the tempeh in the oil, then press it into the spice mix. Thread on to metal skewers with the onion.
    uses: [tempeh, vegetable-oil, red-onion]
  - text: Boil the rice in plenty of water for 12 minutes, until tender, and drain.
    uses: [long-grain-rice]
    timer: { minutes: 12, label: Rice }
  - text: Meanwhile, grill the skewers for 10 minutes, turning twice, until the crust is toasted.
    timer: { minutes: 10, label: Skewers }
  - text: Toss the tomatoes and cabbage with the juice of the lime. Serve with the skewers and rice.
    uses: [tomato, white-cabbage, lime]
