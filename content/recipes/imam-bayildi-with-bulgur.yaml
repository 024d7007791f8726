title: Imam bayildi with bulgur
description: Aubergine halves baked until silky and filled with sweet onion, garlic and tomato.
tags: [dinner, turkish, summer, autumn]
minutes: 65
servings: 2
published: 2026-07-12
ingredients:
  - 2 aubergine, halved lengthways
  - 3.5 tbsp olive-oil
  - 2 onion, thinly sliced
  - 4 clove garlic, sliced
  - 3 tomato, chopped
  - 0.5 tsp salt
  - 15 g pine-nuts
  - 110 g bulgur
  - 10 g parsley, chopped
steps:
  - text: Heat the oven to 220°C (200°C fan). Score the cut sides of the aubergines, brush with half the oil and roast for 25 minutes, until soft.
    uses: [aubergine, olive-oil]
    timer: { minutes: 25, label: Aubergines }
  - text: Meanwhile, fry the onions in the remaining oil over a medium-low heat for 12 minutes, until golden.
    uses: [onion, olive-oil]
    timer: { minutes: 12, label: Onions }
  - text: Add the garlic, tomatoes and salt and cook for 8 minutes, until jammy.
    uses: [garlic, tomato, salt]
    timer: { minutes: 8, label: Filling }
  - text: Press a hollow in each aubergine half and pile in the filling. Scatter with the pine nuts and bake at 190°C (170°C fan) for 20 minutes, until slumped.
    uses: [pine-nuts]
    timer: { minutes: 20, label: Bake }
  - text: Meanwhile, boil the bulgur in plenty of water for 10 minutes, until tender, and drain. Serve the aubergines on top, scattered with the parsley.
    uses: [bulgur, parsley]
    timer: { minutes: 10, label: Bulgur }
