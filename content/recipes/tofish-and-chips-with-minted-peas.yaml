title: Tofish and chips with minted peas
description: Nori gives crisp-battered tofu a taste of the seaside, next to oven chips and crushed peas.
tags: [dinner, british, spring, summer, autumn, winter, family]
minutes: 50
servings: 2
published: 2026-07-31
ingredients:
  - 400 g floury-potato, cut into chips
  - 3 tbsp rapeseed-oil
  - 0.5 tsp salt
  - 260 g firm-tofu, cut into thin slabs
  - 1 lemon
  - 1 sheet nori
  - 45 g chickpea-flour
  - 70 ml sparkling-water
  - 180 g frozen-peas
  - 5 g mint, chopped
steps:
  - text: Heat the oven to 230°C (210°C fan). Dry the potatoes, toss with a third of the oil and half the salt and roast for 35 minutes, turning once, until golden.
    uses: [floury-potato, rapeseed-oil, salt]
    timer: { minutes: 35, label: Chips }
  - text: Meanwhile, squeeze half the lemon over the tofu. Cut the nori to fit and press a piece on to each slab.
    uses: [lemon, firm-tofu, nori]
  - text: Whisk the flour, sparkling water and remaining salt to a thick batter.
    uses: [chickpea-flour, sparkling-water, salt]
  - text: When the chips are nearly done, heat the remaining oil in a non-stick pan over a medium-high heat. Dip the tofu in the batter and fry for 3 minutes a side, until crisp.
    uses: [rapeseed-oil]
    timer: { minutes: 3, label: Each side }
  - text: Boil the peas for 3 minutes, drain and crush with the mint. Serve everything with the remaining lemon.
    uses: [frozen-peas, mint, lemon]
    timer: { minutes: 3, label: Peas }
