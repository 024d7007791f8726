title: Pinchos morunos with tofu and tomato rice
description: Andalusia's cumin and paprika skewers, grilled until the edges char.
tags: [lunch, dinner, spanish, spring, summer]
minutes: 30
servings: 2
published: 2026-08-28
ingredients:
  - 300 g firm-tofu, cut into 3 cm cubes
  - 1 green-pepper, cut into squares
  - 1 red-onion, cut into wedges
  - 1.5 tbsp olive-oil
  - 2 tsp smoked-paprika
  - 1.5 tsp ground-cumin
  - 1 tsp dried-oregano
  - 2 clove garlic, crushed
  - 1 lemon
  - 0.5 tsp salt
  - 100 g long-grain-rice
  - 2 tomato, diced
steps:
  - text: Mix the oil, paprika, cumin, oregano, garlic, most of the salt and half the lemon's juice. Turn the tofu, pepper and onion in it.
    uses: [olive-oil, smoked-paprika, ground-cumin, dried-oregano, garlic, salt, lemon, firm-tofu, green-pepper, red-onion]
  - text: Heat the grill to high and thread everything on to metal skewers.
  - text: Grill for 14 minutes, turning twice, until charred at the edges.
    timer: { minutes: 14, label: Skewers }
  - text: Meanwhile, boil the rice in plenty of water for about 12 minutes, until tender. Drain and stir in the tomatoes and remaining salt.
    uses: [long-grain-rice, tomato, salt]
    timer: { minutes: 12, label: Rice }
  - text: Serve the skewers on the rice, with the rest of the lemon squeezed over.
    uses: [lemon]
