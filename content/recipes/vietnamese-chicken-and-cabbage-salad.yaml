title: Vietnamese chicken and cabbage salad
description: "Gỏi gà: poached chicken, crunchy cabbage and mint in a lively lime dressing, over rice noodles."
tags: [lunch, dinner, vietnamese, salad, lunchbox, spring]
minutes: 30
servings: 2
published: 2026-11-22
ingredients:
  - 260 g chicken-breast, halved through its thickness
  - 90 g rice-vermicelli
  - 1 tbsp fish-sauce
  - 4 tsp sugar
  - 1.5 lime, juiced
  - 1 red-chilli, chopped
  - 0.5 red-onion, thinly sliced
  - 250 g pointed-cabbage, finely shredded
  - 1 carrot, grated
  - 15 g mint, torn
  - 25 g roasted-peanuts, chopped
steps:
  - text: Lower the chicken into simmering water and poach over a low heat for 12 minutes, until no pink remains. Cool for 5 minutes, then shred.
    uses: [chicken-breast]
    timer: { minutes: 12, label: Chicken }
  - text: Meanwhile, cover the vermicelli with boiling water for 4 minutes, until tender. Rinse and drain.
    uses: [rice-vermicelli]
    timer: { minutes: 4, label: Noodles }
  - text: Stir the fish sauce, sugar, lime juice and chilli in a large bowl. Add the onion and leave for 5 minutes to soften.
    uses: [fish-sauce, sugar, lime, red-chilli, red-onion]
    timer: { minutes: 5, label: Onion }
  - text: Toss in the cabbage, carrot, mint and chicken. Pile on the noodles and top with the peanuts.
    uses: [pointed-cabbage, carrot, mint, roasted-peanuts]
