title: Mango, black bean and quinoa salad
description: Sweet mango, crunchy pepper and beans in a ginger and lime dressing.
tags: [lunch, dinner, caribbean, spring, summer, salad, no-cook, lunchbox]
minutes: 15
servings: 2
published: 2027-01-05
ingredients:
  - 1.5 tbsp olive-oil
  - 10 g ginger, grated
  - 0.25 tsp ground-allspice
  - 0.25 tsp salt
  - 1 lime
  - 250 g cooked-quinoa
  - 1 can black-beans, drained and rinsed
  - 1 mango, diced
  - 1 red-pepper, diced
  - 15 g coriander, chopped
  - 2 tbsp pumpkin-seeds
steps:
  - text: Whisk the oil, ginger, allspice and salt with the juice of the lime in a large bowl.
    uses: [olive-oil, ginger, ground-allspice, salt, lime]
  - text: Add the quinoa and beans and toss, breaking up any clumps.
    uses: [cooked-quinoa, black-beans]
  - text: Fold in the mango, red pepper and coriander and scatter with the pumpkin seeds.
    uses: [mango, red-pepper, coriander, pumpkin-seeds]
