title: Finnish salmon and dill soup
description: Lohikeitto is a gentle, creamy broth of salmon, leek and potato, made fragrant with a whole handful of dill.
tags: [lunch, dinner, finnish, winter, spring, soup, one-pot]
minutes: 30
servings: 2
published: 2026-08-07
ingredients:
  - 10 g butter
  - 1 leek, sliced
  - 1 carrot, sliced
  - 350 g potato, peeled and cubed
  - 600 ml water
  - 0.5 tsp salt
  - 0.25 tsp ground-allspice
  - 240 g salmon, skinned and cubed
  - 80 ml single-cream
  - 15 g dill, chopped
  - 2 slice rye-bread
steps:
  - text: Soften the leek in the butter in a saucepan over a medium heat for 4 minutes.
    uses: [leek, butter]
    timer: { minutes: 4, label: Leek }
  - text: Add the carrot, potatoes, water, salt and allspice. Simmer for 12 minutes, until the potato is tender.
    uses: [carrot, potato, water, salt, ground-allspice]
    timer: { minutes: 12, label: Potatoes }
  - text: Add the salmon and cream. Keep at the barest simmer for 4 minutes, until the fish is opaque right through.
    uses: [salmon, single-cream]
    timer: { minutes: 4, label: Salmon }
  - text: Stir in the dill gently and serve with the rye bread.
    uses: [dill, rye-bread]
