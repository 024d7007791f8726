title: Portobello and pepper fajitas
description: Seared mushrooms and sweet peppers to wrap at the table with a bean guacamole.
tags: [lunch, dinner, mexican, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-12-25
ingredients:
  - 1.5 tbsp vegetable-oil
  - 3 portobello-mushroom, sliced
  - 1 red-pepper, sliced
  - 1 yellow-pepper, sliced
  - 1 red-onion, sliced
  - 1 avocado
  - 0.5 can cannellini-beans, drained and rinsed
  - 1 lime
  - 2 tsp smoked-paprika
  - 1 tsp ground-cumin
  - 0.25 tsp salt
  - 10 g coriander
  - 4 wholemeal-tortilla
steps:
  - text: Heat the oil in a large frying pan over a high heat. Fry the mushrooms, peppers and onion for 9 minutes, until charred at the edges.
    uses: [vegetable-oil, portobello-mushroom, red-pepper, yellow-pepper, red-onion]
    timer: { minutes: 9, label: Vegetables }
  - text: Meanwhile, mash the avocado and beans with half the juice of the lime.
    uses: [avocado, cannellini-beans, lime]
  - text: Add the paprika, cumin and salt to the pan and toss for 1 minute. Finish with the coriander and remaining lime juice.
    uses: [smoked-paprika, ground-cumin, salt, coriander, lime]
  - text: Warm the tortillas in a dry pan, spread with the guacamole and fill with the vegetables.
    uses: [wholemeal-tortilla]
