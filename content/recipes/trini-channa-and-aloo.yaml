title: Trini channa and aloo
description: Trinidad's chickpea and potato curry, thick enough to pick up with roti.
tags: [lunch, dinner, caribbean, spring, summer, autumn, winter, one-pot, budget]
minutes: 30
servings: 2
published: 2026-06-30
ingredients:
  - 1.5 tbsp vegetable-oil
  - 4 spring-onion, sliced
  - 4 clove garlic, crushed
  - 4 tsp curry-powder
  - 1 tsp ground-cumin
  - 300 g floury-potato, cut into 2 cm cubes
  - 1 can chickpea, drained and rinsed
  - 380 ml water, hot
  - 0.25 tsp salt
  - 1 scotch-bonnet, left whole
  - 15 g coriander, chopped
  - 2 chapati
steps:
  - text: Heat the oil in a saucepan over a medium heat. Fry the spring onions, garlic, curry powder and cumin for 2 minutes, until dark and fragrant.
    uses: [vegetable-oil, spring-onion, garlic, curry-powder, ground-cumin]
    timer: { minutes: 2, label: Spices }
  - text: Stir in the potatoes, then the chickpeas, water, salt and whole Scotch bonnet. Cover and simmer for 18 minutes, until the potatoes are very soft.
    uses: [floury-potato, chickpea, water, salt, scotch-bonnet]
    timer: { minutes: 18, label: Curry }
  - text: Discard the Scotch bonnet and crush a few potatoes to thicken the sauce. Add the coriander. Warm the chapatis and serve alongside.
    uses: [coriander, chapati]
