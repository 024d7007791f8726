title: Korean street toast
description: A cabbage and carrot omelette in buttery toast with cheese, ketchup and the customary pinch of sugar.
tags: [breakfast, korean, family, budget, spring, summer, autumn, winter]
minutes: 15
servings: 2
published: 2026-05-18
ingredients:
  - 4 egg
  - 120 g white-cabbage, very finely shredded
  - 1 carrot, grated
  - 2 spring-onion, sliced
  - 20 g butter
  - 4 slice white-bread
  - 40 g cheddar, sliced
  - 1 tsp sugar
  - 2 tbsp ketchup
steps:
  - text: Scrunch the cabbage, carrot and spring onions in a bowl to soften them, then beat in the eggs.
    uses: [white-cabbage, carrot, spring-onion, egg]
  - text: Melt half the butter in a large frying pan over a medium heat. Fry the bread for 1 minute a side, until golden, and lift out.
    uses: [butter, white-bread]
  - text: Add the remaining butter and spoon in the egg as one bread-sized patty per person. Cook for 3 minutes, until browned underneath.
    uses: [butter]
    timer: { minutes: 3, label: First side }
  - text: Flip, lay the Cheddar on top and cook for 2 minutes, until set in the middle.
    uses: [cheddar]
    timer: { minutes: 2, label: Second side }
  - text: Sprinkle with the sugar, add the ketchup and sandwich between the toast.
    uses: [sugar, ketchup]
