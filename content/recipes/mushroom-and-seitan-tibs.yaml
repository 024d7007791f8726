title: Mushroom and seitan tibs
description: A sizzling Ethiopian fry with rosemary, green chilli and berbere.
tags: [lunch, dinner, ethiopian, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-09-05
ingredients:
  - 2 tbsp vegetable-oil
  - 250 g chestnut-mushroom, quartered
  - 180 g seitan, cut into chunks
  - 1 red-onion, cut into thin wedges
  - 1 green-chilli, sliced
  - 2 g rosemary
  - 2 tomato, cut into wedges
  - 2 clove garlic, crushed
  - 0.5 tbsp berbere
  - 0.25 tsp salt
  - 2 injera
steps:
  - text: Heat the oil in a large frying pan over a high heat. Fry the mushrooms and seitan for 6 minutes, until well browned.
    uses: [vegetable-oil, chestnut-mushroom, seitan]
    timer: { minutes: 6, label: Sear }
  - text: Add the onion, chilli and rosemary and toss for 3 minutes, until the onion starts to soften.
    uses: [red-onion, green-chilli, rosemary]
    timer: { minutes: 3, label: Onion }
  - text: Add the tomatoes, garlic, berbere and salt. Cook for 3 minutes, until just saucy. Serve on the injera.
    uses: [tomato, garlic, berbere, salt, injera]
    timer: { minutes: 3, label: Tomatoes }
