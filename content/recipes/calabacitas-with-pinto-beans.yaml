title: Calabacitas with pinto beans
description: A quick home-style sauté of courgette, corn and tomato to scoop into tortillas.
tags: [lunch, dinner, mexican, summer, one-pot, family]
minutes: 20
servings: 2
published: 2026-02-11
ingredients:
  - 1 tbsp olive-oil
  - 0.5 onion, chopped
  - 2 courgette, diced
  - 150 g sweetcorn
  - 2 tomato, chopped
  - 1 can pinto-beans, drained and rinsed
  - 1 tsp dried-oregano
  - 0.5 tsp salt
  - 1 tbsp pumpkin-seeds
  - 10 g coriander
  - 4 corn-tortilla
steps:
  - text: Heat the oil in a large frying pan over a medium-high heat. Fry the onion and courgettes for 6 minutes, until lightly browned.
    uses: [olive-oil, onion, courgette]
    timer: { minutes: 6, label: Courgettes }
  - text: Add the sweetcorn, tomatoes, beans, oregano and salt. Cover and cook for 6 minutes, until juicy and tender.
    uses: [sweetcorn, tomato, pinto-beans, dried-oregano, salt]
    timer: { minutes: 6, label: Simmer }
  - text: Scatter with the pumpkin seeds and coriander. Warm the tortillas in a dry pan and serve alongside.
    uses: [pumpkin-seeds, coriander, corn-tortilla]
