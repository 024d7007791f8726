title: Panzanella with cannellini beans
description: Torn bread drinks up the juice of ripe tomatoes in Tuscany's salad for the hottest days.
tags: [lunch, dinner, italian, summer, salad]
minutes: 20
servings: 2
published: 2026-08-12
ingredients:
  - 130 g ciabatta, torn into chunks
  - 4 tomato, ripe, cut into chunks
  - 0.5 red-onion, thinly sliced
  - 0.5 cucumber, chopped
  - 1 can cannellini-beans, drained and rinsed
  - 3 tbsp extra-virgin-olive-oil
  - 1.5 tbsp red-wine-vinegar
  - 0.25 tsp salt
  - 15 g basil
steps:
  - text: Toss the tomatoes and onion with the salt and vinegar in a large bowl, pressing lightly to start the juices.
    uses: [tomato, red-onion, salt, red-wine-vinegar]
  - text: Toss the ciabatta with a third of the oil and toast in a frying pan over a medium heat for 5 minutes, until crisp at the edges.
    uses: [ciabatta, extra-virgin-olive-oil]
    timer: { minutes: 5, label: Bread }
  - text: Add to the tomatoes with the cucumber, beans and remaining oil. Leave for 7 minutes, until the bread is juicy but still chewy.
    uses: [cucumber, cannellini-beans, extra-virgin-olive-oil]
    timer: { minutes: 7, label: Soak }
  - text: Tear in the basil, toss once more and serve.
    uses: [basil]
