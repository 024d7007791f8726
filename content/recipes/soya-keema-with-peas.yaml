title: Soya keema with peas
description: A dry, warmly spiced mince curry with sweet peas, made from the store cupboard and freezer.
tags: [lunch, dinner, indian, one-pot, budget, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-07-01
ingredients:
  - 90 g dried-soya-mince
  - 300 ml water, boiling
  - 1.5 tbsp vegetable-oil
  - 1 onion, finely chopped
  - 3 tsp ginger-garlic-paste
  - 2 tsp garam-masala
  - 1 tsp ground-cumin
  - 0.25 tsp chilli-powder
  - 2 tbsp tomato-puree
  - 0.25 tsp salt
  - 160 g frozen-peas
  - 4 chapati
  - 0.5 lemon
  - 5 g mint, torn
steps:
  - text: Cover the soya mince with the boiling water and leave to swell.
    uses: [dried-soya-mince, water]
  - text: Heat the oil in a frying pan over a medium-high heat and fry the onion for 5 minutes, until golden. Add the ginger and garlic paste, garam masala, cumin, chilli powder and tomato purée for 1 minute.
    uses: [vegetable-oil, onion, ginger-garlic-paste, garam-masala, ground-cumin, chilli-powder, tomato-puree]
    timer: { minutes: 5, label: Onion }
  - text: Tip in the mince with its water, the peas and salt. Simmer for 8 minutes, until tender and nearly dry.
    uses: [frozen-peas, salt]
    timer: { minutes: 8, label: Keema }
  - text: Warm the chapatis for 20 seconds in the microwave. Squeeze the lemon over the keema and top with the mint.
    uses: [chapati, lemon, mint]
