title: Sweet and sour cauliflower
description: Crisp roasted cauliflower tossed in a bright takeaway-style sauce with pineapple and peppers.
tags: [lunch, dinner, chinese, family, winter, spring]
minutes: 40
servings: 4
published: 2026-07-28
ingredients:
  - 800 g cauliflower, in florets
  - 5 tbsp cornflour
  - 3 tbsp vegetable-oil
  - 260 g long-grain-rice, rinsed
  - 5 tbsp ketchup
  - 4 tbsp rice-vinegar
  - 2 tbsp tamari
  - 2 tbsp brown-sugar
  - 180 ml water
  - 1 green-pepper, in chunks
  - 1 red-pepper, in chunks
  - 260 g tinned-pineapple, drained chunks
  - 200 g edamame
steps:
  - text: Heat the oven to 230°C (210°C fan). Toss the cauliflower in two thirds of the oil, then in four fifths of the cornflour. Roast on a lined tray for 25 minutes, turning once, until crisp.
    uses: [cauliflower, vegetable-oil, cornflour]
    timer: { minutes: 25, label: Cauliflower }
  - text: Near the end, boil the rice in plenty of water for 12 minutes, until tender, adding the edamame for the last 4 minutes. Drain.
    uses: [long-grain-rice, edamame]
    timer: { minutes: 12, label: Rice }
  - text: Mix the ketchup, vinegar, tamari, sugar, water and remaining cornflour.
    uses: [ketchup, rice-vinegar, tamari, brown-sugar, water, cornflour]
  - text: Stir-fry the green pepper and red pepper in the remaining oil over a high heat for 3 minutes. Add the pineapple and sauce and bubble for 2 minutes, until thick.
    uses: [green-pepper, red-pepper, vegetable-oil, tinned-pineapple]
    timer: { minutes: 3, label: Peppers }
  - text: Toss in the cauliflower and serve straight away with the rice.
