title: Tempeh satay with sunflower seed sauce
description: Lemongrass and turmeric tempeh skewers with a creamy, roasty satay sauce made from sunflower seeds.
tags: [lunch, dinner, malaysian, spring, summer, autumn, winter]
minutes: 40
servings: 2
published: 2026-03-07
ingredients:
  - 220 g tempeh, cut into 2 cm cubes
  - 1 stalk lemongrass, tender part grated
  - 0.5 tsp ground-turmeric
  - 1 tsp ground-cumin
  - 1.5 tbsp tamari
  - 1 tbsp brown-sugar
  - 150 ml light-coconut-milk
  - 1 red-pepper, cut into squares
  - 100 g jasmine-rice, rinsed
  - 4 tbsp sunflower-seeds
  - 0.25 tsp chilli-flakes
  - 0.5 tbsp tamarind-paste
steps:
  - text: Simmer the tempeh in a pan of water for 5 minutes to soften it, then drain. Heat the grill to high.
    uses: [tempeh]
    timer: { minutes: 5, label: Tempeh }
  - text: Mix the lemongrass, turmeric and cumin with half the tamari, half the sugar and a quarter of the coconut milk. Toss with the tempeh, then thread on to metal skewers with the red pepper.
    uses: [lemongrass, ground-turmeric, ground-cumin, tamari, brown-sugar, light-coconut-milk, red-pepper]
  - text: Grill on a foil-lined tray for 12 minutes, turning twice, until browned.
    timer: { minutes: 12, label: Skewers }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [jasmine-rice]
    timer: { minutes: 10, label: Rice }
  - text: Toast the sunflower seeds in a dry pan over a medium heat for 4 minutes, until golden. Grind finely in a small blender.
    uses: [sunflower-seeds]
    timer: { minutes: 4, label: Seeds }
  - text: Add the chilli flakes, tamarind paste and the remaining tamari, sugar and coconut milk and blend until smooth. Serve with the skewers and rice.
    uses: [chilli-flakes, tamarind-paste, tamari, brown-sugar, light-coconut-milk]
