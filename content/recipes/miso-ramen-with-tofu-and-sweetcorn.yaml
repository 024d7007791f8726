title: Miso ramen with tofu and sweetcorn
description: Springy noodles in a creamy miso broth, piled with golden tofu, pak choi and sweetcorn.
tags: [lunch, dinner, japanese, soup, autumn, winter]
minutes: 25
servings: 2
published: 2026-04-26
ingredients:
  - 1 tbsp sesame-oil
  - 200 g firm-tofu, sliced
  - 2 clove garlic, grated
  - 15 g ginger, grated
  - 2 spring-onion, sliced
  - 500 ml water
  - 250 ml fortified-soy-drink, unsweetened
  - 2 tbsp miso
  - 130 g ramen-noodles
  - 200 g pak-choi, quartered
  - 100 g sweetcorn
steps:
  - text: Heat half the sesame oil in a non-stick pan over a medium-high heat. Fry the tofu for 6 minutes, turning once, until golden.
    uses: [sesame-oil, firm-tofu]
    timer: { minutes: 6, label: Tofu }
  - text: Warm the remaining sesame oil in a saucepan over a medium heat and fry the garlic, ginger and half the spring onions for 1 minute. Add the water and simmer for 5 minutes.
    uses: [sesame-oil, garlic, ginger, spring-onion, water]
    timer: { minutes: 5, label: Broth }
  - text: Turn the heat to low. Whisk in the soya drink and miso and heat until steaming, without letting it boil.
    uses: [fortified-soy-drink, miso]
  - text: Boil the noodles in plenty of water for 4 minutes, until just tender, adding the pak choi and sweetcorn after the first minute. Drain.
    uses: [ramen-noodles, pak-choi, sweetcorn]
    timer: { minutes: 4, label: Noodles }
  - text: Divide the noodles and vegetables between bowls, ladle over the broth and top with the tofu and remaining spring onions.
    uses: [spring-onion]
