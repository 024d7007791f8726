import { createTokenSet } from './vocabulary';

/** Where a food is from. */
const ORIGIN_WORDS = `
  adirondack african alaska alaskan aleppo alpine alsatian amalfi american
  andalusian arab arabic arctic argentinian asian atlantic australian austrian
  barbados barbary basque bavarian belgian bengali bermuda bombay boston
  brazilian breton british bulgarian burgundian burgundy burmese cajun calabrian
  california californian cambodian canadian cantonese caribbean carolina catalan
  celtic ceylon chilean china chinese chinkiang coast coastal colombian cornish
  corsican country creole cretan cuban cumberland cumbrian cypriot cyprus danish
  devon domestic dorset dutch east eastern egyptian england english ethiopian
  europe european exotic farm farmhouse fe field filipino finnish florida forest
  french garden genoa genoese georgia german goan greek gujarati gulf hawaiian
  himalayan hokkaido holland hsing hunan hungarian icelandic idaho imported
  india indian indonesian iranian irish island israeli italian italiano jamaican
  japanese jerez jersey kansas kashmiri kentish kentucky kenyan kerala korean
  lake lankan latin lebanese ligurian lincolnshire local london louisiana
  madagascan madagascar maine malaysian manila marsh maui meaux mediterranean
  mex mexican mexico michigan middle modena montreal moroccan mountain native
  neapolitan new nigerian nordic norfolk normandy north northern norwegian nova
  oaxacan ocean orchard oregon oriental pacific pakistani palestinian pekin
  peking persian peruvian piedmont piedmontese polish portuguese provencal
  provence puerto punjabi rican river roman rome russian saigon santa sardinian
  scandinavian scotch scotia scottish sea seville shanghai shanxi shao shaoxing
  shetland shropshire sichuan sichuanese sicilian somerset sonoma sorrento south
  southern southwest southwestern spanish sri suffolk swedish swiss syrian
  szechuan szechwan tahitian taiwanese tennessee tex texas thai toulouse
  tropical tunisian turkish tuscan u uk umbrian usa valencia valley venetian
  vermont vienna vietnamese virginia washington welsh west western wiltshire
  wisconsin world york yorkshire yucatan zealand
`;

/** Cultivars, breeds and grades. */
const VARIETY_WORDS = `
  acacia alligator alphonso amarillo amber anejo anjou anya applewood arabica
  arame arbequina assam ataulfo autumn awase bartlett batavia beauregard beauty
  bell bella belle beluga beurre bib bibb bing bintje bird blackstrap blanco
  bliss blood blossom bosc bovine braeburn brandywine brook brut burro bush
  buttercup butterhead button cabernet calamata calf calimyrna calrose campari
  cane cara cardinal castelfranco castelluccio castelvetrano cavendish cerignola
  chantecler chantenay charlotte chioggia choice chuck citron clamshell cling
  clover comice concord conference corona cortland cow cox creamer crookneck
  cultivated curly danjou darjeeling datterini deer deglet delicata delicious
  desiree diamond dived diver durum earl edward elephant empire envy espelette
  eureka ewe eye fancy farmed female fingerling flame flower flowering fordhook
  forelle freestone freshwater fruit fuji fuyu gaeta gala garnet genovese ghost
  globe glutinous goat gold gordal grade granny grape gravenstein grey haas
  hachiya halkidiki hand hass hatch heather heirloom hen herb herbal heritage
  hickory hijiki honeycrisp horse hubbard icicle jaffa jasmati jasmine jazz
  jewel jonagold jonathan kadota kaffir kampot kennebec kent kesar key kidney
  king kipfler kumato lacinato lady lapsang lilliput line living longhorn
  macintosh macoun makrut maldon male manzanilla maple marash marble maris
  marzano mcintosh medjool mesquite meyer mineral mission montmorency moro
  mousseron muscat nantes navel navy nicola nocellara nonpareil nonpareille noor
  nyons oak oolong opal overproof ox packham palm pardina pearl peasant pekoe
  pequin piccolo picholine piper pippin piquillo pomace premium prime proof
  pullman queen rainbow rainier ratte rattlesnake razor reposado reserve rocha
  rock roma romano rooibos rooster roscoff royal ruby russet sambar san season
  sebago seckel select sheep shoepeg silver silverskin sloe smith snow souchong
  spring sprouting star straw streaky string sugarloaf summer sun sungold surf
  taggiasca tarocco teardrop tellicherry texmati thistle thompson tiger tongue
  tree treviso trompette trumpet tupelo turban turbinado turtle urfa vegetable
  victoria vidalia vine vintage walla wax wild wildflower williams winesap
  winter wood yukon zebra
`;

/** Shops, and makers whose name does not change a food. */
const BRAND_WORDS = `
  absolut aldi allinson amoy anchor appleton archer argo aroy arrowhead arthur
  asda athenos atora ayam bacardi baker barilla bart beam bee beefeater belazu
  belgioioso ben berio bertolli better betty bigelow billington biona bob borden
  bragg breakstone breeze breyers buitoni bull bulleit bumble cabot cadbury
  califia callebaut calumet campbell captain carapelli carlini carnation
  cascadian catelli cauldron cecco cento chaokoh chef chefstyle cirio ciroc
  classico claussen clearspring coles collection college contadina corner costco
  creamery crocker cuervo daisy daniel dannon dean dekuyper del delallo
  dickinson dole dolin domino dove doves dragon duncan eagle earth eden eggland
  el essentials evans everyday farmland filippo finlandia fisher fleischmann
  flora florette folgers fong foods frank galbani garofalo gay ghirardelli giant
  giorno glen goldhen gordo gosling gourmet goya grove guittard gulden hain
  harvest hatfield hebrew heinz hellmann hendrick herdez hershey hidden
  hillshire hines hood horizon hormel house hunt huy ida idahoan imagine inn
  jack jameson jennie jet jif jiffy jim jimmy joe johnsonville jose jus kadoya
  kallo karo kc kee keebler kellogg kikkoman kirkland kitchen knorr knudsen
  kraft kretschmar kretschmer kroger kum lakes land lawry lea lee libby lidl
  lindsay lindt lipton lotus louis lucerne lundberg luxardo lyle maggi mahatma
  maid maille major mann manny margherita marigold market marukan marzetti
  massey masterpiece maxwell mayer mazola mccormick mcdougalls medal merchant
  meridian mill minute mizkan monte morgan morrisons morton mott muir musselman
  mutti nabisco nakano napa napolina nasoya national naturals nature nescafe
  nestle newman nielsen ocado odysea oetker ore ortega oscar pace pam pantry
  paso patak peloponnese pepperidge perrier perrins pillsbury planters polly
  pomi pompeian prego president primal primo progresso pronto publix quaker ragu
  rancho rao rapidrise reddi redpack riceselect rich richmond right robin rol
  rose rummo safeway sainsbury sara sargento sauza schwartz sharwood signature
  silk simply skippy smirnoff smithfield smucker spectrum spice splenda stand
  starkist steamfresh stolichnaya stonemill stouffer sunsweet swanson taglio
  tanqueray tate tenderflake tesco tilda tofoo toll trader truroots truvia tyson
  uncle valrhona verdi waitrose walmart wegmans wesson wish woolworths yamasa
  yeo zatarain
`;

/** Taste, texture and processing that adds no food. */
const STATE_WORDS = `
  acting action activated active additive air alcoholic aluminium aluminum
  antibiotic aromatic artificial artisan artisanal assorted attractive authentic
  bagged bake bakery based basic bitter bittersweet bland bleached blended
  blistered blitzed blond blonde bodied boil bold boxed brewed bright brined
  brittle broiled broken browned bulk bunched bushy butcher butterflied cage
  calorie carb carbonated caught certified chargrilled charred cheap chewy
  chipped cholesterol chunked chunky churned clarified classic clear cloudy
  color colored colorful colour coloured colourful commercial common complete
  compressed concentrated condensed conventional converted cook course crisped
  crumbly crustless crystalized crystallised crystallized culinary cultured
  cured curing deboned decaf decaffeinated decent decorative decorator
  decorticated deep defatted dehydrated deli delicate deluxe dense desiccated
  dessicated destemmed diet diluted distilled drippy dyed easy eat edible
  enriched evaporated excellent fair fairtrade fashioned fast fatty feathery
  fermented fiber fibre fiery filleted finer finest fire firmer fizzy flaked
  flakey flaky flattened flavorful flavorless flavourful flavourless fleshed
  fleshy floury fluffy fortified fragrant freeze frenched freshest fridge fruity
  genuine gmo grain grained grainy granular granulated gray great griddled grown
  gutted halal headless healthy hearty heat heavy holiday home homestyle
  homogenized hormone husked hydrogenated ice iced inexpensive infused instant
  intense iodised iodized jellied juicy kettle kosher largest leafy leaved
  lengthways leveled levelled lighter liquid live loose lower made marbled
  matured mealy measured meaty mellow microwavable microwave microwaveable
  milled mixed moist moisture multi multicolored multicoloured multigrain nibbed
  nice nitrate nitrite nonalcoholic nonhydrogenated nonstick normal oily older
  opened ordinary original oven packaged pale parbaked parboiled pared pareve
  passover pastel pasteurised pasteurized pasture pastured pearled peppery
  perfect picked pickled poached podded popped pounded pourable powdered
  prebaked precooked precut preheated premade preservative preserved preshredded
  prewashed process processed puffed pulverized purchased purified quick raised
  raising rapid rare readymade reconstituted refined refrigerated refrigerator
  reheated rehydrated remaining rendered reserved restaurant riced rindless
  ripened ripest ripped rippled rise rising robust roll rolled rough rounded
  rubbed runnier runny rustic salty savory savoury scalded scaled scented scored
  scraped sealed seared seasonal selected self semisoft semisweet set shaken
  shop sieved silken silky simmered simmering simple skim skimmed skinny
  slivered slow smoke smoked smoky softer solid sour spare sparkling special
  speckled spiralised spiralized spooned spread spreadable sprouted stable
  standard starchy stemless stewed stiff still stirred stone stoneless
  storebought stringless striped stripped strong sturdy sugarless superfine
  superior supermarket sustainable sweet tall tangy tart tasting tasty textured
  thickened thicker thinned thinner tight tiniest trade traditional trans tri
  tricolor tricolour unbaked unblanched unblemished unbroken unconverted uncured
  uncut underripe undiluted undyed unfiltered unflavored unflavoured unhulled
  unopened unpacked unpasteurised unpasteurized unpitted unprocessed unrefined
  unrinsed unroasted unseasoned unshelled unshucked unsifted unskinned unsliced
  unsmoked unsprayed unsulfured unsulphured untoasted untreated untrimmed
  unwashed vacuum veined velvety violet warmish waxy weak wet wholegrain
  wholemeal wholewheat wilted zesty
`;

/** Shapes, cuts, parts and packs. */
const SHAPE_WORDS = `
  alphabet amount back basket batch belly bigger bit bite blade bottom bowl box
  branch breast brick brine broad brunoise bud bundle butt canister cap carton
  center centre chiffonade chop circle circular claw cluster cm cob colossal
  concentrate container core corkscrew count crinkle crosswise dab demi diagonal
  diameter dice disc disk dollop dot double drizzle drop dusting ear end
  envelope extract fifth finger fist flank flat floss glass glug grating grind
  grinding haunch hint husk inch individual inner jigger joint jug juice
  julienne knob knuckle ladle larger layer leg length lengthwise log loin lump
  measure medallion micro miniature mm mug narrow neck nectar nest nickel nugget
  ounce outer oval pack paper part paste pat peel pencil percent petal petit
  petite pocket pot pouch powder pulp punnet puree quantity rack rectangle
  rectangular rest ridged rind roast sachet saddle scoop seashell section seed
  serving shake shank shape shaped shell shoestring shoot shot shoulder side
  single slab sleeve slender slider slim smaller smallest smallish smidgen spine
  spiral splash spoon spoonful sprinkling squeeze squidge squirt strength syrup
  tablet tail tendril thigh third thumb tidbit touch tray triangle trifle triple
  tub tube tubular twirl twist uniform vein wafer weight wheel wide width
  wineglass wing year yield zest
`;

/** What a food is sold for: "baking apples", "sushi nori". */
const USE_WORDS = `
  baking braising broiler broiling burger burrito canning chowder cocktail
  cooking decorating dessert dinner dipping dish eating fajita finishing fry
  fryer frying grilling hamburger machine mashing melting paella pan pancake
  party pickling picnic pizza porridge pouring purpose roasting rotisserie salad
  sanding sandwich sashimi serve slicing snack soaking soup steamer stew stewing
  stir sushi table taco
`;

/** Words that describe no food. */
const FUNCTION_WORDS = `
  about again al all almost already also an another approx are around as
  assortment at attached available be been both brand but by choose combination
  combined could couple de depending desired di different dozen du eight either
  enough equal equivalent even few find first five food for four friendly from
  get have how i if included including intact into is it its just kind la last
  le least left less like lot love many may medley minus mix mixture much my n
  need needed next nine non not o of off one other our out over own pair per
  plenty plus possible pre prefer preferred quite rather recipe removed s safe
  same second selection seven several should similar six so such suitable super
  t taste ten than that their them then there these they this those three to too
  twelve twice two type ultra un under up use used using various want we what
  when where which will would x you your
`;

/** Words that may precede a food without adding anything to it. */
export const QUALIFIERS = createTokenSet(
  [
    ORIGIN_WORDS,
    VARIETY_WORDS,
    BRAND_WORDS,
    STATE_WORDS,
    SHAPE_WORDS,
    USE_WORDS,
    FUNCTION_WORDS,
  ].join(' '),
);
