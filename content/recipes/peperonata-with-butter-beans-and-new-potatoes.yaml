title: Peperonata with butter beans and new potatoes
description: Peppers stewed until sweet and slippery, with potatoes and beans to soak up the juices.
tags: [lunch, dinner, italian, summer, autumn, one-pot]
minutes: 45
servings: 2
published: 2026-10-12
ingredients:
  - 3 tbsp olive-oil
  - 1 red-onion, sliced
  - 2 red-pepper, cut into strips
  - 1 yellow-pepper, cut into strips
  - 2 clove garlic, sliced
  - 300 g new-potato, cut into 2 cm pieces
  - 200 g passata
  - 150 ml water
  - 0.5 tsp salt
  - 1 can butter-beans, drained and rinsed
  - 1 tbsp red-wine-vinegar
  - 10 g basil
steps:
  - text: Fry the onion, red peppers and yellow pepper in the oil in a wide pan over a medium heat for 7 minutes, until softening.
    uses: [red-onion, red-pepper, yellow-pepper, olive-oil]
    timer: { minutes: 7, label: Peppers }
  - text: Add the garlic, potatoes, passata, water and salt. Cover and simmer for 22 minutes, until the potatoes are tender.
    uses: [garlic, new-potato, passata, water, salt]
    timer: { minutes: 22, label: Stew }
  - text: Add the beans and vinegar and cook uncovered for 3 minutes, until the juices are syrupy. Tear in the basil.
    uses: [butter-beans, red-wine-vinegar, basil]
    timer: { minutes: 3, label: Beans }
