title: Tofu and pinto breakfast burritos
description: Chipotle-spiced tofu, beans and avocado wrapped tight and toasted.
tags: [breakfast, lunch, mexican, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2027-01-01
ingredients:
  - 0.5 tbsp vegetable-oil
  - 250 g firm-tofu, drained
  - 0.25 tsp ground-turmeric
  - 0.25 tsp salt
  - 0.5 can pinto-beans, drained and rinsed
  - 1 tomato, diced
  - 1 tbsp chipotle-paste
  - 2 wholemeal-tortilla, large
  - 0.5 avocado, diced
  - 10 g coriander, chopped
steps:
  - text: Heat the oil in a frying pan over a medium-high heat. Crumble in the tofu, add the turmeric and salt and fry for 5 minutes, until lightly browned.
    uses: [vegetable-oil, firm-tofu, ground-turmeric, salt]
    timer: { minutes: 5, label: Tofu }
  - text: Stir in the beans, tomato and chipotle paste. Cook for 3 minutes, until hot and juicy.
    uses: [pinto-beans, tomato, chipotle-paste]
    timer: { minutes: 3, label: Beans }
  - text: Spoon the filling along the tortillas and add the avocado and coriander. Fold in the sides and roll up.
    uses: [wholemeal-tortilla, avocado, coriander]
  - text: Wipe the pan and toast the burritos over a medium heat, seam down first, for 1 minute a side, until sealed.
    uses: []
