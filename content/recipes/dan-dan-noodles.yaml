title: Dan dan noodles
description: Noodles on a hidden pool of sesame, chilli and vinegar, topped with crisp soya mince. Stir hard before eating.
tags: [lunch, dinner, chinese, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-01-20
ingredients:
  - 2 tbsp chinese-sesame-paste
  - 1 tbsp chilli-oil
  - 1 tbsp soy-sauce
  - 1 tbsp black-vinegar
  - 0.5 tsp sichuan-pepper, ground
  - 1 clove garlic, grated
  - 100 ml water, hot
  - 0.5 tbsp vegetable-oil
  - 160 g soya-mince
  - 0.5 tsp five-spice
  - 140 g wheat-noodles
  - 200 g pak-choi, quartered
  - 2 spring-onion, sliced
steps:
  - text: Whisk the sesame paste, chilli oil, soy sauce, vinegar, Sichuan pepper and garlic with the hot water. Divide between bowls.
    uses: [chinese-sesame-paste, chilli-oil, soy-sauce, black-vinegar, sichuan-pepper, garlic, water]
  - text: Heat the vegetable oil in a frying pan over a medium-high heat. Fry the soya mince with the five-spice for 6 minutes, until browned and crisp at the edges.
    uses: [vegetable-oil, soya-mince, five-spice]
    timer: { minutes: 6, label: Mince }
  - text: Meanwhile, boil the noodles for 4 minutes, until tender, adding the pak choi halfway through. Drain.
    uses: [wheat-noodles, pak-choi]
    timer: { minutes: 4, label: Noodles }
  - text: Heap the noodles and greens on the sauce and top with the mince and spring onions.
    uses: [spring-onion]
