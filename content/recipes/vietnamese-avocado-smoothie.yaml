title: Vietnamese avocado smoothie
description: Sinh tố bơ treats avocado as the fruit it is, whipped with coconut and ice until it is almost ice cream.
tags: [breakfast, vietnamese, no-cook, spring, summer]
minutes: 5
servings: 2
published: 2026-03-01
ingredients:
  - 2 avocado, ripe
  - 1 banana
  - 400 ml fortified-coconut-drink
  - 1.5 tbsp maple-syrup
  - 0.5 lime
  - 150 g ice
steps:
  - text: Scoop the avocados into a blender and add the banana, coconut drink and maple syrup.
    uses: [avocado, banana, fortified-coconut-drink, maple-syrup]
  - text: Squeeze in the lime, add the ice and blend on high for 1 minute, until no chips of ice remain.
    uses: [lime, ice]
  - text: Pour into glasses and serve at once, with spoons.
    uses: []
