title: Ribollita
description: Tuscany's winter pot of beans, cavolo nero and yesterday's bread, which is even better reheated.
tags: [lunch, dinner, italian, autumn, winter, soup, one-pot, batch, budget]
minutes: 50
servings: 4
published: 2026-09-20
ingredients:
  - 5 tbsp olive-oil
  - 1 onion, chopped
  - 2 carrot, diced
  - 2 stalk celery, diced
  - 4 clove garlic, chopped
  - 1 tsp fennel-seeds
  - 1 can tinned-tomatoes
  - 2 can cannellini-beans, drained and rinsed
  - 300 g cavolo-nero, stalks removed and leaves shredded
  - 1100 ml water
  - 0.5 tsp salt
  - 5 slice crusty-bread, stale
steps:
  - text: Cook the onion, carrots and celery in half the oil in a large pan over a medium-low heat for 10 minutes, until soft. Stir in the garlic and fennel seeds.
    uses: [onion, carrot, celery, olive-oil, garlic, fennel-seeds]
    timer: { minutes: 10, label: Vegetables }
  - text: Mash half the beans. Add all the beans to the pan with the tomatoes, cavolo nero, water and salt.
    uses: [cannellini-beans, tinned-tomatoes, cavolo-nero, water, salt]
  - text: Simmer, half covered, for 20 minutes, until the greens are very tender.
    uses: []
    timer: { minutes: 20, label: Soup }
  - text: Tear in the bread and cook for 5 minutes, stirring, until it melts into the soup. Serve with the remaining oil poured over.
    uses: [crusty-bread, olive-oil]
    timer: { minutes: 5, label: Bread }
