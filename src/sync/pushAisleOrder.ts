import type { SyncApi } from '@/services/syncApi';
import { unsentAisleOrderAtom } from '@/store/atoms/settings';
import type { Store } from '@/store/types';
import { applyProfile } from './applyProfile';
import { isRefusal } from './pushChanges';

/** Sends the unsent order of aisles. Of two phones' orders, the last to arrive wins. */
export async function pushAisleOrder(
  store: Store,
  api: SyncApi,
): Promise<void> {
  const sentOrder = store.get(unsentAisleOrderAtom);
  if (!sentOrder) {
    return;
  }
  try {
    applyProfile(store, await api.putAisleOrder(sentOrder));
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
  }
  // An order that was changed during the request stays unsent.
  store.set(unsentAisleOrderAtom, order =>
    order === sentOrder ? null : order,
  );
}
