title: Pancit bihon
description: "Filipino birthday noodles: fine rice vermicelli that soak up a savoury broth among crisp vegetables."
tags: [lunch, dinner, filipino, family, one-pot, budget, spring, summer, autumn, winter]
minutes: 25
servings: 2
published: 2026-07-11
ingredients:
  - 150 g rice-vermicelli
  - 1.5 tbsp vegetable-oil
  - 160 g firm-tofu, diced
  - 1 onion, sliced
  - 3 clove garlic, chopped
  - 1 carrot, in matchsticks
  - 100 g green-beans, thinly sliced
  - 1 stalk celery, sliced
  - 150 g cabbage, shredded
  - 250 ml low-salt-vegetable-stock
  - 1.5 tbsp soy-sauce
  - 0.5 lemon, in wedges
steps:
  - text: Soak the vermicelli in warm water for 5 minutes, until pliable, then drain.
    uses: [rice-vermicelli]
    timer: { minutes: 5, label: Noodles }
  - text: Heat the oil in a wok over a high heat. Stir-fry the tofu, onion, garlic, carrot, green beans, celery and cabbage for 5 minutes, until the vegetables are just tender. Tip out.
    uses: [vegetable-oil, onion, garlic, carrot, green-beans, celery, cabbage, firm-tofu]
    timer: { minutes: 5, label: Vegetables }
  - text: Boil the stock and soy sauce in the wok. Add the noodles and toss for 3 minutes, until tender and the liquid has gone.
    uses: [low-salt-vegetable-stock, soy-sauce]
    timer: { minutes: 3, label: Broth }
  - text: Toss the tofu and vegetables back in and serve with the lemon.
    uses: [lemon]
