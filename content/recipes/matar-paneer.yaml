title: Matar paneer
description: Sweet peas and soft paneer in a mild, buttery tomato sauce.
tags: [lunch, dinner, indian, curry, family, spring, summer]
minutes: 35
servings: 4
published: 2026-03-23
ingredients:
  - 30 g butter
  - 400 g paneer, cubed
  - 1 onion, grated
  - 3 tsp ginger-garlic-paste
  - 2 tsp ground-coriander
  - 1 tsp paprika
  - 400 g passata
  - 200 ml water
  - 0.75 tsp salt
  - 240 g basmati-rice, rinsed
  - 350 g peas
  - 1 tsp garam-masala
steps:
  - text: Melt half the butter in a wide non-stick pan over a medium heat. Fry the paneer for 4 minutes, until lightly golden, and lift out.
    uses: [butter, paneer]
    timer: { minutes: 4, label: Paneer }
  - text: Add the remaining butter and the onion and cook for 6 minutes, until golden. Stir in the ginger and garlic paste, ground coriander and paprika for 1 minute.
    uses: [butter, onion, ginger-garlic-paste, ground-coriander, paprika]
    timer: { minutes: 6, label: Onion }
  - text: Add the passata, water and salt and simmer for 8 minutes, until thickened.
    uses: [passata, water, salt]
    timer: { minutes: 8, label: Sauce }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [basmati-rice]
    timer: { minutes: 10, label: Rice }
  - text: Add the peas, paneer and garam masala to the sauce and simmer for 4 minutes, until the peas are tender. Serve with the rice.
    uses: [peas, garam-masala]
    timer: { minutes: 4, label: Peas }
