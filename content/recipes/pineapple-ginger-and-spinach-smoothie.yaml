title: Pineapple, ginger and spinach smoothie
description: A bright, gingery green smoothie with enough seeds in it to carry you through to lunch.
tags: [breakfast, american, no-cook, spring, summer, autumn, winter]
minutes: 5
servings: 2
published: 2026-07-18
ingredients:
  - 60 g baby-spinach
  - 10 g ginger, sliced
  - 300 ml orange-juice
  - 4 tbsp hemp-seeds
  - 1 tbsp ground-flaxseed
  - 250 g frozen-pineapple
  - 1 banana
  - 150 ml light-coconut-milk
steps:
  - text: Blend the spinach, ginger, hemp seeds and flaxseed with the orange juice for 45 seconds, until completely smooth.
    uses: [baby-spinach, ginger, hemp-seeds, ground-flaxseed, orange-juice]
  - text: Add the pineapple, banana and coconut milk and blend for 1 minute, until thick and frosty.
    uses: [frozen-pineapple, banana, light-coconut-milk]
  - text: Pour into glasses and drink before the flaxseed thickens it.
    uses: []
