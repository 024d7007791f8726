title: Seville spinach and chickpeas
description: The tapas-bar classic, thickened with pounded fried bread and sharpened with sherry vinegar.
tags: [lunch, dinner, spanish, spring, budget]
minutes: 20
servings: 2
published: 2026-10-24
ingredients:
  - 2 tbsp olive-oil
  - 3 slice crusty-bread
  - 3 clove garlic, sliced
  - 1 tsp ground-cumin
  - 1.5 tsp smoked-paprika
  - 1 tbsp sherry-vinegar
  - 150 ml water
  - 300 g spinach
  - 1.5 can chickpea, drained and rinsed
  - 100 g passata
  - salt, to taste
steps:
  - text: Cube a third of the bread. Fry in the oil in a wide pan over a medium heat for 3 minutes, adding the garlic for the last minute, until golden.
    uses: [crusty-bread, olive-oil, garlic]
    timer: { minutes: 3, label: Bread }
  - text: Scoop into a blender or mortar and work to a paste with the cumin, paprika, vinegar and water.
    uses: [ground-cumin, smoked-paprika, sherry-vinegar, water]
  - text: Wilt the spinach in the same pan, a handful at a time. Add the chickpeas, passata, salt and the paste.
    uses: [spinach, chickpea, passata, salt]
  - text: Simmer for 6 minutes, until thick. Serve with the remaining bread.
    uses: [crusty-bread]
    timer: { minutes: 6, label: Chickpeas }
