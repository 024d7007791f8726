title: Efo riro with tofu
description: Yoruba-style spinach in a fried red pepper sauce, with golden tofu and rice.
tags: [dinner, nigerian, spring, summer]
minutes: 30
servings: 2
published: 2026-03-11
ingredients:
  - 1.5 tbsp vegetable-oil
  - 280 g firm-tofu, patted dry and cubed
  - 2 red-pepper, chopped
  - 1 onion, chopped
  - 0.5 scotch-bonnet, deseeded
  - 110 g long-grain-rice
  - 1 tbsp miso
  - 0.25 tsp salt
  - 300 g spinach, chopped
steps:
  - text: Heat half the oil in a wide pan over a medium-high heat. Fry the tofu for 6 minutes, until golden, then lift it out.
    uses: [vegetable-oil, firm-tofu]
    timer: { minutes: 6, label: Tofu }
  - text: Pulse the red peppers, onion and Scotch bonnet to a coarse paste. Fry in the remaining oil for 12 minutes, until the water has cooked off.
    uses: [red-pepper, onion, scotch-bonnet, vegetable-oil]
    timer: { minutes: 12, label: Sauce }
  - text: Meanwhile, boil the rice in plenty of water for 12 minutes, until tender, and drain.
    uses: [long-grain-rice]
    timer: { minutes: 12, label: Rice }
  - text: Stir the miso, salt, tofu and spinach into the sauce. Cook for 3 minutes, until just wilted, and serve with the rice.
    uses: [miso, salt, spinach]
    timer: { minutes: 3, label: Spinach }
