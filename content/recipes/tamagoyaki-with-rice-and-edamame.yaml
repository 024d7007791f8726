title: Tamagoyaki with rice and edamame
description: A slightly sweet omelette rolled in thin layers, sliced and served with rice, beans and crisp radishes.
tags: [breakfast, japanese, family, lunchbox, spring, summer, autumn, winter]
minutes: 25
servings: 2
published: 2027-01-01
ingredients:
  - 6 egg
  - 1 tbsp mirin
  - 1 tbsp tamari
  - 1 tsp sugar
  - 0.5 tbsp vegetable-oil
  - 160 g edamame
  - 250 g cooked-rice, from a pouch
  - 60 g radish, sliced
steps:
  - text: Boil the edamame for 4 minutes, until tender, then drain. Beat the eggs with the mirin, tamari and sugar.
    uses: [edamame, egg, mirin, tamari, sugar]
    timer: { minutes: 4, label: Edamame }
  - text: Wipe a small non-stick pan with oil and set over a medium heat. Pour in a thin layer of egg, cook for about 45 seconds, until nearly set, and roll it to one side.
    uses: [vegetable-oil]
  - text: Wipe the pan with oil again, add another layer, letting it run under the roll, and roll back the other way. Use three or four layers for each roll, making one per person.
    uses: [vegetable-oil]
  - text: Microwave the rice for 2 minutes, until steaming hot. Slice the rolls thickly and serve with the rice, edamame and radishes.
    uses: [cooked-rice, radish]
