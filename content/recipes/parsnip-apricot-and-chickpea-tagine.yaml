title: Parsnip, apricot and chickpea tagine
description: Sweet winter roots and plump apricots in a gingery sauce, over fluffy millet.
tags: [dinner, moroccan, winter, batch]
minutes: 45
servings: 4
published: 2026-04-08
ingredients:
  - 3 tbsp olive-oil
  - 2 onion, sliced
  - 500 g parsnip, cut into batons
  - 20 g ginger, grated
  - 4 tsp ras-el-hanout
  - 2 tbsp tomato-puree
  - 2 can chickpea, drained and rinsed
  - 100 g dried-apricots, halved
  - 650 ml gluten-free-vegetable-stock
  - 200 g millet, rinsed
  - 450 ml water
  - 30 g flaked-almonds
  - 15 g coriander
steps:
  - text: Heat the oil in a casserole over a medium-high heat. Fry the onions and parsnips for 7 minutes, until golden.
    uses: [olive-oil, onion, parsnip]
    timer: { minutes: 7, label: Vegetables }
  - text: Stir in the ginger, ras el hanout and tomato purée for 1 minute. Add the chickpeas, apricots and stock.
    uses: [ginger, ras-el-hanout, tomato-puree, chickpea, dried-apricots, gluten-free-vegetable-stock]
  - text: Simmer, half covered, over a low heat for 22 minutes, until the parsnips are tender and the sauce is syrupy.
    timer: { minutes: 22, label: Tagine }
  - text: Meanwhile, simmer the millet in the water, covered, for 16 minutes, until absorbed. Leave covered off the heat, then fluff.
    uses: [millet, water]
    timer: { minutes: 16, label: Millet }
  - text: Serve the tagine on the millet, scattered with the almonds and coriander.
    uses: [flaked-almonds, coriander]
