import { buildSteps } from '@domain/parsing/buildSteps';
import { cleanText } from '@domain/parsing/cleanText';
import { resolveIngredientLine } from '@domain/parsing/resolveLine';
import { deriveRecipeFacts } from '@domain/recipes/deriveFacts';
import type { RecipeDraft } from '@domain/recipes/schemas';
import type { IngredientLine, Recipe, Step } from '@domain/recipes/types';
import type { IngredientCatalogue } from '../catalogue/ingredientCatalogue';
import { getCurrentTimestamp } from '../db/schema/columns';
import { getPictureUrls } from '../pictures/pictureUrls';

type RecipeIdentity = Pick<
  Recipe,
  'id' | 'source' | 'ownerUid' | 'publishedAt'
>;

/** The text is always read too, so a food that it mentions cannot be hidden. */
function buildLine(
  { text, ingredientId, ...statedFields }: RecipeDraft['ingredients'][number],
  { matcher }: IngredientCatalogue,
): IngredientLine {
  const { quantity, unit, name } = statedFields;
  const parsed = resolveIngredientLine(
    text || [quantity, unit, name].filter(Boolean).join(' '),
    matcher,
    ingredientId,
  );
  const line = { ...parsed, ...statedFields, name: name || parsed.name };
  return line.unit === parsed.unit ? line : { ...line, unitSize: undefined };
}

function mergeSteps(
  draftSteps: RecipeDraft['steps'],
  lines: IngredientLine[],
): Step[] {
  const statedSteps = draftSteps.filter(({ text }) => cleanText(text) !== '');
  const parsedSteps = buildSteps(
    statedSteps.map(({ text }) => text),
    lines,
  );
  return parsedSteps.map((parsed, stepIndex) => {
    const step = { ...parsed, ...statedSteps[stepIndex] };
    const lineIndexes = step.lineIndexes.filter(index => index < lines.length);
    return { ...step, lineIndexes };
  });
}

/** Completes `draft`. Diet and nutrients are derived, never taken from a client. */
export function buildRecipe(
  draft: RecipeDraft,
  { pictureId, ...identity }: RecipeIdentity & { pictureId: string | null },
  catalogue: IngredientCatalogue,
): Recipe {
  const lines = draft.ingredients.map(line => buildLine(line, catalogue));
  return {
    ...draft,
    ...identity,
    ...getPictureUrls(pictureId),
    ingredients: lines,
    steps: mergeSteps(draft.steps, lines),
    ...deriveRecipeFacts(lines, draft.servings, catalogue.table),
    status: 'published',
    updatedAt: getCurrentTimestamp(),
  };
}
