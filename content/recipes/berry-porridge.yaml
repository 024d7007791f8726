title: Berry porridge
description: Creamy oats with half the berries melted in and the rest piled on top.
tags: [breakfast, british, spring, summer, autumn, winter, family, budget]
minutes: 10
servings: 2
published: 2026-01-08
ingredients:
  - 100 g rolled-oats
  - 500 ml fortified-oat-drink
  - 1 banana, sliced
  - 100 g blueberry
  - 100 g raspberry
  - 2 tbsp pumpkin-seeds
  - 1 tbsp maple-syrup
steps:
  - text: Put the oats and oat drink in a saucepan and bring to a simmer over a medium heat.
    uses: [rolled-oats, fortified-oat-drink]
  - text: Turn the heat to low and cook for 4 minutes, stirring often, until thick and creamy.
    uses: []
    timer: { minutes: 4, label: Porridge }
  - text: Stir in half the blueberries and raspberries and cook for 1 minute, until they start to burst.
    uses: [blueberry, raspberry]
  - text: Divide between bowls and top with the banana, the remaining berries, the pumpkin seeds and the maple syrup.
    uses: [banana, pumpkin-seeds, maple-syrup]
