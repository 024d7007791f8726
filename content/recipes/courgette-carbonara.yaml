title: Courgette carbonara
description: Golden coins of courgette stand in for the bacon in a glossy, peppery egg sauce.
tags: [lunch, dinner, italian, summer, pasta]
minutes: 20
servings: 2
published: 2026-03-21
ingredients:
  - 160 g spaghetti
  - 2 courgette, thinly sliced
  - 1 tbsp olive-oil
  - 1 clove garlic, crushed
  - 3 egg
  - 50 g vegetarian-hard-cheese, finely grated
  - 0.5 tsp black-pepper
  - 0.25 tsp salt
steps:
  - text: Put a large pan of water on to boil. Start frying the courgettes with the oil and salt in a wide pan over a medium-high heat.
    uses: [courgette, olive-oil, salt]
  - text: Boil the spaghetti for 9 minutes, until just tender. Turn the courgettes now and then until golden, adding the garlic for the last minute.
    uses: [spaghetti, garlic]
    timer: { minutes: 9, label: Spaghetti }
  - text: Beat the eggs with the pepper and most of the cheese.
    uses: [egg, black-pepper, vegetarian-hard-cheese]
  - text: Lift the pasta into the courgettes and take off the heat. Add the egg and a ladle of cooking water and toss for 1 minute, until thick and creamy. If the egg stays runny, toss over a low heat for 30 seconds more.
  - text: Serve at once with the remaining cheese.
    uses: [vegetarian-hard-cheese]
