title: Molletes with pico de gallo
description: "Mexico City's beans on toast: crusty rolls, bubbling cheese and fresh tomato salsa."
tags: [breakfast, lunch, mexican, spring, summer, autumn, winter, family]
minutes: 15
servings: 2
published: 2026-02-01
ingredients:
  - 2 bread-roll
  - 1 can pinto-beans, drained and rinsed
  - 40 ml water, hot
  - 0.5 tsp ground-cumin
  - salt, to taste
  - 90 g grated-mozzarella
  - 2 tomato, diced
  - 0.5 red-onion, finely chopped
  - 10 g coriander, chopped
  - 0.5 lime
steps:
  - text: Heat the grill to high. Split the rolls and toast the cut sides for 1 minute, until lightly golden.
    uses: [bread-roll]
  - text: Mash the beans with the water, cumin and salt. Spread over the rolls and cover with the mozzarella.
    uses: [pinto-beans, water, ground-cumin, grated-mozzarella, salt]
  - text: Grill for 4 minutes, until the cheese bubbles and browns.
    timer: { minutes: 4, label: Grill }
  - text: Mix the tomatoes, onion and coriander with the juice of the lime and spoon on top.
    uses: [tomato, red-onion, coriander, lime]
