title: Mushroom phở
description: Charred onion, ginger and star anise make a clear, deep broth for rice noodles, mushrooms and herbs.
tags: [lunch, dinner, vietnamese, soup, autumn, winter]
minutes: 55
servings: 2
published: 2026-12-31
ingredients:
  - 1 onion, halved
  - 40 g ginger, thickly sliced
  - 2 star-anise
  - 1 cinnamon-stick
  - 3 cloves
  - 15 g dried-shiitake
  - 1200 ml water
  - 140 g rice-noodles
  - 1 tbsp vegetable-oil
  - 200 g king-oyster-mushroom, sliced
  - 1.5 tbsp tamari
  - 2 tsp sugar
  - 120 g beansprouts
  - 10 g thai-basil
  - 1 red-chilli, sliced
  - 0.5 lime, in wedges
steps:
  - text: Char the onion and ginger in a dry, heavy saucepan over a high heat for 5 minutes, until blackened in places. Add the star anise, cinnamon and cloves for 30 seconds.
    uses: [onion, ginger, star-anise, cinnamon-stick, cloves]
    timer: { minutes: 5, label: Charring }
  - text: Add the dried shiitake and water. Simmer half covered over a low heat for 30 minutes, until amber and fragrant.
    uses: [dried-shiitake, water]
    timer: { minutes: 30, label: Broth }
  - text: Meanwhile, fry the king oyster mushrooms in the oil over a high heat for 6 minutes, until golden.
    uses: [king-oyster-mushroom, vegetable-oil]
    timer: { minutes: 6, label: Mushrooms }
  - text: Boil the noodles for 5 minutes, until tender, and drain.
    uses: [rice-noodles]
    timer: { minutes: 5, label: Noodles }
  - text: Strain the broth, keeping the shiitake to slice. Return it to the boil with the tamari and sugar, add the beansprouts and cook for 2 minutes.
    uses: [tamari, sugar, beansprouts]
  - text: Divide the noodles and all the mushrooms between bowls. Ladle over the broth and sprouts and add the Thai basil, chilli and lime.
    uses: [thai-basil, red-chilli, lime]
