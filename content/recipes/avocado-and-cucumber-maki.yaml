title: Avocado and cucumber maki
description: Home-rolled sushi with creamy avocado, crisp cucumber and carrot in well-seasoned rice.
tags: [lunch, dinner, japanese, family, spring, summer, autumn, winter]
minutes: 60
servings: 2
published: 2026-05-11
ingredients:
  - 180 g sushi-rice, rinsed until the water runs clear
  - 240 ml water
  - 2 tbsp rice-vinegar
  - 3 tsp sugar
  - 0.25 tsp salt
  - 4 sheet nori
  - 1 avocado, sliced
  - 1 baby-cucumber, in strips
  - 1 carrot, in fine strips
  - 1 tbsp sesame-seeds
  - 160 g edamame
  - 1 tbsp tamari
steps:
  - text: Bring the rice and water to the boil. Cover and cook over the lowest heat for 12 minutes, until absorbed.
    uses: [sushi-rice, water]
    timer: { minutes: 12, label: Rice }
  - text: Rest off the heat for 10 minutes without lifting the lid.
    timer: { minutes: 10, label: Rest }
  - text: Dissolve the sugar and salt in the vinegar and fold through the rice. Spread on a tray for 10 minutes, until barely warm.
    uses: [sugar, salt, rice-vinegar]
    timer: { minutes: 10, label: Cooling }
  - text: Lay a sheet of nori on a sushi mat. With wet hands, cover it thinly with rice, leaving 2 cm bare at the far edge.
    uses: [nori]
  - text: Line up some avocado, cucumber and carrot across the middle and sprinkle with sesame seeds. Roll up firmly and dampen the edge to seal. Repeat.
    uses: [avocado, baby-cucumber, carrot, sesame-seeds]
  - text: Boil the edamame for 4 minutes, until tender, and drain. Slice each roll into six with a wet knife and serve with the beans and tamari.
    uses: [tamari, edamame]
    timer: { minutes: 4, label: Edamame }
