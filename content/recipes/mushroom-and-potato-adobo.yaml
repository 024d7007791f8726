title: Mushroom and potato adobo
description: The Philippines' great braise of vinegar, soy, garlic and bay, soaked up by mushrooms and potatoes.
tags: [lunch, dinner, filipino, autumn]
minutes: 35
servings: 2
published: 2026-02-22
ingredients:
  - 2 tbsp vegetable-oil
  - 400 g chestnut-mushroom, halved
  - 6 clove garlic, bashed
  - 250 g new-potato, quartered
  - 2 tbsp soy-sauce
  - 3 tbsp cider-vinegar
  - 0.5 tbsp brown-sugar
  - 3 bay-leaf
  - 1 tsp black-peppercorns, cracked
  - 200 ml water
  - 100 g jasmine-rice, rinsed
  - 1 spring-onion, sliced
steps:
  - text: Heat the oil in a wide pan over a high heat. Fry the mushrooms for 6 minutes, until well browned, adding the garlic for the last minute.
    uses: [vegetable-oil, chestnut-mushroom, garlic]
    timer: { minutes: 6, label: Mushrooms }
  - text: Add the potatoes, soy sauce, vinegar, sugar, bay leaves, peppercorns and water. Cover and simmer over a medium-low heat for 17 minutes, until the potatoes are tender.
    uses: [new-potato, soy-sauce, cider-vinegar, brown-sugar, bay-leaf, black-peppercorns, water]
    timer: { minutes: 17, label: Braising }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [jasmine-rice]
    timer: { minutes: 10, label: Rice }
  - text: Uncover the adobo and boil for 3 minutes, until glossy. Remove the bay, scatter with the spring onion and serve with the rice.
    uses: [spring-onion]
    timer: { minutes: 3, label: Reducing }
