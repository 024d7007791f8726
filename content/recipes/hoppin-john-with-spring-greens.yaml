title: Hoppin' John with spring greens
description: The Carolinas' lucky New Year pot of rice and black-eyed beans, smoky with paprika.
tags: [lunch, dinner, american, spring, winter, one-pot, budget]
minutes: 30
servings: 2
published: 2026-01-25
ingredients:
  - 2 tbsp olive-oil
  - 1 onion, chopped
  - 2 stalk celery, sliced
  - 0.5 red-pepper, diced
  - 2 tsp smoked-paprika
  - 1 tsp dried-thyme
  - 130 g long-grain-rice, rinsed
  - 1 can black-eyed-beans, drained and rinsed
  - 330 ml gluten-free-vegetable-stock, hot
  - 150 g spring-greens, finely shredded
  - 0.5 tbsp hot-sauce
steps:
  - text: Heat the oil in a saucepan over a medium heat. Fry the onion, celery and red pepper for 5 minutes, until softening.
    uses: [olive-oil, onion, celery, red-pepper]
    timer: { minutes: 5, label: Vegetables }
  - text: Stir in the paprika, thyme, rice, beans and stock. Cover and cook over a low heat for 12 minutes.
    uses: [smoked-paprika, dried-thyme, long-grain-rice, black-eyed-beans, gluten-free-vegetable-stock]
    timer: { minutes: 12, label: Rice }
  - text: Pile the greens on top, cover again and cook for 5 minutes, until they and the rice are tender. Fork together and add the hot sauce.
    uses: [spring-greens, hot-sauce]
    timer: { minutes: 5, label: Greens }
