title: Senegalese black-eyed bean salad
description: Saladu ñebbe is crunchy, limey and a little hot, and only improves in a lunchbox.
tags: [lunch, dinner, senegalese, summer, salad, no-cook, lunchbox]
minutes: 15
servings: 2
published: 2026-07-28
ingredients:
  - 1 tbsp olive-oil
  - 1 lime
  - 0.5 red-chilli, finely chopped
  - 0.25 tsp salt
  - 1 can black-eyed-beans, drained and rinsed
  - 1 red-pepper, diced
  - 0.5 cucumber, diced
  - 3 spring-onion, sliced
  - 20 g parsley, chopped
  - 0.5 avocado, diced
  - 2 slice crusty-bread
steps:
  - text: Whisk the oil with the juice of the lime, the chilli and salt in a large bowl.
    uses: [olive-oil, lime, red-chilli, salt]
  - text: Stir in the beans, red pepper, cucumber, spring onions and parsley. Leave for 5 minutes to soak up the dressing.
    uses: [black-eyed-beans, red-pepper, cucumber, spring-onion, parsley]
    timer: { minutes: 5, label: Marinate }
  - text: Fold in the avocado and serve with the bread.
    uses: [avocado, crusty-bread]
