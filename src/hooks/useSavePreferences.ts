import type { Preferences } from '@domain/account/types';
import { guestPreferencesAtom, uidAtom } from '@/store/atoms/account';
import { appliedFiltersAtom } from '@/store/atoms/filters';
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
    // A changed preference replaces the filter of the same name.
    const filters = store.get(appliedFiltersAtom);
    store.set(appliedFiltersAtom, {
      ...filters,
      ...changes.nutrientDefaults,
      diet: changes.diet ?? filters.diet,
    });
    onSaved();
  });
}
