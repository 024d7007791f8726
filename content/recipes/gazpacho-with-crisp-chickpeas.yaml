title: Gazpacho with crisp chickpeas
description: Ice-cold, silky tomato soup with a hot, crunchy topping of paprika chickpeas.
tags: [lunch, spanish, summer, soup]
minutes: 20
servings: 2
published: 2026-10-06
ingredients:
  - 6 tomato, ripe and chilled, chopped
  - 0.5 cucumber, chopped
  - 1 green-pepper, chopped
  - 1 clove garlic
  - 1 slice crusty-bread, torn
  - 3 tbsp extra-virgin-olive-oil
  - 1.5 tbsp sherry-vinegar
  - 0.25 tsp salt
  - 80 g ice
  - 1 can chickpea, drained and dried well
  - 1 tsp smoked-paprika
steps:
  - text: Finely dice a little of the cucumber and pepper for the top.
    uses: [cucumber, green-pepper]
  - text: Blend the rest with the tomatoes, garlic, bread, vinegar, salt, ice and two thirds of the oil for 2 minutes, until very smooth. Put in the fridge.
    uses: [tomato, garlic, crusty-bread, sherry-vinegar, salt, ice, extra-virgin-olive-oil]
  - text: Fry the chickpeas in the remaining oil over a medium-high heat for 8 minutes, until crisp. Toss with the paprika.
    uses: [chickpea, extra-virgin-olive-oil, smoked-paprika]
    timer: { minutes: 8, label: Chickpeas }
  - text: Pour the soup into bowls and top with the diced vegetables and the chickpeas.
    uses: []
