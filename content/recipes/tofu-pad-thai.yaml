title: Tofu pad thai
description: Chewy rice noodles in a sweet and sour tamarind sauce with crisp tofu, beansprouts and peanuts.
tags: [lunch, dinner, thai, spring, summer, autumn, winter]
minutes: 25
servings: 2
published: 2026-09-12
ingredients:
  - 140 g rice-noodles, flat
  - 2 tbsp tamarind-paste
  - 1.5 tbsp tamari
  - 1.5 tbsp brown-sugar
  - 45 ml water
  - 1.5 tbsp vegetable-oil
  - 200 g firm-tofu, cut into small batons
  - 2 shallot, sliced
  - 2 clove garlic, chopped
  - 150 g beansprouts
  - 3 spring-onion, cut into lengths
  - 20 g roasted-peanuts, chopped
  - 0.5 tsp chilli-flakes
  - 0.5 lime, in wedges
steps:
  - text: Cover the noodles with just-boiled water and soak for 6 minutes, until bendy but still firm. Drain and rinse. Stir together the tamarind paste, tamari, sugar and measured water.
    uses: [rice-noodles, tamarind-paste, tamari, brown-sugar, water]
    timer: { minutes: 6, label: Noodles }
  - text: Heat the oil in a wok over a high heat and fry the tofu for 5 minutes, until golden. Add the shallots and garlic and stir for 1 minute.
    uses: [vegetable-oil, firm-tofu, shallot, garlic]
    timer: { minutes: 5, label: Tofu }
  - text: Add the noodles and sauce and toss for 2 minutes, until the noodles are tender and have soaked it up.
    uses: []
  - text: Add the beansprouts and spring onions and toss for 2 minutes, until steaming hot. Serve with the peanuts, chilli flakes and lime.
    uses: [beansprouts, spring-onion, roasted-peanuts, chilli-flakes, lime]
