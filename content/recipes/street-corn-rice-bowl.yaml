title: Street corn rice bowl
description: Charred corn in a creamy lime dressing, as in esquites, over rice and beans.
tags: [lunch, dinner, mexican, summer, bowl]
minutes: 15
servings: 2
published: 2026-03-22
ingredients:
  - 2 corn-on-the-cob
  - 1 tbsp vegetable-oil
  - 60 g soured-cream
  - 1 tsp mild-chilli-powder
  - 70 g feta, crumbled
  - 1 lime
  - 250 g cooked-brown-rice, from a pouch
  - 1 can black-beans, drained and rinsed
  - 30 ml water
  - 120 g cherry-tomato, halved
  - 10 g coriander
steps:
  - text: Slice the kernels off the corn. Fry in the oil over a high heat for 5 minutes, until charred in spots.
    uses: [corn-on-the-cob, vegetable-oil]
    timer: { minutes: 5, label: Corn }
  - text: Tip into a bowl and stir in the soured cream, chilli powder, half the feta and the juice of the lime.
    uses: [soured-cream, mild-chilli-powder, feta, lime]
  - text: Add the rice, beans and water to the pan. Stir over a medium heat for 3 minutes, until steaming hot.
    uses: [cooked-brown-rice, black-beans, water]
    timer: { minutes: 3, label: Rice }
  - text: Divide between bowls and top with the corn, tomatoes, coriander and remaining feta.
    uses: [cherry-tomato, coriander, feta]
