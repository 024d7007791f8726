title: Sticky tempeh with green beans
description: 'Tempe orek: crisp matchsticks of tempeh glazed with sweet soy, shallots and chilli.'
tags: [lunch, dinner, indonesian, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-10-14
ingredients:
  - 100 g jasmine-rice, rinsed
  - 1.5 tbsp vegetable-oil
  - 260 g tempeh, in thin batons
  - 180 g green-beans, sliced on the slant
  - 2 shallot, sliced
  - 2 clove garlic, sliced
  - 1 red-chilli, sliced
  - 2.5 tbsp kecap-manis
  - 0.5 tbsp tamarind-paste
  - 60 ml water
steps:
  - text: Boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [jasmine-rice]
    timer: { minutes: 10, label: Rice }
  - text: Meanwhile, heat the oil in a wok over a medium-high heat and fry the tempeh for 6 minutes, until golden and crisp.
    uses: [vegetable-oil, tempeh]
    timer: { minutes: 6, label: Tempeh }
  - text: Add the green beans, shallots, garlic and chilli and stir-fry for 3 minutes, until the shallots soften.
    uses: [green-beans, shallot, garlic, red-chilli]
    timer: { minutes: 3, label: Beans }
  - text: Add the kecap manis, tamarind paste and water. Toss for 2 minutes, until reduced to a sticky glaze, and serve with the rice.
    uses: [kecap-manis, tamarind-paste, water]
