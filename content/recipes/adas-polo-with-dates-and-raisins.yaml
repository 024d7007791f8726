title: Adas polo with dates and raisins
description: Saffron-tipped rice and lentils under sweet fried onions and sticky fruit.
tags: [lunch, dinner, persian, autumn, winter, batch, family]
minutes: 55
servings: 4
published: 2026-06-25
ingredients:
  - 200 g green-lentils, rinsed
  - 260 g basmati-rice, rinsed
  - 2 pinch saffron
  - 80 ml water, hot
  - 5 tbsp vegetable-oil
  - 1 tsp salt
  - 1 tsp ground-cinnamon
  - 2 onion, thinly sliced
  - 4 medjool-date, stoned and quartered
  - 60 g raisins
  - 25 g pistachio, chopped
steps:
  - text: Boil the lentils in a large pan of water for 15 minutes.
    uses: [green-lentils]
    timer: { minutes: 15, label: Lentils }
  - text: Add the rice and boil for 5 minutes more, until it is soft outside but firm within. Drain.
    uses: [basmati-rice]
    timer: { minutes: 5, label: Rice }
  - text: Crumble the saffron into the measured water. Heat half the oil in the pan, then mound in the rice and lentils, sprinkling in the salt and cinnamon as you go.
    uses: [saffron, water, vegetable-oil, salt, ground-cinnamon]
  - text: Pour over the saffron water. Cover tightly and steam over a low heat for 25 minutes, until fluffy with a crisp base.
    timer: { minutes: 25, label: Steam }
  - text: Meanwhile, fry the onions in the remaining oil over a medium heat for 15 minutes, until brown. Stir in the dates and raisins until plump.
    uses: [onion, vegetable-oil, medjool-date, raisins]
    timer: { minutes: 15, label: Onions }
  - text: Spoon the rice on to a platter and top with the onions, fruit and pistachios.
    uses: [pistachio]
