import { replaceEqualDeep } from '@tanstack/react-query';
import type { Profile } from '@domain/account/types';
import { profileAtom } from '@/store/atoms/account';
import type { Store } from '@/store/types';

/** Ignores a `profile` that is outdated or belongs to another account. */
export function applyProfile(store: Store, profile: Profile): void {
  const current = store.get(profileAtom);
  if (current?.uid === profile.uid && current.updatedAt <= profile.updatedAt) {
    store.set(profileAtom, replaceEqualDeep(current, profile));
  }
}
