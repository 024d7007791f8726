import { createStore } from 'jotai';
import type { Device } from '@/device/types';
import { i18n } from '@/i18n';
import { createAuthorizedTransport } from '@/services/authorizedTransport';
import { createApi } from '@/services/createApi';
import { createCredentialStore } from '@/services/credentialStore';
import type { CreateSubscriptions } from '@/services/subscriptions';
import { createTransport } from '@/services/transport';
import { toastAtom } from '@/store/atoms/overlays';
import { createPersistence } from '@/sync/persistence';
import { createSyncScheduler } from '@/sync/scheduler';
import { deviceClockAtom, type Clock } from '@/sync/serverClock';
import { bindDeviceAtoms } from '@/sync/storedAtoms';
import { createSynchronizer } from '@/sync/synchronizer';
import { createAccountSession } from './accountSession';
import { handleRefusal } from './handleRefusal';

export interface RuntimeOptions {
  apiUrl: string;
  device: Device;
  /** Without it, the Paywall offers only the trial. */
  createSubscriptions?: CreateSubscriptions;
  /** Without it, About shows no link to a policy. */
  privacyPolicyUrl?: string;
  /** The clock that timestamps edits. Defaults to the system clock. */
  clock?: Clock;
}

export type Runtime = Awaited<ReturnType<typeof createRuntime>>;

/** Wires the store, the API and sync together, and loads the stored data. */
export async function createRuntime(options: RuntimeOptions) {
  const { apiUrl, device, clock } = options;
  const store = createStore();
  if (clock) {
    store.set(deviceClockAtom, clock);
  }
  const reportWriteError = () =>
    store.set(toastAtom, { message: i18n.t('sync.storageFailed') });
  const persistence = createPersistence(
    store,
    device.storage,
    reportWriteError,
  );
  const credentials = createCredentialStore(device.keychain, reportWriteError);
  const session = createAccountSession(store, persistence, credentials);
  const sendAnonymous = createTransport(apiUrl, store);
  const sendAuthorized = createAuthorizedTransport(
    sendAnonymous,
    credentials,
    session.promptToSignInAgain,
  );
  const api = createApi(sendAnonymous, sendAuthorized);
  const synchronize = createSynchronizer(store, api.sync, (changes, error) => {
    void handleRefusal(store, changes, error);
  });

  await bindDeviceAtoms(persistence);
  await session.restore();
  return {
    ...options,
    store,
    credentials,
    session,
    synchronize,
    scheduler: createSyncScheduler(store, synchronize),
    api,
  };
}
