title: Jollof rice with roast plantain
description: Party rice cooked in a smoky pepper and tomato base, with beans and sweet plantain.
tags: [dinner, nigerian, spring, summer, autumn, winter, batch]
minutes: 60
servings: 4
published: 2026-01-20
ingredients:
  - 2 red-pepper, chopped
  - 1 can tinned-tomatoes
  - 0.5 scotch-bonnet, deseeded
  - 15 g ginger
  - 2 onion, sliced
  - 4 tbsp vegetable-oil
  - 3 tbsp tomato-puree
  - 2 tsp curry-powder
  - 1 tsp dried-thyme
  - 300 g easy-cook-rice, rinsed
  - 1 can black-eyed-beans, drained and rinsed
  - 500 ml gluten-free-vegetable-stock
  - 0.5 tsp salt
  - 2 plantain, ripe, sliced
steps:
  - text: Blend the red peppers, tomatoes, Scotch bonnet, ginger and half the onion until smooth. Heat the oven to 210°C (190°C fan).
    uses: [red-pepper, tinned-tomatoes, scotch-bonnet, ginger, onion]
  - text: Fry the remaining onion in most of the oil over a medium heat for 5 minutes, until soft. Add the tomato purée, curry powder, thyme and blended sauce. Cook for 12 minutes, until thick and dark.
    uses: [onion, vegetable-oil, tomato-puree, curry-powder, dried-thyme]
    timer: { minutes: 12, label: Sauce }
  - text: Stir in the rice, beans, stock and salt. Seal with foil and a lid and cook over a low heat for 28 minutes, until the rice is tender.
    uses: [easy-cook-rice, black-eyed-beans, gluten-free-vegetable-stock, salt]
    timer: { minutes: 28, label: Rice }
  - text: Meanwhile, toss the plantains with the remaining oil and roast for 20 minutes, turning once, until caramelised. Fluff the rice and serve together.
    uses: [plantain, vegetable-oil]
    timer: { minutes: 20, label: Plantain }
