title: Squash fesenjan
description: Roast squash in a dark, sweet-sour sauce of ground walnuts and pomegranate.
tags: [dinner, persian, autumn, winter, batch]
minutes: 60
servings: 4
published: 2026-03-28
ingredients:
  - 800 g butternut-squash, peeled and cut into chunks
  - 2 tbsp vegetable-oil
  - 150 g walnut
  - 1 onion, finely chopped
  - 0.5 tsp ground-cinnamon
  - 600 ml water
  - 5 tbsp pomegranate-molasses
  - 1 tsp salt
  - 1 can tinned-lentils, drained
  - 200 g basmati-rice
  - 60 g pomegranate-seeds
  - 10 g parsley
steps:
  - text: Heat the oven to 220°C (200°C fan). Toss the squash with half the oil and roast for 30 minutes, until browned.
    uses: [butternut-squash, vegetable-oil]
    timer: { minutes: 30, label: Squash }
  - text: Meanwhile, grind the walnuts finely. Fry the onion in the remaining oil over a medium heat for 6 minutes, until soft, then stir in the walnuts and cinnamon until fragrant.
    uses: [walnut, onion, vegetable-oil, ground-cinnamon]
    timer: { minutes: 6, label: Onion }
  - text: Add the water, pomegranate molasses and salt. Simmer, half covered, over a low heat for 30 minutes, stirring often, until dark and glossy.
    uses: [water, pomegranate-molasses, salt]
    timer: { minutes: 30, label: Sauce }
  - text: Fold the squash and lentils into the sauce and leave on a low heat. Boil the rice in plenty of water for 10 minutes, until tender, and drain.
    uses: [tinned-lentils, basmati-rice]
    timer: { minutes: 10, label: Rice }
  - text: Serve together, scattered with the pomegranate seeds and parsley.
    uses: [pomegranate-seeds, parsley]
