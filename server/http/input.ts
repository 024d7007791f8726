import { ArraySchema, type AnyObjectSchema, type InferType } from 'yup';
import { splitCommaList } from '@domain/text/splitCommaList';
import { idField, object, uuidField } from '@domain/validation/fields';
import { validateInput } from '@domain/validation/validateInput';
import { createInputError } from './errors';
import type { RequestContext } from './router';

export function parseInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  const result = validateInput(schema, input);
  if (!result.isValid) {
    throw createInputError(result.fields);
  }
  return result.value;
}

export async function parseBody<Schema extends AnyObjectSchema>(
  context: RequestContext,
  schema: Schema,
): Promise<InferType<Schema>> {
  const body: unknown = await context.req.json().catch(() => {
    throw createInputError({ body: 'Must be valid JSON' });
  });
  return parseInput(schema, body);
}

/** Empty parameters count as absent; array parameters are comma-separated. */
export function parseQuery<Schema extends AnyObjectSchema>(
  context: RequestContext,
  schema: Schema,
): InferType<Schema> {
  const entries = Object.entries(context.req.queries()).map(([key, values]) => [
    key,
    schema.fields[key] instanceof ArraySchema
      ? values.flatMap(splitCommaList)
      : values[0] || undefined,
  ]);
  return parseInput(schema, Object.fromEntries(entries));
}

const idParameterSchema = object({ id: idField.required() });
const uuidParameterSchema = object({ id: uuidField.required() });

export function parseIdParameter(context: RequestContext): string {
  return parseInput(idParameterSchema, context.req.param()).id;
}

export function parseUuidParameter(context: RequestContext): string {
  return parseInput(uuidParameterSchema, context.req.param()).id;
}
