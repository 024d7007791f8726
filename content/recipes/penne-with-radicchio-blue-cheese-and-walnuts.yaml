title: Penne with radicchio, blue cheese and walnuts
description: Bitter leaves mellow in the pan and meet their match in a quick blue cheese sauce.
tags: [lunch, dinner, italian, autumn, winter, pasta]
minutes: 20
servings: 2
published: 2026-03-09
ingredients:
  - 170 g penne
  - 30 g walnut, broken
  - 1 tbsp olive-oil
  - 1 shallot, sliced
  - 200 g radicchio, shredded
  - 70 g stilton, crumbled
  - 80 ml milk
  - 0.25 tsp black-pepper
steps:
  - text: Boil the penne for 10 minutes, until just tender.
    uses: [penne]
    timer: { minutes: 10, label: Penne }
  - text: Meanwhile, toast the walnuts in a dry frying pan over a medium heat for 2 minutes and tip out. Add the oil, shallot and radicchio and fry for 4 minutes, until wilted.
    uses: [walnut, olive-oil, shallot, radicchio]
    timer: { minutes: 4, label: Radicchio }
  - text: Turn the heat to low, add the milk and Stilton and stir until melted.
    uses: [milk, stilton]
  - text: Drain the pasta and toss in the sauce. Top with the walnuts and pepper.
    uses: [black-pepper]
