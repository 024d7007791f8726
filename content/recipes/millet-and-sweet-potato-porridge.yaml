title: Millet and sweet potato porridge
description: Northern China's soothing yellow porridge, sweetened by nothing but sweet potato, dates and goji berries.
tags: [breakfast, chinese, autumn, winter, one-pot]
minutes: 35
servings: 2
published: 2026-09-06
ingredients:
  - 110 g millet, rinsed
  - 900 ml water
  - 250 g sweet-potato, peeled and diced
  - 40 g date, sliced
  - 15 g goji-berries
  - 2 tbsp sunflower-seeds
steps:
  - text: Bring the water to the boil in a saucepan and stir in the millet. Simmer half covered over a low heat for 10 minutes.
    uses: [water, millet]
    timer: { minutes: 10, label: Millet }
  - text: Add the sweet potato and dates and cook for 18 minutes, stirring now and then, until the millet has burst and the potato is soft.
    uses: [sweet-potato, date]
    timer: { minutes: 18, label: Sweet potato }
  - text: Stir in the goji berries and leave for 2 minutes to plump. Serve sprinkled with the sunflower seeds.
    uses: [goji-berries, sunflower-seeds]
