title: Normandy pork with apples and cider
description: Quick-seared pork and buttery apple wedges in a cider and crème fraîche sauce.
tags: [dinner, french, autumn]
minutes: 30
servings: 2
published: 2026-04-16
ingredients:
  - 400 g new-potato, halved
  - 200 g savoy-cabbage, shredded
  - 260 g pork-fillet, cut into 2 cm slices
  - 0.5 tsp salt
  - 15 g butter
  - 2 shallot, sliced
  - 1 apple, cut into wedges
  - 150 ml cider
  - 50 g creme-fraiche
  - 3 g sage, chopped
steps:
  - text: Boil the potatoes for about 15 minutes, until tender, adding the cabbage for the last 3 minutes. Drain.
    uses: [new-potato, savoy-cabbage]
    timer: { minutes: 15, label: Potatoes }
  - text: Meanwhile, season the pork with the salt. Brown in half the butter over a medium-high heat for 2 minutes a side, then lift out.
    uses: [pork-fillet, salt, butter]
    timer: { minutes: 2, label: Each side }
  - text: Fry the shallots and apple in the remaining butter for 4 minutes, until golden. Add the cider and boil until reduced by half.
    uses: [shallot, apple, butter, cider]
    timer: { minutes: 4, label: Apple }
  - text: Stir in the crème fraîche and sage. Return the pork and simmer for 4 minutes, until cooked through with no pink inside. Serve with the potatoes and cabbage.
    uses: [creme-fraiche, sage]
    timer: { minutes: 4, label: Sauce }
