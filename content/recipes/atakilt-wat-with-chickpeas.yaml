title: Atakilt wat with chickpeas
description: Cabbage, carrots and potatoes braised with turmeric and ginger until sweet and tender.
tags: [lunch, dinner, ethiopian, autumn, winter, one-pot, budget, family]
minutes: 35
servings: 2
published: 2026-04-19
ingredients:
  - 2.5 tbsp olive-oil
  - 1 onion, sliced
  - 3 clove garlic, crushed
  - 15 g ginger, grated
  - 1 tsp ground-turmeric
  - 0.5 tsp ground-cumin
  - 350 g potato, cut into 2 cm cubes
  - 2 carrot, sliced
  - 160 ml water
  - 0.5 tsp salt
  - 300 g white-cabbage, roughly chopped
  - 1 can chickpea, drained and rinsed
steps:
  - text: Heat the oil in a wide pan over a medium heat. Fry the onion for 5 minutes, until soft. Stir in the garlic, ginger, turmeric and cumin.
    uses: [olive-oil, onion, garlic, ginger, ground-turmeric, ground-cumin]
    timer: { minutes: 5, label: Onion }
  - text: Add the potatoes, carrots, water and salt. Cover and cook for 8 minutes.
    uses: [potato, carrot, water, salt]
    timer: { minutes: 8, label: Roots }
  - text: Fold in the cabbage and chickpeas. Cover and cook over a medium-low heat for 12 minutes, until everything is soft and the pan is almost dry.
    uses: [white-cabbage, chickpea]
    timer: { minutes: 12, label: Cabbage }
