title: Tofu katsu curry
description: Crunchy panko-crumbed tofu with rice and a smooth, mild curry sauce sweetened with carrot and apple.
tags: [dinner, japanese, curry, family, spring, summer, autumn, winter]
minutes: 40
servings: 2
published: 2026-06-19
ingredients:
  - 2.5 tbsp vegetable-oil
  - 1 onion, chopped
  - 1 carrot, thinly sliced
  - 0.5 apple, grated
  - 3 tsp curry-powder, mild
  - 30 g plain-flour
  - 400 ml water
  - 1.5 tbsp soy-sauce
  - 100 g sushi-rice, rinsed
  - 220 g firm-tofu, in 1 cm slabs
  - 45 g panko
  - 100 g white-cabbage, very finely shredded
steps:
  - text: Soften the onion and carrot in a little of the oil over a medium heat for 6 minutes. Stir in the curry powder and a third of the flour.
    uses: [onion, carrot, vegetable-oil, curry-powder, plain-flour]
    timer: { minutes: 6, label: Onion }
  - text: Add the apple, soy sauce and most of the water. Simmer for 12 minutes, until the carrot is soft, then blend until smooth.
    uses: [apple, soy-sauce, water]
    timer: { minutes: 12, label: Sauce }
  - text: Meanwhile, boil the rice in plenty of water for 13 minutes, until tender. Drain and cover.
    uses: [sushi-rice]
    timer: { minutes: 13, label: Rice }
  - text: Whisk the remaining flour with enough of the remaining water to make a thin batter. Dip the tofu in it, then press into the panko.
    uses: [plain-flour, water, firm-tofu, panko]
  - text: Fry in the remaining oil over a medium heat for 3 minutes a side, until deep gold. Slice and serve with the rice, sauce and cabbage.
    uses: [vegetable-oil, white-cabbage]
    timer: { minutes: 3, label: Each side }
