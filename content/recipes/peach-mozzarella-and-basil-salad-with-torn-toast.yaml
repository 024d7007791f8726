title: Peach, mozzarella and basil salad with torn toast
description: A caprese for high summer, with ripe peaches among the tomatoes.
tags: [lunch, italian, summer, salad]
minutes: 10
servings: 2
published: 2026-10-23
ingredients:
  - 2 peach, ripe, cut into wedges
  - 2 tomato, cut into wedges
  - 125 g mozzarella, torn
  - 50 g rocket
  - 10 g basil
  - 120 g ciabatta, sliced
  - 1.5 tbsp extra-virgin-olive-oil
  - 1 tbsp balsamic-vinegar
steps:
  - text: Toast the ciabatta under a hot grill for about 2 minutes a side, until golden, then tear into pieces.
    uses: [ciabatta]
    timer: { minutes: 2, label: Each side }
  - text: Toss the peaches and tomatoes gently with the oil and vinegar.
    uses: [peach, tomato, extra-virgin-olive-oil, balsamic-vinegar]
  - text: Arrange on the rocket with the toast and mozzarella. Spoon over the juices and scatter with the basil.
    uses: [rocket, mozzarella, basil]
