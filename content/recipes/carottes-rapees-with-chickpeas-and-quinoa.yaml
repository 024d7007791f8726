title: Carottes râpées with chickpeas and quinoa
description: The bistro's grated carrot salad, with its lemon and mustard dressing, filled out into lunch.
tags: [lunch, french, winter, spring, salad, no-cook, lunchbox]
minutes: 10
servings: 2
published: 2026-05-09
ingredients:
  - 4 carrot
  - 1 lemon
  - 2 tsp dijon-mustard
  - 1.5 tbsp olive-oil
  - 0.25 tsp salt
  - 1 can chickpea, drained and rinsed
  - 200 g cooked-quinoa
  - 15 g parsley, chopped
  - 1 tbsp sunflower-seeds
steps:
  - text: Whisk the juice of the lemon with the mustard, oil and salt in a large bowl.
    uses: [lemon, dijon-mustard, olive-oil, salt]
  - text: Finely grate in the carrots and toss well, until they look glossy and start to soften.
    uses: [carrot]
  - text: Fold in the chickpeas, quinoa and parsley and scatter with the sunflower seeds.
    uses: [chickpea, cooked-quinoa, parsley, sunflower-seeds]
