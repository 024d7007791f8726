title: Miso-glazed aubergine with edamame rice
description: 'Nasu dengaku: aubergine halves, soft as custard, under a bubbling sweet miso crust.'
tags: [lunch, dinner, japanese, summer, autumn]
minutes: 30
servings: 2
published: 2026-12-25
ingredients:
  - 110 g sushi-rice, rinsed
  - 160 g edamame
  - 2 aubergine, halved lengthways
  - 1.5 tbsp vegetable-oil
  - 60 ml water
  - 2 tbsp white-miso
  - 1.5 tbsp mirin
  - 2 tsp sugar
  - 0.5 tbsp sesame-seeds
  - 1 spring-onion, sliced
steps:
  - text: Score the cut sides of the aubergines in a deep lattice. Fry cut side down in the oil in a large pan over a medium-high heat for 4 minutes, until golden.
    uses: [aubergine, vegetable-oil]
    timer: { minutes: 4, label: Browning }
  - text: Turn them over, add the water, cover and cook over a medium-low heat for 10 minutes, until soft right through. Heat the grill to high.
    uses: [water]
    timer: { minutes: 10, label: Aubergines }
  - text: Meanwhile, boil the rice in plenty of water for 13 minutes, until tender, adding the edamame for the last 4 minutes. Drain.
    uses: [sushi-rice, edamame]
    timer: { minutes: 13, label: Rice }
  - text: Mix the miso, mirin and sugar, spread over the cut sides and grill on a tray for 3 minutes, until bubbling.
    uses: [white-miso, mirin, sugar]
    timer: { minutes: 3, label: Glaze }
  - text: Sprinkle with the sesame seeds and spring onion and serve with the rice.
    uses: [sesame-seeds, spring-onion]
