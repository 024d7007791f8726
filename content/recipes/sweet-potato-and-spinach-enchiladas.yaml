title: Sweet potato and spinach enchiladas
description: Rolled tortillas with a soft, mildly spiced filling, baked under tomato sauce and cheese.
tags: [dinner, mexican, autumn, winter, family]
minutes: 50
servings: 4
published: 2026-08-08
ingredients:
  - 600 g sweet-potato, peeled and diced
  - 150 g baby-spinach
  - 3 clove garlic, crushed
  - 2 tsp ground-cumin
  - 2 tsp mild-chilli-powder
  - 2 tbsp vegetable-oil
  - 600 g passata
  - 0.5 tsp salt
  - 2 can black-beans, drained and rinsed
  - 12 corn-tortilla
  - 140 g cheddar, grated
  - 10 g coriander
steps:
  - text: Heat the oven to 200°C (180°C fan). Boil the sweet potato for 9 minutes, until tender. Stir in the spinach to wilt, then drain well.
    uses: [sweet-potato, baby-spinach]
    timer: { minutes: 9, label: Sweet potato }
  - text: Meanwhile, fry the garlic, cumin and chilli powder in the oil over a medium heat for 1 minute. Add the passata and salt and simmer for 5 minutes.
    uses: [garlic, ground-cumin, mild-chilli-powder, vegetable-oil, passata, salt]
    timer: { minutes: 5, label: Sauce }
  - text: Crush the sweet potato with the beans and a quarter of the sauce. Warm the tortillas until pliable, roll them around the filling and pack into a baking dish.
    uses: [black-beans, corn-tortilla]
  - text: Cover with the remaining sauce and the Cheddar. Bake for 20 minutes, until bubbling, then scatter with the coriander.
    uses: [cheddar, coriander]
    timer: { minutes: 20, label: Bake }
