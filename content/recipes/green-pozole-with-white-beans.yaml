title: Green pozole with white beans
description: Chewy hominy in a tangy green broth thickened with toasted pumpkin seeds.
tags: [lunch, dinner, mexican, spring, summer, autumn, winter, soup, batch]
minutes: 45
servings: 4
published: 2026-11-05
ingredients:
  - 400 g tomatillo, husked
  - 2 green-pepper, quartered
  - 2 jalapeno, deseeded
  - 1 onion, quartered
  - 8 tbsp pumpkin-seeds
  - 3 clove garlic
  - 30 g coriander
  - 900 ml low-salt-gluten-free-vegetable-stock
  - 1 tbsp vegetable-oil
  - 500 g hominy, drained and rinsed
  - 2 can cannellini-beans, drained and rinsed
  - 100 g radish, sliced
  - 1 avocado, diced
  - 1 lime, cut into wedges
steps:
  - text: Heat the grill to high. Grill the tomatillos, green peppers, jalapeños and onion for 10 minutes, turning once, until blistered.
    uses: [tomatillo, green-pepper, jalapeno, onion]
    timer: { minutes: 10, label: Grill }
  - text: Toast the pumpkin seeds in a large dry pan over a medium heat for 2 minutes, until they pop. Blend with the grilled vegetables, garlic, coriander and a ladle of the stock.
    uses: [pumpkin-seeds, garlic, coriander, low-salt-gluten-free-vegetable-stock]
  - text: Heat the oil in the pan and fry the purée for 4 minutes, until darker.
    uses: [vegetable-oil]
    timer: { minutes: 4, label: Purée }
  - text: Add the hominy, beans and remaining stock. Simmer for 12 minutes, until slightly thickened.
    uses: [hominy, cannellini-beans, low-salt-gluten-free-vegetable-stock]
    timer: { minutes: 12, label: Soup }
  - text: Top with the radishes and avocado and serve with the lime.
    uses: [radish, avocado, lime]
