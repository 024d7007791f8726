title: Swedish yellow pea soup with mustard
description: Sweden's Thursday soup, thick with split peas and marjoram and always served with mustard.
tags: [lunch, dinner, swedish, autumn, winter, soup, one-pot, batch, budget]
minutes: 80
servings: 4
published: 2026-05-14
ingredients:
  - 400 g yellow-split-peas, rinsed
  - 2 tbsp rapeseed-oil
  - 2 onion, chopped
  - 3 carrot, diced
  - 2 tsp dried-marjoram
  - 1800 ml water
  - 1 tsp salt
  - 4 tsp wholegrain-mustard
  - 4 rye-crispbread
steps:
  - text: Soften the onions and carrots in the oil in a large pan over a medium heat for 5 minutes.
    uses: [onion, carrot, rapeseed-oil]
    timer: { minutes: 5, label: Vegetables }
  - text: Add the split peas, marjoram and water. Bring to the boil and skim off the froth.
    uses: [yellow-split-peas, dried-marjoram, water]
  - text: Simmer, half covered, for 60 minutes, stirring now and then, until the peas collapse. Stir in the salt.
    uses: [salt]
    timer: { minutes: 60, label: Soup }
  - text: Serve with a spoonful of mustard in each bowl and the crispbread alongside.
    uses: [wholegrain-mustard, rye-crispbread]
