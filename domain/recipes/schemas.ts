import { listUnique } from '../collections';
import { LIMITS } from '../limits';
import { nutrientRangeFields } from '../nutrition/schemas';
import {
  array,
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
import { unitField } from '../validation/unitField';
import { DIETS } from './diet';
import { MAX_SERVINGS, MIN_SERVINGS } from './scaling';
import { SEASONS } from './tags';

export const SORT_ORDERS = ['featured', 'newest', 'title'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export const servingsField = createIntegerField(MIN_SERVINGS, MAX_SERVINGS);
export const yieldField = createIntegerField(
  1,
  LIMITS.recipeServings,
).required();
export const titleField = createTextField(LIMITS.titleLength).required(
  'Enter a title',
);
export const descriptionField = createTextField(
  LIMITS.descriptionLength,
).default('');
export const minutesField = createIntegerField(0, LIMITS.prepMinutes);

/** Ingredient ids; the server also resolves names and aliases. */
export const exclusionsField = array(
  createTextField(LIMITS.idLength).required(),
).max(LIMITS.exclusionCount);

export const filtersSchema = object({
  diet: createEnumField(DIETS),
  maxMinutes: minutesField.nullable().default(null),
  excluded: exclusionsField.default([]),
  ...nutrientRangeFields,
});

export const searchQuerySchema = filtersSchema.shape({
  q: createTextField(LIMITS.queryLength).default(''),
  tag: createLowerCaseField(LIMITS.tagLength),
  season: createEnumField(SEASONS),
  sort: createEnumField(SORT_ORDERS),
  ...pageFields,
});

const lineTextField = createTextField(LIMITS.lineLength);
const quantityField = createNumberField(0, LIMITS.quantity).nullable();

/** A field that is left out is read from `text`. */
const draftLineSchema = object({
  text: lineTextField,
  name: lineTextField,
  ingredientId: idField.nullable(),
  quantity: quantityField,
  quantityMax: quantityField,
  unit: unitField,
  note: lineTextField,
}).test('text-or-name', 'Needs a text or a name', line =>
  Boolean(line?.text || line?.name),
);

/** A field that is left out is read from `text`. */
const draftStepSchema = object({
  text: createTextField(LIMITS.stepLength).required(),
  timerSeconds: createIntegerField(1, LIMITS.prepMinutes * 60).nullable(),
  timerLabel: createTextField(LIMITS.titleLength).nullable(),
  lineIndexes: array(createIntegerField(0, LIMITS.lineCount).required()).max(
    LIMITS.lineCount,
  ),
});

export const recipeDraftSchema = object({
  title: titleField,
  description: descriptionField,
  source: createEnumField(['own', 'imported', 'catalogue']),
  imageUrl: createTextField(LIMITS.urlLength).nullable().default(null),
  sourceUrl: createTextField(LIMITS.urlLength)
    .matches(/^https?:\/\//i, 'Must start with http:// or https://')
    .nullable()
    .default(null),
  prepMinutes: minutesField.required(),
  servings: yieldField,
  ingredients: array(draftLineSchema).max(LIMITS.lineCount).default([]),
  steps: array(draftStepSchema).max(LIMITS.stepCount).default([]),
  // Filters know "one-pot", and an editor may type "One pot".
  tags: tagsField.transform(tags =>
    Array.isArray(tags)
      ? listUnique(
          tags.map(tag =>
            typeof tag === 'string' ? tag.replace(/\s+/g, '-') : tag,
          ),
        )
      : tags,
  ),
});

export const estimateSchema = object({
  lines: array(lineTextField.defined()).max(LIMITS.lineCount).required(),
  servings: yieldField,
  corrections: array(
    object({
      text: lineTextField.required(),
      ingredientId: idField.nullable().defined(),
    }),
  )
    .max(LIMITS.lineCount)
    .default([]),
});

export const importSchema = object({
  url: createTextField(LIMITS.urlLength).required('Enter a web address'),
});

export type SearchQuery = InferType<typeof searchQuerySchema>;
export type RecipeDraft = InferType<typeof recipeDraftSchema>;
export type EstimateRequest = InferType<typeof estimateSchema>;
