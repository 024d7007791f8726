title: Rava masala dosa
description: Lacy, crisp semolina dosas that need no fermenting, folded round turmeric potatoes, with coconut yoghurt.
tags: [lunch, dinner, indian, spring, summer, autumn, winter]
minutes: 55
servings: 2
published: 2026-02-23
ingredients:
  - 60 g semolina, fine
  - 60 g rice-flour
  - 30 g plain-flour
  - 1 tsp cumin-seeds
  - 0.75 tsp salt
  - 450 ml water
  - 350 g potato, peeled and cubed
  - 100 g frozen-peas
  - 2 tbsp vegetable-oil
  - 1 tsp mustard-seeds
  - 10 curry-leaves
  - 1 onion, sliced
  - 1 green-chilli, chopped
  - 0.5 tsp ground-turmeric
  - 80 g coconut-yoghurt, unsweetened
steps:
  - text: Whisk the semolina, rice flour, plain flour, cumin seeds and half the salt with the water. It should be as thin as milk. Rest for 20 minutes.
    uses: [semolina, rice-flour, plain-flour, cumin-seeds, salt, water]
    timer: { minutes: 20, label: Batter }
  - text: Meanwhile, boil the potatoes for 12 minutes, until soft, adding the peas for the last 2 minutes. Drain.
    uses: [potato, frozen-peas]
    timer: { minutes: 12, label: Potatoes }
  - text: Pop the mustard seeds in a third of the oil over a medium heat. Add the curry leaves, onion and chilli and soften for 5 minutes. Crush in the potatoes and peas with the turmeric and remaining salt.
    uses: [mustard-seeds, vegetable-oil, curry-leaves, onion, green-chilli, ground-turmeric, salt]
    timer: { minutes: 5, label: Onion }
  - text: Wipe a large non-stick pan with oil and set over a medium-high heat. Stir the batter and pour in a thin layer from the edge inwards, leaving holes. Cook for 4 minutes, until brown and crisp.
    uses: [vegetable-oil]
    timer: { minutes: 4, label: Dosa }
  - text: Add some potato and fold over. Repeat with the remaining oil and batter, stirring it each time. Serve with the coconut yoghurt.
    uses: [vegetable-oil, coconut-yoghurt]
