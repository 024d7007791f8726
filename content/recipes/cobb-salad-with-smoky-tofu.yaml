title: Cobb salad with smoky tofu
description: Neat rows of egg, avocado, tomato and crisp smoked tofu, with blue cheese dressing.
tags: [lunch, dinner, american, spring, summer, salad]
minutes: 20
servings: 2
published: 2026-04-24
ingredients:
  - 2 egg
  - 180 g smoked-tofu, diced
  - 2 slice wholemeal-bread, cubed
  - 1 tbsp olive-oil
  - 40 g blue-cheese
  - 80 g yoghurt
  - 0.5 tbsp red-wine-vinegar
  - 5 g chives, snipped
  - 1 avocado, sliced
  - 150 g cherry-tomato, halved
  - 160 g romaine-lettuce, chopped
steps:
  - text: Lower the eggs into boiling water and cook for 8 minutes. Cool under the tap, peel and halve.
    uses: [egg]
    timer: { minutes: 8, label: Eggs }
  - text: Meanwhile, fry the tofu and bread in the oil over a medium-high heat for 6 minutes, until both are crisp.
    uses: [smoked-tofu, wholemeal-bread, olive-oil]
    timer: { minutes: 6, label: Tofu }
  - text: Mash half the blue cheese with the yoghurt, vinegar and chives.
    uses: [blue-cheese, yoghurt, red-wine-vinegar, chives]
  - text: Arrange the eggs, tofu, croutons, avocado and tomatoes in rows on the lettuce. Add the dressing and crumble over the remaining cheese.
    uses: [avocado, cherry-tomato, romaine-lettuce, blue-cheese]
