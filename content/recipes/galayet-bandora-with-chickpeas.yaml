title: Galayet bandora with chickpeas
description: Ripe tomatoes fried down with garlic and green chilli, scooped straight from the pan.
tags: [breakfast, lunch, jordanian, summer, autumn, one-pot]
minutes: 20
servings: 2
published: 2026-07-18
ingredients:
  - 2 tbsp olive-oil
  - 3 clove garlic, sliced
  - 1 green-chilli, sliced
  - 5 tomato, chopped
  - 0.25 tsp salt
  - 1 can chickpea, drained and rinsed
  - 5 g mint
  - 2 pitta
steps:
  - text: Heat the oil in a frying pan over a medium heat. Fry the garlic and chilli for 1 minute, until fragrant.
    uses: [olive-oil, garlic, green-chilli]
  - text: Add the tomatoes and salt. Cook over a medium-high heat for 8 minutes, until collapsed and thick.
    uses: [tomato, salt]
    timer: { minutes: 8, label: Tomatoes }
  - text: Stir in the chickpeas and simmer for 3 minutes, until hot.
    uses: [chickpea]
    timer: { minutes: 3, label: Chickpeas }
  - text: Tear over the mint. Warm the pittas and serve them for scooping.
    uses: [mint, pitta]
