title: Maghmour with vermicelli rice
description: Roast aubergine and chickpeas in minted tomato sauce, with nutty toasted-noodle rice.
tags: [dinner, lebanese, summer, autumn, batch]
minutes: 50
servings: 4
published: 2026-01-26
ingredients:
  - 2 aubergine, cut into chunks
  - 6 tbsp olive-oil
  - 1 onion, sliced
  - 5 clove garlic, sliced
  - 2 can tinned-tomatoes
  - 2 can chickpea, drained and rinsed
  - 2 tsp dried-mint
  - 0.5 tsp salt
  - 40 g wheat-vermicelli, broken
  - 200 g long-grain-rice, rinsed
  - 460 ml water
steps:
  - text: Heat the oven to 220°C (200°C fan). Toss the aubergines with half the oil and roast for 25 minutes, until browned.
    uses: [aubergine, olive-oil]
    timer: { minutes: 25, label: Aubergine }
  - text: Meanwhile, soften the onion in half the remaining oil over a medium heat for 5 minutes. Add the garlic, tomatoes, chickpeas, mint and half the salt. Cover and simmer for 12 minutes.
    uses: [onion, olive-oil, garlic, tinned-tomatoes, chickpea, dried-mint, salt]
    timer: { minutes: 12, label: Sauce }
  - text: Fry the vermicelli in the last of the oil over a medium heat for 2 minutes, until nut brown. Add the rice, water and remaining salt. Cover and cook on low for 14 minutes, until absorbed.
    uses: [wheat-vermicelli, olive-oil, long-grain-rice, water, salt]
    timer: { minutes: 14, label: Rice }
  - text: While the rice cooks, fold the aubergines into the sauce and simmer gently for 8 minutes, until thick. Serve over the rice.
    timer: { minutes: 8, label: Stew }
