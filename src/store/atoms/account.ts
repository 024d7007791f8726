import { atom } from 'jotai';
import {
  DEFAULT_PREFERENCES,
  type Preferences,
  type Profile,
} from '@domain/account/types';

/** Null for a guest. */
export const profileAtom = atom<Profile | null>(null);

export const uidAtom = atom(get => get(profileAtom)?.uid ?? null);
export const roleAtom = atom(get => get(profileAtom)?.role ?? null);
export const isPlusAtom = atom(get => get(profileAtom)?.tier === 'plus');

export const isOnboardedAtom = atom(false);
export const guestPreferencesAtom = atom(DEFAULT_PREFERENCES);

export const preferencesAtom = atom<Preferences>(
  get => get(profileAtom) ?? get(guestPreferencesAtom),
);

export const excludedIdsAtom = atom(
  get => get(preferencesAtom).excludedIngredientIds,
);

export const dietAtom = atom(get => get(preferencesAtom).diet);
