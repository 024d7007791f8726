title: Chicken avgolemono
description: Chicken and rice soup made silky with egg and lemon.
tags: [lunch, dinner, greek, spring, winter, soup, family]
minutes: 30
servings: 2
published: 2027-01-06
ingredients:
  - 1 tbsp olive-oil
  - 1 carrot, diced
  - 750 ml low-salt-chicken-stock, hot
  - 200 g chicken-breast, halved lengthways
  - 100 g long-grain-rice
  - 2 egg
  - 1 lemon
  - 5 g dill, chopped
  - 0.25 tsp black-pepper
steps:
  - text: Heat the oil in a saucepan over a medium heat. Fry the carrot for 2 minutes, then add the stock and bring to a simmer.
    uses: [olive-oil, carrot, low-salt-chicken-stock]
  - text: Add the chicken and rice. Cover and simmer gently for 15 minutes, until the rice is tender and the chicken has no pink inside. Lift out the chicken and shred it.
    uses: [chicken-breast, long-grain-rice]
    timer: { minutes: 15, label: Simmer }
  - text: Whisk the eggs with the juice of the lemon until frothy. Slowly whisk in a few ladles of the hot broth.
    uses: [egg, lemon]
  - text: Pour this into the pan with the chicken. Stir over a very low heat for 2 minutes, without boiling, until it coats the spoon. Add the dill and black pepper.
    uses: [dill, black-pepper]
    timer: { minutes: 2, label: Thicken }
