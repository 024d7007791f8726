title: Tofu bhurji with chapatis
description: A spicy street-style scramble of tofu, tomato and green pepper to scoop up with warm chapati.
tags: [breakfast, indian, one-pot, spring, summer, autumn, winter]
minutes: 15
servings: 2
published: 2026-04-15
ingredients:
  - 1 tbsp vegetable-oil
  - 0.5 tsp cumin-seeds
  - 1 red-onion, finely chopped
  - 0.5 green-pepper, diced
  - 1 tomato, chopped
  - 0.5 tsp ground-turmeric
  - 1 tsp garam-masala
  - 0.25 tsp chilli-powder
  - 320 g firm-tofu
  - 0.5 tsp salt
  - 2 chapati
  - 10 g coriander, chopped
steps:
  - text: Heat the oil in a frying pan over a medium-high heat. Add the cumin seeds, onion and green pepper and fry for 4 minutes, until softened.
    uses: [vegetable-oil, cumin-seeds, red-onion, green-pepper]
    timer: { minutes: 4, label: Onion }
  - text: Add the tomato, turmeric, garam masala and chilli powder and cook for 2 minutes, until pulpy.
    uses: [tomato, ground-turmeric, garam-masala, chilli-powder]
  - text: Crumble in the tofu, add the salt and stir for 3 minutes, until hot and evenly yellow.
    uses: [firm-tofu, salt]
    timer: { minutes: 3, label: Tofu }
  - text: Warm the chapatis in a dry pan for 20 seconds a side. Stir the coriander into the tofu and serve together.
    uses: [chapati, coriander]
