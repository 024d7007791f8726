ranch-seasoning:
  name: ranch seasoning
  aliases: [ranch dressing mix, ranch mix]
  aisle: spices
  links: [milk, onion, garlic, dill]
  animal: [product]
  estimate: { '01094': 0.4, '02026': 0.15, '02020': 0.1, '02047': 0.25 }
  footprint: milk
  density: 0.6
  weights: { package: 28 }

italian-dressing-mix:
  name: Italian dressing mix
  aliases: [Italian salad dressing mix]
  aisle: spices
  links: [onion, garlic, bell-pepper, soy, wheat]
  estimate: { '19335': 0.3, '02026': 0.15, '02020': 0.15, '02047': 0.3 }
  footprint: other-vegetables
  density: 0.7
  weights: { package: 20 }

onion-soup-mix:
  name: onion soup mix
  aliases: [French onion soup mix]
  aisle: tins
  links: [onion, soy, wheat, beef]
  animal: [meat]
  usda: '06094'
  fdcId: 171165
  footprint: other-vegetables
  density: 0.5
  weights: { package: 28 }

condensed-french-onion-soup:
  name: condensed French onion soup
  aliases: [French onion soup]
  aisle: tins
  links: [onion, soy, wheat, milk, beef]
  animal: [meat]
  usda: '06045'
  fdcId: 171551
  footprint: other-vegetables
  density: 1.04
  weights: { can: 298 }

condensed-cheese-soup:
  name: condensed cheese soup
  aliases: [Cheddar cheese soup, cheese soup]
  aisle: tins
  links: [cheese, wheat, soy]
  animal: [product]
  usda: '06011'
  fdcId: 171541
  footprint: milk
  density: 1.05
  weights: { can: 298 }

steak-seasoning:
  name: steak seasoning
  aliases: [Montreal steak seasoning]
  aisle: spices
  links: [black-pepper, garlic, onion, chilli]
  estimate: { '02047': 0.5, '02030': 0.25, '02020': 0.25 }
  footprint: other-vegetables
  density: 0.7

barbecue-rub:
  name: barbecue rub
  aliases: [dry rub, barbecue seasoning]
  aisle: spices
  links: [paprika, garlic, onion, mustard, sugar, black-pepper]
  estimate: { '02047': 0.25, '02028': 0.3, '02020': 0.1, '19334': 0.35 }
  footprint: other-vegetables
  density: 0.7

greek-seasoning:
  name: Greek seasoning
  aisle: spices
  links: [oregano, garlic, onion]
  estimate: { '02047': 0.3, '02027': 0.4, '02020': 0.3 }
  footprint: other-vegetables
  density: 0.5

adobo-seasoning:
  name: adobo seasoning
  aisle: spices
  links: [oregano, garlic, black-pepper]
  estimate: { '02047': 0.7, '02027': 0.05, '02020': 0.25 }
  footprint: other-vegetables
  density: 0.9

biryani-masala:
  name: biryani masala
  aisle: spices
  links: [garam-masala, chilli, fennel-seeds]
  estimate: { '02015': 1 }
  footprint: other-vegetables
  density: 0.42

pav-bhaji-masala:
  name: pav bhaji masala
  aisle: spices
  links: [garam-masala, chilli, amchur, fennel-seeds]
  estimate: { '02015': 1 }
  footprint: other-vegetables
  density: 0.42

achiote-paste:
  name: achiote paste
  aliases: [annatto paste]
  aisle: sauces
  links: [annatto, garlic, corn]
  estimate: { '02028': 0.4, '02047': 0.08 }
  footprint: other-vegetables
  density: 1.1

vanilla-cake-mix:
  name: vanilla cake mix
  aliases: [yellow cake mix, white cake mix, cake mix]
  aisle: baking
  links: [wheat, sugar, milk, soy, vanilla]
  animal: [product]
  usda: '18420'
  fdcId: 175055
  footprint: wheat-and-rye
  density: 0.55
  weights: { package: 432 }

chocolate-cake-mix:
  name: chocolate cake mix
  aliases: [devil's food cake mix]
  aisle: baking
  links: [wheat, sugar, milk, soy, chocolate]
  animal: [product]
  usda: '18097'
  fdcId: 174935
  footprint: wheat-and-rye
  density: 0.55
  weights: { package: 432 }

brownie-mix:
  name: brownie mix
  aisle: baking
  links: [wheat, sugar, milk, soy, chocolate]
  animal: [product]
  usda: '18152'
  fdcId: 174948
  footprint: wheat-and-rye
  density: 0.6
  weights: { package: 520 }

baking-mix:
  name: baking mix
  aliases: [Bisquick, biscuit mix, biscuit baking mix]
  aisle: baking
  links: [wheat, milk, soy]
  animal: [product]
  usda: '18010'
  fdcId: 174902
  footprint: wheat-and-rye
  density: 0.5

cornbread-mix:
  name: cornbread mix
  aliases: [corn muffin mix]
  aisle: baking
  links: [corn, wheat, sugar, lard]
  animal: [meat]
  usda: '18022'
  fdcId: 174908
  footprint: maize
  density: 0.6
  weights: { package: 241 }

cornbread:
  name: cornbread
  aisle: bakery
  links: [corn, wheat, milk, egg]
  animal: [product]
  usda: '18024'
  fdcId: 174910
  footprint: maize
  density: 0.4
  weights: { piece: 65, slice: 65 }

biscuit-dough:
  name: biscuit dough
  aliases: [refrigerated biscuits, refrigerated biscuit dough]
  aisle: chilled
  links: [wheat, milk, soy]
  animal: [product]
  usda: '18014'
  fdcId: 172668
  footprint: wheat-and-rye
  weights: { each: 58, can: 462, package: 462 }

crescent-roll-dough:
  name: crescent roll dough
  aliases: [crescent rolls, crescent dough, crescent dinner rolls]
  aisle: chilled
  links: [wheat, milk, soy, pastry]
  animal: [product]
  estimate: { '18014': 1 }
  footprint: wheat-and-rye
  weights: { each: 28, can: 226, package: 226 }

cinnamon-roll-dough:
  name: cinnamon roll dough
  aliases: [cinnamon rolls]
  aisle: chilled
  links: [wheat, milk, soy, sugar, ground-cinnamon]
  animal: [product]
  usda: '18357'
  fdcId: 172798
  footprint: wheat-and-rye
  weights: { each: 44, can: 351, package: 351 }

graham-cracker-crust:
  name: graham cracker crust
  aliases: [graham cracker pie crust]
  aisle: baking
  links: [graham-cracker]
  animal: [product]
  usda: '18942'
  fdcId: 167520
  footprint: wheat-and-rye
  weights: { each: 170 }

angel-food-cake:
  name: angel food cake
  aisle: bakery
  links: [wheat, egg, sugar]
  animal: [product]
  usda: '18086'
  fdcId: 172694
  footprint: wheat-and-rye
  density: 0.2
  weights: { each: 340, slice: 28 }

pitta-chips:
  name: pitta chips
  aisle: other
  links: [wheat, pitta]
  usda: '25037'
  fdcId: 173147
  footprint: wheat-and-rye
  density: 0.2
  weights: { handful: 25 }

nacho-cheese-tortilla-chips:
  name: nacho cheese tortilla chips
  aliases: [Doritos, nacho cheese Doritos]
  aisle: other
  links: [corn, cheese, onion, garlic, tortilla-chips]
  animal: [product]
  usda: '19057'
  fdcId: 167559
  footprint: maize
  density: 0.15
  weights: { bag: 262, handful: 25 }

hash-browns:
  name: hash browns
  aliases: [hash brown potatoes]
  aisle: frozen
  links: [potato]
  usda: '11390'
  fdcId: 170043
  footprint: potatoes
  plant: potato
  density: 0.6
  weights: { each: 60, package: 850 }

onion-rings:
  name: battered onion rings
  aliases: [onion rings]
  aisle: frozen
  links: [onion, wheat, milk]
  animal: [product]
  estimate: { '11282': 0.5, '20481': 0.3, '04582': 0.14 }
  footprint: onions-and-leeks
  density: 0.6

potato-puffs:
  name: potato puffs
  aliases: [tater tots]
  aisle: frozen
  links: [potato]
  usda: '11398'
  fdcId: 170047
  footprint: potatoes
  plant: potato
  density: 0.55
  weights: { each: 9, package: 907 }

oven-chips:
  name: oven chips
  aliases: [French fries]
  aisle: frozen
  links: [potato]
  usda: '11841'
  fdcId: 170118
  footprint: potatoes
  plant: potato
  density: 0.4
  weights: { package: 900 }

falafel:
  name: falafel
  aisle: chilled
  links: [chickpea, onion, garlic, parsley, wheat, coriander, ground-coriander, ground-cumin]
  usda: '16138'
  fdcId: 172455
  footprint: other-pulses
  plant: chickpea
  weights: { each: 17 }

coleslaw:
  name: coleslaw
  aisle: chilled
  links: [cabbage, carrot, onion, mayonnaise]
  animal: [product]
  usda: '21127'
  fdcId: 170300
  footprint: brassicas
  density: 0.8

spanish-omelette:
  name: Spanish omelette
  aliases: [Spanish tortilla]
  aisle: chilled
  links: [egg, potato, onion]
  animal: [product]
  estimate: { '01123': 0.4, '11365': 0.5, '04053': 0.07 }
  footprint: eggs
  plant: potato
  weights: { each: 500 }

potato-salad:
  name: potato salad
  aisle: chilled
  links: [potato, mayonnaise, onion, celery]
  animal: [product]
  usda: '11414'
  fdcId: 169269
  footprint: potatoes
  plant: potato
  density: 1.05

greek-salad:
  name: Greek salad
  aisle: chilled
  links: [feta, tomato, cucumber, olive, red-onion, green-pepper, olive-oil, oregano]
  animal: [product]
  estimate: { '11529': 0.4, '11205': 0.3, '01019': 0.15, '09193': 0.05, '11282': 0.05, '04053': 0.05 }
  footprint: tomatoes
  density: 1.05

tabbouleh:
  name: tabbouleh
  aliases: [tabouli]
  aisle: chilled
  links: [bulgur, parsley, mint, tomato, onion, lemon, olive-oil]
  estimate: { '20013': 0.4, '11529': 0.3, '11297': 0.2, '04053': 0.07 }
  footprint: wheat-and-rye
  density: 1.05

vanilla-pudding-mix:
  name: vanilla pudding mix
  aliases: [instant vanilla pudding, vanilla instant pudding, instant vanilla pudding mix, vanilla instant pudding mix]
  aisle: baking
  links: [sugar, corn, milk, vanilla]
  animal: [product]
  usda: '19202'
  fdcId: 168784
  footprint: cane-sugar
  density: 0.75
  weights: { package: 96 }

chocolate-pudding-mix:
  name: chocolate pudding mix
  aliases: [instant chocolate pudding, chocolate instant pudding, instant chocolate pudding mix]
  aisle: baking
  links: [sugar, corn, milk, chocolate]
  animal: [product]
  usda: '19184'
  fdcId: 168779
  footprint: cane-sugar
  density: 0.75
  weights: { package: 110 }

jelly-crystals:
  name: jelly crystals
  aliases: [Jell-O, flavoured gelatin, strawberry Jell-O, raspberry Jell-O]
  aisle: baking
  links: [sugar, gelatine]
  animal: [meat]
  usda: '19172'
  fdcId: 168775
  footprint: cane-sugar
  density: 0.85
  weights: { package: 85 }

cherry-pie-filling:
  name: cherry pie filling
  aisle: tins
  links: [cherry, sugar]
  usda: '19314'
  fdcId: 168824
  footprint: other-fruit
  density: 1.1
  weights: { can: 595 }

apple-pie-filling:
  name: apple pie filling
  aisle: tins
  links: [apple, sugar, ground-cinnamon]
  usda: '19312'
  fdcId: 168822
  footprint: apples
  density: 1.1
  weights: { can: 595 }

blueberry-pie-filling:
  name: blueberry pie filling
  aisle: tins
  links: [blueberry, sugar]
  usda: '44158'
  fdcId: 167738
  footprint: berries-and-grapes
  density: 1.1
  weights: { can: 595 }

apple-butter:
  name: apple butter
  aisle: tins
  links: [apple, sugar]
  usda: '19294'
  fdcId: 168816
  footprint: apples
  density: 1.19

sweet-mincemeat:
  name: sweet mincemeat
  aliases: [fruit mince]
  aisle: baking
  links: [raisins, apple, sugar, suet, almond, sulphites, sultanas, currants, ground-cinnamon]
  animal: [meat]
  estimate: { '09298': 0.4, '19335': 0.3, '09003': 0.2, '04001': 0.04 }
  footprint: other-fruit
  density: 1.2
  weights: { jar: 411 }

fruit-jelly:
  name: fruit jelly
  aliases: [grape jelly, apple jelly]
  aisle: baking
  links: [jam]
  usda: '19300'
  fdcId: 169642
  footprint: other-fruit
  density: 1.35

chilli-jam:
  name: chilli jam
  aliases: [pepper jelly, hot pepper jelly]
  aisle: sauces
  links: [chilli, bell-pepper, sugar]
  estimate: { '19300': 0.9 }
  footprint: other-fruit
  density: 1.3

chocolate-frosting:
  name: chocolate frosting
  aliases: [chocolate icing, chocolate buttercream]
  aisle: baking
  links: [sugar, chocolate, milk, soy]
  animal: [product]
  usda: '19226'
  fdcId: 168795
  footprint: cane-sugar
  density: 1.15
  weights: { can: 454, tub: 454 }

cream-cheese-frosting:
  name: cream cheese frosting
  aliases: [cream cheese icing]
  aisle: baking
  links: [sugar, cream-cheese, soy]
  animal: [product]
  usda: '19228'
  fdcId: 169619
  footprint: cane-sugar
  density: 1.1
  weights: { can: 454, tub: 454 }

sugar-coated-chocolates:
  name: sugar-coated chocolates
  aliases: [M&M's, Smarties, Mini Eggs]
  aisle: baking
  links: [milk-chocolate]
  animal: [product]
  usda: '19141'
  fdcId: 169583
  footprint: dark-chocolate
  density: 0.88
  weights: { each: 0.9, package: 283 }

candy-coating:
  name: candy coating
  aliases: [candy melts, almond bark, melting wafers]
  aisle: baking
  links: [sugar, milk, soy]
  animal: [product]
  estimate: { '19079': 1 }
  footprint: cane-sugar
  density: 0.72
  weights: { package: 340 }

butterscotch-chips:
  name: butterscotch chips
  aliases: [butterscotch morsels]
  aisle: baking
  links: [sugar, milk, soy, barley]
  animal: [product]
  usda: '19085'
  fdcId: 167980
  footprint: cane-sugar
  density: 0.72
  weights: { package: 311 }

butterscotch-sweets:
  name: butterscotch sweets
  aliases: [butterscotch candies]
  aisle: baking
  links: [sugar, milk, soy]
  animal: [product]
  usda: '19070'
  fdcId: 167972
  footprint: cane-sugar
  density: 0.8
  weights: { each: 5 }

peanut-butter-chips:
  name: peanut butter chips
  aisle: baking
  links: [peanut, sugar, milk, soy]
  animal: [product]
  usda: '19086'
  fdcId: 167570
  footprint: groundnuts
  density: 0.71
  weights: { package: 283 }

candy-cane:
  name: candy cane
  aliases: [peppermint candies]
  aisle: baking
  links: [sugar, mint]
  usda: '19107'
  fdcId: 167990
  footprint: cane-sugar
  density: 0.8
  weights: { each: 14 }

speculoos-spread:
  name: speculoos spread
  aliases: [Biscoff spread, cookie butter]
  aisle: baking
  links: [speculoos-biscuit, soy]
  estimate: { '18172': 0.6, '04582': 0.3, '19335': 0.1 }
  footprint: wheat-and-rye
  density: 1.05
  weights: { jar: 400 }

meringue-powder:
  name: meringue powder
  aisle: baking
  links: [egg, sugar, corn]
  animal: [product]
  estimate: { '01173': 0.4, '20027': 0.4, '19335': 0.2 }
  footprint: eggs
  density: 0.55

cocoa-butter:
  name: cocoa butter
  aliases: [cacao butter]
  aisle: baking
  links: [chocolate]
  usda: '04501'
  fdcId: 171421
  footprint: dark-chocolate
  density: 0.92

maple-extract:
  name: maple extract
  aliases: [maple flavouring]
  aisle: baking
  links: [alcohol]
  estimate: { '02050': 1 }
  footprint: other-vegetables
  density: 0.88

rum-extract:
  name: rum extract
  aliases: [rum flavouring]
  aisle: baking
  links: [alcohol, rum]
  estimate: { '02050': 1 }
  footprint: other-vegetables
  density: 0.88

anise-extract:
  name: anise extract
  aisle: baking
  links: [alcohol, aniseed]
  estimate: { '02050': 1 }
  footprint: other-vegetables
  density: 0.88

cassava-flour:
  name: cassava flour
  aisle: baking
  links: [cassava]
  estimate: { '20068': 1 }
  footprint: cassava
  density: 0.59

chestnut-flour:
  name: chestnut flour
  aisle: baking
  links: [chestnut]
  estimate: { '12100': 1 }
  footprint: nuts
  density: 0.45

rice-bran:
  name: rice bran
  aisle: grains
  links: [rice]
  usda: '20060'
  fdcId: 169713
  footprint: rice
  density: 0.5

coffee-creamer:
  name: coffee creamer
  aisle: chilled
  links: [milk, soy]
  animal: [product]
  usda: '01068'
  fdcId: 171262
  footprint: milk
  density: 1.01

eggnog:
  name: eggnog
  aisle: chilled
  links: [milk, egg, sugar, nutmeg]
  animal: [product]
  usda: '01057'
  fdcId: 171258
  footprint: milk
  density: 1.07

whey:
  name: whey
  aisle: chilled
  links: [milk]
  animal: [product]
  usda: '01114'
  fdcId: 171282
  footprint: milk
  density: 1.04

khoya:
  name: khoya
  aliases: [mawa, khoa, khova]
  aisle: chilled
  links: [milk]
  animal: [product]
  estimate: { '01090': 0.75 }
  footprint: cheese
  density: 0.9

flax-egg:
  name: flax egg
  aliases: [flaxseed egg, linseed egg]
  aisle: nuts
  links: [flaxseed]
  estimate: { '12220': 0.15 }
  footprint: nuts
  density: 1
  weights: { each: 47 }

chia-egg:
  name: chia egg
  aisle: nuts
  links: [chia-seeds]
  estimate: { '12006': 0.2 }
  footprint: nuts
  density: 1
  weights: { each: 55 }

cashew-cream:
  name: cashew cream
  aisle: chilled
  links: [cashew]
  estimate: { '12087': 0.45 }
  footprint: nuts
  plant: cashew
  density: 1

buffalo-sauce:
  name: Buffalo sauce
  aliases: [Buffalo wing sauce, wing sauce]
  aisle: sauces
  links: [hot-sauce, butter]
  animal: [product]
  estimate: { '06168': 0.85, '01001': 0.15 }
  footprint: other-vegetables
  density: 1
  weights: { bottle: 354 }

alfredo-sauce:
  name: Alfredo sauce
  aisle: sauces
  links: [parmesan, garlic, egg, cream]
  animal: [meat]
  estimate: { '01053': 0.3, '01033': 0.08 }
  footprint: milk
  density: 1.03
  weights: { jar: 425 }

creamy-curry-sauce:
  name: creamy curry sauce
  aliases: [korma sauce, tikka masala sauce, makhani sauce]
  aisle: sauces
  links: [cream, curry-paste, coconut, almond, cashew]
  animal: [product]
  estimate: { '01053': 0.3, '01033': 0.08 }
  footprint: milk
  density: 1.03
  weights: { jar: 425 }

pizza-sauce:
  name: pizza sauce
  aisle: sauces
  links: [tomato, garlic, onion, oregano]
  usda: '06152'
  fdcId: 172880
  footprint: tomatoes
  density: 1.06
  weights: { jar: 397, can: 425 }

taco-sauce:
  name: taco sauce
  aisle: sauces
  links: [tomato, garlic, onion, chilli, ground-cumin]
  estimate: { '06164': 1 }
  footprint: tomatoes
  density: 1.05

cocktail-sauce:
  name: cocktail sauce
  aisle: sauces
  links: [ketchup, prepared-horseradish, worcestershire-sauce]
  animal: [fish]
  estimate: { '11935': 1 }
  footprint: tomatoes
  density: 1.1

nuoc-cham:
  name: nuoc cham
  aisle: sauces
  links: [fish-sauce, lime, garlic, chilli, sugar]
  animal: [fish]
  estimate: { '06179': 0.2, '19335': 0.2 }
  footprint: fish
  density: 1.08

pickle-brine:
  name: pickle brine
  aliases: [pickle juice, dill pickle juice]
  aisle: tins
  links: [gherkin]
  estimate: { '02053': 0.3, '02047': 0.025 }
  footprint: other-vegetables
  density: 1

vegetable-juice:
  name: vegetable juice
  aliases: [V8]
  aisle: drinks
  links: [tomato, carrot, celery, beetroot]
  usda: '11578'
  fdcId: 170063
  footprint: tomatoes
  density: 1.07
  weights: { can: 340 }

chilli-beans:
  name: chilli beans
  aisle: tins
  links: [pinto-beans, chilli, onion, garlic, tomato]
  usda: '43112'
  fdcId: 169065
  footprint: other-pulses
  density: 1.07
  weights: { can: 439 }

chilli-con-carne:
  name: chilli con carne
  aliases: [chili with beans]
  aisle: tins
  links: [beef, kidney-beans, chilli, tomato, onion, garlic, wheat, soy, ground-cumin]
  animal: [meat]
  usda: '22904'
  fdcId: 172097
  footprint: other-pulses
  density: 1.07
  weights: { can: 439 }

moringa-pod:
  name: moringa pod
  aliases: [drumstick pod]
  aisle: produce
  usda: '11620'
  fdcId: 170483
  footprint: other-vegetables
  plant: moringa
  density: 0.42
  weights: { each: 50 }

radish-sprouts:
  name: radish sprouts
  aisle: produce
  links: [radish]
  usda: '11676'
  fdcId: 170095
  footprint: brassicas
  plant: radish
  density: 0.16
  weights: { handful: 15 }

courgette-noodles:
  name: courgette noodles
  aliases: [zucchini noodles, zoodles, courgetti]
  aisle: produce
  links: [courgette]
  usda: '11477'
  fdcId: 169291
  footprint: other-vegetables
  plant: courgette
  density: 0.5

fresh-herbs:
  name: fresh herbs
  aliases: [mixed fresh herbs, fresh mixed herbs, soft herbs, chopped herbs]
  aisle: produce
  links: [parsley, basil, coriander, mint, dill]
  estimate: { '11297': 0.5, '02044': 0.5 }
  footprint: other-vegetables
  density: 0.2
  weights: { handful: 12, bunch: 30, sprig: 1 }

cocktail-bitters:
  name: cocktail bitters
  aliases: [Angostura bitters, orange bitters, aromatic bitters]
  aisle: drinks
  links: [alcohol]
  estimate: { '14037': 1 }
  footprint: wine
  density: 0.95

bitter-aperitif:
  name: bitter aperitif
  aliases: [Campari, Aperol]
  aisle: drinks
  links: [alcohol]
  estimate: { '14037': 0.5, '19335': 0.25 }
  footprint: wine
  density: 1.06

fruit-liqueur:
  name: fruit liqueur
  aliases: [limoncello, peach schnapps, raspberry liqueur, cherry liqueur, passion fruit liqueur]
  aisle: drinks
  links: [alcohol]
  estimate: { '14037': 0.55, '19335': 0.3 }
  footprint: wine
  density: 1.08

mint-liqueur:
  name: mint liqueur
  aliases: [creme de menthe, peppermint schnapps, creme de menthe liqueur]
  aisle: drinks
  links: [alcohol, mint]
  usda: '14034'
  fdcId: 173168
  footprint: wine
  density: 1.13

chicken-sausage:
  name: chicken sausage
  aliases: [turkey sausage]
  aisle: meat-and-fish
  links: [chicken, turkey, wheat, sulphites, pork, sausages]
  animal: [meat]
  estimate: { '07919': 1 }
  footprint: poultry
  density: 0.6
  weights: { each: 80, package: 340 }

chicken-nuggets:
  name: chicken nuggets
  aliases: [popcorn chicken, chicken goujons]
  aisle: meat-and-fish
  links: [chicken, breadcrumbs, egg, milk]
  animal: [meat, product]
  estimate: { '05062': 0.6, '18079': 0.25, '04582': 0.12 }
  footprint: poultry
  density: 0.6
  weights: { each: 18 }

beef-sausage:
  name: beef sausage
  aisle: meat-and-fish
  links: [beef, wheat, sulphites, pork, sausages]
  animal: [meat]
  usda: '07956'
  fdcId: 174618
  footprint: beef
  density: 0.6
  weights: { each: 60 }

bratwurst:
  name: bratwurst
  aisle: meat-and-fish
  links: [pork, milk, sausages]
  animal: [meat]
  usda: '07013'
  fdcId: 171620
  footprint: pork
  weights: { each: 85 }

meatballs:
  name: meatballs
  aliases: [faggots]
  aisle: meat-and-fish
  links: [beef, pork, wheat, egg, milk, onion]
  animal: [meat]
  usda: '07972'
  fdcId: 171638
  footprint: beef
  weights: { each: 28 }

pulled-pork:
  name: pulled pork
  aliases: [carnitas]
  aisle: meat-and-fish
  links: [pork, barbecue-sauce]
  animal: [meat]
  usda: '22972'
  fdcId: 173344
  footprint: pork
  density: 1

pork-scratchings:
  name: pork scratchings
  aliases: [pork rinds, chicharrones, crackling, pork crackling]
  aisle: other
  links: [pork]
  animal: [meat]
  usda: '19041'
  fdcId: 167961
  footprint: pork
  density: 0.15

lambs-kidney:
  name: lamb's kidney
  aisle: meat-and-fish
  links: [lamb, offal]
  animal: [meat]
  usda: '17195'
  fdcId: 174354
  footprint: lamb
  weights: { each: 60 }

poussin:
  name: poussin
  aliases: [Cornish hen, Cornish game hen]
  aisle: meat-and-fish
  links: [chicken]
  animal: [meat]
  usda: '05307'
  fdcId: 171507
  footprint: poultry
  weights: { each: 336 }

guinea-fowl:
  name: guinea fowl
  aisle: meat-and-fish
  links: [meat, poultry]
  animal: [meat]
  usda: '05151'
  fdcId: 172416
  footprint: poultry
  weights: { each: 690 }

pigeon:
  name: pigeon
  aisle: meat-and-fish
  links: [meat, poultry]
  animal: [meat]
  usda: '05160'
  fdcId: 174475
  footprint: poultry
  weights: { each: 199 }

partridge:
  name: partridge
  aisle: meat-and-fish
  links: [meat, poultry]
  animal: [meat]
  estimate: { '05153': 1 }
  footprint: poultry
  weights: { each: 200 }

grouse:
  name: grouse
  aisle: meat-and-fish
  links: [meat, poultry]
  animal: [meat]
  estimate: { '05153': 1 }
  footprint: poultry
  weights: { each: 250 }

elk:
  name: elk
  aisle: meat-and-fish
  links: [meat, red-meat]
  animal: [meat]
  usda: '17166'
  fdcId: 175301
  footprint: lamb

bison:
  name: bison
  aisle: meat-and-fish
  links: [meat, red-meat]
  animal: [meat]
  usda: '17330'
  fdcId: 174421
  footprint: beef

wild-boar:
  name: wild boar
  aliases: [boar]
  aisle: meat-and-fish
  links: [pork]
  animal: [meat]
  usda: '17158'
  fdcId: 175297
  footprint: pork

animal-rennet:
  name: animal rennet
  aisle: other
  links: [meat, rennet]
  animal: [meat]
  estimate: { '02047': 0.15 }
  footprint: beef
  density: 1.1

rennet:
  name: rennet from animals
  aliases: [rennet]
  aisle: other
  links: [animal-additives]
  animal: [meat]
  family: true

collagen-powder:
  name: collagen powder
  aliases: [collagen, collagen peptides]
  aisle: other
  links: [gelatine]
  animal: [meat]
  estimate: { '19177': 1 }
  footprint: beef
  density: 0.45
  weights: { scoop: 10 }

insects:
  name: insects
  aliases: [edible insects]
  aisle: other
  animal: [meat]
  family: true

animal-additives:
  name: additives from animals
  aisle: other
  animal: [product]
  family: true

snail:
  name: snail
  aliases: [escargot]
  aisle: meat-and-fish
  links: [molluscs]
  animal: [fish]
  usda: '90560'
  fdcId: 167744
  footprint: prawns
  weights: { each: 5 }

conch:
  name: conch
  aisle: meat-and-fish
  links: [molluscs]
  animal: [fish]
  usda: '15250'
  fdcId: 173720
  footprint: prawns
  density: 0.54

squid-ink:
  name: squid ink
  aisle: meat-and-fish
  links: [squid]
  animal: [fish]
  estimate: { '15175': 0.5 }
  footprint: fish
  density: 1.05
  weights: { sachet: 4 }

mahi-mahi:
  name: mahi-mahi
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15023'
  fdcId: 171959
  footprint: fish
  weights: { each: 170 }

grouper:
  name: grouper
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15031'
  fdcId: 171962
  footprint: fish
  weights: { each: 170 }

mullet:
  name: mullet
  aliases: [grey mullet, red mullet]
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15055'
  fdcId: 175123
  footprint: fish
  weights: { each: 119 }

perch:
  name: perch
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15060'
  fdcId: 173678
  footprint: fish
  weights: { each: 60 }

walleye:
  name: walleye
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15064'
  fdcId: 175128
  footprint: fish
  weights: { each: 159 }

carp:
  name: carp
  aisle: meat-and-fish
  links: [fish]
  animal: [fish]
  usda: '15008'
  fdcId: 171952
  footprint: fish
  weights: { each: 218 }
