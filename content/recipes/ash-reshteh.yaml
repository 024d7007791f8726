title: Ash reshteh
description: A thick Persian soup of noodles, beans and greens, with fried mint and yoghurt on top.
tags: [lunch, dinner, persian, spring, winter, soup, batch]
minutes: 50
servings: 4
published: 2026-11-11
ingredients:
  - 4 tbsp olive-oil
  - 3 onion, thinly sliced
  - 4 clove garlic, crushed
  - 1 tsp ground-turmeric
  - 1500 ml low-salt-vegetable-stock
  - 1 can chickpea, drained and rinsed
  - 1 can kidney-beans, drained and rinsed
  - 300 g spinach, chopped
  - 60 g parsley, chopped
  - 180 g wheat-noodles
  - 3 tsp dried-mint
  - 200 g greek-yoghurt
steps:
  - text: Heat most of the oil in a large pan over a medium heat. Fry the onions for 14 minutes, until brown. Set half aside.
    uses: [olive-oil, onion]
    timer: { minutes: 14, label: Onions }
  - text: Add the garlic and turmeric, then the stock, chickpeas, kidney beans, spinach and parsley. Simmer for 12 minutes, until the greens are dark and soft.
    uses: [garlic, ground-turmeric, low-salt-vegetable-stock, chickpea, kidney-beans, spinach, parsley]
    timer: { minutes: 12, label: Greens }
  - text: Break in the noodles and simmer for 8 minutes, stirring, until soft and the soup is thick.
    uses: [wheat-noodles]
    timer: { minutes: 8, label: Noodles }
  - text: Sizzle the mint in the remaining oil over a low heat for 30 seconds. Top each bowl with the yoghurt, reserved onions and mint oil.
    uses: [dried-mint, olive-oil, greek-yoghurt]
