title: White bean and smoked tofu cassoulet
description: Garlicky beans and smoky tofu, baked under a crust of crumbs until the edges bubble.
tags: [dinner, french, winter, batch]
minutes: 60
servings: 4
published: 2026-06-17
ingredients:
  - 3 tbsp olive-oil
  - 340 g smoked-tofu, cubed
  - 1 onion, chopped
  - 3 carrot, sliced
  - 5 clove garlic, chopped
  - 5 g thyme, leaves picked
  - 1 can tinned-tomatoes
  - 3 can haricot-beans, drained and rinsed
  - 350 ml water
  - salt, to taste
  - 50 g breadcrumbs
  - 10 g parsley, chopped
steps:
  - text: Heat the oven to 190°C (170°C fan). Brown the tofu in a third of the oil in a casserole over a medium-high heat for 5 minutes, then lift out.
    uses: [smoked-tofu, olive-oil]
    timer: { minutes: 5, label: Tofu }
  - text: Soften the onion and carrots in half the remaining oil over a medium heat for 7 minutes. Stir in the garlic and thyme.
    uses: [onion, carrot, olive-oil, garlic, thyme]
    timer: { minutes: 7, label: Vegetables }
  - text: Add the tomatoes, beans, water, salt and tofu and bring to a simmer, crushing a few beans.
    uses: [tinned-tomatoes, haricot-beans, water, salt]
  - text: Mix the breadcrumbs with the last of the oil and scatter over. Bake uncovered for 30 minutes, until golden. Finish with the parsley.
    uses: [breadcrumbs, olive-oil, parsley]
    timer: { minutes: 30, label: Cassoulet }
