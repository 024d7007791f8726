title: Pan-toasted muesli with strawberries
description: A few minutes in a frying pan turn oats and seeds into a warm, crunchy topping for yoghurt.
tags: [breakfast, swiss, spring, summer]
minutes: 15
servings: 2
published: 2026-07-10
ingredients:
  - 80 g gluten-free-oats
  - 2 tbsp pumpkin-seeds
  - 2 tbsp sunflower-seeds
  - 1 tbsp maple-syrup
  - 0.25 tsp ground-cinnamon
  - 200 g coconut-yoghurt
  - 250 g strawberry, halved
steps:
  - text: Stir the oats, pumpkin seeds and sunflower seeds in a dry frying pan over a medium heat for 5 minutes, until golden and biscuity.
    uses: [gluten-free-oats, pumpkin-seeds, sunflower-seeds]
    timer: { minutes: 5, label: Muesli }
  - text: Add the maple syrup and cinnamon and stir for 30 seconds. Spread on a plate and leave for 5 minutes to crisp.
    uses: [maple-syrup, ground-cinnamon]
    timer: { minutes: 5, label: Cool }
  - text: Divide the yoghurt between bowls and top with the strawberries and the muesli.
    uses: [coconut-yoghurt, strawberry]
