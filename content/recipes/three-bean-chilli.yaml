title: Three-bean chilli
description: A deep, smoky pot of beans, rounded out with a spoonful of cocoa.
tags: [lunch, dinner, american, autumn, winter, batch, budget]
minutes: 50
servings: 4
published: 2026-06-02
ingredients:
  - 2 tbsp olive-oil
  - 2 onion, chopped
  - 2 red-pepper, diced
  - 4 clove garlic, crushed
  - 3 tsp ground-cumin
  - 2 tbsp chipotle-paste
  - 1 tbsp cocoa-powder
  - 2 can tinned-tomatoes
  - 1 can kidney-beans, drained and rinsed
  - 1 can black-beans, drained and rinsed
  - 1 can pinto-beans, drained and rinsed
  - 200 ml water
  - 0.5 tsp salt
  - 260 g brown-rice
  - 1 avocado, diced
  - 10 g coriander
steps:
  - text: Heat the oil in a large pan over a medium heat. Fry the onions and red peppers for 8 minutes, until soft.
    uses: [olive-oil, onion, red-pepper]
    timer: { minutes: 8, label: Vegetables }
  - text: Stir in the garlic, cumin, chipotle paste and cocoa for 1 minute.
    uses: [garlic, ground-cumin, chipotle-paste, cocoa-powder]
  - text: Add the tomatoes, all the beans, the water and salt. Simmer, half covered, for 30 minutes, stirring now and then, until thick.
    uses: [tinned-tomatoes, kidney-beans, black-beans, pinto-beans, water, salt]
    timer: { minutes: 30, label: Chilli }
  - text: Meanwhile, boil the rice in plenty of water for 25 minutes, until tender, and drain. Serve with the chilli, avocado and coriander.
    uses: [brown-rice, avocado, coriander]
    timer: { minutes: 25, label: Rice }
