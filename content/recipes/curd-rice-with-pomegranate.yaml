title: Curd rice with pomegranate
description: Cool, creamy yoghurt rice with cucumber and a crackling spoonful of spices, for days too hot to cook.
tags: [lunch, indian, summer]
minutes: 15
servings: 2
published: 2026-02-12
ingredients:
  - 375 g cooked-rice, from a pouch
  - 100 ml milk, cold
  - 400 g yoghurt
  - 0.5 tsp salt
  - 0.5 cucumber, finely diced
  - 1 tbsp vegetable-oil
  - 1 tsp mustard-seeds
  - 20 g cashew
  - 10 curry-leaves
  - 10 g ginger, finely chopped
  - 80 g pomegranate-seeds
steps:
  - text: Microwave the rice for 2 minutes, until steaming hot. Mash it lightly, then stir in the milk to cool it.
    uses: [cooked-rice, milk]
  - text: Fold in the yoghurt, salt and cucumber.
    uses: [yoghurt, salt, cucumber]
  - text: Heat the oil in a small pan over a medium heat and add the mustard seeds and cashews. When the seeds pop, add the curry leaves and ginger and fry for 1 minute, until the nuts are golden.
    uses: [vegetable-oil, mustard-seeds, cashew, curry-leaves, ginger]
  - text: Pour over the rice, scatter with the pomegranate seeds and serve straight away.
    uses: [pomegranate-seeds]
