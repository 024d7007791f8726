pasta:
  name: pasta
  aliases: [dried pasta, short pasta, long pasta, pasta shapes]
  aisle: grains
  links: [wheat]
  usda: '20420'
  fdcId: 168927
  footprint: wheat-and-rye
  plant: wheat
  density: 0.42
  weights: { package: 500, box: 454, handful: 40 }
  unit: g

spaghetti:
  name: spaghetti
  aliases: [spaghettini, dried spaghetti]
  aisle: grains
  links: [pasta]
  usda: '20420'
  fdcId: 168927
  footprint: wheat-and-rye
  plant: wheat
  density: 0.42
  weights: { package: 500, box: 454 }
  unit: g

linguine:
  name: linguine
  aliases: [linguini, trenette]
  aisle: grains
  links: [pasta]
  usda: '20420'
  fdcId: 168927
  footprint: wheat-and-rye
  plant: wheat
  weights: { package: 500, box: 454 }
  unit: g

bucatini:
  name: bucatini
  aliases: [perciatelli]
  aisle: grains
  links: [pasta]
  usda: '20420'
  fdcId: 168927
  footprint: wheat-and-rye
  plant: wheat
  weights: { package: 500 }
  unit: g

tagliatelle:
  name: tagliatelle
  aliases: [egg tagliatelle, spinach tagliatelle, spinach pasta, spinach spaghetti, spinach linguine]
  aisle: grains
  links: [pasta, egg]
  animal: [product]
  usda: '20409'
  fdcId: 169755
  footprint: wheat-and-rye
  plant: wheat
  weights: { package: 500 }
  unit: g

fettuccine:
  name: fettuccine
  aliases: [fettuccini, fettucine, fettucini]
  aisle: grains
  links: [pasta, egg]
  animal: [product]
  usda: '20409'
  fdcId: 169755
  footprint: wheat-and-rye
  plant: wheat
  weights: { package: 500, box: 454 }
  unit: g

pappardelle:
  name: pappardelle
  aisle: grains
  links: [pasta, egg]
  animal: [product]
  usda: '20409'
  fdcId: 169755
  footprint: wheat-and-rye
  plant: wheat
  weights: { package: 500 }
  unit: g

penne:
  name: penne
  aliases: [penne pasta, penne rigate, pennette, mostaccioli]
  aisle: grains
  links: [pasta]
  usda: '20420'
  fdcId: 168927
  footprint: wheat-and-rye
  plant: wheat
  density: 0.4
  weights: { package: 500, box: 454 }
  unit: g

rigatoni:
  name: rigatoni
  aliases: [tortiglioni, paccheri]
  aisle: grains
  links: [pasta]
  usda: '20420'
  fdcId: 168927
  footprint: wheat-and-rye
  plant: wheat
  density: 0.35
  weights: { package: 500, box: 454 }
  unit: g

ziti:
  name: ziti
  aisle: grains
  links: [pasta]
  usda: '20420'
  fdcId: 168927
  footprint: wheat-and-rye
  plant: wheat
  density: 0.4
  weights: { package: 454, box: 454 }
  unit: g

fusilli:
  name: fusilli
  aliases: [rotini, pasta spirals, pasta twists]
  aisle: grains
  links: [pasta]
  usda: '20420'
  fdcId: 168927
  footprint: wheat-and-rye
  plant: wheat
  density: 0.4
  weights: { package: 500, box: 454 }
  unit: g

farfalle:
  name: farfalle
  aliases: [bow-tie pasta, pasta bows, bow tie noodles]
  aisle: grains
  links: [pasta]
  usda: '20420'
  fdcId: 168927
  footprint: wheat-and-rye
  plant: wheat
  density: 0.34
  weights: { package: 500, box: 454 }
  unit: g

macaroni:
  name: macaroni
  aliases: [elbow macaroni, elbow pasta, cavatappi]
  aisle: grains
  links: [pasta]
  usda: '20420'
  fdcId: 168927
  footprint: wheat-and-rye
  plant: wheat
  density: 0.5
  weights: { package: 500, box: 454 }
  unit: g

conchiglie:
  name: conchiglie
  aliases: [pasta shells, shell pasta, conchiglioni, jumbo shells]
  aisle: grains
  links: [pasta]
  usda: '20420'
  fdcId: 168927
  footprint: wheat-and-rye
  plant: wheat
  density: 0.3
  weights: { package: 500 }
  unit: g

orecchiette:
  name: orecchiette
  aisle: grains
  links: [pasta]
  usda: '20420'
  fdcId: 168927
  footprint: wheat-and-rye
  plant: wheat
  density: 0.42
  weights: { package: 500 }
  unit: g

orzo:
  name: orzo
  aliases: [orzo pasta, risoni, kritharaki]
  aisle: grains
  links: [pasta]
  usda: '20420'
  fdcId: 168927
  footprint: wheat-and-rye
  plant: wheat
  density: 0.75
  weights: { package: 500 }
  unit: g

trofie:
  name: trofie
  aliases: [casarecce, gemelli, strozzapreti]
  aisle: grains
  links: [pasta]
  usda: '20420'
  fdcId: 168927
  footprint: wheat-and-rye
  plant: wheat
  density: 0.45
  weights: { package: 500 }
  unit: g

ditalini:
  name: ditalini
  aliases: [small pasta, soup pasta, ditali, pastina, stelline, tubetti, tubettini]
  aisle: grains
  links: [pasta]
  usda: '20420'
  fdcId: 168927
  footprint: wheat-and-rye
  plant: wheat
  density: 0.55
  unit: g

fregola:
  name: fregola
  aliases: [fregula]
  aisle: grains
  links: [pasta]
  usda: '20420'
  fdcId: 168927
  footprint: wheat-and-rye
  plant: wheat
  density: 0.72
  unit: g

wheat-vermicelli:
  name: wheat vermicelli
  aliases: [vermicelli, angel hair pasta, capellini, fideo, semiya]
  aisle: grains
  links: [pasta]
  usda: '20420'
  fdcId: 168927
  footprint: wheat-and-rye
  plant: wheat
  density: 0.45
  unit: g

lasagne-sheets:
  name: lasagne sheets
  aliases: [lasagna noodles, lasagna sheets, lasagne noodles, dried lasagne]
  aisle: grains
  links: [pasta, egg]
  animal: [product]
  usda: '20420'
  fdcId: 168927
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 20, sheet: 20, package: 250 }
  unit: g

egg-free-lasagne-sheets:
  name: egg-free lasagne sheets
  aliases: [vegan lasagne sheets]
  aisle: grains
  links: [pasta]
  usda: '20420'
  fdcId: 168927
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 20, sheet: 20 }
  unit: g

cannelloni:
  name: cannelloni
  aliases: [cannelloni tubes, manicotti]
  aisle: grains
  links: [pasta, egg]
  animal: [product]
  usda: '20420'
  fdcId: 168927
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 11 }
  unit: g

wholewheat-pasta:
  name: wholewheat pasta
  aliases: [whole wheat pasta, wholemeal pasta, wholegrain pasta, wholewheat penne, whole wheat penne, wholewheat fusilli]
  aisle: grains
  links: [pasta]
  usda: '20124'
  fdcId: 169738
  footprint: wheat-and-rye
  plant: wheat
  density: 0.4
  weights: { package: 500 }
  unit: g

wholewheat-spaghetti:
  name: wholewheat spaghetti
  aliases: [whole wheat spaghetti, wholemeal spaghetti]
  aisle: grains
  links: [spaghetti]
  usda: '20124'
  fdcId: 169738
  footprint: wheat-and-rye
  plant: wheat
  weights: { package: 500 }
  unit: g

cooked-pasta:
  name: cooked pasta
  aliases: [cooked spaghetti, cooked macaroni, leftover pasta]
  aisle: grains
  links: [pasta]
  usda: '20421'
  fdcId: 168928
  footprint: wheat-and-rye
  plant: wheat
  density: 0.55
  unit: g

fresh-egg-pasta:
  name: fresh egg pasta
  aliases: [fresh pasta, pasta dough, fresh tagliatelle, fresh lasagne sheets, egg pasta, fresh linguine, fresh spaghetti, fresh penne, fresh fusilli, fresh rigatoni, fresh fettuccine, fresh pappardelle, spaetzle]
  aisle: chilled
  links: [pasta, egg]
  animal: [product]
  usda: '20093'
  fdcId: 169727
  footprint: wheat-and-rye
  plant: wheat
  weights: { sheet: 40, package: 250 }
  unit: g

cheese-tortellini:
  name: cheese tortellini
  aliases: [tortellini, tortelloni]
  aisle: chilled
  links: [pasta, egg, cheese]
  animal: [meat, product]
  usda: '22901'
  fdcId: 172094
  footprint: wheat-and-rye
  plant: wheat
  density: 0.46
  weights: { package: 300 }
  unit: g

cheese-ravioli:
  name: cheese ravioli
  aliases: [ravioli]
  aisle: chilled
  links: [pasta, egg, cheese]
  animal: [meat, product]
  estimate: { '22901': 1 }
  footprint: wheat-and-rye
  plant: wheat
  density: 0.46
  weights: { package: 250 }
  unit: g

macaroni-cheese:
  name: macaroni cheese
  aliases: [mac and cheese, macaroni and cheese, mac n cheese]
  aisle: chilled
  links: [macaroni, cheese-sauce]
  animal: [product]
  estimate: { '20421': 0.55, '01164': 0.45 }
  footprint: wheat-and-rye
  density: 0.46

gnocchi:
  name: gnocchi
  aliases: [potato gnocchi]
  aisle: chilled
  links: [potato, wheat, egg, milk, sulphites]
  animal: [product]
  estimate: { '11367': 0.62, '20481': 0.3, '02047': 0.009 }
  footprint: wheat-and-rye
  plant: potato
  density: 0.6
  weights: { package: 500 }
  unit: g

vegan-gnocchi:
  name: vegan gnocchi
  aliases: [egg-free gnocchi]
  aisle: grains
  links: [potato, wheat, sulphites]
  estimate: { '11367': 0.62, '20481': 0.3, '02047': 0.009 }
  footprint: wheat-and-rye
  plant: potato
  density: 0.6
  weights: { package: 500 }
  unit: g

gluten-free-pasta:
  name: gluten-free pasta
  aliases: [gluten-free spaghetti, gluten-free penne, gluten-free fusilli, corn pasta, brown rice pasta]
  aisle: grains
  links: [corn, rice]
  estimate: { '20018': 0.65, '20061': 0.35 }
  footprint: maize
  plant: corn
  density: 0.42
  weights: { package: 500 }
  unit: g

red-lentil-pasta:
  name: red lentil pasta
  aliases: [lentil pasta, red lentil fusilli, red lentil penne]
  aisle: grains
  links: [red-lentils]
  estimate: { '16144': 1 }
  footprint: other-pulses
  plant: lentil
  density: 0.42
  weights: { package: 250 }
  unit: g

chickpea-pasta:
  name: chickpea pasta
  aliases: [chickpea fusilli]
  aisle: grains
  links: [chickpea]
  estimate: { '16157': 0.95 }
  footprint: other-pulses
  plant: chickpea
  density: 0.42
  weights: { package: 250 }
  unit: g

egg-noodles:
  name: egg noodles
  aliases: [dried egg noodles, medium egg noodles, fine egg noodles, chow mein noodles, lo mein noodles]
  aisle: grains
  links: [wheat, egg, noodles]
  animal: [product]
  usda: '20409'
  fdcId: 169755
  footprint: wheat-and-rye
  plant: wheat
  density: 0.16
  weights: { package: 250, block: 62 }
  unit: g

noodles:
  name: noodles
  aisle: grains
  family: true

fresh-egg-noodles:
  name: fresh egg noodles
  aliases: [cooked egg noodles, straight-to-wok noodles]
  aisle: chilled
  links: [egg-noodles]
  animal: [product]
  usda: '20410'
  fdcId: 168926
  footprint: wheat-and-rye
  plant: wheat
  density: 0.68
  weights: { package: 300 }
  unit: g

wheat-noodles:
  name: wheat noodles
  aliases: [dried wheat noodles, egg-free noodles, Chinese wheat noodles]
  aisle: grains
  links: [wheat, noodles]
  estimate: { '20420': 0.99, '02047': 0.005 }
  footprint: wheat-and-rye
  plant: wheat
  weights: { package: 250, block: 62 }
  unit: g

ramen-noodles:
  name: ramen noodles
  aliases: [dried ramen noodles, ramen]
  aisle: grains
  links: [wheat, noodles]
  estimate: { '20420': 0.99, '02047': 0.008 }
  footprint: wheat-and-rye
  plant: wheat
  weights: { package: 85, block: 85 }
  unit: g

instant-noodles:
  name: instant noodles
  aliases: [instant ramen, instant ramen noodles]
  aisle: grains
  links: [wheat, soy, egg, noodles]
  animal: [product]
  estimate: { '20481': 0.8, '04055': 0.17, '02047': 0.015 }
  footprint: wheat-and-rye
  plant: wheat
  weights: { package: 85, block: 85 }
  unit: g

udon-noodles:
  name: udon noodles
  aliases: [udon, fresh udon noodles, cooked udon noodles]
  aisle: grains
  links: [wheat, noodles]
  estimate: { '20481': 0.37, '02047': 0.003 }
  footprint: wheat-and-rye
  plant: wheat
  density: 0.7
  weights: { package: 200 }
  unit: g

dried-udon-noodles:
  name: dried udon noodles
  aliases: [dried udon]
  aisle: grains
  links: [udon-noodles]
  estimate: { '20481': 0.96, '02047': 0.008 }
  footprint: wheat-and-rye
  plant: wheat
  weights: { package: 250 }
  unit: g

soba-noodles:
  name: soba noodles
  aliases: [soba, buckwheat noodles]
  aisle: grains
  links: [buckwheat, wheat, noodles]
  estimate: { '20011': 0.4, '20481': 0.55, '02047': 0.015 }
  footprint: wheat-and-rye
  plant: buckwheat
  weights: { package: 250 }
  unit: g

somen-noodles:
  name: somen noodles
  aliases: [somen, somyeon]
  aisle: grains
  links: [wheat, noodles]
  usda: '20116'
  fdcId: 168908
  footprint: wheat-and-rye
  plant: wheat
  weights: { package: 250 }
  unit: g

rice-noodles:
  name: rice noodles
  aliases: [flat rice noodles, rice sticks, pad thai noodles, dried rice noodles, rice stick noodles]
  aisle: grains
  links: [rice, noodles]
  usda: '20133'
  fdcId: 169742
  footprint: rice
  plant: rice
  density: 0.38
  weights: { package: 250 }
  unit: g

rice-vermicelli:
  name: rice vermicelli
  aliases: [vermicelli rice noodles, thin rice noodles, rice vermicelli noodles, bee hoon]
  aisle: grains
  links: [rice-noodles]
  usda: '20133'
  fdcId: 169742
  footprint: rice
  plant: rice
  density: 0.38
  weights: { package: 250, block: 50 }
  unit: g

cooked-rice-noodles:
  name: cooked rice noodles
  aliases: [fresh rice noodles, ho fun]
  aisle: chilled
  links: [rice-noodles]
  usda: '20134'
  fdcId: 168914
  footprint: rice
  plant: rice
  density: 0.74
  weights: { package: 300 }
  unit: g

glass-noodles:
  name: glass noodles
  aliases: [cellophane noodles, bean thread noodles, mung bean noodles]
  aisle: grains
  links: [mung-beans, noodles]
  usda: '16082'
  fdcId: 174258
  footprint: other-pulses
  density: 0.59
  weights: { package: 100 }
  unit: g

sweet-potato-noodles:
  name: sweet potato noodles
  aliases: [dangmyeon, sweet potato glass noodles]
  aisle: grains
  links: [sweet-potato, noodles]
  estimate: { '16082': 1 }
  footprint: root-vegetables
  unit: g

korean-rice-cakes:
  name: Korean rice cakes
  aliases: [tteok, tteokbokki rice cakes]
  aisle: chilled
  links: [rice]
  estimate: { '20061': 0.62, '02047': 0.006 }
  footprint: rice
  plant: rice
  density: 0.65
  unit: g

rice-paper:
  name: rice paper wrapper
  plural: rice paper wrappers
  aliases: [rice paper, rice paper sheets, summer roll wrappers, banh trang, rice paper wrap]
  aisle: grains
  links: [rice, cassava, tapioca]
  estimate: { '20061': 0.5, '20068': 0.45, '02047': 0.01 }
  footprint: rice
  plant: rice
  weights: { each: 9, sheet: 9 }
  unit: each

wonton-wrappers:
  name: wonton wrapper
  plural: wonton wrappers
  aliases: [wonton skins, egg roll wrappers, wonton strips, egg roll skins]
  aisle: chilled
  links: [wheat, egg]
  animal: [product]
  usda: '18368'
  fdcId: 172802
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 8, sheet: 8, package: 340 }
  unit: each

dumpling-wrappers:
  name: dumpling wrapper
  plural: dumpling wrappers
  aliases: [gyoza wrappers, gyoza skins, potsticker wrappers]
  aisle: frozen
  links: [wheat]
  estimate: { '20481': 0.76, '02047': 0.008 }
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 8, sheet: 8, package: 280 }
  unit: each

spring-roll-wrappers:
  name: spring roll wrapper
  plural: spring roll wrappers
  aliases: [spring roll pastry, lumpia wrappers, spring roll skins, popiah skins]
  aisle: frozen
  links: [wheat, pastry]
  estimate: { '20481': 0.76, '04582': 0.03, '02047': 0.012 }
  footprint: wheat-and-rye
  plant: wheat
  weights: { each: 13, sheet: 13 }
  unit: each
