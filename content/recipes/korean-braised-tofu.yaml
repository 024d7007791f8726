title: Korean braised tofu with sesame kale
description: "Dubu jorim: golden slabs of tofu braised in soy, garlic and chilli flakes, with rice and greens."
tags: [lunch, dinner, korean, autumn, winter]
minutes: 25
servings: 2
published: 2027-01-05
ingredients:
  - 110 g sushi-rice, rinsed
  - 1 tbsp vegetable-oil
  - 350 g firm-tofu, in 1 cm slabs
  - 2 tbsp soy-sauce
  - 3 tsp gochugaru
  - 2 tsp sugar
  - 2 clove garlic, grated
  - 2 spring-onion, sliced
  - 120 ml water
  - 150 g kale, shredded
  - 0.5 tbsp sesame-oil
steps:
  - text: Boil the rice in plenty of water for 13 minutes, until tender, then drain.
    uses: [sushi-rice]
    timer: { minutes: 13, label: Rice }
  - text: Meanwhile, heat the vegetable oil in a non-stick pan over a medium-high heat. Fry the tofu for 6 minutes, turning once, until golden.
    uses: [vegetable-oil, firm-tofu]
    timer: { minutes: 6, label: Tofu }
  - text: Mix the soy sauce, gochugaru, sugar, garlic, spring onions and water. Pour over and simmer for 5 minutes, basting, until nearly all absorbed.
    uses: [soy-sauce, gochugaru, sugar, garlic, spring-onion, water]
    timer: { minutes: 5, label: Braising }
  - text: Boil the kale for 3 minutes, until tender. Drain, toss with the sesame oil and serve with the tofu and rice.
    uses: [kale, sesame-oil]
    timer: { minutes: 3, label: Kale }
