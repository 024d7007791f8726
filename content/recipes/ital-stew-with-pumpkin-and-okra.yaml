title: Ital stew with pumpkin and okra
description: A Rastafarian coconut stew that takes its flavour from thyme, allspice and a whole hot pepper.
tags: [dinner, caribbean, autumn, one-pot, batch]
minutes: 45
servings: 4
published: 2026-04-02
ingredients:
  - 1 tbsp coconut-oil
  - 6 spring-onion, sliced
  - 4 clove garlic, crushed
  - 20 g ginger, grated
  - 1 tsp ground-allspice
  - 600 g pumpkin, peeled and cubed
  - 600 g yam, peeled and cubed
  - 400 ml coconut-milk
  - 500 ml gluten-free-vegetable-stock
  - 4 g thyme
  - 1 scotch-bonnet, left whole
  - 2 can kidney-beans, drained and rinsed
  - 175 g okra, halved
  - 1 lime
steps:
  - text: Heat the oil in a large pan over a medium heat. Fry the spring onions, garlic, ginger and allspice for 2 minutes, until fragrant.
    uses: [coconut-oil, spring-onion, garlic, ginger, ground-allspice]
    timer: { minutes: 2, label: Aromatics }
  - text: Add the pumpkin, yam, coconut milk, stock, thyme and whole Scotch bonnet. Cover and simmer for 20 minutes, until the yam is almost tender.
    uses: [pumpkin, yam, coconut-milk, gluten-free-vegetable-stock, thyme, scotch-bonnet]
    timer: { minutes: 20, label: Stew }
  - text: Add the beans and okra. Simmer uncovered for 10 minutes, until the yam is soft and the pumpkin has thickened the sauce.
    uses: [kidney-beans, okra]
    timer: { minutes: 10, label: Okra }
  - text: Discard the Scotch bonnet and thyme stalks and squeeze in the lime.
    uses: [lime]
