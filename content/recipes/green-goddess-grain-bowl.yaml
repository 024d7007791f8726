title: Green goddess grain bowl
description: Asparagus, peas and edamame with a thick, herby avocado dressing.
tags: [lunch, dinner, american, spring, bowl]
minutes: 15
servings: 2
published: 2026-12-19
ingredients:
  - 250 g edamame, podded
  - 120 g frozen-peas
  - 150 g asparagus, halved
  - 0.5 avocado
  - 15 g basil
  - 10 g chives
  - 1 clove garlic
  - 80 ml water
  - 0.5 tsp salt
  - 1 lemon
  - 250 g cooked-quinoa
  - 60 g radish, sliced
  - 4 tbsp hemp-seeds
steps:
  - text: Boil the edamame, peas and asparagus for 4 minutes, until bright and just tender. Cool under the tap and drain.
    uses: [edamame, frozen-peas, asparagus]
    timer: { minutes: 4, label: Greens }
  - text: Blend the avocado, basil, chives, garlic, water and salt with the juice of the lemon until smooth.
    uses: [avocado, basil, chives, garlic, water, salt, lemon]
  - text: Divide the quinoa between bowls. Add the green vegetables and radishes, spoon over the dressing and scatter with the hemp seeds.
    uses: [cooked-quinoa, radish, hemp-seeds]
