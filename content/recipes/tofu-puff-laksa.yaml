title: Tofu puff laksa
description: A spicy coconut noodle soup from a freshly blended paste, with tofu puffs that drink up the broth.
tags: [lunch, dinner, malaysian, soup, spring, summer, autumn, winter]
minutes: 30
servings: 2
published: 2026-05-28
ingredients:
  - 3 shallot
  - 2 clove garlic
  - 2 stalk lemongrass, tender part sliced
  - 15 g ginger
  - 2 red-chilli
  - 500 ml water
  - 0.5 tbsp vegetable-oil
  - 3 tsp curry-powder
  - 200 ml coconut-milk
  - 1.5 tbsp tamari
  - 100 g tofu-puffs, halved
  - 100 g mangetout
  - 100 g beansprouts
  - 100 g rice-vermicelli
  - 0.5 lime, in wedges
  - 5 g mint
steps:
  - text: Blend the shallots, garlic, lemongrass, ginger and chillies with a splash of the water to a smooth paste.
    uses: [shallot, garlic, lemongrass, ginger, red-chilli, water]
  - text: Fry the paste and curry powder in the oil and a quarter of the coconut milk over a medium heat for 6 minutes, until darker and glossy.
    uses: [curry-powder, vegetable-oil, coconut-milk]
    timer: { minutes: 6, label: Paste }
  - text: Add the tamari, tofu puffs and remaining coconut milk and water. Simmer for 8 minutes, adding the mangetout and beansprouts for the last 2.
    uses: [tamari, tofu-puffs, coconut-milk, water, mangetout, beansprouts]
    timer: { minutes: 8, label: Broth }
  - text: Meanwhile, cover the vermicelli with boiling water for 4 minutes, until tender, then drain into bowls.
    uses: [rice-vermicelli]
    timer: { minutes: 4, label: Noodles }
  - text: Ladle over the soup and finish with the lime and mint.
    uses: [lime, mint]
