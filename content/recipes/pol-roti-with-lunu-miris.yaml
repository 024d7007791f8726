title: Pol roti with lunu miris
description: Rustic coconut flatbreads, hot from the pan, with a fierce little relish of onion, chilli and lime.
tags: [breakfast, sri-lankan, budget, spring, summer, autumn, winter]
minutes: 35
servings: 2
published: 2026-11-12
ingredients:
  - 50 g desiccated-coconut
  - 120 ml water, warm
  - 150 g plain-flour
  - 0.5 tsp salt
  - 0.5 tbsp coconut-oil
  - 1 red-onion, finely chopped
  - 1.5 tsp chilli-flakes
  - 0.5 lime
steps:
  - text: Soak the desiccated coconut in the water for 5 minutes, until plump.
    uses: [desiccated-coconut, water]
    timer: { minutes: 5, label: Coconut }
  - text: Add the flour, half the salt and a quarter of the onion and knead to a soft dough. Cover and rest for 10 minutes.
    uses: [plain-flour, salt, red-onion]
    timer: { minutes: 10, label: Dough }
  - text: Meanwhile, pound the remaining onion and salt with the chilli flakes to a rough relish, then squeeze in the lime.
    uses: [red-onion, salt, chilli-flakes, lime]
  - text: Rub your hands and the worktop with the oil. Divide the dough into two balls per person and pat each out to 5 mm thick.
    uses: [coconut-oil]
  - text: Cook in batches in a large dry pan over a medium heat for 3 minutes a side, until firm and spotted with brown. Serve with the relish.
    timer: { minutes: 3, label: Each side }
