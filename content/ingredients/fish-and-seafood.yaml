fish:
  name: fish
  aliases: [fish fillet, fish steak]
  aisle: meat-and-fish
  links: [seafood]
  animal: [fish]
  estimate: { '15015': 1 }
  footprint: fish
  weights: { each: 140, fillet: 140 }
  unit: g

white-fish:
  name: white fish
  aliases: [white fish fillet, firm white fish, John Dory, gurnard, orange roughy, hoki, ling, barramundi, pomfret, Bombay duck]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15015'
  fdcId: 171955
  footprint: fish
  weights: { each: 140, fillet: 140 }
  unit: g

cod:
  name: cod
  aliases: [cod fillet, cod loin, codfish, scrod, skrei]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15015'
  fdcId: 171955
  footprint: fish
  weights: { each: 140, fillet: 140 }
  unit: g

haddock:
  name: haddock
  aliases: [haddock fillet]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15033'
  fdcId: 171964
  footprint: fish
  weights: { each: 140, fillet: 140 }
  unit: g

smoked-haddock:
  name: smoked haddock
  aliases: [smoked haddock fillet, Arbroath smokies, finnan haddie]
  aisle: meat-and-fish
  links: [fish, haddock]
  animal: [fish]
  usda: '15035'
  fdcId: 174199
  footprint: fish
  weights: { each: 140, fillet: 140 }
  unit: g

hake:
  name: hake
  aliases: [hake fillet]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  estimate: { '15132': 1 }
  footprint: fish
  weights: { each: 140, fillet: 140 }
  unit: g

pollock:
  name: pollock
  aliases: [pollack, coley, pollock fillet, saithe]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15065'
  fdcId: 175129
  footprint: fish
  weights: { each: 140, fillet: 140 }
  unit: g

whiting:
  name: whiting
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15132'
  fdcId: 173713
  footprint: fish
  weights: { fillet: 92 }
  unit: g

salt-cod:
  name: salt cod
  aliases: [saltfish, bacalhau, bacalao, stockfish, baccalà]
  aisle: meat-and-fish
  links: [fish, cod]
  animal: [fish]
  usda: '15018'
  fdcId: 174190
  footprint: fish
  unit: g

halibut:
  name: halibut
  aliases: [halibut fillet]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15036'
  fdcId: 174200
  footprint: fish
  weights: { each: 170, fillet: 170 }
  unit: g

sole:
  name: sole
  aliases: [lemon sole, Dover sole, sole fillet]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15028'
  fdcId: 174196
  footprint: fish
  weights: { each: 160, fillet: 120 }
  unit: g

plaice:
  name: plaice
  aliases: [flounder, plaice fillet]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15028'
  fdcId: 174196
  footprint: fish
  weights: { each: 130, fillet: 130 }
  unit: g

sea-bass:
  name: sea bass
  aliases: [seabass, sea bass fillet, branzino, branzini, spigola, loup de mer]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15091'
  fdcId: 175142
  footprint: fish
  weights: { each: 110, fillet: 110 }
  unit: g

sea-bream:
  name: sea bream
  aliases: [bream, sea bream fillet, porgy, dorade, daurade, orata]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15090'
  fdcId: 175141
  footprint: fish
  weights: { each: 110, fillet: 110 }
  unit: g

snapper:
  name: snapper
  aliases: [red snapper]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15101'
  fdcId: 173698
  footprint: fish
  weights: { fillet: 170 }
  unit: g

rockfish:
  name: rockfish
  aliases: [redfish]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15070'
  fdcId: 173684
  footprint: fish
  weights: { fillet: 170 }
  unit: g

monkfish:
  name: monkfish
  aliases: [monkfish tail, anglerfish]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15054'
  fdcId: 173676
  footprint: fish
  weights: { fillet: 200 }
  unit: g

skate:
  name: skate
  aliases: [skate wing, ray wing]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  estimate: { '15054': 1 }
  footprint: fish
  weights: { each: 250 }
  unit: g

tilapia:
  name: tilapia
  aliases: [tilapia fillet]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15261'
  fdcId: 175176
  footprint: fish
  weights: { each: 116, fillet: 116 }
  unit: g

catfish:
  name: catfish
  aliases: [basa]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15234'
  fdcId: 175165
  footprint: fish
  weights: { fillet: 159 }
  unit: g

swordfish:
  name: swordfish
  aliases: [swordfish steak]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15110'
  fdcId: 173703
  footprint: fish
  weights: { each: 170 }
  unit: g

turbot:
  name: turbot
  aliases: [brill]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15129'
  fdcId: 173710
  footprint: fish
  weights: { fillet: 170 }
  unit: g

salmon:
  name: salmon
  aliases: [salmon fillet, salmon steak, fresh salmon]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15236'
  fdcId: 175167
  footprint: fish
  weights: { each: 130, fillet: 130 }
  unit: g

smoked-salmon:
  name: smoked salmon
  aliases: [lox, cold-smoked salmon, gravlax, gravadlax]
  aisle: meat-and-fish
  links: [fish, salmon]
  animal: [fish]
  usda: '15077'
  fdcId: 173687
  footprint: fish
  density: 0.57
  weights: { slice: 25, package: 100 }
  unit: g

hot-smoked-salmon:
  name: hot-smoked salmon
  aisle: meat-and-fish
  links: [fish, salmon, smoked-salmon]
  animal: [fish]
  estimate: { '15237': 0.98, '02047': 0.018 }
  footprint: fish
  weights: { fillet: 90, each: 90 }
  unit: g

tinned-salmon:
  name: tinned salmon
  aliases: [canned salmon]
  aisle: tins
  links: [fish, salmon]
  animal: [fish]
  usda: '15260'
  fdcId: 175175
  footprint: fish
  density: 0.65
  weights: { can: 170 }
  unit: g

trout:
  name: trout
  aliases: [rainbow trout, trout fillet, sea trout, Arctic char]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15240'
  fdcId: 173717
  footprint: fish
  weights: { each: 120, fillet: 120 }
  unit: g

smoked-trout:
  name: smoked trout
  aisle: meat-and-fish
  links: [fish, trout]
  animal: [fish]
  estimate: { '15241': 0.98, '02047': 0.018 }
  footprint: fish
  weights: { fillet: 65 }
  unit: g

mackerel:
  name: mackerel
  aliases: [mackerel fillet, fresh mackerel]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15046'
  fdcId: 175119
  footprint: fish
  weights: { each: 100, fillet: 100 }
  unit: g

smoked-mackerel:
  name: smoked mackerel
  aliases: [smoked mackerel fillet]
  aisle: meat-and-fish
  links: [fish, mackerel]
  animal: [fish]
  estimate: { '15046': 0.85, '15018': 0.08, '04582': 0.07 }
  footprint: fish
  weights: { each: 75, fillet: 75 }
  unit: g

tinned-mackerel:
  name: tinned mackerel
  aliases: [canned mackerel]
  aisle: tins
  links: [fish, mackerel]
  animal: [fish]
  usda: '15048'
  fdcId: 175121
  footprint: fish
  weights: { can: 90 }
  unit: g

herring:
  name: herring
  aliases: [herring fillet]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15039'
  fdcId: 175116
  footprint: fish
  weights: { each: 140, fillet: 90 }
  unit: g

pickled-herring:
  name: pickled herring
  aliases: [rollmop, marinated herring]
  aisle: meat-and-fish
  links: [fish, herring, onion, mustard, vinegar]
  animal: [fish]
  usda: '15041'
  fdcId: 175118
  footprint: fish
  density: 0.59
  weights: { piece: 15, jar: 150 }
  unit: g

kipper:
  name: kipper
  plural: kippers
  aisle: meat-and-fish
  links: [fish, herring]
  animal: [fish]
  usda: '15042'
  fdcId: 173668
  footprint: fish
  weights: { each: 90, fillet: 65 }
  unit: g

sardines:
  name: tinned sardines
  aliases: [sardine, canned sardines, sardines in oil, sardines in olive oil]
  aisle: tins
  links: [fish]
  animal: [fish]
  usda: '15088'
  fdcId: 175139
  footprint: fish
  density: 0.63
  weights: { can: 90, each: 22 }
  unit: g

fresh-sardine:
  name: fresh sardine
  plural: fresh sardines
  aliases: [whole sardine]
  aisle: meat-and-fish
  links: [fish, sardines]
  animal: [fish]
  estimate: { '15039': 1 }
  footprint: fish
  weights: { each: 55, fillet: 28 }
  unit: g

whitebait:
  name: whitebait
  aliases: [sprats, smelts]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  estimate: { '15099': 1 }
  footprint: fish
  unit: g

tuna:
  name: tuna
  aliases: [tinned tuna, canned tuna, tuna in water, tuna in brine, tuna in spring water, tuna fish, albacore]
  aisle: tins
  links: [fish]
  animal: [fish]
  usda: '15121'
  fdcId: 173709
  footprint: fish
  density: 0.65
  weights: { can: 112 }
  unit: can

tuna-in-oil:
  name: tuna in oil
  aliases: [tuna in olive oil, oil-packed tuna]
  aisle: tins
  links: [fish, tuna]
  animal: [fish]
  usda: '15119'
  fdcId: 173708
  footprint: fish
  density: 0.62
  weights: { can: 112 }
  unit: can

tuna-steak:
  name: tuna steak
  plural: tuna steaks
  aliases: [fresh tuna, ahi tuna, yellowfin tuna, ahi]
  aisle: meat-and-fish
  links: [fish, tuna]
  animal: [fish]
  usda: '15127'
  fdcId: 175159
  footprint: fish
  weights: { each: 140 }
  unit: g

anchovy:
  name: anchovy
  plural: anchovies
  aliases: [anchovy fillet, anchovy fillets in oil, oil-packed anchovy fillet, tinned anchovies, boquerones]
  aisle: tins
  links: [fish]
  animal: [fish]
  usda: '15002'
  fdcId: 174183
  footprint: fish
  density: 0.9
  weights: { each: 4, fillet: 4, can: 30 }
  unit: each

eel:
  name: eel
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15025'
  fdcId: 174193
  footprint: fish
  weights: { fillet: 200 }
  unit: g

fish-roe:
  name: fish roe
  aliases: [caviar, salmon roe, lumpfish roe, tobiko, bottarga, salmon eggs, fish eggs, lumpfish eggs, mentaiko, tarako, kazunoko, sujiko, löjrom]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15012'
  fdcId: 174188
  footprint: fish
  density: 1.07
  unit: g

sea-urchin:
  name: sea urchin
  aliases: [uni, sea cucumber]
  aisle: meat-and-fish
  links: [shellfish]
  animal: [fish]
  estimate: { '15012': 1 }
  footprint: fish
  density: 1.07
  unit: g

bonito-flakes:
  name: bonito flakes
  aliases: [katsuobushi, bonito, kezuribushi, hanakatsuo]
  aisle: other
  links: [fish, tuna]
  animal: [fish]
  estimate: { '01173': 1 }
  footprint: fish
  density: 0.05
  weights: { handful: 5 }
  unit: g

fish-finger:
  name: fish finger
  plural: fish fingers
  aliases: [fish stick]
  aisle: frozen
  links: [fish, wheat]
  animal: [fish]
  usda: '15027'
  fdcId: 174195
  footprint: fish
  weights: { each: 28 }
  unit: g

scampi:
  name: breaded scampi
  aliases: [scampi]
  aisle: frozen
  links: [langoustine, breadcrumbs]
  animal: [fish]
  estimate: { '15147': 0.55, '18079': 0.3, '04582': 0.08 }
  footprint: prawns

crab-stick:
  name: crab stick
  plural: crab sticks
  aliases: [surimi, imitation crab, seafood stick, imitation crabmeat, kamaboko]
  aisle: meat-and-fish
  links: [fish, crab, egg, wheat, soy]
  animal: [fish, product]
  usda: '15138'
  fdcId: 174203
  footprint: fish
  density: 0.6
  weights: { each: 17, stick: 17 }
  unit: g

crustaceans:
  name: crustaceans
  aisle: meat-and-fish
  links: [shellfish]
  animal: [fish]
  family: true

seafood:
  name: seafood
  aisle: meat-and-fish
  animal: [fish]
  family: true

shellfish:
  name: shellfish
  aisle: meat-and-fish
  links: [seafood]
  animal: [fish]
  family: true

prawn:
  name: prawns
  aliases: [shrimp, raw prawn, raw shrimp, king prawn, raw king prawn, tiger prawn, jumbo shrimp, gambas, crevettes]
  aisle: meat-and-fish
  links: [crustaceans, sulphites]
  animal: [fish]
  usda: '15149'
  fdcId: 174210
  footprint: prawns
  density: 0.6
  weights: { each: 15, handful: 60 }
  unit: g

cooked-prawns:
  name: cooked prawns
  aliases: [cooked shrimp, cooked king prawns, brown shrimp, cold-water prawns]
  aisle: meat-and-fish
  links: [crustaceans, prawn]
  animal: [fish]
  usda: '15151'
  fdcId: 171971
  footprint: prawns
  density: 0.6
  weights: { each: 8, handful: 60 }
  unit: g

dried-shrimp:
  name: dried shrimp
  aliases: [dried prawns, shrimp powder, sakura ebi, hae bee]
  aisle: other
  links: [crustaceans, prawn]
  animal: [fish]
  estimate: { '15018': 1 }
  footprint: prawns
  density: 0.4
  unit: g

crab:
  name: crab
  aliases: [crabmeat, crab meat, white crab meat, brown crab meat, white crabmeat, lump crabmeat]
  aisle: meat-and-fish
  links: [crustaceans]
  animal: [fish]
  usda: '15140'
  fdcId: 174205
  footprint: prawns
  density: 0.57
  weights: { can: 120, each: 150 }
  unit: g

lobster:
  name: lobster
  aliases: [lobster tail, lobster meat]
  aisle: meat-and-fish
  links: [crustaceans]
  animal: [fish]
  usda: '15147'
  fdcId: 174208
  footprint: prawns
  density: 0.6
  weights: { each: 150 }
  unit: g

langoustine:
  name: langoustine
  plural: langoustines
  aliases: [Dublin Bay prawn, cigalas]
  aisle: meat-and-fish
  links: [crustaceans, sulphites]
  animal: [fish]
  estimate: { '15147': 1 }
  footprint: prawns
  density: 0.6
  weights: { each: 20 }
  unit: g

crayfish:
  name: crayfish
  aliases: [crawfish, crayfish tails, crawdads]
  aisle: meat-and-fish
  links: [crustaceans]
  animal: [fish]
  usda: '15145'
  fdcId: 174206
  footprint: prawns
  density: 0.6
  weights: { each: 4 }
  unit: g

mixed-seafood:
  name: mixed seafood
  aliases: [seafood mix]
  aisle: meat-and-fish
  links: [crustaceans, prawn, mussel, squid]
  animal: [fish]
  estimate: { '15149': 0.34, '15164': 0.33, '15175': 0.33 }
  footprint: prawns
  density: 0.6
  unit: g

molluscs:
  name: molluscs
  aliases: [mollusks]
  aisle: meat-and-fish
  links: [shellfish]
  animal: [fish]
  family: true

mussel:
  name: mussels
  aliases: [live mussels, mussels in shell, moules, cozze]
  aisle: meat-and-fish
  links: [molluscs]
  animal: [fish]
  estimate: { '15164': 0.35 }
  footprint: fish
  density: 0.63
  weights: { each: 25 }
  unit: g

cooked-mussels:
  name: cooked mussels
  aliases: [mussel meat, shelled mussels]
  aisle: meat-and-fish
  links: [molluscs, mussel]
  animal: [fish]
  usda: '15165'
  fdcId: 174217
  footprint: fish
  density: 0.63
  weights: { each: 6 }
  unit: g

clam:
  name: clams
  aliases: [quahog, littleneck clam, vongole, littlenecks, cherrystones, palourdes]
  aisle: meat-and-fish
  links: [molluscs]
  animal: [fish]
  estimate: { '15157': 0.25 }
  footprint: fish
  density: 0.63
  weights: { each: 25 }
  unit: g

tinned-clams:
  name: tinned clams
  aliases: [canned clams, clam meat]
  aisle: tins
  links: [molluscs, clam]
  animal: [fish]
  usda: '15160'
  fdcId: 171976
  footprint: fish
  density: 0.63
  weights: { can: 85 }
  unit: g

cockles:
  name: cockles
  aisle: meat-and-fish
  links: [molluscs]
  animal: [fish]
  estimate: { '15157': 1 }
  footprint: fish
  density: 0.63
  unit: g

whelk:
  name: whelks
  aliases: [winkles, abalone]
  aisle: meat-and-fish
  links: [molluscs]
  animal: [fish]
  usda: '15177'
  fdcId: 171983
  footprint: fish
  density: 0.63
  unit: g

oyster:
  name: oyster
  plural: oysters
  aliases: [live oyster]
  aisle: meat-and-fish
  links: [molluscs]
  animal: [fish]
  usda: '15167'
  fdcId: 171978
  footprint: fish
  density: 1.04
  weights: { each: 14 }
  unit: g

scallop:
  name: scallop
  plural: scallops
  aliases: [sea scallop, king scallop]
  aisle: meat-and-fish
  links: [molluscs]
  animal: [fish]
  usda: '15172'
  fdcId: 174220
  footprint: fish
  density: 0.63
  weights: { each: 30 }
  unit: g

squid:
  name: squid
  aliases: [calamari, squid rings, squid tubes]
  aisle: meat-and-fish
  links: [molluscs]
  animal: [fish]
  usda: '15175'
  fdcId: 174223
  footprint: fish
  density: 0.63
  weights: { each: 100 }
  unit: g

octopus:
  name: octopus
  aisle: meat-and-fish
  links: [molluscs]
  animal: [fish]
  usda: '15166'
  fdcId: 174218
  footprint: fish
  density: 0.63
  weights: { each: 1000 }
  unit: g

cuttlefish:
  name: cuttlefish
  aisle: meat-and-fish
  links: [molluscs]
  animal: [fish]
  usda: '15163'
  fdcId: 174215
  footprint: fish
  density: 0.63
  unit: g
