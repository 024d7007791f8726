title: Avocado and white bean toast
description: White beans make this limey avocado toast creamier and far more filling.
tags: [breakfast, american, spring, summer]
minutes: 10
servings: 2
published: 2026-07-24
ingredients:
  - 2 tbsp pumpkin-seeds
  - 0.5 can cannellini-beans, drained and rinsed
  - 1 avocado
  - 0.5 lime
  - 0.25 tsp salt
  - 4 slice sourdough-bread, small
  - 60 g radish, thinly sliced
  - 0.25 tsp chilli-flakes
steps:
  - text: Toast the pumpkin seeds in a dry pan over a medium heat for 2 minutes, until they pop.
    uses: [pumpkin-seeds]
    timer: { minutes: 2, label: Seeds }
  - text: Roughly mash the beans and avocado with the salt and the juice of the lime, keeping a few beans whole.
    uses: [cannellini-beans, avocado, lime, salt]
  - text: Toast the bread and spread it thickly with the mash. Top with the radishes, seeds and chilli flakes.
    uses: [sourdough-bread, radish, chilli-flakes]
