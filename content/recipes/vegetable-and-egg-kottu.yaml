title: Vegetable and egg kottu
description: 'Colombo''s noisiest street food: ribbons of flatbread chopped on the griddle with leek, cabbage, egg and spice.'
tags: [lunch, dinner, sri-lankan, one-pot, winter, spring]
minutes: 20
servings: 2
published: 2026-10-20
ingredients:
  - 1.5 tbsp vegetable-oil
  - 1 leek, thinly sliced
  - 1 carrot, grated
  - 150 g white-cabbage, shredded
  - 10 curry-leaves
  - 1 green-chilli, sliced
  - 2 tsp ginger-garlic-paste
  - 3 tsp curry-powder
  - 4 egg, beaten
  - 4 chapati, cut into ribbons
  - 0.5 tbsp soy-sauce
  - 80 ml light-coconut-milk
  - 0.5 lime
steps:
  - text: Heat the oil in a wok over a high heat. Stir-fry the leek, carrot, cabbage, curry leaves and chilli for 4 minutes, until wilted.
    uses: [vegetable-oil, leek, carrot, white-cabbage, curry-leaves, green-chilli]
    timer: { minutes: 4, label: Vegetables }
  - text: Stir in the ginger and garlic paste and curry powder for 1 minute.
    uses: [ginger-garlic-paste, curry-powder]
  - text: Push everything aside, pour in the eggs and scramble for 1 minute, until just set.
    uses: [egg]
  - text: Add the chapatis, soy sauce and coconut milk. Toss and chop with a spatula for 3 minutes, until hot and well mixed. Squeeze over the lime.
    uses: [chapati, soy-sauce, light-coconut-milk, lime]
    timer: { minutes: 3, label: Kottu }
