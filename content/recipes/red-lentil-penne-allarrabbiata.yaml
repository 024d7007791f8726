title: Red lentil penne all'arrabbiata
description: Rome's fiery tomato sauce on lentil pasta, which brings its own protein to the plate.
tags: [lunch, dinner, italian, spring, summer, autumn, winter, pasta]
minutes: 20
servings: 2
published: 2026-08-01
ingredients:
  - 220 g red-lentil-pasta
  - 2 tbsp olive-oil
  - 3 clove garlic, sliced
  - 1 tsp chilli-flakes
  - 1 can tinned-tomatoes
  - 0.25 tsp salt
  - 10 g parsley, chopped
  - 2 tbsp nutritional-yeast
steps:
  - text: Put a large pan of water on to boil. Warm the oil, garlic and chilli flakes in a frying pan over a medium heat for 2 minutes, until pale gold.
    uses: [olive-oil, garlic, chilli-flakes]
  - text: Add the tomatoes and salt and leave to simmer briskly until the pasta is ready and the sauce is thick.
    uses: [tinned-tomatoes, salt]
  - text: Boil the pasta for 7 minutes, tasting early, as lentil pasta softens quickly. Drain.
    uses: [red-lentil-pasta]
    timer: { minutes: 7, label: Pasta }
  - text: Fold into the sauce with the parsley and sprinkle with the nutritional yeast.
    uses: [parsley, nutritional-yeast]
