title: Kedgeree
description: Gently curried rice with flakes of smoked haddock and just-set eggs.
tags: [breakfast, lunch, dinner, british, spring, summer, autumn, winter]
minutes: 30
servings: 2
published: 2026-12-28
ingredients:
  - 15 g butter
  - 1 onion, finely chopped
  - 3 tsp curry-powder
  - 120 g basmati-rice, rinsed
  - 260 ml water
  - 180 g smoked-haddock, skinned
  - 100 g frozen-peas
  - 2 egg
  - 10 g parsley, chopped
  - 0.5 lemon
steps:
  - text: Soften the onion in the butter over a medium heat for 5 minutes. Stir in the curry powder and rice.
    uses: [onion, butter, curry-powder, basmati-rice]
    timer: { minutes: 5, label: Onion }
  - text: Add the water and bring to the boil. Lay the haddock and peas on top, cover and cook over a low heat for 12 minutes, until the rice is tender and the fish flakes.
    uses: [water, smoked-haddock, frozen-peas]
    timer: { minutes: 12, label: Rice }
  - text: Meanwhile, boil the eggs for 8 minutes. Cool under the tap, peel and quarter.
    uses: [egg]
    timer: { minutes: 8, label: Eggs }
  - text: Rest the rice, covered, for 4 minutes. Fork through the fish and parsley and serve with the eggs and lemon.
    uses: [parsley, lemon]
    timer: { minutes: 4, label: Rest }
