title: Hanoi turmeric fish with dill
description: "Chả cá: golden chunks of fish on a heap of wilted dill and spring onions, with noodles and peanuts."
tags: [dinner, vietnamese, spring, summer]
minutes: 30
servings: 2
published: 2026-04-08
ingredients:
  - 300 g haddock, skinned and in chunks
  - 1 tsp ground-turmeric
  - 10 g galangal, grated
  - 0.5 tbsp fish-sauce
  - 2 tbsp vegetable-oil
  - 110 g rice-vermicelli
  - 6 spring-onion, cut into short lengths
  - 30 g dill, roughly chopped
  - 1 lime, juiced
  - 2 tsp sugar
  - 1 red-chilli, sliced
  - 20 g roasted-peanuts
steps:
  - text: Toss the haddock with the turmeric, galangal, half the fish sauce and a quarter of the oil. Leave for 10 minutes.
    uses: [haddock, ground-turmeric, galangal, fish-sauce, vegetable-oil]
    timer: { minutes: 10, label: Marinade }
  - text: Meanwhile, cover the vermicelli with boiling water for 4 minutes, until tender, then drain. Mix the lime juice, sugar, chilli and remaining fish sauce.
    uses: [rice-vermicelli, lime, sugar, red-chilli, fish-sauce]
    timer: { minutes: 4, label: Noodles }
  - text: Heat the remaining oil in a non-stick pan over a medium-high heat. Fry the fish for 5 minutes, turning once, until golden and opaque inside.
    uses: [vegetable-oil]
    timer: { minutes: 5, label: Fish }
  - text: Add the spring onions and dill and turn gently for 1 minute, until wilted. Serve on the noodles with the dressing and peanuts.
    uses: [spring-onion, dill, roasted-peanuts]
