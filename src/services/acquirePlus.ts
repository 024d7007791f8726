import type { BillingPeriod, Profile } from '@domain/account/types';
import type { Api } from './createApi';
import type { Subscriptions } from './subscriptions';

export type PlusAction = 'trial' | 'restore' | BillingPeriod;

export class PurchaseError extends Error {
  readonly reason: 'refused' | 'nothingToRestore' | 'unconfirmed';

  constructor(reason: PurchaseError['reason']) {
    super(`Purchase failed: ${reason}`);
    this.reason = reason;
  }
}

async function purchasePeriod(
  accountApi: Api['account'],
  subscriptions: Subscriptions | undefined,
  period: BillingPeriod,
) {
  const receipt = await subscriptions?.purchase(period).catch(() => null);
  if (!receipt) {
    throw new PurchaseError('refused');
  }
  // The store has charged by now, so the user must restore and not buy again.
  await accountApi.submitReceipt(receipt).catch(() => {
    throw new PurchaseError('unconfirmed');
  });
}

/** Resolves to the updated profile once the server reports Plus. */
export async function acquirePlus(
  accountApi: Api['account'],
  subscriptions: Subscriptions | undefined,
  action: PlusAction,
): Promise<Profile> {
  if (action === 'trial') {
    await accountApi.startTrial();
    // The server has granted the trial, whatever the store answers.
    await Promise.allSettled([subscriptions?.startTrial()]);
  } else if (action === 'restore') {
    const receipt = await subscriptions?.restore();
    if (receipt) {
      await accountApi.submitReceipt(receipt);
    }
  } else {
    // Fails before any charge when the server could not take the receipt.
    await accountApi.getProfile();
    await purchasePeriod(accountApi, subscriptions, action);
  }
  const profile = await accountApi.getProfile();
  const { active, period } = profile.entitlement;
  if (action === 'restore' && (!active || period === 'trial')) {
    throw new PurchaseError('nothingToRestore');
  }
  return profile;
}
