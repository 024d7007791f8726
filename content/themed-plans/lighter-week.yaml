title: A lighter week
description: For adults aiming to lose weight, with bolognese, souvlaki and tikka masala still on the menu. Each day comes to 1,350 to 1,600 kcal before drinks and snacks, with at least 70 g of protein.
days:
  - [mango-lassi-bowl, lentil-tabbouleh, weeknight-soya-bolognese]
  - [skyr-with-blueberries-and-rye-crumble, turkish-red-lentil-soup, harissa-tofu-with-lemon-couscous]
  - [tofu-scramble-with-spinach-and-tomatoes, turkish-red-lentil-soup, lemon-ricotta-farfalle-with-spinach]
  - [mango-lassi-bowl, coronation-chickpea-sandwich, seitan-in-black-bean-sauce]
  - [skyr-with-blueberries-and-rye-crumble, pea-mint-and-watercress-soup, tofu-souvlaki-with-tzatziki]
  - [eggs-florentine-with-lemon-yoghurt-sauce, pea-mint-and-watercress-soup, red-lentil-penne-allarrabbiata]
  - [diner-omelette-with-peppers-and-mushrooms, lentil-tabbouleh, tofu-tikka-masala]
