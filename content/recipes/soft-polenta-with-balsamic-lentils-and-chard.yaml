title: Soft polenta with balsamic lentils and chard
description: Glossy, sweet-sharp lentils and greens over a pool of golden polenta.
tags: [lunch, dinner, italian, autumn, winter]
minutes: 20
servings: 2
published: 2026-10-01
ingredients:
  - 2.5 tbsp olive-oil
  - 1 red-onion, sliced
  - 200 g chard, stalks sliced and leaves torn
  - 2 clove garlic, sliced
  - 300 g cooked-lentils
  - 150 g passata
  - 1.5 tbsp balsamic-vinegar
  - 550 ml water
  - 0.5 tsp salt
  - 110 g polenta, quick-cook
  - 2 tbsp nutritional-yeast
steps:
  - text: Fry the onion and chard stalks in half the oil over a medium heat for 5 minutes, until softened.
    uses: [red-onion, chard, olive-oil]
    timer: { minutes: 5, label: Onion }
  - text: Add the garlic, chard leaves, lentils, passata, vinegar and half the salt. Cover and simmer over a low heat for 7 minutes, until the leaves are tender.
    uses: [garlic, chard, cooked-lentils, passata, balsamic-vinegar, salt]
    timer: { minutes: 7, label: Lentils }
  - text: Meanwhile, boil the water with the remaining salt. Whisk in the polenta and stir over a low heat for 5 minutes, until thick.
    uses: [water, salt, polenta]
    timer: { minutes: 5, label: Polenta }
  - text: Beat in the nutritional yeast and remaining oil. Spoon into bowls and top with the lentils.
    uses: [nutritional-yeast, olive-oil]
