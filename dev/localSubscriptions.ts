import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import uuid from 'react-native-uuid';
import { TRIAL_DAYS, type Entitlement } from '@domain/account/types';
import type { CreateSubscriptions } from '@/services/subscriptions';
import { getAccountPrefix } from '@/sync/storedAtoms';
import { decodeStoredValue, encodeStoredValue } from '@/sync/storedFormat';

interface LocalState extends Omit<Entitlement, 'active'> {
  isTrialUsed: boolean;
  receipt: string | null;
}

const PRICES = { monthly: '€4.99', yearly: '€39.99' };
const MONTH_COUNTS = { monthly: 1, yearly: 12 };
const INITIAL_STATE: LocalState = {
  period: null,
  expiresAt: null,
  isTrialUsed: false,
  receipt: null,
};

/** A store that charges nothing. The dev server accepts its receipts. */
export const createLocalSubscriptions: CreateSubscriptions = (uid, storage) => {
  const storageKey = `${getAccountPrefix(uid)}localSubscriptions`;
  let state: LocalState | undefined;

  async function readState() {
    state ??=
      decodeStoredValue<LocalState>(await storage.getItem(storageKey)) ??
      INITIAL_STATE;
    return state;
  }

  async function updateState(changes: Partial<LocalState>) {
    state = { ...(await readState()), ...changes };
    await storage.setItem(storageKey, encodeStoredValue(state));
  }

  async function getEntitlement() {
    const { period, expiresAt } = await readState();
    return {
      active: expiresAt !== null && new Date(expiresAt) > new Date(),
      period,
      expiresAt,
    };
  }

  return {
    getEntitlement,
    getOffers: async () => PRICES,
    async startTrial() {
      if (!(await readState()).isTrialUsed) {
        const expiresAt = addDays(new Date(), TRIAL_DAYS).toISOString();
        await updateState({ isTrialUsed: true, period: 'trial', expiresAt });
      }
    },
    async purchase(period) {
      const expiresAt = addMonths(
        new Date(),
        MONTH_COUNTS[period],
      ).toISOString();
      const receipt = JSON.stringify({
        subscriptionId: uuid.v4(),
        period,
        expiresAt,
      });
      await updateState({ period, expiresAt, receipt });
      return receipt;
    },
    async restore() {
      return (await getEntitlement()).active
        ? (await readState()).receipt
        : null;
    },
  };
};
