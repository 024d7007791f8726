title: Hungarian goulash with soya chunks
description: A brick-red stew that owes everything to slow-cooked onions, caraway and a great deal of sweet paprika.
tags: [lunch, dinner, hungarian, autumn, winter, one-pot, batch]
minutes: 55
servings: 4
published: 2026-05-25
ingredients:
  - 220 g soya-chunks
  - 4 tbsp sunflower-oil
  - 3 onion, chopped
  - 3 clove garlic, chopped
  - 1 tsp caraway-seeds
  - 8 tsp paprika
  - 2 tbsp tomato-puree
  - 1100 ml low-salt-gluten-free-vegetable-stock
  - 2 red-pepper, chopped
  - 2 carrot, sliced
  - 600 g potato, peeled and cubed
  - 0.5 tsp salt
  - 10 g parsley, chopped
steps:
  - text: Cover the soya chunks with boiling water. Meanwhile, cook the onions in the oil in a large pan over a medium heat for 10 minutes, until golden.
    uses: [soya-chunks, onion, sunflower-oil]
    timer: { minutes: 10, label: Onions }
  - text: Drain the chunks, rinse until cool and squeeze dry. Fry with the onions, garlic and caraway for 4 minutes.
    uses: [garlic, caraway-seeds]
    timer: { minutes: 4, label: Soya }
  - text: Off the heat, stir in the paprika, which turns bitter if it scorches. Add the tomato purée, stock, peppers, carrots, potatoes and salt.
    uses: [paprika, tomato-puree, low-salt-gluten-free-vegetable-stock, red-pepper, carrot, potato, salt]
  - text: Simmer, half covered, for 28 minutes, until the potatoes are tender and have thickened the sauce. Scatter with the parsley.
    uses: [parsley]
    timer: { minutes: 28, label: Goulash }
