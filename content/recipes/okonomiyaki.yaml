title: Okonomiyaki
description: Osaka's thick cabbage pancake, crisp outside and soft within, striped with sweet sauce and mayonnaise.
tags: [lunch, dinner, japanese, budget, winter, spring]
minutes: 30
servings: 2
published: 2026-08-08
ingredients:
  - 100 g plain-flour
  - 0.5 tsp baking-powder
  - 100 ml kombu-dashi
  - 3 egg
  - 300 g pointed-cabbage, finely chopped
  - 4 spring-onion, sliced
  - 15 g pickled-ginger, chopped
  - 1 tbsp vegetable-oil
  - 2.5 tbsp tonkatsu-sauce
  - 1.5 tbsp mayonnaise
  - 1 sheet nori, crumbled
steps:
  - text: Whisk the flour, baking powder, dashi and eggs until smooth. Fold in the cabbage, pickled ginger and most of the spring onions.
    uses: [plain-flour, baking-powder, kombu-dashi, egg, pointed-cabbage, pickled-ginger, spring-onion]
  - text: Heat the oil in frying pans over a medium heat. Shape one round per person, 2 cm thick, without pressing. Cover and cook for 6 minutes, until browned underneath.
    uses: [vegetable-oil]
    timer: { minutes: 6, label: First side }
  - text: Turn with the help of a plate and cook uncovered for 6 minutes, until a skewer comes out free of wet batter.
    uses: []
    timer: { minutes: 6, label: Second side }
  - text: Spread with the tonkatsu sauce, zigzag with the mayonnaise and scatter with the nori and remaining spring onions.
    uses: [tonkatsu-sauce, mayonnaise, nori, spring-onion]
