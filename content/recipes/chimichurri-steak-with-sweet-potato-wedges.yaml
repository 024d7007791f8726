title: Chimichurri steak with sweet potato wedges
description: Seared sirloin, sliced to share, under a sharp parsley and oregano sauce.
tags: [dinner, argentinian, spring, summer, autumn, winter]
minutes: 45
servings: 2
published: 2026-08-30
ingredients:
  - 500 g sweet-potato, cut into wedges
  - 3 tbsp olive-oil
  - 25 g parsley, finely chopped
  - 1 clove garlic, crushed
  - 1 tsp dried-oregano
  - 0.25 tsp chilli-flakes
  - 1 tbsp red-wine-vinegar
  - 0.5 tsp salt
  - 260 g sirloin-steak
  - 50 g rocket
steps:
  - text: Heat the oven to 220°C (200°C fan). Toss the sweet potato with a third of the oil and roast for 28 minutes, until browned and soft.
    uses: [sweet-potato, olive-oil]
    timer: { minutes: 28, label: Wedges }
  - text: Meanwhile, mix the parsley, garlic, oregano, chilli flakes and vinegar with the remaining oil and half the salt.
    uses: [parsley, garlic, dried-oregano, chilli-flakes, red-wine-vinegar, olive-oil, salt]
  - text: When the wedges are nearly done, season the steak with the remaining salt. Sear in a very hot heavy pan for 3 minutes a side, until well crusted and pink inside, or longer if you prefer.
    uses: [sirloin-steak, salt]
    timer: { minutes: 3, label: Each side }
  - text: Rest the steak for 5 minutes, then slice. Serve with the wedges, rocket and sauce.
    uses: [rocket]
    timer: { minutes: 5, label: Rest }
