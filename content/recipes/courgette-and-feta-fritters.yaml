title: Courgette and feta fritters
description: Crisp, minty kolokithokeftedes with yoghurt, tomatoes and warm pitta.
tags: [lunch, dinner, greek, summer]
minutes: 30
servings: 2
published: 2026-08-20
ingredients:
  - 2 courgette, coarsely grated
  - 90 g feta, crumbled
  - 1 egg
  - 50 g plain-flour
  - 3 spring-onion, sliced
  - 10 g mint, chopped
  - 1.5 tbsp olive-oil
  - 2 pitta
  - 120 g low-fat-greek-yoghurt
  - 150 g cherry-tomato, halved
steps:
  - text: Wrap the courgettes in a clean tea towel and wring out as much liquid as you can.
    uses: [courgette]
  - text: Mix the courgettes with the feta, egg, flour, spring onions and mint to make a stiff batter.
    uses: [feta, egg, plain-flour, spring-onion, mint]
  - text: Heat the oil in a large frying pan over a medium heat. Drop in heaped spoonfuls, flatten and fry in batches for 4 minutes a side, until browned and firm.
    uses: [olive-oil]
    timer: { minutes: 4, label: Each side }
  - text: Warm the pittas and serve with the fritters, yoghurt and tomatoes.
    uses: [pitta, low-fat-greek-yoghurt, cherry-tomato]
