title: Black-eyed bean and potato salad
description: Salada de feijão-frade is a Lisbon lunch-counter staple, sharp with onion and fresh coriander.
tags: [lunch, dinner, portuguese, spring, summer, salad, lunchbox, budget]
minutes: 20
servings: 2
published: 2026-12-06
ingredients:
  - 300 g new-potato, diced
  - 0.5 red-onion, finely chopped
  - 2 tbsp red-wine-vinegar
  - 0.25 tsp salt
  - 1.5 can black-eyed-beans, drained and rinsed
  - 1 red-pepper, diced
  - 2 tbsp extra-virgin-olive-oil
  - 15 g coriander, chopped
steps:
  - text: Boil the potatoes for 9 minutes, until tender, then drain.
    uses: [new-potato]
    timer: { minutes: 9, label: Potatoes }
  - text: Meanwhile, leave the onion in the vinegar and salt in a large bowl to soften.
    uses: [red-onion, red-wine-vinegar, salt]
  - text: Add the warm potatoes, beans, pepper and oil and toss well. Fold in the coriander.
    uses: [black-eyed-beans, red-pepper, extra-virgin-olive-oil, coriander]
