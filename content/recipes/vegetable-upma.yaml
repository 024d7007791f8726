title: Vegetable upma with cashews
description: Toasted semolina steamed until soft with ginger, curry leaves and little pieces of vegetable.
tags: [breakfast, indian, one-pot, spring, summer, autumn, winter]
minutes: 25
servings: 2
published: 2026-07-13
ingredients:
  - 120 g semolina, coarse
  - 1.5 tbsp vegetable-oil
  - 20 g cashew
  - 1 tsp mustard-seeds
  - 8 curry-leaves
  - 10 g ginger, grated
  - 0.5 onion, finely chopped
  - 1 carrot, finely diced
  - 60 g green-beans, thinly sliced
  - 420 ml water
  - 0.5 tsp salt
  - 0.5 lime
steps:
  - text: Toast the semolina in a dry saucepan over a medium heat for 3 minutes, stirring, until it smells nutty but has not browned. Tip into a bowl.
    uses: [semolina]
    timer: { minutes: 3, label: Semolina }
  - text: Heat the oil in the pan and add the cashews and mustard seeds. When the seeds pop, add the curry leaves, ginger and onion and fry for 2 minutes, until softening.
    uses: [vegetable-oil, cashew, mustard-seeds, curry-leaves, ginger, onion]
  - text: Add the carrot, green beans, water and salt. Boil for 4 minutes, until the vegetables are nearly tender.
    uses: [carrot, green-beans, water, salt]
    timer: { minutes: 4, label: Vegetables }
  - text: Turn the heat to low and pour in the semolina in a thin stream, stirring all the time. Cover and cook for 3 minutes, until the water is absorbed.
    timer: { minutes: 3, label: Upma }
  - text: Fluff with a fork, squeeze over the lime and serve hot.
    uses: [lime]
