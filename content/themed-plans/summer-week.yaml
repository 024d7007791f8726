title: Long summer evenings
description: Ripe tomatoes, peaches, courgettes and sweetcorn, with berries for breakfast and souvlaki on Saturday. Weekday lunches take 20 minutes or less.
days:
  - [pan-toasted-muesli-with-strawberries, village-salad, courgette-carbonara]
  - [strawberry-and-skyr-smoothie, panzanella-with-cannellini-beans, pinchos-morunos-with-tofu-and-tomato-rice]
  - [pan-toasted-muesli-with-strawberries, peach-mozzarella-and-basil-salad-with-torn-toast, vietnamese-tofu-in-tomato-sauce]
  - [breakfast-cranachan, gazpacho-with-crisp-chickpeas, street-corn-rice-bowl]
  - [griddled-peach-and-cottage-cheese-bowl, cold-sesame-noodles, trofie-with-pesto-potatoes-and-green-beans]
  - [sweet-polenta-with-apricots, halloumi-watermelon-and-mint-couscous, tofu-souvlaki-with-tzatziki]
  - [blueberry-cornmeal-waffles, courgette-and-feta-fritters, caponata-with-chickpeas-and-couscous]
