title: Cocoa and peanut butter smoothie
description: It tastes like a chocolate milkshake, but silken tofu and hemp seeds make it a filling breakfast.
tags: [breakfast, american, no-cook, spring, summer, autumn, winter]
minutes: 5
servings: 2
published: 2026-10-15
ingredients:
  - 340 g silken-tofu, drained
  - 600 ml fortified-soy-drink
  - 3 tbsp peanut-butter
  - 2 tbsp cocoa-powder
  - 4 tbsp hemp-seeds
  - 2 medjool-date, stoned
  - 1 banana
  - 100 g ice
steps:
  - text: Blend the dates, hemp seeds and soya drink on high for 45 seconds, until smooth.
    uses: [medjool-date, hemp-seeds, fortified-soy-drink]
  - text: Add the tofu, peanut butter, cocoa, banana and ice and blend for 1 minute, until thick and creamy.
    uses: [silken-tofu, peanut-butter, cocoa-powder, banana, ice]
  - text: Pour into tall glasses and drink while cold.
    uses: []
