title: Chłodnik with egg and warm potatoes
description: A shocking pink chilled soup of beetroot and kefir, eaten with hot dill potatoes.
tags: [lunch, dinner, polish, spring, summer, soup]
minutes: 20
servings: 2
published: 2026-11-30
ingredients:
  - 350 g new-potato, quartered
  - 2 egg
  - 250 g cooked-beetroot, chilled
  - 500 ml kefir, chilled
  - 150 g greek-yoghurt
  - 0.5 cucumber, diced
  - 80 g radish, sliced
  - 0.5 lemon
  - 0.25 tsp salt
  - 15 g dill, chopped
steps:
  - text: Boil the potatoes for 12 minutes, until tender, adding the eggs for the last 8 minutes. Cool the eggs under the tap, then peel and halve.
    uses: [new-potato, egg]
    timer: { minutes: 12, label: Potatoes }
  - text: Meanwhile, grate the beetroot into a bowl and stir in the kefir, yoghurt, salt and the juice of the lemon.
    uses: [cooked-beetroot, kefir, greek-yoghurt, salt, lemon]
  - text: Add the cucumber, radishes and half the dill. Ladle into bowls and top with the eggs.
    uses: [cucumber, radish, dill]
  - text: Toss the potatoes with the remaining dill and serve alongside.
    uses: [dill]
