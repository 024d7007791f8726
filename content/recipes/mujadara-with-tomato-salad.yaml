title: Mujadara with tomato salad
description: Lentils and rice under a heap of deeply browned onions, with a lemony salad alongside.
tags: [lunch, dinner, lebanese, spring, summer, autumn, winter, budget, batch]
minutes: 50
servings: 4
published: 2026-12-21
ingredients:
  - 5 tbsp olive-oil
  - 4 onion, thinly sliced
  - 1 tsp salt
  - 220 g brown-lentils, rinsed
  - 950 ml water
  - 200 g basmati-rice, rinsed
  - 2 tsp ground-cumin
  - 1 tsp ground-allspice
  - 4 tomato, diced
  - 20 g parsley, chopped
  - 1 lemon
steps:
  - text: Heat the oil in a wide frying pan over a medium heat. Add the onions and half the salt. Let them cook for 30 minutes, stirring now and then, until dark brown, while you carry on.
    uses: [olive-oil, onion, salt]
    timer: { minutes: 30, label: Onions }
  - text: Meanwhile, bring the lentils and water to the boil in a saucepan. Cover and simmer for 15 minutes, until nearly tender.
    uses: [brown-lentils, water]
    timer: { minutes: 15, label: Lentils }
  - text: Stir in the rice, cumin, allspice and remaining salt. Cover and cook over a low heat for 14 minutes, until the liquid is absorbed.
    uses: [basmati-rice, ground-cumin, ground-allspice, salt]
    timer: { minutes: 14, label: Rice }
  - text: Fold in half the onions, cover and rest off the heat for 5 minutes.
    uses: [onion]
    timer: { minutes: 5, label: Rest }
  - text: Toss the tomatoes and parsley with the juice of the lemon. Top the mujadara with the remaining onions and serve with the salad.
    uses: [tomato, parsley, lemon, onion]
