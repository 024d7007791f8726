import type { TermsByIds } from './types';

/** Japanese, Korean and Chinese foods. */
export const EAST_ASIAN_TERMS: TermsByIds = {
  barley: `
    boricha, misugaru, mochi mugi, mugicha, oshimugi, sikhye, tsampa, yeotgireum
  `,
  beef: `
    chadolbaegi, dashida, dasida, gomtang, gopchang, gyutan, sagol,
    seolleongtang, taco rice, wagyu
  `,
  'beef soy-sauce': 'gyudon, negimaki, nikujaga, shabu shabu, sukiyaki',
  'beef soy-sauce sesame-oil':
    'bulgogi, galbi, galbijjim, jangjorim, kalbi, tteokgalbi, yukhoe',
  'chicken soy-sauce': `
    dakgalbi, dakgangjeong, karaage, oyakodon, tatsuta age, tebasaki, tsukune,
    yakitori
  `,
  'crab soy-sauce': 'gejang',
  'crab-stick sesame-seeds mayonnaise': 'california roll, kani salad',
  'dashi miso': 'dengaku, miso soup, misoshiru',
  'dashi soy-sauce': `
    ankake, kaeshi, kanpyo maki, nabe soup, nibitashi, nimono, oden, ohitashi,
    sanbaizu, sukiyaki sauce, tentsuyu, tosa shoyu, tosazu, tsukudani,
    udon soup, warishita, yosenabe
  `,
  'dashi soy-sauce egg':
    'chawanmushi, dashimaki, datemaki, onsen tamago, tamagoyaki',
  'dashi soy-sauce tofu':
    'agedashi, agedashi tofu, hiyayakko, inarizushi, kitsune udon',
  'doubanjiang beef-dripping': 'hot pot base, hot pot soup base',
  egg: 'gyeran, gyeran jjim, jidan, kinshi tamago, pidan, tamago',
  'egg oyster-sauce': 'foo young, foo yung, fu yung',
  'egg sesame-oil soy-sauce meat': 'bibimbap, gimbap, kimbap',
  'egg soy-sauce': `
    ajitama, ajitsuke tamago, iron egg, marinated egg, mayak egg, nitamago,
    ramen egg, shoyu tamago, tea egg
  `,
  'egg-noodles': `
    chuka soba, chukamen, e fu, mee kia, mee pok, tsukemen, yee mee, yi mein,
    you mian
  `,
  'egg-noodles soy-sauce': 'chow mein, lo mein',
  fish: `
    bugeo, chirimen, denbu, dongtae, gulbi, gyosho, himono, hwangtae, iriko,
    ishiri, jako, jwipo, kanari, katsuo, myeolchi, niboshi, okaka, sababushi,
    sakura denbu, sashimi, shime saba, shiokara, shirasu, shishamo, shottsuru,
    tazukuri
  `,
  'fish crustaceans molluscs': 'eight treasure sauce, haemul, jeotgal',
  'fish dried-shrimp soy sesame-seeds':
    'chinese barbecue sauce, sa cha sauce, shacha',
  'fish soy-sauce':
    'chirashi, kabayaki, maki roll, nigiri, poke bowl, sushi, temaki, unadon',
  'fish wheat egg': `
    chikuwa, eomuk, fish ball, fish tofu, fishcake, hanpen, naruto, narutomaki,
    nerimono, odeng, satsuma age, tsumire
  `,
  'fish-roe':
    'ebiko, ikura, karasumi, masago, mentai, myeongnan, myeongnanjeot',
  'gochujang fish': 'ddukbokki, rabokki, topokki, tteokbokki',
  'japanese-curry-roux':
    'golden curry, hayashi roux, java curry, kokumaro, vermont curry',
  kimchi: 'chonggak, geotjeori, gimchi, jjigae, kkakdugi, mukeunji, oi sobagi',
  mayonnaise: 'bang bang sauce, boom boom sauce, dynamite sauce, yum yum sauce',
  milk: 'boba tea, bubble tea, calpico, calpis, yakult',
  miso: 'hatcho, mamemiso, saikyo, sumiso',
  molluscs: `
    akagai, asari, awabi, bajirak, golbaengi, hamaguri, hokkigai, ika, jeonbok,
    jjukkumi, mirugai, nakji, ojingeo, sazae, shijimi, surume, tako
  `,
  'octopus wheat egg dashi': 'takoyaki',
  'oyster-sauce': 'abalone sauce, chop suey, hao you, lo mein sauce',
  'peanut soy-sauce': 'gong bao, kaki no tane, kakipi',
  pork: 'blood tofu, bossam, butabara, jinhua, kurobuta, moksal, samgyeopsal',
  'pork breadcrumbs egg': 'donkatsu, katsudon, korokke, menchi, tonkatsu',
  'pork soy-sauce': `
    bak kwa, butadon, cha siu, char siew, char siu, chashu, dongpo,
    hong shao rou, jeyuk, jokbal, kakuni, la rou, lap yuk, lu rou, moo shu,
    mu shu, pork floss, pork sung, rousong, shogayaki, siu yuk
  `,
  'pork soy-sauce dried-shrimp':
    'cheung fun, lo bak go, lo mai gai, turnip cake, zongzi',
  prawn: 'amaebi, ebi, haam ha, har mai, saeu, saewoojeot, xia mi',
  'prawn bread sesame-seeds egg': 'prawn toast, shrimp toast',
  'prawn wheat':
    'ebi fry, ebi senbei, har gao, har gow, saewookkang, shrimp chips',
  scallop: 'conpoy, hotate, kaibashira',
  'sesame-oil': `
    gim jaban, korean seaweed, la yu, mayu, rayu, seasoned seaweed,
    seaweed snack
  `,
  'sesame-seeds':
    'goma, goma dofu, jian dui, kkaesogeum, surigoma, tangyuan, zhima jiang',
  'sesame-seeds soy-sauce': `
    asian dressing, banchan, bulgogi marinade, bulgogi sauce, chuka wakame,
    dumpling sauce, galbi sauce, ginger dressing, goma ae, goma dare,
    goma wakame, gyoza sauce, japchae, kalbi marinade, kalbi sauce, kinpira,
    kongjang, korean barbecue sauce, menma, muchim, namul, potsticker sauce,
    seaweed salad, shinachiku, wafu dressing, wakame salad, yakiniku,
    yakiniku sauce, yangnyeomjang
  `,
  soy: `
    cheonggukjang, daizu, doujiang, konggaru, kongguksu, kongnamul, kuromame,
    meju, okara, tonyu, zunda
  `,
  'soy wheat': `
    bean sauce, brown bean sauce, buldak, chogochujang, chojang, chunjang,
    douban, ground bean sauce, huangjiang, jajang, jjajang,
    korean hot pepper paste, korean red pepper paste, pixian, sweet bean sauce,
    sweet flour sauce, tianmianjiang, tteokbokki sauce
  `,
  'soy wheat sesame-seeds':
    'bibim sauce, bibimbap sauce, chee hou, chu hou, mala paste, mala sauce',
  'soy-sauce': `
    arare, fukujinzuke, general tso, gyudon sauce, hibachi sauce, jangajji,
    jin ganjang, jorim, lao chou, lo sui, manchurian, mitarashi,
    mongolian sauce, moromi, nametake, okaki, peking sauce, red braised, senbei,
    sheng chou, sichuan sauce, soy paste, szechuan sauce, tare sauce, wok sauce,
    yu xiang
  `,
  tofu: `
    atsuage, dau hu, dofu, dougan, douhua, doupi, fu zhu, furu, ganmodoki,
    koyadofu, momen, nam yu, qian zhang, soondubu, sufu, sundubu, taho, usuage,
    yakidofu, yubu
  `,
  'tofu doubanjiang pork': 'mabo dofu, mapo, mapo tofu',
  'tonkatsu-sauce': 'bull dog sauce, chuno sauce, usuta sauce',
  wheat: `
    buchim garu, chinese cruller, chinese pancake, chun bing, cong you bing,
    gow gee, hakurikiko, hua juan, karinto, kuruma fu, kyorikiko,
    mandarin pancake, manju, mantou, mianjin, nama fu, sujebi, tang mian,
    tempurako, twigim garu, yakifu, youtiao
  `,
  'wheat alcohol': 'hua diao, huangjiu, liaojiu, makgeolli, nuruk',
  'wheat egg':
    'buchimgae, castella, dorayaki, jeon, jianbing, kasutera, pajeon',
  'wheat egg dashi':
    'monjayaki, negiyaki, okonomiyaki, okonomiyaki flour, takoyaki flour',
  'wheat egg milk': `
    anpan, bolo bao, bungeoppang, dan tat, imagawayaki, melonpan, mooncake,
    taiyaki
  `,
  'wheat egg pork prawn soy-sauce':
    'dim sim, dim sum, egg roll, shaomai, shumai, siomai, siu mai, wonton',
  'wheat egg prawn': 'agedama, kakiage, tenkasu',
  'wheat milk':
    'bao, bao bun, gua bao, hotteok, pepero, pocky, shokupan, tangzhong',
  'wheat pork soy-sauce sesame-oil': `
    baozi, guotie, gyoza, jiaozi, mandu, nikuman, pot sticker, shengjian,
    xiaolongbao
  `,
  'wheat sesame-seeds': 'mahua, shaobing, yakgwa',
  'wheat soy-sauce': 'harumaki, kao fu, liangpi, spring roll',
  'wheat-noodles': `
    biang biang, dao xiao mian, guksu, hiyamugi, inaniwa, jjolmyeon, kalguksu,
    kishimen, lamian, makguksu, mee sua, mian xian, misua, naengmyeon, ramyeon,
    ramyun
  `,
  'wheat-noodles pork chinese-sesame-paste soy-sauce': 'dan dan, tantanmen',
  'wheat-noodles pork soy':
    'chapagetti, jajangmyeon, jjajangmyeon, zhajiangmian',
  'worcestershire-sauce oyster-sauce': 'otafuku, yaki udon, yakisoba',
};
