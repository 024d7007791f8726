import { ArraySchema, type AnyObjectSchema, type InferType } from 'yup';
import { LIMITS } from '@domain/limits';
import { splitCommaList } from '@domain/text/splitCommaList';
import { idField, object, uuidField } from '@domain/validation/fields';
import { validateInput } from '@domain/validation/validateInput';
import { createInputError, HttpError } from './errors';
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

/** Only picture data may use an upload's larger limit: nested JSON parses slowly. */
function assertJsonSize(text: string): void {
  if (text.replace(/;base64,[^"]*/, '').length > LIMITS.bodyBytes) {
    throw new HttpError(
      'too_large',
      `Without its picture data, the body exceeds ${LIMITS.bodyBytes} bytes`,
    );
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createInputError({ body: 'Must be valid JSON' });
  }
}

export async function parseBody<Schema extends AnyObjectSchema>(
  context: RequestContext,
  schema: Schema,
): Promise<InferType<Schema>> {
  const text = await context.req.text().catch(() => {
    throw createInputError({ body: 'The request was aborted' });
  });
  assertJsonSize(text);
  return parseInput(schema, parseJson(text));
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
