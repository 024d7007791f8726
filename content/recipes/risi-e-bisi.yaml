title: Risi e bisi
description: Venice's springtime rice and peas, looser than a risotto and far less demanding.
tags: [lunch, dinner, italian, spring, one-pot, family]
minutes: 30
servings: 2
published: 2026-07-15
ingredients:
  - 25 g butter
  - 1 onion, finely chopped
  - 150 g risotto-rice
  - 800 ml low-salt-gluten-free-vegetable-stock, hot
  - 300 g frozen-peas
  - 40 g vegetarian-hard-cheese, grated
  - 10 g parsley, chopped
  - 0.25 tsp black-pepper
steps:
  - text: Soften the onion in half the butter in a saucepan over a medium heat for 5 minutes.
    uses: [onion, butter]
    timer: { minutes: 5, label: Onion }
  - text: Stir in the rice, add all the stock and simmer for 12 minutes, stirring now and then.
    uses: [risotto-rice, low-salt-gluten-free-vegetable-stock]
    timer: { minutes: 12, label: Rice }
  - text: Add the peas and simmer for 5 minutes, until the rice is tender and the whole is still a little soupy.
    uses: [frozen-peas]
    timer: { minutes: 5, label: Peas }
  - text: Off the heat, beat in the cheese, parsley, pepper and remaining butter.
    uses: [vegetarian-hard-cheese, parsley, black-pepper, butter]
