meat:
  name: meat
  aisle: meat-and-fish
  animal: [meat]
  family: true

red-meat:
  name: red meat
  aisle: meat-and-fish
  links: [meat]
  animal: [meat]
  family: true

poultry:
  name: poultry
  aisle: meat-and-fish
  links: [meat]
  animal: [meat]
  family: true

chicken:
  name: chicken
  aliases: [whole chicken, chicken pieces, chicken parts]
  aisle: meat-and-fish
  links: [meat, poultry]
  animal: [meat]
  usda: '05006'
  fdcId: 171447
  footprint: poultry
  density: 0.6
  weights: { each: 1100, piece: 130 }
  unit: g

chicken-breast:
  name: chicken breast
  plural: chicken breasts
  aliases: [boneless skinless chicken breast, chicken breast fillet, chicken fillet, chicken cutlet, chicken tenderloin]
  aisle: meat-and-fish
  links: [chicken]
  animal: [meat]
  usda: '05062'
  fdcId: 171077
  footprint: poultry
  density: 0.6
  weights: { each: 170, fillet: 170 }
  unit: g

chicken-thigh:
  name: boneless chicken thigh
  plural: boneless chicken thighs
  aliases: [chicken thigh, boneless skinless chicken thigh, chicken thigh fillet]
  aisle: meat-and-fish
  links: [chicken]
  animal: [meat]
  usda: '05096'
  fdcId: 173627
  footprint: poultry
  density: 0.6
  weights: { each: 95, fillet: 95 }
  unit: g

bone-in-chicken-thigh:
  name: bone-in chicken thigh
  plural: bone-in chicken thighs
  aliases: [skin-on chicken thigh]
  aisle: meat-and-fish
  links: [chicken, chicken-thigh]
  animal: [meat]
  usda: '05091'
  fdcId: 172385
  footprint: poultry
  density: 0.6
  weights: { each: 130 }
  unit: g

chicken-drumstick:
  name: chicken drumstick
  plural: chicken drumsticks
  aisle: meat-and-fish
  links: [chicken]
  animal: [meat]
  usda: '05066'
  fdcId: 172373
  footprint: poultry
  density: 0.6
  weights: { each: 90 }
  unit: g

chicken-leg:
  name: chicken leg
  plural: chicken legs
  aliases: [chicken leg quarter]
  aisle: meat-and-fish
  links: [chicken]
  animal: [meat]
  usda: '05075'
  fdcId: 172378
  footprint: poultry
  density: 0.6
  weights: { each: 230 }
  unit: g

chicken-wing:
  name: chicken wing
  plural: chicken wings
  aisle: meat-and-fish
  links: [chicken]
  animal: [meat]
  usda: '05100'
  fdcId: 172390
  footprint: poultry
  density: 0.6
  weights: { each: 55 }
  unit: g

chicken-carcass:
  name: chicken carcass
  aliases: [chicken bones, chicken backs]
  aisle: meat-and-fish
  links: [chicken]
  animal: [meat]
  estimate: { '06194': 1 }
  footprint: poultry
  density: 0.6
  weights: { each: 400 }
  unit: g

chicken-liver:
  name: chicken livers
  aisle: meat-and-fish
  links: [chicken, offal]
  animal: [meat]
  usda: '05027'
  fdcId: 171060
  footprint: poultry
  density: 0.95
  weights: { each: 44 }
  unit: g

giblets:
  name: giblets
  aliases: [chicken giblets, gizzards, chicken gizzards, chicken hearts]
  aisle: meat-and-fish
  links: [chicken, offal]
  animal: [meat]
  usda: '05020'
  fdcId: 171057
  footprint: poultry
  density: 0.95
  weights: { each: 44 }
  unit: g

chicken-mince:
  name: chicken mince
  aliases: [ground chicken, minced chicken]
  aisle: meat-and-fish
  links: [chicken]
  animal: [meat]
  usda: '05332'
  fdcId: 171116
  footprint: poultry
  density: 0.95
  unit: g

cooked-chicken:
  name: cooked chicken
  aliases: [leftover chicken, roast chicken, rotisserie chicken, shredded chicken, cooked chicken breast]
  aisle: meat-and-fish
  links: [chicken]
  animal: [meat]
  usda: '05013'
  fdcId: 171054
  footprint: poultry
  density: 0.59
  weights: { handful: 40 }
  unit: g

turkey:
  name: turkey
  aliases: [whole turkey, turkey meat]
  aisle: meat-and-fish
  links: [meat, poultry]
  animal: [meat]
  usda: '05165'
  fdcId: 171081
  footprint: poultry
  density: 0.6
  weights: { each: 4000 }
  unit: g

turkey-breast:
  name: turkey breast
  aliases: [turkey breast steak, turkey cutlet]
  aisle: meat-and-fish
  links: [turkey]
  animal: [meat]
  usda: '05219'
  fdcId: 171098
  footprint: poultry
  weights: { fillet: 125 }
  unit: g

turkey-mince:
  name: turkey mince
  aliases: [ground turkey, minced turkey]
  aisle: meat-and-fish
  links: [turkey]
  animal: [meat]
  usda: '05305'
  fdcId: 171505
  footprint: poultry
  density: 0.95
  unit: g

sliced-turkey:
  name: sliced turkey
  aliases: [deli turkey, smoked turkey]
  aisle: meat-and-fish
  links: [turkey]
  animal: [meat]
  usda: '07081'
  fdcId: 172941
  footprint: poultry
  weights: { slice: 16 }
  unit: g

turkey-bacon:
  name: turkey bacon
  aliases: [turkey rashers]
  aisle: meat-and-fish
  links: [turkey]
  animal: [meat]
  usda: '07254'
  fdcId: 174592
  footprint: poultry
  weights: { slice: 16, rasher: 16 }
  unit: g

duck:
  name: duck
  aliases: [whole duck, mallard, duckling]
  aisle: meat-and-fish
  links: [meat, poultry]
  animal: [meat]
  usda: '05139'
  fdcId: 172408
  footprint: poultry
  weights: { each: 1270 }
  unit: g

duck-breast:
  name: duck breast
  plural: duck breasts
  aliases: [mallard breast, magret, magret de canard]
  aisle: meat-and-fish
  links: [duck]
  animal: [meat]
  estimate: { '05144': 1 }
  footprint: poultry
  weights: { each: 180 }
  unit: g

duck-leg:
  name: duck leg
  plural: duck legs
  aisle: meat-and-fish
  links: [duck]
  animal: [meat]
  estimate: { '05144': 1 }
  footprint: poultry
  weights: { each: 160 }
  unit: g

goose:
  name: goose
  aisle: meat-and-fish
  links: [meat, poultry]
  animal: [meat]
  usda: '05146'
  fdcId: 174470
  footprint: poultry
  weights: { each: 2600 }
  unit: g

quail:
  name: quail
  aliases: [whole quail]
  aisle: meat-and-fish
  links: [meat, poultry]
  animal: [meat]
  usda: '05157'
  fdcId: 172418
  footprint: poultry
  weights: { each: 109 }
  unit: g

pheasant:
  name: pheasant
  aisle: meat-and-fish
  links: [meat, poultry]
  animal: [meat]
  usda: '05153'
  fdcId: 174472
  footprint: poultry
  weights: { each: 700 }
  unit: g

pigeon-breast:
  name: pigeon breast
  plural: pigeon breasts
  aliases: [wood pigeon, squab]
  aisle: meat-and-fish
  links: [meat, poultry, pigeon]
  animal: [meat]
  usda: '05161'
  fdcId: 171079
  footprint: poultry
  weights: { each: 45 }
  unit: g

rabbit:
  name: rabbit
  aisle: meat-and-fish
  links: [meat]
  animal: [meat]
  usda: '17177'
  fdcId: 172521
  footprint: poultry
  weights: { each: 900 }
  unit: g

venison:
  name: venison
  aliases: [venison steak, deer meat]
  aisle: meat-and-fish
  links: [meat, red-meat]
  animal: [meat]
  usda: '17164'
  fdcId: 173855
  footprint: lamb
  unit: g

game:
  name: game meat
  aliases: [game, mixed game, hare, ostrich, ostrich steak, kangaroo, woodcock, snipe]
  aisle: meat-and-fish
  links: [red-meat, poultry]
  animal: [meat]
  estimate: { '17164': 1 }
  footprint: lamb
  unit: g

goat-meat:
  name: goat meat
  aisle: meat-and-fish
  links: [meat, red-meat]
  animal: [meat]
  usda: '17168'
  fdcId: 175303
  footprint: lamb
  unit: g

beef:
  name: beef
  aliases: [stewing beef, braising steak, stewing steak, beef chuck, chuck steak, chuck roast, beef stew meat, lean beef, stew meat]
  aisle: meat-and-fish
  links: [meat, red-meat]
  animal: [meat]
  usda: '23093'
  fdcId: 171206
  footprint: beef
  density: 0.9
  unit: g

beef-mince:
  name: beef mince
  aliases: [ground beef, minced beef, ground chuck, hamburger meat]
  aisle: meat-and-fish
  links: [beef]
  animal: [meat]
  usda: '23572'
  fdcId: 174036
  footprint: beef
  density: 0.95
  weights: { package: 500 }
  unit: g

lean-beef-mince:
  name: lean beef mince
  aliases: [lean ground beef, lean minced beef, 5% beef mince, ground round, ground sirloin]
  aisle: meat-and-fish
  links: [beef, beef-mince]
  animal: [meat]
  usda: '23557'
  fdcId: 171790
  footprint: beef
  density: 0.95
  weights: { package: 500 }
  unit: g

sirloin-steak:
  name: sirloin steak
  aliases: [steak, beef steak, rump steak, sirloin, top sirloin, striploin, New York strip]
  aisle: meat-and-fish
  links: [beef]
  animal: [meat]
  usda: '13929'
  fdcId: 168726
  footprint: beef
  weights: { each: 225 }
  unit: g

rib-eye-steak:
  name: rib-eye steak
  plural: rib-eye steaks
  aliases: [ribeye, ribeye steak, rib eye, entrecôte, Scotch fillet, Delmonico steak]
  aisle: meat-and-fish
  links: [beef]
  animal: [meat]
  usda: '23201'
  fdcId: 172156
  footprint: beef
  weights: { each: 250 }
  unit: g

beef-fillet:
  name: beef fillet
  aliases: [fillet steak, beef tenderloin, filet mignon, fillet of beef, chateaubriand, tournedos]
  aisle: meat-and-fish
  links: [beef]
  animal: [meat]
  usda: '13917'
  fdcId: 169542
  footprint: beef
  unit: g

flank-steak:
  name: flank steak
  aliases: [bavette, bavette steak]
  aisle: meat-and-fish
  links: [beef]
  animal: [meat]
  usda: '13065'
  fdcId: 169433
  footprint: beef
  weights: { each: 680 }
  unit: g

skirt-steak:
  name: skirt steak
  aisle: meat-and-fish
  links: [beef]
  animal: [meat]
  usda: '23217'
  fdcId: 172158
  footprint: beef
  weights: { each: 450 }
  unit: g

beef-topside:
  name: beef topside
  aliases: [topside, round steak, top round, top round roast]
  aisle: meat-and-fish
  links: [beef]
  animal: [meat]
  usda: '13891'
  fdcId: 169529
  footprint: beef
  unit: g

beef-brisket:
  name: beef brisket
  aliases: [brisket]
  aisle: meat-and-fish
  links: [beef]
  animal: [meat]
  usda: '13803'
  fdcId: 168664
  footprint: beef
  unit: g

beef-short-rib:
  name: beef short rib
  plural: beef short ribs
  aliases: [short rib]
  aisle: meat-and-fish
  links: [beef]
  animal: [meat]
  usda: '13147'
  fdcId: 169439
  footprint: beef
  weights: { each: 170 }
  unit: g

ox-cheek:
  name: ox cheek
  plural: ox cheeks
  aliases: [beef cheek]
  aisle: meat-and-fish
  links: [beef]
  animal: [meat]
  estimate: { '23093': 1 }
  footprint: beef
  weights: { each: 400 }
  unit: g

oxtail:
  name: oxtail
  aliases: [beef oxtail]
  aisle: meat-and-fish
  links: [beef]
  animal: [meat]
  estimate: { '13803': 1 }
  footprint: beef
  unit: g

corned-beef:
  name: corned beef
  aliases: [salt beef]
  aisle: tins
  links: [beef]
  animal: [meat]
  usda: '13348'
  fdcId: 170602
  footprint: beef
  weights: { can: 340, slice: 21 }
  unit: g

pastrami:
  name: pastrami
  aisle: meat-and-fish
  links: [beef, mustard, garlic]
  animal: [meat]
  usda: '07925'
  fdcId: 172959
  footprint: beef
  weights: { slice: 14 }
  unit: g

beef-jerky:
  name: beef jerky
  aliases: [jerky, biltong]
  aisle: other
  links: [beef, soy-sauce]
  animal: [meat]
  usda: '19002'
  fdcId: 167536
  footprint: beef
  unit: g

bresaola:
  name: bresaola
  aliases: [cecina, dried beef]
  aisle: meat-and-fish
  links: [beef]
  animal: [meat]
  usda: '13350'
  fdcId: 170604
  footprint: beef
  weights: { slice: 14 }
  unit: g

tripe:
  name: tripe
  aisle: meat-and-fish
  links: [beef, offal]
  animal: [meat]
  usda: '13341'
  fdcId: 170599
  footprint: beef
  unit: g

beef-liver:
  name: beef liver
  aliases: [ox liver]
  aisle: meat-and-fish
  links: [beef, offal]
  animal: [meat]
  usda: '13325'
  fdcId: 169451
  footprint: beef
  unit: g

offal:
  name: offal
  aliases: [liver, calves' liver, lamb's liver, sweetbreads, ox tongue, beef tongue, ox heart, ox kidney, chitterlings, Rocky Mountain oysters]
  aisle: meat-and-fish
  links: [beef, lamb, pork]
  animal: [meat]
  estimate: { '13325': 1 }
  footprint: beef
  unit: g

veal:
  name: veal
  aliases: [veal cutlet, veal escalope]
  aisle: meat-and-fish
  links: [beef]
  animal: [meat]
  usda: '17094'
  fdcId: 175268
  footprint: dairy-beef
  weights: { each: 120 }
  unit: g

veal-mince:
  name: veal mince
  aliases: [ground veal, minced veal]
  aisle: meat-and-fish
  links: [beef, veal]
  animal: [meat]
  usda: '17142'
  fdcId: 175290
  footprint: dairy-beef
  density: 0.95
  unit: g

lamb:
  name: lamb
  aliases: [diced lamb, lean lamb, stewing lamb, hogget, mutton]
  aisle: meat-and-fish
  links: [meat, red-meat]
  animal: [meat]
  usda: '17059'
  fdcId: 172508
  footprint: lamb
  density: 0.9
  unit: g

lamb-mince:
  name: lamb mince
  aliases: [ground lamb, minced lamb, hogget mince]
  aisle: meat-and-fish
  links: [lamb]
  animal: [meat]
  usda: '17224'
  fdcId: 174370
  footprint: lamb
  density: 0.95
  weights: { package: 500 }
  unit: g

lamb-shoulder:
  name: lamb shoulder
  aliases: [shoulder of lamb]
  aisle: meat-and-fish
  links: [lamb]
  animal: [meat]
  usda: '17035'
  fdcId: 172496
  footprint: lamb
  weights: { each: 1500 }
  unit: g

lamb-leg:
  name: leg of lamb
  aliases: [lamb leg, gigot]
  aisle: meat-and-fish
  links: [lamb]
  animal: [meat]
  usda: '17011'
  fdcId: 174311
  footprint: lamb
  weights: { each: 1700 }
  unit: g

lamb-chop:
  name: lamb chop
  plural: lamb chops
  aliases: [lamb cutlet, lamb loin chop]
  aisle: meat-and-fish
  links: [lamb]
  animal: [meat]
  usda: '17023'
  fdcId: 174319
  footprint: lamb
  weights: { each: 85 }
  unit: g

lamb-shank:
  name: lamb shank
  plural: lamb shanks
  aisle: meat-and-fish
  links: [lamb]
  animal: [meat]
  usda: '17007'
  fdcId: 172481
  footprint: lamb
  weights: { each: 280 }
  unit: g

lamb-neck-fillet:
  name: lamb neck fillet
  plural: lamb neck fillets
  aliases: [lamb neck, lamb fillet]
  aisle: meat-and-fish
  links: [lamb]
  animal: [meat]
  estimate: { '17035': 1 }
  footprint: lamb
  weights: { each: 250 }
  unit: g

rack-of-lamb:
  name: rack of lamb
  aliases: [lamb rack]
  aisle: meat-and-fish
  links: [lamb]
  animal: [meat]
  usda: '17029'
  fdcId: 174321
  footprint: lamb
  weights: { each: 450 }
  unit: g

pork:
  name: pork
  aliases: [diced pork]
  aisle: meat-and-fish
  links: [meat, red-meat]
  animal: [meat]
  usda: '10003'
  fdcId: 167810
  footprint: pork
  density: 0.9
  unit: g

pork-mince:
  name: pork mince
  aliases: [ground pork, minced pork]
  aisle: meat-and-fish
  links: [pork]
  animal: [meat]
  usda: '10219'
  fdcId: 167902
  footprint: pork
  density: 0.95
  weights: { package: 500 }
  unit: g

pork-fillet:
  name: pork fillet
  aliases: [pork tenderloin]
  aisle: meat-and-fish
  links: [pork]
  animal: [meat]
  usda: '10218'
  fdcId: 168312
  footprint: pork
  weights: { each: 450 }
  unit: g

pork-loin:
  name: pork loin
  aliases: [pork loin roast]
  aisle: meat-and-fish
  links: [pork]
  animal: [meat]
  usda: '10020'
  fdcId: 167818
  footprint: pork
  unit: g

pork-chop:
  name: pork chop
  plural: pork chops
  aliases: [pork loin chop, pork steak, pork rib chop]
  aisle: meat-and-fish
  links: [pork]
  animal: [meat]
  usda: '10062'
  fdcId: 167839
  footprint: pork
  weights: { each: 170 }
  unit: g

pork-shoulder:
  name: pork shoulder
  aliases: [pork butt, Boston butt, boneless pork shoulder, pork shoulder roast, picnic shoulder]
  aisle: meat-and-fish
  links: [pork]
  animal: [meat]
  usda: '10070'
  fdcId: 167843
  footprint: pork
  unit: g

pork-belly:
  name: pork belly
  aliases: [belly pork]
  aisle: meat-and-fish
  links: [pork]
  animal: [meat]
  usda: '10005'
  fdcId: 167812
  footprint: pork
  weights: { slice: 90 }
  unit: g

pork-ribs:
  name: pork ribs
  aliases: [spare ribs, spareribs, baby back ribs]
  aisle: meat-and-fish
  links: [pork]
  animal: [meat]
  usda: '10088'
  fdcId: 167853
  footprint: pork
  unit: g

pork-liver:
  name: pork liver
  aliases: [pig's liver]
  aisle: meat-and-fish
  links: [pork, offal]
  animal: [meat]
  usda: '10110'
  fdcId: 167862
  footprint: pork
  unit: g

bacon:
  name: bacon
  aliases: [streaky bacon, smoked bacon, smoked streaky bacon, slab bacon, bacon bits, rashers]
  aisle: meat-and-fish
  links: [pork]
  animal: [meat]
  usda: '10123'
  fdcId: 168277
  footprint: pork
  density: 0.6
  weights: { rasher: 22, slice: 28, strip: 28, each: 25 }
  unit: g

back-bacon:
  name: back bacon
  aliases: [Canadian bacon]
  aisle: meat-and-fish
  links: [pork, bacon]
  animal: [meat]
  estimate: { '10130': 0.7, '10123': 0.3 }
  footprint: pork
  weights: { rasher: 32, slice: 32 }
  unit: g

lardons:
  name: lardons
  aliases: [bacon lardons, smoked bacon lardons]
  aisle: meat-and-fish
  links: [pork, bacon]
  animal: [meat]
  usda: '10123'
  fdcId: 168277
  footprint: pork
  density: 0.6
  weights: { package: 200 }
  unit: g

pancetta:
  name: pancetta
  aisle: meat-and-fish
  links: [pork, bacon]
  animal: [meat]
  estimate: { '10123': 1 }
  footprint: pork
  density: 0.6
  weights: { slice: 10, rasher: 10 }
  unit: g

guanciale:
  name: guanciale
  aisle: meat-and-fish
  links: [pork]
  animal: [meat]
  estimate: { '10105': 0.96, '02047': 0.04 }
  footprint: pork
  density: 0.6
  unit: g

fatback:
  name: pork back fat
  aliases: [fatback, lardo, salt pork]
  aisle: meat-and-fish
  links: [pork]
  animal: [meat]
  usda: '10004'
  fdcId: 167811
  footprint: pork
  density: 0.6
  unit: g

ham:
  name: ham
  aliases: [cooked ham, boiled ham, sliced ham, deli ham, smoked ham]
  aisle: meat-and-fish
  links: [pork]
  animal: [meat]
  usda: '07029'
  fdcId: 173864
  footprint: pork
  density: 0.57
  weights: { slice: 28 }
  unit: g

brawn:
  name: brawn
  aliases: [head cheese]
  aisle: meat-and-fish
  links: [pork, gelatine]
  animal: [meat]
  usda: '07034'
  fdcId: 171630
  footprint: pork
  density: 0.57
  weights: { slice: 28 }
  unit: g

luncheon-meat:
  name: luncheon meat
  aliases: [Spam]
  aisle: tins
  links: [pork, chicken]
  animal: [meat]
  usda: '07908'
  fdcId: 172951
  footprint: pork
  density: 0.57
  weights: { can: 340, slice: 28 }
  unit: g

prosciutto:
  name: prosciutto
  aliases: [Parma ham, prosciutto crudo, prosciutto di Parma, speck, prosciutto di San Daniele, San Daniele ham]
  aisle: meat-and-fish
  links: [pork, ham]
  animal: [meat]
  estimate: { '10141': 0.88, '10004': 0.1 }
  footprint: pork
  weights: { slice: 14 }
  unit: g

coppa:
  name: coppa
  aliases: [capicola, capocollo, lomo, charcuterie, cured meat, capicollo]
  aisle: meat-and-fish
  links: [pork]
  animal: [meat]
  estimate: { '10141': 0.88, '10004': 0.1 }
  footprint: pork
  weights: { slice: 14 }
  unit: g

serrano-ham:
  name: Serrano ham
  aliases: [jamón, jamón serrano]
  aisle: meat-and-fish
  links: [pork, ham]
  animal: [meat]
  estimate: { '10141': 0.92, '10004': 0.06 }
  footprint: pork
  weights: { slice: 14 }
  unit: g

gammon:
  name: gammon
  aliases: [gammon steak, ham steak]
  aisle: meat-and-fish
  links: [pork, ham]
  animal: [meat]
  usda: '10142'
  fdcId: 168283
  footprint: pork
  weights: { each: 200 }
  unit: g

ham-hock:
  name: ham hock
  plural: ham hocks
  aliases: [smoked ham hock]
  aisle: meat-and-fish
  links: [pork, ham]
  animal: [meat]
  estimate: { '10150': 1 }
  footprint: pork
  weights: { each: 400 }
  unit: g

pig-trotter:
  name: pig's trotter
  plural: pig's trotters
  aliases: [trotters, pig's feet]
  aisle: meat-and-fish
  links: [pork]
  animal: [meat]
  usda: '10102'
  fdcId: 167859
  footprint: pork
  weights: { each: 350 }
  unit: g

sausage:
  name: pork sausage
  plural: pork sausages
  aliases: [breakfast sausage, sausagemeat, sausage meat, chipolata, pigs in blankets]
  aisle: meat-and-fish
  links: [pork, wheat, sulphites, sausages]
  animal: [meat]
  usda: '07063'
  fdcId: 172934
  footprint: pork
  density: 0.95
  weights: { each: 57 }
  unit: g

sausages:
  name: sausages of any meat
  aliases: [sausage]
  aisle: meat-and-fish
  links: [meat]
  animal: [meat]
  family: true

scotch-egg:
  name: Scotch egg
  plural: Scotch eggs
  aisle: chilled
  links: [sausage, egg, breadcrumbs]
  animal: [meat]
  estimate: { '07063': 0.5, '01123': 0.4, '20481': 0.1 }
  footprint: pork
  density: 0.95
  weights: { each: 113 }
  unit: g

merguez:
  name: merguez
  aliases: [merguez sausage]
  aisle: meat-and-fish
  links: [lamb, beef, chilli, garlic, sulphites, ground-cumin, sausages]
  animal: [meat]
  estimate: { '17224': 0.98, '02047': 0.015 }
  footprint: lamb
  density: 0.95
  weights: { each: 57 }
  unit: g

italian-sausage:
  name: Italian sausage
  plural: Italian sausages
  aliases: [hot Italian sausage, sweet Italian sausage]
  aisle: meat-and-fish
  links: [pork, garlic, sulphites, fennel-seeds, sausages]
  animal: [meat]
  usda: '07036'
  fdcId: 171631
  footprint: pork
  density: 0.95
  weights: { each: 100 }
  unit: g

smoked-sausage:
  name: smoked sausage
  aliases: [kielbasa, Polish sausage, andouille, andouille sausage]
  aisle: meat-and-fish
  links: [pork, beef, garlic, mustard, sausages]
  animal: [meat]
  usda: '07970'
  fdcId: 173879
  footprint: pork
  density: 0.6
  weights: { each: 370 }
  unit: g

frankfurter:
  name: frankfurter
  plural: frankfurters
  aliases: [hot dog, wiener, franks, beef franks]
  aisle: meat-and-fish
  links: [pork, beef, chicken, mustard, celery, milk, sausages]
  animal: [meat, product]
  usda: '07962'
  fdcId: 173875
  footprint: pork
  weights: { each: 48 }
  unit: g

chorizo:
  name: chorizo
  aliases: [chorizo sausage, cooking chorizo, Spanish chorizo, chourico]
  aisle: meat-and-fish
  links: [pork, garlic, chilli, milk, paprika, sausages]
  animal: [meat, product]
  usda: '07019'
  fdcId: 173859
  footprint: pork
  density: 0.6
  weights: { each: 60, slice: 5 }
  unit: g

chinese-sausage:
  name: Chinese sausage
  plural: Chinese sausages
  aliases: [lap cheong, lap chong, lop chong, lap cheung, lap xuong]
  aisle: meat-and-fish
  links: [pork, soy-sauce, alcohol, sausages]
  animal: [meat]
  estimate: { '07019': 1 }
  footprint: pork
  density: 0.6
  weights: { each: 40 }
  unit: g

salami:
  name: salami
  aliases: [soppressata, saucisson, finocchiona, salame]
  aisle: meat-and-fish
  links: [pork, beef, garlic, milk, sausages]
  animal: [meat, product]
  usda: '07072'
  fdcId: 174582
  footprint: pork
  weights: { slice: 9 }
  unit: g

pepperoni:
  name: pepperoni
  aisle: meat-and-fish
  links: [pork, beef, garlic, chilli, mustard, paprika, sausages]
  animal: [meat]
  usda: '07057'
  fdcId: 174575
  footprint: pork
  density: 0.58
  weights: { slice: 2 }
  unit: g

mortadella:
  name: mortadella
  aliases: [bologna]
  aisle: meat-and-fish
  links: [pork, beef, garlic, tree-nuts, pistachio, sausages]
  animal: [meat]
  usda: '07050'
  fdcId: 174573
  footprint: pork
  weights: { slice: 15 }
  unit: g

nduja:
  name: nduja
  aliases: [sobrasada]
  aisle: meat-and-fish
  links: [pork, chilli, sausages]
  animal: [meat]
  estimate: { '10005': 0.8, '02028': 0.15, '02047': 0.03 }
  footprint: pork
  density: 1
  unit: g

black-pudding:
  name: black pudding
  aliases: [blood sausage, morcilla]
  aisle: meat-and-fish
  links: [pork, oat, barley, wheat, onion, sausages]
  animal: [meat]
  usda: '07005'
  fdcId: 171618
  footprint: pork
  weights: { slice: 25 }
  unit: g

white-pudding:
  name: white pudding
  aisle: meat-and-fish
  links: [pork, beef, oat, barley, wheat, onion, sausages]
  animal: [meat]
  estimate: { '07005': 1 }
  footprint: pork
  weights: { slice: 25 }
  unit: g

haggis:
  name: haggis
  aisle: meat-and-fish
  links: [lamb, beef, pork, oat, gluten, onion, offal]
  animal: [meat]
  estimate: { '07005': 1 }
  footprint: lamb
  weights: { each: 450 }
  unit: g

liver-pate:
  name: liver pâté
  aliases: [pâté, chicken liver pâté]
  aisle: meat-and-fish
  links: [pork, chicken, milk, egg, onion, sulphites, offal]
  animal: [meat, product]
  usda: '07053'
  fdcId: 172928
  footprint: pork
  density: 0.88
  unit: g

foie-gras:
  name: foie gras
  aisle: meat-and-fish
  links: [duck, goose, offal]
  animal: [meat]
  usda: '05282'
  fdcId: 171100
  footprint: pork
  density: 0.88
  unit: g
