title: Pad see ew with sprouting broccoli
description: Wide rice noodles left to scorch in the wok with dark soy, egg and broccoli.
tags: [lunch, dinner, thai, family, winter, spring]
minutes: 20
servings: 2
published: 2026-09-22
ingredients:
  - 150 g rice-noodles, the widest you can find
  - 0.5 tbsp dark-soy-sauce
  - 0.5 tbsp soy-sauce
  - 1 tbsp vegan-oyster-sauce
  - 2 tsp sugar
  - 1.5 tbsp vegetable-oil
  - 220 g purple-sprouting-broccoli, stems split
  - 3 clove garlic, chopped
  - 2 egg
  - 0.5 tbsp rice-vinegar
steps:
  - text: Boil the noodles for 5 minutes, until barely tender, then rinse and drain. Mix the dark soy sauce, soy sauce, stir-fry sauce and sugar.
    uses: [rice-noodles, dark-soy-sauce, soy-sauce, vegan-oyster-sauce, sugar]
    timer: { minutes: 5, label: Noodles }
  - text: Heat the oil in a wok over a high heat. Stir-fry the broccoli for 3 minutes, until bright and just tender, then add the garlic.
    uses: [vegetable-oil, purple-sprouting-broccoli, garlic]
    timer: { minutes: 3, label: Broccoli }
  - text: Push it aside, crack in the eggs and scramble for 1 minute, until set.
    uses: [egg]
  - text: Add the noodles and sauce and toss. Leave untouched for 1 minute to char, toss and char once more. Sprinkle with the vinegar.
    uses: [rice-vinegar]
