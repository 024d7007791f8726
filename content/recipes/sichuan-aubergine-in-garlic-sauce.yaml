title: Sichuan aubergine in garlic sauce
description: Silky batons of aubergine in a hot, sweet and sour sauce loaded with garlic and ginger.
tags: [lunch, dinner, chinese, summer, autumn]
minutes: 30
servings: 2
published: 2026-06-08
ingredients:
  - 3 long-aubergine, in thick batons
  - 2.5 tbsp vegetable-oil
  - 180 ml water
  - 120 g jasmine-rice, rinsed
  - 160 g edamame
  - 1.5 tbsp doubanjiang
  - 5 clove garlic, chopped
  - 15 g ginger, chopped
  - 0.5 tbsp soy-sauce
  - 3 tsp sugar
  - 1 tbsp black-vinegar
  - 0.5 tbsp cornflour
  - 3 spring-onion, sliced
steps:
  - text: Heat most of the oil in a wok over a medium-high heat. Fry the aubergines for 10 minutes, turning, until golden and softening. Lift out.
    uses: [vegetable-oil, long-aubergine]
    timer: { minutes: 10, label: Aubergines }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender, adding the edamame for the last 4 minutes. Drain.
    uses: [jasmine-rice, edamame]
    timer: { minutes: 10, label: Rice }
  - text: Fry the chilli bean paste in the remaining oil over a medium heat for 30 seconds, then add the garlic and ginger for 1 minute.
    uses: [doubanjiang, vegetable-oil, garlic, ginger]
  - text: Add the water, soy sauce, sugar and aubergines. Simmer for 5 minutes, until completely soft.
    uses: [water, soy-sauce, sugar]
    timer: { minutes: 5, label: Simmer }
  - text: Mix the cornflour with the vinegar, stir it in and bubble for 30 seconds, until glossy. Add the spring onions and serve with the rice.
    uses: [cornflour, black-vinegar, spring-onion]
