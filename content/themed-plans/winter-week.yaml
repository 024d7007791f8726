title: Warm bowls for winter
description: Porridge, leek soup, dal and a parsnip tagine for the coldest weeks, with oranges to brighten them. Sunday ends with a tray of mustard-roasted roots and sprouts.
days:
  - [buckwheat-porridge-with-pear-and-walnuts, leek-and-potato-soup-with-butter-beans, parippu-with-kale-mallung]
  - [persian-date-omelette, leek-and-potato-soup-with-butter-beans, spaghetti-with-cauliflower-raisins-and-saffron]
  - [ollebrod-with-orange-and-hazelnuts, moroccan-carrot-and-orange-salad-with-lentils, korean-braised-tofu]
  - [buckwheat-porridge-with-pear-and-walnuts, welsh-rarebit-with-leeks, parsnip-apricot-and-chickpea-tagine]
  - [gianduja-porridge, caldo-verde-with-butter-beans, smoked-tofu-feijoada-with-greens-and-orange]
  - [bubble-and-squeak-cakes-with-tomatoes, vegetable-thukpa, kasespatzle-with-browned-onions]
  - [swedish-rice-porridge-with-cherries, aloo-gobi, mustard-roasted-roots-with-tempeh-and-sprouts]
