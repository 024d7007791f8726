title: Blackberry and apple baked oats
description: A hedgerow crumble in breakfast form, with custardy oats and pockets of hot fruit.
tags: [breakfast, british, autumn, family, batch]
minutes: 45
servings: 4
published: 2026-04-23
ingredients:
  - 200 g rolled-oats
  - 2 egg
  - 450 ml milk
  - 2 tbsp honey
  - 1 tsp baking-powder
  - 1 tsp ground-cinnamon
  - 2 apple, cored and diced
  - 200 g blackberry
  - 10 g butter
  - 200 g greek-yoghurt
steps:
  - text: Heat the oven to 190°C (170°C fan) and grease a baking dish with the butter.
    uses: [butter]
  - text: Whisk the eggs, milk and honey. Stir in the oats, baking powder, cinnamon and apples.
    uses: [egg, milk, honey, rolled-oats, baking-powder, ground-cinnamon, apple]
  - text: Pour into the dish and press the blackberries into the top.
    uses: [blackberry]
  - text: Bake for 30 minutes, until golden and just firm in the centre. Serve warm with the yoghurt.
    uses: [greek-yoghurt]
    timer: { minutes: 30, label: Oats }
