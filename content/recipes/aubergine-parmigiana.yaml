title: Aubergine parmigiana
description: Roasted rather than fried, these layers of aubergine, tomato and mozzarella are rich without being oily.
tags: [dinner, italian, summer, autumn, batch]
minutes: 80
servings: 4
published: 2026-01-18
ingredients:
  - 3 aubergine, sliced lengthways 1 cm thick
  - 4 tbsp olive-oil
  - 3 clove garlic, sliced
  - 700 g passata
  - salt, to taste
  - 20 g basil
  - 250 g mozzarella, torn
  - 50 g vegetarian-hard-cheese, grated
  - 4 slice crusty-bread
steps:
  - text: Heat the oven to 220°C (200°C fan). Brush the aubergines with most of the oil and roast on lined trays for 25 minutes, turning once, until golden and soft.
    uses: [aubergine, olive-oil]
    timer: { minutes: 25, label: Aubergines }
  - text: Meanwhile, fry the garlic in the remaining oil over a medium heat for 1 minute. Add the passata, salt and half the basil and simmer for about 15 minutes, until thick.
    uses: [garlic, olive-oil, passata, basil, salt]
    timer: { minutes: 15, label: Sauce }
  - text: Turn the oven down to 200°C (180°C fan). Layer the sauce, aubergines, mozzarella and hard cheese in a baking dish, ending with cheese.
    uses: [mozzarella, vegetarian-hard-cheese]
  - text: Bake for 28 minutes, until browned and bubbling.
    timer: { minutes: 28, label: Bake }
  - text: Rest for 10 minutes so that it slices. Scatter with the remaining basil and serve with the bread.
    uses: [basil, crusty-bread]
    timer: { minutes: 10, label: Rest }
