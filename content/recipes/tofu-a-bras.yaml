title: Tofu à Brás
description: Lisbon's tangle of matchstick potatoes, sweet onion and olives, with tofu in place of cod and egg.
tags: [lunch, dinner, portuguese, spring, summer, autumn, winter]
minutes: 40
servings: 2
published: 2026-04-22
ingredients:
  - 400 g floury-potato, cut into matchsticks
  - 2.5 tbsp olive-oil
  - 2 onion, thinly sliced
  - 2 clove garlic, chopped
  - 240 g smoked-tofu, coarsely grated
  - 200 g silken-tofu
  - 0.25 tsp ground-turmeric
  - 30 g black-olive
  - 10 g parsley, chopped
steps:
  - text: Heat the oven to 230°C (210°C fan). Rinse and dry the potatoes, toss with half the oil and spread on a large lined tray.
    uses: [floury-potato, olive-oil]
  - text: Roast for 20 minutes, turning once, until golden and crisp.
    timer: { minutes: 20, label: Potatoes }
  - text: Meanwhile, soften the onions in the remaining oil over a medium heat for about 10 minutes. Add the garlic and smoked tofu and fry for 4 minutes, until lightly browned.
    uses: [onion, olive-oil, garlic, smoked-tofu]
    timer: { minutes: 10, label: Onions }
  - text: Whisk the silken tofu with the turmeric and stir into the pan for 2 minutes, until hot and creamy.
    uses: [silken-tofu, ground-turmeric]
  - text: Fold in the potatoes and serve at once, topped with the olives and parsley.
    uses: [black-olive, parsley]
