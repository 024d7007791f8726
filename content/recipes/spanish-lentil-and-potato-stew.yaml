title: Spanish lentil and potato stew
description: 'Lentejas is what Spain eats on a cold Monday: lentils, potatoes and smoked paprika in one pot.'
tags: [lunch, dinner, spanish, autumn, winter, one-pot, batch, budget]
minutes: 50
servings: 4
published: 2026-07-09
ingredients:
  - 4 tbsp olive-oil
  - 1 onion, chopped
  - 1 green-pepper, chopped
  - 3 carrot, sliced
  - 4 clove garlic, chopped
  - 3 tsp smoked-paprika
  - 2 tomato, grated
  - 280 g brown-lentils, rinsed
  - 2 bay-leaf
  - 1300 ml water
  - 400 g potato, peeled and cut into chunks
  - 1.25 tsp salt
  - 1 tbsp sherry-vinegar
steps:
  - text: Soften the onion, pepper and carrots in the oil in a large pan over a medium heat for 6 minutes.
    uses: [onion, green-pepper, carrot, olive-oil]
    timer: { minutes: 6, label: Vegetables }
  - text: Stir in the garlic and paprika, then the tomatoes, lentils, bay leaves and water. Simmer for 12 minutes.
    uses: [garlic, smoked-paprika, tomato, brown-lentils, bay-leaf, water]
    timer: { minutes: 12, label: Lentils }
  - text: Add the potatoes and salt and simmer, half covered, for 20 minutes, until the lentils are soft and the broth has thickened.
    uses: [potato, salt]
    timer: { minutes: 20, label: Stew }
  - text: Remove the bay and stir in the vinegar.
    uses: [sherry-vinegar]
