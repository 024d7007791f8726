title: Jamaican cornmeal porridge
description: Smooth, golden porridge made with coconut milk, cinnamon and nutmeg.
tags: [breakfast, caribbean, spring, summer, autumn, winter, family, budget]
minutes: 15
servings: 2
published: 2026-12-10
ingredients:
  - 90 g cornmeal, fine
  - 400 ml water, cold
  - 200 ml light-coconut-milk
  - 0.5 tsp ground-cinnamon
  - 0.25 tsp nutmeg
  - 1.5 tbsp brown-sugar
  - 1 tsp vanilla-extract
  - 1 banana, sliced
  - 0.5 mango, diced
steps:
  - text: Whisk the cornmeal with the water in a saucepan until there are no lumps.
    uses: [cornmeal, water]
  - text: Add the coconut milk, cinnamon and nutmeg. Bring to a simmer over a medium heat, whisking all the time.
    uses: [light-coconut-milk, ground-cinnamon, nutmeg]
  - text: Turn the heat to low and cook for 9 minutes, whisking often, until thick and no longer gritty.
    uses: []
    timer: { minutes: 9, label: Porridge }
  - text: Stir in the sugar and vanilla. Pour into bowls and top with the banana and mango.
    uses: [brown-sugar, vanilla-extract, banana, mango]
