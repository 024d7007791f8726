title: Steamed sea bass with lime and garlic
description: Delicate steamed fish in a pool of lime, garlic and chilli, with rice to soak it up.
tags: [dinner, thai, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-08-14
ingredients:
  - 130 g jasmine-rice, rinsed
  - 280 g sea-bass, boneless fillets
  - 1 stalk lemongrass, split
  - 200 g pak-choi, halved
  - 4 clove garlic, finely chopped
  - 1 red-chilli, finely chopped
  - 1 tbsp fish-sauce
  - 15 g palm-sugar
  - 60 ml water, hot
  - 1.5 lime, juiced
  - 10 g coriander, chopped
steps:
  - text: Boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [jasmine-rice]
    timer: { minutes: 10, label: Rice }
  - text: Meanwhile, lay the sea bass on the lemongrass on a deep heatproof plate with the pak choi. Steam, covered, over a high heat for 7 minutes, until the fish is opaque and flakes.
    uses: [sea-bass, lemongrass, pak-choi]
    timer: { minutes: 7, label: Fish }
  - text: Dissolve the sugar in the hot water, then stir in the garlic, chilli, fish sauce, lime juice and coriander.
    uses: [palm-sugar, water, garlic, red-chilli, fish-sauce, lime, coriander]
  - text: Discard the lemongrass, pour the sauce over the fish and serve with the rice.
