title: Smoky beans on toast
description: Home-made beans in a sweet, smoky tomato sauce, barely slower than opening the usual tin.
tags: [breakfast, british, spring, summer, autumn, winter, family, budget]
minutes: 15
servings: 2
published: 2026-04-18
ingredients:
  - 1 can haricot-beans, drained and rinsed
  - 1 shallot, finely chopped
  - 1 tbsp olive-oil
  - 200 g passata
  - 1 tsp smoked-paprika
  - 0.5 tbsp maple-syrup
  - 0.5 tbsp cider-vinegar
  - 0.25 tsp salt
  - 3 slice sourdough-bread, halved
  - 5 g chives, snipped
steps:
  - text: Soften the shallot in the oil over a medium heat for 3 minutes, then stir in the paprika.
    uses: [shallot, olive-oil, smoked-paprika]
    timer: { minutes: 3, label: Shallot }
  - text: Add the beans, passata, maple syrup, vinegar and salt. Simmer for 7 minutes, until the sauce coats the beans thickly.
    uses: [haricot-beans, passata, maple-syrup, cider-vinegar, salt]
    timer: { minutes: 7, label: Beans }
  - text: Toast the bread, spoon the beans over it and scatter with the chives.
    uses: [sourdough-bread, chives]
