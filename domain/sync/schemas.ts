import { AISLES, DEFAULT_AISLE } from '../ingredients/aisles';
import { LIMITS } from '../limits';
import {
  array,
  boolean,
  createEnumField,
  createNumberField,
  createTextField,
  idField,
  object,
  timestampField,
  weekStartField,
} from '../validation/fields';
import { unitField } from '../validation/unitField';

export const saveChangesSchema = object({
  items: array(
    object({
      recipeId: idField.required(),
      saved: boolean().required(),
      changedAt: timestampField,
    }),
  )
    .max(LIMITS.changeBatchSize)
    .required(),
});

export const manualItemSchema = object({
  name: createTextField(LIMITS.itemNameLength).required('Enter a name'),
  quantity: createNumberField(0, LIMITS.quantity).nullable().default(null),
  unit: unitField.default(''),
  aisle: createEnumField(AISLES).default(DEFAULT_AISLE),
});

export const itemChangesSchema = object({
  /** The week whose list the response holds. Without it the response is 204. */
  weekStart: weekStartField.optional(),
  items: array(
    manualItemSchema.shape({
      id: createTextField(LIMITS.itemNameLength).required(),
      name: createTextField(LIMITS.itemNameLength)
        .default('')
        .when('manual', { is: true, then: field => field.required() }),
      // A derived row sums many lines, so it may exceed the limit of one.
      quantity: createNumberField(0, Number.MAX_SAFE_INTEGER).nullable(),
      checked: boolean().default(false),
      manual: boolean().default(false),
      removed: boolean().default(false),
      changedAt: timestampField,
    }),
  )
    .max(LIMITS.changeBatchSize)
    .required(),
});

export const snapshotQuerySchema = object({
  weeks: array(weekStartField).max(LIMITS.syncedWeekCount).required(),
  version: createTextField(LIMITS.idLength),
});

export const recipeIdsSchema = object({
  ids: array(idField.required()).max(LIMITS.pageSize).required(),
});
