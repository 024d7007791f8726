title: Charred leeks and butter beans with romesco
description: Inspired by Catalonia's spring onion feasts, with a brick-red sauce of almonds and roasted peppers.
tags: [lunch, dinner, spanish, winter, spring]
minutes: 25
servings: 2
published: 2026-04-11
ingredients:
  - 3 leek, halved lengthways and cut into lengths
  - 2 tbsp olive-oil
  - 35 g blanched-almonds
  - 120 g roasted-red-peppers, drained
  - 1 clove garlic
  - 1 tsp smoked-paprika
  - 1 tbsp sherry-vinegar
  - 0.25 tsp salt
  - 1 can butter-beans, drained and rinsed
  - 2 slice crusty-bread
steps:
  - text: Boil the leeks for 3 minutes, then drain and pat dry. Meanwhile, toast the almonds in a large dry frying pan over a medium heat for the same time, until golden.
    uses: [leek, blanched-almonds]
    timer: { minutes: 3, label: Leeks }
  - text: Blend the almonds with the peppers, garlic, paprika, vinegar, salt and half the oil to a coarse sauce.
    uses: [roasted-red-peppers, garlic, smoked-paprika, sherry-vinegar, olive-oil, salt]
  - text: Fry the leeks in the remaining oil over a high heat for 3 minutes a side, until charred. Add the beans and toss for 2 minutes, until hot.
    uses: [olive-oil, butter-beans]
    timer: { minutes: 3, label: Each side }
  - text: Spread the romesco on plates, pile the leeks and beans on top and serve with the bread.
    uses: [crusty-bread]
