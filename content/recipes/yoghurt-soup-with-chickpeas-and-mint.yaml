title: Yoghurt soup with chickpeas and mint
description: Yayla çorbası is creamy, tangy and soothing, with a swirl of minted butter.
tags: [lunch, dinner, turkish, spring, winter, soup, family]
minutes: 30
servings: 2
published: 2026-10-20
ingredients:
  - 60 g long-grain-rice
  - 650 ml low-salt-vegetable-stock, hot
  - 350 g greek-yoghurt
  - 15 g plain-flour
  - 1 can chickpea, drained and rinsed
  - 20 g unsalted-butter
  - 2 tsp dried-mint
  - 0.5 tsp paprika
steps:
  - text: Simmer the rice in the stock in a covered saucepan for 12 minutes, until soft.
    uses: [long-grain-rice, low-salt-vegetable-stock]
    timer: { minutes: 12, label: Rice }
  - text: Whisk the yoghurt and flour in a bowl until smooth. Gradually whisk in a few ladles of the hot stock.
    uses: [greek-yoghurt, plain-flour]
  - text: Stir this into the pan with the chickpeas. Simmer very gently for 8 minutes, stirring, until lightly thickened.
    uses: [chickpea]
    timer: { minutes: 8, label: Soup }
  - text: Melt the butter in a small pan over a medium heat. Add the mint and paprika, let them foam and spoon over the soup.
    uses: [unsalted-butter, dried-mint, paprika]
