title: Fines herbes omelette with goat's cheese
description: A soft, pale French omelette, green with herbs and melting in the middle.
tags: [breakfast, lunch, french, spring, summer]
minutes: 12
servings: 2
published: 2026-12-02
ingredients:
  - 6 egg
  - 5 g chives, snipped
  - 5 g parsley, finely chopped
  - 3 g tarragon, finely chopped
  - 0.25 tsp salt
  - 15 g butter
  - 60 g goats-cheese, crumbled
  - 2 slice sourdough-bread
  - 0.25 tsp black-pepper
steps:
  - text: Beat the eggs with the chives, parsley, tarragon, salt and pepper until no streaks remain. Toast the bread.
    uses: [egg, chives, parsley, tarragon, black-pepper, sourdough-bread, salt]
  - text: Make one omelette per person. Melt a share of the butter in a small non-stick pan over a medium heat and pour in a share of the egg.
    uses: [butter]
  - text: Stir briskly for 30 seconds, then leave for 1 minute, until just set on top.
    timer: { minutes: 1, label: Omelette }
  - text: Scatter with goat's cheese, fold over and slide on to a plate. Serve at once with the toast.
    uses: [goats-cheese]
