title: Hummus with spiced mushrooms and pine nuts
description: A tub of hummus becomes dinner under a pile of seared, baharat-spiced mushrooms.
tags: [lunch, dinner, lebanese, autumn]
minutes: 15
servings: 2
published: 2026-12-09
ingredients:
  - 15 g pine-nuts
  - 1 tbsp olive-oil
  - 350 g chestnut-mushroom, sliced
  - 2 tsp baharat
  - 200 g hummus
  - 40 g pomegranate-seeds
  - 10 g parsley, chopped
  - 2 wholemeal-pitta
steps:
  - text: Toast the pine nuts in a large dry frying pan over a medium heat for 2 minutes, until golden. Tip out.
    uses: [pine-nuts]
    timer: { minutes: 2, label: Pine nuts }
  - text: Add the oil and mushrooms and fry over a high heat for 6 minutes, until well browned. Toss with the baharat for a few seconds more.
    uses: [olive-oil, chestnut-mushroom, baharat]
    timer: { minutes: 6, label: Mushrooms }
  - text: Swirl the hummus over plates. Top with the mushrooms, pine nuts, pomegranate seeds and parsley. Toast the pittas to go with it.
    uses: [hummus, pomegranate-seeds, parsley, wholemeal-pitta]
