title: Cachapas with mozzarella
description: Sweet, tender corn pancakes folded over melting cheese.
tags: [lunch, dinner, venezuelan, summer, family]
minutes: 20
servings: 2
published: 2026-01-14
ingredients:
  - 350 g sweetcorn, thawed
  - 50 g precooked-cornmeal
  - 80 ml milk
  - 0.25 tsp salt
  - 15 g butter
  - 125 g mozzarella, sliced
  - 1 tomato, sliced
  - 0.5 avocado, sliced
  - 5 g coriander
steps:
  - text: Blend the sweetcorn, cornmeal, milk and salt to a thick, slightly coarse batter.
    uses: [sweetcorn, precooked-cornmeal, milk, salt]
  - text: Melt the butter in a large non-stick pan over a medium heat. Spread the batter into saucer-sized rounds and cook for 5 minutes, until browned and firm enough to turn.
    uses: [butter]
    timer: { minutes: 5, label: First side }
  - text: Flip, lay the mozzarella on top and cook for 3 minutes, until it melts. Fold each pancake in half.
    uses: [mozzarella]
    timer: { minutes: 3, label: Second side }
  - text: Serve with the tomato, avocado and coriander.
    uses: [tomato, avocado, coriander]
