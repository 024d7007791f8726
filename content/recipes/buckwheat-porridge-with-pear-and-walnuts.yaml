title: Buckwheat porridge with pear and walnuts
description: Whole buckwheat simmered until tender, with pan-glazed pear and a crunch of walnuts.
tags: [breakfast, ukrainian, autumn, winter]
minutes: 20
servings: 2
published: 2026-09-04
ingredients:
  - 110 g buckwheat, rinsed
  - 450 ml fortified-almond-drink
  - 2 pear, cored and sliced
  - 30 g walnut, broken
  - 1 tbsp maple-syrup
  - 0.5 tsp ground-cinnamon
steps:
  - text: Bring the buckwheat, almond drink and cinnamon to a simmer. Cover and cook over a low heat for 15 minutes, stirring twice, until the grains are soft.
    uses: [buckwheat, fortified-almond-drink, ground-cinnamon]
    timer: { minutes: 15, label: Buckwheat }
  - text: Meanwhile, toast the walnuts in a dry frying pan over a medium heat for 2 minutes, until fragrant.
    uses: [walnut]
  - text: Add the pears and maple syrup and turn for 3 minutes, until glossy and just tender.
    uses: [pear, maple-syrup]
    timer: { minutes: 3, label: Pears }
  - text: Beat the porridge to make it creamy, divide between bowls and top with the pears and walnuts.
