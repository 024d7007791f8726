title: Gallo pinto
description: Costa Rica's speckled rice and beans, fried with sweet pepper and served with avocado.
tags: [breakfast, costa-rican, spring, summer, autumn, winter, budget, one-pot]
minutes: 15
servings: 2
published: 2026-04-26
ingredients:
  - 1 tbsp vegetable-oil
  - 0.5 onion, finely chopped
  - 0.5 red-pepper, finely chopped
  - 1 clove garlic, crushed
  - 1 tsp ground-cumin
  - 1 can black-beans, drained
  - 60 ml water
  - 0.25 tsp salt
  - 250 g cooked-rice, from a pouch
  - 10 g coriander, chopped
  - 0.5 avocado, sliced
  - 0.5 lime
steps:
  - text: Heat the oil in a large frying pan over a medium-high heat. Fry the onion and red pepper for 5 minutes, until soft.
    uses: [vegetable-oil, onion, red-pepper]
    timer: { minutes: 5, label: Vegetables }
  - text: Add the garlic, cumin, beans, water and salt. Simmer for 2 minutes, until the liquid turns dark.
    uses: [garlic, ground-cumin, black-beans, water, salt]
    timer: { minutes: 2, label: Beans }
  - text: Stir in the rice and fry for 4 minutes, until steaming hot all the way through.
    uses: [cooked-rice]
    timer: { minutes: 4, label: Rice }
  - text: Fold in the coriander. Serve with the avocado, and the lime for squeezing.
    uses: [coriander, avocado, lime]
