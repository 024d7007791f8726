title: Mee goreng mamak
description: Malaysian hawker noodles, red with tomato and chilli, fried with tofu, greens and beansprouts.
tags: [lunch, dinner, malaysian, spring, summer, autumn, winter]
minutes: 25
servings: 2
published: 2026-07-17
ingredients:
  - 130 g wheat-noodles
  - 1.5 tbsp kecap-manis
  - 2 tbsp ketchup
  - 1 tbsp sambal-oelek
  - 1 tsp curry-powder
  - 1.5 tbsp vegetable-oil
  - 240 g firm-tofu, diced
  - 3 clove garlic, chopped
  - 200 g choi-sum, cut into short lengths
  - 1 tomato, in wedges
  - 120 g beansprouts
  - 0.5 lime, in wedges
steps:
  - text: Boil the noodles for 3 minutes, until barely tender, then rinse and drain. Mix the kecap manis, ketchup, sambal oelek and curry powder.
    uses: [wheat-noodles, kecap-manis, ketchup, sambal-oelek, curry-powder]
    timer: { minutes: 3, label: Noodles }
  - text: Heat the oil in a wok over a high heat and fry the tofu for 5 minutes, until golden.
    uses: [vegetable-oil, firm-tofu]
    timer: { minutes: 5, label: Tofu }
  - text: Add the garlic, choi sum and tomato and stir-fry for 2 minutes, until the leaves wilt.
    uses: [garlic, choi-sum, tomato]
  - text: Add the noodles, sauce and beansprouts and toss for 3 minutes, until steaming hot and catching slightly. Serve with the lime.
    uses: [beansprouts, lime]
    timer: { minutes: 3, label: Frying }
