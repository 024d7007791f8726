title: Kerala egg roast
description: Boiled eggs rolled in a dark, sweet and peppery tangle of slow-fried onion and tomato.
tags: [lunch, dinner, indian, curry, budget, spring, summer, autumn, winter]
minutes: 30
servings: 2
published: 2026-08-31
ingredients:
  - 6 egg
  - 1.5 tbsp coconut-oil
  - 2 onion, thinly sliced
  - 12 curry-leaves
  - 0.25 tsp salt
  - 2 tsp ginger-garlic-paste
  - 2 tsp ground-coriander
  - 1 tsp kashmiri-chilli-powder
  - 0.5 tsp fennel-seeds, crushed
  - 0.5 tsp black-pepper
  - 2 tomato, chopped
  - 80 ml water
  - 4 chapati
steps:
  - text: Heat the oil in a frying pan over a medium-high heat. Fry the onions, curry leaves and salt for 12 minutes, stirring often, until deep brown.
    uses: [coconut-oil, onion, curry-leaves, salt]
    timer: { minutes: 12, label: Onions }
  - text: Meanwhile, boil the eggs for 8 minutes. Cool under the tap, peel and halve.
    uses: [egg]
    timer: { minutes: 8, label: Eggs }
  - text: Stir the ginger and garlic paste, ground coriander, chilli powder, fennel seeds and black pepper into the onions for 1 minute. Add the tomatoes and water and cook for 6 minutes, until jammy.
    uses: [ginger-garlic-paste, ground-coriander, kashmiri-chilli-powder, fennel-seeds, black-pepper, tomato, water]
    timer: { minutes: 6, label: Masala }
  - text: Nestle in the eggs and spoon the masala over them for 2 minutes. Warm the chapatis in a dry pan and serve alongside.
    uses: [chapati]
