title: Kısır with chickpeas and pomegranate
description: Brick-red bulgur salad, sweet-sour and herby, to scoop up in lettuce leaves.
tags: [lunch, dinner, turkish, autumn, winter, salad, lunchbox]
minutes: 20
servings: 2
published: 2026-10-09
ingredients:
  - 2 tbsp tomato-puree
  - 2 tsp aleppo-pepper
  - 1 tsp ground-cumin
  - 0.25 tsp salt
  - 180 ml water, boiling
  - 120 g bulgur, fine
  - 2 tbsp extra-virgin-olive-oil
  - 1.5 tbsp pomegranate-molasses
  - 1 can chickpea, drained and rinsed
  - 3 spring-onion, sliced
  - 1 baby-cucumber, diced
  - 25 g parsley, chopped
  - 60 g pomegranate-seeds
  - 1 little-gem-lettuce, leaves separated
steps:
  - text: Stir the tomato purée, Aleppo pepper, cumin and salt into the water. Pour over the bulgur, cover and leave for 12 minutes, until tender.
    uses: [tomato-puree, aleppo-pepper, ground-cumin, salt, water, bulgur]
    timer: { minutes: 12, label: Bulgur }
  - text: Fork through the oil and pomegranate molasses until every grain is red.
    uses: [extra-virgin-olive-oil, pomegranate-molasses]
  - text: Fold in the chickpeas, spring onions, cucumber and parsley. Top with the pomegranate seeds and serve with the lettuce.
    uses: [chickpea, spring-onion, baby-cucumber, parsley, pomegranate-seeds, little-gem-lettuce]
