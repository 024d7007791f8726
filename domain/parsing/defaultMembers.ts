import type { IngredientSummary } from '../ingredients/types';

/**
 * The table gives a general name to its family, so that excluding "nuts" hides
 * every nut. In an ingredient line the same name means one member, keyed here.
 */
const FAMILY_NAMES_BY_MEMBER_ID = new Map(
  Object.entries({
    'black-pepper': ['pepper'],
    'cocoa-powder': ['cocoa', 'cacao'],
    coriander: ['coriander'],
    'dark-chocolate': ['chocolate'],
    'dried-soya-beans': ['soya beans'],
    'egg-noodles': ['noodles'],
    'mixed-berries': ['berries'],
    'mixed-nuts': ['nuts'],
    'mixed-seafood': ['seafood', 'shellfish'],
    'rolled-oats': ['oats'],
    'whipping-cream': ['cream'],
    'white-bread': ['bread'],
    'winter-squash': ['squash'],
  }),
);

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
