title: Ecuadorian potato soup with avocado
description: Locro de papa is thick, golden and cheesy, with cool avocado on top.
tags: [lunch, dinner, ecuadorian, winter, soup, family]
minutes: 35
servings: 2
published: 2026-04-13
ingredients:
  - 1 tbsp vegetable-oil
  - 4 spring-onion, sliced
  - 2 clove garlic, crushed
  - 1 tsp ground-cumin
  - 1 tsp paprika
  - 550 g floury-potato, peeled and diced
  - 500 ml water
  - 0.25 tsp salt
  - 200 ml whole-milk
  - 90 g feta, crumbled
  - 1 avocado, sliced
steps:
  - text: Heat the oil in a saucepan over a medium heat. Fry most of the spring onions with the garlic, cumin and paprika for 2 minutes, until fragrant.
    uses: [vegetable-oil, spring-onion, garlic, ground-cumin, paprika]
    timer: { minutes: 2, label: Aromatics }
  - text: Add the potatoes, water and salt. Cover and simmer for 20 minutes, until falling apart. Mash about half of them in the pan.
    uses: [floury-potato, water, salt]
    timer: { minutes: 20, label: Potatoes }
  - text: Stir in the milk and half the feta and heat without boiling until creamy.
    uses: [whole-milk, feta]
  - text: Top with the avocado and the remaining feta and spring onions.
    uses: [avocado, feta, spring-onion]
