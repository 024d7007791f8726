import type { TermsByIds } from './types';

/** Thai, Vietnamese, Indonesian, Malay and Filipino foods. */
export const SOUTHEAST_ASIAN_TERMS: TermsByIds = {
  beef: `
    abon, bakso, bo kho, bo vien, bulalo, dendeng, empal, kaldereta, kikil,
    mechado, rawon, rendang
  `,
  'beef-stock fish-sauce': 'pho soup, pho stock',
  candlenuts: 'kukui',
  chicken: 'ayam, gai yang, inasal, opor, soto, tinola',
  crab: 'aligue, alimango, alimasag, gach cua, kepiting, ketam, taba ng talangka',
  egg: 'balut, foi thong, itlog, kai dao, kwek kwek, telur',
  'egg coconut-milk': 'coconut jam, kaya, sangkhaya, serikaya',
  'egg kecap-manis shrimp-paste': 'char kway teow, nasi goreng',
  'egg milk': 'bibingka, brazo de mercedes, leche flan, yema',
  'egg-noodles':
    'ba mee, bakmi, bami, hokkien mee, lomi, mee, pancit, pancit canton',
  'egg-noodles kecap-manis shrimp-paste':
    'bami goreng, mee goreng, mee rebus, mi goreng, mie goreng',
  fish: `
    bandeng, bangus, ca kho, ca loc, cakalang, cha ca, daing, danggit, dilis,
    galunggong, ikan, ikan bilis, ikan teri, keropok lekor, kinilaw, lapu lapu,
    lele, mohinga, pempek, pindang, pla duk, pla salid, pla too, tanigue,
    tenggiri, tinapa, tod mun, tongkol, tuyo
  `,
  'fish-sauce': `
    budu, jaew, jeow, mam ca, mam nem, nahm jim, nam jim, ngan bya yay,
    nuoc nam, padaek, pla ra, prahok, tai pla, thai dipping sauce,
    thai dressing, tuk trey, vietnamese dipping sauce, vietnamese dressing
  `,
  'fish-sauce dried-shrimp peanut':
    'lahpet thoke, miang kham, papaya salad, som tam, som tum',
  'fish-sauce dried-shrimp peanut egg tofu': 'pad thai, phat thai',
  'instant-noodles': 'indomie, lucky me, mama noodles',
  milk: `
    halaya, halo halo, kesong puti, pastillas, susu, teh tarik, thai iced tea,
    ube halaya, ube jam
  `,
  molluscs:
    'cumi, halaan, kerang, kuhol, pla muek, pusit, sotong, tahong, talaba',
  'oyster-sauce fish-sauce':
    'drunken noodles, pad kee mao, pad kra pao, pad krapow, rad na',
  peanut: 'dau phong, kacang tanah, peyek, rempeyek',
  'peanut-sauce':
    'bumbu kacang, kuah kacang, nuoc leo, sambal kacang, saus kacang',
  pork: `
    babi, bagnet, crispy pata, dinuguan, etag, kap moo, kasim, kun chiang,
    lechon, liempo, longganisa, moo krob, sisig, tocino
  `,
  'pork fish-sauce': `
    bun cha, cha bong, cha lua, cha que, gio lua, gio thu, laab, larb, moo ping,
    moo yor, naem, nem chua, nem nuong, sai krok, sai ua, thit kho, thit nuong
  `,
  'pork prawn wheat egg':
    'cha gio, embutido, kikiam, lumpia, nem ran, ngoh hiang, popiah, siopao',
  'pork-liver breadcrumbs': 'lechon sauce, liver spread, mang tomas',
  prawn: `
    chao tom, goong, hibe, hibi, hipon, kung haeng, okoy, sugpo, tom kho, udang,
    ukoy
  `,
  'prawn-crackers': 'banh phong tom, keropok, kropek',
  'shrimp-paste': `
    alamang, balachaung, balichao, base genep, binagoongan, bumbu bali,
    cincalok, hae ko, mam ruoc, mun goong, nasi goreng paste, petis, rempah,
    sa te, sambal badjak, sambal bajak, sambal goreng, sambal matah,
    sambal tomat, sambal tumis, sambal udang
  `,
  'shrimp-paste candlenuts':
    'bumbu, gulai, kari kapitan, lodeh, nyonya paste, rendang paste',
  'shrimp-paste fish': `
    amok, asam pedas, assam laksa, bun bo hue, bun rieu, choo chee, gaeng som,
    jungle curry, kaeng som, khao soi paste, kroeung, nam phrik, nam prik,
    nam ya, ngapi, otak otak, prik khing, prik pao, roasted chilli paste,
    thai chilli jam, tom kha, tom yam
  `,
  'shrimp-paste peanut':
    'gado gado, kare kare, karedok, ketoprak, pecel, rojak, rujak',
  soy: 'oncom, tau foo fah, tau hu ky, thua nao',
  'soy wheat':
    'tahure, tao jiao, tao jiew, taucheo, tauco, taucu, tausi, tuong den',
  'soy-sauce': `
    bistek, golden mountain sauce, kecap, ketjap, kicap, nuoc tuong,
    seasoning sauce, see ew, si io, toyomansi, xi dau
  `,
  wheat: 'bakwan, banh mi, banh quay, cakwe, hopia, patongko, tepung terigu',
  'wheat egg milk': `
    ensaymada, kue lapis, mamon, martabak, murtabak, pandesal, polvoron,
    roti canai, roti jala, roti prata, spekkoek
  `,
};
