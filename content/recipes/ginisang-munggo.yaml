title: Ginisang munggo
description: A homely Friday stew of mung beans with fried garlic, tomato and spinach, ladled over rice.
tags: [lunch, dinner, filipino, soup, batch, budget, spring, summer, autumn, winter]
minutes: 55
servings: 4
published: 2026-11-27
ingredients:
  - 300 g mung-beans, rinsed
  - 1400 ml water
  - 2 tbsp vegetable-oil
  - 6 clove garlic, chopped
  - 1 onion, chopped
  - 3 tomato, chopped
  - 1.25 tsp salt
  - 0.5 tsp black-pepper
  - 180 g jasmine-rice, rinsed
  - 200 g spinach
steps:
  - text: Boil the mung beans in the water over a high heat for 10 minutes, skimming off the froth.
    uses: [mung-beans, water]
    timer: { minutes: 10, label: Boil }
  - text: Simmer half covered over a low heat for 30 minutes, until soft and bursting.
    timer: { minutes: 30, label: Mung beans }
  - text: Meanwhile, heat the oil over a medium heat and fry the garlic for 1 minute. Add the onion and tomatoes and cook for 8 minutes, until pulpy.
    uses: [vegetable-oil, garlic, onion, tomato]
    timer: { minutes: 8, label: Tomatoes }
  - text: Near the end, boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [jasmine-rice]
    timer: { minutes: 10, label: Rice }
  - text: Stir the tomato mixture, salt and black pepper into the beans and simmer for 5 minutes. Wilt in the spinach and serve over the rice.
    uses: [salt, black-pepper, spinach]
    timer: { minutes: 5, label: Stew }
