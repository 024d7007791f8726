title: Rajma chawal
description: "Punjabi Sunday lunch: kidney beans simmered in a smooth, smoky tomato gravy until creamy, over rice."
tags: [lunch, dinner, indian, curry, batch, budget, autumn, winter]
minutes: 45
servings: 4
published: 2026-12-15
ingredients:
  - 2 onion, quartered
  - 4 clove garlic
  - 20 g ginger
  - 3 tbsp vegetable-oil
  - 1 black-cardamom
  - 1 bay-leaf
  - 2 tsp ground-cumin
  - 1.5 tsp kashmiri-chilli-powder
  - 350 g passata
  - 3 can kidney-beans, drained
  - 400 ml water
  - 0.5 tsp salt
  - 260 g basmati-rice, rinsed
  - 1 tsp garam-masala
  - 0.5 red-onion, in thin rings
steps:
  - text: Blitz the onions, garlic and ginger to a coarse paste.
    uses: [onion, garlic, ginger]
  - text: Heat the oil over a medium heat with the black cardamom and bay leaf. Add the paste and fry for 10 minutes, stirring often, until golden brown.
    uses: [vegetable-oil, black-cardamom, bay-leaf]
    timer: { minutes: 10, label: Onion paste }
  - text: Stir in the cumin and chilli powder, then the passata, beans, water and salt. Simmer for 20 minutes, mashing some beans as it cooks, until thick.
    uses: [ground-cumin, kashmiri-chilli-powder, passata, kidney-beans, water, salt]
    timer: { minutes: 20, label: Beans }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [basmati-rice]
    timer: { minutes: 10, label: Rice }
  - text: Remove the whole spices and stir in the garam masala. Serve over the rice with the red onion.
    uses: [garam-masala, red-onion]
