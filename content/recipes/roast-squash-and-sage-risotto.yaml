title: Roast squash and sage risotto
description: Half the squash melts into the rice and half stays in caramelised chunks, under crisp sage.
tags: [lunch, dinner, italian, autumn, winter]
minutes: 45
servings: 4
published: 2026-09-03
ingredients:
  - 800 g butternut-squash, peeled and cut into 2 cm cubes
  - 2 tbsp olive-oil
  - 40 g butter
  - 10 g sage, leaves picked
  - 1 onion, finely chopped
  - 300 g risotto-rice
  - 1300 ml low-salt-gluten-free-vegetable-stock, hot
  - 80 g vegetarian-hard-cheese, grated
  - 0.25 tsp salt
steps:
  - text: Heat the oven to 220°C (200°C fan). Toss the squash with the oil and salt and roast for about 25 minutes, until browned, while you make the risotto.
    uses: [butternut-squash, olive-oil, salt]
    timer: { minutes: 25, label: Squash }
  - text: Fry the sage in half the butter in a wide pan over a medium heat for 1 minute, until crisp, and lift out. Soften the onion in the same pan for 5 minutes.
    uses: [sage, butter, onion]
    timer: { minutes: 5, label: Onion }
  - text: Stir in the rice. Add the stock a ladle at a time, stirring, for 18 minutes, until creamy with a slight bite.
    uses: [risotto-rice, low-salt-gluten-free-vegetable-stock]
    timer: { minutes: 18, label: Rice }
  - text: Mash half the squash and beat it in with the cheese and remaining butter. Top with the rest of the squash and the sage.
    uses: [vegetarian-hard-cheese, butter]
