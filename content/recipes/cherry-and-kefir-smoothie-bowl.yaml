title: Cherry and kefir smoothie bowl
description: Dark cherries and tangy kefir, made creamy with cottage cheese and topped with almonds and cacao nibs.
tags: [breakfast, american, no-cook, spring, summer, autumn, winter]
minutes: 10
servings: 2
published: 2026-03-12
ingredients:
  - 200 ml kefir
  - 360 g cottage-cheese
  - 1 tbsp maple-syrup
  - 350 g frozen-cherries
  - 30 g flaked-almonds
  - 2 tbsp cacao-nibs
  - 1 tbsp chia-seeds
steps:
  - text: Blend the kefir, cottage cheese, maple syrup and chia seeds for 1 minute, until no curds remain.
    uses: [kefir, cottage-cheese, maple-syrup, chia-seeds]
  - text: Keep a few cherries for the top. Add the rest and blend until thick and deep pink.
    uses: [frozen-cherries]
  - text: Divide between bowls and top with the reserved cherries, almonds and cacao nibs.
    uses: [flaked-almonds, cacao-nibs]
