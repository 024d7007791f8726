title: Teff porridge with dates and orange
description: Ethiopia's tiny grain cooks into a malty porridge that suits cardamom and dates.
tags: [breakfast, ethiopian, winter, spring]
minutes: 25
servings: 2
published: 2026-04-09
ingredients:
  - 110 g teff, whole grains
  - 400 ml water
  - 0.25 tsp ground-cardamom
  - 3 medjool-date, stoned and chopped
  - 120 ml light-coconut-milk
  - 1 orange, peeled and sliced
  - 2 tbsp sunflower-seeds
steps:
  - text: Toast the teff in a dry saucepan over a medium heat for 2 minutes, until it crackles.
    uses: [teff]
    timer: { minutes: 2, label: Toast }
  - text: Carefully add the water, then the cardamom and half the dates. Cover and simmer over a low heat for 15 minutes, stirring now and then, until tender.
    uses: [water, ground-cardamom, medjool-date]
    timer: { minutes: 15, label: Teff }
  - text: Beat in the coconut milk and cook for 2 minutes more, until creamy.
    uses: [light-coconut-milk]
    timer: { minutes: 2, label: Finish }
  - text: Top with the orange, sunflower seeds and remaining dates.
    uses: [orange, sunflower-seeds, medjool-date]
