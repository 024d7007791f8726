title: Chorizo and butter bean stew
description: A little chorizo flavours a whole pan of creamy beans and greens.
tags: [lunch, dinner, spanish, autumn, winter, one-pot]
minutes: 20
servings: 2
published: 2026-03-03
ingredients:
  - 50 g chorizo, sliced
  - 0.5 tbsp olive-oil
  - 1 onion, chopped
  - 1 tsp smoked-paprika
  - 250 g passata
  - 100 ml water
  - 1.5 can butter-beans, drained and rinsed
  - 100 g kale, shredded
  - 2 slice crusty-bread
steps:
  - text: Fry the chorizo and onion in the oil over a medium heat for 5 minutes, until the fat runs red and the onion is soft.
    uses: [chorizo, onion, olive-oil]
    timer: { minutes: 5, label: Chorizo }
  - text: Stir in the paprika, then the passata, water, beans and kale.
    uses: [smoked-paprika, passata, water, butter-beans, kale]
  - text: Cover and simmer for 9 minutes, until the kale is tender and the chorizo is cooked through. Serve with the bread.
    uses: [crusty-bread]
    timer: { minutes: 9, label: Stew }
