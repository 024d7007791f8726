import {
  DEFAULT_PREFERENCES,
  type Profile,
  type SignInResult,
} from '@domain/account/types';
import type { Unsubscribe } from '@/device/types';
import type { CredentialStore } from '@/services/credentialStore';
import {
  guestPreferencesAtom,
  isOnboardedAtom,
  profileAtom,
  uidAtom,
} from '@/store/atoms/account';
import { filterOverrideAtom } from '@/store/atoms/filters';
import { snapshotAtom } from '@/store/atoms/localCopy';
import {
  paywallPromptAtom,
  signInPromptAtom,
  supportMessageAtom,
  toastAtom,
} from '@/store/atoms/overlays';
import { unfilledWeekAtom, weekOffsetAtom } from '@/store/atoms/weeks';
import { openPrompt } from '@/store/openPrompt';
import type { Store } from '@/store/types';
import { applyProfile } from '@/sync/applyProfile';
import type { Persistence } from '@/sync/persistence';
import {
  bindAccountAtoms,
  getAccountPrefix,
  getCachePrefix,
} from '@/sync/storedAtoms';
import { removeUnusedRecipes } from '@/sync/storedRecipes';

/** Switches the store between a guest and one account's stored data. */
export function createAccountSession(
  store: Store,
  persistence: Persistence,
  credentials: CredentialStore,
) {
  let unbindAccount: Unsubscribe | undefined;

  async function openAccount(profile: Profile) {
    unbindAccount = await bindAccountAtoms(persistence, profile.uid);
    // The keychain's profile dates from sign-in, so it may lack newer exclusions.
    const fallbackProfile = store.get(snapshotAtom)?.profile ?? profile;
    store.set(profileAtom, storedProfile => storedProfile ?? fallbackProfile);
    store.set(isOnboardedAtom, true);
    store.set(guestPreferencesAtom, DEFAULT_PREFERENCES);
    removeUnusedRecipes(store);
  }

  async function closeAccount(getRemovedPrefix: (uid: string) => string) {
    const uid = store.get(uidAtom);
    if (uid) {
      unbindAccount?.();
      store.set(filterOverrideAtom, {});
      store.set(supportMessageAtom, '');
      store.set(weekOffsetAtom, 0);
      store.set(unfilledWeekAtom, null);
      // An Undo or a blocked save would edit the next account's data.
      store.set(toastAtom, null);
      store.get(paywallPromptAtom)?.resolve(false);
      await Promise.all([
        credentials.set(null),
        persistence.removeKeys(getRemovedPrefix(uid)),
      ]);
    }
  }

  return {
    async restore() {
      const stored = await credentials.load();
      if (stored) {
        // The iOS keychain survives uninstalling; a new install starts signed out.
        const isNewInstall = await persistence.isEmpty();
        await (isNewInstall
          ? credentials.set(null)
          : openAccount(stored.profile));
      }
    },
    async signIn(result: SignInResult) {
      if (store.get(uidAtom) === result.profile.uid) {
        await credentials.set(result);
        applyProfile(store, result.profile);
        return;
      }
      await closeAccount(getCachePrefix);
      await credentials.set(result);
      await openAccount(result.profile);
    },
    /** Removes everything of the account from the device, unsent changes too. */
    signOut: () => closeAccount(getAccountPrefix),
    /** If the user declines, the unsent changes wait for the next sign-in. */
    async promptToSignInAgain() {
      if (!(await openPrompt(store, signInPromptAtom, 'expired'))) {
        await closeAccount(getCachePrefix);
      }
    },
  };
}
