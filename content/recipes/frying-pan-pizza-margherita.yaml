title: Frying-pan pizza margherita
description: A yoghurt dough needs no rising, and a hot pan and grill give it a blistered crust.
tags: [lunch, dinner, italian, spring, summer, autumn, winter, family]
minutes: 30
servings: 2
published: 2026-07-26
ingredients:
  - 180 g plain-flour
  - 1.5 tsp baking-powder
  - 0.25 tsp salt
  - 170 g low-fat-greek-yoghurt
  - 1 tbsp olive-oil
  - 140 g passata
  - 1 clove garlic, crushed
  - 0.5 tsp dried-oregano
  - 125 g mozzarella, torn and patted dry
  - 10 g basil
steps:
  - text: Keep back a little of the flour for rolling. Knead the rest with the baking powder, salt and yoghurt for 2 minutes, until smooth, then rest for 5 minutes.
    uses: [plain-flour, baking-powder, low-fat-greek-yoghurt, salt]
    timer: { minutes: 5, label: Dough }
  - text: Heat the grill to high. Mix the passata, garlic and oregano. Roll the dough into one thin round per person.
    uses: [passata, garlic, dried-oregano]
  - text: Brush an ovenproof frying pan with oil and set over a medium-high heat. Cook a round for 2 minutes, until spotted brown, then flip.
    uses: [olive-oil]
    timer: { minutes: 2, label: Base }
  - text: Spread with sauce, dot with mozzarella and cook for 1 minute. Grill for 3 minutes, until bubbling.
    uses: [mozzarella]
    timer: { minutes: 3, label: Grill }
  - text: Repeat with the remaining dough and top with the basil.
    uses: [basil]
