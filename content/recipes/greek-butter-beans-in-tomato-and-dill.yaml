title: Greek butter beans in tomato and dill
description: All the sweet, oily comfort of baked gigantes, made on the hob.
tags: [lunch, dinner, greek, spring, summer, autumn, winter, one-pot, budget]
minutes: 25
servings: 2
published: 2026-08-09
ingredients:
  - 2.5 tbsp olive-oil
  - 1 onion, finely chopped
  - 1 carrot, thinly sliced
  - 2 clove garlic, sliced
  - 1 tsp dried-oregano
  - 0.25 tsp ground-cinnamon
  - 300 g passata
  - 100 ml water
  - 1.5 can butter-beans, drained and rinsed
  - 0.25 tsp salt
  - 10 g dill, chopped
  - 2 slice crusty-bread
steps:
  - text: Heat the oil in a wide pan over a medium heat. Fry the onion and carrot for 7 minutes, until soft.
    uses: [olive-oil, onion, carrot]
    timer: { minutes: 7, label: Vegetables }
  - text: Stir in the garlic, oregano and cinnamon, then the passata, water, beans and salt.
    uses: [garlic, dried-oregano, ground-cinnamon, passata, water, butter-beans, salt]
  - text: Simmer for 12 minutes, until the sauce clings and the oil shows at the edges.
    uses: []
    timer: { minutes: 12, label: Beans }
  - text: Stir in the dill and serve with the bread.
    uses: [dill, crusty-bread]
