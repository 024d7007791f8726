title: Caponata with chickpeas and couscous
description: Sicily's sweet and sour aubergine stew, as good at room temperature as it is warm.
tags: [lunch, dinner, italian, summer, autumn, batch, lunchbox]
minutes: 45
servings: 4
published: 2026-02-15
ingredients:
  - 2 aubergine, cut into 2 cm cubes
  - 5 tbsp olive-oil
  - 1 red-onion, chopped
  - 3 stalk celery, sliced
  - 1 can tinned-tomatoes
  - 1 can chickpea, drained and rinsed
  - 60 g green-olive
  - 40 g raisins
  - 3 tbsp red-wine-vinegar
  - 0.5 tsp salt
  - 240 g couscous
  - 320 ml water, just boiled
  - 30 g pine-nuts
steps:
  - text: Heat the oven to 220°C (200°C fan). Toss the aubergines with the salt and two thirds of the oil and roast for 22 minutes, until browned and soft.
    uses: [aubergine, salt, olive-oil]
    timer: { minutes: 22, label: Aubergines }
  - text: Meanwhile, soften the onion and celery in the remaining oil over a medium heat for about 8 minutes.
    uses: [red-onion, celery, olive-oil]
    timer: { minutes: 8, label: Onion }
  - text: Add the tomatoes, chickpeas, olives, raisins and vinegar and simmer for about 10 minutes, until thick. Fold in the aubergines.
    uses: [tinned-tomatoes, chickpea, green-olive, raisins, red-wine-vinegar]
    timer: { minutes: 10, label: Sauce }
  - text: Pour the hot water over the couscous, cover for 5 minutes, then fluff with a fork.
    uses: [water, couscous]
    timer: { minutes: 5, label: Couscous }
  - text: Serve the caponata on the couscous, scattered with the pine nuts.
    uses: [pine-nuts]
