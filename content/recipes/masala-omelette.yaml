title: Masala omelette with toast
description: A thin, well-browned omelette full of onion, chilli and coriander, folded over melting cheese.
tags: [breakfast, indian, spring, summer, autumn, winter]
minutes: 15
servings: 2
published: 2026-09-01
ingredients:
  - 6 egg
  - 0.25 tsp ground-turmeric
  - 0.25 tsp salt
  - 0.5 red-onion, very finely chopped
  - 1 tomato, deseeded and chopped
  - 1 green-chilli, finely chopped
  - 10 g coriander, chopped
  - 10 g butter
  - 50 g cheddar, grated
  - 2 slice wholemeal-bread
steps:
  - text: Beat the eggs with the turmeric and salt, then stir in the onion, tomato, chilli and coriander. Put the bread on to toast.
    uses: [egg, ground-turmeric, salt, red-onion, tomato, green-chilli, coriander, wholemeal-bread]
  - text: For each omelette, melt a little of the butter in a non-stick frying pan over a medium heat. Pour in one portion of egg and cook for 3 minutes, until golden underneath and almost set.
    uses: [butter]
    timer: { minutes: 3, label: Omelette }
  - text: Scatter with a share of the Cheddar, fold in half and cook for 1 minute more, until the egg is set and the cheese melts. Serve at once with the toast.
    uses: [cheddar]
