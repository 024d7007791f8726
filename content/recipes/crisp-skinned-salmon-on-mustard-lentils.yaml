title: Crisp-skinned salmon on mustard lentils
description: A bistro standard that comes together in two pans and twenty minutes.
tags: [lunch, dinner, french, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-05-20
ingredients:
  - 1 tbsp olive-oil
  - 2 shallot, finely chopped
  - 1 carrot, finely diced
  - 350 g cooked-lentils
  - 100 ml gluten-free-vegetable-stock
  - 100 g spinach
  - 3 tsp wholegrain-mustard
  - 220 g salmon, skin-on fillets
  - 0.25 tsp salt
  - 0.5 lemon
steps:
  - text: Soften the shallots and carrot in half the oil over a medium heat for 5 minutes. Add the lentils and stock and leave to simmer gently.
    uses: [shallot, carrot, olive-oil, cooked-lentils, gluten-free-vegetable-stock]
    timer: { minutes: 5, label: Vegetables }
  - text: Dry the salmon and season with the salt. Fry skin side down in the remaining oil over a medium-high heat for 5 minutes, until crisp.
    uses: [salmon, salt, olive-oil]
    timer: { minutes: 5, label: Skin side }
  - text: Turn and cook for 2 minutes, until opaque and flaking.
    timer: { minutes: 2, label: Second side }
  - text: Stir the spinach and mustard into the lentils until wilted. Top with the salmon and serve with the lemon.
    uses: [spinach, wholegrain-mustard, lemon]
