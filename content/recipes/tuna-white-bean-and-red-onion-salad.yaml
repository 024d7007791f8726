title: Tuna, white bean and red onion salad
description: "Tonno e fagioli is the Tuscan cupboard lunch: tinned fish and beans, a sharp onion and good oil."
tags: [lunch, italian, spring, summer, autumn, winter, salad, no-cook, lunchbox]
minutes: 10
servings: 2
published: 2026-04-28
ingredients:
  - 0.5 red-onion, thinly sliced
  - 1.5 tbsp red-wine-vinegar
  - 1 can cannellini-beans, drained and rinsed
  - 2 can tuna, drained
  - 150 g cherry-tomato, halved
  - 15 g parsley, chopped
  - 2 tbsp extra-virgin-olive-oil
  - 2 slice crusty-bread
steps:
  - text: Toss the onion with the vinegar in a large bowl and leave for 5 minutes to lose its bite.
    uses: [red-onion, red-wine-vinegar]
    timer: { minutes: 5, label: Onion }
  - text: Add the beans, tomatoes, parsley and oil and mix well.
    uses: [cannellini-beans, cherry-tomato, parsley, extra-virgin-olive-oil]
  - text: Fold in the tuna in large flakes and serve with the bread.
    uses: [tuna, crusty-bread]
