title: Rye porridge with cardamom apple
description: Rye flakes make a darker, maltier porridge that stands up well to spiced apple and tart lingonberry jam.
tags: [breakfast, finnish, autumn, winter, budget]
minutes: 15
servings: 2
published: 2026-09-26
ingredients:
  - 100 g rye-flakes
  - 400 ml fortified-oat-drink
  - 150 ml water
  - 1 apple, cored and sliced
  - 0.25 tsp ground-cardamom
  - 2 tbsp lingonberry-jam
  - 2 tbsp sunflower-seeds
steps:
  - text: Bring the rye flakes, oat drink and two thirds of the water to a simmer. Cook over a low heat for 10 minutes, stirring often, until thick and tender.
    uses: [rye-flakes, fortified-oat-drink, water]
    timer: { minutes: 10, label: Porridge }
  - text: Meanwhile, cook the apple, cardamom and remaining water in a small covered pan over a medium heat for about 5 minutes, until soft.
    uses: [apple, ground-cardamom, water]
    timer: { minutes: 5, label: Apple }
  - text: Spoon the porridge into bowls and top with the apple, jam and sunflower seeds.
    uses: [lingonberry-jam, sunflower-seeds]
