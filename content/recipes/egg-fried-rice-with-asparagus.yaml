title: Egg fried rice with asparagus and peas
description: Light, fluffy fried rice with soft egg and the first green vegetables of the year.
tags: [lunch, dinner, chinese, family, one-pot, spring]
minutes: 15
servings: 2
published: 2026-10-25
ingredients:
  - 1 tbsp vegetable-oil
  - 3 egg, beaten
  - 150 g asparagus, in short pieces
  - 100 g frozen-peas
  - 350 g cooked-rice, from a pouch
  - 3 spring-onion, sliced
  - 1.5 tbsp soy-sauce
  - 0.5 tbsp sesame-oil
steps:
  - text: Heat half the vegetable oil in a wok over a high heat. Scramble the eggs for 1 minute, until just set, and tip out.
    uses: [vegetable-oil, egg]
  - text: Add the remaining vegetable oil, the asparagus and peas. Stir-fry for 3 minutes, until bright green.
    uses: [vegetable-oil, asparagus, frozen-peas]
    timer: { minutes: 3, label: Vegetables }
  - text: Break in the rice and toss for 4 minutes, until steaming hot and the grains are separate.
    uses: [cooked-rice]
    timer: { minutes: 4, label: Rice }
  - text: Return the egg with the spring onions, soy sauce and sesame oil and toss for 30 seconds.
    uses: [spring-onion, soy-sauce, sesame-oil]
