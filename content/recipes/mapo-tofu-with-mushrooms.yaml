title: Mapo tofu with mushrooms
description: Trembling cubes of tofu in a red, tingling Sichuan sauce, with finely chopped mushrooms for depth.
tags: [lunch, dinner, chinese, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-12-10
ingredients:
  - 140 g jasmine-rice, rinsed
  - 2 tbsp vegetable-oil
  - 150 g chestnut-mushroom, finely chopped
  - 1.5 tbsp doubanjiang
  - 2 clove garlic, chopped
  - 10 g ginger, chopped
  - 200 ml water
  - 400 g silken-tofu, the firm kind, cut into 2 cm cubes
  - 0.5 tbsp cornflour
  - 0.5 tsp sichuan-pepper, ground
  - 2 spring-onion, sliced
steps:
  - text: Boil the rice in plenty of water for 10 minutes, until tender. Drain and keep it covered.
    uses: [jasmine-rice]
    timer: { minutes: 10, label: Rice }
  - text: Meanwhile, heat the oil in a wok over a high heat and fry the mushrooms for 4 minutes, until browned. Lower the heat, add the chilli bean paste, garlic and ginger and stir for 1 minute, until the oil turns red.
    uses: [vegetable-oil, chestnut-mushroom, doubanjiang, garlic, ginger]
    timer: { minutes: 4, label: Mushrooms }
  - text: Pour in most of the water, slide in the tofu and simmer for 4 minutes, nudging it gently so that it stays whole.
    uses: [water, silken-tofu]
    timer: { minutes: 4, label: Tofu }
  - text: Mix the cornflour with the remaining water, stir it in and bubble for 1 minute, until the sauce clings.
    uses: [cornflour, water]
  - text: Sprinkle with the Sichuan pepper and spring onions and spoon over the rice.
    uses: [sichuan-pepper, spring-onion]
