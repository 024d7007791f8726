title: New potatoes with herb quark and linseed oil
description: "The Spreewald's simplest supper: hot potatoes, cold herby quark and a pool of golden oil."
tags: [lunch, dinner, german, spring, summer, budget]
minutes: 20
servings: 2
published: 2026-01-06
ingredients:
  - 500 g new-potato, halved
  - 450 g quark
  - 40 ml milk
  - 1 shallot, finely chopped
  - 10 g chives, snipped
  - 10 g dill, chopped
  - 0.5 tsp salt
  - 1.5 tbsp flaxseed-oil
  - 100 g radish, halved
steps:
  - text: Boil the potatoes in their skins for 14 minutes, until tender, then drain.
    uses: [new-potato]
    timer: { minutes: 14, label: Potatoes }
  - text: Meanwhile, beat the quark with the milk and salt until creamy. Stir in the shallot, chives and dill.
    uses: [quark, milk, salt, shallot, chives, dill]
  - text: Spoon on to plates, make a hollow and pour in the linseed oil. Serve with the potatoes and radishes.
    uses: [flaxseed-oil, radish]
