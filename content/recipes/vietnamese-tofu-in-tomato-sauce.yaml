title: Vietnamese tofu in tomato sauce
description: 'Đậu sốt cà chua is everyday Hanoi home cooking: fried tofu simmered in fresh tomatoes and spring onion.'
tags: [lunch, dinner, vietnamese, family, budget, summer]
minutes: 25
servings: 2
published: 2026-02-17
ingredients:
  - 120 g jasmine-rice, rinsed
  - 1.5 tbsp vegetable-oil
  - 320 g firm-tofu, cubed and patted dry
  - 1 shallot, chopped
  - 2 clove garlic, chopped
  - 4 tomato, chopped
  - 1.5 tbsp tamari
  - 1 tsp sugar
  - 80 ml water
  - 3 spring-onion, sliced
steps:
  - text: Heat the oil in a non-stick pan over a medium-high heat. Fry the tofu for 7 minutes, until golden all over, and lift out.
    uses: [vegetable-oil, firm-tofu]
    timer: { minutes: 7, label: Tofu }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [jasmine-rice]
    timer: { minutes: 10, label: Rice }
  - text: Fry the shallot and garlic in the tofu pan for 1 minute. Add the tomatoes, tamari, sugar and water and cook for 5 minutes, until saucy.
    uses: [shallot, garlic, tomato, tamari, sugar, water]
    timer: { minutes: 5, label: Tomatoes }
  - text: Return the tofu and simmer for 4 minutes, until coated. Stir in the spring onions and serve with the rice.
    uses: [spring-onion]
    timer: { minutes: 4, label: Simmer }
