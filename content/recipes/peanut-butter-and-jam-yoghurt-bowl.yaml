title: Peanut butter and jam yoghurt bowl
description: The lunchbox classic as a breakfast bowl, with a quick raspberry jam.
tags: [breakfast, american, spring, summer, autumn, winter, family]
minutes: 10
servings: 2
published: 2026-01-10
ingredients:
  - 200 g raspberry
  - 1 tbsp maple-syrup
  - 1 tbsp chia-seeds
  - 600 g greek-style-soy-yoghurt
  - 3 tbsp peanut-butter
  - 2.5 tbsp hemp-seeds
  - 15 g roasted-peanuts
steps:
  - text: Cook half the raspberries with the maple syrup in a small pan over a medium heat for 3 minutes, crushing them, until saucy.
    uses: [raspberry, maple-syrup]
    timer: { minutes: 3, label: Berries }
  - text: Stir in the chia seeds and leave off the heat for 4 minutes, until jammy.
    uses: [chia-seeds]
    timer: { minutes: 4, label: Jam }
  - text: Divide the yoghurt between bowls. Swirl in the peanut butter and jam and scatter with the hemp seeds, peanuts and remaining raspberries.
    uses: [greek-style-soy-yoghurt, peanut-butter, hemp-seeds, roasted-peanuts, raspberry]
