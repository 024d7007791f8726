title: Plant-based full English
description: Sausages, golden tofu scramble, mushrooms, tomatoes and beans, with toast for mopping up.
tags: [breakfast, british, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-06-29
ingredients:
  - 2 vegan-sausage
  - 200 g firm-tofu
  - 150 g mushroom, halved
  - 2 tomato, halved
  - 1 tbsp rapeseed-oil
  - 0.25 tsp ground-turmeric
  - 0.25 tsp black-pepper
  - 0.5 can baked-beans
  - 2 slice wholemeal-bread
steps:
  - text: Heat the grill to medium-high. Put the sausages, mushrooms and tomatoes on a tray and brush with half the oil.
    uses: [vegan-sausage, mushroom, tomato, rapeseed-oil]
  - text: Grill for 12 minutes, turning once, until the sausages are browned and hot right through.
    timer: { minutes: 12, label: Grill }
  - text: Meanwhile, crumble the tofu into a frying pan with the remaining oil, the turmeric and pepper. Stir over a medium heat for 4 minutes, until hot and evenly yellow.
    uses: [firm-tofu, rapeseed-oil, ground-turmeric, black-pepper]
    timer: { minutes: 4, label: Tofu }
  - text: Warm the beans in a small pan until bubbling and toast the bread. Share everything between warm plates.
    uses: [baked-beans, wholemeal-bread]
