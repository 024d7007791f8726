title: Enfrijoladas with feta
description: Soft tortillas folded through a velvety black bean sauce, with a sharp, crunchy topping.
tags: [lunch, dinner, mexican, spring, summer, autumn, winter, budget]
minutes: 20
servings: 2
published: 2026-09-16
ingredients:
  - 1 tbsp vegetable-oil
  - 0.5 onion, chopped
  - 2 clove garlic, sliced
  - 1.5 can black-beans, drained and rinsed
  - 1 tbsp chipotle-paste
  - 280 ml water, hot
  - 6 corn-tortilla
  - 40 g soured-cream
  - 70 g feta, crumbled
  - 0.5 avocado, diced
  - 40 g radish, sliced
  - 5 g coriander
steps:
  - text: Heat the oil in a frying pan over a medium heat. Fry the onion and garlic for 4 minutes, until soft.
    uses: [vegetable-oil, onion, garlic]
    timer: { minutes: 4, label: Onion }
  - text: Blend with the beans, chipotle paste and water until very smooth. Return to the pan and simmer for 3 minutes, until it coats a spoon.
    uses: [black-beans, chipotle-paste, water]
    timer: { minutes: 3, label: Sauce }
  - text: Warm the tortillas in a dry pan. Dip each in the sauce, fold into quarters and lay on plates. Pour over the remaining sauce.
    uses: [corn-tortilla]
  - text: Top with the soured cream, feta, avocado, radishes and coriander.
    uses: [soured-cream, feta, avocado, radish, coriander]
