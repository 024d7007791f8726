title: Pyttipanna with smoked tofu and beetroot
description: Sweden's hash, with everything cut into small, even dice and fried until crisp.
tags: [lunch, dinner, swedish, spring, summer, autumn, winter]
minutes: 30
servings: 2
published: 2026-02-14
ingredients:
  - 450 g waxy-potato, cut into 1 cm dice
  - 2 carrot, cut into 1 cm dice
  - 1.5 tbsp rapeseed-oil
  - 1 onion, diced
  - 290 g smoked-tofu, diced
  - 0.25 tsp salt
  - 150 g cooked-beetroot, diced
  - 1 tbsp cider-vinegar
  - 10 g dill, chopped
  - 0.25 tsp black-pepper
steps:
  - text: Boil the potatoes and carrots for 5 minutes, then drain and steam dry. Toss the beetroot with the vinegar.
    uses: [waxy-potato, carrot, cooked-beetroot, cider-vinegar]
    timer: { minutes: 5, label: Potatoes }
  - text: Fry the potatoes and carrots in the oil in a large pan over a medium-high heat for 6 minutes, until colouring.
    uses: [rapeseed-oil]
    timer: { minutes: 6, label: Fry }
  - text: Add the onion, tofu and salt and fry for 8 minutes, turning now and then, until everything is golden.
    uses: [onion, smoked-tofu, salt]
    timer: { minutes: 8, label: Hash }
  - text: Top with the beetroot, dill and pepper.
    uses: [dill, black-pepper]
