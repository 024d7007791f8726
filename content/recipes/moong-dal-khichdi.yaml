title: Moong dal khichdi
description: Rice and yellow lentils cooked together until spoonably soft, with cumin, ghee and no chilli at all.
tags: [lunch, dinner, indian, family, one-pot, budget, spring, summer, autumn, winter]
minutes: 35
servings: 4
published: 2026-06-20
ingredients:
  - 3 tbsp ghee
  - 2 tsp cumin-seeds
  - 15 g ginger, grated
  - 2 carrot, diced
  - 200 g basmati-rice, rinsed
  - 200 g moong-dal, rinsed
  - 1 tsp ground-turmeric
  - 1 tsp salt
  - 1400 ml water
  - 150 g frozen-peas
  - 300 g yoghurt
steps:
  - text: Melt two thirds of the ghee in a large saucepan over a medium heat. Sizzle the cumin seeds and ginger for 1 minute, until fragrant.
    uses: [ghee, cumin-seeds, ginger]
  - text: Stir in the carrots, rice, moong dal, turmeric and salt. Add the water and bring to the boil.
    uses: [carrot, basmati-rice, moong-dal, ground-turmeric, salt, water]
  - text: Simmer half covered over a low heat for 22 minutes, stirring now and then, until the dal is soft and the whole pot is like a loose risotto.
    uses: []
    timer: { minutes: 22, label: Khichdi }
  - text: Add the peas and cook for 3 minutes, until hot. Serve topped with the remaining ghee and the yoghurt.
    uses: [frozen-peas, ghee, yoghurt]
    timer: { minutes: 3, label: Peas }
