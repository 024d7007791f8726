title: Coronation chickpea sandwich
description: Crushed chickpeas in a mild, fruity curry dressing, piled thick between wholemeal slices.
tags: [lunch, british, spring, summer, autumn, winter, no-cook, lunchbox, budget]
minutes: 10
servings: 2
published: 2026-05-03
ingredients:
  - 1 can chickpea, drained and rinsed
  - 80 g fortified-soy-yoghurt, unsweetened
  - 1 tbsp mango-chutney
  - 1.5 tsp curry-powder
  - 20 g sultanas
  - 2 spring-onion, sliced
  - 4 slice wholemeal-bread
  - 1 little-gem-lettuce, leaves separated
steps:
  - text: Mix the yoghurt, chutney and curry powder in a bowl.
    uses: [fortified-soy-yoghurt, mango-chutney, curry-powder]
  - text: Add the chickpeas and crush with a fork until the mixture holds together. Stir in the sultanas and spring onions.
    uses: [chickpea, sultanas, spring-onion]
  - text: Sandwich between the slices of bread with the lettuce, press gently and cut in half.
    uses: [wholemeal-bread, little-gem-lettuce]
