title: Sweet polenta with apricots
description: A smooth, sunny porridge of cornmeal and lemon zest, with apricots caramelised in the pan.
tags: [breakfast, italian, summer]
minutes: 15
servings: 2
published: 2027-01-04
ingredients:
  - 90 g polenta, quick-cook
  - 500 ml fortified-rice-drink
  - 0.5 lemon, zest only
  - 6 apricot, stoned and halved
  - 1 tbsp maple-syrup
  - 3 tbsp pumpkin-seeds
steps:
  - text: Toast the pumpkin seeds in a dry frying pan over a medium heat for 2 minutes, until they pop, then tip out.
    uses: [pumpkin-seeds]
  - text: Add the maple syrup and the apricots, cut side down. Cook for 3 minutes, until golden and soft.
    uses: [maple-syrup, apricot]
    timer: { minutes: 3, label: Apricots }
  - text: Bring the rice drink to a simmer with the grated zest of the lemon. Whisk in the polenta and stir over a low heat for 5 minutes, until thick.
    uses: [fortified-rice-drink, lemon, polenta]
    timer: { minutes: 5, label: Polenta }
  - text: Pour into bowls at once and top with the apricots and seeds.
    uses: []
