import { date, object, string } from 'yup';
import { BILLING_PERIODS } from '@domain/account/types';
import type { VerifyPurchase } from '../../server/account/entitlements';

const receiptSchema = object({
  subscriptionId: string().uuid().required(),
  period: string().oneOf(BILLING_PERIODS).required(),
  expiresAt: date().required(),
}).json();

/** Accepts the unsigned receipts of the local `Subscriptions`. */
export const verifyLocalPurchase: VerifyPurchase = receipt =>
  receiptSchema.validate(receipt).catch(() => null);
