import { AISLES } from '../ingredients/aisles';
import { PIECE_UNITS } from '../ingredients/units';
import { LIMITS } from '../limits';
import { FOOTPRINT_CLASSES } from '../nutrition/footprint';
import { NUTRIENT_KEYS } from '../nutrition/nutrients';
import { templateEntrySchema } from '../plans/schemas';
import { WEEK_SLOTS } from '../plans/slots';
import { descriptionField, titleField } from '../recipes/schemas';
import { CONTENT_STATUSES } from '../recipes/types';
import {
  array,
  boolean,
  createEnumField,
  createIntegerField,
  createLowerCaseField,
  createNumberField,
  createTextField,
  idField,
  object,
  pageFields,
  tagsField,
  type InferType,
} from '../validation/fields';

const MAX_LINK_COUNT = 60;

export const WEIGHT_KEYS = ['each', ...PIECE_UNITS] as const;

export const versionSchema = object({
  version: createIntegerField(0, 1_000_000_000).required(),
});

export const editorQuerySchema = object({
  q: createTextField(LIMITS.queryLength).default(''),
  status: createEnumField(CONTENT_STATUSES),
  ...pageFields,
});

const idListField = array(idField.required()).max(MAX_LINK_COUNT).default([]);

export const articleDraftSchema = object({
  title: titleField,
  summary: descriptionField,
  body: createTextField(LIMITS.articleLength).default(''),
  tags: tagsField,
  linkedRecipeIds: idListField,
});

export const themedPlanDraftSchema = object({
  title: titleField,
  description: descriptionField,
  entries: array(templateEntrySchema).max(WEEK_SLOTS.length).default([]),
});

/** An object of optional amounts. A blank amount is left out: it is unknown. */
function createAmountsSchema<Key extends string>(keys: readonly Key[]) {
  const amountField = createNumberField(0, 100_000).transform(
    value => value ?? undefined,
  );
  const fields = Object.fromEntries(keys.map(key => [key, amountField]));
  return object(fields as Record<Key, typeof amountField>);
}

// USDA's rounding puts pure fat and sugar slightly above the exact limits.
const MAX_GRAMS_PER_100G = 105;
const MAX_KCAL_PER_100G = 910;

const nutrientsSchema = createAmountsSchema(NUTRIENT_KEYS).test(
  'plausible',
  (amounts, { path, createError }) => {
    const {
      kcal = 0,
      protein = 0,
      carbs = 0,
      sugars = 0,
      fat = 0,
    } = amounts ?? {};
    if (kcal > MAX_KCAL_PER_100G) {
      return createError({
        path: `${path}.kcal`,
        message: 'This is more than pure fat has',
      });
    }
    return (
      !(protein + Math.max(carbs, sugars) + fat > MAX_GRAMS_PER_100G) ||
      createError({
        path: `${path}.protein`,
        message: 'Protein, carbs and fat exceed 100 g',
      })
    );
  },
);

const foodNameField = createTextField(LIMITS.titleLength);

export const ingredientDraftSchema = object({
  name: foodNameField.required('Enter a name'),
  plural: foodNameField
    .transform(value => value || null)
    .nullable()
    .default(null),
  aliases: array(foodNameField.required()).max(LIMITS.lineCount).default([]),
  aisle: createEnumField(AISLES).required(),
  linkedIds: idListField,
  staple: boolean().default(false),
  family: boolean().default(false),
  containsMeat: boolean().default(false),
  containsFish: boolean().default(false),
  animalProduct: boolean().default(false),
  fdcId: createIntegerField(1, 100_000_000).nullable().default(null),
  nutrientsPer100g: nutrientsSchema,
  nutrientsEstimated: boolean().default(false),
  footprintClass: createEnumField(FOOTPRINT_CLASSES).nullable().default(null),
  plant: createLowerCaseField(LIMITS.titleLength)
    .transform(value => value || null)
    .nullable()
    .default(null),
  density: createNumberField(0.001, 5).nullable().default(null),
  weights: createAmountsSchema(WEIGHT_KEYS),
});

export type ArticleDraft = InferType<typeof articleDraftSchema>;
export type ThemedPlanDraft = InferType<typeof themedPlanDraftSchema>;
export type IngredientDraft = InferType<typeof ingredientDraftSchema>;
