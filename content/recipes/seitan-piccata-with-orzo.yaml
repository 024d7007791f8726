title: Seitan piccata with orzo
description: Thin, crisp cutlets in a sharp lemon and caper sauce, on spinach-flecked orzo.
tags: [lunch, dinner, italian, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-05-26
ingredients:
  - 120 g orzo
  - 120 g spinach
  - 220 g seitan, cut into thin slices
  - 15 g plain-flour
  - 2 tbsp olive-oil
  - 2 clove garlic, sliced
  - 180 ml low-salt-vegetable-stock
  - 1 lemon
  - 1.5 tbsp capers, rinsed
  - 10 g parsley, chopped
steps:
  - text: Boil the orzo for 8 minutes, until tender. Stir in the spinach to wilt, then drain and cover.
    uses: [orzo, spinach]
    timer: { minutes: 8, label: Orzo }
  - text: Meanwhile, turn the seitan in the flour. Fry in the oil over a medium-high heat for 2 minutes a side, until golden, then lift out.
    uses: [seitan, plain-flour, olive-oil]
  - text: Add the garlic and stir for 30 seconds. Add the stock, capers and the juice of the lemon and boil for 2 minutes.
    uses: [garlic, low-salt-vegetable-stock, capers, lemon]
    timer: { minutes: 2, label: Sauce }
  - text: Return the seitan and turn until the sauce thickens and clings. Add the parsley and serve on the orzo.
    uses: [parsley]
