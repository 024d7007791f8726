import type { BillingPeriod, Entitlement } from '@domain/account/types';
import type { KeyValueStorage } from '@/device/types';

/** A store's billing. The server decides the tier from the receipts. */
export interface Subscriptions {
  /** Prices as the store formats them. */
  getOffers(): Promise<Record<BillingPeriod, string>>;
  /** Called after the server has granted the trial. */
  startTrial(): Promise<void>;
  /** Resolves to a receipt, and rejects when the store refuses the purchase. */
  purchase(period: BillingPeriod): Promise<string>;
  /** Resolves to the receipt of an active purchase, if the store knows one. */
  restore(): Promise<string | null>;
  getEntitlement(): Promise<Entitlement>;
}

export type CreateSubscriptions = (
  uid: string,
  storage: KeyValueStorage,
) => Subscriptions;
