title: Maple mustard salmon with asparagus
description: Sweet, sharp glazed salmon on one tray with crushed new potatoes.
tags: [dinner, american, spring, traybake]
minutes: 40
servings: 2
published: 2026-10-30
ingredients:
  - 450 g new-potato, halved
  - 1 tbsp olive-oil
  - 0.25 tsp salt
  - 260 g salmon, boneless fillets
  - 200 g asparagus, trimmed
  - 1 tbsp maple-syrup
  - 3 tsp wholegrain-mustard
  - 5 g dill
  - 0.5 lemon, cut into wedges
steps:
  - text: Heat the oven to 220°C (200°C fan). Boil the potatoes for 10 minutes, until just tender, and drain.
    uses: [new-potato]
    timer: { minutes: 10, label: Boil }
  - text: Tip them on to a tray, crush lightly and toss with the oil and salt. Roast for 8 minutes, until starting to colour.
    uses: [olive-oil, salt]
    timer: { minutes: 8, label: Potatoes }
  - text: Add the salmon and asparagus to the tray. Mix the maple syrup and mustard and spread over the fish.
    uses: [salmon, asparagus, maple-syrup, wholegrain-mustard]
  - text: Roast for 11 minutes, until the salmon is opaque and flakes easily. Finish with the dill and lemon.
    uses: [dill, lemon]
    timer: { minutes: 11, label: Salmon }
