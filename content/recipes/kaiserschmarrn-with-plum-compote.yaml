title: Kaiserschmarrn with plum compote
description: A fluffy Alpine pancake, torn into pieces and caramelised in butter, so that flipping it cannot go wrong.
tags: [breakfast, austrian, summer, autumn]
minutes: 25
servings: 2
published: 2026-10-18
ingredients:
  - 3 egg, separated
  - 80 g plain-flour
  - 125 ml milk
  - 6 tsp sugar
  - 20 g raisins
  - 20 g butter
  - 4 plum, stoned and quartered
  - 40 ml water
steps:
  - text: Simmer the plums, water and a third of the sugar in a covered pan over a low heat for 10 minutes, until soft. Make the pancake while they cook.
    uses: [plum, water, sugar]
    timer: { minutes: 10, label: Plums }
  - text: Whisk the egg yolks, flour and milk until smooth. With a clean whisk, beat the whites with half the remaining sugar to soft peaks, then fold them in.
    uses: [egg, plain-flour, milk, sugar]
  - text: Melt half the butter in a large frying pan over a medium-low heat. Pour in the batter, scatter with the raisins, cover and cook for 6 minutes, until golden below.
    uses: [butter, raisins]
    timer: { minutes: 6, label: Pancake }
  - text: Cut into quarters, turn and cook for 2 minutes, until set. Tear into pieces with two forks.
    timer: { minutes: 2, label: Second side }
  - text: Add the remaining butter and sugar and toss over a medium-high heat for 2 minutes, until caramelised. Serve with the plums.
    uses: [butter, sugar]
