import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';
import {
  TRIAL_DAYS,
  type BillingPeriod,
  type Entitlement,
} from '@domain/account/types';
import type { Database } from '../db/connection';
import { purchases } from '../db/schema';
import { HttpError } from '../http/errors';
import { patchProfile, writeAccountData } from './profiles';

export interface VerifiedPurchase {
  /** The store's id of the subscription, constant across renewals. */
  subscriptionId: string;
  period: BillingPeriod;
  expiresAt: Date;
}

/** Checks `receipt` with the store. Resolves to null when it is not valid. */
export type VerifyPurchase = (
  receipt: string,
) => Promise<VerifiedPurchase | null>;

export function grantTrial(db: Database, uid: string): Promise<Entitlement> {
  return writeAccountData(db, uid, async (transaction, profile) => {
    if (profile.trialUsed) {
      throw new HttpError('trial_used', 'The account has used its trial');
    }
    if (profile.entitlement.active) {
      return profile.entitlement;
    }
    const { entitlement } = await patchProfile(transaction, uid, {
      trialUsed: true,
      entitlementPeriod: 'trial',
      entitlementExpiresAt: addHours(new Date(), TRIAL_DAYS * 24).toISOString(),
    });
    return entitlement;
  });
}

/** Replaces a trial at once, and never shortens a paid period. */
export function applyPurchase(
  db: Database,
  uid: string,
  { subscriptionId, period, expiresAt }: VerifiedPurchase,
): Promise<Entitlement> {
  return writeAccountData(db, uid, async (transaction, profile) => {
    await transaction
      .insert(purchases)
      .values({ subscriptionId, uid })
      .onConflictDoNothing();
    const [purchase] = await transaction
      .select()
      .from(purchases)
      .where(eq(purchases.subscriptionId, subscriptionId));
    if (purchase?.uid !== uid) {
      throw new HttpError(
        'purchase_refused',
        'receipt belongs to another account',
      );
    }
    const current = profile.entitlement;
    const entitlementExpiresAt = expiresAt.toISOString();
    const paidUntil = current.period === 'trial' ? null : current.expiresAt;
    if (paidUntil !== null && paidUntil > entitlementExpiresAt) {
      return current;
    }
    const { entitlement } = await patchProfile(transaction, uid, {
      entitlementPeriod: period,
      entitlementExpiresAt,
    });
    return entitlement;
  });
}
