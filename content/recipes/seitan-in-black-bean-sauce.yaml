title: Seitan and peppers in black bean sauce
description: Chewy seared seitan with green pepper and onion in a salty, savoury fermented bean sauce.
tags: [lunch, dinner, chinese, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-04-30
ingredients:
  - 120 g jasmine-rice, rinsed
  - 1.5 tbsp vegetable-oil
  - 240 g seitan, thinly sliced
  - 1 onion, in chunks
  - 2 green-pepper, in chunks
  - 10 g ginger, chopped
  - 1.5 tbsp black-bean-sauce
  - 1 tbsp shaoxing-wine
  - 0.5 tbsp cornflour
  - 100 ml water
steps:
  - text: Boil the rice in plenty of water for 10 minutes, until tender, then drain. Mix the black bean sauce, Shaoxing wine, cornflour and measured water.
    uses: [jasmine-rice, black-bean-sauce, shaoxing-wine, cornflour, water]
    timer: { minutes: 10, label: Rice }
  - text: Meanwhile, heat the oil in a wok over a high heat and sear the seitan for 3 minutes, until browned.
    uses: [vegetable-oil, seitan]
    timer: { minutes: 3, label: Seitan }
  - text: Add the onion, green peppers and ginger and stir-fry for 4 minutes, until blistered.
    uses: [onion, green-pepper, ginger]
    timer: { minutes: 4, label: Peppers }
  - text: Pour in the sauce and toss for 1 minute, until thick. Serve with the rice.
    uses: []
