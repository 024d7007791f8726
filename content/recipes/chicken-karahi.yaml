title: Chicken karahi
description: Lahore's quick-fried curry of chicken and ripe tomatoes, sharp with ginger, black pepper and green chilli.
tags: [lunch, dinner, pakistani, curry, summer, autumn]
minutes: 40
servings: 4
published: 2026-08-04
ingredients:
  - 3 tbsp vegetable-oil
  - 600 g chicken-thigh, cut into chunks
  - 5 clove garlic, crushed
  - 40 g ginger, half grated and half in matchsticks
  - 6 tomato, chopped
  - 2 tsp coriander-seeds, crushed
  - 1 tsp ground-cumin
  - 1 tsp kashmiri-chilli-powder
  - 0.75 tsp salt
  - 80 g yoghurt
  - 3 green-chilli, slit
  - 1 tsp black-pepper
  - 15 g coriander, chopped
  - 8 chapati
steps:
  - text: Heat the oil in a wok over a high heat and fry the chicken for 6 minutes, until lightly browned. Add the garlic and grated ginger and stir for 1 minute.
    uses: [vegetable-oil, chicken-thigh, garlic, ginger]
    timer: { minutes: 6, label: Chicken }
  - text: Add the tomatoes, coriander seeds, cumin, chilli powder and salt. Cover and cook over a medium heat for 12 minutes, until the tomatoes collapse.
    uses: [tomato, coriander-seeds, ground-cumin, kashmiri-chilli-powder, salt]
    timer: { minutes: 12, label: Tomatoes }
  - text: Stir in the yoghurt a spoonful at a time. Cook uncovered over a high heat for 8 minutes, stirring, until the sauce clings and the chicken has no pink inside.
    uses: [yoghurt]
    timer: { minutes: 8, label: Sauce }
  - text: Add the green chillies, black pepper, fresh coriander and ginger matchsticks. Warm the chapatis in a dry pan and serve alongside.
    uses: [green-chilli, black-pepper, coriander, ginger, chapati]
