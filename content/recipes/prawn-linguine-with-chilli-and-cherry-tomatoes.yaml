title: Prawn linguine with chilli and cherry tomatoes
description: Sweet prawns and burst tomatoes in garlicky oil, as served along the Amalfi coast.
tags: [lunch, dinner, italian, summer, pasta]
minutes: 20
servings: 2
published: 2026-12-12
ingredients:
  - 170 g linguine
  - 2 tbsp olive-oil
  - 3 clove garlic, sliced
  - 1 red-chilli, finely chopped
  - 250 g cherry-tomato, halved
  - 0.25 tsp salt
  - 250 g prawn, raw and peeled
  - 0.5 lemon
  - 10 g parsley, chopped
steps:
  - text: Boil the linguine for 10 minutes, until just tender.
    uses: [linguine]
    timer: { minutes: 10, label: Linguine }
  - text: Meanwhile, fry the garlic and chilli in the oil over a medium heat for 1 minute. Add the tomatoes and salt and cook for 4 minutes, until they collapse.
    uses: [garlic, red-chilli, olive-oil, cherry-tomato, salt]
    timer: { minutes: 4, label: Tomatoes }
  - text: Add the prawns and cook for 3 minutes, turning once, until pink and opaque right through.
    uses: [prawn]
    timer: { minutes: 3, label: Prawns }
  - text: Lift in the pasta with a splash of its water. Toss with the parsley and the juice of the lemon.
    uses: [parsley, lemon]
