title: Mexican chocolate chia pudding
description: Warm, dark and scented with cinnamon, and set by the time you have dressed.
tags: [breakfast, mexican, spring, summer, autumn, winter]
minutes: 25
servings: 2
published: 2026-12-04
ingredients:
  - 400 ml fortified-rice-drink
  - 3 tbsp cocoa-powder
  - 1 tbsp maple-syrup
  - 1 tsp ground-cinnamon
  - 0.5 tsp vanilla-extract
  - 6 tbsp chia-seeds
  - 1 banana, sliced
  - 2 tbsp pumpkin-seeds
  - 1 tbsp cacao-nibs
steps:
  - text: Whisk the rice drink, cocoa, maple syrup, cinnamon and vanilla in a saucepan over a medium heat for 3 minutes, until steaming and smooth.
    uses: [fortified-rice-drink, cocoa-powder, maple-syrup, ground-cinnamon, vanilla-extract]
    timer: { minutes: 3, label: Cocoa }
  - text: Off the heat, whisk in the chia seeds. Leave for 18 minutes, whisking twice early on, until thick enough to hold a spoon mark.
    uses: [chia-seeds]
    timer: { minutes: 18, label: Set }
  - text: Layer into glasses with the banana. Top with the pumpkin seeds and cacao nibs.
    uses: [banana, pumpkin-seeds, cacao-nibs]
