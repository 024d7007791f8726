title: Chana pulao with mint raita
description: Basmati and chickpeas steamed with browned onions and whole spices, mild enough for everyone.
tags: [lunch, dinner, pakistani, family, one-pot, budget, spring, summer, autumn, winter]
minutes: 45
servings: 4
published: 2026-06-14
ingredients:
  - 300 g basmati-rice
  - 3 tbsp vegetable-oil
  - 2 onion, thinly sliced
  - 2 tsp cumin-seeds
  - 1 cinnamon-stick
  - 4 cloves
  - 1 black-cardamom
  - 3 tsp ginger-garlic-paste
  - 2 can chickpea, drained
  - 520 ml water
  - 0.75 tsp salt
  - 400 g yoghurt
  - 0.5 cucumber, diced
  - 10 g mint, chopped
steps:
  - text: Rinse the rice and leave it to soak. Heat the oil in a heavy pan over a medium heat and fry the onions for 12 minutes, until deep brown.
    uses: [basmati-rice, vegetable-oil, onion]
    timer: { minutes: 12, label: Onions }
  - text: Add the cumin seeds, cinnamon, cloves, black cardamom and ginger and garlic paste and stir for 1 minute.
    uses: [cumin-seeds, cinnamon-stick, cloves, black-cardamom, ginger-garlic-paste]
  - text: Add the drained rice, chickpeas, water and salt. Bring to the boil, cover tightly and cook over the lowest heat for 12 minutes, until the water is absorbed.
    uses: [chickpea, water, salt]
    timer: { minutes: 12, label: Rice }
  - text: Rest off the heat for 5 minutes. Meanwhile, mix the yoghurt, cucumber and mint.
    uses: [yoghurt, cucumber, mint]
    timer: { minutes: 5, label: Resting }
  - text: Fluff the rice, pick out the cinnamon, cloves and cardamom and serve with the raita.
