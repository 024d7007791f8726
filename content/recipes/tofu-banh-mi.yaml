title: Tofu bánh mì
description: A crackly baguette stuffed with five-spice tofu, quick-pickled carrot and radish, and lots of coriander.
tags: [lunch, vietnamese, lunchbox, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-05-17
ingredients:
  - 1 carrot, in fine matchsticks
  - 80 g daikon, in fine matchsticks
  - 2 tbsp rice-vinegar
  - 2 tsp sugar
  - 0.5 tbsp vegetable-oil
  - 280 g firm-tofu, sliced and patted dry
  - 1.5 tbsp hoisin-sauce
  - 0.5 tbsp soy-sauce
  - 0.5 tsp five-spice
  - 0.5 baguette
  - 1.5 tbsp vegan-mayonnaise
  - 1 baby-cucumber, sliced
  - 1 red-chilli, sliced
  - 10 g coriander
steps:
  - text: Scrunch the carrot and daikon with the vinegar and sugar and leave for 10 minutes, until limp.
    uses: [carrot, daikon, rice-vinegar, sugar]
    timer: { minutes: 10, label: Pickle }
  - text: Meanwhile, heat the oil in a non-stick pan over a medium-high heat. Fry the tofu for 6 minutes, turning once, until golden.
    uses: [vegetable-oil, firm-tofu]
    timer: { minutes: 6, label: Tofu }
  - text: Add the hoisin sauce, soy sauce and five-spice and turn the slices for 30 seconds, until glazed.
    uses: [hoisin-sauce, soy-sauce, five-spice]
  - text: Cut the baguette into portions, split and spread with the mayonnaise. Fill with the tofu, drained pickle, cucumber, chilli and coriander.
    uses: [baguette, vegan-mayonnaise, baby-cucumber, red-chilli, coriander]
