title: Ratatouille with haricot beans and rice
description: Each vegetable is browned before it is stewed, so that it keeps its shape and its own flavour.
tags: [lunch, dinner, french, summer, autumn, batch]
minutes: 55
servings: 4
published: 2026-09-14
ingredients:
  - 4 tbsp olive-oil
  - 1 aubergine, cut into chunks
  - 2 courgette, thickly sliced
  - 1 onion, sliced
  - 2 red-pepper, cut into chunks
  - 4 clove garlic, sliced
  - 5 tomato, chopped
  - 2 tsp herbes-de-provence
  - 0.75 tsp salt
  - 2 can haricot-beans, drained and rinsed
  - 200 g brown-rice
  - 10 g basil
steps:
  - text: In a casserole over a medium-high heat, brown the aubergine and then the courgettes, each in a third of the oil for 5 minutes. Lift out.
    uses: [aubergine, courgette, olive-oil]
    timer: { minutes: 10, label: Browning }
  - text: Soften the onion and peppers in the remaining oil over a medium heat for 6 minutes.
    uses: [onion, red-pepper, olive-oil]
    timer: { minutes: 6, label: Peppers }
  - text: Add the garlic, tomatoes, herbes de Provence, salt and browned vegetables. Simmer, half covered, for 25 minutes, until tender.
    uses: [garlic, tomato, herbes-de-provence, salt]
    timer: { minutes: 25, label: Stew }
  - text: Meanwhile, boil the rice in plenty of water for about 25 minutes, until tender, and drain.
    uses: [brown-rice]
    timer: { minutes: 25, label: Rice }
  - text: Stir the beans into the stew to heat through. Tear in the basil and serve with the rice.
    uses: [haricot-beans, basil]
