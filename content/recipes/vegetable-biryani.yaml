title: Vegetable biryani
description: Saffron rice layered over yoghurt-spiced vegetables with fried onions and mint, then steamed in a sealed pot.
tags: [dinner, indian, spring, summer, autumn, winter]
minutes: 70
servings: 4
published: 2026-02-01
ingredients:
  - 300 g basmati-rice, rinsed
  - 1 pinch saffron
  - 60 ml milk, hot
  - 4 tbsp ghee
  - 2 onion, thinly sliced
  - 4 tsp ginger-garlic-paste
  - 5 cardamom-pods, cracked
  - 3 tsp garam-masala
  - 1 tsp kashmiri-chilli-powder
  - 300 g cauliflower, in small florets
  - 2 carrot, sliced
  - 150 g green-beans, halved
  - 300 g greek-yoghurt
  - 1.25 tsp salt
  - 15 g mint
  - 40 g roasted-cashews
steps:
  - text: Steep the saffron in the milk. Melt the ghee in a heavy casserole over a medium heat and fry the onions for 15 minutes, until deep brown. Lift out half.
    uses: [saffron, milk, ghee, onion]
    timer: { minutes: 15, label: Onions }
  - text: Add the ginger and garlic paste, garam masala, chilli powder, cauliflower, carrots and green beans. Fry for 5 minutes, then take off the heat and stir in the yoghurt and salt.
    uses: [ginger-garlic-paste, garam-masala, kashmiri-chilli-powder, cauliflower, carrot, green-beans, greek-yoghurt, salt]
    timer: { minutes: 5, label: Vegetables }
  - text: Boil the rice with the cardamom in plenty of water for 6 minutes, until still firm in the centre. Drain.
    uses: [basmati-rice, cardamom-pods]
    timer: { minutes: 6, label: Rice }
  - text: Spread the rice over the vegetables. Top with the reserved onions, half the mint and the saffron milk. Cover tightly with foil and a lid.
    uses: [mint]
  - text: Set over a medium heat for 3 minutes, then the lowest heat for 20 minutes, until the rice is tender.
    timer: { minutes: 20, label: Steaming }
  - text: Rest off the heat for 5 minutes, unopened. Fold gently and top with the cashews and remaining mint.
    uses: [roasted-cashews, mint]
    timer: { minutes: 5, label: Rest }
