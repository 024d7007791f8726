title: Tomato and basil spaghetti
description: 'The plainest pasta and one of the best: sweet tomatoes, good oil and plenty of basil.'
tags: [lunch, dinner, italian, spring, summer, autumn, winter, pasta, family, budget]
minutes: 20
servings: 2
published: 2026-01-19
ingredients:
  - 200 g spaghetti
  - 2 tbsp olive-oil
  - 3 clove garlic, thinly sliced
  - 1 can tinned-tomatoes
  - 150 g cherry-tomato, halved
  - 15 g basil
  - 0.5 tsp salt
steps:
  - text: Put a large pan of water on to boil. Warm the oil and garlic in a frying pan over a medium heat for 2 minutes, until pale gold.
    uses: [olive-oil, garlic]
  - text: Add the chopped tomatoes, cherry tomatoes and salt. Leave to bubble, stirring now and then, while the pasta cooks.
    uses: [tinned-tomatoes, cherry-tomato, salt]
  - text: Boil the spaghetti for 9 minutes, until it has just a little bite. Save a cup of the cooking water and drain.
    uses: [spaghetti]
    timer: { minutes: 9, label: Spaghetti }
  - text: Toss the pasta in the sauce for 1 minute, with a splash of the cooking water to make it glossy. Tear in the basil and serve.
    uses: [basil]
