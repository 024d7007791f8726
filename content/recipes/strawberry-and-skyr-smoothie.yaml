title: Strawberry and skyr smoothie
description: Ripe strawberries blended with thick skyr, oats and vanilla, like cheesecake in a glass.
tags: [breakfast, nordic, no-cook, family, summer]
minutes: 5
servings: 2
published: 2026-12-04
ingredients:
  - 50 g rolled-oats
  - 300 ml milk
  - 300 g strawberry, hulled
  - 420 g skyr
  - 1.5 tbsp honey
  - 0.5 tsp vanilla-extract
steps:
  - text: Grind the oats in a blender for 20 seconds, until fine.
    uses: [rolled-oats]
  - text: Add the milk, skyr, honey, vanilla and most of the strawberries. Blend for 1 minute, until smooth and pink.
    uses: [milk, skyr, honey, vanilla-extract, strawberry]
  - text: Pour into glasses and top with the remaining strawberries, sliced.
    uses: [strawberry]
