title: Ginger and shiitake congee
description: Rice simmered to a silky porridge and topped with browned mushrooms, edamame and spring onion.
tags: [breakfast, chinese, autumn, winter]
minutes: 55
servings: 2
published: 2026-11-29
ingredients:
  - 110 g jasmine-rice, rinsed
  - 1100 ml water
  - 20 g ginger, cut into matchsticks
  - 0.25 tsp salt
  - 1 tbsp vegetable-oil
  - 150 g shiitake-mushroom, sliced
  - 120 g edamame
  - 1 tbsp tamari
  - 2 spring-onion, sliced
  - 0.5 tbsp sesame-oil
steps:
  - text: Put the rice, water, salt and half the ginger in a deep saucepan and bring to the boil, stirring once or twice.
    uses: [jasmine-rice, water, salt, ginger]
  - text: Simmer half covered over a low heat for 45 minutes, stirring every 10 minutes, until the grains have burst and the congee is creamy.
    uses: []
    timer: { minutes: 45, label: Congee }
  - text: Near the end, heat the vegetable oil in a frying pan over a high heat and fry the mushrooms for 4 minutes, until browned. Add the edamame and tamari and toss for 3 minutes, until hot through.
    uses: [vegetable-oil, shiitake-mushroom, edamame, tamari]
    timer: { minutes: 4, label: Mushrooms }
  - text: Beat the congee with a whisk and ladle it into bowls. Top with the mushrooms, spring onions, remaining ginger and sesame oil.
    uses: [spring-onion, ginger, sesame-oil]
