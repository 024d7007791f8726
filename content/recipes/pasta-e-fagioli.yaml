title: Pasta e fagioli
description: A Venetian bean soup with pasta, thick and creamy from nothing but its own borlotti.
tags: [lunch, dinner, italian, autumn, winter, soup, pasta, one-pot, budget]
minutes: 40
servings: 4
published: 2026-12-18
ingredients:
  - 4 tbsp olive-oil
  - 1 onion, finely chopped
  - 2 carrot, finely diced
  - 2 stalk celery, finely diced
  - 3 clove garlic, chopped
  - 5 g sage, chopped
  - 200 g passata
  - 3 can borlotti-beans, drained and rinsed
  - 1200 ml low-salt-vegetable-stock
  - 200 g macaroni
  - 0.5 tsp black-pepper
steps:
  - text: Soften the onion, carrots and celery in half the oil in a large pan over a medium heat for 7 minutes. Stir in the garlic and sage.
    uses: [onion, carrot, celery, olive-oil, garlic, sage]
    timer: { minutes: 7, label: Vegetables }
  - text: Add the passata, beans and stock and simmer for 6 minutes. Blend about a third of the soup and stir it back in.
    uses: [passata, borlotti-beans, low-salt-vegetable-stock]
    timer: { minutes: 6, label: Beans }
  - text: Add the macaroni and simmer for 10 minutes, stirring often so it does not catch, until tender.
    uses: [macaroni]
    timer: { minutes: 10, label: Pasta }
  - text: Serve with the remaining oil and the pepper on top.
    uses: [olive-oil, black-pepper]
