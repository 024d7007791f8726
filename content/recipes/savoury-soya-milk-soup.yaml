title: Savoury soya milk soup
description: 'Xian dou jiang: hot soya milk set to a delicate curd with vinegar, with fried bread and smoked tofu on top.'
tags: [breakfast, chinese, soup, spring, summer, autumn, winter]
minutes: 15
servings: 2
published: 2026-02-18
ingredients:
  - 1 tbsp vegetable-oil
  - 0.5 baguette, cubed
  - 80 g smoked-tofu, finely diced
  - 1.5 tbsp black-vinegar
  - 0.5 tbsp soy-sauce
  - 600 ml fortified-soy-drink, unsweetened and not barista style
  - 2 spring-onion, sliced
  - 0.5 tbsp chilli-oil
steps:
  - text: Heat the vegetable oil in a frying pan over a medium heat. Fry the baguette and tofu for 5 minutes, tossing, until crisp and golden.
    uses: [vegetable-oil, baguette, smoked-tofu]
    timer: { minutes: 5, label: Bread }
  - text: Divide the vinegar and soy sauce between deep bowls.
    uses: [black-vinegar, soy-sauce]
  - text: Bring the soya drink just to the boil over a medium-high heat, then pour it straight into the bowls. Leave for 3 minutes without stirring, until softly curdled.
    uses: [fortified-soy-drink]
    timer: { minutes: 3, label: Setting }
  - text: Top with the bread, tofu, spring onions and chilli oil.
    uses: [spring-onion, chilli-oil]
