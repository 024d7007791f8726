title: Tofu in mustard and tarragon sauce
description: Golden slabs of tofu in the creamy Dijon sauce of a Burgundy bistro, with rice and green beans.
tags: [lunch, dinner, french, spring, summer]
minutes: 25
servings: 2
published: 2026-09-15
ingredients:
  - 100 g long-grain-rice
  - 300 g firm-tofu, cut into slabs
  - 1 tbsp olive-oil
  - 2 shallot, finely chopped
  - 150 ml gluten-free-vegetable-stock
  - 80 ml soy-cream
  - 4 tsp dijon-mustard
  - 5 g tarragon, chopped
  - 200 g green-beans, trimmed
steps:
  - text: Boil the rice in plenty of water for about 12 minutes, until tender, adding the green beans for the last 5 minutes. Drain and cover.
    uses: [long-grain-rice, green-beans]
    timer: { minutes: 12, label: Rice }
  - text: Meanwhile, pat the tofu dry and fry in the oil over a medium-high heat for 4 minutes a side, until golden. Lift out.
    uses: [firm-tofu, olive-oil]
    timer: { minutes: 4, label: Each side }
  - text: Turn the heat to medium and soften the shallots in the same pan for 3 minutes. Add the stock and boil until reduced by half.
    uses: [shallot, gluten-free-vegetable-stock]
    timer: { minutes: 3, label: Shallots }
  - text: Stir in the soya cream, mustard and tarragon. Return the tofu and warm through over a low heat for 2 minutes.
    uses: [soy-cream, dijon-mustard, tarragon]
  - text: Serve the tofu and its sauce with the rice and beans.
