title: Caldo verde with butter beans
description: Portugal's silky potato soup, full of finely shredded greens and finished with smoky paprika oil.
tags: [lunch, dinner, portuguese, autumn, winter, soup, one-pot, budget]
minutes: 30
servings: 2
published: 2026-12-13
ingredients:
  - 3 tbsp olive-oil
  - 1 onion, chopped
  - 3 clove garlic, chopped
  - 400 g floury-potato, peeled and diced small
  - 800 ml water
  - 0.5 tsp salt
  - 150 g kale, stalks removed
  - 1 can butter-beans, drained and rinsed
  - 1 tsp smoked-paprika
steps:
  - text: Soften the onion and garlic in half the oil in a saucepan over a medium heat for 4 minutes.
    uses: [onion, garlic, olive-oil]
    timer: { minutes: 4, label: Onion }
  - text: Add the potatoes, water and salt. Boil gently for 12 minutes, until the potato crushes easily.
    uses: [floury-potato, water, salt]
    timer: { minutes: 12, label: Potatoes }
  - text: Meanwhile, roll up the kale leaves and slice as finely as you can. Stir the paprika into the remaining oil.
    uses: [kale, smoked-paprika, olive-oil]
  - text: Mash or briefly blend the soup. Add the kale and beans and simmer for 4 minutes, until the greens are tender.
    uses: [butter-beans]
    timer: { minutes: 4, label: Kale }
  - text: Ladle into bowls and spoon the paprika oil over the top.
    uses: []
