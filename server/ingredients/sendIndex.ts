import { gzipSync } from 'node:zlib';
import { accepts } from 'hono/accepts';
import type { IngredientIndex } from '@domain/sync/types';
import type { RequestContext } from '../http/router';

function encodeIndex(index: IngredientIndex) {
  const identity = Buffer.from(JSON.stringify(index));
  return { identity, gzip: gzipSync(identity) };
}

// An index is immutable, and each ingredient revision creates a new one.
const bodiesByIndex = new WeakMap<
  IngredientIndex,
  ReturnType<typeof encodeIndex>
>();

/** Responds with `index`, which is serialised and compressed only once. */
export function sendIndex(context: RequestContext, index: IngredientIndex) {
  const bodies = bodiesByIndex.get(index) ?? encodeIndex(index);
  bodiesByIndex.set(index, bodies);
  const encoding = accepts(context, {
    header: 'Accept-Encoding',
    supports: ['gzip'],
    default: 'identity',
  });
  context.header('content-type', 'application/json');
  context.header('vary', 'Accept-Encoding');
  return encoding === 'gzip'
    ? context.body(bodies.gzip, 200, { 'content-encoding': 'gzip' })
    : context.body(bodies.identity);
}
