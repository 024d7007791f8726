title: Harissa tofu with lemon couscous
description: Sticky, fiery tofu and green beans on couscous bright with lemon and mint.
tags: [lunch, dinner, tunisian, spring, summer, autumn, winter, bowl, lunchbox]
minutes: 20
servings: 2
published: 2026-05-07
ingredients:
  - 110 g wholewheat-couscous
  - 1 lemon
  - 0.5 tsp salt
  - 160 ml water, boiling
  - 1.5 tbsp olive-oil
  - 300 g firm-tofu, patted dry and cubed
  - 150 g green-beans, halved
  - 120 g cherry-tomato, halved
  - 2 tbsp harissa
  - 0.5 tbsp maple-syrup
  - 10 g mint, chopped
steps:
  - text: Put the couscous, the grated zest of the lemon and half the salt in a bowl. Pour over the water, cover and set aside.
    uses: [wholewheat-couscous, lemon, salt, water]
  - text: Heat the oil in a large frying pan over a medium-high heat. Fry the tofu and green beans for 8 minutes, turning, until the tofu is golden and the beans blister.
    uses: [olive-oil, firm-tofu, green-beans]
    timer: { minutes: 8, label: Tofu }
  - text: Add the tomatoes, harissa, maple syrup and remaining salt. Toss for 2 minutes, until sticky.
    uses: [cherry-tomato, harissa, maple-syrup, salt]
    timer: { minutes: 2, label: Glaze }
  - text: Fluff the couscous with the mint and a good squeeze of the lemon. Spoon the tofu and vegetables on top.
    uses: [mint, lemon]
