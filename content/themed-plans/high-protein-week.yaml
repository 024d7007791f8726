title: Plenty of protein
description: At least 95 g of protein a day from tofu, tempeh, seitan, pulses, eggs and dairy, with 25 g or more in every meal, breakfast included.
days:
  - [tofu-scramble-with-spinach-and-tomatoes, antalya-bean-salad-with-eggs-and-tahini, soya-keema-with-peas]
  - [skyr-with-blueberries-and-rye-crumble, harissa-tofu-with-lemon-couscous, seitan-piccata-with-orzo]
  - [poached-eggs-on-garlic-yoghurt, seitan-shawarma-wraps, jerk-tofu-with-rice-and-peas]
  - [breakfast-cranachan, beetroot-borani-with-lentils-and-walnuts, sticky-tempeh-with-green-beans]
  - [skyr-with-blueberries-and-rye-crumble, cobb-salad-with-smoky-tofu, manti-style-pasta-with-garlic-yoghurt]
  - [syrniki-with-raspberries, chickpea-fatteh, korean-braised-tofu]
  - [plant-based-full-english, paneer-kathi-rolls, orecchiette-with-broccoli-and-fennel-tempeh]
