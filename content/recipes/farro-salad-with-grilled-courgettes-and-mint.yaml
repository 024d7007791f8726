title: Farro salad with grilled courgettes and mint
description: Chewy grains, charred courgettes and chickpeas in a lemon dressing that improves by lunchtime.
tags: [lunch, dinner, italian, summer, salad, lunchbox]
minutes: 30
servings: 2
published: 2026-08-23
ingredients:
  - 120 g farro, pearled
  - 2 courgette, sliced on the diagonal
  - 2.5 tbsp olive-oil
  - 1 lemon
  - 1 clove garlic, crushed
  - 0.25 tsp salt
  - 1 can chickpea, drained and rinsed
  - 150 g cherry-tomato, halved
  - 10 g mint, leaves torn
steps:
  - text: Boil the farro in plenty of water for 22 minutes, until tender but chewy, then drain well.
    uses: [farro]
    timer: { minutes: 22, label: Farro }
  - text: Meanwhile, toss the courgettes with a third of the oil. Cook in batches on a very hot griddle for 2 minutes a side, until striped and tender.
    uses: [courgette, olive-oil]
  - text: Whisk the remaining oil with the garlic, salt and the zest and juice of the lemon.
    uses: [olive-oil, garlic, salt, lemon]
  - text: Toss the warm farro and courgettes in the dressing with the chickpeas, tomatoes and mint.
    uses: [chickpea, cherry-tomato, mint]
