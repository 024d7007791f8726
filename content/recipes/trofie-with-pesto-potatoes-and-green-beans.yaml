title: Trofie with pesto, potatoes and green beans
description: The Genoese way with fresh pesto, in which the pasta and vegetables share one pot.
tags: [lunch, dinner, italian, summer, pasta, family]
minutes: 20
servings: 2
published: 2026-12-01
ingredients:
  - 200 g new-potato, cut into 1 cm dice
  - 150 g trofie
  - 150 g green-beans, halved
  - 50 g basil
  - 20 g pine-nuts
  - 1 clove garlic
  - 30 g vegetarian-hard-cheese, grated
  - 2.5 tbsp extra-virgin-olive-oil
  - 0.25 tsp salt
steps:
  - text: Boil the potatoes and trofie together for 11 minutes, adding the green beans for the last 5 minutes, until all are tender.
    uses: [new-potato, trofie, green-beans]
    timer: { minutes: 11, label: Pasta }
  - text: Meanwhile, pulse the basil, pine nuts, garlic and salt in a food processor. Add the cheese and oil and pulse to a rough paste.
    uses: [basil, pine-nuts, garlic, salt, vegetarian-hard-cheese, extra-virgin-olive-oil]
  - text: Loosen the pesto with a small ladle of cooking water. Drain the pasta and vegetables and toss with it off the heat.
    uses: []
