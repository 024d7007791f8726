title: Breakfast miso soup with rice
description: "A quiet Japanese start to the day: miso broth with silken tofu and wakame, and hot sesame rice."
tags: [breakfast, japanese, soup, spring, summer, autumn, winter]
minutes: 15
servings: 2
published: 2026-08-15
ingredients:
  - 500 ml kombu-dashi
  - 3 g dried-wakame
  - 100 g edamame
  - 250 g silken-tofu, cubed
  - 2 tbsp white-miso
  - 250 g cooked-rice, from a pouch
  - 1 tbsp sesame-seeds
  - 1 spring-onion, thinly sliced
steps:
  - text: Bring the dashi to a simmer over a medium heat. Add the wakame and edamame and cook for 4 minutes, until the beans are tender.
    uses: [kombu-dashi, dried-wakame, edamame]
    timer: { minutes: 4, label: Broth }
  - text: Slide in the tofu and warm for 1 minute. Take off the heat, loosen the miso in a ladle of broth and stir it in.
    uses: [silken-tofu, white-miso]
  - text: Meanwhile, microwave the rice for 2 minutes, until steaming hot. Divide between small bowls and sprinkle with the sesame seeds.
    uses: [cooked-rice, sesame-seeds]
  - text: Top the soup with the spring onion and serve with the rice.
    uses: [spring-onion]
