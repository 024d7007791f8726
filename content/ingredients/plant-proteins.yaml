soy:
  name: soy
  aliases: [soya, soybeans, soya beans]
  aisle: chilled
  links: [legumes]
  family: true

tofu:
  name: tofu
  aliases: [bean curd, medium tofu, regular tofu, plain tofu, dubu, doufu, tahu, tokwa]
  aisle: chilled
  links: [soy]
  usda: '16126'
  fdcId: 172448
  footprint: tofu
  plant: soy
  density: 1.05
  weights: { block: 400, package: 400, slice: 80 }
  unit: g

firm-tofu:
  name: firm tofu
  aliases: [extra-firm tofu, pressed tofu, super-firm tofu, calcium-set tofu, Tofoo, tau kwa, momen tofu]
  aisle: chilled
  links: [tofu]
  estimate: { '16126': 1.8 }
  footprint: tofu
  plant: soy
  density: 1.05
  weights: { block: 300, package: 300, slice: 60 }
  unit: g

silken-tofu:
  name: silken tofu
  aliases: [soft tofu, soft silken tofu, firm silken tofu, kinugoshi]
  aisle: chilled
  links: [tofu]
  usda: '16161'
  fdcId: 174292
  footprint: tofu
  plant: soy
  density: 1.05
  weights: { block: 340, package: 340, carton: 340 }
  unit: g

smoked-tofu:
  name: smoked tofu
  aisle: chilled
  links: [tofu, wheat]
  estimate: { '16126': 1.8, '02047': 0.01 }
  footprint: tofu
  plant: soy
  density: 1.05
  weights: { block: 225, package: 225, slice: 25 }
  unit: g

tofu-puffs:
  name: tofu puffs
  aliases: [fried tofu, aburaage, tofu pockets, tau pok]
  aisle: chilled
  links: [tofu]
  usda: '16129'
  fdcId: 172451
  footprint: tofu
  plant: soy
  density: 0.3
  weights: { each: 13, piece: 13 }
  unit: g

inari-age:
  name: inari age
  aliases: [inari, inari pocket]
  aisle: chilled
  links: [tofu-puffs, soy-sauce, dashi, mirin, sugar]
  animal: [fish]
  estimate: { '16129': 0.7, '19335': 0.15, '16123': 0.08 }
  footprint: tofu
  density: 0.3

tofu-skin:
  name: tofu skin
  aliases: [yuba, bean curd skin, bean curd sheets]
  aisle: chilled
  links: [tofu]
  estimate: { '16129': 1 }
  footprint: tofu
  plant: soy
  density: 0.3
  unit: g

tempeh:
  name: tempeh
  aliases: [tempe]
  aisle: chilled
  links: [soy]
  estimate: { '16111': 0.32, '16109': 0.35 }
  footprint: tofu
  plant: soy
  density: 0.7
  weights: { block: 200, package: 200, slice: 25 }
  unit: g

natto:
  name: natto
  aisle: chilled
  links: [soy, beans]
  usda: '16113'
  fdcId: 172443
  footprint: tofu
  plant: soy
  density: 0.74
  weights: { package: 45 }
  unit: g

edamame:
  name: edamame
  aliases: [edamame beans, shelled edamame, frozen edamame, green soya beans]
  aisle: frozen
  links: [soy, beans]
  usda: '11212'
  fdcId: 168411
  footprint: other-pulses
  plant: soy
  density: 0.66
  weights: { handful: 35 }
  unit: g

dried-soya-beans:
  name: dried soya beans
  aliases: [dried soybeans]
  aisle: grains
  links: [soy, beans]
  usda: '16108'
  fdcId: 174270
  footprint: other-pulses
  plant: soy
  density: 0.79
  unit: g

dried-soya-mince:
  name: dried soya mince
  aliases: [textured vegetable protein, TVP, textured soy protein, soya granules]
  aisle: grains
  links: [soy]
  estimate: { '16117': 1 }
  footprint: other-pulses
  plant: soy
  density: 0.4
  unit: g

soya-chunks:
  name: dried soya chunks
  aliases: [soya chunks, soy curls, soy chunks]
  aisle: grains
  links: [soy]
  estimate: { '16117': 1 }
  footprint: other-pulses
  plant: soy
  density: 0.3
  unit: g

soya-mince:
  name: soya mince
  aliases: [vegan mince, plant-based mince, soy mince, meatless crumbles, soy crumbles, plant-based ground beef, vegan ground beef, vegan beef, Beyond beef, Impossible beef, Beyond ground beef, Impossible ground beef, Beyond Meat, Impossible meat, Impossible pork]
  aisle: frozen
  links: [soy, barley, wheat, onion]
  estimate: { '16117': 0.33, '04582': 0.045, '02047': 0.007 }
  footprint: tofu
  plant: soy
  density: 0.5
  weights: { package: 400 }
  unit: g

mycoprotein-mince:
  name: mycoprotein mince
  aliases: [Quorn mince, Quorn, Quorn pieces, vegetarian mince, veggie mince, meat-free mince]
  aisle: frozen
  links: [egg, barley, wheat, soy, mushroom]
  animal: [product]
  estimate: { '16117': 0.24, '01124': 0.15, '04582': 0.015, '02047': 0.002 }
  footprint: tofu
  density: 0.5
  weights: { package: 300 }
  unit: g

seitan:
  name: seitan
  aliases: [wheat meat, mock duck]
  aisle: chilled
  links: [wheat, soy]
  estimate: { '48052': 0.32, '20481': 0.05, '16123': 0.05, '04582': 0.01 }
  footprint: wheat-and-rye
  plant: wheat
  density: 0.6
  weights: { package: 225, slice: 25 }
  unit: g

vegan-sausage:
  name: vegan sausage
  plural: vegan sausages
  aliases: [plant-based sausage, meatless sausage, Beyond sausage, Beyond Meat sausage, Impossible sausage, THIS Isn't Pork sausage]
  aisle: chilled
  links: [soy, wheat, barley, onion, sulphites]
  usda: '16107'
  fdcId: 174269
  footprint: tofu
  plant: soy
  weights: { each: 50 }
  unit: each

vegetarian-sausage:
  name: vegetarian sausage
  plural: vegetarian sausages
  aliases: [veggie sausage]
  aisle: chilled
  links: [soy, wheat, barley, onion, egg, milk, sulphites]
  animal: [product]
  usda: '16107'
  fdcId: 174269
  footprint: tofu
  plant: soy
  weights: { each: 50 }
  unit: each

vegan-burger:
  name: vegan burger
  plural: vegan burgers
  aliases: [plant-based burger, vegan burger patty, Beyond burger, Impossible burger]
  aisle: chilled
  links: [soy, wheat, barley, onion]
  usda: '16147'
  fdcId: 174287
  footprint: tofu
  plant: soy
  weights: { each: 100 }
  unit: each

veggie-burger:
  name: veggie burger
  plural: veggie burgers
  aliases: [vegetarian burger]
  aisle: chilled
  links: [soy, wheat, barley, onion, egg, milk]
  animal: [product]
  usda: '16147'
  fdcId: 174287
  footprint: tofu
  plant: soy
  weights: { each: 85 }
  unit: each

vegan-bacon:
  name: vegan bacon
  aliases: [meatless bacon, plant-based bacon, tempeh bacon, THIS Isn't Bacon]
  aisle: chilled
  links: [soy, wheat]
  usda: '16104'
  fdcId: 172439
  footprint: tofu
  plant: soy
  weights: { rasher: 15, slice: 15, strip: 15 }
  unit: g

vegan-chicken-pieces:
  name: vegan chicken pieces
  aliases: [vegan chicken, plant-based chicken, meatless chicken, Impossible chicken, THIS Isn't Chicken]
  aisle: chilled
  links: [soy, wheat]
  usda: '43128'
  fdcId: 169886
  footprint: tofu
  plant: soy
  density: 0.7
  unit: g

vegan-meatballs:
  name: vegan meatballs
  aliases: [plant-based meatballs, meatless meatballs]
  aisle: chilled
  links: [soy, wheat, onion]
  usda: '43132'
  fdcId: 169067
  footprint: tofu
  plant: soy
  density: 0.6
  weights: { each: 20 }
  unit: g

vegan-chorizo:
  name: vegan chorizo
  aliases: [soy chorizo, soyrizo]
  aisle: chilled
  links: [soy, wheat, garlic, chilli, paprika]
  estimate: { '16107': 1 }
  footprint: tofu
  plant: soy
  density: 0.9
  unit: g

soya-protein-powder:
  name: soya protein powder
  aliases: [soy protein powder, soy protein isolate]
  aisle: other
  links: [soy]
  usda: '16122'
  fdcId: 174276
  footprint: tofu
  density: 0.4
  weights: { scoop: 30 }
  unit: g

pea-protein-powder:
  name: pea protein powder
  aliases: [pea protein]
  aisle: other
  links: [peas]
  estimate: { '16122': 1 }
  footprint: peas
  density: 0.4
  weights: { scoop: 30 }
  unit: g
