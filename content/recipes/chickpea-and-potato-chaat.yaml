title: Chickpea and potato chaat
description: 'Sweet, sour, cool and crunchy at once: new potatoes and chickpeas under yoghurt, tamarind and poppadom.'
tags: [lunch, dinner, indian, salad, spring, summer]
minutes: 20
servings: 2
published: 2027-01-06
ingredients:
  - 300 g new-potato, in 2 cm pieces
  - 1.5 tbsp tamarind-paste
  - 1 tbsp brown-sugar
  - 15 ml water
  - 1 can chickpea, drained
  - 0.5 red-onion, finely chopped
  - 1 tomato, diced
  - 1.5 tsp chaat-masala
  - 200 g yoghurt
  - 60 g pomegranate-seeds
  - 10 g coriander, chopped
  - 2 poppadom, ready to eat
steps:
  - text: Boil the potatoes for 10 minutes, until tender. Drain and cool briefly under the tap.
    uses: [new-potato]
    timer: { minutes: 10, label: Potatoes }
  - text: Meanwhile, stir the tamarind paste, sugar and water until the sugar dissolves.
    uses: [tamarind-paste, brown-sugar, water]
  - text: Toss the potatoes with the chickpeas, onion, tomato and chaat masala and spread over plates.
    uses: [chickpea, red-onion, tomato, chaat-masala]
  - text: Spoon on the yoghurt and tamarind sauce. Add the pomegranate seeds and coriander and crush the poppadoms over just before eating.
    uses: [yoghurt, pomegranate-seeds, coriander, poppadom]
