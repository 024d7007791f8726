title: Diner omelette with peppers and mushrooms
description: A big folded omelette, packed with vegetables and cheese, with toast on the side.
tags: [breakfast, lunch, american, spring, summer, autumn, winter]
minutes: 15
servings: 2
published: 2026-07-29
ingredients:
  - 15 g butter
  - 150 g chestnut-mushroom, sliced
  - 0.5 green-pepper, diced
  - 6 egg
  - 0.25 tsp salt
  - 0.25 tsp black-pepper
  - 50 g cheddar, grated
  - 2 slice wholemeal-bread
  - 5 g chives, snipped
steps:
  - text: Melt half the butter in a non-stick frying pan over a high heat. Fry the mushrooms and green pepper for 5 minutes, until browned. Tip on to a plate and put the bread on to toast.
    uses: [butter, chestnut-mushroom, green-pepper, wholemeal-bread]
    timer: { minutes: 5, label: Filling }
  - text: Beat the eggs with the salt and black pepper. For each omelette, melt a little of the remaining butter over a medium heat and pour in one person's share.
    uses: [egg, black-pepper, butter, salt]
  - text: Draw the edges inwards for 2 minutes, until almost set. Add a share of the vegetables and Cheddar, fold and slide on to a plate.
    uses: [cheddar]
    timer: { minutes: 2, label: Omelette }
  - text: Scatter the omelettes with the chives and serve with the toast.
    uses: [chives]
