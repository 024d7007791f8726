title: Neapolitan spaghetti frittata
description: A crisp-edged cake of pasta, egg and cheese that Naples takes on picnics.
tags: [lunch, dinner, italian, spring, summer, autumn, winter, lunchbox, budget]
minutes: 30
servings: 2
published: 2026-06-06
ingredients:
  - 130 g spaghetti
  - 100 g frozen-peas
  - 4 egg
  - 40 g vegetarian-hard-cheese, grated
  - 0.25 tsp salt
  - 0.25 tsp black-pepper
  - 1 tbsp olive-oil
  - 150 g cherry-tomato, halved
  - 40 g rocket
steps:
  - text: Boil the spaghetti for 9 minutes, adding the peas for the last 2 minutes. Drain and cool briefly under the tap.
    uses: [spaghetti, frozen-peas]
    timer: { minutes: 9, label: Spaghetti }
  - text: Beat the eggs with the cheese, salt and pepper and mix in the pasta and peas.
    uses: [egg, vegetarian-hard-cheese, black-pepper, salt]
  - text: Heat the oil in a non-stick frying pan over a medium heat. Press in the mixture and cook for 6 minutes, until crisp underneath.
    uses: [olive-oil]
    timer: { minutes: 6, label: First side }
  - text: Turn out on to a plate, slide back in and cook for 4 minutes, until set right through. Serve in wedges with the tomatoes and rocket.
    uses: [cherry-tomato, rocket]
    timer: { minutes: 4, label: Second side }
