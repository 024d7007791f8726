title: Thai green curry with tofu
description: A fragrant coconut curry with soft aubergine, crisp sugar snaps and a fistful of Thai basil.
tags: [lunch, dinner, thai, curry, summer]
minutes: 25
servings: 4
published: 2026-07-24
ingredients:
  - 260 g jasmine-rice, rinsed
  - 1 tbsp vegetable-oil
  - 4 tbsp vegan-thai-green-curry-paste
  - 400 ml coconut-milk
  - 200 ml water
  - 1 aubergine, cut into 2 cm cubes
  - 4 lime-leaves, torn
  - 400 g firm-tofu, cubed
  - 200 g sugar-snap-peas
  - 1.5 tbsp tamari
  - 0.5 tbsp brown-sugar
  - 15 g thai-basil
  - 1 red-chilli, sliced
steps:
  - text: Heat the oil in a wide pan over a medium heat. Fry the curry paste with a quarter of the coconut milk for 3 minutes, until fragrant and glossy.
    uses: [vegetable-oil, vegan-thai-green-curry-paste, coconut-milk]
    timer: { minutes: 3, label: Paste }
  - text: Add the remaining coconut milk, the water, aubergine and lime leaves. Cover and simmer for 10 minutes, until the aubergine is soft.
    uses: [coconut-milk, water, aubergine, lime-leaves]
    timer: { minutes: 10, label: Aubergine }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [jasmine-rice]
    timer: { minutes: 10, label: Rice }
  - text: Add the tofu, sugar snaps, tamari and sugar to the curry and simmer for 3 minutes, until the pods are bright green.
    uses: [firm-tofu, sugar-snap-peas, tamari, brown-sugar]
    timer: { minutes: 3, label: Sugar snaps }
  - text: Stir in the Thai basil, top with the chilli and serve with the rice.
    uses: [thai-basil, red-chilli]
