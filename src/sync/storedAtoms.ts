import type { Unsubscribe } from '@/device/types';
import {
  guestPreferencesAtom,
  isOnboardedAtom,
  profileAtom,
} from '@/store/atoms/account';
import { clockOffsetMsAtom } from '@/store/atoms/connection';
import { unsavedDocumentsAtom } from '@/store/atoms/editor';
import { filterOverrideAtom } from '@/store/atoms/filters';
import { ingredientIndexAtom } from '@/store/atoms/ingredients';
import {
  changeQueueAtom,
  snapshotAtom,
  storedRecipesAtom,
} from '@/store/atoms/localCopy';
import {
  itemInputAtom,
  leftoversAtom,
  listStartAtom,
  recipeDraftsAtom,
  replyDraftsAtom,
  unsentAisleOrderAtom,
} from '@/store/atoms/settings';
import type { Persistence } from './persistence';

/** Everything that the device stores for an account. */
export function getAccountPrefix(uid: string): string {
  return `account/${uid}/`;
}

/** The part of an account's data that the server can send again. */
export function getCachePrefix(uid: string): string {
  return `${getAccountPrefix(uid)}cache/`;
}

export async function bindDeviceAtoms({
  bindValue,
}: Persistence): Promise<void> {
  await Promise.all([
    bindValue('device/isOnboarded', isOnboardedAtom),
    bindValue('device/guestPreferences', guestPreferencesAtom),
    bindValue('device/filters', filterOverrideAtom),
    bindValue('device/clockOffsetMs', clockOffsetMsAtom),
    bindValue('device/ingredientIndex', ingredientIndexAtom),
  ]);
}

export async function bindAccountAtoms(
  { bindValue, bindMap }: Persistence,
  uid: string,
): Promise<Unsubscribe> {
  const account = getAccountPrefix(uid);
  const cache = getCachePrefix(uid);
  const bindings = await Promise.all([
    bindValue(`${account}changeQueue`, changeQueueAtom),
    bindValue(`${account}recipeDrafts`, recipeDraftsAtom),
    bindValue(`${account}unsavedDocuments`, unsavedDocumentsAtom),
    bindValue(`${account}replyDrafts`, replyDraftsAtom),
    bindValue(`${account}itemInput`, itemInputAtom),
    bindValue(`${account}aisleOrder`, unsentAisleOrderAtom),
    bindValue(`${account}leftovers`, leftoversAtom),
    bindValue(`${account}listStart`, listStartAtom),
    bindValue(`${cache}snapshot`, snapshotAtom),
    bindMap(`${cache}recipes/`, storedRecipesAtom),
  ]);
  // Last, because a profile tells the screens that the account's data is ready.
  bindings.unshift(await bindValue(`${cache}profile`, profileAtom));
  return () => bindings.forEach(unbind => unbind());
}
