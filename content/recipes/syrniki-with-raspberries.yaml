title: Syrniki with raspberries
description: Plump curd cheese pancakes, golden outside and soft as cheesecake within.
tags: [breakfast, ukrainian, summer]
minutes: 25
servings: 2
published: 2026-01-13
ingredients:
  - 400 g quark, thick and well drained
  - 1 egg
  - 80 g plain-flour
  - 4 tsp sugar
  - 0.5 tsp baking-powder
  - 1.5 tbsp sunflower-oil
  - 150 g raspberry
  - 60 g greek-yoghurt
steps:
  - text: Mix the quark, egg, sugar, baking powder and three quarters of the flour to a soft, sticky dough.
    uses: [quark, egg, sugar, baking-powder, plain-flour]
  - text: Drop heaped spoonfuls into the remaining flour, turn to coat and pat into rounds about 1.5 cm thick.
    uses: [plain-flour]
  - text: Heat the oil in a large non-stick pan over a medium-low heat. Cover and fry for 5 minutes a side, until golden, puffed and firm in the middle.
    uses: [sunflower-oil]
    timer: { minutes: 5, label: Each side }
  - text: Crush half the raspberries. Serve the syrniki with the yoghurt and the crushed and whole berries.
    uses: [raspberry, greek-yoghurt]
