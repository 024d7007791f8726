title: Tofu tikka masala
description: Tofu coated in spiced yoghurt, charred under the grill and folded into a silky tomato and cashew sauce.
tags: [lunch, dinner, indian, curry, spring, summer, autumn, winter]
minutes: 40
servings: 4
published: 2026-08-09
ingredients:
  - 600 g firm-tofu, torn into chunks
  - 120 g soy-yoghurt, unsweetened
  - 2 tbsp tandoori-masala
  - 1 green-pepper, cut into squares
  - 1.5 tbsp vegetable-oil
  - 1 onion, chopped
  - 4 tsp ginger-garlic-paste
  - 1 can tinned-tomatoes
  - 50 g cashew
  - 250 ml water
  - 0.75 tsp salt
  - 220 g basmati-rice, rinsed
  - 2 tsp dried-fenugreek-leaves
steps:
  - text: Heat the grill to high. Toss the tofu and green pepper with the yoghurt, half the tandoori masala and half the salt, and spread on a foil-lined tray.
    uses: [firm-tofu, green-pepper, soy-yoghurt, tandoori-masala, salt]
  - text: Fry the onion in the oil over a medium heat for 6 minutes, until golden. Add the ginger and garlic paste and remaining tandoori masala for 1 minute.
    uses: [onion, vegetable-oil, ginger-garlic-paste, tandoori-masala]
    timer: { minutes: 6, label: Onion }
  - text: Add the tomatoes, cashews, water and remaining salt. Simmer for 12 minutes, until the nuts soften, then blend until very smooth.
    uses: [tinned-tomatoes, cashew, water, salt]
    timer: { minutes: 12, label: Sauce }
  - text: While it simmers, grill the tofu for 12 minutes, turning once, until charred in places.
    timer: { minutes: 12, label: Tofu }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [basmati-rice]
    timer: { minutes: 10, label: Rice }
  - text: Stir the tofu and pepper into the sauce, crumble in the fenugreek leaves and serve with the rice.
    uses: [dried-fenugreek-leaves]
