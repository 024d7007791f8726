title: Peruvian quinoa and apple porridge
description: Quinoa simmered with apple, cinnamon and clove, after the warm cups sold on Lima's streets.
tags: [breakfast, peruvian, autumn, winter]
minutes: 30
servings: 2
published: 2026-07-07
ingredients:
  - 2 apple, cored
  - 110 g quinoa, rinsed
  - 300 ml water
  - 1 cinnamon-stick
  - 2 cloves
  - 250 ml fortified-rice-drink
  - 30 g raisins
  - 2 tbsp pumpkin-seeds
steps:
  - text: Grate half the apple into a saucepan. Add the quinoa, water, cinnamon and cloves and bring to the boil.
    uses: [apple, quinoa, water, cinnamon-stick, cloves]
  - text: Cover and simmer over a low heat for 14 minutes, until the grains uncurl.
    timer: { minutes: 14, label: Quinoa }
  - text: Add the rice drink and raisins. Simmer uncovered for 5 minutes, stirring, until creamy. Fish out the spices.
    uses: [fortified-rice-drink, raisins]
    timer: { minutes: 5, label: Porridge }
  - text: Slice the remaining apple over the top and scatter with the pumpkin seeds.
    uses: [apple, pumpkin-seeds]
