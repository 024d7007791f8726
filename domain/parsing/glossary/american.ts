import type { TermsByIds } from './types';

/** North American, Latin American and Caribbean foods. */
export const AMERICAN_TERMS: TermsByIds = {
  beef: `
    alcatra, anticucho, arrachera, asado, barbacoa, bife, birria, burnt ends,
    cabeza, carne asada, carne de sol, carne seca, charque, charqui, churrasco,
    cupim, entrana, fraldinha, lengua, machaca, maminha, matambre, menudo,
    milanesa, mondongo, montreal smoked meat, picadillo, picanha, ropa vieja,
    slim jim, suadero, vacio
  `,
  bread: `
    anadama, bannock, bara, birote, boboli, bulla, buss up shut, frybread,
    hard dough, hardo, hero roll, hoagie, marraqueta, pan de agua, pan sobao,
    pao frances, sopaipilla, sopapilla, telera
  `,
  'bread sesame-seeds egg': 'cemita',
  celery: `
    beau monde, chesapeake seasoning, epis, green seasoning, holy trinity,
    kitchen bouquet, manwich, mrs dash, natures seasons, snap e tom,
    spike seasoning, veg all
  `,
  cheese: `
    catupiry, cheestrings, chihuahua, chontaleno, coalho, cuajada, kiri,
    menonita, primula, provel, queijo, requeijao, requeson, teleme
  `,
  'cheese corn': `
    cheezels, chilaquiles, enchilada, esquites, nachos, pirates booty, pupusa,
    quavers, twisties, wotsits
  `,
  'cheese egg': `
    almojabana, cachapa, chile relleno, chipa, pandebono, pao de queijo,
    sopa paraguaya
  `,
  'cheese peanut wheat': 'ocopa',
  'cheese wheat': `
    bagel bites, cheese nips, cheez it, goldfish, grilled cheese, hot pocket,
    huancaina, kraft dinner, mollete, quesadilla, sincronizada, tequeno
  `,
  chicken: 'frango, pechuga, pollo, tinga',
  'chicken-stock': 'mexican rice, pilaf, spanish rice, yellow rice',
  'chicken-stock-cube':
    'caldo de tomate, cock soup, consome, knorr suiza, rice a roni, stove top',
  'clam milk wheat celery': 'chowder',
  cream: 'creme de leite, natilla, suero',
  'dried-shrimp peanut cashew': 'acaraje, caruru, vatapa, xinxim',
  fish: `
    atun, buljol, ceviche, charales, corvina, escovitch, huachinango,
    leche de tigre, mojarra, moqueca, pescado, tiradito
  `,
  'goat-meat': 'cabrito, chivo, mannish water',
  'gravy cheese': 'poutine',
  lard: 'asiento, banha, charro beans, frijoles charros, frijoles refritos',
  'lard corn':
    'gordita, hallaca, masa preparada, prepared masa, tamale, tlacoyo',
  marshmallows: 'ambrosia salad, circus peanuts, flumps, peeps',
  'marshmallows wheat milk-chocolate':
    'mallomars, rocky road, smore, tunnocks, wagon wheel biscuit',
  mayonnaise: `
    aji verde, alabama white sauce, baconnaise, best foods, comeback sauce,
    dijonnaise, donair sauce, dukes, durkee sauce, horsey sauce, mayoketchup,
    perinaise, salsa golf, salsa rosada, sandwich spread, special sauce
  `,
  'mayonnaise cheese': 'pimento cheese',
  'mayonnaise cotija': 'mexican corn, street corn',
  meat: `
    albondiga, carne, chuleta, costilla, fiambre, flauta, pemmican, salchicha,
    sancocho, taquito
  `,
  milk: `
    atole, brigadeiro, champurrado, chongos, cocada, jocoque, leche, lechera,
    leite
  `,
  'milk egg':
    'coquito, flan, jericalla, ponche crema, pudim, quindim, rompope, suspiro',
  'milk egg wheat': `
    alfajor, beignet, blondie, bunuelo, chocotorta, churro, cobbler, concha,
    cruller, ding dong, dutch baby, eggo, hoecake, hush puppy, johnnycake,
    mallorca bread, medialuna, pan de muerto, pan dulce, parker house, quesito,
    snickerdoodle, spoonbread, texas toast, tres leches, twinkie, whoopie
  `,
  'milk tree-nuts': 'horchata',
  'mixed-seafood fish': 'cioppino, mariscos',
  'mole-sauce': 'coloradito, dona maria',
  molluscs: 'almejas, lambi, machas, ostiones, pulpo, stuffies',
  'mushroom milk wheat': 'green bean casserole, hotdish, tetrazzini',
  'mustard celery': `
    bajan pepper sauce, carolina gold sauce, chow chow, colombo powder,
    corn relish, crab boil, hamburger relish, salsa lizano, seafood boil,
    shrimp boil
  `,
  peanut: `
    amendoim, cacahuate, cacahuete, cracker jack, goober, mani, mazapan, pacoca
  `,
  'peanut sesame-seeds': 'encacahuatado, pipian, salsa macha',
  pork: `
    al pastor, baby back, bac os, boston baked beans, buche, calabresa,
    chilorio, cochinita, country style ribs, cretons, cueritos, feijoada, griot,
    hog jowl, kalua, lil smokies, linguica, longaniza, mofongo, paio, peameal,
    pernil, pozole, riblet, side meat, soup beans, souse, southern green beans,
    streak o lean, tasajo, tasso, torresmo
  `,
  prawn: 'aguachile, camarao, camaron, camarones',
  'prawn sausage celery': 'etouffee, gumbo, jambalaya',
  'soy-sauce':
    'bachans, chaufa, dales seasoning, saltado, sillao, soy vay, yoshidas',
  wheat: `
    breading, coating mix, duros, fish fry mix, funyuns, malt o meal, red vines,
    shake n bake, twizzlers, wheatena, wondra
  `,
  'wheat lard': `
    cuban bread, discos, empanada, hallulla, pan amasado, pan cubano,
    pastelillo, tapas de empanada
  `,
  'wheat meat': `
    burrito, chimichanga, corn dog, coxinha, goetta, hamburger helper,
    jamaican patty, livermush, meatloaf, pot pie, salisbury steak, saltena,
    scrapple, sloppy joe, stromboli
  `,
  'wheat milk egg': `
    donut hole, doughnut hole, fried green tomatoes, fried pickles, jellyroll
  `,
  'worcestershire-sauce': 'michelada, salsa inglesa',
};
