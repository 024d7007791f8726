sugar:
  name: sugar
  aliases: [granulated sugar, white sugar, cane sugar, granulated white sugar]
  aisle: baking
  usda: '19335'
  fdcId: 169655
  footprint: beet-sugar
  staple: true
  density: 0.85
  weights: { cube: 4 }
  unit: tsp

caster-sugar:
  name: caster sugar
  aliases: [superfine sugar, golden caster sugar, castor sugar]
  aisle: baking
  links: [sugar]
  usda: '19335'
  fdcId: 169655
  footprint: beet-sugar
  density: 0.85
  unit: g

icing-sugar:
  name: icing sugar
  aliases: [powdered sugar, confectioners' sugar]
  aisle: baking
  links: [sugar]
  usda: '19336'
  fdcId: 169656
  footprint: beet-sugar
  density: 0.51
  unit: tsp

jam-sugar:
  name: jam sugar
  aliases: [preserving sugar]
  aisle: baking
  links: [sugar]
  estimate: { '19335': 1 }
  footprint: beet-sugar
  density: 0.85
  unit: g

vanilla-sugar:
  name: vanilla sugar
  aisle: baking
  links: [sugar, vanilla]
  estimate: { '19335': 1 }
  footprint: beet-sugar
  density: 0.85
  weights: { sachet: 8 }
  unit: tsp

brown-sugar:
  name: brown sugar
  aliases: [light brown sugar, soft brown sugar, soft light brown sugar, light soft brown sugar, light muscovado sugar]
  aisle: baking
  links: [sugar]
  usda: '19334'
  fdcId: 168833
  footprint: cane-sugar
  staple: true
  density: 0.93
  unit: tbsp

dark-brown-sugar:
  name: dark brown sugar
  aliases: [soft dark brown sugar, dark soft brown sugar, muscovado sugar, dark muscovado sugar]
  aisle: baking
  links: [brown-sugar]
  usda: '19334'
  fdcId: 168833
  footprint: cane-sugar
  density: 0.93
  unit: tbsp

demerara-sugar:
  name: demerara sugar
  aliases: [turbinado sugar, raw sugar, demerara, coarse sugar]
  aisle: baking
  links: [sugar]
  usda: '19908'
  fdcId: 170674
  footprint: cane-sugar
  density: 0.85
  unit: tsp

coconut-sugar:
  name: coconut sugar
  aliases: [coconut palm sugar]
  aisle: baking
  links: [sugar, coconut]
  estimate: { '19334': 1 }
  footprint: cane-sugar
  density: 0.75
  unit: tsp

palm-sugar:
  name: palm sugar
  aliases: [gula melaka]
  aisle: baking
  links: [sugar, coconut]
  estimate: { '19334': 1 }
  footprint: cane-sugar
  density: 0.9
  unit: g

jaggery:
  name: jaggery
  aliases: [gur, panela, piloncillo, sucanat, rapadura]
  aisle: baking
  links: [sugar]
  estimate: { '19334': 1 }
  footprint: cane-sugar
  density: 0.9
  unit: g

honey:
  name: honey
  aliases: [runny honey, clear honey, raw honey, set honey, manuka, manuka honey, honeycomb]
  aisle: baking
  animal: [product]
  usda: '19296'
  fdcId: 169640
  footprint: cane-sugar
  density: 1.42
  weights: { jar: 340 }
  unit: tbsp

bee-pollen:
  name: bee pollen
  aliases: [royal jelly]
  aisle: baking
  links: [honey]
  animal: [product]
  estimate: { '19296': 1 }
  footprint: cane-sugar
  density: 0.6
  weights: { jar: 340 }
  unit: tbsp

maple-syrup:
  name: maple syrup
  aliases: [pure maple syrup]
  aisle: baking
  usda: '19353'
  fdcId: 169661
  footprint: cane-sugar
  density: 1.33
  unit: tbsp

agave-syrup:
  name: agave syrup
  aliases: [agave, agave nectar]
  aisle: baking
  usda: '19912'
  fdcId: 170277
  footprint: cane-sugar
  density: 1.39
  unit: tbsp

golden-syrup:
  name: golden syrup
  aliases: [light treacle]
  aisle: baking
  links: [sugar]
  estimate: { '19335': 0.79 }
  footprint: cane-sugar
  density: 1.42
  unit: tbsp

black-treacle:
  name: black treacle
  aliases: [treacle, molasses, blackstrap molasses, unsulphured molasses]
  aisle: baking
  links: [sugar]
  usda: '19304'
  fdcId: 168820
  footprint: cane-sugar
  density: 1.42
  unit: tbsp

corn-syrup:
  name: corn syrup
  aliases: [light corn syrup]
  aisle: baking
  links: [corn]
  usda: '19350'
  fdcId: 168837
  footprint: cane-sugar
  density: 1.44
  unit: tbsp

dark-corn-syrup:
  name: dark corn syrup
  aisle: baking
  links: [corn-syrup]
  usda: '19349'
  fdcId: 168836
  footprint: cane-sugar
  density: 1.39
  unit: tbsp

glucose-syrup:
  name: glucose syrup
  aliases: [liquid glucose]
  aisle: baking
  links: [corn, sulphites]
  estimate: { '19350': 1 }
  footprint: cane-sugar
  density: 1.44
  unit: tbsp

date-syrup:
  name: date syrup
  aliases: [date molasses, silan]
  aisle: baking
  links: [date]
  estimate: { '09421': 1 }
  footprint: cane-sugar
  density: 1.38
  unit: tbsp

rice-syrup:
  name: rice syrup
  aliases: [brown rice syrup, rice malt syrup]
  aisle: baking
  links: [rice, barley, malt]
  estimate: { '19350': 1 }
  footprint: cane-sugar
  density: 1.4
  unit: tbsp

malt-extract:
  name: malt extract
  aliases: [barley malt syrup, malt syrup]
  aisle: baking
  links: [barley, malt]
  usda: '19352'
  fdcId: 169660
  footprint: cane-sugar
  density: 1.4
  unit: tbsp

malt:
  name: malt
  aisle: baking
  links: [barley]
  family: true

sugar-syrup:
  name: sugar syrup
  aliases: [simple syrup, gomme syrup]
  aisle: baking
  links: [sugar]
  estimate: { '19335': 0.5 }
  footprint: cane-sugar
  density: 1.23
  unit: tbsp

vanilla-syrup:
  name: vanilla syrup
  aisle: baking
  links: [sugar, vanilla]
  estimate: { '19335': 0.62, '02050': 0.01 }
  footprint: cane-sugar
  density: 1.3
  unit: tbsp

orgeat:
  name: orgeat
  aliases: [orgeat syrup, almond syrup]
  aisle: baking
  links: [sugar, almond]
  estimate: { '19335': 0.62, '02050': 0.01 }
  footprint: cane-sugar
  density: 1.3
  unit: tbsp

pancake-syrup:
  name: pancake syrup
  aliases: [table syrup]
  aisle: baking
  links: [corn, sugar]
  usda: '19129'
  fdcId: 169578
  footprint: cane-sugar
  density: 1.33
  unit: tbsp

stevia:
  name: stevia
  aliases: [stevia powder, stevia sweetener]
  aisle: baking
  usda: '19918'
  fdcId: 170679
  footprint: cane-sugar
  density: 0.6
  weights: { sachet: 1 }
  unit: tsp

granulated-sweetener:
  name: granulated sweetener
  aliases: [sweetener, erythritol, monk fruit sweetener, sugar substitute, allulose, artificial sweetener, sucralose, sucralose sweetener]
  aisle: baking
  estimate: { '19918': 1 }
  footprint: cane-sugar
  density: 0.8
  weights: { sachet: 1 }
  unit: tsp

jam:
  name: jam
  aliases: [fruit preserves, fruit jam, conserve, blackberry jam, blueberry jam, peach preserves]
  aisle: tins
  links: [sugar]
  usda: '19297'
  fdcId: 169641
  footprint: berries-and-grapes
  density: 1.35
  weights: { jar: 340 }
  unit: tbsp

strawberry-jam:
  name: strawberry jam
  aliases: [strawberry preserves, strawberry jelly]
  aisle: tins
  links: [jam, strawberry]
  usda: '19297'
  fdcId: 169641
  footprint: berries-and-grapes
  density: 1.35
  weights: { jar: 340 }
  unit: tbsp

raspberry-jam:
  name: raspberry jam
  aliases: [raspberry preserves]
  aisle: tins
  links: [jam, raspberry]
  usda: '19297'
  fdcId: 169641
  footprint: berries-and-grapes
  density: 1.35
  weights: { jar: 340 }
  unit: tbsp

apricot-jam:
  name: apricot jam
  aliases: [apricot preserves]
  aisle: tins
  links: [jam, apricot]
  usda: '19719'
  fdcId: 170645
  footprint: berries-and-grapes
  density: 1.35
  weights: { jar: 340 }
  unit: tbsp

cherry-jam:
  name: cherry jam
  aliases: [black cherry jam, cherry preserves]
  aisle: tins
  links: [jam, cherry]
  usda: '19297'
  fdcId: 169641
  footprint: berries-and-grapes
  density: 1.35
  weights: { jar: 340 }
  unit: tbsp

fig-jam:
  name: fig jam
  aliases: [fig preserves]
  aisle: tins
  links: [jam, fig]
  usda: '19297'
  fdcId: 169641
  footprint: berries-and-grapes
  density: 1.35
  weights: { jar: 340 }
  unit: tbsp

lingonberry-jam:
  name: lingonberry jam
  aliases: [lingonberry preserves, lingonberry sauce]
  aisle: tins
  links: [jam, lingonberry]
  estimate: { '19297': 0.75 }
  footprint: berries-and-grapes
  density: 1.3
  weights: { jar: 340 }
  unit: tbsp

redcurrant-jelly:
  name: redcurrant jelly
  aliases: [red currant jelly]
  aisle: tins
  links: [jam, redcurrant]
  usda: '19300'
  fdcId: 169642
  footprint: berries-and-grapes
  density: 1.4
  weights: { jar: 340 }
  unit: tbsp

marmalade:
  name: marmalade
  aliases: [orange marmalade]
  aisle: tins
  links: [sugar, orange]
  usda: '19303'
  fdcId: 168819
  footprint: citrus
  density: 1.35
  weights: { jar: 340 }
  unit: tbsp

lemon-curd:
  name: lemon curd
  aliases: [lime curd]
  aisle: tins
  links: [sugar, lemon, egg, butter]
  animal: [product]
  estimate: { '19335': 0.5, '01123': 0.18, '01145': 0.1, '09152': 0.2 }
  footprint: beet-sugar
  density: 1.25
  weights: { jar: 320 }
  unit: tbsp

quince-paste:
  name: quince paste
  aliases: [membrillo]
  aisle: tins
  links: [sugar, quince]
  estimate: { '19297': 1 }
  footprint: other-fruit
  density: 1.35
  unit: g

chocolate:
  name: chocolate and cocoa
  aliases: [chocolate, cocoa, cacao]
  aisle: baking
  family: true

dark-chocolate:
  name: dark chocolate
  aliases: [plain chocolate, bittersweet chocolate, cooking chocolate]
  aisle: baking
  links: [chocolate, soy, milk, sugar]
  animal: [product]
  usda: '19904'
  fdcId: 170273
  footprint: dark-chocolate
  density: 0.6
  weights: { bar: 100, piece: 10 }
  unit: g

vegan-dark-chocolate:
  name: dairy-free dark chocolate
  aliases: [vegan dark chocolate, vegan chocolate, dairy-free chocolate, vegan chocolate chips, dairy-free chocolate chips]
  aisle: baking
  links: [chocolate, soy, sugar]
  usda: '19904'
  fdcId: 170273
  footprint: dark-chocolate
  density: 0.65
  weights: { bar: 100, piece: 10 }
  unit: g

semisweet-chocolate:
  name: semisweet chocolate
  aliases: [semi-sweet chocolate, semisweet baking chocolate]
  aisle: baking
  links: [dark-chocolate]
  animal: [product]
  usda: '19080'
  fdcId: 167976
  footprint: dark-chocolate
  density: 0.71
  weights: { bar: 113 }
  unit: g

chocolate-chips:
  name: chocolate chips
  aliases: [dark chocolate chips, semisweet chocolate chips, semi-sweet chocolate chips, chocolate chunks]
  aisle: baking
  links: [dark-chocolate]
  animal: [product]
  usda: '19080'
  fdcId: 167976
  footprint: dark-chocolate
  density: 0.71
  weights: { handful: 30, bag: 340, package: 340 }
  unit: g

milk-chocolate:
  name: milk chocolate
  aliases: [milk chocolate chips, milk chocolate buttons, Hershey's Kisses, Cadbury Flake]
  aisle: baking
  links: [chocolate, milk, soy, sugar]
  animal: [product]
  usda: '19120'
  fdcId: 167587
  footprint: dark-chocolate
  density: 0.71
  weights: { bar: 100 }
  unit: g

filled-chocolate-bar:
  name: filled chocolate bar
  aliases: [Mars bar, Maltesers, Twix, KitKat, Crunchie, Creme Egg, Rolos, Milky Way]
  aisle: baking
  links: [milk-chocolate, barley, wheat, egg, malt]
  animal: [product]
  estimate: { '19135': 1 }
  footprint: dark-chocolate
  density: 0.71
  unit: g

nut-chocolates:
  name: nut chocolates
  aliases: [Ferrero Rocher, Kinder Bueno, Toblerone, Daim, Heath bar]
  aisle: baking
  links: [milk-chocolate, hazelnut, almond, wheat, egg]
  animal: [product]
  estimate: { '19120': 0.75, '12120': 0.25 }
  footprint: dark-chocolate
  density: 0.71

peanut-chocolate-bar:
  name: peanut chocolate sweets
  aliases: [Snickers, Reese's Pieces, peanut butter cup, Butterfinger, peanut M&M's]
  aisle: baking
  links: [milk-chocolate, peanut, egg]
  animal: [product]
  estimate: { '19120': 0.6, '16087': 0.25, '19335': 0.15 }
  footprint: dark-chocolate
  density: 0.71

white-chocolate:
  name: white chocolate
  aliases: [white chocolate chips]
  aisle: baking
  links: [chocolate, milk, soy, sugar]
  animal: [product]
  usda: '19087'
  fdcId: 167571
  footprint: dark-chocolate
  density: 0.72
  weights: { bar: 100 }
  unit: g

unsweetened-chocolate:
  name: unsweetened chocolate
  aliases: [baking chocolate, cocoa mass]
  aisle: baking
  links: [chocolate]
  usda: '19078'
  fdcId: 167568
  footprint: dark-chocolate
  density: 0.56
  weights: { bar: 113 }
  unit: g

cocoa-powder:
  name: cocoa powder
  aliases: [unsweetened cocoa powder, cacao powder, unsweetened cocoa, raw cacao powder]
  aisle: baking
  links: [chocolate]
  usda: '19165'
  fdcId: 169593
  footprint: dark-chocolate
  plant: cacao
  density: 0.36
  unit: tbsp

dutch-process-cocoa-powder:
  name: Dutch-process cocoa powder
  aliases: [Dutch-processed cocoa powder, dark cocoa powder, black cocoa powder, Dutch-process cocoa]
  aisle: baking
  links: [cocoa-powder]
  usda: '19166'
  fdcId: 169594
  footprint: dark-chocolate
  plant: cacao
  density: 0.36
  unit: tbsp

cacao-nibs:
  name: cacao nibs
  aliases: [cocoa nibs]
  aisle: baking
  links: [chocolate]
  estimate: { '19078': 1 }
  footprint: dark-chocolate
  plant: cacao
  density: 0.55
  unit: tbsp

chocolate-hazelnut-spread:
  name: chocolate hazelnut spread
  aliases: [Nutella, chocolate spread]
  aisle: baking
  links: [chocolate, hazelnut, milk, soy, sugar]
  animal: [product]
  usda: '19125'
  fdcId: 168000
  footprint: palm-oil
  density: 1.25
  weights: { jar: 350 }
  unit: tbsp

praline:
  name: praline
  aliases: [praline paste]
  aisle: baking
  links: [hazelnut, almond, pecan, sugar, milk]
  animal: [product]
  estimate: { '19125': 1 }
  footprint: palm-oil
  density: 1.25
  weights: { jar: 350 }
  unit: tbsp

gianduja:
  name: gianduja
  aliases: [gianduia]
  aisle: baking
  links: [praline, hazelnut, milk-chocolate]
  animal: [product]
  estimate: { '19120': 0.7, '12120': 0.3 }
  footprint: dark-chocolate
  density: 1.25

chocolate-sauce:
  name: chocolate sauce
  aliases: [chocolate syrup, hot fudge sauce]
  aisle: baking
  links: [chocolate, milk, sugar, soy]
  animal: [product]
  usda: '19348'
  fdcId: 168835
  footprint: cane-sugar
  density: 1.28
  unit: tbsp

ganache:
  name: chocolate ganache
  aliases: [ganache]
  aisle: baking
  links: [dark-chocolate, double-cream]
  animal: [product]
  estimate: { '19904': 0.5, '01053': 0.41, '01003': 0.09 }
  footprint: dark-chocolate
  density: 1.28

caramel-sauce:
  name: caramel sauce
  aliases: [toffee sauce, butterscotch sauce, salted caramel sauce]
  aisle: baking
  links: [sugar, milk]
  animal: [product]
  usda: '19364'
  fdcId: 168841
  footprint: cane-sugar
  density: 1.37
  unit: tbsp

caramels:
  name: caramels
  aliases: [soft caramels]
  aisle: baking
  links: [sugar, milk, soy]
  animal: [product]
  usda: '19074'
  fdcId: 167974
  footprint: cane-sugar
  density: 0.8
  weights: { each: 10 }
  unit: g

toffee:
  name: toffee
  aliases: [toffee bits, toffee pieces]
  aisle: baking
  links: [sugar, butter, soy, almond]
  animal: [product]
  usda: '19383'
  fdcId: 169671
  footprint: cane-sugar
  density: 0.68
  weights: { each: 12 }
  unit: g

fudge:
  name: fudge
  aisle: baking
  links: [sugar, butter, soy]
  animal: [product]
  usda: '19103'
  fdcId: 167579
  footprint: cane-sugar
  density: 0.7
  weights: { piece: 16 }
  unit: g

marshmallows:
  name: marshmallows
  aliases: [mini marshmallows]
  aisle: baking
  links: [sugar, gelatine]
  animal: [meat]
  usda: '19116'
  fdcId: 167995
  footprint: cane-sugar
  density: 0.21
  weights: { each: 7, bag: 280 }
  unit: g

gummy-sweets:
  name: gummy sweets
  aliases: [gummy bears, gummies, Haribo, jelly babies, wine gums, jelly beans, candy corn]
  aisle: baking
  links: [sugar, gelatine]
  animal: [meat]
  estimate: { '19106': 1 }
  footprint: cane-sugar
  density: 0.21
  unit: g

vegan-marshmallows:
  name: vegan marshmallows
  aliases: [vegetarian marshmallows]
  aisle: baking
  links: [sugar, soy]
  estimate: { '19116': 1 }
  footprint: cane-sugar
  density: 0.21
  weights: { each: 7, bag: 280 }
  unit: g

marshmallow-fluff:
  name: marshmallow fluff
  aliases: [marshmallow creme]
  aisle: baking
  links: [sugar, egg, corn]
  animal: [product]
  estimate: { '19116': 1 }
  footprint: cane-sugar
  density: 0.4
  weights: { jar: 213 }
  unit: g

sprinkles:
  name: sprinkles
  aliases: [hundreds and thousands, sugar strands, nonpareils, chocolate sprinkles, candy sprinkles]
  aisle: baking
  links: [sugar, wheat, soy]
  animal: [meat]
  estimate: { '19335': 0.8, '20027': 0.14, '04055': 0.05 }
  footprint: cane-sugar
  density: 0.8
  unit: g

halva:
  name: halva
  aliases: [halvah, halawa]
  aisle: baking
  links: [tahini, sugar, tree-nuts, egg, pistachio]
  animal: [product]
  usda: '19117'
  fdcId: 167996
  footprint: cane-sugar
  density: 0.9
  unit: g

nougat:
  name: nougat
  aliases: [turrón]
  aisle: baking
  links: [almond, pistachio, hazelnut, peanut, egg, honey, sugar]
  animal: [product]
  estimate: { '19117': 1 }
  footprint: cane-sugar
  density: 0.9
  unit: g

baklava:
  name: baklava
  aisle: baking
  links: [filo-pastry, butter, honey, pistachio, walnut, sugar]
  animal: [product]
  estimate: { '18338': 0.3, '12155': 0.25, '19296': 0.25, '01001': 0.15 }
  footprint: wheat-and-rye
  density: 0.9

liquorice:
  name: liquorice
  aliases: [licorice]
  aisle: baking
  links: [black-treacle, wheat, aniseed, gelatine]
  animal: [meat]
  estimate: { '19304': 0.4, '20481': 0.3, '19335': 0.25 }
  footprint: cane-sugar
  density: 0.9

turkish-delight:
  name: Turkish delight
  aliases: [lokum]
  aisle: baking
  links: [sugar, cornflour, rose-water, gelatine, pistachio]
  animal: [meat]
  estimate: { '19335': 0.75, '20027': 0.12 }
  footprint: beet-sugar
  density: 0.9

crystallised-ginger:
  name: crystallised ginger
  aliases: [candied ginger, crystallized ginger, stem ginger, stem ginger in syrup]
  aisle: baking
  links: [ginger, sugar, sulphites]
  estimate: { '19335': 0.78, '11216': 0.2 }
  footprint: cane-sugar
  density: 0.65
  weights: { piece: 15, ball: 18, each: 15 }
  unit: g

royal-icing:
  name: royal icing
  aisle: baking
  links: [sugar, egg]
  animal: [product]
  estimate: { '19336': 0.85, '01124': 0.15 }
  footprint: cane-sugar
  density: 1.1
  unit: g

fondant-icing:
  name: fondant icing
  aliases: [fondant, sugarpaste, ready-to-roll icing]
  aisle: baking
  links: [sugar]
  usda: '19099'
  fdcId: 167986
  footprint: cane-sugar
  density: 1.3
  unit: g

vanilla-frosting:
  name: vanilla frosting
  aliases: [frosting, buttercream, buttercream icing]
  aisle: baking
  links: [sugar, butter, soy, vanilla]
  animal: [product]
  usda: '19230'
  fdcId: 169620
  footprint: cane-sugar
  density: 1.05
  weights: { tub: 450 }
  unit: g
