title: Sabich
description: Pitta crammed with golden aubergine, egg, chopped salad and a tangy mango sauce.
tags: [lunch, dinner, israeli, summer, autumn]
minutes: 25
servings: 2
published: 2026-09-11
ingredients:
  - 2 egg
  - 1 aubergine, cut into 1 cm slices
  - 2 tbsp olive-oil
  - 0.25 tsp salt
  - 2 tbsp tahini
  - 30 ml water
  - 0.5 lemon
  - 1 tbsp mango-chutney
  - 2 pitta
  - 1 tomato, diced
  - 1 baby-cucumber, diced
  - 10 g parsley, chopped
steps:
  - text: Lower the eggs into boiling water and cook for 9 minutes. Cool under the tap, peel and slice.
    uses: [egg]
    timer: { minutes: 9, label: Eggs }
  - text: Meanwhile, brush the aubergine with the oil and sprinkle with the salt. Fry over a medium-high heat for 5 minutes a side, until brown and creamy inside.
    uses: [aubergine, olive-oil, salt]
    timer: { minutes: 5, label: Each side }
  - text: Stir the tahini with the water and half the juice of the lemon. Loosen the mango chutney with the rest.
    uses: [tahini, water, lemon, mango-chutney]
  - text: Warm and open the pittas. Fill with the aubergine, eggs, tomato, cucumber and parsley, adding both sauces as you go.
    uses: [pitta, tomato, baby-cucumber, parsley]
