title: Sweet couscous with apricots and almonds
description: "A quick version of seffa: fluffy cinnamon couscous with fresh fruit and toasted nuts."
tags: [breakfast, moroccan, summer]
minutes: 15
servings: 2
published: 2026-05-29
ingredients:
  - 240 ml fortified-almond-drink
  - 30 g raisins
  - 2 tsp sugar
  - 1 tsp ground-cinnamon
  - 120 g couscous
  - 30 g flaked-almonds
  - 0.5 tsp orange-blossom-water
  - 4 apricot, stoned and quartered
  - 3 g mint
steps:
  - text: Bring the almond drink to a simmer with the raisins, sugar and half the cinnamon. Stir in the couscous, cover and leave off the heat for 6 minutes, until swollen.
    uses: [fortified-almond-drink, raisins, sugar, ground-cinnamon, couscous]
    timer: { minutes: 6, label: Couscous }
  - text: Meanwhile, toast the almonds in a dry pan over a medium heat for 2 minutes, until golden.
    uses: [flaked-almonds]
    timer: { minutes: 2, label: Almonds }
  - text: Fluff the couscous with the orange blossom water and mound it in bowls. Top with the apricots, almonds, mint and remaining cinnamon.
    uses: [orange-blossom-water, apricot, mint, ground-cinnamon]
