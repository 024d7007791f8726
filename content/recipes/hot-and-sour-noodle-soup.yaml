title: Hot and sour noodle soup
description: White pepper gives the heat and black vinegar the tang in this thick soup laced with ribbons of egg.
tags: [lunch, dinner, chinese, soup, one-pot, winter]
minutes: 25
servings: 2
published: 2026-12-14
ingredients:
  - 700 ml low-salt-vegetable-stock
  - 120 g shiitake-mushroom, sliced
  - 100 g bamboo-shoots, in strips
  - 10 g ginger, shredded
  - 80 g glass-noodles
  - 250 g tofu, in strips
  - 1 tbsp soy-sauce
  - 1.5 tbsp cornflour
  - 3 tbsp black-vinegar
  - 2 egg, beaten
  - 0.75 tsp white-pepper
  - 0.5 tbsp sesame-oil
  - 2 spring-onion, sliced
steps:
  - text: Bring the stock to the boil with the mushrooms, bamboo shoots and ginger. Simmer over a medium heat for 4 minutes.
    uses: [low-salt-vegetable-stock, shiitake-mushroom, bamboo-shoots, ginger]
    timer: { minutes: 4, label: Broth }
  - text: Add the noodles, tofu and soy sauce and simmer for 3 minutes, until the noodles are clear.
    uses: [glass-noodles, tofu, soy-sauce]
    timer: { minutes: 3, label: Noodles }
  - text: Mix the cornflour with the vinegar, stir it in and bubble for 1 minute, until slightly thick.
    uses: [cornflour, black-vinegar]
  - text: Trickle in the eggs, wait 30 seconds for them to set, then stir gently. Add the white pepper, sesame oil and spring onions.
    uses: [egg, white-pepper, sesame-oil, spring-onion]
