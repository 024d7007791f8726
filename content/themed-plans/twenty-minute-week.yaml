title: On the table in twenty minutes
description: Tacos, gnocchi, paneer rolls and dan dan noodles for a busy week. Every breakfast, lunch and dinner takes 20 minutes or less.
days:
  - [quick-bircher-muesli-with-apple-and-hazelnuts, halloumi-and-zaatar-wraps, red-lentil-penne-allarrabbiata]
  - [mango-lassi-bowl, fattoush-with-chickpeas, tofu-pad-krapow]
  - [avocado-and-white-bean-toast, cold-sesame-noodles, black-bean-tacos]
  - [quick-bircher-muesli-with-apple-and-hazelnuts, coronation-chickpea-sandwich, gnocchi-alla-sorrentina]
  - [cocoa-and-peanut-butter-smoothie, tuscan-beans-with-sage-and-tomato, paneer-kathi-rolls]
  - [masala-omelette, kimchi-fried-rice, seitan-piccata-with-orzo]
  - [banana-pancakes, huevos-rancheros, dan-dan-noodles]
