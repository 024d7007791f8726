title: Dill and broad bean rice with saffron tofu
description: Fragrant baghali polo beside golden slabs of tofu glazed with saffron and lemon.
tags: [lunch, dinner, persian, spring]
minutes: 30
servings: 2
published: 2026-05-17
ingredients:
  - 110 g basmati-rice, rinsed
  - 160 g broad-beans, podded
  - 0.5 tsp salt
  - 260 ml water, boiling
  - 1 pinch saffron
  - 1 clove garlic, crushed
  - 0.5 lemon
  - 1.5 tbsp olive-oil
  - 280 g firm-tofu, patted dry and thickly sliced
  - 30 g dill, finely chopped
steps:
  - text: Put the rice, broad beans, half the salt and most of the water in a saucepan. Cover and cook over a low heat for 12 minutes, until absorbed.
    uses: [basmati-rice, broad-beans, salt, water]
    timer: { minutes: 12, label: Rice }
  - text: Meanwhile, crumble the saffron into the remaining water. Add the garlic, the juice of the lemon and the remaining salt.
    uses: [saffron, water, garlic, lemon, salt]
  - text: Heat the oil in a frying pan over a medium-high heat. Fry the tofu for 4 minutes a side, until crisp. Pour in the saffron mixture and bubble to a glaze.
    uses: [olive-oil, firm-tofu]
    timer: { minutes: 4, label: Each side }
  - text: Fork the dill through the rice, cover and rest for 3 minutes. Serve with the tofu.
    uses: [dill]
    timer: { minutes: 3, label: Rest }
