title: Aloo paratha with yoghurt
description: Wholemeal flatbreads stuffed with gently spiced potato and crisped in ghee, for a slow weekend morning.
tags: [breakfast, indian, family, autumn, winter, budget]
minutes: 70
servings: 4
published: 2026-09-23
ingredients:
  - 450 g floury-potato, peeled and cubed
  - 260 g chapati-flour
  - 155 ml water
  - 1 tsp salt
  - 1 tsp ground-cumin
  - 1 tsp amchur
  - 15 g coriander, finely chopped
  - 3 tbsp ghee
  - 400 g yoghurt
steps:
  - text: Boil the potatoes for 12 minutes, until tender. Drain well, mash and spread out to cool.
    uses: [floury-potato]
    timer: { minutes: 12, label: Potatoes }
  - text: Meanwhile, keep back a little flour for dusting. Knead the rest with the water and half the salt for 4 minutes, until soft and smooth. Cover and rest for 15 minutes.
    uses: [chapati-flour, water, salt]
    timer: { minutes: 15, label: Dough }
  - text: Mix the potato with the cumin, amchur, coriander and remaining salt. Divide both dough and filling into two balls per person.
    uses: [ground-cumin, amchur, coriander, salt]
  - text: Roll each dough ball into a 10 cm round, wrap it around a ball of filling and pinch shut. Dust with flour and roll gently to 16 cm across.
    uses: [chapati-flour]
  - text: Cook each in a frying pan over a medium-high heat for 1 minute a side. Brush with ghee and cook for 30 seconds more a side, until crisp with brown spots. Serve with the yoghurt.
    uses: [ghee, yoghurt]
