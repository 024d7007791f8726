title: Sweet potato and black bean hash
description: Caramelised cubes of sweet potato with smoky beans and a squeeze of lime.
tags: [breakfast, lunch, american, autumn, winter, one-pot]
minutes: 25
servings: 2
published: 2026-05-18
ingredients:
  - 1.5 tbsp olive-oil
  - 400 g sweet-potato, cut into 1 cm cubes
  - 0.25 tsp salt
  - 1 red-pepper, diced
  - 1 can black-beans, drained and rinsed
  - 1.5 tsp smoked-paprika
  - 2 spring-onion, sliced
  - 1 tbsp pumpkin-seeds
  - 0.5 lime
steps:
  - text: Heat the oil in a large frying pan over a medium heat. Add the sweet potato and salt, cover and cook for 9 minutes, shaking now and then, until nearly tender.
    uses: [olive-oil, sweet-potato, salt]
    timer: { minutes: 9, label: Sweet potato }
  - text: Uncover, raise the heat and add the red pepper. Fry for 5 minutes, until everything has brown edges.
    uses: [red-pepper]
    timer: { minutes: 5, label: Pepper }
  - text: Stir in the beans and paprika and heat through for 2 minutes.
    uses: [black-beans, smoked-paprika]
    timer: { minutes: 2, label: Beans }
  - text: Scatter with the spring onions and pumpkin seeds and squeeze over the lime.
    uses: [spring-onion, pumpkin-seeds, lime]
