title: Bibim guksu
description: Ice-cold thin noodles in a spicy, sweet and vinegary sauce with kimchi, cucumber and egg.
tags: [lunch, dinner, korean, salad, summer]
minutes: 20
servings: 2
published: 2026-05-22
ingredients:
  - 2 egg
  - 150 g wheat-noodles, thin
  - 2 tbsp gochujang
  - 2 tbsp rice-vinegar
  - 3 tsp sugar
  - 1 tbsp sesame-oil
  - 100 g vegan-kimchi, chopped
  - 0.5 cucumber, in matchsticks
  - 80 g red-cabbage, finely shredded
  - 0.5 tbsp sesame-seeds
steps:
  - text: Boil the eggs for 8 minutes, then cool under the tap, peel and halve.
    uses: [egg]
    timer: { minutes: 8, label: Eggs }
  - text: Meanwhile, boil the noodles for 3 minutes, until just tender. Rinse until very cold and drain well.
    uses: [wheat-noodles]
    timer: { minutes: 3, label: Noodles }
  - text: Mix the gochujang, vinegar, sugar, sesame oil and kimchi in a large bowl and toss the noodles through.
    uses: [gochujang, rice-vinegar, sugar, sesame-oil, vegan-kimchi]
  - text: Divide between bowls and top with the cucumber, cabbage, eggs and sesame seeds.
    uses: [cucumber, red-cabbage, sesame-seeds]
