title: Sweetcorn and jalapeño quesadillas
description: Crisp tortillas oozing with cheese, charred corn, pinto beans and fresh green heat.
tags: [lunch, dinner, mexican, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-06-26
ingredients:
  - 0.5 tbsp vegetable-oil
  - 140 g sweetcorn
  - 1 jalapeno, thinly sliced
  - 2 spring-onion, sliced
  - 0.5 can pinto-beans, drained and rinsed
  - 90 g cheddar, grated
  - 10 g coriander, chopped
  - 2 flour-tortilla, large
  - 50 g salsa
steps:
  - text: Heat the oil in a large frying pan over a high heat. Fry the sweetcorn, jalapeño and spring onions for 4 minutes, until lightly charred.
    uses: [vegetable-oil, sweetcorn, jalapeno, spring-onion]
    timer: { minutes: 4, label: Sweetcorn }
  - text: Roughly mash the beans in a bowl. Mix in the fried vegetables, Cheddar and coriander.
    uses: [pinto-beans, cheddar, coriander]
  - text: Spread the filling over half of each tortilla, fold and press flat.
    uses: [flour-tortilla]
  - text: Wipe the pan and cook the quesadillas over a medium heat for 3 minutes a side, until crisp and melted inside. Cut into wedges and serve with the salsa.
    uses: [salsa]
    timer: { minutes: 3, label: Each side }
