mushroom:
  name: mushroom
  plural: mushrooms
  aliases: [white mushroom, closed cup mushroom, mushroom cap, fungi]
  aisle: produce
  usda: '11260'
  fdcId: 169251
  footprint: other-vegetables
  plant: mushroom
  density: 0.3
  weights: { each: 18, handful: 60, package: 250, punnet: 250 }
  unit: g

button-mushroom:
  name: button mushroom
  plural: button mushrooms
  aliases: [white button mushroom, baby button mushroom]
  aisle: produce
  links: [mushroom]
  usda: '11260'
  fdcId: 169251
  footprint: other-vegetables
  plant: mushroom
  density: 0.35
  weights: { each: 10, package: 200 }
  unit: g

chestnut-mushroom:
  name: chestnut mushroom
  plural: chestnut mushrooms
  aliases: [cremini mushroom, crimini mushroom, cremini, brown mushroom, baby bella mushroom, baby bella]
  aisle: produce
  links: [mushroom]
  usda: '11266'
  fdcId: 168434
  footprint: other-vegetables
  plant: mushroom
  density: 0.3
  weights: { each: 20, package: 250 }
  unit: g

portobello-mushroom:
  name: portobello mushroom
  plural: portobello mushrooms
  aliases: [portobello, portabella mushroom, field mushroom, flat mushroom, portabello mushroom]
  aisle: produce
  links: [mushroom]
  usda: '11265'
  fdcId: 169255
  footprint: other-vegetables
  plant: mushroom
  density: 0.36
  weights: { each: 84 }
  unit: each

shiitake-mushroom:
  name: shiitake mushroom
  plural: shiitake mushrooms
  aliases: [shiitake, shitake mushroom]
  aisle: produce
  links: [mushroom]
  usda: '11238'
  fdcId: 169242
  footprint: other-vegetables
  plant: shiitake
  density: 0.3
  weights: { each: 19 }
  unit: g

oyster-mushroom:
  name: oyster mushroom
  plural: oyster mushrooms
  aisle: produce
  links: [mushroom]
  usda: '11987'
  fdcId: 168580
  footprint: other-vegetables
  plant: oyster mushroom
  density: 0.36
  weights: { each: 15 }
  unit: g

king-oyster-mushroom:
  name: king oyster mushroom
  plural: king oyster mushrooms
  aliases: [king trumpet mushroom, eryngii]
  aisle: produce
  links: [mushroom, oyster-mushroom]
  estimate: { '11987': 1 }
  footprint: other-vegetables
  plant: oyster mushroom
  density: 0.36
  weights: { each: 80 }
  unit: g

enoki-mushroom:
  name: enoki mushroom
  plural: enoki mushrooms
  aliases: [enoki]
  aisle: produce
  links: [mushroom]
  usda: '11950'
  fdcId: 169382
  footprint: other-vegetables
  plant: enoki
  density: 0.27
  weights: { package: 100, bunch: 100 }
  unit: g

shimeji-mushroom:
  name: shimeji mushroom
  plural: shimeji mushrooms
  aliases: [shimeji, beech mushroom]
  aisle: produce
  links: [mushroom]
  estimate: { '11987': 1 }
  footprint: other-vegetables
  plant: shimeji
  density: 0.3
  weights: { package: 150 }
  unit: g

maitake-mushroom:
  name: maitake mushroom
  plural: maitake mushrooms
  aliases: [maitake, hen of the woods, chicken of the woods]
  aisle: produce
  links: [mushroom]
  usda: '11993'
  fdcId: 169403
  footprint: other-vegetables
  plant: maitake
  density: 0.3
  weights: { package: 100 }
  unit: g

chanterelle:
  name: chanterelle
  plural: chanterelles
  aliases: [girolle, chanterelle mushroom]
  aisle: produce
  links: [mushroom]
  usda: '11239'
  fdcId: 168422
  footprint: other-vegetables
  plant: chanterelle
  density: 0.23
  weights: { each: 5.4 }
  unit: g

morel:
  name: morel
  plural: morels
  aliases: [morel mushroom]
  aisle: produce
  links: [mushroom]
  usda: '11240'
  fdcId: 168423
  footprint: other-vegetables
  plant: morel
  density: 0.28
  weights: { each: 13 }
  unit: g

porcini:
  name: porcini
  aliases: [cep, porcini mushroom, cep mushroom]
  aisle: produce
  links: [mushroom]
  estimate: { '11266': 1 }
  footprint: other-vegetables
  plant: porcini
  density: 0.3
  weights: { each: 50 }
  unit: g

mixed-mushrooms:
  name: mixed mushrooms
  aliases: [wild mushroom, exotic mushroom, mixed wild mushroom, lobster mushroom]
  aisle: produce
  links: [mushroom]
  estimate: { '11266': 0.4, '11987': 0.4, '11260': 0.2 }
  footprint: other-vegetables
  plant: mushroom
  density: 0.3
  weights: { handful: 50 }
  unit: g

dried-shiitake:
  name: dried shiitake mushrooms
  aliases: [dried shiitake, dried chinese mushroom]
  aisle: tins
  links: [mushroom, shiitake-mushroom]
  usda: '11268'
  fdcId: 168436
  footprint: other-vegetables
  plant: shiitake
  density: 0.15
  weights: { each: 3.6, handful: 15 }
  unit: g

dried-porcini:
  name: dried porcini
  aliases: [dried porcini mushroom, dried mushroom, dried cep, dried wild mushroom]
  aisle: tins
  links: [mushroom, porcini]
  estimate: { '11268': 1 }
  footprint: other-vegetables
  plant: porcini
  density: 0.13
  weights: { handful: 12 }
  unit: g

dried-wood-ear:
  name: dried wood ear mushrooms
  aliases: [wood ear mushroom, cloud ear mushroom, black fungus]
  aisle: tins
  links: [mushroom]
  usda: '11988'
  fdcId: 168581
  footprint: other-vegetables
  plant: wood ear
  density: 0.12
  weights: { each: 2 }
  unit: g

tinned-mushrooms:
  name: tinned mushrooms
  aliases: [canned mushroom]
  aisle: tins
  links: [mushroom]
  usda: '11264'
  fdcId: 169254
  footprint: other-vegetables
  plant: mushroom
  density: 0.66
  weights: { can: 156 }
  unit: g

black-truffle:
  name: black truffle
  plural: black truffles
  aliases: [winter truffle, summer truffle, fresh truffle]
  aisle: produce
  links: [mushroom, truffle]
  estimate: { '11240': 1 }
  footprint: other-vegetables
  plant: truffle
  density: 0.5
  weights: { each: 25 }
  unit: g

truffle:
  name: truffle
  aisle: produce
  links: [mushroom]
  family: true
