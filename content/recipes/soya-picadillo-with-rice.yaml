title: Soya picadillo with rice
description: Sweet and savoury Cuban mince with green olives and raisins.
tags: [lunch, dinner, cuban, spring, summer, autumn, winter, family, budget]
minutes: 25
servings: 2
published: 2026-05-11
ingredients:
  - 1.5 tbsp olive-oil
  - 1 onion, finely chopped
  - 1 green-pepper, diced
  - 3 clove garlic, crushed
  - 2 tsp ground-cumin
  - 1 tsp dried-oregano
  - 100 g dried-soya-mince
  - 250 g passata
  - 300 ml gluten-free-vegetable-stock, hot
  - 35 g green-olive, sliced
  - 25 g raisins
  - 110 g long-grain-rice
steps:
  - text: Heat the oil in a frying pan over a medium heat. Fry the onion and green pepper for 5 minutes, until soft. Stir in the garlic, cumin and oregano.
    uses: [olive-oil, onion, green-pepper, garlic, ground-cumin, dried-oregano]
    timer: { minutes: 5, label: Vegetables }
  - text: Add the soya mince, passata, stock, olives and raisins. Simmer for 13 minutes, until the mince is tender and the sauce is thick.
    uses: [dried-soya-mince, passata, gluten-free-vegetable-stock, green-olive, raisins]
    timer: { minutes: 13, label: Picadillo }
  - text: Meanwhile, boil the rice in plenty of water for 12 minutes, until tender. Drain and serve with the picadillo.
    uses: [long-grain-rice]
    timer: { minutes: 12, label: Rice }
