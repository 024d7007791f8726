title: Spiced fish with tahini and walnuts
description: "Samke harra from Tripoli: flaky cod in a hot, lemony tahini sauce."
tags: [dinner, lebanese, spring, summer, autumn, winter]
minutes: 25
servings: 2
published: 2026-03-17
ingredients:
  - 120 g basmati-rice
  - 160 g green-beans
  - 2.5 tbsp tahini
  - 140 ml water
  - 0.25 tsp salt
  - 1 lemon
  - 0.5 tbsp olive-oil
  - 3 clove garlic, crushed
  - 1 red-chilli, chopped
  - 1 tsp ground-cumin
  - 20 g coriander, chopped
  - 280 g cod, skinless fillets
  - 20 g walnut, chopped
steps:
  - text: Boil the rice in plenty of water for 11 minutes, adding the green beans halfway, until both are tender. Drain.
    uses: [basmati-rice, green-beans]
    timer: { minutes: 11, label: Rice }
  - text: Meanwhile, whisk the tahini with the water, salt and the juice of the lemon.
    uses: [tahini, water, salt, lemon]
  - text: Heat the oil in a frying pan over a medium heat. Fry the garlic, chilli, cumin and half the coriander for 1 minute, then pour in the tahini sauce.
    uses: [olive-oil, garlic, red-chilli, ground-cumin, coriander]
  - text: Lay in the cod. Cover and cook over a low heat for 8 minutes, until opaque and flaking. Top with the walnuts and remaining coriander and serve with the rice and beans.
    uses: [cod, walnut, coriander]
    timer: { minutes: 8, label: Fish }
