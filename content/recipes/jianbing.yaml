title: Jianbing
description: 'The Beijing commuter''s breakfast: a thin pancake spread with egg and sweet sauce, folded round something crunchy.'
tags: [breakfast, chinese, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-10-04
ingredients:
  - 60 g plain-flour
  - 30 g chickpea-flour
  - 170 ml water
  - 1 tbsp vegetable-oil
  - 2 egg
  - 2 spring-onion, sliced
  - 1 tbsp black-sesame-seeds
  - 1.5 tbsp hoisin-sauce
  - 0.5 tbsp chilli-crisp
  - 0.5 little-gem-lettuce, leaves separated
  - 30 g crackers
steps:
  - text: Whisk the plain flour, chickpea flour and water to a thin, smooth batter.
    uses: [plain-flour, chickpea-flour, water]
  - text: For each pancake, wipe a large non-stick pan with oil and set over a medium heat. Swirl in one portion of batter and cook for 1 minute, until the top is dry.
    uses: [vegetable-oil]
  - text: Crack on an egg, spread it to the edges and sprinkle with spring onion and sesame seeds. Cook for 2 minutes, until nearly set, then flip and cook for 30 seconds.
    uses: [egg, spring-onion, black-sesame-seeds]
    timer: { minutes: 2, label: Egg }
  - text: Brush with hoisin sauce and chilli crisp, add a share of the lettuce and crackers and fold into a parcel. Halve and eat straight away.
    uses: [hoisin-sauce, chilli-crisp, little-gem-lettuce, crackers]
