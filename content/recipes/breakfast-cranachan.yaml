title: Breakfast cranachan
description: Scotland's pudding of toasted oats, honey and raspberries, made with thick yoghurt for the morning.
tags: [breakfast, scottish, summer]
minutes: 12
servings: 2
published: 2026-12-07
ingredients:
  - 70 g rolled-oats
  - 20 g hazelnut, chopped
  - 520 g low-fat-greek-yoghurt
  - 250 g raspberry
  - 1.5 tbsp honey
steps:
  - text: Toast the oats and hazelnuts in a dry pan over a medium heat for 4 minutes, until they smell nutty. Tip on to a plate to cool.
    uses: [rolled-oats, hazelnut]
    timer: { minutes: 4, label: Oats }
  - text: Crush half the raspberries with a fork. Stir half the honey into the yoghurt.
    uses: [raspberry, honey, low-fat-greek-yoghurt]
  - text: Layer the yoghurt, crushed berries and oats in glasses. Top with the whole raspberries and the remaining honey.
    uses: [raspberry, honey]
