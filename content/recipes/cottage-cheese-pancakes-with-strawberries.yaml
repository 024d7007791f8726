title: Cottage cheese pancakes with strawberries
description: Tender blender pancakes with a gentle tang and plenty of protein.
tags: [breakfast, american, spring, summer, family]
minutes: 25
servings: 2
published: 2026-06-09
ingredients:
  - 280 g low-fat-cottage-cheese
  - 3 egg
  - 100 g rolled-oats
  - 1 tsp baking-powder
  - 1 tsp vanilla-extract
  - 10 g butter
  - 200 g strawberry, halved
  - 1 tbsp honey
steps:
  - text: Blend the cottage cheese, eggs, oats, baking powder and vanilla until smooth. Rest for 3 minutes to thicken.
    uses: [low-fat-cottage-cheese, egg, rolled-oats, baking-powder, vanilla-extract]
    timer: { minutes: 3, label: Batter }
  - text: Melt some of the butter in a large non-stick pan over a medium-low heat. Pour in small rounds and cook for 2 minutes, until the edges look dry.
    uses: [butter]
    timer: { minutes: 2, label: First side }
  - text: Flip and cook for 1 to 2 minutes more, until set in the middle. Repeat with the remaining butter and batter.
    uses: [butter]
  - text: Serve with the strawberries and honey.
    uses: [strawberry, honey]
