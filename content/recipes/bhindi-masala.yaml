title: Bhindi masala with chickpeas
description: Okra fried until it loses its stickiness, then tossed with chickpeas in a tangy onion and tomato masala.
tags: [lunch, dinner, indian, summer]
minutes: 30
servings: 2
published: 2026-09-28
ingredients:
  - 2 tbsp vegetable-oil
  - 300 g okra, dried well and cut into 3 cm lengths
  - 1 red-onion, sliced
  - 0.5 tsp fennel-seeds
  - 2 tomato, chopped
  - 2 tsp ground-coriander
  - 0.5 tsp ground-turmeric
  - 0.5 tsp chilli-powder
  - 0.25 tsp salt
  - 1 can chickpea, drained
  - 1 tsp amchur
  - 2 chapati
steps:
  - text: Heat half the oil in a wide pan over a medium-high heat. Fry the okra for 8 minutes, stirring only now and then, until browned and no longer sticky. Lift out.
    uses: [vegetable-oil, okra]
    timer: { minutes: 8, label: Okra }
  - text: Add the remaining oil, the fennel seeds and onion and fry for 5 minutes, until golden.
    uses: [vegetable-oil, fennel-seeds, red-onion]
    timer: { minutes: 5, label: Onion }
  - text: Add the tomatoes, ground coriander, turmeric, chilli powder and salt. Cook for 4 minutes, until pulpy.
    uses: [tomato, ground-coriander, ground-turmeric, chilli-powder, salt]
    timer: { minutes: 4, label: Tomatoes }
  - text: Fold in the okra, chickpeas and amchur and cook uncovered for 4 minutes, until hot. Warm the chapatis in a dry pan and serve alongside.
    uses: [chickpea, amchur, chapati]
    timer: { minutes: 4, label: Chickpeas }
