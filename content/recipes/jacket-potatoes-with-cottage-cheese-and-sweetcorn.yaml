title: Jacket potatoes with cottage cheese and sweetcorn
description: A crackling skin and a fluffy middle, loaded with a cool, chive-flecked filling.
tags: [lunch, dinner, british, spring, summer, autumn, winter, budget]
minutes: 75
servings: 2
published: 2026-03-25
ingredients:
  - 2 baking-potato
  - 0.5 tbsp rapeseed-oil
  - 400 g cottage-cheese
  - 120 g tinned-sweetcorn, drained
  - 10 g chives, snipped
  - 0.25 tsp black-pepper
  - 20 g cheddar, grated
  - 50 g watercress
steps:
  - text: Heat the oven to 220°C (200°C fan). Prick the potatoes and rub with the oil.
    uses: [baking-potato, rapeseed-oil]
  - text: Bake directly on the shelf for 60 minutes, until the skin is crisp and a skewer meets no resistance.
    timer: { minutes: 60, label: Potatoes }
  - text: Mix the cottage cheese, sweetcorn, chives and pepper.
    uses: [cottage-cheese, tinned-sweetcorn, chives, black-pepper]
  - text: Split the potatoes, fork the Cheddar into the flesh and heap on the filling. Serve with the watercress.
    uses: [cheddar, watercress]
