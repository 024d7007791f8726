title: Pea, mint and watercress soup
description: A vivid green soup that is cooked for so little time that it still tastes of the garden.
tags: [lunch, british, spring, summer, soup, one-pot]
minutes: 15
servings: 2
published: 2026-12-17
ingredients:
  - 2 tbsp olive-oil
  - 5 spring-onion, sliced
  - 450 g frozen-peas
  - 550 ml low-salt-vegetable-stock, hot
  - 60 g watercress
  - 10 g mint, leaves picked
  - 0.5 lemon
  - 2 slice sourdough-bread
steps:
  - text: Soften the spring onions in half the oil in a saucepan over a medium heat for 2 minutes.
    uses: [spring-onion, olive-oil]
  - text: Add the peas and stock, bring to the boil and simmer for 3 minutes, until just tender. Scoop out a spoonful of peas.
    uses: [frozen-peas, low-salt-vegetable-stock]
    timer: { minutes: 3, label: Peas }
  - text: Add the watercress and mint and blend until smooth. Sharpen with a squeeze of lemon.
    uses: [watercress, mint, lemon]
  - text: Toast the bread. Top the soup with the reserved peas and remaining oil and serve with the toast.
    uses: [sourdough-bread, olive-oil]
