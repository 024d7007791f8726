title: Beef and broccoli
description: A little steak goes a long way, sliced thinly and stir-fried with plenty of broccoli in oyster sauce.
tags: [dinner, chinese, family, spring, summer, autumn, winter]
minutes: 25
servings: 2
published: 2026-01-31
ingredients:
  - 220 g flank-steak, thinly sliced across the grain
  - 1 tbsp soy-sauce
  - 1 tbsp cornflour
  - 120 g jasmine-rice, rinsed
  - 1.5 tbsp vegetable-oil
  - 350 g broccoli, in small florets
  - 120 ml water
  - 2 clove garlic, chopped
  - 10 g ginger, chopped
  - 1.5 tbsp oyster-sauce
steps:
  - text: Toss the steak with the soy sauce and cornflour and set aside. Boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [flank-steak, soy-sauce, cornflour, jasmine-rice]
    timer: { minutes: 10, label: Rice }
  - text: Meanwhile, heat the oil in a wok over a high heat. Sear the beef in one layer for 2 minutes, turning once, until browned. Lift out.
    uses: [vegetable-oil]
    timer: { minutes: 2, label: Beef }
  - text: Add the garlic, ginger and broccoli and stir for 30 seconds. Add the water, cover and steam for 3 minutes, until just tender.
    uses: [garlic, ginger, broccoli, water]
    timer: { minutes: 3, label: Broccoli }
  - text: Return the beef with the oyster sauce and toss for 1 minute, until the sauce thickens. Serve with the rice.
    uses: [oyster-sauce]
