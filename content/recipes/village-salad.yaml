title: Village salad
description: Ripe tomatoes, cucumber and a slab of feta, with bread to soak up the juices.
tags: [lunch, dinner, greek, summer, salad, no-cook]
minutes: 15
servings: 2
published: 2026-01-27
ingredients:
  - 0.5 red-onion, thinly sliced
  - 1 tbsp red-wine-vinegar
  - 4 tomato, cut into wedges
  - 0.5 cucumber, thickly sliced
  - 1 green-pepper, cut into rings
  - 30 g kalamata-olive
  - 2 tbsp extra-virgin-olive-oil
  - 110 g feta, in slabs
  - 1 tsp dried-oregano
  - 2 slice crusty-bread
steps:
  - text: Toss the onion with the vinegar in a wide bowl and leave for 5 minutes to mellow.
    uses: [red-onion, red-wine-vinegar]
    timer: { minutes: 5, label: Onion }
  - text: Add the tomatoes, cucumber, green pepper, olives and half the oil. Turn gently until the tomatoes start to give up their juice.
    uses: [tomato, cucumber, green-pepper, kalamata-olive, extra-virgin-olive-oil]
  - text: Lay the feta on top, sprinkle with the oregano and pour over the rest of the oil. Serve with the bread.
    uses: [feta, dried-oregano, extra-virgin-olive-oil, crusty-bread]
