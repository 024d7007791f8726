title: Mushroom fideuà with peas
description: Valencia's noodle paella, in which thin pasta is toasted in oil before it drinks up the stock.
tags: [lunch, dinner, spanish, spring, autumn, pasta, one-pot]
minutes: 30
servings: 2
published: 2026-11-25
ingredients:
  - 2.5 tbsp olive-oil
  - 150 g wheat-vermicelli, broken into short lengths
  - 250 g oyster-mushroom, torn
  - 3 clove garlic, chopped
  - 1 tomato, grated
  - 1.5 tsp smoked-paprika
  - 1 pinch saffron
  - 450 ml vegetable-stock, hot
  - 120 g frozen-peas
  - 0.5 lemon, cut into wedges
steps:
  - text: Stir the vermicelli in a third of the oil in a wide pan over a medium heat for 4 minutes, until nut brown. Tip out.
    uses: [wheat-vermicelli, olive-oil]
    timer: { minutes: 4, label: Toast }
  - text: Fry the mushrooms in the remaining oil over a high heat for 5 minutes, until golden. Add the garlic, tomato and paprika and cook for 2 minutes.
    uses: [oyster-mushroom, olive-oil, garlic, tomato, smoked-paprika]
    timer: { minutes: 5, label: Mushrooms }
  - text: Add the pasta, saffron, stock and peas. Simmer over a medium heat for 8 minutes without stirring, until the liquid has gone.
    uses: [saffron, vegetable-stock, frozen-peas]
    timer: { minutes: 8, label: Fideuà }
  - text: Cover and rest for 3 minutes. Serve with the lemon.
    uses: [lemon]
    timer: { minutes: 3, label: Rest }
