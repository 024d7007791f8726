title: Bibimbap
description: Rice under a wheel of sesame-dressed vegetables and a fried egg, all stirred together with gochujang.
tags: [lunch, dinner, korean, bowl, spring, summer, autumn, winter]
minutes: 35
servings: 2
published: 2026-06-30
ingredients:
  - 130 g sushi-rice, rinsed
  - 120 g beansprouts
  - 200 g spinach
  - 1 tbsp sesame-oil
  - 1 clove garlic, grated
  - 1 tbsp vegetable-oil
  - 1 carrot, in matchsticks
  - 120 g shiitake-mushroom, sliced
  - 0.5 tbsp soy-sauce
  - 2 egg
  - 2 tbsp gochujang
  - 1 tbsp rice-vinegar
  - 0.5 tbsp sesame-seeds
steps:
  - text: Boil the rice in plenty of water for 13 minutes, until tender. Drain and cover.
    uses: [sushi-rice]
    timer: { minutes: 13, label: Rice }
  - text: Meanwhile, boil the beansprouts for 2 minutes and scoop out, then wilt the spinach in the same water and squeeze dry. Dress both with the garlic and half the sesame oil.
    uses: [beansprouts, spinach, garlic, sesame-oil]
  - text: Heat half the vegetable oil over a high heat. Fry the carrot for 2 minutes and lift out, then the mushrooms for 4 minutes, until browned, adding the soy sauce at the end.
    uses: [vegetable-oil, carrot, shiitake-mushroom, soy-sauce]
    timer: { minutes: 4, label: Mushrooms }
  - text: Fry the eggs in the remaining vegetable oil over a medium heat for 3 minutes, until the whites are set.
    uses: [egg, vegetable-oil]
    timer: { minutes: 3, label: Eggs }
  - text: Mix the gochujang, vinegar and remaining sesame oil. Arrange the vegetables on the rice and top with the eggs, sauce and sesame seeds.
    uses: [gochujang, rice-vinegar, sesame-oil, sesame-seeds]
