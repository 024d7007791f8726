title: Black bean tacos
description: Smoky beans, sweetcorn and avocado in warm corn tortillas, with quick pink onions.
tags: [lunch, dinner, mexican, spring, summer, autumn, winter, family]
minutes: 20
servings: 2
published: 2026-06-15
ingredients:
  - 0.5 red-onion, thinly sliced
  - 1 lime
  - 0.25 tsp salt
  - 1 tbsp olive-oil
  - 100 g sweetcorn
  - 2 clove garlic, crushed
  - 1 tsp ground-cumin
  - 1 tsp smoked-paprika
  - 1 can black-beans, drained and rinsed
  - 60 ml water
  - 6 corn-tortilla
  - 1 avocado, diced
  - 1 tomato, diced
  - 10 g coriander
steps:
  - text: Scrunch the onion with the juice of the lime and half the salt. Set aside to turn pink.
    uses: [red-onion, lime, salt]
  - text: Heat the oil in a frying pan over a medium-high heat. Fry the sweetcorn for 3 minutes, until speckled, then stir in the garlic, cumin and paprika.
    uses: [olive-oil, sweetcorn, garlic, ground-cumin, smoked-paprika]
    timer: { minutes: 3, label: Sweetcorn }
  - text: Add the beans, water and remaining salt. Simmer for 4 minutes, crushing some of the beans, until thick.
    uses: [black-beans, water, salt]
    timer: { minutes: 4, label: Beans }
  - text: Warm the tortillas in a dry pan over a high heat for 20 seconds a side, until pliable.
    uses: [corn-tortilla]
  - text: Fill with the bean mixture, avocado and tomato, and top with the pink onion and coriander.
    uses: [avocado, tomato, coriander]
