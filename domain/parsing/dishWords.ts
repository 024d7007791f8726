import type { Aisle } from '../ingredients/aisles';
import type { IngredientSummary } from '../ingredients/types';
import { findDietClaims } from './dietClaims';
import type { ParsedLine } from './parseLine';
import type { Phrase, PhraseIndex } from './phraseIndex';
import { createTokenSet, isModifier, tokenizeFood } from './vocabulary';

type IdsByToken = ReadonlyMap<string, readonly string[]>;

/** Gives each word of a key the ingredient ids of its value. */
function indexIdsByToken(idsByWords: Record<string, string[]>): IdsByToken {
  return new Map(
    Object.entries(idsByWords).flatMap(([words, ids]) =>
      tokenizeFood(words).map(token => [token, ids] as const),
    ),
  );
}

/** Words that make a food a dish, with what the dish usually adds to it. */
const IDS_BY_DISH_WORD = indexIdsByToken({
  battered: ['wheat', 'egg', 'milk'],
  'breaded crumbed katsu milanese schnitzel': ['breadcrumbs', 'egg'],
  tempura: ['wheat', 'egg'],
  'devilled deviled': ['mayonnaise'],
  'gratin gratinated scalloped mornay florentine aligot': ['cheese-sauce'],
  alfredo: ['alfredo-sauce'],
  'amandine almondine': ['almond', 'butter'],
  amatriciana: ['guanciale', 'pecorino', 'tomato'],
  bloody: ['tomato', 'worcestershire-sauce', 'celery'],
  boulangere: ['chicken-stock', 'butter'],
  caesar: ['caesar-dressing'],
  caprese: ['mozzarella', 'tomato', 'basil'],
  carbonara: ['guanciale', 'pecorino', 'egg'],
  cobb: ['chicken', 'bacon', 'egg', 'blue-cheese'],
  coronation: ['mayonnaise', 'curry-powder', 'sultanas'],
  'curry curried': ['curry-powder'],
  duchess: ['butter', 'egg'],
  elote: ['mayonnaise', 'cotija'],
  'korma makhani': ['creamy-curry-sauce'],
  kung: ['peanut', 'soy-sauce', 'chilli'],
  'lyonnaise meuniere vichy': ['butter'],
  malted: ['malt'],
  nicoise: ['tuna', 'anchovy', 'egg', 'olive'],
  parmigiana: ['parmesan', 'breadcrumbs', 'tomato'],
  'pilau biryani': ['ghee', 'garam-masala'],
  puttanesca: ['anchovy', 'olive', 'capers', 'tomato'],
  seppia: ['squid-ink'],
  stroganoff: ['beef', 'soured-cream', 'mustard', 'mushroom'],
  'tandoori tikka': ['yoghurt', 'tandoori-masala'],
  tonkotsu: ['pork', 'soy-sauce'],
  'truffle truffled': ['truffle'],
  waldorf: ['mayonnaise', 'walnut', 'celery', 'apple'],
});

/** Words that make a food a dish without telling what it adds. */
const VAGUE_DISH_WORDS = createTokenSet(`
  coated crusted covered dipped frosted glazed wrapped stuffed filled loaded
  creamed confit dirty nutty smothered bang buffalo street
`);

/** Words that end a note on a food which is sold prepared: "olives, stuffed". */
const PREPARED_WORDS = createTokenSet(
  'coated creamed dressed glazed marinated stuffed',
);

/** Nouns for a portion of cheese or meat, which make a plant food a dish. */
const IDS_BY_DISH_FORM = indexIdsByToken({
  'crumble crisp bar square': ['wheat', 'butter'],
  'patty cutlet ball loaf': ['wheat', 'egg'],
});
const PLANT_AISLES: readonly Aisle[] = [
  'produce',
  'grains',
  'tins',
  'nuts',
  'drinks',
];
const CREAMY_DISH_AISLES: readonly Aisle[] = ['produce', 'grains', 'sauces'];

/** Nouns for a class of foods, with what its members usually contain. */
const IDS_BY_CLASS_NOUN = indexIdsByToken({
  'stock bouillon': ['vegetable-stock'],
  'dressing dip': ['mayonnaise', 'milk'],
  'cake cupcake cheesecake teacake pudding pud muffin scone biscuit cookie': [
    'sponge-cake',
  ],
  'brownie eclair profiterole': ['sponge-cake', 'chocolate'],
  'batter waffle crepe blini doughnut donut fritter': ['pancake'],
  'pie tart quiche pasty pastry': ['shortcrust-pastry', 'egg'],
  'bun roll farl wrap dough crust cereal dumpling gyoza samosa': ['wheat'],
  'omelette omelet frittata souffle mousse': ['egg', 'milk'],
  'popper nugget croquette goujon': ['breadcrumbs', 'egg', 'milk'],
  jus: ['gravy'],
  risotto: ['rice', 'parmesan', 'vegetable-stock', 'wine'],
});

export const IMPLIED_INGREDIENT_IDS = [
  ...IDS_BY_DISH_WORD.values(),
  ...IDS_BY_DISH_FORM.values(),
  ...IDS_BY_CLASS_NOUN.values(),
].flat();

/** Lists the foods of the token at `start`, unless a known name includes it. */
function listTokenPhrases(
  index: PhraseIndex,
  tokens: readonly string[],
  start: number,
  idsByToken: IdsByToken,
): Phrase[] {
  const ids = idsByToken.get(tokens[start] ?? '');
  if (!ids || index.findPhraseAt(tokens, start)) {
    return [];
  }
  return ids
    .flatMap(id => index.table.get(id) ?? [])
    .map(ingredient => ({ ingredient, start, end: start + 1 }));
}

/** Finds the wheat, egg and milk of "battered". */
export function findDishPhrases(
  index: PhraseIndex,
  tokens: readonly string[],
): Phrase[] {
  return tokens.flatMap((_, start) =>
    listTokenPhrases(index, tokens, start, IDS_BY_DISH_WORD),
  );
}

/** Finds the usual contents of a food that the table lacks, by its main noun: "Jaffa cakes". */
export function findClassPhrases(
  index: PhraseIndex,
  tokens: readonly string[],
): Phrase[] {
  const nounIndex = tokens.map(isModifier).lastIndexOf(false);
  return listTokenPhrases(index, tokens, nounIndex, IDS_BY_CLASS_NOUN);
}

/** True when `prefix` followed by `food` is a dish made from that food. */
export function isDishPrefix(
  prefix: readonly string[],
  food: IngredientSummary,
): boolean {
  return prefix.some(
    token =>
      IDS_BY_DISH_WORD.has(token) ||
      VAGUE_DISH_WORDS.has(token) ||
      (token === 'creamy' && CREAMY_DISH_AISLES.includes(food.aisle)),
  );
}

/** True for the note of "tofu (marinated)", but not of "tofu, turned until it is coated". */
export function isDishNote(clause: readonly string[]): boolean {
  return (
    clause.length <= 2 && PREPARED_WORDS.has(clause[clause.length - 1] ?? '')
  );
}

/** Returns bread for "1 small white loaf", whose noun was read as its unit. */
export function listLoafIds(
  index: PhraseIndex,
  { name, unit }: ParsedLine,
): string[] {
  const bread = index.table.get('bread');
  if (unit !== 'loaf' || !bread) {
    return [];
  }
  const claims = findDietClaims(index, tokenizeFood(name));
  return claims.some(claim => claim.excludesFood(bread)) ? [] : [bread.id];
}

/** Lists what the noun `form` adds to `food`: wheat and butter in "apple crumble". */
export function listDishFormIds(
  index: PhraseIndex,
  food: IngredientSummary,
  form: string,
): string[] {
  const ids = IDS_BY_DISH_FORM.get(form) ?? [];
  return PLANT_AISLES.includes(food.aisle)
    ? ids.filter(id => index.table.has(id))
    : [];
}
