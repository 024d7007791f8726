title: Asparagus and new potatoes with sauce gribiche
description: Warm spring vegetables under a piquant, spoonable dressing of chopped egg, capers and cornichons.
tags: [lunch, dinner, french, spring, salad]
minutes: 20
servings: 2
published: 2026-08-17
ingredients:
  - 400 g new-potato, quartered
  - 4 egg
  - 300 g asparagus, trimmed
  - 2 tsp dijon-mustard
  - 1 tbsp white-wine-vinegar
  - 0.25 tsp salt
  - 2 tbsp olive-oil
  - 1 tbsp capers, chopped
  - 30 g cornichon, chopped
  - 10 g parsley, chopped
steps:
  - text: Boil the potatoes and eggs together for 9 minutes, then lift the eggs into cold water.
    uses: [new-potato, egg]
    timer: { minutes: 9, label: Eggs }
  - text: Add the asparagus to the potatoes and boil for 3 minutes, until both are tender. Drain.
    uses: [asparagus]
    timer: { minutes: 3, label: Asparagus }
  - text: Whisk the mustard, vinegar, salt and oil. Peel and chop the eggs and stir in with the capers, cornichons and parsley.
    uses: [dijon-mustard, white-wine-vinegar, olive-oil, capers, cornichon, parsley, salt]
  - text: Spoon the sauce over the warm vegetables.
