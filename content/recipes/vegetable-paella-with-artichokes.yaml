title: Vegetable paella with artichokes
description: Saffron rice cooked wide and shallow, so that it catches into a toasty crust underneath.
tags: [lunch, dinner, spanish, spring, summer, one-pot]
minutes: 45
servings: 4
published: 2026-06-18
ingredients:
  - 4 tbsp olive-oil
  - 1 onion, finely chopped
  - 2 red-pepper, sliced
  - 200 g green-beans, halved
  - 4 clove garlic, chopped
  - 2 tomato, grated
  - 2 tsp smoked-paprika
  - 2 pinch saffron
  - 300 g paella-rice
  - 1000 ml low-salt-gluten-free-vegetable-stock, hot
  - 1 can butter-beans, drained and rinsed
  - 240 g artichoke-hearts, drained and halved
  - 0.25 tsp salt
  - 1 lemon, cut into wedges
steps:
  - text: Heat the oil in your widest pan over a medium-high heat. Fry the onion, peppers and green beans for 7 minutes, until browning.
    uses: [olive-oil, onion, red-pepper, green-beans]
    timer: { minutes: 7, label: Vegetables }
  - text: Add the garlic, tomatoes and paprika and cook for 3 minutes, until jammy. Stir in the rice.
    uses: [garlic, tomato, smoked-paprika, paella-rice]
    timer: { minutes: 3, label: Tomatoes }
  - text: Add the stock, saffron, salt and butter beans and shake level. Boil for 8 minutes without stirring.
    uses: [low-salt-gluten-free-vegetable-stock, saffron, salt, butter-beans]
    timer: { minutes: 8, label: Rice }
  - text: Lay the artichokes on top. Cook over a low heat for 10 minutes, until the rice is tender and crackles underneath.
    uses: [artichoke-hearts]
    timer: { minutes: 10, label: Low heat }
  - text: Cover and rest off the heat for 5 minutes. Serve with the lemon.
    uses: [lemon]
    timer: { minutes: 5, label: Rest }
