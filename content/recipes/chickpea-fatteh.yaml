title: Chickpea fatteh
description: Layers of crisp pitta, hot chickpeas and tahini yoghurt, finished with fried almonds.
tags: [lunch, dinner, syrian, spring, summer, autumn, winter, bowl]
minutes: 15
servings: 2
published: 2026-04-25
ingredients:
  - 2 wholemeal-pitta
  - 1 can chickpea, drained and rinsed
  - 120 ml water
  - 1 tsp ground-cumin
  - 300 g low-fat-greek-yoghurt
  - 1.5 tbsp tahini
  - 1 clove garlic, crushed
  - 0.25 tsp salt
  - 0.5 lemon
  - 15 g flaked-almonds
  - 0.5 tbsp olive-oil
  - 5 g parsley, chopped
  - 0.25 tsp paprika
steps:
  - text: Split the pittas and toast them until brittle. Break them into shallow bowls.
    uses: [wholemeal-pitta]
  - text: Simmer the chickpeas with the water and cumin for 5 minutes, until hot and soft.
    uses: [chickpea, water, ground-cumin]
    timer: { minutes: 5, label: Chickpeas }
  - text: Meanwhile, whisk the yoghurt with the tahini, garlic, salt and the juice of the lemon.
    uses: [low-fat-greek-yoghurt, tahini, garlic, salt, lemon]
  - text: Fry the almonds in the oil over a medium heat for 1 minute, until golden.
    uses: [flaked-almonds, olive-oil]
  - text: Spoon the chickpeas and a little of their liquid over the pitta. Cover with the yoghurt, then the almonds, parsley and paprika. Eat at once.
    uses: [parsley, paprika]
