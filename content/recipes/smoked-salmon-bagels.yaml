title: Smoked salmon bagels
description: The New York deli order, with cream cheese, red onion and plenty of dill.
tags: [breakfast, american, spring, summer, autumn, winter]
minutes: 10
servings: 2
published: 2026-06-20
ingredients:
  - 0.5 red-onion, very thinly sliced
  - 0.5 lemon
  - 60 g cream-cheese
  - 0.25 tsp black-pepper
  - 5 g dill, chopped
  - 2 bagel
  - 1 baby-cucumber, sliced
  - 100 g smoked-salmon
steps:
  - text: Toss the onion with the juice of the lemon and leave for 5 minutes to soften.
    uses: [red-onion, lemon]
    timer: { minutes: 5, label: Onion }
  - text: Beat the cream cheese with the black pepper and half the dill.
    uses: [cream-cheese, black-pepper, dill]
  - text: Split and toast the bagels. Spread with the cream cheese and top with the cucumber, salmon, drained onion and remaining dill.
    uses: [bagel, baby-cucumber, smoked-salmon, dill]
