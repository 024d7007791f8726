import { singularizeWord, tokenizeText } from '../text/tokenize';

/** The ingredient table's spelling of words that cooks spell in several ways. */
const CANONICAL_TOKENS = new Map(
  Object.entries({
    bbq: 'barbecue',
    broth: 'stock',
    buttered: 'butter',
    buttery: 'butter',
    canned: 'tinned',
    cheesy: 'cheese',
    chile: 'chilli',
    chili: 'chilli',
    chilly: 'chilli',
    coloring: 'colouring',
    dry: 'dried',
    eggy: 'egg',
    favorite: 'favourite',
    filet: 'fillet',
    flavor: 'flavour',
    flavored: 'flavour',
    flavoured: 'flavour',
    honeyed: 'honey',
    lite: 'light',
    mayo: 'mayonnaise',
    milky: 'milk',
    phyllo: 'filo',
    pita: 'pitta',
    soya: 'soy',
    veg: 'vegetable',
    whiskey: 'whisky',
    yoghourt: 'yoghurt',
    yogurt: 'yoghurt',
    // These brands make only vegan foods: "Violife cheddar" is vegan cheddar.
    alpro: 'vegan',
    daiya: 'vegan',
    gardein: 'vegan',
    oatly: 'vegan',
    tofurky: 'vegan',
    violife: 'vegan',
    vivera: 'vegan',
    // These make only vegetarian foods.
    mccartney: 'vegetarian',
    morningstar: 'vegetarian',
  }),
);

/** Splits `text` into folded, singular words in their canonical spelling. */
export function tokenizeFood(text: string): string[] {
  // Most names need no folding, which is slow on Hermes.
  const tokens = /^[a-z ]*$/.test(text)
    ? text.split(' ').filter(Boolean).map(singularizeWord)
    : tokenizeText(
        text
          .replace(/\bw\/o\b/gi, ' without ')
          .replace(/\bw\//gi, ' with ')
          .replace(/[&+]/g, ' and ')
          .replace(/\//g, ' or '),
      );
  return tokens.map(token => CANONICAL_TOKENS.get(token) ?? token);
}

/** Builds a set of tokens from whitespace-separated `words`. */
export function createTokenSet(words: string): ReadonlySet<string> {
  return new Set(tokenizeFood(words));
}

/** Words for size, state and preparation. None names a food by itself. */
export const DESCRIPTORS = createTokenSet(`
  small medium large big little tiny huge jumbo mini baby size sized extra thin
  thick long short fine coarse heaped heaping level generous scant packed
  fresh frozen dried dry raw ripe overripe unripe firm soft hard young tender
  cold cool warm lukewarm tepid hot boiling chilled room temperature stale
  leftover old day whole plain pure natural organic good best high quality
  homemade store bought canned tinned jarred bottled prepared regular
  boneless skinless seedless bone skin on in lean unwaxed unsalted salted
  unsweetened sweetened unbleached filtered smooth creamy crunchy crisp crusty
  mild light dark clean plump full low reduced fat sodium
  very well finely coarsely roughly thinly thickly freshly lightly firmly
  loosely tightly slightly preferably
  chopped diced minced sliced grated shredded crushed cubed halved quartered
  torn snipped julienned shaved crumbled mashed pureed ground cracked smashed
  pressed bruised peeled unpeeled seeded deseeded cored pitted stoned hulled
  shelled shucked stemmed trimmed skinned boned deveined scrubbed washed rinsed
  drained undrained soaked strained sifted squeezed juiced zested beaten whisked
  melted softened cooled warmed heated thawed defrosted cooked uncooked boiled
  steamed toasted roasted grilled fried baked blanched divided separated
  cleaned split cut a the some any more additional real nonfat lowfat neutral
  sharp mature aged spicy tap grass fed range virgin free added no semi ready favourite and or
`);

/** Words that may follow a food without making it another food. */
export const FORM_WORDS = createTokenSet(`
  leaf sprig stalk stem stick rib spear floret crown head bulb clove root pod
  frond top tip heart kernel thread strand needle aril bunch flesh meat
  piece chunk cube slice strip wedge half quarter round ring ribbon segment
  shaving shred sliver crumble curl matchstick coin flake granule crystal
  fillet filet steak portion cutlet patty rasher link sheet block ball loaf square
  bar bag packet package can tin jar bottle cup spray blend style variety
  crumb trimming only optional total each dop pdo aop
`);

export const COLOURS = createTokenSet(
  'red green yellow white black brown purple pink golden blue',
);

/** True for a word or number that describes a food without naming one. */
export function isModifier(token: string): boolean {
  return (
    DESCRIPTORS.has(token) ||
    FORM_WORDS.has(token) ||
    COLOURS.has(token) ||
    /^[\d¼-¾]/.test(token)
  );
}
