title: Fattoush with chickpeas
description: A sharp, crunchy salad of radishes, herbs and shards of crisp pitta.
tags: [lunch, dinner, lebanese, spring, summer, salad]
minutes: 15
servings: 2
published: 2026-03-18
ingredients:
  - 2 pitta
  - 3 tbsp extra-virgin-olive-oil
  - 0.5 lemon
  - 1 tbsp pomegranate-molasses
  - 2 tsp sumac
  - 0.25 tsp salt
  - 1 can chickpea, drained and rinsed
  - 1 little-gem-lettuce, chopped
  - 2 tomato, chopped
  - 0.5 cucumber, sliced
  - 80 g radish, sliced
  - 10 g mint, leaves picked
steps:
  - text: Heat the grill to high. Split the pittas, brush with a third of the oil and grill for 3 minutes, turning once, until crisp.
    uses: [pitta, extra-virgin-olive-oil]
    timer: { minutes: 3, label: Pitta }
  - text: In a large bowl, whisk the rest of the oil with the juice of the lemon, the pomegranate molasses, sumac and salt.
    uses: [extra-virgin-olive-oil, lemon, pomegranate-molasses, sumac, salt]
  - text: Add the chickpeas, lettuce, tomatoes, cucumber, radishes and mint and toss well.
    uses: [chickpea, little-gem-lettuce, tomato, cucumber, radish, mint]
  - text: Break in the pitta, toss once more and eat while it still crackles.
