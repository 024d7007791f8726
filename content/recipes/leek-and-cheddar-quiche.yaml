title: Leek and cheddar quiche
description: Slow-cooked leeks in a trembling custard, with a properly crisp base.
tags: [lunch, dinner, french, winter, spring, lunchbox]
minutes: 75
servings: 4
published: 2026-11-14
ingredients:
  - 250 g shortcrust-pastry, rolled out
  - 15 g butter
  - 3 leek, thinly sliced
  - 4 egg
  - 200 ml milk
  - 2 tsp dijon-mustard
  - 0.5 tsp salt
  - 90 g cheddar, grated
  - 5 g chives, snipped
  - 100 g salad-leaves
steps:
  - text: Heat the oven to 200°C (180°C fan). Line a tart tin with the pastry, prick it and cover with baking paper and baking beans.
    uses: [shortcrust-pastry]
  - text: Bake for 20 minutes, lifting out the paper and beans for the last 5 minutes, until sandy and dry.
    timer: { minutes: 20, label: Pastry }
  - text: Meanwhile, cook the leeks in the butter over a medium-low heat for about 12 minutes, until soft. Beat the eggs with the milk, mustard, salt and chives.
    uses: [leek, butter, egg, milk, dijon-mustard, chives, salt]
    timer: { minutes: 12, label: Leeks }
  - text: Turn the oven to 180°C (160°C fan). Spread the leeks and Cheddar in the case and pour in the custard.
    uses: [cheddar]
  - text: Bake for 30 minutes, until just set in the middle. Cool for a few minutes and serve with the salad leaves.
    uses: [salad-leaves]
    timer: { minutes: 30, label: Quiche }
