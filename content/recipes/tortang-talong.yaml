title: Tortang talong
description: Whole smoky aubergines, flattened, dipped in egg and fried, with rice and a sharp tomato salad.
tags: [breakfast, filipino, summer, autumn]
minutes: 35
servings: 2
published: 2026-06-09
ingredients:
  - 2 long-aubergine
  - 4 egg
  - 0.5 tsp salt
  - 0.25 tsp black-pepper
  - 2 tomato, diced
  - 1 shallot, finely chopped
  - 1 tbsp rice-vinegar
  - 1.5 tbsp vegetable-oil
  - 250 g cooked-rice, from a pouch
steps:
  - text: Prick the aubergines and cook under a hot grill for 15 minutes, turning, until blackened and soft. Cool for 5 minutes.
    uses: [long-aubergine]
    timer: { minutes: 15, label: Aubergines }
  - text: Meanwhile, toss the tomatoes and shallot with the vinegar. Beat the eggs with the salt and black pepper in a shallow dish.
    uses: [tomato, shallot, rice-vinegar, egg, salt, black-pepper]
  - text: Peel the aubergines, leaving the stalks on. Lay them in the egg and flatten with a fork.
  - text: Heat the oil in a large frying pan over a medium heat. Slide in the aubergines, pour the remaining egg over them and fry for 3 minutes a side, until golden and set.
    uses: [vegetable-oil]
    timer: { minutes: 3, label: Each side }
  - text: Microwave the rice for 2 minutes, until steaming hot, and serve with the omelettes and tomatoes.
    uses: [cooked-rice]
