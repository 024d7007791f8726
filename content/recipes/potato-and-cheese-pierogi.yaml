title: Potato and cheese pierogi
description: Tender half-moons with a peppery potato and curd cheese filling, under buttery fried onion.
tags: [dinner, polish, spring, summer, autumn, winter, batch]
minutes: 90
servings: 4
published: 2026-07-14
ingredients:
  - 320 g plain-flour
  - 170 ml water, hot
  - 1 tbsp sunflower-oil
  - 1 tsp salt
  - 450 g floury-potato, peeled and cut into chunks
  - 40 g butter
  - 3 onion, finely chopped
  - 250 g quark, well drained
  - 1 tsp black-pepper
  - 100 g soured-cream
  - 5 g chives, snipped
steps:
  - text: Keep back a little flour for rolling. Knead the rest with the water, oil and half the salt for 5 minutes, until smooth. Cover and rest while you make the filling.
    uses: [plain-flour, water, sunflower-oil, salt]
  - text: Boil the potatoes for 15 minutes, until soft. Meanwhile, fry the onions in the butter over a medium heat for the same time, until golden.
    uses: [floury-potato, onion, butter]
    timer: { minutes: 15, label: Potatoes }
  - text: Drain and mash the potatoes. Cool for 10 minutes, then mix in the quark, pepper, remaining salt and half the onions.
    uses: [quark, black-pepper, salt]
    timer: { minutes: 10, label: Cool }
  - text: Roll the dough 2 mm thick and cut 8 cm rounds. Put a small spoonful of filling on each, fold over and pinch firmly shut.
  - text: Simmer in batches in a large pan of water for 2 minutes after they float, until the edges are tender.
    timer: { minutes: 2, label: Pierogi }
  - text: Serve with the remaining onions, the soured cream and the chives.
    uses: [soured-cream, chives]
