title: Banana pancakes
description: Thick, fluffy pancakes sweetened with ripe banana, with no eggs needed.
tags: [breakfast, american, spring, summer, autumn, winter, family]
minutes: 20
servings: 2
published: 2026-01-16
ingredients:
  - 2 banana, ripe
  - 170 ml fortified-oat-drink
  - 130 g plain-flour
  - 2 tsp baking-powder
  - 0.5 tsp ground-cinnamon
  - 1 tbsp vegetable-oil
  - 80 g blueberry
  - 2 tbsp maple-syrup
steps:
  - text: Mash half the banana in a bowl until smooth, then whisk in the oat drink.
    uses: [banana, fortified-oat-drink]
  - text: Stir in the flour, baking powder and cinnamon until just combined. A few lumps are fine.
    uses: [plain-flour, baking-powder, ground-cinnamon]
  - text: Brush a large frying pan with some of the oil and set it over a medium heat. Drop in heaped spoonfuls of batter and cook for 2 minutes, until bubbles open on top.
    uses: [vegetable-oil]
    timer: { minutes: 2, label: First side }
  - text: Flip and cook for 1 to 2 minutes more, until golden and springy. Repeat with the rest of the batter, oiling the pan as you go.
    uses: [vegetable-oil]
  - text: Slice the remaining banana. Stack the pancakes and top with the banana, blueberries and maple syrup.
    uses: [banana, blueberry, maple-syrup]
