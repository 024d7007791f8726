title: Berry and beetroot smoothie bowl
description: A little beetroot turns frozen berries a deep magenta and gives this cold, thick bowl an earthy sweetness.
tags: [breakfast, american, no-cook, spring, summer, autumn, winter]
minutes: 10
servings: 2
published: 2026-06-04
ingredients:
  - 2 banana
  - 250 g frozen-berries
  - 80 g cooked-beetroot, plain
  - 200 ml fortified-oat-drink
  - 40 g rolled-oats
  - 3 tbsp hemp-seeds
  - 60 g blueberry
  - 2 tbsp pumpkin-seeds
steps:
  - text: Blend the oats, hemp seeds, beetroot and oat drink for 30 seconds, until smooth.
    uses: [rolled-oats, hemp-seeds, cooked-beetroot, fortified-oat-drink]
  - text: Add the frozen berries and half the banana and blend again, scraping down the sides, until thick enough to hold a spoon upright.
    uses: [frozen-berries, banana]
  - text: Divide between bowls. Slice the remaining banana over the top and add the blueberries and pumpkin seeds.
    uses: [banana, blueberry, pumpkin-seeds]
