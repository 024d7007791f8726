title: Your first vegan week
description: Bolognese, tacos, burgers and sausages with mash, all made from plants. Try seven days of vegan cooking with dishes that you already know.
days:
  - [berry-porridge, coronation-chickpea-sandwich, weeknight-soya-bolognese]
  - [peanut-butter-toast-with-caramelised-banana, leek-and-potato-soup-with-butter-beans, black-bean-tacos]
  - [avocado-and-white-bean-toast, leek-and-potato-soup-with-butter-beans, tofu-tikka-masala]
  - [berry-porridge, smashed-chickpea-deli-sandwich, tofu-pad-thai]
  - [peanut-butter-toast-with-caramelised-banana, tomato-basil-spaghetti, black-bean-and-walnut-burgers]
  - [banana-pancakes, pan-fried-falafel-with-tahini-sauce, portobello-and-pepper-fajitas]
  - [tofu-scramble-with-spinach-and-tomatoes, red-lentil-dal-with-lime, sausages-with-colcannon-and-onion-gravy]
