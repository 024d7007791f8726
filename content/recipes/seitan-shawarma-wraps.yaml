title: Seitan shawarma wraps
description: Crisp-edged spiced seitan rolled up with pickles and a garlicky tahini sauce.
tags: [lunch, dinner, lebanese, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-08-04
ingredients:
  - 2 tbsp tahini
  - 1 clove garlic, crushed
  - 0.5 lemon
  - 40 ml water
  - 1 tbsp olive-oil
  - 220 g seitan, thinly sliced
  - 1 red-onion, sliced
  - 2 tsp baharat
  - 2 flatbread
  - 60 g romaine-lettuce, shredded
  - 1 tomato, diced
  - 40 g gherkin, sliced
steps:
  - text: Stir the tahini with the garlic, the juice of the lemon and the water until smooth and pourable.
    uses: [tahini, garlic, lemon, water]
  - text: Heat the oil in a frying pan over a high heat. Fry the seitan and onion for 6 minutes, until browned at the edges.
    uses: [olive-oil, seitan, red-onion]
    timer: { minutes: 6, label: Seitan }
  - text: Lower the heat, add the baharat and toss for 1 minute, until fragrant.
    uses: [baharat]
  - text: Warm the flatbreads in a dry pan. Fill with the lettuce, tomato, gherkin and seitan, spoon over the sauce and roll up tightly.
    uses: [flatbread, romaine-lettuce, tomato, gherkin]
