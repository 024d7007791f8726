title: Palak paneer
description: Golden paneer in a smooth, bright green spinach sauce scented with ginger and cumin.
tags: [lunch, dinner, indian, curry, spring]
minutes: 30
servings: 2
published: 2026-06-15
ingredients:
  - 350 g spinach
  - 80 ml water
  - 1 green-chilli
  - 0.5 tbsp ghee
  - 200 g paneer, cubed
  - 1 tsp cumin-seeds
  - 1 onion, finely chopped
  - 3 clove garlic, crushed
  - 15 g ginger, grated
  - 1 tsp garam-masala
  - 0.25 tsp salt
  - 60 g greek-yoghurt
  - 2 chapati
steps:
  - text: Put the spinach in a colander and pour boiling water over it until wilted. Cool under the tap, then blend with the measured water and the chilli until smooth.
    uses: [spinach, water, green-chilli]
  - text: Melt the ghee in a non-stick pan over a medium heat and fry the paneer for 4 minutes, turning, until golden. Lift it out.
    uses: [ghee, paneer]
    timer: { minutes: 4, label: Paneer }
  - text: Add the cumin seeds and onion to the pan and cook for 7 minutes, until golden. Stir in the garlic, ginger and garam masala for 1 minute.
    uses: [cumin-seeds, onion, garlic, ginger, garam-masala]
    timer: { minutes: 7, label: Onion }
  - text: Add the spinach purée, salt and paneer and simmer for 4 minutes, until thick. Take off the heat and swirl in the yoghurt.
    uses: [salt, greek-yoghurt]
    timer: { minutes: 4, label: Sauce }
  - text: Warm the chapatis in a dry pan for 20 seconds a side and serve alongside.
    uses: [chapati]
