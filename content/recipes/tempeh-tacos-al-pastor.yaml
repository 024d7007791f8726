title: Tempeh tacos al pastor
description: Sticky chilli-glazed tempeh and charred pineapple, with raw onion and coriander.
tags: [lunch, dinner, mexican, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-06-19
ingredients:
  - 1.5 tbsp chipotle-paste
  - 80 ml orange-juice
  - 2 tsp paprika
  - 1 tsp dried-oregano
  - 0.5 tsp salt
  - 1.5 tbsp vegetable-oil
  - 260 g tempeh, thinly sliced
  - 160 g pineapple, diced
  - 6 corn-tortilla
  - 0.5 red-onion, finely chopped
  - 10 g coriander, chopped
  - 1 lime
steps:
  - text: Mix the chipotle paste, orange juice, paprika, oregano and salt in a cup.
    uses: [chipotle-paste, orange-juice, paprika, dried-oregano, salt]
  - text: Heat the oil in a large frying pan over a medium-high heat. Fry the tempeh and pineapple for 8 minutes, until both are well browned.
    uses: [vegetable-oil, tempeh, pineapple]
    timer: { minutes: 8, label: Tempeh }
  - text: Pour in the sauce and toss for 1 minute, until sticky.
    uses: []
  - text: Warm the tortillas in a dry pan. Fill them, top with the onion and coriander and squeeze over the lime.
    uses: [corn-tortilla, red-onion, coriander, lime]
