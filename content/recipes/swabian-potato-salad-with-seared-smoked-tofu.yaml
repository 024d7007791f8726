title: Swabian potato salad with seared smoked tofu
description: "No mayonnaise here: warm potatoes soak in hot stock, mustard and vinegar until they turn glossy."
tags: [lunch, dinner, german, spring, summer, salad]
minutes: 30
servings: 2
published: 2026-11-19
ingredients:
  - 500 g waxy-potato, sliced 5 mm thick
  - 120 ml low-salt-vegetable-stock
  - 2 shallot, finely chopped
  - 2 tbsp white-wine-vinegar
  - 2 tsp dijon-mustard
  - 2 tbsp rapeseed-oil
  - 200 g smoked-tofu, sliced
  - 0.5 cucumber, thinly sliced
  - 80 g radish, sliced
  - 10 g chives, snipped
steps:
  - text: Boil the potatoes for 8 minutes, until tender, and drain into a bowl.
    uses: [waxy-potato]
    timer: { minutes: 8, label: Potatoes }
  - text: Boil the stock with the shallots for 1 minute. Whisk in the vinegar and mustard, pour over the potatoes and leave for 10 minutes.
    uses: [low-salt-vegetable-stock, shallot, white-wine-vinegar, dijon-mustard]
    timer: { minutes: 10, label: Soak }
  - text: Meanwhile, fry the tofu in a little of the oil over a medium-high heat for 3 minutes a side, until browned.
    uses: [smoked-tofu, rapeseed-oil]
    timer: { minutes: 3, label: Each side }
  - text: Fold the cucumber, radishes, chives and remaining oil into the potatoes and top with the tofu.
    uses: [cucumber, radish, chives, rapeseed-oil]
