title: Warm Puy lentil salad with beetroot and walnuts
description: Lentils soak up a sharp mustard dressing while they are warm, with sweet beetroot and apple for contrast.
tags: [lunch, dinner, french, autumn, winter, salad, lunchbox]
minutes: 15
servings: 2
published: 2026-03-10
ingredients:
  - 400 g cooked-puy-lentils
  - 200 g cooked-beetroot, cut into wedges
  - 1 apple, thinly sliced
  - 1 shallot, finely chopped
  - 40 g walnut
  - 50 g watercress
  - 2 tsp dijon-mustard
  - 1.5 tbsp red-wine-vinegar
  - 2 tbsp olive-oil
  - 0.25 tsp salt
steps:
  - text: Whisk the shallot, mustard, vinegar, salt and oil in a large bowl.
    uses: [shallot, dijon-mustard, red-wine-vinegar, salt, olive-oil]
  - text: Toast the walnuts in a dry frying pan over a medium heat for 3 minutes, until fragrant, then tip out and break up.
    uses: [walnut]
    timer: { minutes: 3, label: Walnuts }
  - text: Warm the lentils in the same pan for 2 minutes, until steaming, and stir them into the dressing.
    uses: [cooked-puy-lentils]
  - text: Fold in the beetroot, apple and watercress and scatter with the walnuts.
    uses: [cooked-beetroot, apple, watercress]
