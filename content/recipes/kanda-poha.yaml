title: Kanda poha with peanuts
description: Maharashtra's favourite breakfast of fluffy flattened rice with sweet onion, turmeric, peas and lemon.
tags: [breakfast, indian, budget, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-02-24
ingredients:
  - 130 g poha, the thick kind
  - 0.5 tsp salt
  - 1 tsp sugar
  - 1.5 tbsp vegetable-oil
  - 30 g peanut
  - 1 tsp mustard-seeds
  - 10 curry-leaves
  - 1 onion, finely chopped
  - 1 green-chilli, sliced
  - 0.5 tsp ground-turmeric
  - 100 g frozen-peas
  - 0.5 lemon
  - 10 g coriander, chopped
steps:
  - text: Rinse the flattened rice (poha) in a sieve for 20 seconds, until just damp through. Sprinkle with the salt and sugar and leave to soften.
    uses: [poha, salt, sugar]
  - text: Heat the oil in a frying pan over a medium heat. Fry the peanuts for 2 minutes, until golden, then lift them out.
    uses: [vegetable-oil, peanut]
    timer: { minutes: 2, label: Peanuts }
  - text: Add the mustard seeds to the pan. When they pop, add the curry leaves, onion and chilli and cook for 5 minutes, until soft.
    uses: [mustard-seeds, curry-leaves, onion, green-chilli]
    timer: { minutes: 5, label: Onion }
  - text: Stir in the turmeric and peas for 1 minute, then fold in the poha. Cover and steam over a low heat for 3 minutes, until hot and fluffy.
    uses: [ground-turmeric, frozen-peas]
    timer: { minutes: 3, label: Poha }
  - text: Squeeze over the lemon and top with the peanuts and coriander.
    uses: [lemon, coriander]
