title: Tattie scones with garlic spinach and beans
description: Soft, griddled triangles of potato dough, with garlicky greens and beans to pile on top.
tags: [breakfast, scottish, spring, budget]
minutes: 35
servings: 2
published: 2026-08-29
ingredients:
  - 300 g floury-potato, peeled and diced small
  - 80 g plain-flour
  - 2 tbsp rapeseed-oil
  - 0.25 tsp salt
  - 1 clove garlic, sliced
  - 150 g spinach
  - 0.5 can cannellini-beans, drained and rinsed
steps:
  - text: Boil the potatoes for 10 minutes, until soft. Drain, steam dry and mash with the salt and half the oil.
    uses: [floury-potato, salt, rapeseed-oil]
    timer: { minutes: 10, label: Potatoes }
  - text: Work in most of the flour to make a soft dough. Using the rest for dusting, roll one round per person, 5 mm thick, and cut into quarters.
    uses: [plain-flour]
  - text: Cook in a large dry frying pan over a medium heat for 3 minutes a side, until freckled brown. Keep warm in a tea towel.
    timer: { minutes: 3, label: Each side }
  - text: Fry the garlic in the remaining oil for 30 seconds. Add the beans and spinach and stir for 2 minutes, until wilted. Serve with the scones.
    uses: [garlic, rapeseed-oil, cannellini-beans, spinach]
