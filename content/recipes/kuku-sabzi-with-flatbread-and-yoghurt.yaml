title: Kuku sabzi with flatbread and yoghurt
description: 'The Persian New Year frittata: mostly herbs, studded with walnuts and sour barberries.'
tags: [lunch, dinner, persian, spring, lunchbox]
minutes: 30
servings: 2
published: 2026-02-06
ingredients:
  - 60 g parsley
  - 60 g coriander
  - 30 g dill
  - 4 spring-onion
  - 5 egg
  - 0.5 tsp ground-turmeric
  - 0.25 tsp salt
  - 20 g walnut, chopped
  - 1 tbsp barberries
  - 1.5 tbsp olive-oil
  - 1 flatbread
  - 180 g low-fat-greek-yoghurt
steps:
  - text: Chop the parsley, coriander, dill and spring onions finely, by hand or in a food processor.
    uses: [parsley, coriander, dill, spring-onion]
  - text: Beat the eggs with the turmeric and salt. Stir in the herbs, walnuts and barberries.
    uses: [egg, ground-turmeric, salt, walnut, barberries]
  - text: Heat the oil in a small ovenproof frying pan over a medium-low heat. Pour in the mixture, cover and cook for 10 minutes, until nearly set. Heat the grill to high.
    uses: [olive-oil]
    timer: { minutes: 10, label: Kuku }
  - text: Grill for 2 minutes, until firm. Cut into wedges and serve with the flatbread and yoghurt.
    uses: [flatbread, low-fat-greek-yoghurt]
    timer: { minutes: 2, label: Grill }
