title: Tortilla española with tomato salad
description: Potatoes and onion, softened slowly in olive oil and set in egg, good warm or cold.
tags: [lunch, dinner, spanish, spring, summer, autumn, winter, lunchbox, budget, family]
minutes: 50
servings: 4
published: 2026-01-12
ingredients:
  - 700 g waxy-potato, peeled and thinly sliced
  - 2 onion, thinly sliced
  - 6 tbsp olive-oil
  - 8 egg
  - 0.75 tsp salt
  - 4 tomato, sliced
  - 1 tbsp sherry-vinegar
  - 5 g parsley, chopped
steps:
  - text: Heat most of the oil in a non-stick frying pan over a medium-low heat. Add the potatoes and onions, cover and cook for 22 minutes, turning often, until soft but pale.
    uses: [olive-oil, waxy-potato, onion]
    timer: { minutes: 22, label: Potatoes }
  - text: Beat the eggs with the salt in a large bowl and fold in the hot vegetables.
    uses: [egg, salt]
  - text: Wipe the pan, add the remaining oil and pour in the mixture. Cook over a medium-low heat for 8 minutes, until set at the edges.
    uses: [olive-oil]
    timer: { minutes: 8, label: First side }
  - text: Turn out on to a plate, slide back in and cook for 5 minutes, until firm in the middle.
    uses: []
    timer: { minutes: 5, label: Second side }
  - text: Dress the tomatoes with the vinegar and parsley and serve with wedges of tortilla.
    uses: [tomato, sherry-vinegar, parsley]
