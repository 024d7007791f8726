import { replaceEqualDeep } from '@tanstack/react-query';
import { listUnique, splitIntoChunks } from '@domain/collections';
import { shiftWeek } from '@domain/plans/weekDates';
import type { Snapshot } from '@domain/sync/types';
import type { SyncApi } from '@/services/syncApi';
import { ingredientIndexAtom } from '@/store/atoms/ingredients';
import { snapshotAtom, storedRecipesAtom } from '@/store/atoms/localCopy';
import { currentWeekAtom, selectedWeekAtom } from '@/store/atoms/weeks';
import type { Store } from '@/store/types';
import { applyProfile } from './applyProfile';
import { storeRecipes } from './storedRecipes';

const RECIPES_PER_REQUEST = 40;

/** The current and the selected week, each with the weeks on either side. */
function listSyncedWeeks(store: Store): string[] {
  const weekStarts = [
    store.get(currentWeekAtom),
    store.get(selectedWeekAtom),
  ].flatMap(week => [shiftWeek(week, -1), week, shiftWeek(week, 1)]);
  return listUnique(weekStarts).sort();
}

/** Sends no request when the snapshot confirms the stored version. */
export async function pullIngredientIndex(store: Store, api: SyncApi) {
  const version = store.get(ingredientIndexAtom)?.version;
  if (version && version === store.get(snapshotAtom)?.ingredientVersion) {
    return;
  }
  const index = await api.getIngredientIndex(version);
  if (index) {
    store.set(ingredientIndexAtom, index);
  }
}

/** Downloads the recipes of `snapshot` that the device lacks or has outdated. */
async function pullRecipes(store: Store, api: SyncApi, snapshot: Snapshot) {
  const storedRecipes = store.get(storedRecipesAtom);
  const staleIds = Object.entries(snapshot.recipeVersions)
    .filter(
      ([id, updatedAt]) => updatedAt > (storedRecipes.get(id)?.updatedAt ?? ''),
    )
    .map(([id]) => id);
  for (const ids of splitIntoChunks(staleIds, RECIPES_PER_REQUEST)) {
    storeRecipes(store, (await api.readRecipesByIds(ids)).items);
  }
}

export async function pullSnapshot(store: Store, api: SyncApi): Promise<void> {
  const previous = store.get(snapshotAtom);
  const snapshot =
    (await api.getSnapshot(listSyncedWeeks(store), previous?.version)) ??
    previous;
  if (snapshot) {
    applyProfile(store, snapshot.profile);
    await pullRecipes(store, api, snapshot);
    // Unchanged parts keep their identity, so their rows do not render again.
    store.set(snapshotAtom, replaceEqualDeep(previous, snapshot));
  }
}
