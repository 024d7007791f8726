title: Chermoula sea bass with potatoes and peppers
description: Fish in a punchy coriander and cumin paste, baked on a bed of sliced vegetables.
tags: [dinner, moroccan, summer, traybake]
minutes: 50
servings: 2
published: 2026-10-14
ingredients:
  - 450 g waxy-potato, thinly sliced
  - 1 red-pepper, sliced
  - 3 tbsp olive-oil
  - 0.5 tsp salt
  - 30 g coriander
  - 2 clove garlic
  - 1.5 tsp ground-cumin
  - 1 tsp paprika
  - 0.5 lemon
  - 260 g sea-bass, boneless fillets
  - 150 g cherry-tomato
steps:
  - text: Heat the oven to 210°C (190°C fan). Toss the potatoes and red pepper with half the oil and half the salt. Roast for 28 minutes, until tender.
    uses: [waxy-potato, red-pepper, olive-oil, salt]
    timer: { minutes: 28, label: Vegetables }
  - text: Meanwhile, blend the coriander, garlic, cumin, paprika and the juice of the lemon with the remaining oil and salt. Set half aside for serving, away from the raw fish.
    uses: [coriander, garlic, ground-cumin, paprika, lemon, olive-oil, salt]
  - text: Spread the rest of the paste on the sea bass. Lay it on the vegetables with the tomatoes and bake for 9 minutes, until opaque and flaking.
    uses: [sea-bass, cherry-tomato]
    timer: { minutes: 9, label: Fish }
  - text: Spoon over the reserved paste and serve from the tray.
