title: Açaí bowl with granola
description: 'The Rio beach classic: icy purple açaí and banana under crunchy granola and strawberries.'
tags: [breakfast, brazilian, no-cook, summer]
minutes: 10
servings: 2
published: 2026-07-29
ingredients:
  - 200 g acai-puree
  - 150 g frozen-blueberries
  - 2 banana
  - 100 ml apple-juice
  - 80 g vegan-granola
  - 120 g strawberry, sliced
steps:
  - text: Run the packets of açaí under the tap for 10 seconds, then break the purée into a blender.
    uses: [acai-puree]
  - text: Add the blueberries, apple juice and half the banana. Blend in bursts, scraping down the sides, until as thick as sorbet.
    uses: [frozen-blueberries, apple-juice, banana]
  - text: Divide between bowls and top with the granola, strawberries and remaining banana, sliced.
    uses: [vegan-granola, strawberry, banana]
