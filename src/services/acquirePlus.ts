import type { BillingPeriod, Profile } from '@domain/account/types';
import type { Api } from './createApi';
import { hasErrorCode } from './requestError';
import type { Subscriptions } from './subscriptions';

export type PlusAction = 'trial' | 'restore' | BillingPeriod;

export class PurchaseError extends Error {
  readonly reason: 'refused' | 'nothingToRestore' | 'unconfirmed';

  constructor(reason: PurchaseError['reason']) {
    super(`Purchase failed: ${reason}`);
    this.reason = reason;
  }
}

async function startTrial(
  accountApi: Api['account'],
  subscriptions: Subscriptions | undefined,
): Promise<Profile> {
  try {
    await accountApi.startTrial();
  } catch (error) {
    // An attempt whose response was lost may have started the trial.
    const isGranted =
      hasErrorCode(error, 'trial_used') &&
      (await accountApi.readProfile()).entitlement.active;
    if (!isGranted) {
      throw error;
    }
  }
  // The server has granted the trial, whatever the store answers.
  await Promise.allSettled([subscriptions?.startTrial()]);
  return accountApi.readProfile();
}

async function purchasePeriod(
  accountApi: Api['account'],
  subscriptions: Subscriptions | undefined,
  period: BillingPeriod,
): Promise<Profile> {
  // Fails before any charge when the server could not take the receipt.
  const profile = await accountApi.readProfile();
  if (profile.entitlement.active && profile.entitlement.period === period) {
    return profile;
  }
  const receipt = await subscriptions?.purchase(period).catch(() => null);
  if (!receipt) {
    throw new PurchaseError('refused');
  }
  try {
    await accountApi.submitReceipt(receipt);
    return await accountApi.readProfile();
  } catch {
    // The store has charged by now, so the user must restore and not buy again.
    throw new PurchaseError('unconfirmed');
  }
}

async function restorePurchase(
  accountApi: Api['account'],
  subscriptions: Subscriptions | undefined,
): Promise<Profile> {
  const receipt = await subscriptions?.restore();
  if (receipt) {
    await accountApi.submitReceipt(receipt);
  }
  const profile = await accountApi.readProfile();
  if (!profile.entitlement.active || profile.entitlement.period === 'trial') {
    throw new PurchaseError('nothingToRestore');
  }
  return profile;
}

/** Resolves to the updated profile once the server reports Plus. */
export function acquirePlus(
  accountApi: Api['account'],
  subscriptions: Subscriptions | undefined,
  action: PlusAction,
): Promise<Profile> {
  switch (action) {
    case 'trial':
      return startTrial(accountApi, subscriptions);
    case 'restore':
      return restorePurchase(accountApi, subscriptions);
    default:
      return purchasePeriod(accountApi, subscriptions, action);
  }
}

/** Submits the receipt if the store knows of a paid period that `profile` lacks. */
export async function submitRenewal(
  accountApi: Api['account'],
  subscriptions: Subscriptions,
  profile: Profile,
): Promise<void> {
  const { active, period, expiresAt } = await subscriptions.getEntitlement();
  const isExtended = (expiresAt ?? '') > (profile.entitlement.expiresAt ?? '');
  if (active && period !== 'trial' && isExtended) {
    await restorePurchase(accountApi, subscriptions);
  }
}
