title: Griddled peach and cottage cheese bowl
description: Hot, charred peaches against cool cottage cheese, with pecans for crunch.
tags: [breakfast, american, summer]
minutes: 10
servings: 2
published: 2026-05-01
ingredients:
  - 2 peach, cut into wedges
  - 1 tbsp maple-syrup
  - 0.25 tsp ground-ginger
  - 500 g low-fat-cottage-cheese
  - 50 g granola
  - 20 g pecan
steps:
  - text: Heat a griddle or non-stick pan over a high heat. Toss the peaches with half the maple syrup and the ginger.
    uses: [peach, maple-syrup, ground-ginger]
  - text: Cook the peaches for 2 minutes a side, until marked and juicy.
    timer: { minutes: 2, label: Each side }
  - text: Divide the cottage cheese between bowls. Top with the peaches, granola, pecans and remaining syrup.
    uses: [low-fat-cottage-cheese, granola, pecan, maple-syrup]
