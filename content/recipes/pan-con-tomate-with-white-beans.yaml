title: Pan con tomate with white beans
description: Garlic-rubbed toast soaked in grated ripe tomato, with beans to carry you through to lunch.
tags: [breakfast, spanish, summer, autumn, budget]
minutes: 10
servings: 2
published: 2026-10-13
ingredients:
  - 3 slice sourdough-bread, halved
  - 3 tomato, very ripe
  - 0.25 tsp salt
  - 1 clove garlic, halved
  - 0.5 can cannellini-beans, drained and rinsed
  - 2 tbsp extra-virgin-olive-oil
  - 0.5 tbsp sherry-vinegar
  - 5 g parsley, chopped
steps:
  - text: Halve the tomatoes and grate the cut sides on a coarse grater into a sieve. Discard the skins and let the thin juice drip away. Stir in the salt.
    uses: [tomato, salt]
  - text: Toss the beans with the vinegar, parsley and half the oil, crushing them lightly.
    uses: [cannellini-beans, sherry-vinegar, parsley, extra-virgin-olive-oil]
  - text: Toast the bread under a hot grill for about 2 minutes a side, until crisp, then rub with the cut garlic.
    uses: [sourdough-bread, garlic]
    timer: { minutes: 2, label: Each side }
  - text: Spoon the tomato over the toast, top with the beans and finish with the remaining oil.
    uses: [extra-virgin-olive-oil]
