title: Orecchiette with broccoli and fennel tempeh
description: Tempeh fried with fennel seeds and chilli plays the sausage in this Puglian favourite.
tags: [lunch, dinner, italian, spring, summer, autumn, winter, pasta]
minutes: 20
servings: 2
published: 2026-03-26
ingredients:
  - 150 g orecchiette
  - 300 g broccoli, cut into small florets
  - 170 g tempeh, crumbled
  - 1.5 tbsp olive-oil
  - 1.5 tsp fennel-seeds, crushed
  - 0.5 tsp chilli-flakes
  - 3 clove garlic, sliced
  - 0.5 tsp salt
  - 0.5 lemon
steps:
  - text: Boil the orecchiette for 11 minutes, adding the broccoli for the last 5 minutes, until both are tender.
    uses: [orecchiette, broccoli]
    timer: { minutes: 11, label: Pasta }
  - text: Meanwhile, fry the tempeh in the oil over a medium-high heat for about 6 minutes, until crisp. Add the fennel seeds, chilli flakes, garlic and salt for 1 minute more.
    uses: [tempeh, olive-oil, fennel-seeds, chilli-flakes, garlic, salt]
    timer: { minutes: 6, label: Tempeh }
  - text: Save a cup of cooking water, drain the pasta and broccoli and add to the tempeh.
  - text: Toss hard with a good splash of the water, so that some broccoli breaks into a sauce. Squeeze in the lemon.
    uses: [lemon]
