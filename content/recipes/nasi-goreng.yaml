title: Nasi goreng with a fried egg
description: Dark, sweet and smoky Indonesian fried rice, with a runny egg and cool slices of cucumber.
tags: [lunch, dinner, indonesian, budget, spring, summer, autumn, winter]
minutes: 15
servings: 2
published: 2026-01-09
ingredients:
  - 2 tbsp vegetable-oil
  - 2 egg
  - 3 shallot, sliced
  - 2 clove garlic, chopped
  - 120 g spring-greens, finely shredded
  - 1 tbsp sambal-oelek
  - 375 g cooked-rice, from a pouch
  - 2 tbsp kecap-manis
  - 1 baby-cucumber, sliced
  - 1 tomato, sliced
steps:
  - text: Heat half the oil in a wok over a high heat. Fry the shallots for 2 minutes, then add the garlic, spring greens and sambal oelek for 2 minutes, until wilted.
    uses: [vegetable-oil, shallot, garlic, spring-greens, sambal-oelek]
  - text: Break in the rice, add the kecap manis and toss for 4 minutes, until steaming hot and starting to caramelise.
    uses: [cooked-rice, kecap-manis]
    timer: { minutes: 4, label: Rice }
  - text: Meanwhile, fry the eggs in the remaining oil over a medium-high heat for 3 minutes, until the whites are set and crisp.
    uses: [egg, vegetable-oil]
    timer: { minutes: 3, label: Eggs }
  - text: Top the rice with the eggs and serve with the cucumber and tomato.
    uses: [baby-cucumber, tomato]
