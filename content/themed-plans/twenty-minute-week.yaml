title: On the table in twenty minutes
description: For a week with no time to spare. Every breakfast, lunch and dinner takes 20 minutes or less.
days:
  - [mango-lassi-bowl, fattoush-with-chickpeas, black-bean-tacos]
  - [avocado-and-white-bean-toast, village-salad, harissa-tofu-with-lemon-couscous]
  - [tofu-scramble-with-spinach-and-tomatoes, black-bean-tacos, mapo-tofu-with-mushrooms]
  - [mango-lassi-bowl, kimchi-fried-rice, seitan-shawarma-wraps]
  - [avocado-and-white-bean-toast, seitan-shawarma-wraps, sweetcorn-and-jalapeno-quesadillas]
  - [masala-omelette, fattoush-with-chickpeas, kimchi-fried-rice]
  - [banana-pancakes, sweetcorn-and-jalapeno-quesadillas, harissa-tofu-with-lemon-couscous]
