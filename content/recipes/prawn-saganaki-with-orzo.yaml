title: Prawn saganaki with orzo
description: Juicy prawns bubbled in garlicky tomato sauce with fennel seed and softened feta.
tags: [lunch, dinner, greek, spring, summer, autumn, winter]
minutes: 25
servings: 2
published: 2026-03-29
ingredients:
  - 1.5 tbsp olive-oil
  - 1 onion, finely chopped
  - 2 clove garlic, sliced
  - 0.5 tsp fennel-seeds
  - 0.25 tsp chilli-flakes
  - 1 can tinned-tomatoes
  - 150 g orzo
  - 220 g prawn, raw and peeled
  - 50 g feta, crumbled
  - 10 g parsley, chopped
steps:
  - text: Heat the oil in a frying pan over a medium heat. Fry the onion for 5 minutes, until soft, then add the garlic, fennel seeds and chilli flakes for 1 minute.
    uses: [olive-oil, onion, garlic, fennel-seeds, chilli-flakes]
    timer: { minutes: 5, label: Onion }
  - text: Add the tomatoes and leave to simmer and thicken. Meanwhile, boil the orzo for 8 minutes, until just tender, then drain.
    uses: [tinned-tomatoes, orzo]
    timer: { minutes: 8, label: Orzo }
  - text: Push the prawns into the sauce and scatter with the feta. Cover and cook for 4 minutes, until the prawns are pink and opaque right through.
    uses: [prawn, feta]
    timer: { minutes: 4, label: Prawns }
  - text: Sprinkle with the parsley and spoon over the orzo.
    uses: [parsley]
