title: Lentil moussaka
description: Roast aubergine, potato and cinnamon-scented lentils under a golden yoghurt custard.
tags: [dinner, greek, summer, autumn, batch]
minutes: 90
servings: 4
published: 2026-07-01
ingredients:
  - 2 aubergine, cut into 1 cm slices
  - 500 g potato, cut into 5 mm slices
  - 3 tbsp olive-oil
  - 0.5 tsp salt
  - 1 onion, chopped
  - 3 clove garlic, crushed
  - 1 tsp ground-cinnamon
  - 2 tsp dried-oregano
  - 2 can tinned-lentils, drained
  - 1 can tinned-tomatoes
  - 400 g greek-yoghurt
  - 2 egg
  - 0.25 tsp nutmeg
  - 60 g vegetarian-hard-cheese, grated
steps:
  - text: Heat the oven to 220°C (200°C fan). Toss the aubergines and potatoes with most of the oil and half the salt. Roast on large trays for 25 minutes, until tender.
    uses: [aubergine, potato, olive-oil, salt]
    timer: { minutes: 25, label: Roast }
  - text: Meanwhile, fry the onion in the remaining oil over a medium heat for 6 minutes, until soft. Stir in the garlic, cinnamon and oregano.
    uses: [onion, olive-oil, garlic, ground-cinnamon, dried-oregano]
    timer: { minutes: 6, label: Onion }
  - text: Add the lentils, tomatoes and remaining salt. Simmer for 12 minutes, until thick.
    uses: [tinned-lentils, tinned-tomatoes, salt]
    timer: { minutes: 12, label: Lentils }
  - text: Whisk the yoghurt with the eggs, nutmeg and half the cheese. Turn the oven down to 190°C (170°C fan).
    uses: [greek-yoghurt, egg, nutmeg, vegetarian-hard-cheese]
  - text: Layer the potatoes, lentil sauce and aubergines in a baking dish. Spread the custard on top and add the remaining cheese.
    uses: [vegetarian-hard-cheese]
  - text: Bake for 30 minutes, until set and golden.
    timer: { minutes: 30, label: Bake }
  - text: Rest for 10 minutes, so that it cuts cleanly.
    timer: { minutes: 10, label: Rest }
