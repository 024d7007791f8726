title: Yum woon sen (glass noodle salad)
description: Slippery glass noodles in a sharp lime and chilli dressing with tomatoes, celery and peanuts.
tags: [lunch, dinner, thai, salad, lunchbox, summer]
minutes: 15
servings: 2
published: 2026-11-11
ingredients:
  - 110 g glass-noodles
  - 180 g edamame
  - 1.5 lime, juiced
  - 1.5 tbsp tamari
  - 3 tsp sugar
  - 1 birds-eye-chilli, finely chopped
  - 1 clove garlic, crushed
  - 160 g cherry-tomato, halved
  - 2 stalk celery, thinly sliced
  - 0.5 red-onion, thinly sliced
  - 10 g coriander
  - 30 g roasted-peanuts, crushed
steps:
  - text: Boil the noodles and edamame for 4 minutes, until the noodles are clear and tender. Rinse briefly, drain and snip a few times.
    uses: [glass-noodles, edamame]
    timer: { minutes: 4, label: Noodles }
  - text: In a large bowl, stir the lime juice, tamari, sugar, chilli and garlic until the sugar dissolves.
    uses: [lime, tamari, sugar, birds-eye-chilli, garlic]
  - text: Toss in the noodles, beans, tomatoes, celery, onion and coriander. Top with the peanuts.
    uses: [cherry-tomato, celery, red-onion, coriander, roasted-peanuts]
