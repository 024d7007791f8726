title: Vegetable sambar with rice
description: A thin, sour and spicy South Indian lentil stew, full of vegetables and made for flooding a plate of rice.
tags: [lunch, dinner, indian, batch, budget, spring, summer, autumn, winter]
minutes: 60
servings: 4
published: 2026-11-06
ingredients:
  - 220 g toor-dal, rinsed
  - 1300 ml water
  - 0.5 tsp ground-turmeric
  - 6 shallot, halved
  - 2 carrot, thickly sliced
  - 1 aubergine, cubed
  - 2 tomato, chopped
  - 2 tbsp sambar-powder
  - 2 tbsp tamarind-paste
  - 1.25 tsp salt
  - 240 g basmati-rice, rinsed
  - 2 tbsp coconut-oil
  - 1 tsp mustard-seeds
  - 15 curry-leaves
  - 2 dried-chilli
steps:
  - text: Bring the toor dal, water and turmeric to the boil and skim. Simmer half covered over a medium-low heat for 30 minutes, until soft, then whisk to break it up.
    uses: [toor-dal, water, ground-turmeric]
    timer: { minutes: 30, label: Dal }
  - text: Add the shallots, carrots, aubergine, tomatoes, sambar powder, tamarind paste and salt. Simmer for 15 minutes, stirring often, until tender.
    uses: [shallot, carrot, aubergine, tomato, sambar-powder, tamarind-paste, salt]
    timer: { minutes: 15, label: Vegetables }
  - text: Meanwhile, boil the rice in plenty of water for 10 minutes, until tender, then drain.
    uses: [basmati-rice]
    timer: { minutes: 10, label: Rice }
  - text: Heat the oil in a small pan over a medium-high heat. Add the mustard seeds and, when they pop, the curry leaves and chillies. Pour into the sambar and serve over the rice.
    uses: [coconut-oil, mustard-seeds, curry-leaves, dried-chilli]
