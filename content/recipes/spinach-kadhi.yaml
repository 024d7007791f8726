title: Spinach kadhi with rice
description: A tangy, sunshine-yellow yoghurt curry thickened with chickpea flour and finished with chilli-red ghee.
tags: [lunch, dinner, indian, curry, budget, spring]
minutes: 30
servings: 2
published: 2026-11-17
ingredients:
  - 350 g yoghurt
  - 40 g chickpea-flour
  - 0.5 tsp ground-turmeric
  - 0.5 tsp salt
  - 450 ml water
  - 10 g ginger, grated
  - 120 g basmati-rice, rinsed
  - 120 g spinach, shredded
  - 1.5 tbsp ghee
  - 1 tsp cumin-seeds
  - 0.25 tsp fenugreek-seeds
  - 2 clove garlic, sliced
  - 0.5 tsp kashmiri-chilli-powder
steps:
  - text: In a saucepan, whisk the yoghurt, chickpea flour, turmeric and salt until smooth, then whisk in the water and ginger.
    uses: [yoghurt, chickpea-flour, ground-turmeric, salt, water, ginger]
  - text: Bring to the boil over a medium heat, stirring all the time so that it does not split. Simmer gently for 18 minutes, until it coats a spoon and no longer tastes floury.
    uses: []
    timer: { minutes: 18, label: Kadhi }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [basmati-rice]
    timer: { minutes: 10, label: Rice }
  - text: Stir the spinach into the kadhi until wilted.
    uses: [spinach]
  - text: Heat the ghee in a small pan over a medium heat. Fry the cumin seeds, fenugreek seeds and garlic for 1 minute, until golden. Add the chilli powder, pour over the kadhi and serve with the rice.
    uses: [ghee, cumin-seeds, fenugreek-seeds, garlic, kashmiri-chilli-powder]
