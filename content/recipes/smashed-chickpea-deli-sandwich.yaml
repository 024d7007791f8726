title: Smashed chickpea deli sandwich
description: Creamy, crunchy and full of dill, in the style of a deli tuna salad.
tags: [lunch, american, spring, summer, autumn, winter, no-cook, lunchbox, budget]
minutes: 10
servings: 2
published: 2026-12-08
ingredients:
  - 1 can chickpea, drained and rinsed
  - 2.5 tbsp vegan-mayonnaise
  - 1 tsp dijon-mustard
  - 1 stalk celery, finely diced
  - 30 g gherkin, finely diced
  - 5 g dill, chopped
  - 0.25 tsp black-pepper
  - 4 slice wholemeal-bread
  - 40 g romaine-lettuce
  - 1 tomato, sliced
steps:
  - text: Crush the chickpeas with a fork until flaky. Stir in the mayonnaise and mustard.
    uses: [chickpea, vegan-mayonnaise, dijon-mustard]
  - text: Fold in the celery, gherkin, dill and black pepper.
    uses: [celery, gherkin, dill, black-pepper]
  - text: Sandwich the filling in the bread with the lettuce and tomato. Press gently and cut in half.
    uses: [wholemeal-bread, romaine-lettuce, tomato]
