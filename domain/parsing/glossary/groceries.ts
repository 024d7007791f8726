import type { TermsByIds } from './types';

/** Sweets, biscuits, cereals, nuts, drinks and additives. */
export const GROCERY_TERMS: TermsByIds = {
  'animal-additives': `
    beeswax, confectioners glaze, cysteine, e901, e904, e913, e920, lanolin,
    shellac
  `,
  barley: `
    barleycup, brewers yeast, caro coffee, cenovis, coco pops, cocoa krispies,
    diastatic, frosted flakes, frosties, maris otter, orzo coffee, promite,
    rice bubbles, ricicles, spent grain, wort
  `,
  'barley milk': 'bournvita',
  'barley peanut honey': 'crunchy nut',
  beer: `
    barleywine, bock, bud light, budweiser, cerveza, coors, corona, doppelbock,
    dubbel, dunkel, gose, gueuze, hefeweizen, heineken, helles, hoegaarden,
    kolsch, kriek, lambic, leffe, marzen, modelo, newcastle brown, peroni, pils,
    radler, saison, shandy, stella artois, tecate, trappist, tripel, weissbier,
    weizen, witbier
  `,
  bread: 'mother starter',
  'butter egg': `
    candied almonds, candied nuts, candied walnuts, glazed walnuts, spiced nuts,
    spiced pecans
  `,
  'cheese bacon soured-cream': 'loaded potato',
  'cooking-spray wheat': 'baking spray',
  'cream-liqueur': `
    amarula, brandy alexander, carolans, crema di limoncello, dooleys,
    godiva liqueur, mozart liqueur, mudslide, rumchata, sheridans, tequila rose,
    white russian
  `,
  'egg alcohol': `
    bombardino, eierlikor, pisco sour, tom and jerry, vov, warninks,
    whisky sour, zabov
  `,
  'gummy-sweets': `
    allsorts, altoids, cola bottles, dolly mixture, fruit pastilles,
    fruit snacks, gummi, hi chew, jelly snakes, maoam, midget gems, percy pig,
    starburst, trolli
  `,
  honey: `
    barenjager, benedictine, drambuie, honeygar, hydromel, krupnik, mead,
    medovukha, miel, oxymel, propolis, yuja cha
  `,
  insects: 'alchermes, alkermes, carminic acid, e120, natural red 4',
  lupin: 'altramuces, chochos, lopino, tarwi, termis, tremocos, turmus',
  'marshmallow-fluff': 'marshmallow cream',
  mayonnaise: `
    chicken salad, egg salad, macaroni salad, pasta salad, sandwich filler,
    seafood salad, tuna salad
  `,
  meat: 'bone char, bone meal, bone phosphate, e542, lipase, pepsin',
  milk: `
    butterscotch, candied yams, creamed leeks, creamed mushrooms,
    creamed onions, creamed spinach, creamer, dessert topping, dip mix,
    dressing mix, ermine icing, glazed carrots, iced coffee, irish coffee,
    loaded fries, microwave popcorn, movie popcorn, pudding mix, thai tea,
    twice baked, vietnamese coffee, whipped potatoes, white coffee
  `,
  'milk soy nuts': 'protein bar',
  'milk sugar': 'butter mints, krowki, penuche, scottish tablet, werthers',
  'milk-chocolate': `
    aero, after eight, andes mints, baking chips, bounty, cadbury, candy bar,
    caramac, caramello, caramilk, cherry ripe, chocolate orange,
    confectioners coating, confectionery coating, couverture, curly wurly,
    dairy milk bar, fantales, flake bar, freddo, galaxy, hagelslag, hershey,
    ice magic, junior mints, lindor, lindt, magic shell, matchmakers, milk duds,
    milka, milkybar, minstrels, morsels, mounds, munchies, peppermint bark,
    pineapple lumps, raisinets, ripple bar, sixlets, sno caps, tootsie roll,
    twirl, wispa, yorkie bar
  `,
  'milk-chocolate egg barley': `
    charleston chew, double decker, musketeers, peppermint patty, revels,
    three musketeers
  `,
  'milk-chocolate peanut': `
    baby ruth, buckeye, clark bar, fifth avenue, moose tracks, mr goodbar,
    muddy buddies, oh henry, payday, picnic bar, puppy chow, reese, starbar,
    take 5, whatchamacallit, zagnut
  `,
  'milk-chocolate tree-nuts': `
    almond joy, almond roca, fruit and nut, guylian, heath bits, mendiant,
    mozartkugel, nanaimo, pralinoise, quality street, ritter sport, skor,
    toffifee, topic bar, turtles candy
  `,
  'milk-chocolate tree-nuts wheat': `
    dubai chocolate, ferrero, hanuta, knoppers, loacker, manner wafer,
    pirouline, raffaello, rocher
  `,
  'milk-chocolate wheat': `
    100 grand, blue riband, bourbon cream, breakaway, chips ahoy, choco leibniz,
    chokito, club biscuit, coffee crisp, crunch bar, famous wafers,
    fudge stripes, kinder, krackel, lion bar, mikado, milano cookie,
    millionaires shortbread, nestle crunch, pan di stelle, penguin bar,
    penguin biscuit, petit ecolier, samoas, thin mints, tiffin, tim tam,
    toffee crisp, violet crumble, whoppers
  `,
  'oat gluten': 'capn crunch, oatibix, porridge, ready brek',
  'oat gluten marshmallows': 'count chocula, krispie treats, lucky charms',
  'oat gluten nuts honey':
    'cereal bar, clif bar, energy bar, kind bar, nature valley',
  pancake: 'pancake',
  peanut: 'arachis, bamba, brittle, erdnussflips',
  'peanut wheat': `
    chex mix, do si dos, nutter butter, nutty buddy, party mix, snack mix,
    tagalongs
  `,
  'shortcrust-pastry egg':
    'pastry shell, patty shell, tart case, tart shell, tartlet, turnover',
  soy: `
    bonsoy, e322, hvp, hydrolysed vegetable protein,
    hydrolyzed vegetable protein, provamel, sojade,
    texturized vegetable protein, tofutti, vitasoy, wowbutter
  `,
  'soy wheat': `
    boca, chikn, facon, field roast, lightlife, oumph, sosmix,
    vegetarian butcher, yves
  `,
  'soy-sauce': `
    baked tofu, braised tofu, five spice tofu, flavoured tofu, marinated tempeh,
    marinated tofu, seasoned nori, seasoned tofu, stir fry paste
  `,
  'sponge-cake':
    'cake pop, flan case, lemon drizzle, petit four, sponge base, sponge mix',
  'stuffing-mix': 'stuffing',
  'sugar-coated-chocolates': 'm and m',
  sulphites: `
    amardeen, bisulfite, bisulphite, campden, e220, e221, e222, e223, e224,
    e226, e227, e228, grape must, jif lemon, lime cordial, metabisulfite,
    metabisulphite, mosto cotto, qamar al din, realemon, realime, ribena,
    verjuice, verjus
  `,
  'sweet-mincemeat': 'mincemeat',
  'tree-nuts': `
    almendra, amande, beechnut, castagne, creme de marrons, croquant, dragee,
    kite hill, krokant, larabar, mandorla, marcona, marron, marrons glaces,
    massepain, miyokos, nakd, nocciola, nougatine, nueces, nuez, nutpods,
    persipan, pinon, sacha inchi, treeline
  `,
  'tree-nuts alcohol': `
    bombay sapphire, falernum, mai tai, nocello, nocino, noyau, noyaux,
    pistachio liqueur
  `,
  'vegetable-stock': 'bouillon powder, soup, vegetable base',
  'vinaigrette mayonnaise milk': 'salad dressing',
  wheat: `
    coated peanuts, curly fries, dinkel, durum, frumenty, graham, grano,
    grunkern, japanese peanuts, manitoba, seasoned fries, sesame sticks,
    triticale, tritordeum
  `,
  'wheat barley': `
    apple jacks cereal, cheerios, cinnamon toast crunch, fiber one, froot loops,
    fruit loops, fruit n fibre, golden grahams, honey smacks, hula hoops, kashi,
    life cereal, postum, raisin bran, special k, sugar puffs, sultana bran,
    twiglets, vita weat, weet bix, wheaties
  `,
  'wheat milk': `
    animal crackers, arnotts, batter mix, belvita, bread mix, bugles, chessmen,
    cookie mix, custard cream, fig newton, galletas maria, gardettos, garibaldi,
    hobnob, ice cream cone, jammie dodger, jatz, lorna doone, mcvities,
    monster munch, muffin mix, nilla, nutri grain, roll mix, salada, scone mix,
    scotch finger, soreen, teddy grahams, tuc, wafer, waffle cone
  `,
  'wheat soy mustard': 'wasabi peas',
  'white-chocolate': 'vanilla chips, white chips',
  wine: `
    amarone, asti, banyuls, barbaresco, barbera, beaumes de venise, bellini,
    bordeaux, buckfast, bucks fizz, burgundy, byrrh, cabernet, carpano, cidre,
    cinzano, cocchi, commandaria, cremant, dubonnet, eiswein, franciacorta,
    frascati, gamay, garnacha, gavi, gewurztraminer, glogg, gluhwein, grenache,
    gruner veltliner, icewine, kir, lambrusco, lillet, manischewitz,
    martini bianco, martini rosso, mavrodaphne, mimosa, montepulciano, montilla,
    moscatel, moscato, nebbiolo, orvieto, palo cortado, passito, pedro ximenez,
    perry, pineau, pinot, pommeau, primitivo, punt e mes, recioto, retsina,
    sangria, scrumpy, sekt, semillon, sidra, spritzer, spumante, tokaji, tokay,
    valpolicella, verdejo, verdicchio, vermentino, vin blanc, vin jaune,
    vin rouge, vincotto, vinho, vino, vouvray, zinfandel
  `,
};
