tomato:
  name: tomato
  plural: tomatoes
  aliases: [vine tomato, red tomato, salad tomato, vine ripened tomato, heirloom tomato, heritage tomato, Campari tomato]
  aisle: produce
  links: [nightshades]
  usda: '11529'
  fdcId: 170457
  footprint: tomatoes
  plant: tomato
  density: 0.76
  weights: { each: 110, slice: 20, wedge: 31 }
  unit: each

cherry-tomato:
  name: cherry tomato
  plural: cherry tomatoes
  aliases: [grape tomato, baby plum tomato, baby tomato, cherry vine tomato]
  aisle: produce
  links: [tomato]
  usda: '11529'
  fdcId: 170457
  footprint: tomatoes
  plant: tomato
  density: 0.63
  weights: { each: 17, handful: 85, package: 300, punnet: 250 }
  unit: g

plum-tomato:
  name: plum tomato
  plural: plum tomatoes
  aliases: [roma tomato]
  aisle: produce
  links: [tomato]
  usda: '11529'
  fdcId: 170457
  footprint: tomatoes
  plant: tomato
  density: 0.76
  weights: { each: 62, can: 400 }
  unit: each

beef-tomato:
  name: beef tomato
  plural: beef tomatoes
  aliases: [beefsteak tomato, coeur de boeuf]
  aisle: produce
  links: [tomato]
  usda: '11529'
  fdcId: 170457
  footprint: tomatoes
  plant: tomato
  density: 0.76
  weights: { each: 250, slice: 35 }
  unit: each

green-tomato:
  name: green tomato
  plural: green tomatoes
  aisle: produce
  links: [tomato]
  usda: '11527'
  fdcId: 170456
  footprint: tomatoes
  plant: tomato
  density: 0.76
  weights: { each: 123 }
  unit: each

tinned-tomatoes:
  name: chopped tomatoes
  aliases: [tinned chopped tomatoes, tinned tomato, canned tomato, canned chopped tomato, canned diced tomato, diced tomato, fire roasted tomato]
  aisle: tins
  links: [tomato]
  usda: '11531'
  fdcId: 170051
  footprint: tomatoes
  plant: tomato
  density: 1.01
  weights: { can: 400, carton: 390 }
  unit: can

tinned-plum-tomatoes:
  name: tinned plum tomatoes
  aliases: [whole peeled tomato, peeled plum tomato, canned whole tomato, san marzano tomato, canned plum tomato]
  aisle: tins
  links: [tomato, plum-tomato]
  usda: '11531'
  fdcId: 170051
  footprint: tomatoes
  plant: tomato
  density: 1.01
  weights: { can: 400, each: 60 }
  unit: can

crushed-tomatoes:
  name: crushed tomatoes
  aliases: [canned crushed tomato, polpa]
  aisle: tins
  links: [tomato]
  usda: '11693'
  fdcId: 170501
  footprint: tomatoes
  plant: tomato
  density: 1.02
  weights: { can: 400 }
  unit: can

tomatoes-with-green-chillies:
  name: tinned tomatoes with green chillies
  aliases: [rotel, diced tomatoes with green chiles, diced tomatoes and green chilies]
  aisle: tins
  links: [tomato, chilli, green-chilli]
  usda: '11537'
  fdcId: 170053
  footprint: tomatoes
  plant: tomato
  density: 1.02
  weights: { can: 283 }
  unit: can

passata:
  name: passata
  aliases: [tomato passata, sieved tomato, strained tomato]
  aisle: tins
  links: [tomato]
  estimate: { '11547': 0.85 }
  footprint: tomatoes
  plant: tomato
  density: 1.05
  weights: { jar: 680, carton: 500, bottle: 680 }
  unit: g

tomato-puree:
  name: tomato purée
  aliases: [tomato paste, tomato concentrate, double concentrate tomato puree]
  aisle: tins
  links: [tomato]
  usda: '11546'
  fdcId: 170459
  footprint: tomatoes
  plant: tomato
  density: 1.07
  weights: { can: 170 }
  unit: tbsp

tinned-tomato-sauce:
  name: tinned tomato sauce
  aliases: [tomato sauce, canned tomato sauce]
  aisle: tins
  links: [tomato, onion, garlic]
  usda: '11549'
  fdcId: 170054
  footprint: tomatoes
  plant: tomato
  density: 1.04
  weights: { can: 425, jar: 425 }
  unit: g

sun-dried-tomatoes:
  name: sun-dried tomatoes
  aliases: [sundried tomato, sun dried tomatoes in oil, oil packed sun dried tomato]
  aisle: tins
  links: [tomato, sulphites]
  usda: '11956'
  fdcId: 169384
  footprint: tomatoes
  plant: tomato
  density: 0.46
  weights: { each: 6, jar: 150, piece: 6 }
  unit: g

semi-dried-tomatoes:
  name: semi-dried tomatoes
  aliases: [sun blushed tomato, sunblush tomato, sun blush tomato]
  aisle: tins
  links: [tomato, garlic, sulphites]
  estimate: { '11956': 0.6, '11529': 0.4 }
  footprint: tomatoes
  plant: tomato
  density: 0.6
  weights: { each: 8 }
  unit: g

sun-dried-tomato-paste:
  name: sun-dried tomato paste
  aliases: [sundried tomato paste, sun dried tomato puree]
  aisle: tins
  links: [sun-dried-tomatoes, garlic]
  estimate: { '11956': 1 }
  footprint: tomatoes
  plant: tomato
  density: 1.05
  unit: tbsp

tomato-juice:
  name: tomato juice
  aisle: drinks
  links: [tomato]
  usda: '11886'
  fdcId: 170545
  footprint: tomatoes
  plant: tomato
  density: 1.03
  unit: ml
