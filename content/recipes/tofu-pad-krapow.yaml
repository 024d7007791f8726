title: Tofu pad krapow
description: Crumbled tofu fried hard with a lot of garlic and chilli, then buried in Thai basil.
tags: [lunch, dinner, thai, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-03-17
ingredients:
  - 120 g jasmine-rice, rinsed
  - 5 clove garlic
  - 3 birds-eye-chilli
  - 1.5 tbsp vegetable-oil
  - 320 g firm-tofu, crumbled
  - 120 g green-beans, in 1 cm pieces
  - 1.5 tbsp vegan-oyster-sauce
  - 1 tbsp soy-sauce
  - 1 tsp sugar
  - 45 ml water
  - 25 g thai-basil, leaves picked
steps:
  - text: Boil the rice in plenty of water for 10 minutes, until tender, then drain. Pound the garlic and chillies to a rough paste.
    uses: [jasmine-rice, garlic, birds-eye-chilli]
    timer: { minutes: 10, label: Rice }
  - text: Meanwhile, heat the oil in a wok over a high heat and fry the tofu for 6 minutes, until golden and chewy.
    uses: [vegetable-oil, firm-tofu]
    timer: { minutes: 6, label: Tofu }
  - text: Add the garlic paste and green beans and stir-fry for 3 minutes, until the beans are just tender.
    uses: [green-beans]
    timer: { minutes: 3, label: Beans }
  - text: Add the stir-fry sauce, soy sauce, sugar and water and toss for 1 minute. Off the heat, fold in the Thai basil until wilted. Serve over the rice.
    uses: [vegan-oyster-sauce, soy-sauce, sugar, water, thai-basil]
