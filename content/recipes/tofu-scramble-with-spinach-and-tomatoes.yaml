title: Tofu scramble with spinach and tomatoes
description: Soft golden curds of tofu on toast, savoury enough to keep you going until lunch.
tags: [breakfast, american, spring, summer, autumn, winter]
minutes: 15
servings: 2
published: 2026-03-07
ingredients:
  - 1 tbsp olive-oil
  - 150 g cherry-tomato, halved
  - 300 g firm-tofu, drained
  - 0.5 tsp ground-turmeric
  - 0.5 tsp garlic-powder
  - 0.25 tsp salt
  - 60 ml fortified-soy-drink, unsweetened
  - 2 tbsp nutritional-yeast
  - 80 g baby-spinach
  - 2 slice wholemeal-bread
  - 5 g chives, snipped
steps:
  - text: Heat the oil in a frying pan over a medium-high heat. Fry the tomatoes for 2 minutes, until they start to slump.
    uses: [olive-oil, cherry-tomato]
    timer: { minutes: 2, label: Tomatoes }
  - text: Crumble in the tofu. Add the turmeric, garlic powder and salt and fry for 4 minutes, stirring, until hot and evenly yellow.
    uses: [firm-tofu, ground-turmeric, garlic-powder, salt]
    timer: { minutes: 4, label: Tofu }
  - text: Stir in the soya drink, nutritional yeast and spinach. Cook for 2 minutes, until creamy and wilted.
    uses: [fortified-soy-drink, nutritional-yeast, baby-spinach]
    timer: { minutes: 2, label: Spinach }
  - text: Toast the bread, pile the scramble on top and scatter with the chives.
    uses: [wholemeal-bread, chives]
