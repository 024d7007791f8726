title: Swedish bean balls with cream sauce and lingonberries
description: Allspice-scented balls of beans and mushrooms, with all the usual trimmings.
tags: [dinner, swedish, spring, summer, autumn, winter, family]
minutes: 45
servings: 4
published: 2026-09-30
ingredients:
  - 3 tbsp rapeseed-oil
  - 1 onion, finely chopped
  - 250 g chestnut-mushroom, finely chopped
  - 2 can kidney-beans, drained and dried
  - 80 g gluten-free-oats
  - 1 tsp ground-allspice
  - 0.5 tsp salt
  - 700 g new-potato
  - 300 ml gluten-free-vegetable-stock
  - 150 ml soy-cream
  - 1 tbsp cornflour
  - 2 tsp dijon-mustard
  - 4 tbsp lingonberry-jam
  - 5 g dill
steps:
  - text: Heat the oven to 210°C (190°C fan). Fry the onion and mushrooms in a third of the oil over a medium-high heat for 8 minutes, until dry.
    uses: [onion, chestnut-mushroom, rapeseed-oil]
    timer: { minutes: 8, label: Mushrooms }
  - text: Pulse in a food processor with the beans, oats, allspice and salt until the mixture holds together. Roll into walnut-sized balls.
    uses: [kidney-beans, gluten-free-oats, ground-allspice, salt]
  - text: Turn them in the remaining oil on a lined tray and bake for 20 minutes, until browned and firm.
    uses: [rapeseed-oil]
    timer: { minutes: 20, label: Bean balls }
  - text: Meanwhile, boil the potatoes for about 18 minutes, until tender, then drain.
    uses: [new-potato]
    timer: { minutes: 18, label: Potatoes }
  - text: Whisk the cornflour into the soya cream in a pan. Add the stock and mustard and simmer for 3 minutes, until the sauce coats a spoon.
    uses: [cornflour, soy-cream, gluten-free-vegetable-stock, dijon-mustard]
    timer: { minutes: 3, label: Sauce }
  - text: Serve the balls with the sauce, potatoes, jam and dill.
    uses: [lingonberry-jam, dill]
