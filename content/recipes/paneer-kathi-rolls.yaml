title: Paneer kathi rolls
description: Kolkata's street wrap of seared spiced paneer, peppers and raw onion with a cool mint yoghurt.
tags: [lunch, dinner, indian, lunchbox, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-12-26
ingredients:
  - 220 g paneer, cut into fingers
  - 0.5 tbsp tandoori-masala
  - 0.25 tsp salt
  - 120 g low-fat-greek-yoghurt
  - 10 g mint, finely chopped
  - 0.5 red-onion, thinly sliced
  - 0.5 lime
  - 0.5 tbsp vegetable-oil
  - 1 red-pepper, sliced
  - 2 wholemeal-tortilla
  - 0.5 tsp chaat-masala
steps:
  - text: Coat the paneer in the tandoori masala, salt and a quarter of the yoghurt. Stir the mint into the remaining yoghurt. Squeeze the lime over the onion.
    uses: [paneer, tandoori-masala, low-fat-greek-yoghurt, mint, lime, red-onion, salt]
  - text: Heat the oil in a non-stick pan over a high heat and fry the red pepper for 3 minutes. Add the paneer and cook for 4 minutes, turning, until charred at the edges.
    uses: [vegetable-oil, red-pepper]
    timer: { minutes: 4, label: Paneer }
  - text: Warm the tortillas in a dry pan for 20 seconds a side, until pliable.
    uses: [wholemeal-tortilla]
  - text: Spread with the mint yoghurt, fill with the paneer, pepper and onion, sprinkle with the chaat masala and roll up tightly.
    uses: [chaat-masala]
