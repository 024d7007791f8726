title: Seitan saltado
description: Lima's stir-fry of onion, tomato and soy sauce, tossed with chips at the last second.
tags: [lunch, dinner, peruvian, spring, summer, autumn, winter]
minutes: 45
servings: 2
published: 2026-02-22
ingredients:
  - 500 g floury-potato, cut into thin chips
  - 2.5 tbsp vegetable-oil
  - 220 g seitan, cut into strips
  - 1 red-onion, cut into wedges
  - 1 red-chilli, sliced
  - 2 clove garlic, sliced
  - 2 tomato, cut into wedges
  - 1.5 tbsp soy-sauce
  - 1 tbsp red-wine-vinegar
  - 10 g coriander, chopped
steps:
  - text: Heat the oven to 230°C (210°C fan). Toss the potatoes with half the oil and roast for 28 minutes, turning once, until crisp.
    uses: [floury-potato, vegetable-oil]
    timer: { minutes: 28, label: Chips }
  - text: When the chips are nearly done, heat the remaining oil in a wok over a high heat. Sear the seitan for 3 minutes, until browned.
    uses: [vegetable-oil, seitan]
    timer: { minutes: 3, label: Seitan }
  - text: Add the onion, chilli and garlic and toss for 2 minutes. Add the tomatoes, soy sauce and vinegar and toss until the tomatoes just soften.
    uses: [red-onion, red-chilli, garlic, tomato, soy-sauce, red-wine-vinegar]
    timer: { minutes: 2, label: Onion }
  - text: Fold in the chips and coriander and serve at once.
    uses: [coriander]
