title: Halloumi and za'atar wraps
description: Squeaky golden cheese rolled up with tomato, cucumber and whole mint leaves.
tags: [lunch, dinner, lebanese, spring, summer, autumn, winter]
minutes: 10
servings: 2
published: 2026-12-20
ingredients:
  - 120 g halloumi, sliced
  - 2 wholemeal-tortilla
  - 2 tsp zaatar
  - 1 tbsp extra-virgin-olive-oil
  - 1 tomato, sliced
  - 1 baby-cucumber, sliced
  - 30 g rocket
  - 10 g mint, leaves picked
steps:
  - text: Fry the halloumi in a dry non-stick pan over a medium-high heat for 2 minutes a side, until golden.
    uses: [halloumi]
    timer: { minutes: 2, label: Each side }
  - text: Warm the tortillas in the same pan. Mix the za'atar with the oil and spread it over them.
    uses: [wholemeal-tortilla, zaatar, extra-virgin-olive-oil]
  - text: Add the halloumi, tomato, cucumber, rocket and mint. Roll up tightly and cut in half.
    uses: [tomato, baby-cucumber, rocket, mint]
