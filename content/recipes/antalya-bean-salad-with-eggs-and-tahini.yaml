title: Antalya bean salad with eggs and tahini
description: "Piyaz the southern way: white beans and sumac onions in a sharp tahini dressing."
tags: [lunch, dinner, turkish, spring, summer, autumn, winter, salad, lunchbox]
minutes: 20
servings: 2
published: 2026-02-23
ingredients:
  - 4 egg
  - 0.5 red-onion, thinly sliced
  - 1 tsp sumac
  - 2.5 tbsp tahini
  - 1.5 tbsp white-wine-vinegar
  - 1 clove garlic, crushed
  - 0.25 tsp salt
  - 50 ml water
  - 1 can cannellini-beans, drained and rinsed
  - 2 tomato, chopped
  - 15 g parsley, chopped
  - 2 slice crusty-bread
steps:
  - text: Lower the eggs into boiling water and cook for 8 minutes. Cool under the tap, peel and quarter.
    uses: [egg]
    timer: { minutes: 8, label: Eggs }
  - text: Meanwhile, scrunch the onion with the sumac until it softens.
    uses: [red-onion, sumac]
  - text: Whisk the tahini, vinegar, garlic, salt and water to a thin cream. Stir in the beans.
    uses: [tahini, white-wine-vinegar, garlic, water, cannellini-beans, salt]
  - text: Top with the tomatoes, onion, eggs and parsley and serve with the bread.
    uses: [tomato, parsley, crusty-bread]
