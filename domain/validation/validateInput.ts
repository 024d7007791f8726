import {
  ArraySchema,
  ObjectSchema,
  ValidationError,
  type AnySchema,
  type InferType,
} from 'yup';
import type { FieldErrors } from '../api/errors';
import { LIMITS } from '../limits';

function getMaxLength(schema: AnySchema): number {
  const maxRule = schema.describe().tests.find(({ name }) => name === 'max');
  return Number(maxRule?.params?.max ?? LIMITS.changeBatchSize);
}

/**
 * Copies only the keys that `schema` declares, at every depth. yup keeps unknown
 * keys and throws a TypeError on keys such as `constructor` and `toString`.
 */
function pickDeclaredKeys(schema: unknown, value: unknown): unknown {
  if (typeof value !== 'object' || value === null) {
    // yup would parse a JSON string into an unfiltered object or array.
    const expectsContainer =
      schema instanceof ObjectSchema || schema instanceof ArraySchema;
    return expectsContainer && typeof value === 'string' ? false : value;
  }
  if (schema instanceof ArraySchema && Array.isArray(value)) {
    // yup validates every item, and one past the limit fails the `max` rule.
    return value
      .slice(0, getMaxLength(schema) + 1)
      .map(item => pickDeclaredKeys(schema.innerType, item));
  }
  if (schema instanceof ObjectSchema && !Array.isArray(value)) {
    const source = value as Record<string, unknown>;
    return Object.fromEntries(
      Object.entries(schema.fields)
        .filter(([key]) => source[key] !== undefined)
        .map(([key, field]) => [key, pickDeclaredKeys(field, source[key])]),
    );
  }
  return Array.isArray(value) ? [] : {};
}

export type ValidationResult<Value> =
  { isValid: true; value: Value } | { isValid: false; fields: FieldErrors };

export function validateInput<Schema extends AnySchema>(
  schema: Schema,
  input: unknown,
): ValidationResult<InferType<Schema>> {
  try {
    const value = schema.validateSync(pickDeclaredKeys(schema, input), {
      abortEarly: false,
      disableStackTrace: true,
    });
    return { isValid: true, value };
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    const fields: FieldErrors = {};
    for (const { path, message } of error.inner) {
      fields[path || 'body'] ??= message;
    }
    return { isValid: false, fields };
  }
}
