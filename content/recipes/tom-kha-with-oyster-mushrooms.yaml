title: Tom kha with oyster mushrooms
description: A soothing, sour coconut soup perfumed with galangal and lemongrass, poured over rice noodles.
tags: [lunch, dinner, thai, soup, spring, summer, autumn, winter]
minutes: 25
servings: 2
published: 2026-05-06
ingredients:
  - 400 ml light-coconut-milk
  - 350 ml water
  - 25 g galangal, sliced
  - 2 stalk lemongrass, bruised
  - 4 lime-leaves, torn
  - 1 red-chilli, sliced
  - 100 g rice-vermicelli
  - 200 g oyster-mushroom, torn
  - 160 g firm-tofu, cubed
  - 100 g baby-corn, halved
  - 100 g cherry-tomato, halved
  - 0.5 tsp salt
  - 1 tsp sugar
  - 1 lime
  - 10 g coriander
steps:
  - text: Simmer the coconut milk, water, galangal, lemongrass, lime leaves and chilli over a medium-low heat for 6 minutes, until fragrant.
    uses: [light-coconut-milk, water, galangal, lemongrass, lime-leaves, red-chilli]
    timer: { minutes: 6, label: Broth }
  - text: Meanwhile, cover the vermicelli with boiling water for 4 minutes, until tender. Drain and divide between bowls.
    uses: [rice-vermicelli]
    timer: { minutes: 4, label: Noodles }
  - text: Add the mushrooms, tofu, baby corn, tomatoes, salt and sugar to the broth and simmer for 5 minutes, until tender.
    uses: [oyster-mushroom, baby-corn, cherry-tomato, salt, sugar, firm-tofu]
    timer: { minutes: 5, label: Mushrooms }
  - text: Lift out the galangal, lemongrass and leaves. Squeeze in the lime, ladle over the noodles and top with the coriander.
    uses: [lime, coriander]
