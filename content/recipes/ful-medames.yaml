title: Ful medames
description: Egypt's everyday breakfast of warm crushed fava beans with cumin, lemon and plenty of olive oil.
tags: [breakfast, lunch, egyptian, spring, summer, autumn, winter, budget]
minutes: 15
servings: 2
published: 2026-10-21
ingredients:
  - 1.5 can tinned-fava-beans, drained
  - 120 ml water
  - 2 clove garlic, crushed
  - 1 tsp ground-cumin
  - 0.25 tsp salt
  - 1 tomato, diced
  - 0.5 red-onion, finely chopped
  - 10 g parsley, chopped
  - 0.5 lemon
  - 2 wholemeal-pitta
  - 2 tbsp extra-virgin-olive-oil
steps:
  - text: Put the beans, water, garlic, cumin and salt in a saucepan. Simmer over a medium heat for 7 minutes, until the beans are very soft.
    uses: [tinned-fava-beans, water, garlic, ground-cumin, salt]
    timer: { minutes: 7, label: Beans }
  - text: Meanwhile, mix the tomato, onion and parsley in a bowl.
    uses: [tomato, red-onion, parsley]
  - text: Off the heat, crush about half the beans with a fork and squeeze in the lemon.
    uses: [lemon]
  - text: Toast the pittas. Spoon the ful into bowls, pile the salad on top and pour over the oil.
    uses: [wholemeal-pitta, extra-virgin-olive-oil]
