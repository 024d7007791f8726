title: Tandoori cauliflower traybake
description: Cauliflower and chickpeas roasted in spiced yoghurt until charred, piled on naan with cucumber raita.
tags: [lunch, dinner, indian, traybake, winter, spring, autumn]
minutes: 45
servings: 4
published: 2026-05-23
ingredients:
  - 400 g greek-yoghurt
  - 2 tbsp tandoori-masala
  - 3 clove garlic, crushed
  - 0.5 tsp salt
  - 2 tbsp vegetable-oil
  - 800 g cauliflower, in florets
  - 2 red-onion, in wedges
  - 2 can chickpea, drained
  - 0.5 cucumber, grated and squeezed
  - 15 g mint, chopped
  - 2 naan
  - 1 lemon, in wedges
steps:
  - text: Heat the oven to 230°C (210°C fan). Mix a third of the yoghurt with the tandoori masala, garlic, salt and oil.
    uses: [greek-yoghurt, tandoori-masala, garlic, vegetable-oil, salt]
  - text: Toss with the cauliflower, onions and chickpeas and spread in one layer on large lined trays.
    uses: [cauliflower, red-onion, chickpea]
  - text: Roast for 28 minutes, turning once, until tender and blackened at the tips.
    timer: { minutes: 28, label: Roasting }
  - text: Meanwhile, stir the cucumber and most of the mint into the remaining yoghurt.
    uses: [cucumber, mint, greek-yoghurt]
  - text: Warm the naan in the oven for 2 minutes and tear it up. Serve with the vegetables, raita, lemon and remaining mint.
    uses: [naan, lemon, mint]
