title: Seven-vegetable couscous
description: Friday couscous, heaped with big soft pieces of vegetable and moistened with spiced broth.
tags: [dinner, moroccan, autumn, winter, family, batch]
minutes: 50
servings: 4
published: 2026-11-22
ingredients:
  - 4 tbsp olive-oil
  - 1 onion, cut into wedges
  - 4 tsp ras-el-hanout
  - 2 tomato, chopped
  - 3 carrot, cut into chunks
  - 200 g turnip, cut into wedges
  - 800 ml vegetable-stock
  - 350 g butternut-squash, peeled and cut into chunks
  - 1 courgette, cut into chunks
  - 200 g white-cabbage, cut into wedges
  - 2 can chickpea, drained and rinsed
  - 280 g couscous
  - 360 ml water, boiling
  - 10 g coriander
steps:
  - text: Heat half the oil in a large pan over a medium heat. Fry the onion for 5 minutes, until soft. Stir in the ras el hanout and tomatoes.
    uses: [olive-oil, onion, ras-el-hanout, tomato]
    timer: { minutes: 5, label: Onion }
  - text: Add the carrots, turnip and stock. Cover and simmer for 10 minutes.
    uses: [carrot, turnip, vegetable-stock]
    timer: { minutes: 10, label: Roots }
  - text: Add the squash, courgette, cabbage and chickpeas. Cover and simmer for 18 minutes, until all are tender.
    uses: [butternut-squash, courgette, white-cabbage, chickpea]
    timer: { minutes: 18, label: Vegetables }
  - text: Meanwhile, rub the couscous with the remaining oil. Add the water, cover and leave for 6 minutes, then fluff.
    uses: [couscous, olive-oil, water]
    timer: { minutes: 6, label: Couscous }
  - text: Pile the vegetables on the couscous, ladle over the broth and scatter with the coriander.
    uses: [coriander]
