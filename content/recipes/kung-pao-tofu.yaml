title: Kung pao tofu
description: Crisp tofu, scorched chillies and peanuts in a glossy sweet and sour Sichuan sauce.
tags: [lunch, dinner, chinese, spring, summer, autumn, winter]
minutes: 25
servings: 2
published: 2026-09-05
ingredients:
  - 100 g jasmine-rice, rinsed
  - 280 g firm-tofu, in 2 cm cubes
  - 1.5 tbsp cornflour
  - 1.5 tbsp soy-sauce
  - 1.5 tbsp black-vinegar
  - 3 tsp sugar
  - 60 ml water
  - 1.5 tbsp vegetable-oil
  - 6 dried-chilli, halved and deseeded
  - 1 tsp sichuan-pepper
  - 2 stalk celery, diced
  - 4 spring-onion, in short lengths
  - 2 clove garlic, sliced
  - 25 g roasted-peanuts
steps:
  - text: Boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [jasmine-rice]
    timer: { minutes: 10, label: Rice }
  - text: Meanwhile, toss the tofu in two thirds of the cornflour. Mix the rest with the soy sauce, vinegar, sugar and water.
    uses: [firm-tofu, cornflour, soy-sauce, black-vinegar, sugar, water]
  - text: Heat the oil in a non-stick wok over a medium-high heat and fry the tofu for 7 minutes, until crisp. Push it aside.
    uses: [vegetable-oil]
    timer: { minutes: 7, label: Tofu }
  - text: Add the chillies and Sichuan peppercorns for 20 seconds, until darkening, then the celery, spring onions and garlic for 2 minutes.
    uses: [dried-chilli, sichuan-pepper, celery, spring-onion, garlic]
  - text: Stir the sauce, pour it in and toss for 1 minute, until glossy. Add the peanuts and serve with the rice.
    uses: [roasted-peanuts]
