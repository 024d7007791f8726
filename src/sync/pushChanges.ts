import type { ErrorCode } from '@domain/api/errors';
import { groupBy, splitIntoChunks } from '@domain/collections';
import { isRejection, type RequestError } from '@/services/requestError';
import type { SyncApi } from '@/services/syncApi';
import type { Change, Collections } from './collections';

const BATCH_SIZE = 200;
const ITEM_PATH = /^\w+\[(\d+)\]/;
const REFUSAL_CODES: ErrorCode[] = ['invalid_input', 'save_limit', 'too_large'];

export type OnRefused = (changes: Change[], error: RequestError) => void;

/** True when sending the same change again could never succeed. */
export function isRefusal(error: unknown): error is RequestError {
  return isRejection(error) && REFUSAL_CODES.some(code => code === error.code);
}

/** A PUT is all or nothing, so the rest is sent again without the refused changes. */
async function sendBatch<Item extends Change>(
  batch: Item[],
  send: (batch: Item[]) => Promise<unknown>,
  onRefused: OnRefused,
): Promise<void> {
  try {
    await send(batch);
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    const refusedIndexes = Object.keys(error.fields).map(path =>
      Number(ITEM_PATH.exec(path)?.[1]),
    );
    const refused =
      batch.length === 1
        ? batch
        : batch.filter((_, index) => refusedIndexes.includes(index));
    if (refused.length === 0) {
      // `error` names no change, so each one is tried alone.
      for (const change of batch) {
        await sendBatch([change], send, onRefused);
      }
      return;
    }
    onRefused(refused, error);
    await sendChanges(
      batch.filter(change => !refused.includes(change)),
      send,
      onRefused,
    );
  }
}

async function sendChanges<Item extends Change>(
  changes: Item[],
  send: (batch: Item[]) => Promise<unknown>,
  onRefused: OnRefused,
): Promise<void> {
  for (const batch of splitIntoChunks(changes, BATCH_SIZE)) {
    await sendBatch(batch, send, onRefused);
  }
}

/** Resolves when the server has applied or refused every change of `queue`. */
export async function pushChanges(
  api: SyncApi,
  queue: Collections,
  onRefused: OnRefused,
) {
  await sendChanges(queue.items, api.putItems, onRefused);
  for (const [weekStart, slots] of groupBy(
    queue.slots,
    slot => slot.weekStart,
  )) {
    await sendChanges(
      slots,
      batch => api.putSlots(weekStart, batch),
      onRefused,
    );
  }
  await sendChanges(queue.saves, api.putSaves, onRefused);
}
