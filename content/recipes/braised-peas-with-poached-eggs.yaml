title: Braised peas with poached eggs
description: Ervilhas com ovos turns a bag of frozen peas into a smoky, comforting supper.
tags: [lunch, dinner, portuguese, spring, one-pot, budget]
minutes: 20
servings: 2
published: 2026-09-08
ingredients:
  - 1 tbsp olive-oil
  - 1 onion, finely chopped
  - 2 clove garlic, chopped
  - 1.5 tsp smoked-paprika
  - 100 g passata
  - 150 ml vegetable-stock
  - 450 g frozen-peas
  - 4 egg
  - 10 g coriander, chopped
  - 2 slice crusty-bread
steps:
  - text: Soften the onion in the oil in a wide pan over a medium heat for 4 minutes. Stir in the garlic and paprika.
    uses: [onion, olive-oil, garlic, smoked-paprika]
    timer: { minutes: 4, label: Onion }
  - text: Add the passata, stock and peas, bring to the boil and simmer for 4 minutes.
    uses: [passata, vegetable-stock, frozen-peas]
    timer: { minutes: 4, label: Peas }
  - text: Make hollows and crack in the eggs. Cover and cook over a medium-low heat for 5 minutes, until the whites are set.
    uses: [egg]
    timer: { minutes: 5, label: Eggs }
  - text: Scatter with the coriander and serve with the bread.
    uses: [coriander, crusty-bread]
