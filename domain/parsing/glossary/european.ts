import type { TermsByIds } from './types';

/** European and Jewish pasta, breads, cakes, sauces and dishes. */
export const EUROPEAN_TERMS: TermsByIds = {
  'almond bread': 'ajo blanco, picada, salvitxada',
  anchovy:
    'acciughe, alici, anchoas, anchoiade, ansjovis, pissaladiere, pissalat',
  'anchovy butter':
    'bagna caoda, bagna cauda, cafe de paris, gentlemens relish, janssons',
  barley: 'bere meal, branston, gofio, kvass, orzotto, talkkuna',
  bread: `
    acorda, altamura, barm, batard, bialy, biga, biscotte, bloomer, borodinsky,
    boule, brezel, broa, brotchen, bruschetta, carasau, carta di musica,
    chapelure, dakos, ficelle, filone, fougasse, frisella, friselle, gazpacho,
    granary, hovis, kingsmill, lagana, langos, laugen, lepinja, limpa, matza,
    matzoh, miche, migas, mollica, pagnotta, pain de campagne, pan rallado,
    panade, panini, panzanella, papo seco, pappa al pomodoro, paximadi, picos,
    pinsa, pletzel, poolish, pugliese, reganas, ribollita, rusk, salmorejo,
    sandwich thins, schiacciata, semmel, skordalia, stottie, taralli, tartine,
    vollkornbrot, warburtons, wasa, zwieback
  `,
  'breadcrumbs egg butter': 'dauphine, kiev, kyiv, polonaise',
  'breadcrumbs egg parmesan': 'arancini, suppli',
  butter: `
    beurre, bubble and squeak, burro, champ, clapshot, colcannon, country crock,
    duxelles, fondant potato, hard sauce, hasselback, land o lakes,
    maitre dhotel, parmentier, pommes anna, pommes puree, rosti, rumbledethumps,
    stamppot, stoemp, utterly butterly
  `,
  celery: 'borscht, caponata, giardiniera, podravka, sedano, sottaceti',
  'celery carrot onion': `
    battuto, casserole vegetables, matignon, nage, soup vegetables, stew pack,
    stew vegetables, suppengrun, vegeta, wloszczyzna
  `,
  'celery pasta': 'minestrone, pasta e fagioli',
  'cheese beer mustard worcestershire-sauce': 'rarebit',
  'cheese-sauce wine egg': 'thermidor',
  'chicken-fat': 'gribenes, schmalz, shmaltz',
  'chicken-stock': 'brodo, caldo, fond blanc, fond de volaille, rosol',
  'chicken-stock butter':
    'allemande, blanquette, fricassee, sauce supreme, veloute, vichyssoise',
  cream: `
    alla vodka, chantilly, cranachan, creme crue, creme legere, diane sauce,
    fleurette, normande, panna, peppercorn sauce, posset, sahne, schmand,
    syllabub, vodka sauce
  `,
  'cream gelatine': 'bavarois, blancmange, panna cotta',
  'crustaceans cream wheat':
    'americaine, armoricaine, bisque, nantua, newburg, sauce cardinal',
  custard: `
    crema catalana, crema pasticcera, creme brulee, creme caramel,
    creme diplomate, creme pat, cremeux, eton mess, ile flottante, mousseline,
    parfait, pavlova, pot de creme, semifreddo, spumoni, tortoni, vacherin glace
  `,
  egg: `
    avgolemono, fios de ovos, huevo, kogel mogel, oeuf, ovos moles, revuelto,
    tocino de cielo, uova
  `,
  'egg almond': `
    brutti ma buoni, calisson, dacquoise, kransekake, panellets, ratafia,
    ricciarelli, zimtsterne
  `,
  'egg wine': 'sabayon, zabaglione, zabaione',
  fish: `
    arbroath smokie, bloater, buckling, cullen skink, esqueixada, finnan, fumet,
    haddie, hardfiskur, klippfisk, lutefisk, maatjes, matjes, mojama, neonata,
    rakfisk, sill, sledz, smokie, stoccafisso, surstromming, ventresca, vobla
  `,
  'fish egg butter': 'arnold bennett, kedgeree',
  'fish egg wheat': 'coulibiac, fiskeboller, gefilte, quenelle',
  'fish milk': 'brandada, brandade, mantecato',
  'fish mixed-seafood': `
    bouillabaisse, bourride, brodetto, cacciucco, caldeirada, cataplana,
    fritto misto, fruits de mer, frutti di mare, marinara mix, paella, suquet,
    zarzuela
  `,
  'fish-roe': `
    avgotaraho, avruga, ikra, kalles, kaviar, oscietra, osetra, ossetra,
    poutargue, sevruga, tarama
  `,
  'fresh-egg-pasta': `
    chitarra, crozets, csipetke, farfel, fazzoletti, fleckerl, garganelli,
    haluski, halusky, hilopites, kluski, knopfle, kopytka, lasagnette, lokshen,
    maltagliati, nokedli, nudeln, paglia e fieno, schnupfnudeln, schupfnudeln,
    sfoglia, stracci, tagliarini, taglierini, tagliolini, tajarin, tarhonya,
    tonnarelli
  `,
  'fresh-egg-pasta parmesan': `
    cappellacci, casunziei, crespelle, culurgiones, fagottini, girasoli, gnudi,
    malfatti, mezzelune, pansotti, passatelli, ravioles, raviolini, sacchetti,
    tortelli
  `,
  'fresh-egg-pasta parmesan meat': `
    agnolotti, anolini, cappelletti, casoncelli, pastitsio, plin, timballo,
    vincisgrassi
  `,
  'gruyere wine': 'fondue',
  'hazelnut milk-chocolate': 'baci, gianduiotti, nocciolata, nocilla',
  hollandaise: 'benedict, choron, foyot, maltaise, paloise',
  'lasagne-sheets': 'lasagna, lasagne',
  mayonnaise: `
    andalouse, ensaladilla, fritessaus, gribiche, joppiesaus, olivier salad,
    ravigote, rouille, russian salad, samurai sauce
  `,
  'mayonnaise prawn': 'skagen, skagenrora',
  'mayonnaise tuna anchovy': 'tonnato',
  meat: `
    arrosticini, ballotine, bigos, bollito, braciola, braciole, cassoulet, cawl,
    cevapcici, cevapi, cholent, choucroute garnie, cocido, cozido, fabada,
    golabki, goulash, gulyas, hachis, hotpot, involtini, kleftiko, mici,
    navarin, paupiette, piccata, pljeskavica, porkolt, pot au feu, ragout,
    rouladen, sarma, scaloppine, scaloppini, scouse, spiedini, stovies,
    tafelspitz
  `,
  'meat milk wheat': 'cottage pie, moussaka, shepherds pie',
  'meat wheat onion': 'haslet, helzel, kishka, kishke',
  'meat wine': `
    bourguignon, brasato, cacciatore, coq au vin, daube, osso buco, saltimbocca,
    sauerbraten, stifado
  `,
  milk: `
    arroz con leche, filmjolk, junket, lait, latte, milchreis, piima,
    prostokvasha, risalamande, ryazhenka, viili, vla, ymer
  `,
  mustard: `
    gravlax sauce, hovmastarsas, maille, moutarde, pommery, savora, senap, senf
  `,
  'oat gluten butter': 'flapjack',
  'parmesan basil': 'pistou',
  pasta: `
    acini di pepe, alphabetti, anelletti, anelli, anellini, angel hair,
    bavettine, bigoli, bow ties, busiate, calamarata, campanelle, candele,
    cavatelli, cellentani, chifferi, conchigliette, corzetti, creste di gallo,
    croxetti, elbows, eliche, fedelini, fideua, fileja, gigli, gnocchetti sardi,
    gomiti, lagane, lorighittas, lumache, lumaconi, maccheroni, mafalda,
    mafalde, mafaldine, malloreddus, mezze maniche, mezzi, pennoni, pici,
    pipe rigate, pizzoccheri, quadrucci, radiatore, radiatori, reginette,
    riccioli, rotelle, sagne, scialatielli, sedani, spirali, strangozzi,
    strascinati, torchio, troccoli, trottole, umbricelli, zitoni
  `,
  'reblochon lardons': 'tartiflette',
  'suet wheat': 'clootie, skirlie, spotted dick, sussex pond',
  'tree-nuts wine apple': 'charoset, haroset',
  'veal-stock wine': `
    bordelaise, chasseur, espagnole, fond brun, fond de veau, glace de viande,
    madeira sauce, perigueux, red wine sauce, sauce robert
  `,
  'wheat butter': `
    anzac, bouchee, boxty, brandy snap, bread sauce, cinnamon twist,
    crumble mix, crumble topping, damper, eccles, feuilletine, galette,
    garlic knot, garlic twist, gavottes, lefse, pain de mie, palmier,
    parsley sauce, pepparkakor, petit beurre, pierniki, soubise, streusel,
    strudel, tatin, vol au vent
  `,
  'wheat cheese':
    'calzone, cheese straw, panzerotti, pizza, pizza bread, pizzette',
  'wheat cheese ham':
    'croque madame, croque monsieur, flammkuchen, francesinha, tarte flambee',
  'wheat egg': `
    draniki, kartoffelpuffer, kichel, kneidlach, latke, mandlen, matzo ball,
    matzo brei, pavesini, placki
  `,
  'wheat egg meat': `
    bitterballen, bridie, chebureki, cordon bleu, cotoletta, croqueta,
    en croute, frikadelle, frikadeller, frikandel, keftedes, kotlet, kottbullar,
    kreplach, kroket, maultaschen, pelmeni, piroshki, pirozhki, polpette,
    polpettone, rissole, toad in the hole, tourtiere, uszka, wellington
  `,
  'wheat egg milk': `
    aebleskiver, babka, baked alaska, banitsa, bara brith, barmbrack, berliner,
    bizcocho, blintz, blintze, bomboloni, bougatsa, bundt, canederli, canele,
    cannoli, cassata, charlotte russe, chouquette, choux, clafoutis, coffeecake,
    colomba, cornetto, cozonac, crostata, far breton, fruitcake, galaktoboureko,
    gateau, genoise, gibanica, gingerbread, gougere, gugelhupf, hamantaschen,
    hot cross bun, jam roly poly, kaiserschmarrn, kanelbullar, knedliky, knish,
    knodel, knoedel, kolache, kouign amann, koulourakia, kringle, krumkake,
    kuchen, kugel, kugelhopf, kulich, lamington, langue de chat, madeleine,
    magdalena, malasada, maritozzi, mille feuille, nalesniki, oladi, paczki,
    pain au lait, pain perdu, palacsinta, pandoro, parkin, paska,
    pasteis de nata, pastel de nata, pate sablee, perogy, pierogi, pierogy,
    pikelet, pizzelle, poffertjes, pulla, rugelach, rum baba, sachertorte,
    sally lunn, savarin, sfogliatelle, shortcake, sobao, spanakopita, strata,
    stroopwafel, swiss roll, syrniki, tiramisu, tiropita, torrija, torte,
    trifle, tsoureki, tuile, vareniki, varenyky, viennoiserie, zeppole, zopf,
    zuccotto
  `,
  'wheat egg milk almond': `
    bakewell, battenberg, bienenstich, christmas cake, christmas pudding,
    dundee cake, financier, florentine biscuit, friand, galette des rois,
    joconde, kourabiedes, lebkuchen, linzer, mandel bread, mandelbrot,
    mince pie, paris brest, pithivier, sbrisolona, semla, simnel, stollen,
    tarta de santiago, vanillekipferl
  `,
  'wheat lard': `
    ensaimada, gnocco fritto, hot water crust, lardy cake, mantecado, piadina,
    tigelle
  `,
  'wheat tree-nuts honey': 'melomakarona, pampepato, panforte',
};
