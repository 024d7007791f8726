title: Basque piperade with eggs
description: Sweet stewed peppers and tomatoes with eggs stirred through until only just set.
tags: [breakfast, lunch, french, summer, autumn]
minutes: 25
servings: 2
published: 2026-07-21
ingredients:
  - 1.5 tbsp olive-oil
  - 1 onion, thinly sliced
  - 1 red-pepper, thinly sliced
  - 1 green-pepper, thinly sliced
  - 2 tomato, chopped
  - 1 tsp paprika
  - 0.25 tsp salt
  - 4 egg, beaten
  - 2 slice sourdough-bread
steps:
  - text: Cook the onion, red pepper and green pepper in the oil over a medium heat for 10 minutes, until very soft.
    uses: [onion, red-pepper, green-pepper, olive-oil]
    timer: { minutes: 10, label: Peppers }
  - text: Add the tomatoes, paprika and salt and cook for 5 minutes, until the juice has cooked away. Toast the bread.
    uses: [tomato, paprika, salt, sourdough-bread]
    timer: { minutes: 5, label: Tomatoes }
  - text: Turn the heat to low, pour in the eggs and stir slowly for 2 minutes, until softly set. Serve with the toast.
    uses: [egg]
