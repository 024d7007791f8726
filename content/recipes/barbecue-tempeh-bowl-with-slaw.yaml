title: Barbecue tempeh bowl with slaw
description: Sticky, smoky tempeh with sharp red cabbage slaw, sweetcorn and brown rice.
tags: [lunch, dinner, american, spring, summer, autumn, winter, bowl]
minutes: 20
servings: 2
published: 2026-03-16
ingredients:
  - 150 g red-cabbage, finely shredded
  - 1 carrot, grated
  - 1.5 tbsp cider-vinegar
  - 0.25 tsp salt
  - 1 tbsp vegetable-oil
  - 260 g tempeh, sliced
  - 3 tbsp barbecue-sauce
  - 60 ml water
  - 250 g cooked-brown-rice, from a pouch
  - 100 g sweetcorn
  - 2 spring-onion, sliced
steps:
  - text: Scrunch the cabbage and carrot with the vinegar and salt. Set aside to soften.
    uses: [red-cabbage, carrot, cider-vinegar, salt]
  - text: Heat the oil in a frying pan over a medium-high heat. Fry the tempeh for 4 minutes a side, until browned. Add the barbecue sauce and half the water and bubble until sticky.
    uses: [vegetable-oil, tempeh, barbecue-sauce, water]
    timer: { minutes: 4, label: Each side }
  - text: Heat the rice and sweetcorn with the remaining water in a covered pan over a medium heat for 4 minutes, until steaming hot.
    uses: [cooked-brown-rice, sweetcorn, water]
    timer: { minutes: 4, label: Rice }
  - text: Divide between bowls with the slaw and tempeh and scatter with the spring onions.
    uses: [spring-onion]
