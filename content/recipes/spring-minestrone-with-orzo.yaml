title: Spring minestrone with orzo
description: A light green minestrone of asparagus, peas and beans, brightened with pesto at the table.
tags: [lunch, dinner, italian, spring, soup, one-pot]
minutes: 20
servings: 2
published: 2026-05-04
ingredients:
  - 1 tbsp olive-oil
  - 1 leek, thinly sliced
  - 750 ml low-salt-vegetable-stock, hot
  - 90 g orzo
  - 150 g asparagus, cut into short lengths
  - 120 g frozen-peas
  - 1 can cannellini-beans, drained and rinsed
  - 1.5 tbsp vegan-pesto
  - 0.5 lemon
steps:
  - text: Soften the leek in the oil in a saucepan over a medium heat for 3 minutes.
    uses: [leek, olive-oil]
    timer: { minutes: 3, label: Leek }
  - text: Add the stock and orzo and boil gently for 6 minutes.
    uses: [low-salt-vegetable-stock, orzo]
    timer: { minutes: 6, label: Orzo }
  - text: Add the asparagus, peas and beans and simmer for 4 minutes, until the pasta and asparagus are tender.
    uses: [asparagus, frozen-peas, cannellini-beans]
    timer: { minutes: 4, label: Greens }
  - text: Squeeze in the lemon, ladle into bowls and swirl in the pesto.
    uses: [lemon, vegan-pesto]
