title: Palm heart and plantain moqueca
description: A sunny Bahian stew of coconut, peppers and lime.
tags: [dinner, brazilian, summer]
minutes: 30
servings: 2
published: 2026-10-08
ingredients:
  - 1 tbsp olive-oil
  - 1 onion, sliced
  - 1 yellow-pepper, sliced
  - 2 clove garlic, crushed
  - 2 tsp paprika
  - 2 tomato, sliced
  - 1 plantain, just ripe, thickly sliced
  - 300 ml light-coconut-milk
  - 0.25 tsp salt
  - 120 g long-grain-rice
  - 220 g hearts-of-palm, drained and thickly sliced
  - 0.5 can butter-beans, drained and rinsed
  - 15 g coriander, chopped
  - 1 lime
steps:
  - text: Heat the oil in a wide pan over a medium heat. Fry the onion and yellow pepper for 5 minutes, until softening. Stir in the garlic and paprika.
    uses: [olive-oil, onion, yellow-pepper, garlic, paprika]
    timer: { minutes: 5, label: Vegetables }
  - text: Add the tomatoes, plantain, coconut milk and salt. Cover and simmer for 12 minutes, until the plantain is tender.
    uses: [tomato, plantain, light-coconut-milk, salt]
    timer: { minutes: 12, label: Stew }
  - text: Meanwhile, boil the rice in plenty of water for 12 minutes, until tender, and drain.
    uses: [long-grain-rice]
    timer: { minutes: 12, label: Rice }
  - text: Add the hearts of palm and beans and simmer for 3 minutes, until hot. Finish with the coriander and the juice of the lime and serve with the rice.
    uses: [hearts-of-palm, coriander, lime, butter-beans]
    timer: { minutes: 3, label: Palm hearts }
