title: Mango and tofu summer rolls
description: Soft rice paper rolls of noodles, mint, mango and smoked tofu, fun to roll at the table and dip.
tags: [lunch, dinner, vietnamese, family, spring, summer]
minutes: 35
servings: 2
published: 2026-10-03
ingredients:
  - 50 g rice-vermicelli
  - 2 tbsp peanut-butter
  - 1.5 tbsp hoisin-sauce
  - 45 ml water, warm
  - 0.5 lime, juiced
  - 8 rice-paper
  - 1 little-gem-lettuce, leaves separated
  - 140 g smoked-tofu, in batons
  - 0.5 mango, in batons
  - 1 carrot, grated
  - 10 g mint, leaves picked
steps:
  - text: Cover the vermicelli with boiling water for 4 minutes, until tender. Rinse until cold and drain well.
    uses: [rice-vermicelli]
    timer: { minutes: 4, label: Noodles }
  - text: Whisk the peanut butter, hoisin sauce, warm water and lime juice to a smooth dip.
    uses: [peanut-butter, hoisin-sauce, water, lime]
  - text: Dip a sheet of rice paper in lukewarm water for 5 seconds and lay it on a damp board. It will keep softening.
    uses: [rice-paper]
  - text: Lay a little lettuce, noodles, tofu, mango, carrot and mint across the lower third. Fold up the bottom, tuck in the sides and roll tightly.
    uses: [little-gem-lettuce, smoked-tofu, mango, carrot, mint]
  - text: Repeat with the rest, keeping the rolls apart so that they do not stick. Serve with the dip.
