title: Champorado
description: Filipino chocolate rice porridge, dark and glossy, with a swirl of coconut milk and sliced banana.
tags: [breakfast, filipino, family, autumn, winter, one-pot]
minutes: 30
servings: 2
published: 2026-07-07
ingredients:
  - 110 g glutinous-rice, rinsed
  - 400 ml water
  - 300 ml fortified-coconut-drink
  - 3 tbsp cocoa-powder
  - 1.5 tbsp dark-brown-sugar
  - 60 ml coconut-milk
  - 1 banana, sliced
steps:
  - text: Bring the glutinous rice and water to the boil, then simmer over a low heat for 12 minutes, stirring often, until most of the water has gone.
    uses: [glutinous-rice, water]
    timer: { minutes: 12, label: Rice }
  - text: Whisk the cocoa and sugar into the coconut drink and pour it into the pan.
    uses: [cocoa-powder, dark-brown-sugar, fortified-coconut-drink]
  - text: Simmer for 10 minutes, stirring so that it does not catch, until thick and the grains are soft right through.
    timer: { minutes: 10, label: Porridge }
  - text: Ladle into bowls, swirl in the coconut milk and top with the banana.
    uses: [coconut-milk, banana]
