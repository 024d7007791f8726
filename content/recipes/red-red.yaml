title: Red red
description: Ghana's gingery black-eyed bean stew, always served with fried ripe plantain.
tags: [lunch, dinner, ghanaian, spring, summer, autumn, winter]
minutes: 30
servings: 2
published: 2026-06-08
ingredients:
  - 2.5 tbsp vegetable-oil
  - 1 onion, sliced
  - 20 g ginger, grated
  - 1 red-chilli, chopped
  - 2 tsp smoked-paprika
  - 0.5 can tinned-tomatoes
  - 1.5 can black-eyed-beans, drained and rinsed
  - 0.25 tsp salt
  - 1 plantain, ripe, sliced
  - 0.5 avocado, sliced
steps:
  - text: Heat half the oil in a saucepan over a medium heat. Fry the onion for 6 minutes, until golden. Stir in the ginger, chilli and paprika.
    uses: [vegetable-oil, onion, ginger, red-chilli, smoked-paprika]
    timer: { minutes: 6, label: Onion }
  - text: Add the tomatoes, beans and salt. Simmer for 15 minutes, until thick and the oil shows red at the edges.
    uses: [tinned-tomatoes, black-eyed-beans, salt]
    timer: { minutes: 15, label: Stew }
  - text: Meanwhile, fry the plantain in the remaining oil over a medium heat for 3 minutes a side, until deep gold. Serve with the beans and avocado.
    uses: [plantain, vegetable-oil, avocado]
    timer: { minutes: 3, label: Each side }
