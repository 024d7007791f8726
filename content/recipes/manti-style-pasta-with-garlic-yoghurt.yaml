title: Mantı-style pasta with garlic yoghurt
description: "The flavours of Turkish dumplings without the folding: spiced mince, cool yoghurt and red butter."
tags: [lunch, dinner, turkish, spring, summer, autumn, winter, pasta]
minutes: 20
servings: 2
published: 2026-08-31
ingredients:
  - 140 g conchiglie
  - 200 g low-fat-greek-yoghurt, at room temperature
  - 1 clove garlic, crushed
  - 25 g butter
  - 1 onion, finely chopped
  - 200 g soya-mince
  - 1.5 tsp baharat
  - 0.25 tsp salt
  - 2 tsp aleppo-pepper
  - 1 tsp dried-mint
steps:
  - text: Boil the conchiglie for 11 minutes, until just tender, then drain. Meanwhile, beat the yoghurt with the garlic.
    uses: [conchiglie, low-fat-greek-yoghurt, garlic]
    timer: { minutes: 11, label: Pasta }
  - text: While the pasta cooks, melt half the butter in a frying pan over a medium-high heat. Fry the onion, mince, baharat and salt for 8 minutes, until browned. Tip into a bowl.
    uses: [butter, onion, soya-mince, baharat, salt]
    timer: { minutes: 8, label: Mince }
  - text: Melt the remaining butter in the same pan and sizzle the Aleppo pepper and mint for 30 seconds.
    uses: [butter, aleppo-pepper, dried-mint]
  - text: Spoon the yoghurt over the conchiglie, top with the mince and pour the red butter over everything.
