title: Tomato and egg stir-fry
description: 'The first dish that many Chinese cooks learn: soft folds of egg in sweet, juicy tomatoes over rice.'
tags: [lunch, dinner, chinese, family, budget, summer]
minutes: 20
servings: 2
published: 2026-04-19
ingredients:
  - 120 g jasmine-rice, rinsed
  - 4 egg
  - 0.5 tsp salt
  - 1.5 tbsp vegetable-oil
  - 4 tomato, in wedges
  - 2 spring-onion, sliced
  - 1 tsp sugar
steps:
  - text: Boil the rice in plenty of water for 10 minutes, until tender, then drain. Beat the eggs with half the salt.
    uses: [jasmine-rice, egg, salt]
    timer: { minutes: 10, label: Rice }
  - text: Meanwhile, heat two thirds of the oil in a wok over a high heat. Pour in the eggs and fold for 45 seconds, until in large, soft curds. Tip out.
    uses: [vegetable-oil]
  - text: Add the remaining oil and salt, the tomatoes and sugar. Cook for 4 minutes, until the tomatoes release their juice.
    uses: [vegetable-oil, salt, tomato, sugar]
    timer: { minutes: 4, label: Tomatoes }
  - text: Fold in the eggs and spring onions for 30 seconds, until set, and spoon over the rice.
    uses: [spring-onion]
