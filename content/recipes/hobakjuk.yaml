title: Hobakjuk (Korean squash porridge)
description: A velvety, gently sweet squash porridge thickened with rice flour and dotted with red beans.
tags: [breakfast, korean, autumn, winter]
minutes: 35
servings: 2
published: 2026-04-20
ingredients:
  - 600 g butternut-squash, peeled and cubed
  - 600 ml water
  - 40 g glutinous-rice-flour
  - 1.5 tbsp brown-sugar
  - 0.25 tsp salt
  - 0.5 can adzuki-beans, drained
  - 3 tbsp pumpkin-seeds
steps:
  - text: Simmer the squash in three quarters of the water, covered, over a medium heat for 15 minutes, until very soft. Blend in the pan until smooth.
    uses: [butternut-squash, water]
    timer: { minutes: 15, label: Squash }
  - text: Whisk the rice flour into the remaining water and stir it into the squash with the sugar and salt.
    uses: [glutinous-rice-flour, water, brown-sugar, salt]
  - text: Add most of the adzuki beans and stir over a low heat for 5 minutes, until thick and glossy.
    uses: [adzuki-beans]
    timer: { minutes: 5, label: Porridge }
  - text: Ladle into bowls and top with the remaining beans and the pumpkin seeds.
    uses: [adzuki-beans, pumpkin-seeds]
