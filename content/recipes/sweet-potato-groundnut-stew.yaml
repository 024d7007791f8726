title: Sweet potato groundnut stew
description: Sweet potato and greens simmered in a rich, gingery peanut and tomato sauce.
tags: [lunch, dinner, west-african, autumn, winter, batch]
minutes: 40
servings: 4
published: 2026-09-23
ingredients:
  - 1 tbsp vegetable-oil
  - 1 onion, chopped
  - 3 clove garlic, crushed
  - 25 g ginger, grated
  - 1 red-chilli, sliced
  - 1 can tinned-tomatoes
  - 6 tbsp peanut-butter
  - 600 ml gluten-free-vegetable-stock
  - 600 g sweet-potato, peeled and cut into 2 cm cubes
  - 200 g long-grain-rice
  - 1 can kidney-beans, drained and rinsed
  - 150 g kale, shredded
  - 0.25 tsp salt
  - 20 g roasted-peanuts, chopped
steps:
  - text: Heat the oil in a large pan over a medium heat. Fry the onion for 5 minutes, until soft, then stir in the garlic, ginger and chilli for 1 minute.
    uses: [vegetable-oil, onion, garlic, ginger, red-chilli]
    timer: { minutes: 5, label: Onion }
  - text: Stir in the tomatoes, peanut butter and stock until smooth. Add the sweet potato, cover and simmer for 18 minutes, stirring now and then, until tender.
    uses: [tinned-tomatoes, peanut-butter, gluten-free-vegetable-stock, sweet-potato]
    timer: { minutes: 18, label: Stew }
  - text: Meanwhile, boil the rice in plenty of water for 12 minutes, until tender, then drain.
    uses: [long-grain-rice]
    timer: { minutes: 12, label: Rice }
  - text: Add the beans, kale and salt to the stew and simmer for 5 minutes, until the kale is soft.
    uses: [kidney-beans, kale, salt]
    timer: { minutes: 5, label: Kale }
  - text: Serve over the rice, scattered with the peanuts.
    uses: [roasted-peanuts]
