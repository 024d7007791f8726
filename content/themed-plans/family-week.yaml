title: Everyone at the table
description: Mild meals for children and adults to share, from mac and cheese to Friday pizza and Saturday pancakes. School-night dinners take 30 minutes or less.
days:
  - [berry-porridge, vegetable-chow-mein, weeknight-soya-bolognese]
  - [peanut-butter-toast-with-caramelised-banana, weeknight-soya-bolognese, vegetable-korma]
  - [strawberry-and-skyr-smoothie, molletes-with-pico-de-gallo, hob-top-mac-and-cheese-with-broccoli]
  - [berry-porridge, tomato-basil-spaghetti, lentil-sloppy-joes]
  - [peanut-butter-toast-with-caramelised-banana, vegetable-chow-mein, frying-pan-pizza-margherita]
  - [banana-pancakes, black-bean-tacos, tofu-katsu-curry]
  - [cinnamon-french-toast-with-apples, tomato-and-egg-stir-fry, swedish-bean-balls-with-cream-sauce-and-lingonberries]
