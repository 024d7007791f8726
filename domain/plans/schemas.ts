import { LIMITS } from '../limits';
import { NUTRIENT_KEYS } from '../nutrition/nutrients';
import { filtersSchema, servingsField } from '../recipes/schemas';
import { MEAL_SLOTS } from '../recipes/tags';
import {
  array,
  boolean,
  createEnumField,
  createIntegerField,
  idField,
  object,
  timestampField,
  weekStartField,
  type InferType,
} from '../validation/fields';
import { WEEK_SLOTS } from './slots';
import { DAYS_PER_WEEK } from './types';

const slotAddressSchema = object({
  day: createIntegerField(0, DAYS_PER_WEEK - 1).required(),
  slot: createEnumField(MEAL_SLOTS).required(),
});

export const weekSchema = object({ weekStart: weekStartField });

export const slotChangesSchema = object({
  entries: array(
    slotAddressSchema.shape({
      recipeId: idField.nullable().defined(),
      // An emptied slot may state its servings as 0 or null.
      servings: servingsField.when('recipeId', {
        is: null,
        then: field => field.transform(value => value || undefined),
      }),
      locked: boolean().default(false),
      replaced: boolean().default(false),
      changedAt: timestampField,
    }),
  )
    .max(LIMITS.changeBatchSize)
    .required(),
});

export const generationSchema = object({
  weekStart: weekStartField,
  kind: createEnumField(['standard', 'personal', 'themed']).required(),
  themedPlanId: idField.nullable(),
  filters: filtersSchema.optional().default(undefined),
  leftovers: boolean().default(false),
});

export const templateEntrySchema = slotAddressSchema.shape({
  recipeId: idField.required(),
});

/** The week as the phone shows it, unsynced edits included. */
const weekStateSchema = object({
  entries: array(
    templateEntrySchema.shape({ locked: boolean().default(false) }),
  )
    .max(WEEK_SLOTS.length)
    .required(),
  filters: filtersSchema.optional().default(undefined),
});

export const swapRequestSchema = weekStateSchema.concat(slotAddressSchema);

export const bestSwapRequestSchema = weekStateSchema.shape({
  nutrient: idField.oneOf(NUTRIENT_KEYS).required(),
});

export type GenerationRequest = InferType<typeof generationSchema>;
export type SwapRequest = InferType<typeof swapRequestSchema>;
export type BestSwapRequest = InferType<typeof bestSwapRequestSchema>;
