title: Moules marinières
description: A steaming pot of mussels in wine and shallots, with bread for the liquor.
tags: [dinner, french, autumn, winter, one-pot]
minutes: 25
servings: 2
published: 2027-01-03
ingredients:
  - 900 g mussel, live, in the shell
  - 25 g butter
  - 3 shallot, finely chopped
  - 1 leek, finely sliced
  - 2 clove garlic, chopped
  - 150 ml white-wine
  - 15 g parsley, chopped
  - 0.5 baguette
steps:
  - text: Scrub the mussels and pull off their beards. Throw away any that are cracked or that stay open when tapped.
    uses: [mussel]
  - text: Soften the shallots, leek and garlic in the butter in a large pan over a medium heat for 5 minutes.
    uses: [shallot, leek, garlic, butter]
    timer: { minutes: 5, label: Shallots }
  - text: Add the wine and bring to the boil over a high heat. Add the mussels, cover and cook for 4 minutes, shaking twice, until they open.
    uses: [white-wine]
    timer: { minutes: 4, label: Mussels }
  - text: Throw away any that stay shut. Add the parsley and serve with the juices and the baguette.
    uses: [parsley, baguette]
