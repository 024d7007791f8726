title: Rhubarb and ginger porridge
description: Sharp pink rhubarb, stewed with orange and ginger, cuts through a bowl of creamy oats.
tags: [breakfast, scottish, spring]
minutes: 15
servings: 2
published: 2026-05-21
ingredients:
  - 100 g gluten-free-oats
  - 500 ml fortified-soy-drink
  - 250 g rhubarb, cut into short lengths
  - 1 orange
  - 10 g ginger, finely grated
  - 2 tbsp maple-syrup
  - 2 tbsp sunflower-seeds
steps:
  - text: Put the rhubarb, ginger, maple syrup and the zest and juice of the orange in a small pan. Cover and simmer over a medium-low heat for 7 minutes, until tender.
    uses: [rhubarb, ginger, maple-syrup, orange]
    timer: { minutes: 7, label: Rhubarb }
  - text: Meanwhile, bring the oats and soya drink to a simmer. Stir over a low heat for about 5 minutes, until creamy.
    uses: [gluten-free-oats, fortified-soy-drink]
    timer: { minutes: 5, label: Porridge }
  - text: Spoon into bowls and top with the rhubarb, its juice and the sunflower seeds.
    uses: [sunflower-seeds]
