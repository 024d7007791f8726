import type { IngredientSummary } from '../ingredients/types';

/**
 * The table gives a general name to its family, so that excluding "nuts" hides
 * every nut. In an ingredient line the same name means one member, keyed here.
 */
const FAMILY_NAMES_BY_MEMBER_ID = new Map(
  Object.entries({
    'animal-rennet': ['rennet'],
    aniseed: ['anise'],
    'black-pepper': ['pepper'],
    'black-peppercorns': ['peppercorns'],
    'cannellini-beans': ['white beans'],
    'chipotle-in-adobo': ['chipotle'],
    'cocoa-powder': ['cocoa', 'cacao'],
    coriander: ['coriander'],
    'dark-chocolate': ['chocolate'],
    'dried-oregano': ['oregano'],
    'dried-soya-beans': ['soya beans'],
    'egg-noodles': ['noodles'],
    'fenugreek-seeds': ['fenugreek'],
    'malt-extract': ['malt'],
    'mixed-berries': ['berries'],
    'mixed-dried-fruit': ['dried fruit'],
    'mixed-nuts': ['nuts'],
    'mixed-seafood': ['seafood', 'shellfish'],
    'prepared-horseradish': ['horseradish'],
    'rolled-oats': ['oats'],
    sausage: ['sausage'],
    'tapioca-pearls': ['tapioca'],
    'whipping-cream': ['cream'],
    'white-bread': ['bread'],
    'winter-squash': ['squash'],
  }),
);

/**
 * In a line these families' names can mean a dish or a sweet ("leftover curry",
 * "Danish pastry", "Lindt truffles"), so the matcher does not know them.
 */
export const AMBIGUOUS_FAMILY_IDS: ReadonlySet<string> = new Set([
  'curry',
  'pastry',
  'truffle',
]);

/** Returns each default member in `ingredients`, with its family's names as aliases. */
export function listDefaultMembers(
  ingredients: readonly IngredientSummary[],
): IngredientSummary[] {
  return ingredients.flatMap(ingredient => {
    const familyNames = FAMILY_NAMES_BY_MEMBER_ID.get(ingredient.id);
    return familyNames
      ? [{ ...ingredient, aliases: [...ingredient.aliases, ...familyNames] }]
      : [];
  });
}
