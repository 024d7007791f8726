import { createHmac, randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { RESET_CODE_LENGTH } from '@domain/account/schemas';
import { findProfileRowByEmail } from '../account/profiles';
import { passwordResets } from '../db/schema';
import { getCurrentTimestamp } from '../db/schema/columns';
import { upsertRows } from '../db/upsert';
import type { Services } from '../services';

const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPTS = 5;

// Keyed, because a plain hash of six digits is reversed by enumeration.
function hashCode({ settings }: Services, code: string): string {
  return createHmac('sha256', settings.jwtSecret).update(code).digest('hex');
}

/** Mails a new code if `email` has an account, and does nothing otherwise. */
export async function sendResetCode(
  services: Services,
  email: string,
): Promise<void> {
  const profile = await findProfileRowByEmail(services.db, email);
  if (!profile) {
    return;
  }
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(
    RESET_CODE_LENGTH,
    '0',
  );
  const reset = {
    uid: profile.uid,
    codeHash: hashCode(services, code),
    attemptCount: 0,
    expiresAt: addMinutes(new Date(), CODE_LIFETIME_MINUTES).toISOString(),
  };
  await upsertRows(services.db, passwordResets, [passwordResets.uid], [reset]);
  await services.sendMail({
    to: email,
    subject: 'Reset your Lovage password',
    text: [
      `Your code is ${code}`,
      `Enter it in the Lovage app within ${CODE_LIFETIME_MINUTES} minutes.`,
      'If you did not ask for it, ignore this e-mail. Your password stays as it is.',
    ].join('\n\n'),
  });
}

/** Counts one attempt, and deletes the code if it is right. */
export async function consumeResetCode(
  services: Services,
  uid: string,
  code: string,
): Promise<boolean> {
  const attemptedRows = await services.db
    .update(passwordResets)
    .set({ attemptCount: sql`${passwordResets.attemptCount} + 1` })
    .where(
      and(
        eq(passwordResets.uid, uid),
        lt(passwordResets.attemptCount, MAX_ATTEMPTS),
        gt(passwordResets.expiresAt, getCurrentTimestamp()),
      ),
    )
    .returning();
  if (attemptedRows.length === 0) {
    return false;
  }
  const deletedRows = await services.db
    .delete(passwordResets)
    .where(
      and(
        eq(passwordResets.uid, uid),
        eq(passwordResets.codeHash, hashCode(services, code)),
      ),
    )
    .returning();
  return deletedRows.length > 0;
}
