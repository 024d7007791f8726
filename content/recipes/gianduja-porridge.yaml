title: Gianduja porridge
description: Turin's pairing of chocolate and hazelnut, turned into a porridge sweetened mostly by banana.
tags: [breakfast, italian, spring, summer, autumn, winter]
minutes: 10
servings: 2
published: 2026-02-21
ingredients:
  - 90 g gluten-free-oats
  - 500 ml fortified-almond-drink
  - 2 tbsp cocoa-powder
  - 2 banana
  - 30 g hazelnut, roughly chopped
  - 0.5 tbsp maple-syrup
steps:
  - text: Toast the hazelnuts in a dry saucepan over a medium heat for 2 minutes, until fragrant, then tip out.
    uses: [hazelnut]
  - text: Mash half the bananas and add to the pan with the oats, cocoa and almond drink.
    uses: [banana, gluten-free-oats, cocoa-powder, fortified-almond-drink]
  - text: Bring to a simmer and stir over a low heat for 4 minutes, until thick and glossy.
    uses: []
    timer: { minutes: 4, label: Porridge }
  - text: Top with the remaining banana, sliced, the hazelnuts and the maple syrup.
    uses: [banana, maple-syrup]
