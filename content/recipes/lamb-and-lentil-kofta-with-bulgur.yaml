title: Lamb and lentil kofta with bulgur
description: Juicy grilled kofta that use half the usual meat, with minted cucumber yoghurt.
tags: [dinner, lebanese, spring]
minutes: 30
servings: 4
published: 2026-08-03
ingredients:
  - 1 can tinned-lentils, well drained
  - 350 g lamb-mince
  - 0.5 onion, grated and squeezed dry
  - 3 tsp baharat
  - 1 tsp salt
  - 20 g mint, chopped
  - 4 tomato, quartered
  - 240 g bulgur
  - 250 g low-fat-greek-yoghurt
  - 0.5 cucumber, diced
steps:
  - text: Heat the grill to high. Mash the lentils, then knead with the lamb, onion, baharat, most of the salt and half the mint until sticky.
    uses: [tinned-lentils, lamb-mince, onion, baharat, salt, mint]
  - text: Shape into egg-sized ovals and put on a lined tray with the tomatoes. Grill for 12 minutes, turning once, until browned with no pink inside.
    uses: [tomato]
    timer: { minutes: 12, label: Kofta }
  - text: Meanwhile, boil the bulgur in plenty of water for 10 minutes, until tender, and drain.
    uses: [bulgur]
    timer: { minutes: 10, label: Bulgur }
  - text: Mix the yoghurt and cucumber with the remaining mint and salt. Serve with the kofta, tomatoes and bulgur.
    uses: [low-fat-greek-yoghurt, cucumber, mint, salt]
