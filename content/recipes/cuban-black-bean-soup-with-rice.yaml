title: Cuban black bean soup with rice
description: Inky, cumin-rich soup sharpened with vinegar and ladled around a scoop of rice.
tags: [lunch, dinner, cuban, spring, summer, autumn, winter, soup, budget]
minutes: 25
servings: 2
published: 2026-11-16
ingredients:
  - 2 tbsp olive-oil
  - 1 green-pepper, finely diced
  - 1 red-onion, finely chopped
  - 3 clove garlic, crushed
  - 2 tsp ground-cumin
  - 1 tsp dried-oregano
  - 2 can black-beans, drained and rinsed
  - 450 ml low-salt-gluten-free-vegetable-stock, hot
  - 1 tbsp red-wine-vinegar
  - 250 g cooked-rice, from a pouch
  - 5 g coriander
steps:
  - text: Heat the oil in a saucepan over a medium-high heat. Fry the green pepper and most of the onion for 5 minutes, until soft. Stir in the garlic, cumin and oregano.
    uses: [olive-oil, green-pepper, red-onion, garlic, ground-cumin, dried-oregano]
    timer: { minutes: 5, label: Vegetables }
  - text: Add the beans and stock and simmer for 8 minutes. Mash until the soup turns creamy, then stir in the vinegar.
    uses: [black-beans, low-salt-gluten-free-vegetable-stock, red-wine-vinegar]
    timer: { minutes: 8, label: Soup }
  - text: Heat the rice until steaming, following the packet. Spoon it into the soup and top with the coriander and remaining onion.
    uses: [cooked-rice, coriander, red-onion]
