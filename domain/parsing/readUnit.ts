import { UNITS, type Unit } from '../ingredients/units';
import { singularizeWord } from '../text/tokenize';
import { readPattern, type ReadResult } from './readNumber';

/** Spellings besides a unit's id and its regular plural. */
const SPELLINGS: Partial<Record<Unit, string[]>> = {
  g: ['gram', 'gramme', 'gr', 'gm', 'gms', 'grm'],
  kg: ['kilogram', 'kilogramme', 'kilo', 'kgs'],
  oz: ['ounce', 'ozs'],
  lb: ['pound', 'lbs'],
  ml: ['millilitre', 'milliliter', 'mls', 'cc'],
  cl: ['centilitre', 'centiliter'],
  dl: ['decilitre', 'deciliter'],
  l: ['litre', 'liter', 'ltr', 'lt'],
  tsp: ['teaspoon', 'teaspoonful', 'teasp', 'tspn', 'ts', 't'],
  dessertspoon: ['dessertspoonful', 'dsp', 'dstspn'],
  tbsp: ['tablespoon', 'tablespoonful', 'tblsp', 'tbspn', 'tbs', 'tbl', 'tb'],
  cup: ['cupful', 'c'],
  'fl oz': ['floz', 'flounce', 'fluidoz', 'fluidounce'],
  pint: ['pt', 'pts'],
  quart: ['qt', 'qts'],
  gallon: ['gal'],
  can: ['tin'],
  cm: ['centimetre', 'centimeter'],
  handful: ['handfull', 'fistful'],
  package: ['packet', 'pack', 'pkg', 'pkt'],
  piece: ['pc', 'pcs'],
  sachet: ['envelope'],
  sprig: ['branch'],
  tub: ['container', 'pot'],
};

// "4 fillets salmon" is a count, like "4 salmon fillets".
const UNITS_BY_SPELLING = new Map(
  UNITS.filter(unit => unit !== 'fillet').flatMap(unit =>
    [unit, ...(SPELLINGS[unit] ?? [])].map(
      spelling => [spelling, unit] as const,
    ),
  ),
);

const UNIT_WORD =
  /^(?:fl(?:uid)?\.? ?|(?:tea|table|dessert) (?=spoon))?[a-z]{1,16}(?![a-zà-ž'’&])\.?/i;
const INCH_MARK = /^(?:["”″]|'')|^in\b\.?/i;
const FOOD_THAT_STARTS_WITH_UNIT =
  /^(?:stem ginger|rib[- ]?eye|rib (?:steak|roast|chop)|strip (?:steak|loin)|cube steak|head cheese|pound cake|bottle gourd|glass noodle|pot (?:barley|roast|pie|sticker|de |au )|t-bone|square (?:wonton|dumpling))/i;

/** Pieces that cooks write after the food: "2 garlic cloves". */
const TRAILING_UNIT =
  / (?:stalks?|spears?|sprigs?|slices?|heads?|bulbs?|loaf|loaves|rashers?|bunch(?:es)?)$|\bgarlic cloves?$|\b(?:celery|lemon ?grass|rhubarb) (?:sticks?|ribs?|stems?)$|\bgelatine? (?:leaf|leaves|sheets?)$/i;

/** Reads a unit in any common spelling, such as "Tbsp." or "fluid ounces". */
export function readUnit(text: string): ReadResult<Unit> | null {
  const inchMark = readPattern(text, INCH_MARK);
  if (inchMark) {
    return { value: 'inch', rest: inchMark.rest };
  }
  const word = readPattern(text, UNIT_WORD);
  if (!word || FOOD_THAT_STARTS_WITH_UNIT.test(text)) {
    return null;
  }
  const spelling = word.value.replace(/[. ]/g, '');
  // By convention "T" is a tablespoon and "t" is a teaspoon.
  const unit =
    spelling === 'T'
      ? 'tbsp'
      : UNITS_BY_SPELLING.get(singularizeWord(spelling.toLowerCase()));
  return unit ? { value: unit, rest: word.rest } : null;
}

/** Reads the unit in "garlic cloves" or "celery sticks or 1 leek". */
export function readTrailingUnit(name: string): ReadResult<Unit> | null {
  const [firstFood = ''] = name.split(/ (?:or|with) /i, 1);
  if (!TRAILING_UNIT.test(firstFood)) {
    return null;
  }
  const spaceIndex = firstFood.lastIndexOf(' ');
  const unit = readUnit(firstFood.slice(spaceIndex + 1));
  const rest = name.slice(0, spaceIndex) + name.slice(firstFood.length);
  return unit && { value: unit.value, rest };
}
