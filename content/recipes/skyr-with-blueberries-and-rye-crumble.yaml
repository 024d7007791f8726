title: Skyr with blueberries and rye crumble
description: Thick, tangy skyr under a crunchy topping of honey-toasted rye crumbs.
tags: [breakfast, icelandic, spring, summer, autumn, winter]
minutes: 10
servings: 2
published: 2026-07-16
ingredients:
  - 500 g skyr
  - 2 slice rye-bread
  - 10 g butter
  - 1 tbsp honey
  - 200 g blueberry
  - 20 g flaked-almonds
steps:
  - text: Crumble the rye bread finely. Melt the butter in a frying pan over a medium heat.
    uses: [rye-bread, butter]
  - text: Fry the crumbs and almonds for 4 minutes, stirring, until crisp. Stir in the honey and tip on to a plate to cool.
    uses: [flaked-almonds, honey]
    timer: { minutes: 4, label: Crumble }
  - text: Crush half the blueberries with a fork and ripple them through the skyr.
    uses: [blueberry, skyr]
  - text: Divide between bowls and top with the crumble and the remaining blueberries.
    uses: [blueberry]
