title: Chilled soba with asparagus and radish
description: Cold buckwheat noodles and spring vegetables in a light, gingery soy and dashi dressing.
tags: [lunch, dinner, japanese, bowl, spring]
minutes: 15
servings: 2
published: 2026-03-22
ingredients:
  - 2 tbsp mirin
  - 120 ml kombu-dashi, cold
  - 1 tbsp soy-sauce
  - 10 g ginger, grated
  - 140 g soba-noodles
  - 200 g asparagus, halved
  - 160 g edamame
  - 80 g radish, thinly sliced
  - 1 sheet nori, snipped
  - 1.5 tbsp sesame-seeds
steps:
  - text: Boil the mirin in a small pan for 30 seconds. Off the heat, add the dashi, soy sauce and ginger.
    uses: [mirin, kombu-dashi, soy-sauce, ginger]
  - text: Boil the noodles and edamame in plenty of water for 5 minutes, until tender, adding the asparagus for the last 2 minutes.
    uses: [soba-noodles, edamame, asparagus]
    timer: { minutes: 5, label: Noodles }
  - text: Drain and rinse under the cold tap, rubbing the noodles until they no longer feel starchy.
    uses: []
  - text: Divide between bowls, pour over the dressing and top with the radishes, nori and sesame seeds.
    uses: [radish, nori, sesame-seeds]
