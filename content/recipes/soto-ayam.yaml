title: Soto ayam
description: Java's golden chicken soup, bright with turmeric and lemongrass, with noodles, cabbage and boiled egg.
tags: [lunch, dinner, indonesian, soup, winter]
minutes: 45
servings: 4
published: 2026-12-03
ingredients:
  - 5 shallot
  - 4 clove garlic
  - 25 g ginger
  - 1.5 tsp ground-turmeric
  - 2 tsp ground-coriander
  - 2 tbsp vegetable-oil
  - 2 stalk lemongrass, bruised
  - 4 lime-leaves
  - 480 g chicken-thigh
  - 1600 ml water
  - 1.25 tsp salt
  - 4 egg
  - 200 g rice-vermicelli
  - 200 g white-cabbage, finely shredded
  - 2 tomato, in wedges
  - 1 lime, in wedges
steps:
  - text: Blitz the shallots, garlic, ginger, turmeric and ground coriander to a paste. Fry in the oil in a large pan over a medium heat for 4 minutes, until fragrant.
    uses: [shallot, garlic, ginger, ground-turmeric, ground-coriander, vegetable-oil]
    timer: { minutes: 4, label: Paste }
  - text: Add the lemongrass, lime leaves, chicken, water and salt. Simmer for 25 minutes, until the chicken is cooked through and pulls apart.
    uses: [lemongrass, lime-leaves, chicken-thigh, water, salt]
    timer: { minutes: 25, label: Chicken }
  - text: Meanwhile, boil the eggs for 8 minutes, then cool, peel and halve. Cover the vermicelli with boiling water for 4 minutes and drain.
    uses: [egg, rice-vermicelli]
    timer: { minutes: 8, label: Eggs }
  - text: Lift out and shred the chicken, and discard the lemongrass and leaves. Simmer the cabbage in the broth for 1 minute.
    uses: [white-cabbage]
  - text: Divide the noodles, chicken, eggs and tomatoes between bowls, ladle over the soup and serve with the lime.
    uses: [tomato, lime]
