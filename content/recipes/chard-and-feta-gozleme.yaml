title: Chard and feta gözleme
description: Thin yoghurt dough folded around greens and cheese and blistered in a pan.
tags: [lunch, dinner, turkish, spring, autumn]
minutes: 45
servings: 2
published: 2026-11-28
ingredients:
  - 170 g plain-flour
  - 130 g yoghurt
  - 0.5 tsp baking-powder
  - 150 g chard, leaves finely shredded
  - 110 g feta, crumbled
  - 2 spring-onion, sliced
  - 1 tsp aleppo-pepper
  - 1 tbsp olive-oil
  - 0.5 lemon, cut into wedges
steps:
  - text: Keep back a little flour for rolling. Knead the rest with the yoghurt and baking powder for 3 minutes, until smooth. Cover and rest for 10 minutes.
    uses: [plain-flour, yoghurt, baking-powder]
    timer: { minutes: 10, label: Dough }
  - text: Meanwhile, scrunch the chard in a bowl until it wilts. Mix in the feta, spring onions and Aleppo pepper.
    uses: [chard, feta, spring-onion, aleppo-pepper]
  - text: Divide the dough into two pieces per person and roll each very thin on the floured worktop. Cover half of each with filling, fold and press to seal.
    uses: [plain-flour]
  - text: Brush with the oil. Cook in batches in a large pan over a medium heat for 3 minutes a side, until blistered. Cut up and serve with the lemon.
    uses: [olive-oil, lemon]
    timer: { minutes: 3, label: Each side }
