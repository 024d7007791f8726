title: Misir wat with gomen
description: Fiery red lentils and gently gingered greens, served on sour, spongy injera.
tags: [lunch, dinner, ethiopian, spring, summer, autumn, winter, batch, budget]
minutes: 45
servings: 4
published: 2026-12-03
ingredients:
  - 4 tbsp vegetable-oil
  - 2 red-onion, finely chopped
  - 2 tbsp berbere
  - 2 tbsp tomato-puree
  - 6 clove garlic, crushed
  - 30 g ginger, grated
  - 240 g red-lentils, rinsed
  - 900 ml water
  - 1 tsp salt
  - 1 green-chilli, sliced
  - 400 g spring-greens, shredded
  - 4 injera
steps:
  - text: Heat most of the oil in a saucepan over a medium heat. Fry the onions for 10 minutes, until very soft. Stir in the berbere, tomato purée and half the garlic and ginger.
    uses: [vegetable-oil, red-onion, berbere, tomato-puree, garlic, ginger]
    timer: { minutes: 10, label: Onions }
  - text: Add the lentils, most of the water and most of the salt. Simmer over a low heat for 25 minutes, stirring often, until thick and soft.
    uses: [red-lentils, water, salt]
    timer: { minutes: 25, label: Lentils }
  - text: Meanwhile, fry the chilli with the remaining oil, garlic and ginger for 1 minute. Add the greens and the remaining water and salt. Cover and cook on medium for 10 minutes, until tender.
    uses: [green-chilli, vegetable-oil, garlic, ginger, spring-greens, water, salt]
    timer: { minutes: 10, label: Greens }
  - text: Lay the injera on plates and spoon on the lentils and greens.
    uses: [injera]
