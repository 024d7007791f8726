title: Freekeh with broad beans and asparagus
description: Smoky green wheat cooked with the first spring vegetables and topped with almonds.
tags: [lunch, dinner, palestinian, spring, one-pot]
minutes: 30
servings: 2
published: 2026-05-06
ingredients:
  - 2 tbsp olive-oil
  - 25 g flaked-almonds
  - 4 spring-onion, sliced
  - 0.5 tsp ground-allspice
  - 140 g freekeh, cracked, rinsed
  - 400 ml vegetable-stock, hot
  - 200 g broad-beans, podded
  - 150 g asparagus, cut into short lengths
  - 10 g mint, chopped
  - 0.5 lemon
steps:
  - text: Heat the oil in a saucepan over a medium heat. Fry the almonds for 1 minute, until golden, and scoop them out.
    uses: [olive-oil, flaked-almonds]
  - text: Stir in the spring onions, allspice and freekeh. Add the stock, cover and simmer over a low heat for 15 minutes.
    uses: [spring-onion, ground-allspice, freekeh, vegetable-stock]
    timer: { minutes: 15, label: Freekeh }
  - text: Lay the broad beans and asparagus on top. Cover and cook for 6 minutes, until tender and the stock is absorbed.
    uses: [broad-beans, asparagus]
    timer: { minutes: 6, label: Vegetables }
  - text: Fork through the mint and the juice of the lemon, then scatter with the almonds.
    uses: [mint, lemon]
