title: Teriyaki salmon with broccoli
description: Pan-fried salmon lacquered in a quick home-made teriyaki glaze, with rice and broccoli.
tags: [lunch, dinner, japanese, family, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-03-18
ingredients:
  - 120 g jasmine-rice, rinsed
  - 250 g broccoli, in small florets
  - 2 tbsp soy-sauce
  - 2 tbsp mirin
  - 2 tsp sugar
  - 10 g ginger, grated
  - 0.5 tbsp vegetable-oil
  - 240 g salmon, boneless fillets
  - 0.5 tbsp sesame-seeds
steps:
  - text: Boil the rice in plenty of water for 10 minutes, until tender, adding the broccoli for the last 3 minutes. Drain.
    uses: [jasmine-rice, broccoli]
    timer: { minutes: 10, label: Rice }
  - text: Meanwhile, stir together the soy sauce, mirin, sugar and ginger.
    uses: [soy-sauce, mirin, sugar, ginger]
  - text: Heat the oil in a non-stick pan over a medium-high heat. Fry the salmon skin side down for 4 minutes, until crisp, then turn and cook for 2 minutes more.
    uses: [vegetable-oil, salmon]
    timer: { minutes: 4, label: Salmon }
  - text: Lower the heat, pour in the sauce and bubble for 2 minutes, spooning it over, until syrupy and the fish flakes easily.
    timer: { minutes: 2, label: Glaze }
  - text: Serve with the rice and broccoli, sprinkled with the sesame seeds.
    uses: [sesame-seeds]
