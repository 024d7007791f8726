title: Labneh toast with cucumber and za'atar
description: Tangy strained yoghurt, cold cucumber and herby oil on hot toast.
tags: [breakfast, lebanese, spring, summer]
minutes: 10
servings: 2
published: 2026-10-26
ingredients:
  - 2 tsp zaatar
  - 1 tbsp extra-virgin-olive-oil
  - 4 slice wholemeal-bread
  - 160 g labneh
  - 0.5 cucumber, thinly sliced
  - 40 g radish, thinly sliced
  - 5 g mint, leaves picked
steps:
  - text: Stir the za'atar into the oil in a cup.
    uses: [zaatar, extra-virgin-olive-oil]
  - text: Toast the bread until crisp and spread it thickly with the labneh.
    uses: [wholemeal-bread, labneh]
  - text: Overlap the cucumber and radishes on top. Spoon over the za'atar oil and finish with the mint.
    uses: [cucumber, radish, mint]
