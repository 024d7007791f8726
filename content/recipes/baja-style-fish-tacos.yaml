title: Baja-style fish tacos
description: Cornmeal-crusted fish with limey cabbage and a smoky cream.
tags: [lunch, dinner, mexican, spring, summer]
minutes: 20
servings: 2
published: 2026-09-27
ingredients:
  - 160 g red-cabbage, finely shredded
  - 1 lime
  - 0.5 tsp salt
  - 1 tbsp mayonnaise
  - 60 g yoghurt
  - 0.5 tbsp chipotle-paste
  - 35 g cornmeal, fine
  - 1 tsp ground-cumin
  - 280 g cod, skinless, cut into strips
  - 2 tbsp vegetable-oil
  - 6 corn-tortilla
  - 10 g coriander
steps:
  - text: Scrunch the cabbage with the juice of the lime and half the salt. In a cup, mix the mayonnaise, yoghurt and chipotle paste.
    uses: [red-cabbage, lime, salt, mayonnaise, yoghurt, chipotle-paste]
  - text: Mix the cornmeal with the cumin and remaining salt. Roll the cod in it until coated.
    uses: [cornmeal, ground-cumin, salt, cod]
  - text: Heat the oil in a frying pan over a medium-high heat. Fry the fish for 3 minutes a side, until crisp outside and opaque within.
    uses: [vegetable-oil]
    timer: { minutes: 3, label: Each side }
  - text: Warm the tortillas in a dry pan. Fill with the cabbage, fish, sauce and coriander.
    uses: [corn-tortilla, coriander]
