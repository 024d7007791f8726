title: Black-eyed bean and mushroom curry
description: "Lobia khumb: earthy beans and browned mushrooms in a light tomato gravy with cinnamon and cumin."
tags: [lunch, dinner, indian, curry, one-pot, budget, autumn]
minutes: 20
servings: 2
published: 2026-07-12
ingredients:
  - 2 tbsp vegetable-oil
  - 1 tsp cumin-seeds
  - 1 cinnamon-stick
  - 250 g chestnut-mushroom, thickly sliced
  - 3 clove garlic, chopped
  - 2 tsp ground-coriander
  - 0.25 tsp cayenne-pepper
  - 0.5 can tinned-tomatoes
  - 1.5 can black-eyed-beans, drained
  - 100 ml water
  - salt, to taste
  - 4 chapati
  - 10 g coriander, chopped
steps:
  - text: Heat the oil in a wide pan over a high heat. Sizzle the cumin seeds and cinnamon for 10 seconds, add the mushrooms and fry for 4 minutes, until browned.
    uses: [vegetable-oil, cumin-seeds, cinnamon-stick, chestnut-mushroom]
    timer: { minutes: 4, label: Mushrooms }
  - text: Lower the heat to medium and stir in the garlic, ground coriander and cayenne for 1 minute.
    uses: [garlic, ground-coriander, cayenne-pepper]
  - text: Add the tomatoes, beans, water and salt and simmer for 9 minutes, until thick. Remove the cinnamon.
    uses: [tinned-tomatoes, black-eyed-beans, water, salt]
    timer: { minutes: 9, label: Beans }
  - text: Warm the chapatis for 20 seconds in the microwave. Stir the fresh coriander into the curry and serve together.
    uses: [chapati, coriander]
