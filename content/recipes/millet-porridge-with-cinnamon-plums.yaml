title: Millet porridge with cinnamon plums
description: Jaglanka is Poland's golden, gently nutty porridge, here under a spoonful of warm, jammy plums.
tags: [breakfast, polish, summer, autumn]
minutes: 25
servings: 2
published: 2026-02-27
ingredients:
  - 100 g millet
  - 400 ml fortified-rice-drink
  - 150 ml water
  - 4 plum, stoned and quartered
  - 1 tbsp maple-syrup
  - 0.5 tsp ground-cinnamon
  - 1 tbsp poppy-seeds
steps:
  - text: Rinse the millet in a sieve under the hot tap to remove its bitterness.
    uses: [millet]
  - text: Bring it to the boil with the rice drink and two thirds of the water. Cover and cook over a low heat for 18 minutes, stirring now and then, until soft and creamy.
    uses: [fortified-rice-drink, water]
    timer: { minutes: 18, label: Millet }
  - text: Meanwhile, simmer the plums, maple syrup, cinnamon and remaining water over a medium heat for about 6 minutes, until the fruit slumps.
    uses: [plum, maple-syrup, ground-cinnamon, water]
    timer: { minutes: 6, label: Plums }
  - text: Spoon the porridge into bowls and top with the plums, their juice and the poppy seeds.
    uses: [poppy-seeds]
