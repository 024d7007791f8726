title: Pisto with fried eggs
description: La Mancha's jammy stew of courgette and peppers, topped with a lacy-edged egg.
tags: [lunch, dinner, spanish, summer, autumn]
minutes: 30
servings: 2
published: 2026-05-31
ingredients:
  - 2 tbsp olive-oil
  - 1 onion, diced
  - 1 red-pepper, diced
  - 2 courgette, diced
  - 200 g passata
  - 0.25 tsp salt
  - 2 egg
  - 2 slice crusty-bread
steps:
  - text: Fry the onion and pepper in two thirds of the oil over a medium-high heat for 5 minutes. Add the courgettes and fry for 5 minutes more, until softening.
    uses: [onion, red-pepper, olive-oil, courgette]
    timer: { minutes: 10, label: Vegetables }
  - text: Add the passata and salt. Simmer over a medium-low heat for 12 minutes, until thick and tender.
    uses: [passata, salt]
    timer: { minutes: 12, label: Pisto }
  - text: Near the end, fry the eggs in the remaining oil over a medium-high heat for 2 minutes, until the whites are set and crisp.
    uses: [egg, olive-oil]
  - text: Top the pisto with the eggs and serve with the bread.
    uses: [crusty-bread]
