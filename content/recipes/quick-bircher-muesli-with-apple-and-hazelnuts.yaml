title: Quick Bircher muesli with apple and hazelnuts
description: Grated apple softens the oats in minutes, so there is no need to plan the night before.
tags: [breakfast, swiss, spring, summer, autumn, winter, no-cook]
minutes: 15
servings: 2
published: 2026-05-27
ingredients:
  - 90 g rolled-oats
  - 150 ml fortified-soy-drink
  - 200 g fortified-soy-yoghurt
  - 2 apple
  - 0.5 lemon
  - 30 g raisins
  - 30 g hazelnut, roughly chopped
steps:
  - text: Stir the oats, soya drink and raisins together in a bowl.
    uses: [rolled-oats, fortified-soy-drink, raisins]
  - text: Coarsely grate half the apples, skin and all. Stir into the oats with the yoghurt and the juice of the lemon.
    uses: [apple, fortified-soy-yoghurt, lemon]
  - text: Leave for 10 minutes, until the oats are soft and have taken up the liquid.
    uses: []
    timer: { minutes: 10, label: Soak }
  - text: Slice the remaining apple. Spoon the muesli into bowls and top with the slices and the hazelnuts.
    uses: [apple, hazelnut]
