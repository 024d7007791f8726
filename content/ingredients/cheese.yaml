cheese:
  name: cheese
  aliases: [grated cheese, shredded cheese, queso]
  aisle: chilled
  links: [milk]
  animal: [product]
  estimate: { '01009': 1 }
  footprint: cheese
  density: 0.48
  weights: { slice: 25, handful: 30 }
  unit: g

cheddar:
  name: Cheddar
  aliases: [Cheddar cheese, mature Cheddar, mild Cheddar, sharp Cheddar, sharp Cheddar cheese, white Cheddar cheese, vegetarian Cheddar]
  aisle: chilled
  links: [cheese]
  animal: [product]
  usda: '01009'
  fdcId: 173414
  footprint: cheese
  density: 0.48
  weights: { slice: 25, handful: 30, block: 350 }
  unit: g

reduced-fat-cheddar:
  name: reduced-fat Cheddar
  aliases: [reduced-fat Cheddar cheese, reduced-fat cheese]
  aisle: chilled
  links: [cheese, cheddar]
  animal: [product]
  usda: '01260'
  fdcId: 171292
  footprint: cheese
  density: 0.48
  weights: { slice: 21 }
  unit: g

red-leicester:
  name: Red Leicester
  aliases: [Red Leicester cheese]
  aisle: chilled
  links: [cheese]
  animal: [product]
  estimate: { '01009': 1 }
  footprint: cheese
  density: 0.48
  unit: g

wensleydale:
  name: Wensleydale
  aliases: [Wensleydale cheese]
  aisle: chilled
  links: [cheese]
  animal: [product]
  estimate: { '01010': 1 }
  footprint: cheese
  density: 0.48
  unit: g

cheshire-cheese:
  name: Cheshire cheese
  aisle: chilled
  links: [cheese]
  animal: [product]
  usda: '01010'
  fdcId: 173415
  footprint: cheese
  density: 0.48
  unit: g

lancashire-cheese:
  name: Lancashire cheese
  aisle: chilled
  links: [cheese]
  animal: [product]
  estimate: { '01010': 1 }
  footprint: cheese
  density: 0.48
  unit: g

parmesan:
  name: Parmesan
  aliases: [Parmesan cheese, Parmigiano, Parmigiano Reggiano, Parmigiano Reggiano cheese, Parmesan rind, parmesean, parmesean cheese, parm, hard cheese]
  aisle: chilled
  links: [cheese, rennet]
  animal: [meat, product]
  usda: '01033'
  fdcId: 170848
  footprint: cheese
  density: 0.4
  weights: { handful: 20 }
  unit: g

grana-padano:
  name: Grana Padano
  aliases: [Grana Padano cheese]
  aisle: chilled
  links: [cheese, egg, rennet]
  animal: [meat, product]
  estimate: { '01033': 1 }
  footprint: cheese
  density: 0.4
  weights: { handful: 20 }
  unit: g

pecorino:
  name: Pecorino
  aliases: [Pecorino cheese, Pecorino Romano, Pecorino Romano cheese, Romano cheese]
  aisle: chilled
  links: [cheese, rennet]
  animal: [meat, product]
  usda: '01038'
  fdcId: 171249
  footprint: cheese
  density: 0.4
  weights: { handful: 20 }
  unit: g

vegetarian-hard-cheese:
  name: vegetarian hard cheese
  aliases: [vegetarian Parmesan, vegetarian Italian-style hard cheese, vegetarian Parmesan cheese]
  aisle: chilled
  links: [cheese]
  animal: [product]
  estimate: { '01033': 1 }
  footprint: cheese
  density: 0.4
  weights: { handful: 20 }
  unit: g

gruyere:
  name: Gruyère
  aliases: [Gruyère cheese]
  aisle: chilled
  links: [cheese, rennet]
  animal: [meat, product]
  usda: '01023'
  fdcId: 171242
  footprint: cheese
  density: 0.46
  weights: { slice: 28 }
  unit: g

comte:
  name: Comté
  aliases: [Comté cheese, Beaufort, Beaufort cheese, Appenzeller]
  aisle: chilled
  links: [cheese, rennet]
  animal: [meat, product]
  estimate: { '01023': 1 }
  footprint: cheese
  density: 0.46
  unit: g

emmental:
  name: Emmental
  aliases: [Emmental cheese, Emmenthal, Emmentaler, Swiss cheese, Jarlsberg]
  aisle: chilled
  links: [cheese, rennet]
  animal: [meat, product]
  usda: '01040'
  fdcId: 171251
  footprint: cheese
  density: 0.46
  weights: { slice: 28 }
  unit: g

manchego:
  name: Manchego
  aliases: [Manchego cheese]
  aisle: chilled
  links: [cheese, rennet]
  animal: [meat, product]
  estimate: { '01023': 0.5, '01009': 0.5 }
  footprint: cheese
  density: 0.48
  weights: { slice: 20 }
  unit: g

gorgonzola:
  name: Gorgonzola
  aliases: [Gorgonzola cheese]
  aisle: chilled
  links: [cheese, blue-cheese, rennet]
  animal: [meat, product]
  estimate: { '01004': 1 }
  footprint: cheese
  density: 0.57
  unit: g

roquefort:
  name: Roquefort
  aliases: [Roquefort cheese]
  aisle: chilled
  links: [cheese, blue-cheese, rennet]
  animal: [meat, product]
  usda: '01039'
  fdcId: 171250
  footprint: cheese
  density: 0.57
  unit: g

blue-cheese:
  name: blue cheese
  aliases: [Danish blue, bleu cheese, blue Brie]
  aisle: chilled
  links: [cheese]
  animal: [product]
  usda: '01004'
  fdcId: 172175
  footprint: cheese
  density: 0.57
  unit: g

stilton:
  name: Stilton
  aliases: [Stilton cheese, blue Stilton]
  aisle: chilled
  links: [cheese, blue-cheese]
  animal: [product]
  estimate: { '01004': 0.5, '01009': 0.5 }
  footprint: cheese
  density: 0.57
  unit: g

feta:
  name: feta
  aliases: [feta cheese, Greek-style salad cheese, vegetarian feta]
  aisle: chilled
  links: [cheese]
  animal: [product]
  usda: '01019'
  fdcId: 173420
  footprint: cheese
  density: 0.63
  weights: { block: 200, package: 200, handful: 30 }
  unit: g

halloumi:
  name: halloumi
  aliases: [halloumi cheese, haloumi, hellim]
  aisle: chilled
  links: [cheese]
  animal: [product]
  estimate: { '01027': 0.98, '02047': 0.012 }
  footprint: cheese
  density: 0.6
  weights: { block: 225, package: 225, slice: 28 }
  unit: g

paneer:
  name: paneer
  aliases: [paneer cheese, panir, Indian cottage cheese]
  aisle: chilled
  links: [cheese]
  animal: [product]
  estimate: { '01169': 0.72, '01036': 0.2 }
  footprint: cheese
  density: 0.6
  weights: { block: 225, package: 225 }
  unit: g

mozzarella:
  name: mozzarella
  aliases: [mozzarella cheese, fresh mozzarella, fior di latte, bocconcini, mozzarella pearls, string cheese, ciliegine]
  aisle: chilled
  links: [cheese]
  animal: [product]
  usda: '01026'
  fdcId: 170845
  footprint: cheese
  density: 0.47
  weights: { ball: 125, each: 125, slice: 25, handful: 30 }
  unit: g

buffalo-mozzarella:
  name: buffalo mozzarella
  aliases: [mozzarella di bufala]
  aisle: chilled
  links: [cheese, mozzarella, rennet]
  animal: [meat, product]
  estimate: { '01026': 1 }
  footprint: cheese
  density: 0.47
  weights: { ball: 125, each: 125 }
  unit: g

grated-mozzarella:
  name: grated mozzarella
  aliases: [shredded mozzarella, low-moisture mozzarella, part-skim mozzarella, shredded mozzarella cheese]
  aisle: chilled
  links: [cheese, mozzarella]
  animal: [product]
  usda: '01029'
  fdcId: 171244
  footprint: cheese
  density: 0.47
  weights: { handful: 30, bag: 250 }
  unit: g

burrata:
  name: burrata
  aliases: [burrata cheese]
  aisle: chilled
  links: [cheese, mozzarella, cream, rennet]
  animal: [meat, product]
  estimate: { '01026': 0.6, '01053': 0.3 }
  footprint: cheese
  weights: { ball: 125, each: 125 }
  unit: g

ricotta:
  name: ricotta
  aliases: [ricotta cheese, whole milk ricotta, whole milk ricotta cheese]
  aisle: chilled
  links: [cheese]
  animal: [product]
  usda: '01036'
  fdcId: 170851
  footprint: cheese
  density: 1.04
  weights: { tub: 250 }
  unit: g

ricotta-salata:
  name: ricotta salata
  aisle: chilled
  links: [cheese, ricotta, rennet]
  animal: [meat, product]
  estimate: { '01227': 1 }
  footprint: cheese
  density: 0.5
  unit: g

mascarpone:
  name: mascarpone
  aliases: [mascarpone cheese, marscarpone]
  aisle: chilled
  links: [cheese, cream]
  animal: [product]
  estimate: { '01017': 0.45, '01053': 0.45, '01003': 0.1 }
  footprint: cheese
  density: 1
  weights: { tub: 250 }
  unit: g

cream-cheese:
  name: cream cheese
  aliases: [soft cheese, full-fat soft cheese, Philadelphia]
  aisle: chilled
  links: [cheese]
  animal: [product]
  usda: '01017'
  fdcId: 173418
  footprint: cheese
  density: 0.98
  weights: { tub: 200, package: 227, block: 227 }
  unit: g

light-cream-cheese:
  name: light cream cheese
  aliases: [reduced-fat cream cheese, low-fat cream cheese, light soft cheese, Neufchatel]
  aisle: chilled
  links: [cheese, cream-cheese]
  animal: [product]
  usda: '43274'
  fdcId: 169079
  footprint: cheese
  density: 0.98
  weights: { tub: 200, package: 227 }
  unit: g

garlic-and-herb-soft-cheese:
  name: garlic and herb soft cheese
  aliases: [Boursin]
  aisle: chilled
  links: [cheese, garlic, cream-cheese]
  animal: [product]
  estimate: { '01017': 1 }
  footprint: cheese
  density: 0.98
  weights: { package: 150 }
  unit: g

cottage-cheese:
  name: cottage cheese
  aliases: [small-curd cottage cheese, large-curd cottage cheese]
  aisle: chilled
  links: [cheese]
  animal: [product]
  usda: '01012'
  fdcId: 172179
  footprint: cheese
  density: 0.93
  weights: { tub: 300 }
  unit: g

low-fat-cottage-cheese:
  name: low-fat cottage cheese
  aliases: [reduced-fat cottage cheese]
  aisle: chilled
  links: [cheese, cottage-cheese]
  animal: [product]
  usda: '01015'
  fdcId: 172182
  footprint: cheese
  density: 0.95
  weights: { tub: 300 }
  unit: g

quark:
  name: quark
  aliases: [Topfen]
  aisle: chilled
  links: [cheese]
  animal: [product]
  estimate: { '01256': 0.97, '14058': 0.03 }
  footprint: milk
  density: 1.04
  weights: { tub: 250 }
  unit: g

fromage-frais:
  name: fromage frais
  aliases: [fromage blanc]
  aisle: chilled
  links: [cheese]
  animal: [product]
  estimate: { '01287': 1 }
  footprint: milk
  density: 1.04
  unit: g

curd-cheese:
  name: curd cheese
  aliases: [twaróg, farmer's cheese, túró, tvorog]
  aisle: chilled
  links: [cheese]
  animal: [product]
  estimate: { '01037': 1 }
  footprint: cheese
  density: 1
  unit: g

goats-cheese:
  name: goat's cheese
  aliases: [soft goat's cheese, chèvre]
  aisle: chilled
  links: [cheese]
  animal: [product]
  usda: '01159'
  fdcId: 173435
  footprint: cheese
  density: 0.65
  weights: { slice: 25 }
  unit: g

hard-goats-cheese:
  name: hard goat's cheese
  aisle: chilled
  links: [cheese, goats-cheese]
  animal: [product]
  usda: '01156'
  fdcId: 172197
  footprint: cheese
  density: 0.48
  unit: g

brie:
  name: Brie
  aliases: [Brie cheese]
  aisle: chilled
  links: [cheese]
  animal: [product]
  usda: '01006'
  fdcId: 172177
  footprint: cheese
  density: 0.61
  weights: { slice: 25, wedge: 200 }
  unit: g

camembert:
  name: Camembert
  aliases: [Camembert cheese]
  aisle: chilled
  links: [cheese, rennet]
  animal: [meat, product]
  usda: '01007'
  fdcId: 172178
  footprint: cheese
  density: 0.61
  weights: { each: 250, wedge: 38 }
  unit: g

gouda:
  name: Gouda
  aliases: [Gouda cheese, smoked Gouda]
  aisle: chilled
  links: [cheese, rennet]
  animal: [meat, product]
  usda: '01022'
  fdcId: 171241
  footprint: cheese
  density: 0.48
  weights: { slice: 25 }
  unit: g

edam:
  name: Edam
  aliases: [Edam cheese, Babybel]
  aisle: chilled
  links: [cheese]
  animal: [product]
  usda: '01018'
  fdcId: 173419
  footprint: cheese
  density: 0.48
  weights: { slice: 25 }
  unit: g

fontina:
  name: Fontina
  aliases: [Fontina cheese]
  aisle: chilled
  links: [cheese, rennet]
  animal: [meat, product]
  usda: '01020'
  fdcId: 170843
  footprint: cheese
  density: 0.46
  weights: { slice: 28 }
  unit: g

taleggio:
  name: Taleggio
  aliases: [Taleggio cheese]
  aisle: chilled
  links: [cheese, rennet]
  animal: [meat, product]
  estimate: { '01034': 1 }
  footprint: cheese
  density: 0.48
  unit: g

reblochon:
  name: Reblochon
  aliases: [Reblochon cheese, Vacherin, Vacherin Mont d'Or, Époisses, Morbier]
  aisle: chilled
  links: [cheese, rennet]
  animal: [meat, product]
  estimate: { '01034': 1 }
  footprint: cheese
  density: 0.48
  weights: { each: 450 }
  unit: g

raclette:
  name: raclette
  aliases: [raclette cheese]
  aisle: chilled
  links: [cheese, rennet]
  animal: [meat, product]
  estimate: { '01020': 1 }
  footprint: cheese
  density: 0.48
  weights: { slice: 28 }
  unit: g

asiago:
  name: Asiago
  aliases: [Asiago cheese]
  aisle: chilled
  links: [cheese, rennet]
  animal: [meat, product]
  estimate: { '01035': 1 }
  footprint: cheese
  density: 0.42
  unit: g

provolone:
  name: provolone
  aliases: [provolone cheese]
  aisle: chilled
  links: [cheese, rennet]
  animal: [meat, product]
  usda: '01035'
  fdcId: 170850
  footprint: cheese
  density: 0.48
  weights: { slice: 28 }
  unit: g

havarti:
  name: Havarti
  aliases: [Havarti cheese]
  aisle: chilled
  links: [cheese]
  animal: [product]
  estimate: { '01030': 1 }
  footprint: cheese
  density: 0.48
  weights: { slice: 28 }
  unit: g

muenster:
  name: Muenster
  aliases: [Muenster cheese]
  aisle: chilled
  links: [cheese]
  animal: [product]
  usda: '01030'
  fdcId: 171245
  footprint: cheese
  density: 0.48
  weights: { slice: 28 }
  unit: g

monterey-jack:
  name: Monterey Jack
  aliases: [Monterey Jack cheese, Jack cheese]
  aisle: chilled
  links: [cheese]
  animal: [product]
  usda: '01025'
  fdcId: 170844
  footprint: cheese
  density: 0.48
  weights: { slice: 28 }
  unit: g

pepper-jack:
  name: pepper Jack
  aliases: [pepper Jack cheese]
  aisle: chilled
  links: [cheese, chilli, jalapeno]
  animal: [product]
  estimate: { '01025': 1 }
  footprint: cheese
  density: 0.48
  weights: { slice: 28 }
  unit: g

colby:
  name: Colby
  aliases: [Colby cheese, Colby Jack, Colby Jack cheese]
  aisle: chilled
  links: [cheese]
  animal: [product]
  usda: '01011'
  fdcId: 173416
  footprint: cheese
  density: 0.48
  weights: { slice: 28 }
  unit: g

processed-cheese:
  name: processed cheese
  aliases: [American cheese, cheese singles, Velveeta, Dairylea, Cheez Whiz, Laughing Cow]
  aisle: chilled
  links: [cheese]
  animal: [product]
  usda: '01253'
  fdcId: 171290
  footprint: cheese
  density: 0.48
  weights: { slice: 21 }
  unit: g

mexican-cheese-blend:
  name: Mexican cheese blend
  aliases: [Mexican blend cheese]
  aisle: chilled
  links: [cheese]
  animal: [product]
  usda: '01251'
  fdcId: 171288
  footprint: cheese
  density: 0.48
  unit: g

queso-fresco:
  name: queso fresco
  aliases: [queso blanco]
  aisle: chilled
  links: [cheese]
  animal: [product]
  usda: '01228'
  fdcId: 172223
  footprint: cheese
  density: 0.52
  unit: g

cotija:
  name: cotija
  aliases: [cotija cheese, queso cotija]
  aisle: chilled
  links: [cheese, rennet]
  animal: [meat, product]
  usda: '01267'
  fdcId: 170898
  footprint: cheese
  density: 0.51
  unit: g

oaxaca-cheese:
  name: Oaxaca cheese
  aliases: [queso Oaxaca, asadero, quesillo]
  aisle: chilled
  links: [cheese]
  animal: [product]
  usda: '01166'
  fdcId: 173437
  footprint: cheese
  density: 0.48
  unit: g
