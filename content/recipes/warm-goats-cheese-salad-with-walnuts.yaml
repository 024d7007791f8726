title: Warm goat's cheese salad with walnuts
description: 'Salade de chèvre chaud: molten cheese on toast, a thread of honey and well-dressed leaves.'
tags: [lunch, french, spring, autumn, salad]
minutes: 15
servings: 2
published: 2026-06-28
ingredients:
  - 0.5 baguette, sliced
  - 100 g goats-cheese, cut into rounds
  - 0.5 tbsp honey
  - 1 tsp dijon-mustard
  - 1 tbsp red-wine-vinegar
  - 1 tbsp olive-oil
  - 100 g salad-leaves
  - 1 apple, thinly sliced
  - 25 g walnut
steps:
  - text: Heat the grill to high and toast the baguette slices on one side.
    uses: [baguette]
  - text: Turn them over, top with the goat's cheese and honey and grill for 3 minutes, until soft and browning.
    uses: [goats-cheese, honey]
    timer: { minutes: 3, label: Toasts }
  - text: Whisk the mustard, vinegar and oil and toss with the salad leaves, apple and walnuts. Set the hot toasts on top.
    uses: [dijon-mustard, red-wine-vinegar, olive-oil, salad-leaves, apple, walnut]
