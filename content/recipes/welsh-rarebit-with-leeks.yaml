title: Welsh rarebit with leeks
description: Cheese on toast at its best, sharp with mustard and laid over buttery leeks.
tags: [lunch, welsh, winter, spring]
minutes: 15
servings: 2
published: 2026-06-22
ingredients:
  - 10 g butter
  - 2 leek, thinly sliced
  - 100 g cheddar, grated
  - 1 egg
  - 30 ml milk
  - 1.5 tsp english-mustard
  - 4 slice wholemeal-bread
  - 40 g watercress
steps:
  - text: Cook the leeks in the butter in a covered pan over a medium heat for 6 minutes, until soft.
    uses: [leek, butter]
    timer: { minutes: 6, label: Leeks }
  - text: Meanwhile, toast the bread under a hot grill. Beat together the Cheddar, egg, milk and mustard.
    uses: [wholemeal-bread, cheddar, egg, milk, english-mustard]
  - text: Pile the leeks on the toast and spread the cheese mixture right to the edges.
  - text: Grill for 4 minutes, until puffed, set and browned. Serve with the watercress.
    uses: [watercress]
    timer: { minutes: 4, label: Grill }
