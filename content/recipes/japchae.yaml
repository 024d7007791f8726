title: Japchae
description: Bouncy sweet potato noodles tossed with tofu and colourful vegetables in sweet soy and sesame.
tags: [lunch, dinner, korean, lunchbox, spring, summer, autumn, winter]
minutes: 30
servings: 2
published: 2026-04-02
ingredients:
  - 150 g sweet-potato-noodles
  - 150 g spinach
  - 2 tbsp tamari
  - 1.5 tbsp brown-sugar
  - 1 tbsp sesame-oil
  - 2 clove garlic, grated
  - 1 tbsp vegetable-oil
  - 160 g firm-tofu, cut into thin strips
  - 1 onion, sliced
  - 1 carrot, in matchsticks
  - 0.5 red-pepper, sliced
  - 150 g shiitake-mushroom, sliced
  - 1 tbsp sesame-seeds
steps:
  - text: Boil the noodles for 7 minutes, until clear and chewy, adding the spinach for the last 30 seconds. Rinse, drain well and snip a few times.
    uses: [sweet-potato-noodles, spinach]
    timer: { minutes: 7, label: Noodles }
  - text: Mix the tamari, sugar, sesame oil and garlic.
    uses: [tamari, brown-sugar, sesame-oil, garlic]
  - text: Heat the vegetable oil in a wok over a high heat. Stir-fry the tofu, onion, carrot, red pepper and mushrooms for 6 minutes, until the vegetables are just tender.
    uses: [vegetable-oil, onion, carrot, red-pepper, shiitake-mushroom, firm-tofu]
    timer: { minutes: 6, label: Vegetables }
  - text: Add the noodles, spinach and sauce and toss over a medium heat for 2 minutes, until absorbed. Sprinkle with the sesame seeds.
    uses: [sesame-seeds]
