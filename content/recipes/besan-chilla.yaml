title: Besan chilla with tomato and coriander
description: Savoury gram flour pancakes, crisp at the edges and freckled with onion, tomato and green chilli.
tags: [breakfast, indian, budget, spring, summer, autumn, winter]
minutes: 25
servings: 2
published: 2026-10-10
ingredients:
  - 150 g chickpea-flour
  - 0.25 tsp ground-turmeric
  - 0.5 tsp cumin-seeds
  - 0.5 tsp salt
  - 220 ml water
  - 0.5 red-onion, very finely chopped
  - 1 tomato, finely chopped
  - 1 green-chilli, finely chopped
  - 10 g coriander, chopped
  - 1.5 tbsp vegetable-oil
  - 2 tbsp mango-chutney
steps:
  - text: Whisk the chickpea flour, turmeric, cumin seeds and salt with the water to a smooth batter that pours like double cream.
    uses: [chickpea-flour, ground-turmeric, cumin-seeds, salt, water]
  - text: Stir in the onion, tomato, chilli and coriander.
    uses: [red-onion, tomato, green-chilli, coriander]
  - text: Heat a little of the oil in a large non-stick pan over a medium-high heat. Spread a ladle of batter thinly and cook for 2 minutes, until the top is dry and the underside golden.
    uses: [vegetable-oil]
    timer: { minutes: 2, label: First side }
  - text: Flip and cook for 1 minute more, pressing down, until no wet batter shows. Repeat with the remaining oil and batter, making two per person, and serve with the mango chutney.
    uses: [vegetable-oil, mango-chutney]
