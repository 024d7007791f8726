title: Loubia with spinach
description: White beans stewed with paprika, ginger and preserved lemon, ready for bread.
tags: [lunch, dinner, moroccan, spring, summer, autumn, winter, one-pot, budget]
minutes: 20
servings: 2
published: 2026-07-17
ingredients:
  - 2 tbsp olive-oil
  - 3 clove garlic, crushed
  - 3 tbsp tomato-puree
  - 2 tsp paprika
  - 1 tsp ground-cumin
  - 0.5 tsp ground-ginger
  - 2 can cannellini-beans, drained and rinsed
  - 300 ml water, hot
  - 100 g baby-spinach
  - 0.5 preserved-lemon, finely chopped
  - 5 g parsley
  - 2 slice crusty-bread
steps:
  - text: Heat the oil in a saucepan over a medium heat. Fry the garlic, tomato purée, paprika, cumin and ginger for 2 minutes, until brick red.
    uses: [olive-oil, garlic, tomato-puree, paprika, ground-cumin, ground-ginger]
    timer: { minutes: 2, label: Spices }
  - text: Add the beans and water. Simmer for 9 minutes, crushing a spoonful of beans, until creamy.
    uses: [cannellini-beans, water]
    timer: { minutes: 9, label: Beans }
  - text: Stir in the spinach and preserved lemon until the leaves wilt. Scatter with the parsley and serve with the bread.
    uses: [baby-spinach, preserved-lemon, parsley, crusty-bread]
