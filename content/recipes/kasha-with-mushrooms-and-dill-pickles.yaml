title: Kasha with mushrooms and dill pickles
description: Toasty buckwheat tossed with fried mushrooms and onion, with gherkins for a sour crunch.
tags: [lunch, dinner, polish, autumn, winter, budget]
minutes: 20
servings: 2
published: 2026-02-25
ingredients:
  - 140 g roasted-buckwheat
  - 300 ml gluten-free-vegetable-stock, hot
  - 2 tbsp rapeseed-oil
  - 1 onion, sliced
  - 350 g chestnut-mushroom, sliced
  - 2 clove garlic, chopped
  - 1 tsp dried-marjoram
  - 60 g gherkin, sliced
  - 10 g dill, chopped
  - 2 tbsp sunflower-seeds
steps:
  - text: Bring the buckwheat and stock to the boil. Cover and cook over a low heat for 13 minutes, until the liquid is absorbed.
    uses: [roasted-buckwheat, gluten-free-vegetable-stock]
    timer: { minutes: 13, label: Buckwheat }
  - text: Meanwhile, fry the onion and mushrooms in the oil over a medium-high heat for about 9 minutes, until deep brown.
    uses: [onion, chestnut-mushroom, rapeseed-oil]
    timer: { minutes: 9, label: Mushrooms }
  - text: Add the garlic, marjoram and sunflower seeds and stir for 1 minute.
    uses: [garlic, dried-marjoram, sunflower-seeds]
  - text: Fold in the buckwheat and dill and top with the gherkins.
    uses: [dill, gherkin]
