title: Matcha and kiwi smoothie bowl
description: Grassy green tea, banana and thick soya yoghurt in a cool, pale green bowl topped with sharp kiwi.
tags: [breakfast, japanese, no-cook, winter, spring]
minutes: 10
servings: 2
published: 2026-05-29
ingredients:
  - 2 tsp matcha
  - 350 g greek-style-soy-yoghurt
  - 30 g baby-spinach
  - 2 banana
  - 150 g frozen-mango
  - 2 kiwi, sliced
  - 20 g coconut-flakes
  - 1 tbsp chia-seeds
steps:
  - text: Blend the matcha, yoghurt and spinach for 30 seconds, until no flecks of leaf remain.
    uses: [matcha, greek-style-soy-yoghurt, baby-spinach]
  - text: Add the bananas and mango and blend until thick and smooth.
    uses: [banana, frozen-mango]
  - text: Divide between bowls and top with the kiwi, coconut flakes and chia seeds.
    uses: [kiwi, coconut-flakes, chia-seeds]
