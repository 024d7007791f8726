title: Black bean and walnut burgers
description: Crusty, smoky patties that hold together, with all the usual trimmings.
tags: [lunch, dinner, american, summer]
minutes: 30
servings: 2
published: 2026-10-19
ingredients:
  - 35 g rolled-oats
  - 35 g walnut
  - 1 can black-beans, drained and patted dry
  - 1.5 tsp smoked-paprika
  - 0.5 tsp garlic-powder
  - 0.25 tsp salt
  - 2 tbsp ketchup
  - 1.5 tbsp vegetable-oil
  - 2 vegan-burger-bun
  - 30 g romaine-lettuce
  - 1 tomato, sliced
  - 0.5 red-onion, cut into rings
steps:
  - text: Pulse the oats and walnuts to crumbs. Add the beans, paprika, garlic powder, salt and half the ketchup and pulse until the mixture just clumps.
    uses: [rolled-oats, walnut, black-beans, smoked-paprika, garlic-powder, salt, ketchup]
  - text: Press firmly into one patty per person and rest for 10 minutes to firm up.
    uses: []
    timer: { minutes: 10, label: Rest }
  - text: Heat the oil in a frying pan over a medium heat. Fry the patties for 5 minutes a side, until crusty and hot through.
    uses: [vegetable-oil]
    timer: { minutes: 5, label: Each side }
  - text: Toast the buns. Fill with the lettuce, patties, tomato, onion and remaining ketchup.
    uses: [vegan-burger-bun, romaine-lettuce, tomato, red-onion, ketchup]
