title: The first greens of spring
description: Asparagus, peas, radishes and new potatoes, cooked briefly with plenty of herbs. There is rhubarb porridge for cold mornings, and crêpes on Sunday.
days:
  - [rhubarb-and-ginger-porridge, pea-mint-and-watercress-soup, lemon-ricotta-farfalle-with-spinach]
  - [twarozek-with-radishes-on-rye, pea-mint-and-watercress-soup, freekeh-with-broad-beans-and-asparagus]
  - [rhubarb-and-ginger-porridge, new-potato-and-radish-smorrebrod, palak-paneer]
  - [quick-bircher-muesli-with-apple-and-hazelnuts, egg-fried-rice-with-asparagus, charred-leeks-and-butter-beans-with-romesco]
  - [twarozek-with-radishes-on-rye, spring-minestrone-with-orzo, dill-and-broad-bean-rice-with-saffron-tofu]
  - [asparagus-revuelto, carottes-rapees-with-chickpeas-and-quinoa, hoppin-john-with-spring-greens]
  - [orange-crepes-suzette, kuku-sabzi-with-flatbread-and-yoghurt, risi-e-bisi]
