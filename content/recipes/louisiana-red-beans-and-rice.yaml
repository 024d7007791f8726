title: Louisiana red beans and rice
description: "Monday's supper in New Orleans: creamy kidney beans with celery, green pepper and Cajun spice."
tags: [lunch, dinner, american, spring, summer, autumn, winter, budget]
minutes: 30
servings: 2
published: 2026-08-02
ingredients:
  - 2.5 tbsp vegetable-oil
  - 1 onion, finely chopped
  - 2 stalk celery, finely chopped
  - 1 green-pepper, finely chopped
  - 3 clove garlic, crushed
  - 2 tsp cajun-seasoning
  - 1 bay-leaf
  - 2 can kidney-beans, drained and rinsed
  - 320 ml water, hot
  - 120 g long-grain-rice
  - 2 spring-onion, sliced
steps:
  - text: Heat the oil in a saucepan over a medium heat. Fry the onion, celery and green pepper for 7 minutes, until soft.
    uses: [vegetable-oil, onion, celery, green-pepper]
    timer: { minutes: 7, label: Vegetables }
  - text: Add the garlic, Cajun seasoning, bay leaf, beans and water. Simmer for 15 minutes, until the beans are very soft.
    uses: [garlic, cajun-seasoning, bay-leaf, kidney-beans, water]
    timer: { minutes: 15, label: Beans }
  - text: Meanwhile, boil the rice in plenty of water for 12 minutes, until tender, and drain.
    uses: [long-grain-rice]
    timer: { minutes: 12, label: Rice }
  - text: Remove the bay leaf and mash a third of the beans to make a gravy. Serve over the rice with the spring onions.
    uses: [spring-onion]
