title: Shiro with tomato salad and injera
description: A silky Ethiopian chickpea-flour stew, warm with berbere and made for scooping.
tags: [lunch, dinner, ethiopian, spring, summer, autumn, winter, budget]
minutes: 20
servings: 2
published: 2026-02-07
ingredients:
  - 2 tbsp vegetable-oil
  - 1 red-onion, very finely chopped
  - 3 clove garlic, crushed
  - 1 tbsp berbere
  - 1 tbsp tomato-puree
  - 500 ml water, hot
  - 90 g chickpea-flour
  - 0.5 tsp salt
  - 2 tomato, diced
  - 1 green-chilli, sliced
  - 2 injera
steps:
  - text: Heat the oil in a saucepan over a medium heat. Fry most of the onion for 5 minutes, until soft. Stir in the garlic, berbere and tomato purée for 1 minute.
    uses: [vegetable-oil, red-onion, garlic, berbere, tomato-puree]
    timer: { minutes: 5, label: Onion }
  - text: Pour in the water, then whisk in the chickpea flour a spoonful at a time. Add the salt.
    uses: [water, chickpea-flour, salt]
  - text: Simmer over a low heat for 9 minutes, stirring often, until as thick as custard with no raw taste.
    timer: { minutes: 9, label: Shiro }
  - text: Toss the tomatoes and chilli with the remaining onion. Spoon the shiro and salad on to the injera, tearing off pieces to scoop.
    uses: [tomato, green-chilli, red-onion, injera]
