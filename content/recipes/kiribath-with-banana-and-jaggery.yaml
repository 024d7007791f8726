title: Kiribath with banana and jaggery
description: Sri Lanka's celebration breakfast of soft coconut milk rice, cut into diamonds and eaten with banana.
tags: [breakfast, sri-lankan, family, spring, summer, autumn, winter]
minutes: 45
servings: 4
published: 2026-03-29
ingredients:
  - 250 g pudding-rice, rinsed
  - 500 ml water
  - 300 ml coconut-milk
  - 0.5 tsp salt
  - 3 banana, sliced
  - 35 g jaggery, grated
steps:
  - text: Bring the rice and water to the boil. Cover and cook over a low heat for 13 minutes, until the water is absorbed.
    uses: [pudding-rice, water]
    timer: { minutes: 13, label: Rice }
  - text: Stir in the coconut milk and salt. Cover and cook very gently for 10 minutes, stirring twice, until soft, thick and sticky.
    uses: [coconut-milk, salt]
    timer: { minutes: 10, label: Coconut rice }
  - text: Turn on to a plate and press into a slab 3 cm thick with a wet spatula. Leave for 12 minutes to firm up.
    uses: []
    timer: { minutes: 12, label: Setting }
  - text: Cut into diamonds and serve warm with the bananas and jaggery.
    uses: [banana, jaggery]
