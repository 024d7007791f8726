title: Tofu satay with peanut sauce
description: Charred, sticky tofu skewers with a rich peanut sauce, jasmine rice and cool cucumber.
tags: [lunch, dinner, indonesian, spring, summer, autumn, winter]
minutes: 30
servings: 2
published: 2026-10-21
ingredients:
  - 280 g firm-tofu, cut into 3 cm cubes
  - 1.5 tbsp kecap-manis
  - 1 tsp ground-coriander
  - 0.5 tbsp vegetable-oil
  - 100 g jasmine-rice, rinsed
  - 2.5 tbsp peanut-butter
  - 1 clove garlic, crushed
  - 0.5 tbsp sambal-oelek
  - 0.5 tbsp soy-sauce
  - 90 ml water
  - 0.5 lime
  - 0.5 cucumber, sliced
steps:
  - text: Heat the grill to high. Pat the tofu dry and toss it with the ground coriander, oil and two thirds of the kecap manis. Thread on to metal skewers.
    uses: [firm-tofu, ground-coriander, vegetable-oil, kecap-manis]
  - text: Boil the rice in plenty of water for 10 minutes, until tender. Drain and keep it covered.
    uses: [jasmine-rice]
    timer: { minutes: 10, label: Rice }
  - text: Meanwhile, grill the skewers on a foil-lined tray for 12 minutes, turning twice, until charred at the edges.
    uses: []
    timer: { minutes: 12, label: Skewers }
  - text: Whisk the peanut butter, garlic, sambal oelek, soy sauce, water and remaining kecap manis in a small pan over a low heat for 3 minutes, until smooth and thick. Squeeze in the lime.
    uses: [peanut-butter, garlic, sambal-oelek, soy-sauce, water, kecap-manis, lime]
    timer: { minutes: 3, label: Sauce }
  - text: Serve the skewers on the rice with the sauce and cucumber.
    uses: [cucumber]
