import { string } from 'yup';
import { reviseSteps } from '@domain/editor/reviseSteps';
import { LIMITS } from '@domain/limits';
import {
  splitIngredientBlock,
  splitStepBlock,
} from '@domain/parsing/pastedText';
import {
  descriptionField,
  minutesField,
  titleField,
  yieldField,
  type RecipeDraft,
} from '@domain/recipes/schemas';
import { object, tagsField } from '@domain/validation/fields';
import type { RecipeFormValues } from '@/types/recipeForm';

function createBlockField(
  splitBlock: (text: string) => string[],
  maxCount: number,
  maxLength: number,
) {
  return string()
    .defined()
    .test(
      'entry-count',
      `Use at most ${maxCount} lines`,
      text => splitBlock(text).length <= maxCount,
    )
    .test(
      'entry-length',
      `Keep each line within ${maxLength} characters`,
      text => splitBlock(text).every(entry => entry.length <= maxLength),
    );
}

export const recipeFormSchema = object({
  title: titleField,
  description: descriptionField,
  servings: yieldField,
  prepMinutes: minutesField.nullable().defined(),
  linesText: createBlockField(
    splitIngredientBlock,
    LIMITS.lineCount,
    LIMITS.lineLength,
  ),
  stepsText: createBlockField(
    splitStepBlock,
    LIMITS.stepCount,
    LIMITS.stepLength,
  ),
  tags: tagsField,
});

const DEFAULT_SERVINGS = 2;

export function toRecipeFormValues(
  draft: Partial<RecipeDraft> = {},
): RecipeFormValues {
  const { ingredients = [], steps = [] } = draft;
  const savedLines = ingredients.map(({ text, name }) => text ?? name ?? '');
  return {
    title: draft.title ?? '',
    description: draft.description ?? '',
    source: draft.source ?? 'own',
    imageUrl: draft.imageUrl ?? null,
    sourceUrl: draft.sourceUrl ?? null,
    tags: draft.tags ?? [],
    servings: String(draft.servings ?? DEFAULT_SERVINGS),
    prepMinutes: String(draft.prepMinutes || ''),
    linesText: savedLines.join('\n'),
    stepsText: steps
      .map(({ text }, index) => `${index + 1}. ${text}`)
      .join('\n\n'),
    corrections: ingredients.flatMap(({ text, ingredientId }) =>
      text && ingredientId ? { text, ingredientId } : [],
    ),
    savedSteps: steps,
    savedLines,
  };
}

/** `values` must have passed `recipeFormSchema`. */
export function toRecipeDraft(values: RecipeFormValues): RecipeDraft {
  const { title, description, servings, prepMinutes, tags } =
    recipeFormSchema.cast(values);
  const lines = splitIngredientBlock(values.linesText);
  return {
    title,
    description,
    servings,
    tags,
    prepMinutes: prepMinutes ?? 0,
    source: values.source,
    imageUrl: values.imageUrl,
    sourceUrl: values.sourceUrl,
    ingredients: lines.map(
      text =>
        values.corrections.find(correction => correction.text === text) ?? {
          text,
        },
    ),
    steps: reviseSteps(splitStepBlock(values.stepsText), lines, {
      steps: values.savedSteps,
      lines: values.savedLines,
    }),
  };
}
