title: Swedish rice porridge with cherries
description: Risgrynsgröt is the slow, cinnamon-scented porridge of Swedish December mornings.
tags: [breakfast, swedish, winter]
minutes: 50
servings: 4
published: 2026-08-18
ingredients:
  - 200 g pudding-rice
  - 400 ml water
  - 0.25 tsp salt
  - 900 ml fortified-soy-drink
  - 300 g frozen-cherries
  - 2 tbsp maple-syrup
  - 1 tsp ground-cinnamon
  - 40 g flaked-almonds
steps:
  - text: Bring the rice, water and salt to the boil in a heavy pan. Cover and simmer over a low heat for 8 minutes, until the water is absorbed.
    uses: [pudding-rice, water, salt]
    timer: { minutes: 8, label: Rice }
  - text: Stir in the soya drink and return to a simmer. Cook over the lowest heat for 28 minutes, stirring often, until thick and soft.
    uses: [fortified-soy-drink]
    timer: { minutes: 28, label: Porridge }
  - text: Meanwhile, simmer the cherries and maple syrup over a medium heat for about 8 minutes, until syrupy.
    uses: [frozen-cherries, maple-syrup]
    timer: { minutes: 8, label: Cherries }
  - text: Spoon the porridge into bowls, dust with the cinnamon and top with the cherries and almonds.
    uses: [ground-cinnamon, flaked-almonds]
