title: Shirazi salad with quinoa and pistachios
description: Finely diced cucumber and tomato with lime and dried mint, bulked out for lunch.
tags: [lunch, dinner, persian, summer, salad, no-cook, lunchbox]
minutes: 15
servings: 2
published: 2026-12-31
ingredients:
  - 0.5 red-onion, finely diced
  - 1.5 lime
  - 2 tsp dried-mint
  - 0.25 tsp salt
  - 3 baby-cucumber
  - 3 tomato
  - 1.5 tbsp extra-virgin-olive-oil
  - 250 g cooked-quinoa
  - 0.5 can chickpea, drained and rinsed
  - 20 g pistachio, chopped
steps:
  - text: Mix the onion with the juice of the limes, the mint and salt in a large bowl. Leave for 5 minutes to mellow.
    uses: [red-onion, lime, dried-mint, salt]
    timer: { minutes: 5, label: Onion }
  - text: Dice the cucumbers and tomatoes as small as you can and add them with their juices and the oil.
    uses: [baby-cucumber, tomato, extra-virgin-olive-oil]
  - text: Fold in the quinoa and chickpeas and scatter with the pistachios.
    uses: [cooked-quinoa, chickpea, pistachio]
