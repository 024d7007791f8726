title: Buckwheat galettes with spinach and egg
description: Brittany's crisp, nutty pancakes, folded square around melted cheese and a soft yolk.
tags: [lunch, dinner, french, spring]
minutes: 30
servings: 2
published: 2026-02-09
ingredients:
  - 100 g buckwheat-flour
  - 3 egg
  - 220 ml water
  - 0.25 tsp salt
  - 15 g butter
  - 200 g spinach
  - 70 g cheddar, grated
  - 0.25 tsp black-pepper
steps:
  - text: Set aside one of the eggs per person. Whisk the rest with the flour, water and salt and rest for 10 minutes.
    uses: [egg, buckwheat-flour, water, salt]
    timer: { minutes: 10, label: Batter }
  - text: Meanwhile, wilt the spinach in a large non-stick frying pan over a medium heat. Squeeze it dry and wipe the pan.
    uses: [spinach]
  - text: For each galette, melt a little butter over a medium-high heat and swirl in a share of the batter. Cook for 2 minutes, until dry on top.
    uses: [butter]
  - text: Add Cheddar and spinach and crack an egg into the middle. Fold in the four sides, cover and cook over a medium-low heat for 4 minutes, until the white is set. Add the pepper.
    uses: [cheddar, egg, black-pepper]
    timer: { minutes: 4, label: Egg }
