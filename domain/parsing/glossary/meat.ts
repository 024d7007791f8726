import type { TermsByIds } from './types';

/** Cured meats, cuts, offal, game and insects. */
export const MEAT_TERMS: TermsByIds = {
  beef: `
    angus, beefburger, bistecca, blade roast, boeuf, bottom round, carpaccio,
    cheeseburger, chuck, cote de boeuf, coulotte, deckle, delmonico,
    eye of round, featherblade, flanken, flat iron, forerib, hamburger, hanger,
    jacobs ladder, kobe, london broil, manzo, onglet, ox, porterhouse,
    pot roast, prime rib, rump, shin, silverside, standing rib, tagliata,
    teres major, tomahawk, tri tip
  `,
  bison: 'buffalo meat, buffalo steak, ground buffalo',
  chicken: `
    broiler fryer, buffalo wings, capon, cockerel, coquelet, drumette,
    drummette, hen, poularde, poulet, pullet, rooster meat, spatchcock, wingette
  `,
  duck: 'anatra, canard, gressingham, muscovy',
  game: `
    antelope, beaver, bushmeat, caribou, chevreuil, cinghiale, coniglio, deer,
    dove, grasscutter, impala, kudu, lapin, leveret, moose, muntjac, opossum,
    possum, ptarmigan, raccoon, reindeer, roebuck, sanglier, springbok,
    squirrel, teal, widgeon, wigeon
  `,
  gelatine: 'e441, gelee, kholodets, knox',
  'goat-meat':
    'chevon, curried goat, curry goat, goat leg, goat shoulder, kid goat',
  insects: `
    ants, beondegi, chapulines, chicatanas, cicada, cricket, escamoles,
    grasshopper, gusano, mealworm, mopane, sal de gusano, silkworm, witchetty
  `,
  lamb: `
    abbacchio, agneau, agnello, barnsley chop, best end, chump, cordero,
    fenalar, hangikjot, pinnekjott, scrag
  `,
  meat: `
    alligator, alpaca, back ribs, backstrap, breakfast patty, camel, chop,
    crocodile, crown roast, cuy, escalope, frog, gator, guinea pig, horse,
    horsemeat, iguana, llama, loin, mixed grill, muktuk, neck bone, paillard,
    pan juices, rattlesnake, rib roast, shank, soup bone, tenderloin, whale, yak
  `,
  'meat wheat': 'burger',
  offal: `
    brain, callos, caul, caul fat, cockscomb, crepine, fegato, flaki, gesiers,
    hog casing, intestine, kidney, lampredotto, lung, maw, mollejas,
    natural casing, pajata, rognons, sausage casing, spleen, tendon, testicle,
    tongue, trippa
  `,
  pork: `
    andouillette, bath chap, bayonne, bellota, berkshire chop, bierschinken,
    bierwurst, bockwurst, boczek, botifarra, butifarra, cabanossi, cacciatorini,
    cerdo, cervelas, cervelat, chistorra, chitlins, ciauscolo, ciccioli,
    cochinillo, cotechino, crepinette, crubeen, csabai, culaccia, culatello,
    cumberland ring, currywurst, debreziner, devils on horseback, diot, eisbein,
    falukorv, felino, figatellu, fleischwurst, fromage de tete, fuet, gabagool,
    golonka, gyulai, haxe, hock, hog roast, iberico, jagdwurst, jambon,
    jambonneau, jowl, kabana, kabanos, kabanosy, kasseler, kassler, klobasa,
    knackwurst, knockwurst, kolbasz, krakowska, kransky, kulen, lacon,
    landjaeger, landjager, leberkase, leitao, lonza, lonzino, loukaniko,
    lountza, luganega, maiale, mangalitsa, medisterpolse, mett, mettwurst,
    montbeliard, morteau, nurnberger, paleta iberica, pata negra, petit sale,
    pig, piglet, pluma, poitrine, polony, porc, porchetta, porketta, presa,
    presunto, prinskorv, rillettes, rillons, rookworst, rosette de lyon,
    rostbratwurst, salchichon, salo, salpicao, salsiccia, san daniele, saveloy,
    schinken, schweinshaxe, secreto, slanina, spianata, suckling, sulze,
    szalonna, teewurst, thuringer, torreznos, toucinho, txistorra, ventreche,
    ventricina, weisswurst, wurst, zampone
  `,
  'pork beef': `
    antipasto, baloney, banger, brat, cold cuts, deli meat, lunchmeat, peperami,
    snag, treet
  `,
  'pork wheat': `
    alheira, blutwurst, boudin, drisheen, farinheira, forcemeat, hogs pudding,
    kaszanka, lorne, sanguinaccio, soondae
  `,
  'pork-liver milk': `
    boudin blanc, braunschweiger, leberwurst, leverpostej, liverwurst, pasztet,
    terrine
  `,
  poultry: 'breast, butterball, emu, fowl, pintade, thigh, turducken, volaille',
  veal: 'calf, calves, ris de veau, ternera, veau, vitello',
};
