import type { BillingPeriod } from '@domain/account/types';

/** What the local `Subscriptions` serialises as a receipt. */
export interface LocalReceipt {
  subscriptionId: string;
  period: BillingPeriod;
  expiresAt: string;
}
