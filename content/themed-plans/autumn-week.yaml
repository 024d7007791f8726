title: Squash, figs and autumn apples
description: Warm lentils with beetroot, a red squash curry and ramen see you through to the weekend, when there is time for risotto and blackberry baked oats.
days:
  - [greek-yoghurt-with-figs-walnuts-and-honey, warm-puy-lentil-salad-with-beetroot-and-walnuts, penne-with-cavolo-nero-sauce]
  - [rye-porridge-with-cardamom-apple, beetroot-borani-with-lentils-and-walnuts, thai-red-squash-curry]
  - [tahini-and-date-syrup-toast-with-pear, croque-forestier, tandoori-cauliflower-traybake]
  - [greek-yoghurt-with-figs-walnuts-and-honey, kale-caesar-with-crisp-chickpeas, sweet-potato-groundnut-stew]
  - [rye-porridge-with-cardamom-apple, sweet-potato-groundnut-stew, miso-ramen-with-tofu-and-sweetcorn]
  - [buckwheat-porridge-with-pear-and-walnuts, devilled-mushrooms-and-tofu-on-toast, roast-squash-and-sage-risotto]
  - [blackberry-and-apple-baked-oats, pasta-e-fagioli, sausages-with-colcannon-and-onion-gravy]
