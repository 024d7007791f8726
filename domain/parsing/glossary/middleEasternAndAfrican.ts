import type { TermsByIds } from './types';

/** Middle Eastern, Turkish, Caucasian and African foods. */
export const MIDDLE_EASTERN_AND_AFRICAN_TERMS: TermsByIds = {
  almond: 'amlou',
  barley: 'belboula, besso, bsisa, talbina',
  beef: `
    abodi, bastirma, basturma, bokoto, droewors, khlea, khlii, kitfo, kpomo,
    mishkaki, mogodu, nkwobi, nyama, pastirma, ponmo, quanta, shaki, soujouk,
    sucuk, sujuk, tibs, wele
  `,
  'beef pork': 'boerewors',
  cheese: 'ayib, cokelek, jben, jibneh, lor, shanklish, wagashi',
  'cheese rennet': `
    akawi, akkawi, baladi cheese, beyaz peynir, chechil, domiati, kasar,
    kashkaval, lighvan, majdouli, mihalic, nabulsi, peynir, rumi cheese,
    sulguni, tulum, tzfatit
  `,
  'chicken yoghurt': 'joojeh, shish taouk, tawook',
  'chicken-stock-cube': 'knorr cube, royco, seasoning cube',
  cream: 'ashta, eshta, kajmak, kaymak, qishta, sarshir',
  egg: 'cilbir, eggah, kuku, maakouda, menemen, ojja, shakshouka, shakshuka',
  fish: `
    bokkoms, bonga, dagaa, feseekh, fesikh, guedj, hammour, hamsi, kapenta,
    koobi, lakerda, levrek, mahyawa, masgouf, momoni, okporoko, omena, palamut,
    panla, sayadieh, snoek, thieboudienne
  `,
  'fish dried-shrimp': 'shito, shitto',
  ghee: 'kibe butter, samna, samneh',
  lamb: `
    abgoosht, awarma, gheimeh, ghormeh, gueddid, harira, kavurma, kokorec,
    koobideh, kuyruk yagi, mansaf, mechoui, mrouzia, qawarma, shashlik, sosatie,
    tangia
  `,
  meat: 'asun, doner, gyro, kabob, kebab, kebap, makanek, shawarma, souvlaki',
  'meat egg milk bread': 'bobotie, frikkadel',
  'meat wheat': `
    arayes, hawawshi, kafta, kefta, khinkali, kibbeh, kofta, kofte, kubba,
    kubbeh, lahmacun, manti, sambusa, sfiha, shish barak
  `,
  'milk tree-nuts': `
    bastani, booza, dondurma, keskul, mahalabia, malabi, muhallebi, sahlab,
    sutlac
  `,
  'mustard-seeds': 'amba, atchar',
  peanut: `
    dakwa, domoda, kankankan, kuli kuli, maafe, mafe, nkatie, suya pepper,
    suya seasoning, suya spice, tankora, tigadegue, yaji
  `,
  'peanut beef': 'chichinga, kilishi, suya',
  'poultry wheat almond egg butter': 'bastilla, bisteeya',
  'sesame-seeds': 'beniseed, benne, ogiri, pasteli, simsim, susam',
  'sesame-seeds wheat': `
    barazek, barbari, chebakia, kaak, koulouri, manaeesh, manakish, manoushe,
    pide, sangak, simit
  `,
  soy: 'dawadawa, iru, soumbala',
  tahini: 'ardeh, moutabal, msabbaha, musabaha, mutabbal, tarator, taratour',
  'tree-nuts': 'argan, argan oil',
  walnut: 'acuka, bazhe, churchkhela, fesenjan, makdous, pkhali, satsivi',
  wheat: `
    agege, aish, ambasha, asure, baghrir, batbout, bazlama, berkoukes, bofrot,
    brick sheet, brik, canjeero, dabo, eriste, fattoush, feuille de brick, frik,
    himbasha, irmik, jareesh, kadaif, kadayif, kesra, khubz, kisir, kisra,
    koshari, laffa, lahoh, lavas, lokma, luqaimat, malsouka, markook, mhamsa,
    puff puff, reshteh, sabaayad, saj, sehriye, sfenj, shrak, taboon, taftoon,
    vetkoek, warka, warqa, yufka, zalabia
  `,
  'wheat butter': `
    feteer, ghraybeh, harcha, jachnun, kubaneh, malawach, meloui, msemen,
    tulumba
  `,
  'wheat milk celery': 'aromat',
  'wheat milk egg': `
    acma, borek, boureka, burek, chin chin, fatayer, gozleme, khachapuri,
    koeksister, malva, mandazi, melktert, pogaca, revani, sambousek, sufganiyot
  `,
  'wheat milk tree-nuts': `
    atayef, baklawa, basbousa, briouat, ghriba, kanafeh, knafeh, kunafa, kunefe,
    maamoul, mhancha, namoura, om ali, qatayef, sekerpare, sellou, umm ali
  `,
  yoghurt: `
    amasi, ayran, borani, doogh, ergo milk, haydari, jameed, kashk, lben, leben,
    maas, mala milk, mast o khiar, matsoni, mursik, qurut, raib, suzme, zabadi
  `,
  'yoghurt wheat': 'fatteh, kishk, tarhana, trahana',
};
