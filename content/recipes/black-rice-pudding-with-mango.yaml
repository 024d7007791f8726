title: Black rice pudding with mango
description: "Balinese bubur injin: nutty purple rice sweetened with palm sugar, under salted coconut milk and mango."
tags: [breakfast, indonesian, spring, summer, batch]
minutes: 65
servings: 4
published: 2026-04-09
ingredients:
  - 240 g black-rice, rinsed
  - 1200 ml water
  - 45 g palm-sugar
  - 240 ml coconut-milk
  - 0.25 tsp salt
  - 2 mango, diced
  - 20 g coconut-flakes
steps:
  - text: Bring the rice and water to the boil. Simmer half covered over a low heat for 45 minutes, stirring now and then, until the grains are soft and beginning to split.
    uses: [black-rice, water]
    timer: { minutes: 45, label: Rice }
  - text: Add the palm sugar and half the coconut milk. Stir over a medium heat for 7 minutes, until as thick as porridge.
    uses: [palm-sugar, coconut-milk]
    timer: { minutes: 7, label: Thickening }
  - text: Warm the remaining coconut milk with the salt in a small pan until steaming.
    uses: [coconut-milk, salt]
  - text: Spoon the rice into bowls, pour over the salted coconut milk and top with the mango and coconut flakes.
    uses: [mango, coconut-flakes]
