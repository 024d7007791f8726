title: Tex-Mex migas
description: Scrambled eggs with crunchy strips of fried tortilla, tomato and melting cheese.
tags: [breakfast, american, spring, summer, autumn, winter, one-pot]
minutes: 15
servings: 2
published: 2026-03-12
ingredients:
  - 1 tbsp vegetable-oil
  - 4 corn-tortilla, cut into short strips
  - 3 spring-onion, sliced
  - 1 jalapeno, chopped
  - 1 tomato, diced
  - 6 egg, beaten
  - 0.25 tsp salt
  - 70 g cheddar, grated
  - 5 g coriander, chopped
steps:
  - text: Heat the oil in a frying pan over a medium-high heat. Fry the tortillas for 3 minutes, until crisp.
    uses: [vegetable-oil, corn-tortilla]
    timer: { minutes: 3, label: Tortillas }
  - text: Add the spring onions, jalapeño and tomato and fry for 2 minutes, until softened.
    uses: [spring-onion, jalapeno, tomato]
    timer: { minutes: 2, label: Vegetables }
  - text: Turn the heat to low. Add the eggs and salt and stir for 2 minutes, until softly set.
    uses: [egg, salt]
    timer: { minutes: 2, label: Eggs }
  - text: Fold in the Cheddar, let it melt off the heat and scatter with the coriander.
    uses: [cheddar, coriander]
