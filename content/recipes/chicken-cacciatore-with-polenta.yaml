title: Chicken cacciatore with polenta
description: Chicken thighs braised with tomatoes, rosemary and olives, spooned over soft polenta.
tags: [dinner, italian, autumn, winter, batch]
minutes: 50
servings: 4
published: 2026-12-24
ingredients:
  - 600 g chicken-thigh, skinless
  - 2 tbsp olive-oil
  - 1 onion, sliced
  - 2 red-pepper, sliced
  - 3 clove garlic, sliced
  - 5 g rosemary, leaves chopped
  - 100 ml red-wine
  - 2 can tinned-tomatoes
  - 60 g black-olive
  - 200 g polenta, quick-cook
  - 1000 ml water
  - 0.75 tsp salt
steps:
  - text: Season the chicken with half the salt. Brown in the oil in a casserole over a medium-high heat for 4 minutes a side, then lift out.
    uses: [chicken-thigh, salt, olive-oil]
    timer: { minutes: 4, label: Each side }
  - text: Soften the onion and peppers in the same pan for 5 minutes. Add the garlic, rosemary and wine and boil for 1 minute.
    uses: [onion, red-pepper, garlic, rosemary, red-wine]
    timer: { minutes: 5, label: Vegetables }
  - text: Add the tomatoes, olives and chicken. Simmer, half covered, for 25 minutes, until the chicken is tender with no pink inside.
    uses: [tinned-tomatoes, black-olive]
    timer: { minutes: 25, label: Braise }
  - text: Near the end, boil the water with the remaining salt. Whisk in the polenta and stir over a low heat for about 5 minutes, until thick and smooth.
    uses: [water, salt, polenta]
    timer: { minutes: 5, label: Polenta }
  - text: Spoon the polenta into bowls and ladle the chicken and sauce on top.
