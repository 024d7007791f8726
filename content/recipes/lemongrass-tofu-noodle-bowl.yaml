title: Lemongrass tofu noodle bowl
description: Hot, crisp lemongrass tofu over cool vermicelli, crunchy vegetables and mint, with a sharp lime dressing.
tags: [lunch, dinner, vietnamese, bowl, spring, summer]
minutes: 25
servings: 2
published: 2026-01-27
ingredients:
  - 120 g rice-vermicelli
  - 1.5 tbsp tamari
  - 4 tsp sugar
  - 1 lime, juiced
  - 60 ml water
  - 1 red-chilli, finely chopped
  - 1 tbsp vegetable-oil
  - 300 g firm-tofu, cubed and patted dry
  - 2 stalk lemongrass, tender part finely chopped
  - 2 clove garlic, chopped
  - 1 little-gem-lettuce, shredded
  - 1 carrot, grated
  - 0.5 cucumber, sliced
  - 10 g mint
steps:
  - text: Cover the vermicelli with boiling water and leave for 4 minutes, until tender. Rinse until cold and drain well.
    uses: [rice-vermicelli]
    timer: { minutes: 4, label: Noodles }
  - text: For the dressing, stir two thirds of the tamari with the sugar, lime juice, measured water and half the chilli.
    uses: [tamari, sugar, lime, water, red-chilli]
  - text: Heat the oil in a non-stick pan over a medium-high heat and fry the tofu for 7 minutes, until golden all over.
    uses: [vegetable-oil, firm-tofu]
    timer: { minutes: 7, label: Tofu }
  - text: Add the lemongrass, garlic and remaining chilli and stir for 2 minutes, until crisp and fragrant. Splash in the remaining tamari.
    uses: [lemongrass, garlic, red-chilli, tamari]
  - text: Divide the noodles, lettuce, carrot, cucumber and mint between bowls. Add the tofu and pour over the dressing.
    uses: [little-gem-lettuce, carrot, cucumber, mint]
