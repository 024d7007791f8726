title: Chickpea pan bagnat
description: Nice's pressed sandwich, in which olive oil and tomato juice are meant to soak into the bread.
tags: [lunch, french, summer, no-cook, lunchbox]
minutes: 20
servings: 2
published: 2026-03-20
ingredients:
  - 0.5 baguette
  - 1 clove garlic, halved
  - 2 tbsp extra-virgin-olive-oil
  - 1 can chickpea, drained and rinsed
  - 1 tbsp red-wine-vinegar
  - 30 g black-olive, chopped
  - 2 spring-onion, sliced
  - 2 tomato, sliced
  - 50 g radish, sliced
  - 10 g basil
steps:
  - text: Split the baguette, rub the inside with the garlic and drizzle with half the oil.
    uses: [baguette, garlic, extra-virgin-olive-oil]
  - text: Crush the chickpeas with the vinegar and remaining oil. Stir in the olives and spring onions.
    uses: [chickpea, red-wine-vinegar, extra-virgin-olive-oil, black-olive, spring-onion]
  - text: Fill the bread with the tomatoes, chickpeas, radishes and basil.
    uses: [tomato, radish, basil]
  - text: Wrap tightly and press under a heavy pan for 10 minutes before cutting.
    uses: []
    timer: { minutes: 10, label: Press }
