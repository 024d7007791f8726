title: Spaghetti with cauliflower, raisins and saffron
description: Palermo's sweet and savoury cauliflower pasta, showered with crisp crumbs.
tags: [lunch, dinner, italian, winter, spring, pasta]
minutes: 20
servings: 2
published: 2026-02-26
ingredients:
  - 170 g spaghetti
  - 400 g cauliflower, cut into very small florets
  - 3 tbsp olive-oil
  - 20 g breadcrumbs
  - 20 g pine-nuts
  - 1 onion, finely chopped
  - 30 g raisins
  - 2 pinch saffron
  - 0.5 tsp salt
steps:
  - text: Put a large pan of water on to boil. Stir the breadcrumbs and pine nuts with a little of the oil in a frying pan over a medium heat for 2 minutes, until golden. Tip out.
    uses: [breadcrumbs, pine-nuts, olive-oil]
  - text: Boil the spaghetti and cauliflower together for 9 minutes, until the pasta is just tender and the cauliflower is soft.
    uses: [spaghetti, cauliflower]
    timer: { minutes: 9, label: Spaghetti }
  - text: Meanwhile, soften the onion in the remaining oil over a medium heat for 5 minutes. Add the raisins, saffron, salt and a ladle of the cooking water and let it simmer.
    uses: [onion, olive-oil, raisins, saffron, salt]
    timer: { minutes: 5, label: Onion }
  - text: Drain the pasta and cauliflower and toss in the sauce, crushing some of the florets. Top with the crumbs.
