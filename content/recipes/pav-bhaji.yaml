title: Pav bhaji
description: Mumbai's buttery, brick-red vegetable mash, mopped up with toasted rolls and topped with raw onion.
tags: [lunch, dinner, indian, budget, autumn, winter]
minutes: 40
servings: 4
published: 2026-05-12
ingredients:
  - 450 g floury-potato, peeled and cubed
  - 300 g cauliflower, chopped
  - 200 g frozen-peas
  - 60 g unsalted-butter
  - 2 red-onion, finely chopped
  - 1 green-pepper, finely chopped
  - 3 tsp ginger-garlic-paste
  - 3 tsp garam-masala
  - 2 tsp kashmiri-chilli-powder
  - 1 can tinned-tomatoes
  - 250 ml water
  - 0.5 tsp salt
  - 6 bread-roll, split
  - 1 lemon, in wedges
steps:
  - text: Boil the potatoes and cauliflower for 12 minutes, until very soft, adding the peas for the last 3 minutes. Drain.
    uses: [floury-potato, cauliflower, frozen-peas]
    timer: { minutes: 12, label: Vegetables }
  - text: Meanwhile, melt half the butter in a wide pan over a medium heat. Fry the green pepper and three quarters of the onion for 7 minutes, until soft.
    uses: [unsalted-butter, green-pepper, red-onion]
    timer: { minutes: 7, label: Onion }
  - text: Stir in the ginger and garlic paste, garam masala and chilli powder, then the tomatoes. Cook for 5 minutes, until thick.
    uses: [ginger-garlic-paste, garam-masala, kashmiri-chilli-powder, tinned-tomatoes]
    timer: { minutes: 5, label: Tomatoes }
  - text: Add the boiled vegetables, water and salt. Mash well and simmer for 10 minutes, until it drops softly from a spoon.
    uses: [water, salt]
    timer: { minutes: 10, label: Bhaji }
  - text: Fry the rolls cut side down in the remaining butter for 1 minute, until golden. Serve with the bhaji, remaining onion and lemon.
    uses: [bread-roll, unsalted-butter, red-onion, lemon]
