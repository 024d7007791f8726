title: Tortilla soup with black beans
description: A smoky tomato and ancho broth, piled with crisp tortilla strips and avocado.
tags: [lunch, dinner, mexican, spring, summer, autumn, winter, soup]
minutes: 30
servings: 2
published: 2026-04-30
ingredients:
  - 2 tbsp vegetable-oil
  - 4 corn-tortilla, cut into strips
  - 1 onion, chopped
  - 2 clove garlic, sliced
  - 0.5 ancho-chilli, deseeded and torn
  - 1 can tinned-tomatoes
  - 500 ml low-salt-gluten-free-vegetable-stock, hot
  - 1 can black-beans, drained and rinsed
  - 1 avocado, diced
  - 10 g coriander
  - 0.5 lime
steps:
  - text: Heat the oil in a saucepan over a medium-high heat. Fry the tortillas for 4 minutes, until crisp, then lift them out.
    uses: [vegetable-oil, corn-tortilla]
    timer: { minutes: 4, label: Tortillas }
  - text: Add the onion, garlic and ancho to the pan and fry for 3 minutes, until fragrant. Add the tomatoes and stock.
    uses: [onion, garlic, ancho-chilli, tinned-tomatoes, low-salt-gluten-free-vegetable-stock]
    timer: { minutes: 3, label: Onion }
  - text: Simmer for 10 minutes, until the chilli is soft. Blend until smooth, add the beans and heat through.
    uses: [black-beans]
    timer: { minutes: 10, label: Soup }
  - text: Top each bowl with the tortilla strips, avocado and coriander, and squeeze in the lime.
    uses: [avocado, coriander, lime]
