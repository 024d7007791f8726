title: Courgette chana dal
description: Nutty split chickpeas that keep their shape, stewed with melting courgette and topped with fried garlic.
tags: [lunch, dinner, pakistani, curry, batch, budget, summer]
minutes: 75
servings: 4
published: 2026-10-31
ingredients:
  - 280 g chana-dal, rinsed
  - 1100 ml water
  - 1 tsp ground-turmeric
  - 2 courgette, in chunks
  - 3 tomato, chopped
  - 20 g ginger, grated
  - 2 tsp ground-coriander
  - 0.75 tsp salt
  - 3 tbsp vegetable-oil
  - 5 clove garlic, sliced
  - 2 tsp cumin-seeds
  - 3 dried-chilli
  - 4 chapati
  - 0.5 lemon
steps:
  - text: Bring the chana dal, water and turmeric to the boil and skim. Simmer half covered over a low heat for 45 minutes, until a grain crushes easily.
    uses: [chana-dal, water, ground-turmeric]
    timer: { minutes: 45, label: Dal }
  - text: Add the courgettes, tomatoes, ginger, ground coriander and salt. Simmer for 15 minutes, stirring now and then, until thick and the courgette is soft.
    uses: [courgette, tomato, ginger, ground-coriander, salt]
    timer: { minutes: 15, label: Courgettes }
  - text: Heat the oil in a small pan over a medium heat. Fry the garlic, cumin seeds and chillies for 2 minutes, until the garlic is golden, and pour over the dal.
    uses: [vegetable-oil, garlic, cumin-seeds, dried-chilli]
  - text: Squeeze in the lemon. Warm the chapatis in a dry pan and serve alongside.
    uses: [lemon, chapati]
