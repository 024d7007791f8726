title: Sri Lankan devilled prawns
description: Prawns flash-fried with chunky onion and pepper in a hot, sweet and sour glaze.
tags: [lunch, dinner, sri-lankan, spring, summer, autumn, winter]
minutes: 20
servings: 2
published: 2026-12-09
ingredients:
  - 130 g basmati-rice, rinsed
  - 300 g prawn, raw and peeled
  - 1.5 tsp chilli-flakes
  - 0.25 tsp ground-turmeric
  - 1.5 tbsp vegetable-oil
  - 1 red-onion, in wedges
  - 1 green-pepper, in chunks
  - 3 clove garlic, chopped
  - 1 tomato, in wedges
  - 2 tbsp ketchup
  - 1 tbsp cider-vinegar
steps:
  - text: Boil the rice in plenty of water for 10 minutes, until tender, then drain. Toss the prawns with the chilli flakes and turmeric.
    uses: [basmati-rice, prawn, chilli-flakes, ground-turmeric]
    timer: { minutes: 10, label: Rice }
  - text: Meanwhile, heat half the oil in a wok over a high heat. Fry the prawns for 2 minutes, until turning pink, and lift out.
    uses: [vegetable-oil]
    timer: { minutes: 2, label: Prawns }
  - text: Add the remaining oil, the onion, green pepper and garlic and stir-fry for 3 minutes, until charred but crisp.
    uses: [vegetable-oil, red-onion, green-pepper, garlic]
    timer: { minutes: 3, label: Vegetables }
  - text: Add the tomato, ketchup, vinegar and prawns. Toss for 2 minutes, until sticky and the prawns are opaque right through. Serve with the rice.
    uses: [tomato, ketchup, cider-vinegar]
