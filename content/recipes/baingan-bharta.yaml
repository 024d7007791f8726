title: Baingan bharta
description: Aubergines charred until they collapse, then mashed into onion and tomato, with cool yoghurt and chapatis.
tags: [lunch, dinner, indian, summer, autumn]
minutes: 50
servings: 2
published: 2026-09-17
ingredients:
  - 2 aubergine
  - 2 tbsp vegetable-oil
  - 1 onion, finely chopped
  - 4 clove garlic, chopped
  - 1 green-chilli, chopped
  - 2 tomato, chopped
  - 1 tsp ground-cumin
  - 0.5 tsp kashmiri-chilli-powder
  - 0.25 tsp salt
  - 100 g frozen-peas
  - 10 g coriander, chopped
  - 4 chapati
  - 160 g greek-yoghurt
steps:
  - text: Prick the aubergines and cook under a very hot grill for 25 minutes, turning, until black outside and completely soft.
    uses: [aubergine]
    timer: { minutes: 25, label: Aubergines }
  - text: Meanwhile, heat the oil over a medium heat and fry the onion for 7 minutes, until pale gold. Add the garlic and green chilli for 1 minute.
    uses: [vegetable-oil, onion, garlic, green-chilli]
    timer: { minutes: 7, label: Onion }
  - text: Add the tomatoes, cumin, chilli powder and salt and cook for 6 minutes, until jammy.
    uses: [tomato, ground-cumin, kashmiri-chilli-powder, salt]
    timer: { minutes: 6, label: Tomatoes }
  - text: Split the aubergines, scoop out the flesh and chop it. Stir it into the pan with the peas and cook for 8 minutes, until thick and glossy.
    uses: [frozen-peas]
    timer: { minutes: 8, label: Bharta }
  - text: Warm the chapatis in a dry pan. Top the bharta with the coriander and serve with the yoghurt.
    uses: [chapati, coriander, greek-yoghurt]
