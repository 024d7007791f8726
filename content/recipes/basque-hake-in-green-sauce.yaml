title: Basque hake in green sauce
description: Hake poached with potatoes, peas and asparagus in a light sauce of garlic and parsley.
tags: [lunch, dinner, spanish, spring, one-pot]
minutes: 30
servings: 2
published: 2026-10-17
ingredients:
  - 2 tbsp olive-oil
  - 3 clove garlic, chopped
  - 80 ml white-wine
  - 300 ml gluten-free-fish-stock
  - 350 g new-potato, thinly sliced
  - 300 g hake, boneless fillets
  - 0.25 tsp salt
  - 120 g asparagus, trimmed
  - 100 g frozen-peas
  - 20 g parsley, finely chopped
steps:
  - text: Warm the garlic in the oil in a wide pan over a medium heat for 1 minute. Add the wine and boil for 1 minute.
    uses: [garlic, olive-oil, white-wine]
  - text: Add the stock and potatoes. Cover and simmer for 10 minutes, until nearly tender.
    uses: [gluten-free-fish-stock, new-potato]
    timer: { minutes: 10, label: Potatoes }
  - text: Season the hake with the salt and add with the asparagus and peas. Cover and simmer for 7 minutes, until the fish is opaque and flakes.
    uses: [hake, salt, asparagus, frozen-peas]
    timer: { minutes: 7, label: Hake }
  - text: Add the parsley and swirl the pan for 1 minute, until the sauce thickens slightly.
    uses: [parsley]
