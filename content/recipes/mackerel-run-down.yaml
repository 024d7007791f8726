title: Mackerel run down
description: Mackerel poached in coconut milk cooked down with tomato and thyme, with sweet potato.
tags: [dinner, caribbean, spring, summer, autumn, winter]
minutes: 30
servings: 2
published: 2026-08-19
ingredients:
  - 240 g mackerel, boneless fillets, halved
  - 0.5 lime
  - 0.5 tsp salt
  - 450 g sweet-potato, peeled and cut into chunks
  - 250 ml light-coconut-milk
  - 2 tomato, chopped
  - 0.5 red-pepper, sliced
  - 3 spring-onion, sliced
  - 0.5 red-chilli, chopped
  - 2 g thyme
steps:
  - text: Rub the mackerel with the juice of the lime and half the salt. Boil the sweet potato for 14 minutes, until tender, then drain and crush.
    uses: [mackerel, lime, salt, sweet-potato]
    timer: { minutes: 14, label: Sweet potato }
  - text: Meanwhile, boil the coconut milk in a frying pan over a medium-high heat for 5 minutes, until thickened.
    uses: [light-coconut-milk]
    timer: { minutes: 5, label: Coconut }
  - text: Add the tomatoes, red pepper, spring onions, chilli, thyme and remaining salt. Simmer for 7 minutes, until soft.
    uses: [tomato, red-pepper, spring-onion, red-chilli, thyme, salt]
    timer: { minutes: 7, label: Sauce }
  - text: Lay in the mackerel, cover and cook over a low heat for 6 minutes, until opaque and flaking. Serve with the sweet potato.
    timer: { minutes: 6, label: Fish }
