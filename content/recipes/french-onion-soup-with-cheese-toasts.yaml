title: French onion soup with cheese toasts
description: Onions cooked down to a deep brown sweetness, under a raft of toast and bubbling cheese.
tags: [lunch, dinner, french, autumn, winter, soup]
minutes: 75
servings: 4
published: 2026-09-25
ingredients:
  - 40 g butter
  - 8 onion, thinly sliced
  - 2 clove garlic, chopped
  - 3 g thyme, leaves picked
  - 15 g plain-flour
  - 150 ml vegan-white-wine
  - 1200 ml low-salt-vegetable-stock
  - 0.5 baguette, sliced
  - 140 g cheddar, grated
steps:
  - text: Melt the butter in a large heavy pan. Add the onions, cover and cook over a medium heat for 10 minutes, until collapsed.
    uses: [butter, onion]
    timer: { minutes: 10, label: Soften }
  - text: Uncover and cook over a medium-low heat for 30 minutes, scraping the base often, until deep brown.
    timer: { minutes: 30, label: Caramelise }
  - text: Stir in the garlic, thyme and flour, then the wine. Add the stock and simmer for 15 minutes.
    uses: [garlic, thyme, plain-flour, vegan-white-wine, low-salt-vegetable-stock]
    timer: { minutes: 15, label: Soup }
  - text: Toast the baguette slices under a hot grill. Turn, heap with the Cheddar and grill for 2 minutes, until bubbling. Float them on the soup.
    uses: [baguette, cheddar]
