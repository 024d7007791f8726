title: Huevos rancheros
description: Fried eggs on bean-spread tortillas with a quick, hot ranch-style salsa.
tags: [breakfast, lunch, mexican, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-01-21
ingredients:
  - 1.5 tbsp vegetable-oil
  - 3 tomato, chopped
  - 0.5 onion, finely chopped
  - 1 green-chilli, chopped
  - 0.25 tsp salt
  - 1 can black-beans, drained and rinsed
  - 60 ml water
  - 4 corn-tortilla
  - 4 egg
  - 5 g coriander
steps:
  - text: Heat a third of the oil in a saucepan over a medium-high heat. Add the tomatoes, onion, chilli and salt and cook for 8 minutes, until saucy.
    uses: [vegetable-oil, tomato, onion, green-chilli, salt]
    timer: { minutes: 8, label: Salsa }
  - text: Meanwhile, simmer the beans and water in a small pan for 4 minutes, then mash roughly.
    uses: [black-beans, water]
    timer: { minutes: 4, label: Beans }
  - text: Warm the tortillas in a dry frying pan and put them on plates. Add the remaining oil and fry the eggs over a medium heat for 3 minutes, until the whites set.
    uses: [corn-tortilla, vegetable-oil, egg]
    timer: { minutes: 3, label: Eggs }
  - text: Spread the tortillas with the beans, top with the eggs and salsa and scatter with the coriander.
    uses: [egg, coriander]
