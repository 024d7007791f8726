title: Tom yum noodles with prawns
description: A clear, hot and sour lemongrass broth with plump prawns, mushrooms and rice noodles.
tags: [lunch, dinner, thai, soup, spring, summer, autumn, winter]
minutes: 25
servings: 2
published: 2026-03-28
ingredients:
  - 800 ml water
  - 2 stalk lemongrass, bruised
  - 20 g galangal, sliced
  - 4 lime-leaves, torn
  - 2 birds-eye-chilli, bruised
  - 140 g rice-noodles
  - 150 g button-mushroom, halved
  - 1 tomato, in wedges
  - 200 g prawn, raw and peeled
  - 0.5 tbsp fish-sauce
  - 2 tsp sugar
  - 1 lime
  - 1 tbsp chilli-oil
  - 10 g coriander
steps:
  - text: Boil the water with the lemongrass, galangal, lime leaves and chillies over a medium heat for 6 minutes, until fragrant.
    uses: [water, lemongrass, galangal, lime-leaves, birds-eye-chilli]
    timer: { minutes: 6, label: Broth }
  - text: Meanwhile, boil the noodles in another pan for 5 minutes, until tender. Drain and divide between bowls.
    uses: [rice-noodles]
    timer: { minutes: 5, label: Noodles }
  - text: Add the mushrooms and tomato to the broth for 2 minutes. Add the prawns and simmer for 3 minutes, until pink and opaque.
    uses: [button-mushroom, tomato, prawn]
    timer: { minutes: 3, label: Prawns }
  - text: Lift out the lemongrass, galangal and leaves. Stir in the fish sauce and sugar and squeeze in the lime. Ladle over the noodles and top with the chilli oil and coriander.
    uses: [fish-sauce, sugar, lime, chilli-oil, coriander]
