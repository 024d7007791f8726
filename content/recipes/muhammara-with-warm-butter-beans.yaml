title: Muhammara with warm butter beans
description: Aleppo's sweet-hot red pepper and walnut dip, topped with sizzled beans.
tags: [lunch, dinner, syrian, spring, summer, autumn, winter]
minutes: 15
servings: 2
published: 2026-09-22
ingredients:
  - 60 g walnut
  - 220 g roasted-red-peppers, drained
  - 20 g breadcrumbs
  - 1 tbsp pomegranate-molasses
  - 0.25 tsp salt
  - 2 tsp aleppo-pepper
  - 1 can butter-beans, drained and dried
  - 1 tsp ground-cumin
  - 1.5 tbsp olive-oil
  - 5 g parsley
  - 2 pitta
  - 1 baby-cucumber, cut into sticks
steps:
  - text: Toast the walnuts in a dry frying pan over a medium heat for 3 minutes, until fragrant.
    uses: [walnut]
    timer: { minutes: 3, label: Walnuts }
  - text: Pulse most of the walnuts with the peppers, breadcrumbs, pomegranate molasses, salt and Aleppo pepper to a rough paste. Spread over plates.
    uses: [walnut, roasted-red-peppers, breadcrumbs, pomegranate-molasses, aleppo-pepper, salt]
  - text: Fry the beans and cumin in the oil over a medium-high heat for 4 minutes, until the skins crisp.
    uses: [butter-beans, ground-cumin, olive-oil]
    timer: { minutes: 4, label: Beans }
  - text: Tip the beans over the muhammara with the parsley and remaining walnuts. Toast the pittas and serve with the cucumber.
    uses: [parsley, walnut, pitta, baby-cucumber]
