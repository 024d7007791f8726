title: Vegetable korma
description: A gentle, creamy almond curry scented with cardamom, with sweet potato, cauliflower and beans.
tags: [lunch, dinner, indian, curry, family, spring, summer, autumn, winter]
minutes: 30
servings: 4
published: 2026-04-03
ingredients:
  - 2 tbsp vegetable-oil
  - 1 onion, finely chopped
  - 3 tsp ginger-garlic-paste
  - 2 tsp garam-masala
  - 0.5 tsp ground-cardamom
  - 0.5 tsp ground-turmeric
  - 350 g sweet-potato, in 2 cm cubes
  - 300 g cauliflower, in small florets
  - 150 g green-beans, halved
  - 450 ml water
  - 1 tsp salt
  - 240 g basmati-rice, rinsed
  - 70 g ground-almonds
  - 200 g greek-yoghurt
  - 20 g flaked-almonds
steps:
  - text: Heat the oil in a wide pan over a medium heat and soften the onion for 5 minutes. Add the ginger and garlic paste, garam masala, cardamom and turmeric for 1 minute.
    uses: [vegetable-oil, onion, ginger-garlic-paste, garam-masala, ground-cardamom, ground-turmeric]
    timer: { minutes: 5, label: Onion }
  - text: Add the sweet potato, cauliflower, green beans, water and salt. Cover and simmer for 12 minutes, until tender.
    uses: [sweet-potato, cauliflower, green-beans, water, salt]
    timer: { minutes: 12, label: Vegetables }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [basmati-rice]
    timer: { minutes: 10, label: Rice }
  - text: Stir the ground almonds into the curry and bubble for 2 minutes, until thick. Take off the heat and stir in the yoghurt a spoonful at a time.
    uses: [ground-almonds, greek-yoghurt]
  - text: Scatter with the flaked almonds and serve with the rice.
    uses: [flaked-almonds]
