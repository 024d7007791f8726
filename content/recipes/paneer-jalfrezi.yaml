title: Paneer jalfrezi
description: A hot, fast stir-fry of paneer and still-crunchy peppers in a sharp tomato masala.
tags: [lunch, dinner, indian, summer, autumn]
minutes: 20
servings: 2
published: 2026-10-09
ingredients:
  - 100 g basmati-rice, rinsed
  - 1 tbsp vegetable-oil
  - 200 g paneer, in batons
  - 1 tsp cumin-seeds
  - 1 onion, thickly sliced
  - 1 red-pepper, sliced
  - 1 green-pepper, sliced
  - 2 green-chilli, slit
  - 15 g ginger, in matchsticks
  - 2 tsp curry-powder
  - 150 g passata
  - 0.5 tsp salt
  - 0.5 tbsp cider-vinegar
steps:
  - text: Boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [basmati-rice]
    timer: { minutes: 10, label: Rice }
  - text: Meanwhile, heat the oil in a non-stick wok over a high heat. Fry the paneer for 3 minutes, until golden, and lift out.
    uses: [vegetable-oil, paneer]
    timer: { minutes: 3, label: Paneer }
  - text: Add the cumin seeds, onion, red pepper, green pepper, chillies and ginger. Stir-fry for 4 minutes, until blistered.
    uses: [cumin-seeds, onion, red-pepper, green-pepper, green-chilli, ginger]
    timer: { minutes: 4, label: Peppers }
  - text: Stir in the curry powder, passata, salt and paneer and toss for 3 minutes, until the sauce clings. Add the vinegar and serve with the rice.
    uses: [curry-powder, passata, salt, cider-vinegar]
    timer: { minutes: 3, label: Sauce }
