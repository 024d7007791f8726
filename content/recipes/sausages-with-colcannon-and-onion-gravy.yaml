title: Sausages with colcannon and onion gravy
description: Plant-based bangers on kale-flecked mash, with plenty of dark, sweet gravy.
tags: [dinner, irish, autumn, winter, family]
minutes: 30
servings: 2
published: 2026-03-14
ingredients:
  - 450 g floury-potato, peeled and diced
  - 120 g kale, shredded
  - 1.5 tbsp rapeseed-oil
  - 1 onion, thinly sliced
  - 4 vegan-sausage
  - 10 g plain-flour
  - 250 ml water
  - 1 tbsp balsamic-vinegar
  - 1 tbsp tomato-puree
  - 80 ml fortified-oat-drink
  - salt, to taste
steps:
  - text: Fry the sausages and onion in half the oil over a medium heat for 14 minutes, turning often, until both are well browned and the sausages are hot through.
    uses: [vegan-sausage, onion, rapeseed-oil]
    timer: { minutes: 14, label: Sausages }
  - text: Meanwhile, boil the potatoes for about 12 minutes, until soft, adding the kale for the last 4 minutes.
    uses: [floury-potato, kale]
    timer: { minutes: 12, label: Potatoes }
  - text: Lift out the sausages. Stir the flour and tomato purée into the onion, then the vinegar and water. Simmer for 4 minutes, until thick.
    uses: [plain-flour, tomato-puree, balsamic-vinegar, water]
    timer: { minutes: 4, label: Gravy }
  - text: Drain the potatoes and kale and mash with the oat drink, salt and remaining oil. Serve with the sausages and gravy.
    uses: [fortified-oat-drink, rapeseed-oil, salt]
