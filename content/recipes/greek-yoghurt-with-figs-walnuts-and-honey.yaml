title: Greek yoghurt with figs, walnuts and honey
description: Cold, thick yoghurt under warm honeyed figs and toasted walnuts.
tags: [breakfast, greek, summer, autumn]
minutes: 10
servings: 2
published: 2026-09-12
ingredients:
  - 30 g walnut, broken
  - 30 g rolled-oats
  - 1.5 tbsp honey
  - 0.25 tsp ground-cinnamon
  - 4 fig, halved
  - 500 g fat-free-greek-yoghurt
steps:
  - text: Toast the walnuts and oats in a dry frying pan over a medium heat for 3 minutes, until fragrant. Tip on to a plate.
    uses: [walnut, rolled-oats]
    timer: { minutes: 3, label: Walnuts }
  - text: Add the honey and cinnamon to the pan and lay in the figs, cut side down. Cook for 2 minutes, until glossy and just soft.
    uses: [honey, ground-cinnamon, fig]
    timer: { minutes: 2, label: Figs }
  - text: Divide the yoghurt between bowls. Top with the figs and their syrup, then the walnuts and oats.
    uses: [fat-free-greek-yoghurt]
