title: Nigerian tofu stew with fried plantain
description: A peppery breakfast stew with crumbled tofu in place of the usual egg, served with sweet plantain.
tags: [breakfast, lunch, nigerian, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-03-23
ingredients:
  - 1.5 tbsp vegetable-oil
  - 1.5 plantain, ripe, sliced
  - 2 tomato, chopped
  - 0.5 red-pepper, diced
  - 1 red-chilli, chopped
  - 3 spring-onion, sliced
  - 320 g firm-tofu, drained
  - 1 tsp curry-powder
  - 0.5 tsp dried-thyme
  - 0.5 tsp salt
steps:
  - text: Heat half the oil in a non-stick frying pan over a medium heat. Fry the plantain for 3 minutes a side, until deep gold. Lift on to plates.
    uses: [vegetable-oil, plantain]
    timer: { minutes: 3, label: Each side }
  - text: Add the remaining oil, the tomatoes, red pepper, chilli and spring onions. Fry over a medium-high heat for 5 minutes, until saucy.
    uses: [vegetable-oil, tomato, red-pepper, red-chilli, spring-onion]
    timer: { minutes: 5, label: Sauce }
  - text: Crumble in the tofu and add the curry powder, thyme and salt. Cook for 3 minutes, until hot, and serve beside the plantain.
    uses: [firm-tofu, curry-powder, dried-thyme, salt]
    timer: { minutes: 3, label: Tofu }
