title: Petits pois à la française with new potatoes
description: Peas and lettuce braised for minutes in a little stock, with flageolet beans and mint.
tags: [lunch, dinner, french, spring, one-pot]
minutes: 20
servings: 2
published: 2026-08-06
ingredients:
  - 2 tbsp olive-oil
  - 6 spring-onion, cut into short lengths
  - 300 g new-potato, thinly sliced
  - 300 ml gluten-free-vegetable-stock, hot
  - 250 g frozen-peas
  - 1 can flageolet-beans, drained and rinsed
  - 2 little-gem-lettuce, quartered
  - 5 g mint, leaves torn
  - 0.5 lemon
steps:
  - text: Soften the spring onions in half the oil in a wide pan over a medium heat for 1 minute.
    uses: [spring-onion, olive-oil]
  - text: Add the potatoes and stock. Cover and boil gently for 9 minutes, until almost tender.
    uses: [new-potato, gluten-free-vegetable-stock]
    timer: { minutes: 9, label: Potatoes }
  - text: Add the peas and beans and lay the lettuce on top. Cover and cook for 4 minutes, until the leaves wilt.
    uses: [frozen-peas, flageolet-beans, little-gem-lettuce]
    timer: { minutes: 4, label: Peas }
  - text: Stir in the mint, the remaining oil and a squeeze of lemon. Serve in shallow bowls.
    uses: [mint, olive-oil, lemon]
