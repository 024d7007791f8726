title: Beetroot borani with lentils and walnuts
description: Shocking pink garlic yoghurt piled with dressed lentils, for scooping with flatbread.
tags: [lunch, dinner, persian, autumn, winter, no-cook]
minutes: 10
servings: 2
published: 2026-10-03
ingredients:
  - 200 g cooked-beetroot, grated
  - 300 g low-fat-greek-yoghurt
  - 1 clove garlic, crushed
  - 0.25 tsp salt
  - 1 can tinned-lentils, drained and rinsed
  - 0.5 tbsp extra-virgin-olive-oil
  - 10 g dill, chopped
  - 0.5 lemon
  - 20 g walnut, broken
  - 2 flatbread
steps:
  - text: Stir the beetroot into the yoghurt with the garlic and half the salt. Spread over plates.
    uses: [cooked-beetroot, low-fat-greek-yoghurt, garlic, salt]
  - text: Toss the lentils with the oil, dill, remaining salt and the juice of the lemon.
    uses: [tinned-lentils, extra-virgin-olive-oil, dill, salt, lemon]
  - text: Spoon the lentils over the yoghurt, scatter with the walnuts and serve with the flatbreads.
    uses: [walnut, flatbread]
