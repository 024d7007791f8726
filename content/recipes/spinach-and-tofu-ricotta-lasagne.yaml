title: Spinach and tofu ricotta lasagne
description: Layers of tomato and lemony whipped tofu with spinach, under a creamy top that browns in the oven.
tags: [dinner, italian, spring, autumn, pasta, family, batch]
minutes: 85
servings: 4
published: 2026-11-20
ingredients:
  - 2 tbsp olive-oil
  - 1 onion, chopped
  - 4 clove garlic, chopped
  - 800 g passata
  - 1 tsp salt
  - 400 g spinach
  - 450 g firm-tofu
  - 4 tbsp nutritional-yeast
  - 1 lemon
  - 0.25 tsp nutmeg
  - 300 ml fortified-soy-drink, unsweetened
  - 240 g egg-free-lasagne-sheets
  - 10 g basil
steps:
  - text: Heat the oven to 200°C (180°C fan). Soften the onion and garlic in half the oil over a medium heat for 5 minutes. Add the passata and half the salt and bring to a simmer.
    uses: [onion, garlic, olive-oil, passata, salt]
    timer: { minutes: 5, label: Onion }
  - text: Wilt the spinach in a colander with boiling water. Cool under the tap, squeeze dry and chop.
    uses: [spinach]
  - text: Blend the tofu, nutritional yeast, nutmeg, the juice of the lemon, half the soya drink and the remaining oil and salt until smooth.
    uses: [firm-tofu, nutritional-yeast, nutmeg, lemon, fortified-soy-drink, olive-oil, salt]
  - text: Mix two thirds of the tofu with the spinach. Thin the rest with the remaining soya drink for the top.
    uses: [fortified-soy-drink]
  - text: Layer tomato sauce, lasagne sheets and spinach filling in a baking dish, ending with pasta, a little sauce and the thinned tofu.
    uses: [egg-free-lasagne-sheets]
  - text: Cover with foil and bake for 40 minutes, uncovering halfway, until browned and a knife slides through.
    timer: { minutes: 40, label: Lasagne }
  - text: Rest for 10 minutes, then scatter with the basil.
    uses: [basil]
    timer: { minutes: 10, label: Rest }
