title: Gochujang mackerel with cucumber salad
description: Rich mackerel fillets grilled under a sticky chilli glaze, with rice and quick-pickled cucumber.
tags: [dinner, korean, summer, autumn]
minutes: 20
servings: 2
published: 2026-10-08
ingredients:
  - 120 g sushi-rice, rinsed
  - 0.5 cucumber, thinly sliced
  - 1.5 tbsp rice-vinegar
  - 1.5 tbsp gochujang
  - 0.5 tbsp soy-sauce
  - 1 tbsp mirin
  - 10 g ginger, grated
  - 280 g mackerel, boneless fillets
  - 0.5 tbsp sesame-seeds
  - 1 spring-onion, sliced
steps:
  - text: Boil the rice in plenty of water for 13 minutes, until tender, then drain. Heat the grill to high.
    uses: [sushi-rice]
    timer: { minutes: 13, label: Rice }
  - text: Meanwhile, toss the cucumber with the vinegar. Mix the gochujang, soy sauce, mirin and ginger.
    uses: [cucumber, rice-vinegar, gochujang, soy-sauce, mirin, ginger]
  - text: Grill the mackerel skin side up on a foil-lined tray for 3 minutes, until blistered.
    uses: [mackerel]
    timer: { minutes: 3, label: Skin side }
  - text: Turn, spread with the glaze and grill for 3 minutes more, until bubbling and the flesh flakes.
    timer: { minutes: 3, label: Glaze }
  - text: Sprinkle with the sesame seeds and spring onion and serve with the rice and cucumber.
    uses: [sesame-seeds, spring-onion]
