title: Mushroom larb with toasted rice
description: A hot and sour north-eastern Thai salad of seared mushrooms and mint, to scoop up in lettuce leaves.
tags: [lunch, dinner, thai, salad, spring, autumn]
minutes: 25
servings: 2
published: 2026-06-25
ingredients:
  - 130 g jasmine-rice
  - 1.5 tbsp vegetable-oil
  - 450 g mixed-mushrooms, chopped
  - 1.5 tbsp tamari
  - 1 tsp sugar
  - 1 tsp chilli-flakes
  - 1 lime, juiced
  - 2 shallot, thinly sliced
  - 15 g mint, leaves picked
  - 10 g coriander, chopped
  - 2 little-gem-lettuce, leaves separated
steps:
  - text: Toast a tenth of the rice in a dry wok over a medium heat for 5 minutes, until deep gold. Grind to a coarse powder.
    uses: [jasmine-rice]
    timer: { minutes: 5, label: Toasting }
  - text: Boil the remaining rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [jasmine-rice]
    timer: { minutes: 10, label: Rice }
  - text: Meanwhile, heat the oil in the wok over a high heat. Fry the mushrooms for 8 minutes, until their liquid has gone and they are well browned.
    uses: [vegetable-oil, mixed-mushrooms]
    timer: { minutes: 8, label: Mushrooms }
  - text: Off the heat, toss in the tamari, sugar, chilli flakes, lime juice, shallots, mint, coriander and rice powder.
    uses: [tamari, sugar, chilli-flakes, lime, shallot, mint, coriander]
  - text: Spoon into the lettuce leaves and serve with the rice.
    uses: [little-gem-lettuce]
