title: Three-colour soboro bowl
description: Sweet gingery tofu crumbs, fine scrambled egg and green peas in neat stripes over rice.
tags: [lunch, dinner, japanese, bowl, family, spring]
minutes: 25
servings: 2
published: 2026-02-11
ingredients:
  - 110 g sushi-rice, rinsed
  - 150 g peas
  - 3 egg
  - 3 tsp sugar
  - 1 tbsp vegetable-oil
  - 220 g firm-tofu, finely crumbled
  - 10 g ginger, grated
  - 1.5 tbsp soy-sauce
  - 1 tbsp mirin
steps:
  - text: Boil the rice in plenty of water for 13 minutes, until tender, then drain. Boil the peas separately for 3 minutes and drain.
    uses: [sushi-rice, peas]
    timer: { minutes: 13, label: Rice }
  - text: Meanwhile, beat the eggs with a third of the sugar. Cook in a little of the oil in a non-stick pan over a medium-low heat for 2 minutes, stirring fast, until in fine curds. Tip out.
    uses: [egg, sugar, vegetable-oil]
  - text: Fry the tofu in the remaining oil over a high heat for 5 minutes, until dry and golden. Add the ginger, soy sauce, mirin and remaining sugar and stir until absorbed.
    uses: [firm-tofu, vegetable-oil, ginger, soy-sauce, mirin, sugar]
    timer: { minutes: 5, label: Tofu }
  - text: Divide the rice between bowls and cover with stripes of tofu, peas and egg.
