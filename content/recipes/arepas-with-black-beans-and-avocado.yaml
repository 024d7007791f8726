title: Arepas with black beans and avocado
description: Crusty corn cakes, soft inside, split and stuffed with cumin-scented beans.
tags: [breakfast, lunch, venezuelan, spring, summer, autumn, winter]
minutes: 30
servings: 2
published: 2026-10-15
ingredients:
  - 130 g precooked-cornmeal
  - 0.5 tsp salt
  - 220 ml water, warm
  - 1 tbsp vegetable-oil
  - 1 clove garlic, crushed
  - 1 tsp ground-cumin
  - 1 can black-beans, lightly drained
  - 1 avocado, sliced
  - 5 g coriander
  - 0.5 lime
steps:
  - text: Stir the cornmeal and half the salt into the water. Rest for 3 minutes, then knead into a soft dough and pat into palm-sized discs, 1.5 cm thick.
    uses: [precooked-cornmeal, salt, water]
    timer: { minutes: 3, label: Dough }
  - text: Heat half the oil in a frying pan over a medium heat. Cook the arepas for 7 minutes a side, until crusty and hollow-sounding when tapped.
    uses: [vegetable-oil]
    timer: { minutes: 7, label: Each side }
  - text: Meanwhile, fry the garlic and cumin in the remaining oil over a medium heat for 1 minute. Add the beans and remaining salt and cook for 4 minutes, crushing lightly.
    uses: [garlic, ground-cumin, vegetable-oil, black-beans, salt]
    timer: { minutes: 4, label: Beans }
  - text: Split the arepas and fill with the beans, avocado and coriander. Squeeze in the lime.
    uses: [avocado, coriander, lime]
