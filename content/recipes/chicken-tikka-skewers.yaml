title: Chicken tikka skewers with kachumber
description: Juicy yoghurt-marinated chicken, charred under the grill, with rice and a chopped cucumber salad.
tags: [lunch, dinner, indian, summer]
minutes: 55
servings: 4
published: 2026-11-28
ingredients:
  - 150 g greek-yoghurt
  - 4 tsp ginger-garlic-paste
  - 2 tsp kashmiri-chilli-powder
  - 2 tsp garam-masala
  - 2 tbsp vegetable-oil
  - 1 tsp salt
  - 1 lemon, juiced
  - 600 g chicken-breast, in 3 cm chunks
  - 2 red-onion
  - 260 g basmati-rice, rinsed
  - 1 cucumber, diced
  - 3 tomato, diced
steps:
  - text: Mix the yoghurt, ginger and garlic paste, chilli powder, garam masala, oil, most of the salt and half the lemon juice. Stir in the chicken and chill for 25 minutes.
    uses: [greek-yoghurt, ginger-garlic-paste, kashmiri-chilli-powder, garam-masala, vegetable-oil, salt, lemon, chicken-breast]
    timer: { minutes: 25, label: Marinade }
  - text: Meanwhile, finely chop a quarter of the onion and toss with the cucumber, tomatoes and remaining lemon juice and salt. Cut the rest of the onion into wedges.
    uses: [red-onion, cucumber, tomato, lemon, salt]
  - text: Heat the grill to high. Thread the chicken and onion wedges on to metal skewers and grill for 14 minutes, turning twice, until charred and no longer pink inside.
    timer: { minutes: 14, label: Skewers }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender. Drain and serve with the skewers and salad.
    uses: [basmati-rice]
    timer: { minutes: 10, label: Rice }
