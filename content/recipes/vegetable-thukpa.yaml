title: Vegetable thukpa
description: A Himalayan noodle soup, warming with ginger, cumin and a tingle of Sichuan pepper.
tags: [lunch, dinner, nepali, soup, one-pot, winter]
minutes: 25
servings: 2
published: 2026-09-11
ingredients:
  - 1.5 tbsp vegetable-oil
  - 1 onion, sliced
  - 3 clove garlic, chopped
  - 15 g ginger, chopped
  - 1 tsp ground-cumin
  - 0.25 tsp sichuan-pepper, ground
  - 2 tomato, chopped
  - 1 carrot, in matchsticks
  - 900 ml low-salt-vegetable-stock
  - 0.5 tbsp soy-sauce
  - 130 g wheat-noodles
  - 150 g savoy-cabbage, shredded
  - 120 g edamame
  - 0.5 lemon
  - 10 g coriander
steps:
  - text: Heat the oil in a large saucepan over a medium heat and soften the onion, garlic and ginger for 4 minutes.
    uses: [vegetable-oil, onion, garlic, ginger]
    timer: { minutes: 4, label: Onion }
  - text: Add the cumin, Sichuan pepper and tomatoes and cook for 3 minutes, until pulpy.
    uses: [ground-cumin, sichuan-pepper, tomato]
    timer: { minutes: 3, label: Tomatoes }
  - text: Add the carrot, stock and soy sauce and bring to the boil. Drop in the noodles, cabbage and edamame and simmer for 5 minutes, until the noodles are tender.
    uses: [carrot, low-salt-vegetable-stock, soy-sauce, wheat-noodles, savoy-cabbage, edamame]
    timer: { minutes: 5, label: Noodles }
  - text: Squeeze in the lemon, ladle into bowls and top with the coriander.
    uses: [lemon, coriander]
