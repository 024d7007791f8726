title: Spanakopita
description: Shattering filo around a thick layer of spinach, feta and herbs.
tags: [lunch, dinner, greek, spring]
minutes: 70
servings: 4
published: 2026-02-12
ingredients:
  - 1 leek, thinly sliced
  - 5 tbsp olive-oil
  - 700 g frozen-spinach, thawed
  - 200 g feta, crumbled
  - 3 egg, beaten
  - 20 g dill, chopped
  - 0.25 tsp nutmeg
  - 270 g filo-pastry
  - 1 tbsp sesame-seeds
steps:
  - text: Heat the oven to 190°C (170°C fan). Fry the leek in a little of the oil over a medium heat for 6 minutes, until soft.
    uses: [leek, olive-oil]
    timer: { minutes: 6, label: Leek }
  - text: Squeeze the spinach as dry as you can. Mix it with the leek, feta, eggs, dill and nutmeg.
    uses: [frozen-spinach, feta, egg, dill, nutmeg]
  - text: Line an oiled baking dish with half the filo, brushing each sheet with oil and letting the edges overhang. Spread in the filling and fold the edges over.
    uses: [filo-pastry, olive-oil]
  - text: Cover with the remaining filo, oiling each sheet. Score into portions and sprinkle with the sesame seeds.
    uses: [filo-pastry, olive-oil, sesame-seeds]
  - text: Bake for 40 minutes, until deep gold and crisp. Let it settle briefly before cutting.
    timer: { minutes: 40, label: Pie }
