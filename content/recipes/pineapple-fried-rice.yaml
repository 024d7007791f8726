title: Pineapple fried rice with cashews
description: Golden, gently curried rice with caramelised pineapple, peas and toasted cashews.
tags: [lunch, dinner, thai, family, one-pot, spring, summer, autumn, winter]
minutes: 15
servings: 2
published: 2026-02-06
ingredients:
  - 1 tbsp vegetable-oil
  - 40 g cashew, roughly chopped
  - 200 g pineapple, diced
  - 0.5 red-pepper, diced
  - 3 spring-onion, sliced
  - 120 g frozen-peas
  - 1.5 tsp curry-powder, mild
  - 350 g cooked-rice, from a pouch
  - 1.5 tbsp tamari
  - 0.5 lime, in wedges
steps:
  - text: Heat the oil in a wok over a medium heat. Fry the cashews for 1 minute, until golden, and lift out.
    uses: [vegetable-oil, cashew]
  - text: Turn the heat to high and sear the pineapple and red pepper for 3 minutes, until browned at the edges.
    uses: [pineapple, red-pepper]
    timer: { minutes: 3, label: Pineapple }
  - text: Add the spring onions, peas and curry powder, then break in the rice. Toss for 4 minutes, until steaming hot.
    uses: [spring-onion, frozen-peas, curry-powder, cooked-rice]
    timer: { minutes: 4, label: Rice }
  - text: Stir in the tamari and cashews and serve with the lime.
    uses: [tamari, lime]
