title: Red lentil dal with lime
description: Soft golden lentils with spinach, finished with sizzling cumin and garlic and a good squeeze of lime.
tags: [lunch, dinner, indian, curry, budget, batch, spring, summer, autumn, winter]
minutes: 30
servings: 2
published: 2026-01-05
ingredients:
  - 150 g red-lentils, rinsed
  - 600 ml water
  - 0.5 tsp ground-turmeric
  - 15 g ginger, grated
  - 1 tomato, chopped
  - 100 g basmati-rice, rinsed
  - 1.5 tbsp vegetable-oil
  - 1 onion, thinly sliced
  - 3 clove garlic, sliced
  - 1 tsp cumin-seeds
  - 0.25 tsp chilli-flakes
  - 80 g baby-spinach
  - 0.5 tsp salt
  - 1 lime
steps:
  - text: Bring the lentils and water to the boil in a saucepan and skim off the foam. Add the turmeric, ginger and tomato, then simmer half covered over a low heat for 20 minutes, stirring now and then, until collapsed.
    uses: [red-lentils, water, ground-turmeric, ginger, tomato]
    timer: { minutes: 20, label: Lentils }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender. Drain and keep it covered.
    uses: [basmati-rice]
    timer: { minutes: 10, label: Rice }
  - text: While both cook, heat the oil in a frying pan over a medium heat and fry the onion for 8 minutes, until golden. Add the garlic, cumin seeds and chilli flakes and stir for 1 minute more.
    uses: [vegetable-oil, onion, garlic, cumin-seeds, chilli-flakes]
    timer: { minutes: 8, label: Onion }
  - text: Stir the spinach and salt into the dal until the leaves wilt, then squeeze in half the lime.
    uses: [baby-spinach, salt, lime]
  - text: Spoon the dal over the rice and tip the spiced onion on top. Serve with the remaining lime in wedges.
    uses: [lime]
