title: Tunisian tuna and egg salad
description: Chopped summer vegetables and warm potatoes in a harissa and caraway dressing.
tags: [lunch, dinner, tunisian, summer, salad]
minutes: 20
servings: 2
published: 2026-02-28
ingredients:
  - 350 g new-potato, quartered
  - 2 egg
  - 2 tbsp extra-virgin-olive-oil
  - 1 tbsp harissa
  - 0.5 tsp caraway-seeds, crushed
  - 1 tsp dried-mint
  - 0.5 lemon
  - 2 tomato, chopped
  - 0.5 cucumber, diced
  - 1.5 can tuna, drained
  - 30 g black-olive
steps:
  - text: Boil the potatoes for 12 minutes, until tender, lowering in the eggs for the last 8 minutes. Drain, then cool and peel the eggs.
    uses: [new-potato, egg]
    timer: { minutes: 12, label: Potatoes }
  - text: Meanwhile, whisk the oil, harissa, caraway and mint with the juice of the lemon. Toss with the potatoes, tomatoes and cucumber.
    uses: [extra-virgin-olive-oil, harissa, caraway-seeds, dried-mint, lemon, tomato, cucumber]
  - text: Top with the tuna, olives and the eggs, cut in half.
    uses: [tuna, black-olive]
