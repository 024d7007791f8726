import type { TermsByIds } from './types';

/** Cheeses, and other products of milk and egg. */
export const DAIRY_TERMS: TermsByIds = {
  cheese: `
    alouette, blue vinny, brunost, caboc, caerphilly, caprino, cashel blue,
    cathedral city, crowdie, double gloucester, dunlop, faisselle, geitost,
    gjetost, goat curd, juustoleipa, kase, kraft singles, lanark blue,
    leipajuusto, nodini, ovoline, perline, petit suisse, prim ost, romano,
    rondele, sage derby, schmear, shropshire blue, single gloucester, treccia,
    tvaroh, yarg
  `,
  'cheese rennet': `
    abondance, anari, anthotyro, arzua, azeitao, banon, baron bigod, beemster,
    bel paese, bellavitano, bergkase, berkswell, bitto, bleu, bleu dauvergne,
    bleu de bresse, brebis, brillat savarin, brinza, brocciu, bryndza, bucheron,
    butterkase, cabrales, cacio, caciocavallo, cacioricotta, caciotta,
    cambozola, cancoillotte, canestrato, cantal, cascaval, casera, castelmagno,
    chabichou, chaource, chaumes, coolea, coulommiers, crescenza, crottin,
    danablu, danbo, delice de bourgogne, dolcelatte, drunken goat, dry jack,
    durrus, esrom, etorki, explorateur, fiore sardo, fontal, formaggi,
    formaggio, fourme dambert, frico, fromage, garrotxa, grana, graviera,
    gubbeen, handkase, harzer, hermelin, herrgard, humboldt fog, idiazabal,
    kasseri, kefalograviera, kefalotiri, kefalotyri, laguiole, langres,
    leerdammer, leyden, limburger, lincolnshire poacher, liptauer, livarot,
    locatelli, maasdam, mahon, majorero, manouri, maroilles, maytag, mimolette,
    mizithra, mont dor, montasio, munster, myzithra, nokkelost, norvegia,
    obatzda, ogleshield, old amsterdam, oscypek, ossau iraty, petit basque,
    piave, picodon, picos de europa, pont leveque, port salut, prastost,
    primo sale, provola, queso anejo, ragusano, raschera, reggianito, reggiano,
    robiola, rocamadour, roncal, saganaki, saint agur, saint andre,
    saint felicien, saint marcellin, saint nectaire, saint paulin, sainte maure,
    salers, samso, san simon, sao jorge, sardo, sbrinz, scamorza,
    selles sur cher, serra da estrela, sirene, squacquerone, st agur,
    st marcellin, st nectaire, stichelton, stinking bishop, stracchino,
    stracciatella, telemea, tete de moine, tetilla, tilsit, tilsiter, toma,
    tomino, tomme, torta del casar, trentingrana, tunworth, ubriaco, urda,
    valdeon, valencay, vasterbotten, vasterbottensost, zamorano
  `,
  egg: 'e1105, lysozyme, ovalbumin',
  milk: `
    actimel, activia, affogato, angel delight, beestings, butterfat,
    cafe au lait, cappuccino, carnation, caseinate, chobani, clabber,
    coffee mate, colostrum, cortado, creamsicle, danone, dream topping,
    dream whip, fage, fairlife, frappe, frappuccino, froyo, fudgsicle,
    haagen dazs, instant whip, klondike bar, koumiss, kumis, lactaid,
    lactalbumin, lactoferrin, lactoglobulin, macchiato, marvel powder, milkfat,
    milkshake, mocha, nesquik, nido, oikos, petits filous, protein shake,
    reddi wip, sherbet, soft serve, sundae, viennetta, yoplait
  `,
};
