title: Bánh mì ốp la
description: Crisp-edged fried eggs tucked into a warm baguette with cucumber, coriander, soy and chilli sauce.
tags: [breakfast, vietnamese, spring, summer, autumn, winter]
minutes: 10
servings: 2
published: 2026-08-26
ingredients:
  - 0.5 baguette
  - 1 tbsp vegetable-oil
  - 1 shallot, thinly sliced
  - 4 egg
  - 0.5 tbsp soy-sauce
  - 1 baby-cucumber, sliced lengthways
  - 10 g coriander
  - 1 tbsp sriracha
steps:
  - text: Cut the baguette into one length per person, split and warm under a hot grill for 1 minute, until crisp.
    uses: [baguette]
  - text: Heat the oil in a frying pan over a medium-high heat. Fry the shallot for 1 minute, then crack in the eggs and cook for 3 minutes, until the whites are set and lacy.
    uses: [vegetable-oil, shallot, egg]
    timer: { minutes: 3, label: Eggs }
  - text: Sprinkle the eggs with the soy sauce and slide them into the bread with the cucumber, coriander and sriracha.
    uses: [soy-sauce, baby-cucumber, coriander, sriracha]
