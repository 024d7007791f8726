title: Patatas bravas traybake
description: Crunchy potatoes, peppers and chickpeas under a hot, smoky tomato sauce and garlic mayonnaise.
tags: [lunch, dinner, spanish, spring, summer, autumn, winter, traybake, budget]
minutes: 50
servings: 2
published: 2026-02-20
ingredients:
  - 450 g floury-potato, cut into 2 cm cubes
  - 2 tbsp olive-oil
  - 0.25 tsp salt
  - 1 can chickpea, drained and dried
  - 1 green-pepper, cut into chunks
  - 2 clove garlic, crushed
  - 2 tsp smoked-paprika
  - 0.25 tsp cayenne-pepper
  - 200 g passata
  - 0.5 tbsp sherry-vinegar
  - 1.5 tbsp vegan-mayonnaise
steps:
  - text: Heat the oven to 230°C (210°C fan). Toss the potatoes with the salt and three quarters of the oil and roast for 15 minutes.
    uses: [floury-potato, salt, olive-oil]
    timer: { minutes: 15, label: Potatoes }
  - text: Stir in the chickpeas and green pepper and roast for 20 minutes more, until everything is crisp and browned.
    uses: [chickpea, green-pepper]
    timer: { minutes: 20, label: Traybake }
  - text: Meanwhile, fry most of the garlic in the remaining oil over a medium heat for 30 seconds. Add the paprika, cayenne, passata and vinegar and simmer for about 8 minutes, until thick.
    uses: [garlic, olive-oil, smoked-paprika, cayenne-pepper, passata, sherry-vinegar]
    timer: { minutes: 8, label: Sauce }
  - text: Stir the remaining garlic into the mayonnaise. Spoon both sauces over the tray.
    uses: [garlic, vegan-mayonnaise]
