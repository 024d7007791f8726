title: Gado-gado
description: A generous platter of potatoes, crisp vegetables, egg and fried tofu under warm peanut sauce.
tags: [lunch, dinner, indonesian, salad, spring, summer]
minutes: 30
servings: 2
published: 2026-08-25
ingredients:
  - 300 g new-potato, halved
  - 2 egg
  - 150 g green-beans
  - 100 g beansprouts
  - 0.5 tbsp vegetable-oil
  - 160 g firm-tofu, cubed
  - 3 tbsp crunchy-peanut-butter
  - 1.5 tbsp kecap-manis
  - 0.5 tbsp tamarind-paste
  - 0.5 tbsp sambal-oelek
  - 1 clove garlic, crushed
  - 100 ml water
  - 0.5 cucumber, sliced
steps:
  - text: Boil the potatoes for 15 minutes, until tender, adding the green beans for the last 4 minutes and the beansprouts for the last 2. Drain.
    uses: [new-potato, green-beans, beansprouts]
    timer: { minutes: 15, label: Potatoes }
  - text: Meanwhile, boil the eggs for 8 minutes, then cool, peel and halve.
    uses: [egg]
    timer: { minutes: 8, label: Eggs }
  - text: Fry the tofu in the oil in a non-stick pan over a medium-high heat for 6 minutes, until golden.
    uses: [firm-tofu, vegetable-oil]
    timer: { minutes: 6, label: Tofu }
  - text: Whisk the peanut butter, kecap manis, tamarind paste, sambal oelek, garlic and water over a low heat for 2 minutes, until pourable.
    uses: [crunchy-peanut-butter, kecap-manis, tamarind-paste, sambal-oelek, garlic, water]
  - text: Arrange everything on plates with the cucumber and spoon the sauce over.
    uses: [cucumber]
