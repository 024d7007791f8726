title: Jackfruit rendang
description: Young jackfruit and kidney beans cooked down in coconut and spice until dark, dry and intense.
tags: [dinner, indonesian, curry, batch, spring, summer, autumn, winter]
minutes: 70
servings: 4
published: 2026-02-28
ingredients:
  - 40 g desiccated-coconut
  - 6 shallot
  - 4 clove garlic
  - 25 g galangal, sliced
  - 3 stalk lemongrass, tender part sliced
  - 4 red-chilli
  - 150 ml water
  - 1 tbsp vegetable-oil
  - 2 star-anise
  - 5 lime-leaves
  - 2 can young-jackfruit, drained and rinsed
  - 1 can kidney-beans, drained
  - 400 ml coconut-milk
  - 1 tbsp tamarind-paste
  - 0.5 tsp salt
  - 240 g jasmine-rice, rinsed
steps:
  - text: Toast the desiccated coconut in a wide dry pan over a medium heat for 4 minutes, until deep brown. Tip out and pound until oily.
    uses: [desiccated-coconut]
    timer: { minutes: 4, label: Coconut }
  - text: Blend the shallots, garlic, galangal, lemongrass, chillies and water to a paste. Fry in the oil with the star anise for 8 minutes, until thick and fragrant.
    uses: [shallot, garlic, galangal, lemongrass, red-chilli, water, vegetable-oil, star-anise]
    timer: { minutes: 8, label: Paste }
  - text: Add the jackfruit, coconut milk, lime leaves, tamarind paste and salt. Simmer uncovered over a medium-low heat for 30 minutes, stirring now and then, until thick.
    uses: [young-jackfruit, coconut-milk, lime-leaves, tamarind-paste, salt]
    timer: { minutes: 30, label: Jackfruit }
  - text: Add the beans and toasted coconut. Cook for 12 minutes, stirring often, until dark and almost dry.
    uses: [kidney-beans]
    timer: { minutes: 12, label: Reducing }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender, and drain. Remove the star anise and leaves from the rendang and serve together.
    uses: [jasmine-rice]
    timer: { minutes: 10, label: Rice }
