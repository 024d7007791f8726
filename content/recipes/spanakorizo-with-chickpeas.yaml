title: Spanakorizo with chickpeas
description: Soft, lemony rice cooked with a whole heap of spinach and dill.
tags: [lunch, dinner, greek, spring, one-pot]
minutes: 30
servings: 2
published: 2026-12-26
ingredients:
  - 2 tbsp extra-virgin-olive-oil
  - 6 spring-onion, sliced
  - 350 g spinach, roughly chopped
  - 110 g risotto-rice
  - 0.5 can chickpea, drained and rinsed
  - 350 ml gluten-free-vegetable-stock, hot
  - 15 g dill, chopped
  - 0.25 tsp black-pepper
  - 1 lemon
steps:
  - text: Heat half the oil in a large pan over a medium heat. Fry the spring onions for 2 minutes, then add the spinach by the handful until wilted.
    uses: [extra-virgin-olive-oil, spring-onion, spinach]
  - text: Stir in the rice, chickpeas and stock. Cover and simmer over a low heat for 18 minutes, stirring twice, until the rice is tender and still moist.
    uses: [risotto-rice, chickpea, gluten-free-vegetable-stock]
    timer: { minutes: 18, label: Rice }
  - text: Stir in the dill, black pepper and the juice of the lemon. Pour over the remaining oil to serve.
    uses: [dill, black-pepper, lemon, extra-virgin-olive-oil]
