title: Penne with cavolo nero sauce
description: Black kale and white beans blend into a startlingly green, velvety sauce.
tags: [lunch, dinner, italian, autumn, winter, pasta]
minutes: 20
servings: 2
published: 2026-01-07
ingredients:
  - 170 g penne
  - 200 g cavolo-nero, stalks removed
  - 3 clove garlic, peeled
  - 0.5 can cannellini-beans, drained and rinsed
  - 2.5 tbsp extra-virgin-olive-oil
  - 2 tbsp nutritional-yeast
  - 0.5 lemon
  - 0.5 tsp salt
  - 2 tbsp pumpkin-seeds
steps:
  - text: Boil the cavolo nero and garlic in a large pan of water for 4 minutes, until tender and bright. Lift into a blender.
    uses: [cavolo-nero, garlic]
    timer: { minutes: 4, label: Greens }
  - text: Boil the penne in the same water for 10 minutes, until just tender.
    uses: [penne]
    timer: { minutes: 10, label: Penne }
  - text: Meanwhile, blend the greens with the beans, oil, nutritional yeast, salt, the juice of the lemon and a small ladle of cooking water until smooth.
    uses: [cannellini-beans, extra-virgin-olive-oil, nutritional-yeast, salt, lemon]
  - text: Drain the pasta, toss with the sauce and scatter with the pumpkin seeds.
    uses: [pumpkin-seeds]
