title: Buffalo tofu wraps
description: Crisp tofu in hot, buttery sauce, with celery crunch and a cooling yoghurt ranch.
tags: [lunch, dinner, american, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-06-13
ingredients:
  - 250 g firm-tofu, patted dry and cubed
  - 1.5 tbsp cornflour
  - 1 tbsp vegetable-oil
  - 120 g low-fat-greek-yoghurt
  - 5 g chives, snipped
  - 0.25 tsp garlic-powder
  - 10 g unsalted-butter
  - 2 tbsp hot-sauce
  - 2 wholemeal-tortilla
  - 60 g romaine-lettuce, shredded
  - 1 carrot, grated
  - 1 stalk celery, thinly sliced
steps:
  - text: Toss the tofu in the cornflour. Fry in the oil over a medium-high heat for 8 minutes, turning, until crisp.
    uses: [firm-tofu, cornflour, vegetable-oil]
    timer: { minutes: 8, label: Tofu }
  - text: Meanwhile, mix the yoghurt with the chives and garlic powder.
    uses: [low-fat-greek-yoghurt, chives, garlic-powder]
  - text: Take the pan off the heat, add the butter and hot sauce and toss until coated.
    uses: [unsalted-butter, hot-sauce]
  - text: Spread the tortillas with the yoghurt. Add the lettuce, carrot, celery and tofu and roll up tightly.
    uses: [wholemeal-tortilla, romaine-lettuce, carrot, celery]
