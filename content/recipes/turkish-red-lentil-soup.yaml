title: Turkish red lentil soup
description: Velvety mercimek çorbası, finished with sizzled mint oil and a hard squeeze of lemon.
tags: [lunch, dinner, turkish, autumn, winter, soup, budget, batch]
minutes: 30
servings: 4
published: 2026-11-01
ingredients:
  - 3 tbsp olive-oil
  - 1 onion, chopped
  - 2 carrot, grated
  - 2 tbsp tomato-puree
  - 2 tsp ground-cumin
  - 250 g red-lentils, rinsed
  - 1400 ml low-salt-vegetable-stock, hot
  - 0.25 tsp salt
  - 2 tsp dried-mint
  - 2 tsp aleppo-pepper
  - 1 lemon, cut into wedges
  - 4 slice crusty-bread
steps:
  - text: Heat half the oil in a large pan over a medium heat. Fry the onion and carrots for 5 minutes, until softening.
    uses: [olive-oil, onion, carrot]
    timer: { minutes: 5, label: Vegetables }
  - text: Stir in the tomato purée and cumin, then the lentils, stock and salt. Simmer, half covered, for 17 minutes, until the lentils collapse.
    uses: [tomato-puree, ground-cumin, red-lentils, low-salt-vegetable-stock, salt]
    timer: { minutes: 17, label: Lentils }
  - text: Meanwhile, warm the rest of the oil in a small pan over a low heat. Add the mint and Aleppo pepper and let them sizzle for 30 seconds.
    uses: [olive-oil, dried-mint, aleppo-pepper]
  - text: Blend the soup until smooth. Spoon the mint oil over each bowl and serve with the lemon and bread.
    uses: [lemon, crusty-bread]
