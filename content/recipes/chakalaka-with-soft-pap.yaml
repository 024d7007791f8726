title: Chakalaka with soft pap
description: A curried relish of peppers, carrot and beans, spooned over maize porridge.
tags: [lunch, dinner, south-african, spring, summer, autumn, winter, budget]
minutes: 30
servings: 2
published: 2026-12-14
ingredients:
  - 2 tbsp vegetable-oil
  - 1 onion, chopped
  - 1 green-pepper, diced
  - 2 carrot, grated
  - 3 tsp curry-powder
  - 10 g ginger, grated
  - 1 green-chilli, sliced
  - 1 can tinned-tomatoes
  - 1 can haricot-beans, drained and rinsed
  - 0.25 tsp salt
  - 120 g cornmeal, fine
  - 520 ml water, cold
steps:
  - text: Heat the oil in a frying pan over a medium heat. Fry the onion, green pepper and carrots for 7 minutes, until soft.
    uses: [vegetable-oil, onion, green-pepper, carrot]
    timer: { minutes: 7, label: Vegetables }
  - text: Stir in the curry powder, ginger and chilli. Add the tomatoes, beans and half the salt and simmer for 14 minutes, until thick.
    uses: [curry-powder, ginger, green-chilli, tinned-tomatoes, haricot-beans, salt]
    timer: { minutes: 14, label: Relish }
  - text: Meanwhile, whisk the cornmeal and remaining salt into the cold water. Bring to the boil, stirring, then cover and cook on low for 12 minutes, beating often, until smooth. Serve with the relish.
    uses: [cornmeal, salt, water]
    timer: { minutes: 12, label: Pap }
