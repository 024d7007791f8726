import { listUnique } from '@domain/collections';
import { expandLinks } from '@domain/ingredients/links';
import type { Ingredient, IngredientTable } from '@domain/ingredients/types';
import { tokenizeText } from '@domain/text/tokenize';

const STATE_PREFIX =
  /^(?:fresh|freeze dried|dried|ground|whole|tinned|frozen|pickled|preserved|prepared|smoked|roasted|cooked|baby) /;
const FORM_SUFFIX =
  / (?:seed|leaf|root|pod|kernel|zest|juice|powder|flake|flour|starch|paste|puree|oil|extract|syrup|cordial|jam|chutney|drink|stock|vinegar)$/;

/** Each key is named after its value, but is another food to a person who excludes that. */
const UNRELATED_BASE_IDS: Record<string, string> = {
  'chapati-flour': 'chapati',
  'cider-vinegar': 'cider',
  'curry-leaves': 'curry',
  'custard-powder': 'custard',
  doubanjiang: 'chilli-beans',
  'dried-soya-mince': 'soya-mince',
  'lime-leaves': 'lime',
  'meringue-powder': 'meringue-nest',
  'olive-oil': 'olive',
  'pumpkin-seeds': 'pumpkin',
  'red-wine-vinegar': 'red-wine',
  'sherry-vinegar': 'dry-sherry',
  'white-wine-vinegar': 'white-wine',
};

function normalizeName(name: string): string {
  return tokenizeText(name).join(' ');
}

/** "Dried fenugreek leaves" gives "fenugreek leaf", "dried fenugreek" and "fenugreek". */
function listBaseNames(name: string): string[] {
  const withoutState = name.replace(STATE_PREFIX, '');
  return [
    withoutState,
    name.replace(FORM_SUFFIX, ''),
    withoutState.replace(FORM_SUFFIX, ''),
  ];
}

/** Reports each form of a food that an exclusion of its general name would miss. */
export function listUnlinkedForms(
  ingredients: Ingredient[],
  table: IngredientTable,
): string[] {
  const idsByName = new Map(
    ingredients.flatMap(({ id, name, aliases }) =>
      [name, ...aliases].map(text => [normalizeName(text), id] as const),
    ),
  );
  return ingredients.flatMap(({ id, name }) => {
    const reachedIds = expandLinks([id], table);
    const baseIds = listBaseNames(normalizeName(name)).flatMap(
      baseName => idsByName.get(baseName) ?? [],
    );
    return listUnique(baseIds)
      .filter(baseId => baseId !== UNRELATED_BASE_IDS[id])
      .filter(baseId => !reachedIds.includes(baseId))
      .map(
        baseId =>
          `ingredient ${id}: "${name}" is a form of ${baseId} but does not link to it`,
      );
  });
}
