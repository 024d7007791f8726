title: New potato and radish smørrebrød
description: Denmark's open sandwich of potato on dark rye, with a lemony bean spread and a heap of chives.
tags: [lunch, danish, spring, summer]
minutes: 20
servings: 2
published: 2026-01-30
ingredients:
  - 250 g new-potato, sliced 1 cm thick
  - 4 slice rye-bread
  - 0.5 can cannellini-beans, drained and rinsed
  - 2 tbsp vegan-mayonnaise
  - 1 tsp wholegrain-mustard
  - 0.5 lemon
  - 80 g radish, thinly sliced
  - 10 g chives, snipped
  - 0.25 tsp black-pepper
steps:
  - text: Boil the potatoes for 8 minutes, until a knife slips in. Cool under the cold tap and pat dry.
    uses: [new-potato]
    timer: { minutes: 8, label: Potatoes }
  - text: Meanwhile, mash the beans with the mayonnaise, mustard and the juice of the lemon until spreadable.
    uses: [cannellini-beans, vegan-mayonnaise, wholegrain-mustard, lemon]
  - text: Spread thickly over the rye bread, right to the edges.
    uses: [rye-bread]
  - text: Overlap the potato and radishes on top and finish with the chives and pepper. Eat with a knife and fork.
    uses: [radish, chives, black-pepper]
