title: Tofu souvlaki with tzatziki
description: Lemon and oregano skewers, charred under the grill, with a dairy-free tzatziki.
tags: [lunch, dinner, greek, summer]
minutes: 30
servings: 2
published: 2026-09-28
ingredients:
  - 300 g firm-tofu, patted dry and cubed
  - 1 red-pepper, cut into chunks
  - 1 red-onion, cut into wedges
  - 1 tbsp olive-oil
  - 2 tsp dried-oregano
  - 0.5 lemon
  - 2 clove garlic, crushed
  - 0.5 tsp salt
  - 0.5 cucumber, grated
  - 150 g greek-style-soy-yoghurt, unsweetened
  - 2 pitta
steps:
  - text: Heat the grill to high. Toss the tofu, red pepper and onion with the oil, oregano, the juice of the lemon, half the garlic and most of the salt.
    uses: [firm-tofu, red-pepper, red-onion, olive-oil, dried-oregano, lemon, garlic, salt]
  - text: Thread on to metal skewers. Grill for 14 minutes, turning twice, until charred at the edges.
    timer: { minutes: 14, label: Skewers }
  - text: Meanwhile, squeeze the cucumber dry and stir it into the yoghurt with the remaining garlic and salt.
    uses: [cucumber, greek-style-soy-yoghurt, garlic, salt]
  - text: Warm the pittas under the grill and serve with the skewers and tzatziki.
    uses: [pitta]
