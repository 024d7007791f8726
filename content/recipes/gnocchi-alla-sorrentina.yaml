title: Gnocchi alla sorrentina
description: Soft gnocchi in tomato sauce, grilled under mozzarella until it bubbles and pulls into strings.
tags: [lunch, dinner, italian, spring, summer, autumn, winter, family]
minutes: 20
servings: 2
published: 2026-11-04
ingredients:
  - 360 g gnocchi
  - 1 tbsp olive-oil
  - 2 clove garlic, sliced
  - 350 g passata
  - salt, to taste
  - 10 g basil
  - 125 g mozzarella, torn
steps:
  - text: Put a pan of water on to boil and heat the grill to high. Warm the oil and garlic in an ovenproof frying pan over a medium heat for 1 minute.
    uses: [olive-oil, garlic]
  - text: Add the passata, salt and half the basil and simmer for 7 minutes, until thickened.
    uses: [passata, basil, salt]
    timer: { minutes: 7, label: Sauce }
  - text: Boil the gnocchi for about 2 minutes, until they float. Drain and stir into the sauce.
    uses: [gnocchi]
  - text: Top with the mozzarella and grill for 4 minutes, until blistered. Scatter with the remaining basil.
    uses: [mozzarella, basil]
    timer: { minutes: 4, label: Grill }
