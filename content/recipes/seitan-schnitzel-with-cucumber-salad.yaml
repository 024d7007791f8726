title: Seitan schnitzel with cucumber salad
description: Thin, crunchy cutlets with lemon, parsley potatoes and a sweet-sharp dill salad.
tags: [lunch, dinner, austrian, spring, summer]
minutes: 30
servings: 2
published: 2026-04-05
ingredients:
  - 300 g new-potato, halved
  - 1 cucumber, very thinly sliced
  - 1.5 tbsp white-wine-vinegar
  - 1 tsp sugar
  - 5 g dill, chopped
  - 25 g plain-flour
  - 50 ml water
  - 2 tsp dijon-mustard
  - 200 g seitan, cut into wide, thin slices
  - 45 g breadcrumbs
  - 2.5 tbsp rapeseed-oil
  - 5 g parsley, chopped
  - 0.5 lemon
steps:
  - text: Boil the potatoes for 15 minutes, until tender. Meanwhile, toss the cucumber with the vinegar, sugar and dill.
    uses: [new-potato, cucumber, white-wine-vinegar, sugar, dill]
    timer: { minutes: 15, label: Potatoes }
  - text: Whisk the flour, water and mustard to a thin batter. Dip in the seitan, then press into the breadcrumbs.
    uses: [plain-flour, water, dijon-mustard, seitan, breadcrumbs]
  - text: Fry in the oil over a medium-high heat for 3 minutes a side, until deep gold.
    uses: [rapeseed-oil]
    timer: { minutes: 3, label: Each side }
  - text: Drain the potatoes and toss with the parsley. Serve with the schnitzels, cucumber and lemon.
    uses: [parsley, lemon]
