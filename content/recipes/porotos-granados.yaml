title: Porotos granados
description: Chile's harvest stew of beans, squash and sweetcorn, fragrant with basil.
tags: [lunch, dinner, chilean, summer, autumn, one-pot, family]
minutes: 30
servings: 2
published: 2026-11-27
ingredients:
  - 1 tbsp olive-oil
  - 1 onion, chopped
  - 2 tsp paprika
  - 350 g butternut-squash, peeled and finely diced
  - 1 can borlotti-beans, drained and rinsed
  - 450 ml low-salt-gluten-free-vegetable-stock, hot
  - 250 g sweetcorn, thawed
  - 0.25 tsp salt
  - 15 g basil
steps:
  - text: Heat the oil in a saucepan over a medium heat. Fry the onion for 4 minutes, until softening, then stir in the paprika.
    uses: [olive-oil, onion, paprika]
    timer: { minutes: 4, label: Onion }
  - text: Add the squash, beans and stock. Cover and simmer for 12 minutes, until the squash is soft.
    uses: [butternut-squash, borlotti-beans, low-salt-gluten-free-vegetable-stock]
    timer: { minutes: 12, label: Squash }
  - text: Blend half the sweetcorn with a ladle of the broth. Stir it in with the whole kernels and salt and simmer for 5 minutes, until creamy.
    uses: [sweetcorn, salt]
    timer: { minutes: 5, label: Sweetcorn }
  - text: Tear in the basil just before serving.
    uses: [basil]
