title: Solterito
description: Arequipa's chopped salad of broad beans, corn, potato and salty white cheese.
tags: [lunch, dinner, peruvian, spring, summer, salad, lunchbox]
minutes: 20
servings: 2
published: 2026-07-11
ingredients:
  - 300 g waxy-potato, cut into 1.5 cm cubes
  - 250 g broad-beans, podded
  - 150 g sweetcorn
  - 0.5 red-onion, finely diced
  - 0.5 red-chilli, finely chopped
  - 1.5 tbsp extra-virgin-olive-oil
  - 1 lime
  - 2 tomato, diced
  - 100 g feta, cubed
  - 25 g black-olive, sliced
  - 10 g parsley, chopped
steps:
  - text: Boil the potatoes for 6 minutes.
    uses: [waxy-potato]
    timer: { minutes: 6, label: Potatoes }
  - text: Add the broad beans and sweetcorn and boil for 4 minutes more, until all are tender. Cool under the tap and drain.
    uses: [broad-beans, sweetcorn]
    timer: { minutes: 4, label: Beans }
  - text: Meanwhile, mix the onion and chilli with the oil and the juice of the lime in a large bowl.
    uses: [red-onion, red-chilli, extra-virgin-olive-oil, lime]
  - text: Add the cooked vegetables, tomatoes, feta, olives and parsley and toss gently.
    uses: [tomato, feta, black-olive, parsley]
