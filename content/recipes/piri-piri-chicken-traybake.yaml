title: Piri-piri chicken traybake
description: Chicken thighs in a quick chilli, garlic and lemon paste, roasted over potatoes and peppers.
tags: [dinner, portuguese, spring, summer, autumn, winter, traybake]
minutes: 55
servings: 4
published: 2026-01-23
ingredients:
  - 3 red-chilli
  - 4 clove garlic
  - 3 tsp smoked-paprika
  - 1 tsp dried-oregano
  - 1 lemon
  - 4 tbsp olive-oil
  - 1 tsp salt
  - 600 g chicken-thigh, skinless
  - 800 g potato, cut into thin wedges
  - 2 red-pepper, cut into strips
steps:
  - text: Heat the oven to 220°C (200°C fan). Toss the potatoes with half the oil and half the salt and roast for 15 minutes.
    uses: [potato, olive-oil, salt]
    timer: { minutes: 15, label: Potatoes }
  - text: Meanwhile, blend the chillies, garlic, paprika, oregano and the juice of the lemon with the remaining oil and salt. Rub over the chicken.
    uses: [red-chilli, garlic, smoked-paprika, dried-oregano, lemon, olive-oil, salt, chicken-thigh]
  - text: Turn the potatoes, add the peppers and lay the chicken on top.
    uses: [red-pepper]
  - text: Roast for 25 minutes, until the chicken is charred at the edges and its juices run clear, with no pink inside.
    timer: { minutes: 25, label: Chicken }
