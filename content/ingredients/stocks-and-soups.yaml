vegetable-stock:
  name: vegetable stock
  aliases: [vegetable broth, veg stock, veggie stock, veggie broth]
  aisle: tins
  links: [celery, onion, carrot, garlic, wheat, barley, yeast]
  usda: '06700'
  fdcId: 171583
  footprint: other-vegetables
  staple: true
  density: 1
  weights: { can: 411, carton: 946 }
  unit: ml

vegan-chicken-stock:
  name: vegan chicken-style stock
  aliases: [vegan chicken stock, no-chicken stock]
  aisle: tins
  links: [vegetable-stock, soy]
  estimate: { '06700': 1 }
  footprint: other-vegetables
  density: 1
  weights: { can: 411, carton: 946 }
  unit: ml

gluten-free-vegetable-stock:
  name: gluten-free vegetable stock
  aisle: tins
  links: [celery, onion, carrot, garlic, yeast]
  estimate: { '06700': 1 }
  footprint: other-vegetables
  staple: true
  density: 1
  weights: { can: 411, carton: 946 }
  unit: ml

low-salt-vegetable-stock:
  name: low-salt vegetable stock
  aliases: [low-sodium vegetable broth, reduced-salt vegetable stock, low-sodium vegetable stock]
  aisle: tins
  links: [celery, onion, vegetable-stock]
  estimate: { '06700': 0.4 }
  footprint: other-vegetables
  staple: true
  density: 1
  weights: { carton: 946 }
  unit: ml

low-salt-gluten-free-vegetable-stock:
  name: low-salt gluten-free vegetable stock
  aisle: tins
  links: [gluten-free-vegetable-stock]
  estimate: { '06700': 0.4 }
  footprint: other-vegetables
  staple: true
  density: 1
  weights: { carton: 946 }
  unit: ml

mushroom-stock:
  name: mushroom stock
  aliases: [mushroom broth]
  aisle: tins
  links: [celery, onion, mushroom, garlic, wheat]
  estimate: { '06700': 1 }
  footprint: other-vegetables
  density: 1
  unit: ml

chicken-stock:
  name: chicken stock
  aliases: [chicken broth, light chicken stock, chicken bone broth, caldo de pollo]
  aisle: tins
  links: [celery, onion, chicken, carrot, garlic, wheat, barley, yeast]
  animal: [meat]
  usda: '06194'
  fdcId: 174536
  footprint: other-vegetables
  density: 1
  weights: { can: 411, carton: 946 }
  unit: ml

gluten-free-chicken-stock:
  name: gluten-free chicken stock
  aisle: tins
  links: [celery, onion, carrot, garlic, yeast, chicken]
  animal: [meat]
  estimate: { '06194': 1 }
  footprint: other-vegetables
  density: 1
  weights: { can: 411, carton: 946 }
  unit: ml

low-salt-chicken-stock:
  name: low-salt chicken stock
  aliases: [low-sodium chicken broth, reduced-sodium chicken broth, low-sodium chicken stock]
  aisle: tins
  links: [celery, onion, chicken-stock]
  animal: [meat]
  usda: '06183'
  fdcId: 172888
  footprint: other-vegetables
  density: 1
  weights: { can: 411, carton: 946 }
  unit: ml

beef-stock:
  name: beef stock
  aliases: [beef broth, bone broth, beef consommé, consommé, meat stock, meat juices, roasting juices]
  aisle: tins
  links: [celery, onion, beef, carrot, garlic, wheat, barley, yeast]
  animal: [meat]
  usda: '06008'
  fdcId: 171538
  footprint: other-vegetables
  density: 1
  weights: { can: 411, carton: 946 }
  unit: ml

veal-stock:
  name: veal stock
  aisle: tins
  links: [celery, onion, veal, carrot, wheat]
  animal: [meat]
  estimate: { '06170': 1 }
  footprint: other-vegetables
  density: 1
  unit: ml

lamb-stock:
  name: lamb stock
  aliases: [lamb broth]
  aisle: tins
  links: [celery, onion, lamb, carrot, wheat]
  animal: [meat]
  estimate: { '06170': 1 }
  footprint: other-vegetables
  density: 1
  unit: ml

ham-stock:
  name: ham stock
  aliases: [pork stock, pork broth]
  aisle: tins
  links: [celery, onion, pork, carrot, wheat, ham]
  animal: [meat]
  estimate: { '06008': 1 }
  footprint: other-vegetables
  density: 1
  unit: ml

turkey-stock:
  name: turkey stock
  aliases: [turkey broth]
  aisle: tins
  links: [celery, onion, turkey, carrot, wheat]
  animal: [meat]
  estimate: { '06194': 1 }
  footprint: other-vegetables
  density: 1
  unit: ml

fish-stock:
  name: fish stock
  aliases: [fish broth, fish fumet]
  aisle: tins
  links: [celery, onion, fish, wheat]
  animal: [fish]
  usda: '06174'
  fdcId: 172885
  footprint: other-vegetables
  density: 1
  unit: ml

gluten-free-fish-stock:
  name: gluten-free fish stock
  aisle: tins
  links: [celery, onion, fish]
  animal: [fish]
  estimate: { '06174': 1 }
  footprint: other-vegetables
  density: 1
  unit: ml

shellfish-stock:
  name: shellfish stock
  aliases: [seafood stock, shrimp stock, prawn stock]
  aisle: tins
  links: [celery, onion, fish, crustaceans, molluscs, wheat, prawn]
  animal: [fish]
  estimate: { '06174': 1 }
  footprint: other-vegetables
  density: 1
  unit: ml

clam-juice:
  name: clam juice
  aliases: [bottled clam juice]
  aisle: tins
  links: [clam]
  animal: [fish]
  usda: '15162'
  fdcId: 171977
  footprint: other-vegetables
  density: 1
  weights: { bottle: 237 }
  unit: ml

clam-and-tomato-juice:
  name: clam and tomato juice
  aliases: [Clamato, Clamato juice]
  aisle: tins
  links: [clam-juice, tomato-juice, celery, onion, garlic]
  animal: [fish]
  estimate: { '11886': 0.8, '15162': 0.2 }
  footprint: tomatoes
  density: 1

dashi:
  name: dashi
  aliases: [dashi stock]
  aisle: tins
  links: [tuna, kombu]
  animal: [fish]
  estimate: { '06963': 1 }
  footprint: other-vegetables
  density: 1
  unit: ml

kombu-dashi:
  name: kombu dashi
  aliases: [vegan dashi, kelp stock, kombu stock]
  aisle: tins
  links: [kombu]
  estimate: { '11445': 0.02, '02047': 0.001 }
  footprint: other-vegetables
  density: 1
  unit: ml

dashi-powder:
  name: dashi powder
  aliases: [instant dashi, hondashi, dashi granules, dashi no moto]
  aisle: tins
  links: [tuna, milk, kombu, dashi]
  animal: [fish, product]
  estimate: { '15018': 0.25, '19335': 0.3, '02047': 0.36 }
  footprint: fish
  density: 0.65
  weights: { sachet: 8 }
  unit: tsp

vegetable-stock-cube:
  name: vegetable stock cube
  plural: vegetable stock cubes
  aliases: [vegetable bouillon cube, veg stock cube, vegetable stock pot]
  aisle: tins
  links: [celery, onion, vegetable-stock, wheat]
  estimate: { '02047': 0.45, '20027': 0.2, '04615': 0.18, '11284': 0.12 }
  footprint: other-vegetables
  staple: true
  weights: { each: 10, cube: 10 }
  unit: each

gluten-free-vegetable-stock-cube:
  name: gluten-free vegetable stock cube
  plural: gluten-free vegetable stock cubes
  aisle: tins
  links: [gluten-free-vegetable-stock]
  estimate: { '02047': 0.45, '20027': 0.2, '04615': 0.18, '11284': 0.12 }
  footprint: other-vegetables
  staple: true
  weights: { each: 10, cube: 10 }
  unit: each

vegetable-bouillon-powder:
  name: vegetable bouillon powder
  aliases: [vegetable bouillon, vegetable stock powder, Marigold bouillon, Marigold bouillon powder, Swiss bouillon powder]
  aisle: tins
  links: [celery, onion, vegetable-stock]
  estimate: { '02047': 0.44, '20027': 0.28, '04615': 0.06, '11284': 0.18 }
  footprint: other-vegetables
  density: 0.8
  unit: tsp

chicken-stock-cube:
  name: chicken stock cube
  plural: chicken stock cubes
  aliases: [chicken bouillon cube, chicken bouillon, chicken stock powder, chicken bouillon powder, chicken stock pot, chicken base, Maggi cube, Better Than Bouillon chicken base, Better Than Bouillon roasted chicken base]
  aisle: tins
  links: [celery, onion, chicken, wheat, soy, garlic, barley, yeast]
  animal: [meat]
  usda: '06080'
  fdcId: 171562
  footprint: poultry
  density: 0.8
  weights: { each: 10, cube: 10 }
  unit: each

beef-stock-cube:
  name: beef stock cube
  plural: beef stock cubes
  aliases: [beef bouillon cube, beef bouillon, beef bouillon powder, beef stock pot, Oxo cube, Bovril]
  aisle: tins
  links: [celery, onion, beef, wheat, soy, barley, yeast]
  animal: [meat]
  usda: '06076'
  fdcId: 171561
  footprint: dairy-beef
  density: 0.8
  weights: { each: 10, cube: 10 }
  unit: each

gravy-granules:
  name: gravy granules
  aliases: [instant gravy, gravy mix, Bisto]
  aisle: tins
  links: [celery, onion, beef, wheat, barley, soy, milk]
  animal: [meat, product]
  usda: '06957'
  fdcId: 171588
  footprint: wheat-and-rye
  density: 0.5
  unit: tbsp

gravy:
  name: gravy
  aliases: [beef gravy, brown gravy]
  aisle: tins
  links: [celery, onion, beef, wheat, soy]
  animal: [meat]
  usda: '06116'
  fdcId: 171564
  footprint: other-vegetables
  density: 1
  unit: ml

demi-glace:
  name: demi-glace
  aliases: [demi-glaze]
  aisle: tins
  links: [gravy, veal, red-wine]
  animal: [meat]
  estimate: { '06116': 1 }
  footprint: other-vegetables
  density: 1

cream-of-mushroom-soup:
  name: condensed mushroom soup
  aliases: [cream of mushroom soup]
  aisle: tins
  links: [celery, onion, mushroom, milk, wheat, soy]
  animal: [product]
  usda: '06043'
  fdcId: 171155
  footprint: other-vegetables
  density: 1.05
  weights: { can: 298 }
  unit: g

cream-of-chicken-soup:
  name: condensed chicken soup
  aliases: [cream of chicken soup]
  aisle: tins
  links: [celery, onion, chicken, milk, wheat, soy]
  animal: [meat, product]
  usda: '06016'
  fdcId: 171146
  footprint: other-vegetables
  density: 1.05
  weights: { can: 298 }
  unit: g

cream-of-celery-soup:
  name: condensed celery soup
  aliases: [cream of celery soup]
  aisle: tins
  links: [celery, onion, milk, wheat, soy]
  animal: [product]
  usda: '06010'
  fdcId: 171540
  footprint: other-vegetables
  density: 1.05
  weights: { can: 298 }
  unit: g

condensed-tomato-soup:
  name: condensed tomato soup
  aliases: [tomato soup, cream of tomato soup]
  aisle: tins
  links: [celery, onion, tomato, wheat, milk]
  animal: [product]
  usda: '06159'
  fdcId: 172882
  footprint: tomatoes
  density: 1.05
  weights: { can: 298 }
  unit: g
