title: Tuscan beans with sage and tomato
description: "Fagioli all'uccelletto: white beans simmered with sage and garlic, and toast to scoop them up."
tags: [lunch, dinner, italian, spring, summer, autumn, winter, one-pot, budget]
minutes: 15
servings: 2
published: 2026-07-04
ingredients:
  - 2 tbsp olive-oil
  - 3 clove garlic
  - 5 g sage, leaves picked
  - 2 can cannellini-beans, drained and rinsed
  - 300 g passata
  - salt, to taste
  - 0.25 tsp black-pepper
  - 2 slice sourdough-bread
steps:
  - text: Keep a third of the garlic for the toast and slice the rest. Fry the slices and the sage in the oil over a medium heat for 2 minutes, until the leaves crisp. Lift out a few leaves.
    uses: [garlic, sage, olive-oil]
  - text: Add the beans, passata, salt and pepper. Simmer for 8 minutes, until thick and creamy.
    uses: [cannellini-beans, passata, black-pepper, salt]
    timer: { minutes: 8, label: Beans }
  - text: Toast the bread and rub with the reserved garlic, cut in half. Serve with the beans, topped with the crisp sage.
    uses: [sourdough-bread, garlic]
