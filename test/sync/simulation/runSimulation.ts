import { ingredientIndexAtom } from '@/store/atoms/ingredients';
import { flushPromises } from '../support/network';
import { startPhone } from '../support/phone';
import { runHistory } from './runHistory';

const RECIPE_COUNT = 2;
// Histories use separate accounts, so they can overlap their database waits.
const CONCURRENT_HISTORY_COUNT = 4;

/** Returns a guest's storage. For speed, its index covers only `recipeIds`. */
async function createGuestStorage(server, recipeIds) {
  const phone = await startPhone(server);
  await phone.synchronize();
  const recipes = await Promise.all(
    recipeIds.map(phone.api.recipes.readRecipe),
  );
  const usedIds = recipes.flatMap(({ containedIds }) => containedIds);
  phone.store.set(ingredientIndexAtom, ({ version, items }) => ({
    version,
    items: items.filter(({ id }) => usedIds.includes(id)),
  }));
  await flushPromises();
  return Object.fromEntries(phone.disk.values);
}

/** Runs `historyCount` consecutive seeds, and counts what happened in them. */
export async function runSimulation(
  server,
  { firstSeed, historyCount, onProgress },
) {
  const { body } = await server.guest.get(
    `/recipes?sort=title&limit=${RECIPE_COUNT}`,
  );
  const recipeIds = body.items.map(({ id }) => id);
  const failures = [];
  const eventCounts = {};
  const context = {
    server,
    recipeIds,
    storedValues: await createGuestStorage(server, recipeIds),
    countEvent(name) {
      eventCounts[name] = (eventCounts[name] ?? 0) + 1;
    },
  };

  let nextSeed = firstSeed;
  let finishedCount = 0;
  async function runRemainingSeeds() {
    while (nextSeed < firstSeed + historyCount) {
      const seed = nextSeed++;
      await runHistory(seed, context).catch(({ message }) =>
        failures.push({ seed, message }),
      );
      finishedCount += 1;
      onProgress?.(finishedCount, failures.length);
    }
  }
  await Promise.all(
    Array.from({ length: CONCURRENT_HISTORY_COUNT }, runRemainingSeeds),
  );
  return { failures, eventCounts };
}
