title: Istanbul mackerel sandwich
description: "Balık ekmek from the Bosphorus boats: crisp-skinned fish, sumac onion and lemon in bread."
tags: [lunch, dinner, turkish, summer, autumn]
minutes: 15
servings: 2
published: 2026-01-15
ingredients:
  - 0.5 red-onion, thinly sliced
  - 1 tsp sumac
  - 10 g parsley, chopped
  - 0.5 tbsp olive-oil
  - 220 g mackerel, boneless fillets
  - 0.25 tsp salt
  - 2 bread-roll
  - 50 g romaine-lettuce
  - 1 tomato, sliced
  - 0.5 lemon
steps:
  - text: Scrunch the onion with the sumac and parsley until it softens.
    uses: [red-onion, sumac, parsley]
  - text: Heat the oil in a frying pan over a medium-high heat. Season the mackerel with the salt and fry skin side down for 3 minutes, until crisp. Turn and cook for 1 to 2 minutes, until opaque throughout.
    uses: [olive-oil, mackerel, salt]
    timer: { minutes: 3, label: Skin side }
  - text: Split the rolls and toast the cut sides in the pan. Fill with the lettuce, tomato, mackerel and onion and squeeze in the lemon.
    uses: [bread-roll, romaine-lettuce, tomato, lemon]
