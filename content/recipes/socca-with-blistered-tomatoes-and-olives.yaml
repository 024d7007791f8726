title: Socca with blistered tomatoes and olives
description: The crisp-edged chickpea pancake of Nice, made in a frying pan and heaped with sweet tomatoes.
tags: [breakfast, lunch, french, summer]
minutes: 25
servings: 2
published: 2026-11-15
ingredients:
  - 120 g chickpea-flour
  - 220 ml water
  - 2 tbsp olive-oil
  - 0.25 tsp salt
  - 2 g rosemary, leaves chopped
  - 200 g cherry-tomato
  - 30 g black-olive, halved
  - 30 g rocket
steps:
  - text: Whisk the flour, water, salt, rosemary and half the oil to a smooth batter. Rest for 10 minutes.
    uses: [chickpea-flour, water, salt, rosemary, olive-oil]
    timer: { minutes: 10, label: Batter }
  - text: Meanwhile, fry the tomatoes in a little of the oil in a non-stick pan over a high heat for 4 minutes, until they split. Tip out and wipe the pan.
    uses: [cherry-tomato, olive-oil]
    timer: { minutes: 4, label: Tomatoes }
  - text: Make one pancake per person, using the remaining oil. Cook over a medium-high heat for 3 minutes, until set and crisp at the edge, then flip and cook for 2 minutes more.
    uses: [olive-oil]
    timer: { minutes: 3, label: First side }
  - text: Top with the tomatoes, olives and rocket.
    uses: [black-olive, rocket]
