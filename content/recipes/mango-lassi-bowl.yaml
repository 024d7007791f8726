title: Mango lassi bowl
description: Thick, cold mango and cardamom yoghurt to eat with a spoon, under pistachios and pomegranate.
tags: [breakfast, indian, no-cook, family, spring, summer, autumn, winter]
minutes: 10
servings: 2
published: 2026-01-16
ingredients:
  - 300 g frozen-mango
  - 550 g low-fat-greek-yoghurt
  - 0.25 tsp ground-cardamom
  - 1 tbsp honey
  - 30 g pistachio, chopped
  - 50 g pomegranate-seeds
steps:
  - text: Let the mango stand for 5 minutes to soften a little. Dice a few pieces and keep them for the top.
    uses: [frozen-mango]
    timer: { minutes: 5, label: Mango }
  - text: Blend the rest with the yoghurt, cardamom and honey for about 1 minute, until thick and smooth.
    uses: [low-fat-greek-yoghurt, ground-cardamom, honey]
  - text: Divide between bowls and top with the diced mango, pistachios and pomegranate seeds.
    uses: [pistachio, pomegranate-seeds]
