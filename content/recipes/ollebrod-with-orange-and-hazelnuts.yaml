title: Øllebrød with orange and hazelnuts
description: Denmark's thrifty rye bread porridge is dark and malty, and a fine use for the end of the loaf.
tags: [breakfast, danish, winter, budget]
minutes: 20
servings: 2
published: 2026-04-12
ingredients:
  - 4 slice rye-bread, crumbled
  - 300 ml water
  - 150 ml apple-juice
  - 1 orange
  - 0.5 tsp ground-cinnamon
  - 1 tbsp malt-extract
  - 150 g fortified-soy-yoghurt
  - 20 g hazelnut, chopped
steps:
  - text: Put the bread, water, apple juice and cinnamon in a saucepan and grate in the zest of the orange.
    uses: [rye-bread, water, apple-juice, ground-cinnamon, orange]
  - text: Bring to a simmer and cook over a low heat for 12 minutes, whisking often, until the bread collapses into a thick porridge.
    uses: []
    timer: { minutes: 12, label: Porridge }
  - text: Meanwhile, peel and slice the orange.
    uses: [orange]
  - text: Whisk in the malt extract. Serve with the yoghurt, orange slices and hazelnuts.
    uses: [malt-extract, fortified-soy-yoghurt, hazelnut]
