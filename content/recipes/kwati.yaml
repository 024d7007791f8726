title: Kwati (Nepali mixed bean soup)
description: A thick festival soup of many beans, fragrant with ajwain, made quick with tins.
tags: [lunch, dinner, nepali, soup, one-pot, budget, autumn, winter]
minutes: 25
servings: 2
published: 2026-01-26
ingredients:
  - 1.5 tbsp vegetable-oil
  - 0.5 tsp ajwain
  - 1 onion, finely chopped
  - 3 tsp ginger-garlic-paste
  - 1 tsp ground-cumin
  - 0.5 tsp ground-turmeric
  - 0.25 tsp chilli-powder
  - 1 tomato, chopped
  - 2 can mixed-beans, drained
  - 450 ml water
  - salt, to taste
  - 2 chapati
  - 10 g coriander, chopped
steps:
  - text: Heat the oil in a saucepan over a medium-high heat. Sizzle the ajwain for 10 seconds, then fry the onion for 4 minutes, until browning.
    uses: [vegetable-oil, ajwain, onion]
    timer: { minutes: 4, label: Onion }
  - text: Add the ginger and garlic paste, cumin, turmeric, chilli powder and tomato and stir for 2 minutes.
    uses: [ginger-garlic-paste, ground-cumin, ground-turmeric, chilli-powder, tomato]
  - text: Add the beans, water and salt and boil gently for 8 minutes, crushing some of the beans, until the broth thickens.
    uses: [mixed-beans, water, salt]
    timer: { minutes: 8, label: Beans }
  - text: Warm the chapatis for 20 seconds in the microwave. Top the soup with the coriander and serve together.
    uses: [chapati, coriander]
