title: Saffron chicken skewers with grilled tomatoes
description: "Joojeh kabab: tender chicken in a yoghurt and saffron marinade, with buttered rice."
tags: [dinner, persian, summer, family]
minutes: 60
servings: 4
published: 2026-02-17
ingredients:
  - 2 pinch saffron
  - 120 g yoghurt
  - 1 onion, grated
  - 2 tbsp olive-oil
  - 1 tsp salt
  - 1 lemon
  - 550 g chicken-breast, cut into chunks
  - 350 g cherry-tomato
  - 280 g basmati-rice
  - 25 g butter
  - 2 tsp sumac
steps:
  - text: Crush the saffron and mix with the yoghurt, onion, oil, salt and the juice of the lemon. Stir in the chicken and chill for 30 minutes.
    uses: [saffron, yoghurt, onion, olive-oil, salt, lemon, chicken-breast]
    timer: { minutes: 30, label: Marinate }
  - text: Heat the grill to high. Thread the chicken and tomatoes on to metal skewers. Grill for 13 minutes, turning twice, until charred in spots with no pink inside.
    uses: [cherry-tomato]
    timer: { minutes: 13, label: Skewers }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender. Drain and toss with the butter.
    uses: [basmati-rice, butter]
    timer: { minutes: 10, label: Rice }
  - text: Lay the skewers on the rice and dust with the sumac.
    uses: [sumac]
