title: Braised peas with artichokes and potatoes
description: A gentle spring stew in a lemony olive oil broth, green with dill.
tags: [lunch, dinner, greek, spring, one-pot]
minutes: 30
servings: 2
published: 2026-04-03
ingredients:
  - 2 tbsp extra-virgin-olive-oil
  - 5 spring-onion, sliced
  - 1 carrot, thinly sliced
  - 350 g new-potato, quartered
  - 350 ml low-salt-gluten-free-vegetable-stock, hot
  - 350 g frozen-peas
  - 200 g artichoke-hearts, drained and halved
  - 15 g dill, chopped
  - 0.5 lemon
steps:
  - text: Heat the oil in a wide pan over a medium heat. Fry the spring onions and carrot for 3 minutes, until glossy.
    uses: [extra-virgin-olive-oil, spring-onion, carrot]
    timer: { minutes: 3, label: Vegetables }
  - text: Add the potatoes and stock. Cover and simmer for 12 minutes, until almost tender.
    uses: [new-potato, low-salt-gluten-free-vegetable-stock]
    timer: { minutes: 12, label: Potatoes }
  - text: Add the peas and artichokes. Simmer uncovered for 7 minutes, until the broth has reduced to a light sauce.
    uses: [frozen-peas, artichoke-hearts]
    timer: { minutes: 7, label: Peas }
  - text: Stir in the dill and squeeze in the lemon.
    uses: [dill, lemon]
