title: Garlic rice with tofu tapa
description: A Filipino breakfast plate of sweet, salty, peppery tofu with garlic fried rice and fresh tomato.
tags: [breakfast, filipino, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-11-23
ingredients:
  - 320 g firm-tofu, thinly sliced
  - 1.5 tbsp tamari
  - 1 tbsp rice-vinegar
  - 1 tbsp brown-sugar
  - 0.5 tsp black-pepper
  - 1.5 tbsp vegetable-oil
  - 5 clove garlic, chopped
  - 250 g cooked-rice, from a pouch
  - 2 tomato, sliced
steps:
  - text: Pat the tofu dry. Stir together the tamari, vinegar, sugar and black pepper.
    uses: [firm-tofu, tamari, rice-vinegar, brown-sugar, black-pepper]
  - text: Heat half the oil in a large non-stick pan over a medium-high heat. Fry the tofu for 6 minutes, turning once, until golden. Add the sauce, bubble for 1 minute, until sticky, and tip on to plates.
    uses: [vegetable-oil]
    timer: { minutes: 6, label: Tofu }
  - text: Wipe the pan and fry the garlic in the remaining oil over a medium-low heat for 2 minutes, until pale gold.
    uses: [garlic, vegetable-oil]
  - text: Turn up the heat, add the rice and toss for 3 minutes, until steaming hot. Serve with the tofu and tomatoes.
    uses: [cooked-rice, tomato]
    timer: { minutes: 3, label: Rice }
