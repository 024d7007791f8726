import type { Preferences } from '@domain/account/types';
import { guestPreferencesAtom, uidAtom } from '@/store/atoms/account';
import { filterOverrideAtom } from '@/store/atoms/filters';
import { applyProfile } from '@/sync/applyProfile';
import { useAction } from './useAction';
import { useRuntime } from './useRuntime';

/** Saves to the account, or for a guest to the device. */
export function useSavePreferences(onSaved: () => void) {
  const { api, store } = useRuntime();
  return useAction(async (changes: Partial<Preferences>) => {
    if (store.get(uidAtom)) {
      applyProfile(store, await api.account.updatePreferences(changes));
    } else {
      store.set(guestPreferencesAtom, current => ({ ...current, ...changes }));
    }
    store.set(filterOverrideAtom, null);
    onSaved();
  });
}
