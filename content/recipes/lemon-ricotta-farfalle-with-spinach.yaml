title: Lemon ricotta farfalle with spinach
description: Ricotta, lemon and a ladle of pasta water make a creamy sauce that needs no cooking.
tags: [lunch, dinner, italian, spring, pasta]
minutes: 20
servings: 2
published: 2026-04-17
ingredients:
  - 160 g farfalle
  - 200 g spinach
  - 200 g ricotta
  - 40 g vegetarian-hard-cheese, grated
  - 1 lemon
  - 1 clove garlic, finely grated
  - 0.25 tsp salt
  - 0.5 tsp black-pepper
steps:
  - text: Boil the farfalle for 11 minutes, until just tender, pushing in the spinach for the last 30 seconds.
    uses: [farfalle, spinach]
    timer: { minutes: 11, label: Farfalle }
  - text: Meanwhile, beat the ricotta with the hard cheese, garlic, salt, the zest of the lemon and half its juice.
    uses: [ricotta, vegetarian-hard-cheese, garlic, salt, lemon]
  - text: Save a cup of cooking water and drain. Toss the pasta with the ricotta and enough of the water to make a silky sauce. Finish with the pepper.
    uses: [black-pepper]
