seaweed:
  name: seaweed
  aliases: [sea vegetable]
  aisle: tins
  family: true

nori:
  name: nori
  aliases: [nori sheet, dried nori, nori seaweed, sushi nori, roasted seaweed, seaweed sheet, nori flakes, aonori]
  aisle: tins
  links: [seaweed]
  estimate: { '11446': 6 }
  footprint: other-vegetables
  plant: nori
  density: 0.1
  weights: { each: 2.5, sheet: 2.5 }
  unit: sheet

dried-wakame:
  name: dried wakame
  aliases: [wakame, dried wakame seaweed, wakame seaweed]
  aisle: tins
  links: [seaweed]
  estimate: { '11669': 5 }
  footprint: other-vegetables
  plant: wakame
  density: 0.25
  weights: { handful: 8 }
  unit: g

kombu:
  name: kombu
  aliases: [kelp, dried kelp, dried kombu]
  aisle: tins
  links: [seaweed]
  estimate: { '11445': 5 }
  footprint: other-vegetables
  plant: kelp
  weights: { each: 5, piece: 5, strip: 5, sheet: 10 }
  unit: g

dulse:
  name: dulse
  aliases: [dulse flakes]
  aisle: tins
  links: [seaweed]
  estimate: { '31019': 1 }
  footprint: other-vegetables
  plant: dulse
  density: 0.25
  weights: { handful: 8 }
  unit: g

spirulina:
  name: spirulina
  aliases: [spirulina powder]
  aisle: other
  links: [seaweed]
  usda: '11667'
  fdcId: 170495
  footprint: other-vegetables
  plant: spirulina
  density: 0.47
  unit: tsp
