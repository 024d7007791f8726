import type { TermsByIds } from './types';

/** Species of fish and shellfish, and their products. */
export const SEAFOOD_TERMS: TermsByIds = {
  'crab-stick': 'ocean sticks, sea legs',
  crustaceans: `
    aragosta, backfin, balmain bug, bug meat, bug tail, canocchie, carabinero,
    centolla, chitosan, dungeness, ecrevisse, gamberetti, gamberi, gamberoni,
    glucosamine, goose barnacle, gooseneck barnacle, granchio, homard, kani,
    koura, krill, marron tail, moreton bay bug, mudbug, peekytoe, percebes,
    redclaw, softshell, tomalley, tourteau, yabbie, yabby
  `,
  fish: `
    alewife, amberjack, anago, angulas, ankimo, ayu, barbel, barracuda, bass,
    beltfish, bigeye, black drum, blackfish, blowfish, blue eye, bluefin,
    bluefish, bluegill, brisling, burbot, buri, butterfish, cabillaud, capelin,
    charr, chinook, chutoro, cisco, cobia, codling, coho, conger, crappie,
    croaker, cusk, cutlassfish, dab, dace, dentex, dogfish, dorada, dory, elver,
    escolar, eulachon, flatfish, flathead, fluke, fugu, garfish, gemfish,
    goatfish, grayling, gudgeon, gulas, hairtail, hamachi, hapuka, hiramasa,
    hirame, hogfish, huss, isinglass, kahawai, kanpachi, kingfish, kingklip,
    kokanee, kokotxas, lamprey, leatherjacket, lingcod, lionfish, lubina,
    luderick, lumpfish, madai, maguro, mako, marlin, meagre, megrim, menhaden,
    merluza, milt, morue, morwong, mulloway, muskie, onaga, ono, opah,
    opakapaka, otoro, pacu, paddlefish, paiche, panfish, pangasius, parrotfish,
    pesce, pickerel, pike, pilchard, pirarucu, poisson, pompano, pouting,
    pufferfish, rascasse, red drum, red emperor, ribbonfish, river cobbler,
    roach, robalo, rouget, roughy, saba fillet, sanddab, sander, sanma, saumon,
    saury, scabbardfish, scad, scorpionfish, scup, shad, shark, sheepshead,
    shirako, sild, skipjack, snakehead, snook, sockeye, st pierre, steelhead,
    stingray, striper, sturgeon, sunfish, swai, tarakihi, tautog, tench, thon,
    threadfin, tilefish, tonno, toothfish, tope, trevalla, trevally,
    triggerfish, triglia, tripletail, unagi, vendace, wahoo, warehou, weakfish,
    wolffish, wrasse, yellowfin, yellowtail, zander
  `,
  molluscs: `
    ameijoas, belon, berberechos, bigorneau, bluepoint, bulot, calamaretti,
    capesante, caracoles, chipirones, choco frito, coquilles, coquina, encornet,
    geoduck, huitre, kumamoto, lapas, limpet, mejillones, moscardini, navajas,
    opihi, ormer, paua, periwinkle, perlemoen, pipi, polpo, polvo, poulpe,
    praire, queenies, scungilli, sepia, spoots, st jacques, steamers, telline,
    topneck, totani, tuatua, vieiras
  `,
  seafood: `
    beche de mer, jellyfish, kina, oursin, ricci di mare, sea squirt, trepang
  `,
};
