import type { TermsByIds } from './types';

/** Indian, Pakistani, Bangladeshi and Sri Lankan foods. */
export const SOUTH_ASIAN_TERMS: TermsByIds = {
  butter: 'makhan, makkhan, pav bhaji',
  chicken: 'kozhi, murg, murgh',
  egg: 'akuri, anda, bhurji, watalappan',
  fish: `
    bangda, bhetki, bombil, hilsa, ilish, karimeen, katla, maach, machli, meen,
    nethili, pabda, rohu, surmai, umbalakada
  `,
  'fish coconut': 'katta sambol, lunu miris, pol sambol, seeni sambol',
  ghee: `
    khichdi, khichri, kitchari, mysore pak, neyyi, pulao, tadka dal, tarka dal,
    tuppa
  `,
  lamb: `
    boti, galouti, gosht, keema, kheema, nalli, paya, qeema, raan, seekh,
    shami kebab, yakhni
  `,
  'meat wheat': 'chapli, haleem, nihari',
  milk: `
    amul, basundi, chaas, chai latte, cham cham, chenna, chhaas, chhena,
    chhurpi, doodh, kalakand, lassi, masala chai, mattha, milkmaid, peda, rabdi,
    rabri, rasgulla, sandesh
  `,
  'milk tree-nuts': `
    barfi, burfi, butter masala, falooda, gajar halwa, kaju katli, kheer, kulfi,
    laddu, ladoo, malai kofta, mughlai, navratan, pasanda, payasam, phirni,
    pongal, rasmalai, shahi, thandai
  `,
  'milk wheat': `
    baati, balushahi, bhatura, bhature, gujiya, gulab jamun, jalebi, khari,
    kulcha, malpua, nankhatai, parotta, porotta, puran poli, sheermal, taftan,
    thepla
  `,
  'milk wheat tree-nuts':
    'halwa, kesari, panjiri, sheer khurma, sheera, soan papdi, sooji halwa',
  'mustard-seeds': `
    achaar, achar, achari, aubergine pickle, avakaya, balti, bhuna, bombay aloo,
    bombay potatoes, brinjal pickle, coconut chutney, dhansak, dhokla, dopiaza,
    jalfrezi, kadugu, kasundi, khandvi, mango pickle, mohri, poriyal, rai,
    rasam, rogan josh, sambar, sambhar, sarson, shorshe, thokku, thoran,
    vadouvan, vindaloo
  `,
  peanut: 'chikki, moongphali, mungfali, puliyogare, salan, shengdana',
  pistachio: 'pista',
  prawn: 'balchao, chemmeen, chingri, jhinga, kolambi',
  semolina: 'upma',
  'sesame-seeds': `
    ellu, gajak, gingelly, goda masala, gunpowder spice, idli podi,
    kolhapuri masala, milagai podi, nallennai, rewri, tilgul
  `,
  soy: 'meal maker, nutrela',
  'soy wheat': 'schezwan sauce, soya chaap',
  'tree-nuts': 'akhrot, charoli, chilgoza, chironji',
  wheat: `
    dalia, daliya, dhalpuri, fafda, godamba, golgappa, kachori, khakhra,
    ladi pav, lapsi, luchi, mathri, namak pare, papdi, papri, pav, poori,
    puchka, puri, rumali, sevaiyan, seviyan
  `,
  'wheat meat soy-sauce': 'kottu, momo, thukpa',
  'wheat peanut': 'bhel, bhel puri, dabeli, farsan, namkeen',
  yoghurt: `
    avial, aviyal, curd rice, hung curd, kadhi, mishti doi, moru, mosaru,
    pachadi, perugu, shrikhand, sour curd, thayir, thick curd
  `,
};
