title: Lentil and walnut lahmacun
description: Crisp flatbreads with a spicy red topping, to roll around parsley, onion and lemon.
tags: [lunch, dinner, turkish, spring, summer, autumn, winter]
minutes: 25
servings: 2
published: 2026-04-14
ingredients:
  - 1 can tinned-lentils, well drained
  - 30 g walnut
  - 0.5 red-pepper
  - 2 tbsp tomato-puree
  - 1 clove garlic
  - 2 tsp baharat
  - 1 tbsp olive-oil
  - 0.25 tsp salt
  - 2 flatbread, large and thin
  - 0.5 red-onion, thinly sliced
  - 1 tomato, diced
  - 20 g parsley, leaves picked
  - 1 tsp sumac
  - 0.5 lemon
steps:
  - text: Put a large tray in the oven and heat it to 240°C (220°C fan). Pulse the lentils, walnuts, red pepper, tomato purée, garlic, baharat, oil and salt to a coarse paste.
    uses: [tinned-lentils, walnut, red-pepper, tomato-puree, garlic, baharat, olive-oil, salt]
  - text: Spread it right to the edges of the flatbreads. Bake on the hot tray for 7 minutes, until the rims are crisp.
    uses: [flatbread]
    timer: { minutes: 7, label: Bake }
  - text: Toss the onion, tomato and parsley with the sumac. Pile on top, squeeze over the lemon and roll up to eat.
    uses: [red-onion, tomato, parsley, sumac, lemon]
