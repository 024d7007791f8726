title: Cold sesame noodles with smashed cucumber
description: Chilled noodles in a creamy, garlicky sesame dressing, with craggy chunks of cucumber.
tags: [lunch, dinner, chinese, salad, lunchbox, summer]
minutes: 15
servings: 2
published: 2026-03-11
ingredients:
  - 140 g wheat-noodles
  - 120 g edamame
  - 1 cucumber
  - 2 tbsp rice-vinegar
  - 3 tbsp tahini
  - 1.5 tbsp soy-sauce
  - 2 tsp sugar
  - 1 clove garlic, grated
  - 45 ml water
  - 1 tbsp chilli-crisp
  - 0.5 tbsp sesame-seeds
steps:
  - text: Boil the noodles and edamame for 4 minutes, until tender. Rinse until cold and drain well.
    uses: [wheat-noodles, edamame]
    timer: { minutes: 4, label: Noodles }
  - text: Bash the cucumber with a rolling pin until it splits. Chop roughly and toss with half the vinegar.
    uses: [cucumber, rice-vinegar]
  - text: Whisk the tahini, soy sauce, sugar, garlic and remaining vinegar, then add the water gradually until it pours.
    uses: [tahini, soy-sauce, sugar, garlic, rice-vinegar, water]
  - text: Toss the noodles in the dressing and top with the cucumber, chilli crisp and sesame seeds.
    uses: [chilli-crisp, sesame-seeds]
