title: Mustard-roasted roots with tempeh and sprouts
description: The best of a roast dinner on one tray, glazed with maple syrup and wholegrain mustard.
tags: [dinner, british, winter, traybake]
minutes: 45
servings: 2
published: 2026-02-03
ingredients:
  - 200 g parsnip, cut into thin batons
  - 200 g potato, cut into 2 cm cubes
  - 1.5 tbsp rapeseed-oil
  - 0.5 tsp salt
  - 240 g tempeh, cubed
  - 250 g brussels-sprouts, halved
  - 3 g rosemary, leaves chopped
  - 4 tsp wholegrain-mustard
  - 1 tbsp maple-syrup
  - 1 tbsp cider-vinegar
steps:
  - text: Heat the oven to 220°C (200°C fan). Toss the parsnips and potatoes with half the oil on a large tray and roast for 8 minutes.
    uses: [parsnip, potato, rapeseed-oil]
    timer: { minutes: 8, label: Roots }
  - text: Add the tempeh, sprouts, rosemary, salt and remaining oil. Toss and roast for 18 minutes, until browned and tender.
    uses: [tempeh, brussels-sprouts, rosemary, salt, rapeseed-oil]
    timer: { minutes: 18, label: Traybake }
  - text: Mix the mustard, maple syrup and vinegar and stir through. Roast for 5 minutes more, until sticky.
    uses: [wholegrain-mustard, maple-syrup, cider-vinegar]
    timer: { minutes: 5, label: Glaze }
