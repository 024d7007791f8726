water:
  name: water
  aliases: [cold water, warm water, hot water, boiling water, tap water, filtered water, ice water, iced water, tepid water, lukewarm water, pasta water, pasta cooking water, ice-cold water]
  aisle: drinks
  usda: '14411'
  fdcId: 173647
  staple: true
  density: 1
  unit: ml

ice:
  name: ice
  aliases: [ice cube, crushed ice]
  aisle: frozen
  usda: '14411'
  fdcId: 173647
  staple: true
  density: 0.6
  weights: { each: 20, cube: 20, handful: 80 }
  unit: g

sparkling-water:
  name: sparkling water
  aliases: [soda water, club soda, seltzer, carbonated water, fizzy water]
  aisle: drinks
  usda: '14121'
  fdcId: 174842
  density: 1
  weights: { can: 330, bottle: 500 }
  unit: ml

tonic-water:
  name: tonic water
  aliases: [tonic]
  aisle: drinks
  usda: '14155'
  fdcId: 171869
  footprint: other-fruit
  density: 1.03
  weights: { can: 150 }
  unit: ml

cola:
  name: cola
  aliases: [Coke, Coca-Cola]
  aisle: drinks
  usda: '14148'
  fdcId: 174852
  footprint: other-fruit
  density: 1.03
  weights: { can: 340 }
  unit: ml

lemonade:
  name: lemonade
  aliases: [lemon-lime soda, Sprite]
  aisle: drinks
  links: [lemon, lime]
  usda: '14144'
  fdcId: 173205
  footprint: other-fruit
  density: 1.03
  weights: { can: 340 }
  unit: ml

ginger-ale:
  name: ginger ale
  aisle: drinks
  links: [ginger]
  usda: '14136'
  fdcId: 174846
  footprint: other-fruit
  density: 1.03
  weights: { can: 340 }
  unit: ml

ginger-beer:
  name: ginger beer
  aisle: drinks
  links: [ginger]
  estimate: { '14136': 1 }
  footprint: other-fruit
  density: 1.03
  weights: { can: 340, bottle: 340 }
  unit: ml

root-beer:
  name: root beer
  aisle: drinks
  usda: '14157'
  fdcId: 171871
  footprint: other-fruit
  density: 1.03
  weights: { can: 340 }
  unit: ml

elderflower-cordial:
  name: elderflower cordial
  aliases: [elderflower syrup]
  aisle: drinks
  links: [sulphites, lemon, elderflower]
  estimate: { '19335': 0.5, '09152': 0.05 }
  footprint: other-fruit
  density: 1.22
  unit: ml

grenadine:
  name: grenadine
  aliases: [grenadine syrup]
  aisle: drinks
  links: [pomegranate]
  usda: '42040'
  fdcId: 168088
  footprint: other-fruit
  density: 1.33
  unit: ml

coffee:
  name: coffee
  aliases: [brewed coffee, black coffee, filter coffee, strong coffee, cold brew]
  aisle: drinks
  usda: '14209'
  fdcId: 171890
  footprint: other-fruit
  density: 1
  unit: ml

espresso:
  name: espresso
  aliases: [espresso coffee, espresso shot]
  aisle: drinks
  links: [coffee]
  usda: '14210'
  fdcId: 171891
  footprint: other-fruit
  density: 1
  weights: { each: 30 }
  unit: ml

instant-coffee:
  name: instant coffee
  aliases: [instant coffee granules, espresso powder, instant espresso powder, instant espresso, coffee granules, coffee powder]
  aisle: drinks
  links: [coffee]
  usda: '14214'
  fdcId: 171893
  footprint: coffee
  density: 0.3
  unit: tsp

tea:
  name: tea
  aliases: [black tea, brewed tea, Earl Grey tea]
  aisle: drinks
  usda: '14355'
  fdcId: 173227
  footprint: other-vegetables
  density: 1
  unit: ml

tea-bag:
  name: tea bag
  plural: tea bags
  aliases: [teabag, Earl Grey tea bag, black tea bag]
  aisle: drinks
  links: [tea]
  estimate: { '14355': 1 }
  footprint: other-vegetables
  weights: { each: 2.5, bag: 2.5 }
  unit: each

green-tea:
  name: green tea
  aliases: [jasmine tea, sencha]
  aisle: drinks
  links: [tea]
  usda: '14278'
  fdcId: 171917
  footprint: other-vegetables
  density: 1
  unit: ml

matcha:
  name: matcha
  aliases: [matcha powder, green tea powder, matcha green tea powder]
  aisle: drinks
  links: [tea]
  estimate: { '14366': 1 }
  footprint: other-vegetables
  density: 0.4
  unit: tsp

chamomile-tea:
  name: chamomile tea
  aliases: [camomile tea]
  aisle: drinks
  usda: '14545'
  fdcId: 174156
  footprint: other-vegetables
  density: 1
  unit: ml

alcohol:
  name: alcohol
  aisle: drinks
  family: true

wine:
  name: wine
  aliases: [table wine]
  aisle: drinks
  links: [alcohol, sulphites, grape]
  usda: '14084'
  fdcId: 173185
  footprint: wine
  density: 0.99
  weights: { bottle: 745 }
  unit: ml

white-wine:
  name: white wine
  aliases: [dry white wine, Chardonnay, Sauvignon Blanc, Pinot Grigio, Riesling, Chablis, Muscadet, Sancerre, Soave, Chenin Blanc, Albariño, Viognier, Pinot Gris]
  aisle: drinks
  links: [alcohol, wine]
  usda: '14106'
  fdcId: 174837
  footprint: wine
  density: 0.99
  weights: { bottle: 745 }
  unit: ml

vegan-white-wine:
  name: vegan white wine
  aisle: drinks
  links: [white-wine]
  estimate: { '14106': 1 }
  footprint: wine
  density: 0.99
  weights: { bottle: 745 }
  unit: ml

red-wine:
  name: red wine
  aliases: [dry red wine, claret, Merlot, Pinot Noir, Cabernet Sauvignon, Chianti, Shiraz, Rioja, Malbec, Barolo, Beaujolais, Syrah, Tempranillo, Sangiovese, Côtes du Rhône]
  aisle: drinks
  links: [alcohol, wine]
  usda: '14096'
  fdcId: 173190
  footprint: wine
  density: 0.99
  weights: { bottle: 745 }
  unit: ml

vegan-red-wine:
  name: vegan red wine
  aisle: drinks
  links: [red-wine]
  estimate: { '14096': 1 }
  footprint: wine
  density: 0.99
  weights: { bottle: 745 }
  unit: ml

rose-wine:
  name: rosé wine
  aisle: drinks
  links: [alcohol, wine]
  usda: '14253'
  fdcId: 171908
  footprint: wine
  density: 0.99
  weights: { bottle: 745 }
  unit: ml

sparkling-wine:
  name: sparkling wine
  aliases: [Champagne, Prosecco, cava]
  aisle: drinks
  links: [alcohol, wine]
  estimate: { '14106': 1 }
  footprint: wine
  density: 0.99
  weights: { bottle: 745 }
  unit: ml

dessert-wine:
  name: dessert wine
  aliases: [sweet wine, Sauternes, muscat wine, vin santo]
  aisle: drinks
  links: [alcohol, wine]
  usda: '14057'
  fdcId: 173176
  footprint: wine
  density: 0.99
  unit: ml

port:
  name: port
  aliases: [ruby port, port wine, tawny port]
  aisle: drinks
  links: [alcohol, wine]
  usda: '14057'
  fdcId: 173176
  footprint: wine
  density: 0.99
  unit: ml

dry-sherry:
  name: dry sherry
  aliases: [sherry, fino sherry, amontillado, oloroso, amontillado sherry, oloroso sherry]
  aisle: drinks
  links: [alcohol, wine]
  estimate: { '14536': 1 }
  footprint: wine
  density: 0.99
  unit: ml

marsala:
  name: Marsala
  aliases: [Marsala wine]
  aisle: drinks
  links: [alcohol, wine]
  usda: '14057'
  fdcId: 173176
  footprint: wine
  density: 0.99
  unit: ml

madeira:
  name: Madeira
  aliases: [Madeira wine]
  aisle: drinks
  links: [alcohol, wine]
  usda: '14057'
  fdcId: 173176
  footprint: wine
  density: 0.99
  unit: ml

vermouth:
  name: vermouth
  aliases: [dry vermouth, Noilly Prat]
  aisle: drinks
  links: [alcohol, wine]
  estimate: { '14536': 1 }
  footprint: wine
  density: 0.99
  unit: ml

shaoxing-wine:
  name: Shaoxing wine
  aliases: [rice wine, Chinese rice wine, Shaoxing rice wine, Chinese cooking wine]
  aisle: sauces
  links: [alcohol, rice, wheat]
  estimate: { '43479': 0.99, '02047': 0.01 }
  footprint: wine
  density: 0.99
  unit: tbsp

sake:
  name: sake
  aliases: [cooking sake]
  aisle: drinks
  links: [alcohol, rice]
  usda: '43479'
  fdcId: 167723
  footprint: wine
  density: 0.99
  unit: tbsp

mirin:
  name: mirin
  aliases: [sweet rice wine]
  aisle: sauces
  links: [alcohol, rice]
  estimate: { '43479': 0.6, '19335': 0.4 }
  footprint: wine
  density: 1.17
  unit: tbsp

beer:
  name: beer
  aliases: [lager, ale, pale ale, light beer, pilsner, pilsener, IPA]
  aisle: drinks
  links: [alcohol, barley, wheat, malt]
  usda: '14003'
  fdcId: 168746
  footprint: barley
  density: 1
  weights: { can: 355, bottle: 330 }
  unit: ml

stout:
  name: stout
  aliases: [Guinness, porter]
  aisle: drinks
  links: [alcohol, beer]
  estimate: { '14003': 1 }
  footprint: barley
  density: 1
  weights: { can: 440, bottle: 500 }
  unit: ml

vegan-stout:
  name: vegan stout
  aisle: drinks
  links: [stout]
  estimate: { '14003': 1 }
  footprint: barley
  density: 1
  weights: { can: 440, bottle: 500 }
  unit: ml

cider:
  name: cider
  aliases: [dry cider, hard cider]
  aisle: drinks
  links: [alcohol, apple, sulphites]
  estimate: { '14106': 0.42, '09016': 0.2 }
  footprint: apples
  density: 1
  weights: { bottle: 500, can: 440 }
  unit: ml

brandy:
  name: brandy
  aliases: [Cognac, Armagnac]
  aisle: drinks
  links: [alcohol, grape]
  estimate: { '14037': 1 }
  footprint: wine
  density: 0.94
  unit: ml

apple-brandy:
  name: apple brandy
  aliases: [Calvados]
  aisle: drinks
  links: [alcohol, apple]
  estimate: { '14037': 1 }
  footprint: wine
  density: 0.94
  unit: ml

kirsch:
  name: kirsch
  aliases: [cherry brandy]
  aisle: drinks
  links: [alcohol, cherry]
  estimate: { '14037': 1 }
  footprint: wine
  density: 0.94
  unit: ml

rum:
  name: rum
  aliases: [dark rum, white rum, light rum, spiced rum]
  aisle: drinks
  links: [alcohol]
  usda: '14050'
  fdcId: 174817
  footprint: wine
  density: 0.94
  unit: ml

vodka:
  name: vodka
  aisle: drinks
  links: [alcohol]
  usda: '14037'
  fdcId: 174815
  footprint: wine
  density: 0.94
  unit: ml

gin:
  name: gin
  aisle: drinks
  links: [alcohol]
  usda: '14037'
  fdcId: 174815
  footprint: wine
  density: 0.94
  unit: ml

whisky:
  name: whisky
  aliases: [whiskey, bourbon, Scotch whisky, rye whiskey]
  aisle: drinks
  links: [alcohol]
  usda: '14037'
  fdcId: 174815
  footprint: wine
  density: 0.94
  unit: ml

tequila:
  name: tequila
  aliases: [mezcal]
  aisle: drinks
  links: [alcohol]
  estimate: { '14037': 1 }
  footprint: wine
  density: 0.94
  unit: ml

aniseed-spirit:
  name: aniseed spirit
  aliases: [pastis, Pernod, ouzo, absinthe, raki]
  aisle: drinks
  links: [alcohol, aniseed, star-anise]
  estimate: { '14037': 1 }
  footprint: wine
  density: 0.95
  unit: ml

orange-liqueur:
  name: orange liqueur
  aliases: [Cointreau, triple sec, Grand Marnier]
  aisle: drinks
  links: [alcohol, orange]
  estimate: { '14037': 0.75, '19335': 0.25 }
  footprint: wine
  density: 1.04
  unit: ml

amaretto:
  name: amaretto
  aliases: [almond liqueur, Disaronno]
  aisle: drinks
  links: [alcohol, almond]
  estimate: { '14037': 0.65, '19335': 0.3 }
  footprint: wine
  density: 1.08
  unit: ml

hazelnut-liqueur:
  name: hazelnut liqueur
  aliases: [Frangelico]
  aisle: drinks
  links: [alcohol, hazelnut]
  estimate: { '14037': 0.65, '19335': 0.3 }
  footprint: wine
  density: 1.08
  unit: ml

coffee-liqueur:
  name: coffee liqueur
  aliases: [Kahlúa, Tia Maria]
  aisle: drinks
  links: [alcohol, coffee]
  usda: '14414'
  fdcId: 175097
  footprint: wine
  density: 1.17
  unit: ml

cream-liqueur:
  name: cream liqueur
  aliases: [Irish cream, Baileys]
  aisle: drinks
  links: [alcohol, milk, cream]
  animal: [product]
  usda: '14415'
  fdcId: 175098
  footprint: wine
  density: 1.05
  unit: ml

advocaat:
  name: advocaat
  aisle: drinks
  links: [egg-yolk, brandy, sugar]
  animal: [product]
  estimate: { '14037': 0.4, '19335': 0.28, '01125': 0.2 }
  footprint: wine
  density: 1.05

creme-de-cassis:
  name: crème de cassis
  aliases: [cassis, blackcurrant liqueur]
  aisle: drinks
  links: [alcohol, blackcurrant]
  estimate: { '14037': 0.4, '19335': 0.4 }
  footprint: wine
  density: 1.15
  unit: ml

sulphites:
  name: sulphites
  aliases: [sulfites, sulphur dioxide, sulfur dioxide]
  aisle: other
  family: true
