import { queryRows, waitUntil } from './database';
import { buildManualItem, listIds } from './requests';

const WRITER_COUNT = 8;

/** Sends concurrent writes through `client` until `stop` is called. */
export function startWriteLoad(client) {
  const acknowledgedIds = [];
  let failureCount = 0;
  let isRunning = true;

  async function sendWrites() {
    while (isRunning) {
      // Removed rows are stored too, but do not count towards the list's limit.
      const item = buildManualItem({ removed: true });
      const response = await client
        .put('/shopping-items', { items: [item] })
        .catch(() => null);
      if (response?.status === 204) {
        acknowledgedIds.push(item.id);
      } else {
        failureCount += 1;
      }
    }
  }

  const writers = Array.from({ length: WRITER_COUNT }, sendWrites);
  return {
    acknowledgedIds,
    waitForWrites(writeCount) {
      const expectedCount = acknowledgedIds.length + writeCount;
      return waitUntil(() => acknowledgedIds.length >= expectedCount);
    },
    waitForFailures: expectedCount =>
      waitUntil(() => failureCount >= expectedCount),
    async stop() {
      isRunning = false;
      await Promise.all(writers);
    },
  };
}

export async function listLostWrites(db, { acknowledgedIds }) {
  const storedIds = new Set(
    listIds(await queryRows(db, 'select id from shopping_items')),
  );
  return acknowledgedIds.filter(id => !storedIds.has(id));
}
