title: Briam with cannellini beans
description: Summer vegetables baked slowly in tomato and olive oil until they melt together.
tags: [dinner, greek, summer, traybake, batch]
minutes: 80
servings: 4
published: 2026-05-12
ingredients:
  - 800 g waxy-potato, cut into 5 mm slices
  - 3 courgette, thickly sliced
  - 1 aubergine, sliced
  - 2 red-onion, cut into wedges
  - 500 g passata
  - 150 ml water
  - 6 tbsp extra-virgin-olive-oil
  - 4 clove garlic, sliced
  - 3 tsp dried-oregano
  - 1 tsp salt
  - 2 can cannellini-beans, drained and rinsed
steps:
  - text: Heat the oven to 200°C (180°C fan). Put the potatoes, courgettes, aubergine and onions in a large roasting tin.
    uses: [waxy-potato, courgette, aubergine, red-onion]
  - text: Add the passata, water, oil, garlic, oregano and salt and turn with your hands. Cover with foil and bake for 35 minutes.
    uses: [passata, water, extra-virgin-olive-oil, garlic, dried-oregano, salt]
    timer: { minutes: 35, label: Covered }
  - text: Uncover and fold in the beans. Bake for 25 minutes more, until the potatoes are soft and the top is browned. Serve warm.
    uses: [cannellini-beans]
    timer: { minutes: 25, label: Uncovered }
