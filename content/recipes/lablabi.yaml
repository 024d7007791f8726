title: Lablabi
description: Garlicky chickpea broth ladled over torn bread, with harissa, capers and olive oil.
tags: [lunch, dinner, tunisian, winter, soup, budget]
minutes: 20
servings: 2
published: 2026-08-25
ingredients:
  - 2 tbsp extra-virgin-olive-oil
  - 4 clove garlic, crushed
  - 2 tsp ground-cumin
  - 1.5 can chickpea, drained and rinsed
  - 600 ml water, boiling
  - salt, to taste
  - 2 tbsp harissa
  - 3 slice crusty-bread
  - 1 tbsp capers
  - 0.5 lemon
steps:
  - text: Heat half the oil in a saucepan over a medium heat. Fry the garlic and cumin for 1 minute, until fragrant.
    uses: [extra-virgin-olive-oil, garlic, ground-cumin]
  - text: Add the chickpeas, water, salt and half the harissa. Simmer for 12 minutes, crushing a few chickpeas to cloud the broth.
    uses: [chickpea, water, harissa, salt]
    timer: { minutes: 12, label: Broth }
  - text: Toast the bread well and tear it into deep bowls. Ladle over the soup.
    uses: [crusty-bread]
  - text: Top with the capers and the remaining harissa and oil. Squeeze in the lemon and stir it all together.
    uses: [capers, harissa, extra-virgin-olive-oil, lemon]
