title: Chai-spiced pear smoothie
description: Ripe pears, almond butter and oats blended with the warm spices of a cup of masala chai.
tags: [breakfast, american, no-cook, autumn, winter]
minutes: 5
servings: 2
published: 2026-10-26
ingredients:
  - 50 g gluten-free-oats
  - 450 ml fortified-almond-drink
  - 2 pear, ripe and cored
  - 3 tbsp almond-butter
  - 1 medjool-date, stoned
  - 0.5 tsp ground-cinnamon
  - 0.25 tsp ground-cardamom
  - 0.25 tsp ground-ginger
steps:
  - text: Blend the oats and date with the almond drink for 30 seconds, until smooth.
    uses: [gluten-free-oats, medjool-date, fortified-almond-drink]
  - text: Add the pears, almond butter, cardamom, ginger and most of the cinnamon. Blend on high for 1 minute, until creamy.
    uses: [pear, almond-butter, ground-cardamom, ground-ginger, ground-cinnamon]
  - text: Pour into glasses and dust with the remaining cinnamon.
    uses: [ground-cinnamon]
