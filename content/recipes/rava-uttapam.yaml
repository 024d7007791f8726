title: Rava uttapam
description: Thick, tangy semolina pancakes with tomato, pepper and onion pressed into the top like a little pizza.
tags: [breakfast, indian, family, summer]
minutes: 35
servings: 2
published: 2026-06-26
ingredients:
  - 140 g semolina
  - 250 g yoghurt
  - 120 ml water
  - 0.25 tsp salt
  - 1 tomato, deseeded and diced
  - 0.5 green-pepper, finely diced
  - 0.5 red-onion, finely diced
  - 5 g coriander, chopped
  - 0.25 tsp bicarbonate-of-soda
  - 1 tbsp vegetable-oil
steps:
  - text: Whisk the semolina with half the yoghurt, the water and salt. Leave for 10 minutes to swell into a thick batter.
    uses: [semolina, yoghurt, water, salt]
    timer: { minutes: 10, label: Batter }
  - text: Mix the tomato, green pepper, onion and coriander. Just before cooking, stir the bicarbonate of soda into the batter.
    uses: [tomato, green-pepper, red-onion, coriander, bicarbonate-of-soda]
  - text: Heat a little of the oil in a large non-stick pan over a medium heat. Ladle in 12 cm rounds, press vegetables on top, cover and cook for 3 minutes, until set and golden underneath.
    uses: [vegetable-oil]
    timer: { minutes: 3, label: First side }
  - text: Flip and cook for 2 minutes, until the vegetables brown. Repeat with the remaining oil and batter, and serve with the rest of the yoghurt.
    uses: [vegetable-oil, yoghurt]
    timer: { minutes: 2, label: Second side }
