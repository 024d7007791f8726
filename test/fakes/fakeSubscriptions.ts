import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';

const DAYS_LEFT_BY_STATE = { trial: 14, active: 30, lapsed: -1 };

/**
 * A store account. `initialState` is none, trial, active, lapsed or refused.
 * The test server accepts its receipts.
 */
export function createFakeSubscriptions(initialState = 'none') {
  const subscriptionId = randomUUID();
  let state = initialState;
  let period = 'monthly';

  const getExpiry = () =>
    state in DAYS_LEFT_BY_STATE
      ? addDays(new Date(), DAYS_LEFT_BY_STATE[state]).toISOString()
      : null;
  const createReceipt = () =>
    JSON.stringify({ subscriptionId, period, expiresAt: getExpiry() });

  function changeState(nextState) {
    if (state === 'refused') {
      throw new Error(`The store refuses the change to state ${nextState}`);
    }
    state = nextState;
  }

  return {
    getOffers: async () => ({ monthly: '€4.99', yearly: '€39.99' }),
    startTrial: async () => changeState('trial'),
    async purchase(purchasedPeriod) {
      changeState('active');
      period = purchasedPeriod;
      return createReceipt();
    },
    restore: async () =>
      ['active', 'lapsed'].includes(state) ? createReceipt() : null,
    getEntitlement: async () => ({
      active: ['trial', 'active'].includes(state),
      period: { trial: 'trial', active: period, lapsed: period }[state] ?? null,
      expiresAt: getExpiry(),
    }),
  };
}
