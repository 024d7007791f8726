title: Aloo gobi
description: Potatoes and cauliflower cooked dry with cumin and ginger until the edges catch, with chapatis.
tags: [lunch, dinner, indian, one-pot, budget, winter, spring]
minutes: 35
servings: 4
published: 2026-05-01
ingredients:
  - 4 tbsp vegetable-oil
  - 2 tsp cumin-seeds
  - 500 g waxy-potato, in 2 cm cubes
  - 600 g cauliflower, in small florets
  - 25 g ginger, grated
  - 1 tsp ground-turmeric
  - 3 tsp ground-coriander
  - 0.5 tsp chilli-powder
  - 0.75 tsp salt
  - 2 tomato, chopped
  - 200 g frozen-peas
  - 1 tsp amchur
  - 15 g coriander, chopped
  - 8 chapati
steps:
  - text: Heat the oil in a wide pan over a medium-high heat. Add the cumin seeds, potatoes and cauliflower and fry for 8 minutes, until patched with brown.
    uses: [vegetable-oil, cumin-seeds, waxy-potato, cauliflower]
    timer: { minutes: 8, label: Browning }
  - text: Stir in the ginger, turmeric, ground coriander, chilli powder, salt and tomatoes.
    uses: [ginger, ground-turmeric, ground-coriander, chilli-powder, salt, tomato]
  - text: Cover and cook over a low heat for 14 minutes, stirring twice, until a knife slides into the potato.
    timer: { minutes: 14, label: Vegetables }
  - text: Add the peas and amchur and cook uncovered for 3 minutes, until hot and dry.
    uses: [frozen-peas, amchur]
    timer: { minutes: 3, label: Peas }
  - text: Warm the chapatis in a dry pan. Scatter the vegetables with the fresh coriander and serve together.
    uses: [chapati, coriander]
