title: Rigatoni with lentil and walnut ragù
description: A slow-tasting ragù, with chopped walnuts for body and dried porcini for depth.
tags: [lunch, dinner, italian, autumn, winter, pasta, batch]
minutes: 50
servings: 4
published: 2026-02-04
ingredients:
  - 15 g dried-porcini
  - 700 ml water, just boiled
  - 2 tbsp olive-oil
  - 1 onion, finely chopped
  - 2 carrot, finely diced
  - 3 clove garlic, chopped
  - 50 g walnut, finely chopped
  - 3 g rosemary, leaves chopped
  - 160 g puy-lentils, rinsed
  - 400 g passata
  - 1 tsp salt
  - 320 g rigatoni
steps:
  - text: Cover the porcini with the hot water. Meanwhile, soften the onion and carrots in the oil over a medium heat for 7 minutes.
    uses: [dried-porcini, water, onion, carrot, olive-oil]
    timer: { minutes: 7, label: Vegetables }
  - text: Lift out and chop the porcini. Add to the pan with the garlic, walnuts and rosemary and stir for 1 minute.
    uses: [dried-porcini, garlic, walnut, rosemary]
  - text: Add the lentils and the soaking water, leaving any grit behind. Simmer for 20 minutes, until nearly tender.
    uses: [puy-lentils]
    timer: { minutes: 20, label: Lentils }
  - text: Stir in the passata and salt and keep simmering while you boil the rigatoni for 12 minutes, until just tender.
    uses: [passata, salt, rigatoni]
    timer: { minutes: 12, label: Rigatoni }
  - text: Save a cup of the cooking water, then drain the pasta. Toss with the ragù and enough of the water to loosen it.
