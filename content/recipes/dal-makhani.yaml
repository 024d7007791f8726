title: Dal makhani
description: Black lentils and kidney beans simmered slowly with tomato, butter and cream until rich and velvety.
tags: [lunch, dinner, indian, curry, batch, autumn, winter]
minutes: 75
servings: 4
published: 2026-01-15
ingredients:
  - 240 g black-lentils, rinsed
  - 1200 ml water
  - 50 g butter
  - 5 tsp ginger-garlic-paste
  - 4 tbsp tomato-puree
  - 1.5 tsp kashmiri-chilli-powder
  - 1 can kidney-beans, drained
  - 0.75 tsp salt
  - 220 g basmati-rice, rinsed
  - 1 tsp garam-masala
  - 2 tsp dried-fenugreek-leaves
  - 60 ml double-cream
steps:
  - text: Bring the lentils and water to the boil, then simmer half covered over a medium-low heat for 30 minutes, until very soft. Do not drain.
    uses: [black-lentils, water]
    timer: { minutes: 30, label: Lentils }
  - text: Melt the butter in a small pan over a medium heat. Fry the ginger and garlic paste, tomato purée and chilli powder for 3 minutes, until darkened.
    uses: [butter, ginger-garlic-paste, tomato-puree, kashmiri-chilli-powder]
    timer: { minutes: 3, label: Masala }
  - text: Stir into the lentils with the kidney beans and salt. Simmer over a low heat for 30 minutes, stirring and mashing often, until thick and creamy.
    uses: [kidney-beans, salt]
    timer: { minutes: 30, label: Dal }
  - text: Near the end, boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [basmati-rice]
    timer: { minutes: 10, label: Rice }
  - text: Stir the garam masala, crumbled fenugreek leaves and most of the cream into the dal. Swirl the rest on top and serve with the rice.
    uses: [garam-masala, dried-fenugreek-leaves, double-cream]
