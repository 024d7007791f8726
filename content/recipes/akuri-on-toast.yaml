title: Akuri on toast
description: Parsi scrambled eggs, kept soft and creamy, with ginger, cumin, tomato and a little mint.
tags: [breakfast, indian, spring, summer, autumn, winter]
minutes: 15
servings: 2
published: 2026-05-07
ingredients:
  - 15 g butter
  - 3 spring-onion, sliced
  - 10 g ginger, grated
  - 1 green-chilli, finely chopped
  - 0.5 tsp ground-cumin
  - 120 g cherry-tomato, quartered
  - 6 egg
  - 30 ml milk
  - 0.25 tsp salt
  - 4 slice wholemeal-bread
  - 5 g mint, shredded
steps:
  - text: Melt the butter in a non-stick pan over a medium heat. Cook the spring onions, ginger, chilli and cumin for 2 minutes, until fragrant.
    uses: [butter, spring-onion, ginger, green-chilli, ground-cumin]
  - text: Add the tomatoes and cook for 3 minutes, until slumped. Meanwhile, beat the eggs with the milk and salt, and toast the bread.
    uses: [cherry-tomato, egg, milk, salt, wholemeal-bread]
    timer: { minutes: 3, label: Tomatoes }
  - text: Turn the heat to low, pour in the eggs and stir slowly for 3 minutes, until they form soft, just-set curds.
    uses: []
    timer: { minutes: 3, label: Eggs }
  - text: Pile on to the toast and scatter with the mint.
    uses: [mint]
