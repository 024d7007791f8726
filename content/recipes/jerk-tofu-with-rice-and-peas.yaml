title: Jerk tofu with rice and peas
description: Charred, peppery tofu with coconut rice and kidney beans, cooled by fresh mango.
tags: [lunch, dinner, caribbean, spring, summer, autumn, winter]
minutes: 30
servings: 2
published: 2026-11-12
ingredients:
  - 100 g long-grain-rice, rinsed
  - 0.5 can kidney-beans, drained and rinsed
  - 100 ml light-coconut-milk
  - 140 ml water
  - 2 g thyme
  - 2 spring-onion, sliced
  - 2 tbsp jerk-paste
  - 0.5 tbsp vegetable-oil
  - 1 lime
  - 300 g firm-tofu, patted dry and thickly sliced
  - 0.5 mango, diced
steps:
  - text: Put the rice, beans, coconut milk, water, thyme and half the spring onions in a saucepan. Bring to the boil, cover and cook over a low heat for 15 minutes, until absorbed.
    uses: [long-grain-rice, kidney-beans, light-coconut-milk, water, thyme, spring-onion]
    timer: { minutes: 15, label: Rice }
  - text: Meanwhile, mix the jerk paste with the oil and half the juice of the lime. Rub it all over the tofu.
    uses: [jerk-paste, vegetable-oil, lime, firm-tofu]
  - text: Fry the tofu in a non-stick pan over a medium-high heat for 4 minutes a side, until dark at the edges. Let the rice rest off the heat, still covered.
    timer: { minutes: 4, label: Each side }
  - text: Toss the mango with the remaining lime juice and spring onions. Fluff the rice and serve with the tofu and mango.
    uses: [mango, lime, spring-onion]
