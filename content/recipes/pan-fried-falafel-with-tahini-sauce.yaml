title: Pan-fried falafel with tahini sauce
description: Herb-green chickpea patties with a crunchy crust, with no soaking or deep-frying.
tags: [lunch, dinner, palestinian, spring, summer, autumn, winter]
minutes: 30
servings: 2
published: 2026-07-23
ingredients:
  - 1 can chickpea, drained and rinsed
  - 30 g parsley
  - 2 spring-onion
  - 2 clove garlic
  - 2 tsp ground-cumin
  - 30 g chickpea-flour
  - 0.25 tsp salt
  - 2 tbsp olive-oil
  - 2 tbsp tahini
  - 0.5 lemon
  - 40 ml water
  - 2 pitta
  - 2 tomato, chopped
  - 1 baby-cucumber, sliced
steps:
  - text: Pat the chickpeas very dry. Pulse with the parsley, spring onions, garlic, cumin, chickpea flour and salt until coarse but holding together.
    uses: [chickpea, parsley, spring-onion, garlic, ground-cumin, chickpea-flour, salt]
  - text: Squeeze into walnut-sized balls and flatten slightly. Fry in the oil over a medium heat for 4 minutes a side, until deep brown.
    uses: [olive-oil]
    timer: { minutes: 4, label: Each side }
  - text: Stir the tahini with the juice of the lemon and the water until smooth.
    uses: [tahini, lemon, water]
  - text: Warm the pittas and serve with the falafel, tomatoes, cucumber and sauce.
    uses: [pitta, tomato, baby-cucumber]
