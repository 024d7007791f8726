title: Weeknight soya bolognese
description: A rich, familiar bolognese from dried soya mince, which soaks up the sauce as it simmers.
tags: [lunch, dinner, italian, spring, summer, autumn, winter, pasta, family, batch, budget]
minutes: 30
servings: 4
published: 2026-04-06
ingredients:
  - 3 tbsp olive-oil
  - 1 onion, finely chopped
  - 2 carrot, grated
  - 1 stalk celery, finely diced
  - 3 clove garlic, crushed
  - 160 g dried-soya-mince
  - 3 tbsp tomato-puree
  - 2 tsp dried-oregano
  - 2 can tinned-tomatoes
  - 400 ml water
  - 2 tbsp soy-sauce
  - 300 g wholewheat-spaghetti
  - 10 g basil
steps:
  - text: Soften the onion, carrots and celery in the oil in a large pan over a medium heat for 6 minutes.
    uses: [onion, carrot, celery, olive-oil]
    timer: { minutes: 6, label: Vegetables }
  - text: Add the garlic, soya mince, tomato purée and oregano and stir for 1 minute.
    uses: [garlic, dried-soya-mince, tomato-puree, dried-oregano]
  - text: Add the chopped tomatoes, water and soy sauce. Simmer for 15 minutes, until the mince is tender and the sauce is thick.
    uses: [tinned-tomatoes, water, soy-sauce]
    timer: { minutes: 15, label: Sauce }
  - text: Meanwhile, boil the spaghetti for about 10 minutes, until just tender, and drain. Serve topped with the sauce and the basil.
    uses: [wholewheat-spaghetti, basil]
    timer: { minutes: 10, label: Spaghetti }
