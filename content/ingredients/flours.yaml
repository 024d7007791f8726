plain-flour:
  name: plain flour
  aliases: [flour, all-purpose flour, white flour, wheat flour, plain white flour, unbleached flour, unbleached all-purpose flour, maida, AP flour]
  aisle: baking
  links: [wheat]
  usda: '20481'
  fdcId: 169761
  footprint: wheat-and-rye
  plant: wheat
  staple: true
  density: 0.53
  weights: { handful: 30 }
  unit: g

self-raising-flour:
  name: self-raising flour
  aliases: [self-rising flour]
  aisle: baking
  links: [wheat]
  estimate: { '20481': 0.96, '18370': 0.04 }
  footprint: wheat-and-rye
  plant: wheat
  density: 0.53
  unit: g

strong-white-flour:
  name: strong white flour
  aliases: [bread flour, strong flour, strong white bread flour, white bread flour]
  aisle: baking
  links: [wheat]
  usda: '20129'
  fdcId: 168913
  footprint: wheat-and-rye
  plant: wheat
  density: 0.55
  unit: g

pasta-flour:
  name: tipo 00 flour
  aliases: [00 flour, pasta flour, pizza flour]
  aisle: baking
  links: [wheat]
  usda: '20481'
  fdcId: 169761
  footprint: wheat-and-rye
  plant: wheat
  density: 0.53
  unit: g

cake-flour:
  name: cake flour
  aliases: [pastry flour, sponge flour]
  aisle: baking
  links: [wheat]
  usda: '20624'
  fdcId: 172017
  footprint: wheat-and-rye
  plant: wheat
  density: 0.5
  unit: g

wholemeal-flour:
  name: wholemeal flour
  aliases: [whole wheat flour, wholewheat flour, wholemeal bread flour, plain wholemeal flour, whole wheat pastry flour, whole wheat bread flour]
  aisle: baking
  links: [wheat]
  usda: '20080'
  fdcId: 168893
  footprint: wheat-and-rye
  plant: wheat
  density: 0.51
  unit: g

chapati-flour:
  name: chapati flour
  aliases: [atta, atta flour]
  aisle: baking
  links: [wheat]
  estimate: { '20080': 1 }
  footprint: wheat-and-rye
  plant: wheat
  density: 0.51
  unit: g

spelt-flour:
  name: spelt flour
  aliases: [white spelt flour, light spelt flour, wholemeal spelt flour]
  aisle: baking
  links: [spelt]
  estimate: { '20140': 1 }
  footprint: wheat-and-rye
  plant: spelt
  density: 0.5
  unit: g

rye-flour:
  name: rye flour
  aliases: [dark rye flour, wholemeal rye flour]
  aisle: baking
  links: [rye]
  usda: '20064'
  fdcId: 168886
  footprint: wheat-and-rye
  plant: rye
  density: 0.43
  unit: g

barley-flour:
  name: barley flour
  aisle: baking
  links: [barley]
  usda: '20130'
  fdcId: 169739
  footprint: barley
  plant: barley
  density: 0.62
  unit: g

vital-wheat-gluten:
  name: vital wheat gluten
  aliases: [wheat gluten, gluten flour]
  aisle: baking
  links: [wheat]
  usda: '48052'
  fdcId: 168147
  footprint: wheat-and-rye
  plant: wheat
  density: 0.55
  unit: g

oat-flour:
  name: oat flour
  aisle: baking
  links: [oat, gluten]
  usda: '20132'
  fdcId: 169741
  footprint: oats
  plant: oat
  density: 0.44
  unit: g

gluten-free-oat-flour:
  name: gluten-free oat flour
  aisle: baking
  links: [oat, gluten-free-oats]
  estimate: { '20132': 1 }
  footprint: oats
  plant: oat
  density: 0.44
  unit: g

gluten-free-flour:
  name: gluten-free flour
  aliases: [gluten-free plain flour, gluten-free all-purpose flour, gluten-free flour blend, gluten-free multi purpose flour]
  aisle: baking
  links: [rice, potato, corn, buckwheat, tapioca]
  estimate: { '20061': 0.6, '20027': 0.35, '20011': 0.05 }
  footprint: rice
  plant: rice
  density: 0.6
  unit: g

gluten-free-self-raising-flour:
  name: gluten-free self-raising flour
  aliases: [gluten-free self-rising flour]
  aisle: baking
  links: [gluten-free-flour]
  estimate: { '20061': 0.6, '20027': 0.36, '18370': 0.04 }
  footprint: rice
  plant: rice
  density: 0.6
  unit: g

rice-flour:
  name: rice flour
  aliases: [white rice flour, ground rice]
  aisle: baking
  links: [rice]
  usda: '20061'
  fdcId: 169714
  footprint: rice
  plant: rice
  density: 0.67
  unit: g

brown-rice-flour:
  name: brown rice flour
  aisle: baking
  links: [rice, brown-rice]
  usda: '20090'
  fdcId: 168898
  footprint: rice
  plant: rice
  density: 0.67
  unit: g

glutinous-rice-flour:
  name: glutinous rice flour
  aliases: [sweet rice flour, mochiko, sticky rice flour]
  aisle: baking
  links: [rice, glutinous-rice]
  estimate: { '20054': 1 }
  footprint: rice
  plant: rice
  density: 0.6
  unit: g

buckwheat-flour:
  name: buckwheat flour
  aisle: baking
  links: [buckwheat]
  usda: '20011'
  fdcId: 170687
  footprint: maize
  plant: buckwheat
  density: 0.51
  unit: g

millet-flour:
  name: millet flour
  aliases: [ragi flour, bajra flour]
  aisle: baking
  links: [millet]
  usda: '20647'
  fdcId: 172023
  footprint: maize
  plant: millet
  density: 0.5
  unit: g

sorghum-flour:
  name: sorghum flour
  aliases: [jowar flour]
  aisle: baking
  links: [sorghum]
  usda: '20648'
  fdcId: 168943
  footprint: maize
  plant: sorghum
  density: 0.51
  unit: g

teff-flour:
  name: teff flour
  aisle: baking
  links: [teff]
  estimate: { '20142': 1 }
  footprint: maize
  plant: teff
  density: 0.6
  unit: g

masa-harina:
  name: masa harina
  aliases: [masa flour, corn masa flour]
  aisle: baking
  links: [corn]
  usda: '20019'
  fdcId: 169696
  footprint: maize
  plant: corn
  density: 0.48
  unit: g

precooked-cornmeal:
  name: precooked cornmeal
  aliases: [masarepa, arepa flour, harina PAN]
  aisle: baking
  links: [corn, cornmeal]
  estimate: { '20522': 1 }
  footprint: maize
  plant: corn
  density: 0.62
  unit: g

cornflour:
  name: cornflour
  aliases: [cornstarch, corn starch, corn flour, maize starch]
  aisle: baking
  links: [corn]
  usda: '20027'
  fdcId: 169698
  footprint: maize
  staple: true
  density: 0.54
  unit: tbsp

chickpea-flour:
  name: chickpea flour
  aliases: [gram flour, besan, garbanzo bean flour, garbanzo flour]
  aisle: baking
  links: [chickpea]
  usda: '16157'
  fdcId: 174288
  footprint: other-pulses
  plant: chickpea
  density: 0.39
  unit: g

soya-flour:
  name: soya flour
  aliases: [soy flour, kinako]
  aisle: baking
  links: [soy]
  usda: '16115'
  fdcId: 174273
  footprint: other-pulses
  plant: soy
  density: 0.36
  unit: g

lupin-flour:
  name: lupin flour
  aisle: baking
  links: [lupin]
  estimate: { '16076': 1 }
  footprint: other-pulses
  plant: lupin
  density: 0.48
  unit: g

potato-starch:
  name: potato starch
  aisle: baking
  links: [potato]
  estimate: { '20027': 0.9 }
  footprint: potatoes
  density: 0.65
  unit: g

potato-flour:
  name: potato flour
  aisle: baking
  links: [potato]
  usda: '11413'
  fdcId: 168446
  footprint: potatoes
  plant: potato
  density: 0.68
  unit: g

tapioca-flour:
  name: tapioca flour
  aliases: [tapioca starch, cassava starch]
  aisle: baking
  links: [cassava, tapioca]
  estimate: { '20068': 1 }
  footprint: cassava
  density: 0.51
  unit: g

arrowroot:
  name: arrowroot
  aliases: [arrowroot powder, arrowroot starch, arrowroot flour]
  aisle: baking
  usda: '20003'
  fdcId: 170684
  footprint: cassava
  density: 0.54
  unit: g

pancake-mix:
  name: pancake mix
  aliases: [waffle mix]
  aisle: baking
  links: [wheat, milk, egg, soy]
  animal: [product]
  usda: '18289'
  fdcId: 172772
  footprint: wheat-and-rye
  plant: wheat
  density: 0.55
  unit: g
