title: Vegetable momos with tomato achar
description: Juicy steamed Nepali dumplings of cabbage and tofu, with a tomato and sesame dipping sauce.
tags: [lunch, dinner, nepali, spring, summer, autumn, winter]
minutes: 60
servings: 2
published: 2026-04-25
ingredients:
  - 200 g white-cabbage, very finely chopped
  - 1 carrot, grated
  - 0.5 tsp salt
  - 150 g firm-tofu, crumbled
  - 3 spring-onion, finely chopped
  - 15 g ginger, grated
  - 1 tsp garam-masala
  - 1.5 tbsp vegetable-oil
  - 3 tomato, chopped
  - 2 clove garlic
  - 2 dried-chilli
  - 2 tbsp sesame-seeds
  - 20 dumpling-wrappers
steps:
  - text: Toss the cabbage and carrot with half the salt and leave for 10 minutes. Squeeze dry, then mix with the tofu, spring onions, ginger, garam masala and half the oil.
    uses: [white-cabbage, carrot, salt, firm-tofu, spring-onion, ginger, garam-masala, vegetable-oil]
    timer: { minutes: 10, label: Cabbage }
  - text: Meanwhile, fry the sesame seeds, garlic and chillies in the remaining oil over a medium heat for 1 minute. Add the tomatoes and remaining salt, cook for 8 minutes, until collapsed, and blend.
    uses: [sesame-seeds, garlic, dried-chilli, vegetable-oil, tomato, salt]
    timer: { minutes: 8, label: Achar }
  - text: Put a heaped teaspoon of filling on each of the wrappers. Wet the edge, pleat it all the way round and twist shut at the top.
    uses: [dumpling-wrappers]
  - text: Set apart in a steamer lined with pierced baking paper. Steam over a high heat for 10 minutes, until glossy and no longer sticky. Serve with the achar.
    timer: { minutes: 10, label: Momos }
