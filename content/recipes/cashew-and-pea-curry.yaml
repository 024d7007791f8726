title: Cashew and pea curry
description: A mild Sri Lankan feast dish in which whole cashews are simmered until as tender as beans.
tags: [lunch, dinner, sri-lankan, curry, family, spring, summer]
minutes: 45
servings: 4
published: 2026-03-06
ingredients:
  - 200 g cashew
  - 1 tbsp coconut-oil
  - 1 onion, finely chopped
  - 3 clove garlic, chopped
  - 12 curry-leaves
  - 1 cinnamon-stick
  - 2 tsp ground-coriander
  - 1 tsp ground-cumin
  - 0.5 tsp ground-turmeric
  - 400 ml light-coconut-milk
  - 1 tsp salt
  - 240 g basmati-rice, rinsed
  - 350 g peas
  - 0.5 lime
steps:
  - text: Simmer the cashews in plenty of water for 20 minutes, until plump and tender, then drain.
    uses: [cashew]
    timer: { minutes: 20, label: Cashews }
  - text: Meanwhile, heat the oil over a medium heat and soften the onion, garlic, curry leaves and cinnamon for 6 minutes. Stir in the ground coriander, cumin and turmeric.
    uses: [coconut-oil, onion, garlic, curry-leaves, cinnamon-stick, ground-coriander, ground-cumin, ground-turmeric]
    timer: { minutes: 6, label: Onion }
  - text: Add the cashews, coconut milk and salt and simmer gently for 10 minutes, until creamy. Boil the rice in plenty of water for the same time, until tender, then drain.
    uses: [light-coconut-milk, salt, basmati-rice]
    timer: { minutes: 10, label: Curry and rice }
  - text: Add the peas to the curry and cook for 4 minutes, until tender. Remove the cinnamon, squeeze in the lime and serve with the rice. Chop the nuts finely for children under five.
    uses: [peas, lime]
    timer: { minutes: 4, label: Peas }
