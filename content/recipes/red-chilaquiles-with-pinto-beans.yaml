title: Red chilaquiles with pinto beans
description: Crisp tortillas tumbled in smoky tomato sauce until half soft, half crunchy.
tags: [breakfast, lunch, mexican, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-11-23
ingredients:
  - 6 corn-tortilla, cut into wedges
  - 1.5 tbsp vegetable-oil
  - 1 can tinned-tomatoes
  - 1 tbsp chipotle-paste
  - 1 clove garlic
  - 0.25 tsp salt
  - 0.5 red-onion, thinly sliced
  - 1 can pinto-beans, drained and rinsed
  - 0.5 avocado, diced
  - 40 g radish, sliced
  - 10 g coriander
steps:
  - text: Heat the grill to high. Toss the tortillas with half the oil on a large tray. Grill for 6 minutes, turning once and watching closely, until crisp.
    uses: [corn-tortilla, vegetable-oil]
    timer: { minutes: 6, label: Tortillas }
  - text: Meanwhile, blend the tomatoes, chipotle paste, garlic, salt and half the onion until smooth.
    uses: [tinned-tomatoes, chipotle-paste, garlic, salt, red-onion]
  - text: Heat the remaining oil in a frying pan over a medium-high heat. Add the sauce and beans and simmer for 6 minutes, until darker.
    uses: [vegetable-oil, pinto-beans]
    timer: { minutes: 6, label: Sauce }
  - text: Fold in the tortillas. Top with the avocado, radishes, coriander and remaining onion and eat at once.
    uses: [avocado, radish, coriander, red-onion]
