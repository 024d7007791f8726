title: Croque forestier
description: A croque monsieur for mushroom lovers, grilled under mustardy crème fraîche until it blisters.
tags: [lunch, french, autumn, winter]
minutes: 20
servings: 2
published: 2026-03-31
ingredients:
  - 10 g butter
  - 250 g chestnut-mushroom, sliced
  - 1 clove garlic, chopped
  - 2 g thyme, leaves picked
  - 4 slice wholemeal-bread
  - 50 g half-fat-creme-fraiche
  - 2 tsp dijon-mustard
  - 80 g cheddar, grated
  - 40 g watercress
steps:
  - text: Fry the mushrooms in the butter over a high heat for 6 minutes, until brown and dry, adding the garlic and thyme for the last minute.
    uses: [chestnut-mushroom, butter, garlic, thyme]
    timer: { minutes: 6, label: Mushrooms }
  - text: Meanwhile, lightly toast the bread under a hot grill. Mix the crème fraîche, mustard and Cheddar.
    uses: [wholemeal-bread, half-fat-creme-fraiche, dijon-mustard, cheddar]
  - text: Sandwich the toast with the mushrooms and half the cheese mixture, and spread the rest on top.
  - text: Grill for 4 minutes, until golden and bubbling. Serve with the watercress.
    uses: [watercress]
    timer: { minutes: 4, label: Grill }
