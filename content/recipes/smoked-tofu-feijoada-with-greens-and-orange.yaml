title: Smoked tofu feijoada with greens and orange
description: "Brazil's black bean stew with its proper companions: rice, garlicky greens and sliced orange."
tags: [dinner, brazilian, winter, spring]
minutes: 30
servings: 2
published: 2026-05-22
ingredients:
  - 1.5 tbsp olive-oil
  - 200 g smoked-tofu, cubed
  - 1 onion, chopped
  - 2 tsp smoked-paprika
  - 1 bay-leaf
  - 1 can black-beans, drained and rinsed
  - 250 ml water
  - 4 clove garlic, sliced
  - 90 g long-grain-rice
  - 150 g spring-greens, finely shredded
  - 0.25 tsp salt
  - 1 orange, peeled and sliced
steps:
  - text: Heat most of the oil in a saucepan over a medium-high heat. Fry the tofu and onion for 6 minutes, until browned.
    uses: [olive-oil, smoked-tofu, onion]
    timer: { minutes: 6, label: Tofu }
  - text: Add the paprika, bay leaf, beans, water and half the garlic. Simmer for 14 minutes, crushing some beans, until thick.
    uses: [smoked-paprika, bay-leaf, black-beans, water, garlic]
    timer: { minutes: 14, label: Beans }
  - text: Meanwhile, boil the rice in plenty of water for 12 minutes, until tender, and drain.
    uses: [long-grain-rice]
    timer: { minutes: 12, label: Rice }
  - text: Fry the greens and salt with the remaining oil and garlic over a high heat for 2 minutes, until bright. Remove the bay leaf and serve everything with the orange.
    uses: [spring-greens, salt, olive-oil, garlic, orange]
    timer: { minutes: 2, label: Greens }
