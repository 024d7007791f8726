title: Käsespätzle with browned onions
description: Little hand-made egg noodles, layered with melting cheese and sweet brown onions.
tags: [dinner, austrian, autumn, winter]
minutes: 40
servings: 2
published: 2026-08-22
ingredients:
  - 20 g butter
  - 2 onion, thinly sliced
  - 160 g plain-flour
  - 2 egg
  - 60 ml water
  - 0.25 tsp salt
  - 0.25 tsp nutmeg
  - 80 g cheddar, mature, grated
  - 5 g chives, snipped
  - 60 g lambs-lettuce
steps:
  - text: Cook the onions in the butter in a large frying pan over a medium heat for 20 minutes, stirring often, until deep brown. Lift out half.
    uses: [onion, butter]
    timer: { minutes: 20, label: Onions }
  - text: Meanwhile, beat the flour, eggs, water, salt and nutmeg for 3 minutes, until the batter is stretchy and blisters. Bring a large pan of water to the boil.
    uses: [plain-flour, egg, water, salt, nutmeg]
  - text: Push the batter through a colander with large holes into the pan, in batches. Cook for 1 minute after the noodles float, then scoop into the frying pan.
  - text: Add the Cheddar and toss over a low heat for 2 minutes, until melted. Top with the reserved onions and chives and serve with the lamb's lettuce.
    uses: [cheddar, chives, lambs-lettuce]
