import { eq } from 'drizzle-orm';
import {
  passwordChangeSchema,
  resetConfirmationSchema,
  resetRequestSchema,
} from '@domain/account/schemas';
import {
  findProfileRowByEmail,
  patchProfile,
  toProfile,
} from '../account/profiles';
import { passwordResets } from '../db/schema';
import { getErrorDetails } from '../errorDetails';
import { createInputError, HttpError } from '../http/errors';
import { parseBody } from '../http/input';
import { createRouter } from '../http/router';
import type { Services } from '../services';
import { requireSession } from './authentication';
import { hashPassword, verifyPassword } from './passwords';
import { consumeResetCode, sendResetCode } from './resetCodes';
import { createSession, endAllSessions } from './sessions';

export function createPasswordRoutes(services: Services) {
  const { db, rateLimiter, logger } = services;

  async function replacePassword(
    uid: string,
    password: string,
    keptSessionId?: string,
  ) {
    const passwordHash = await hashPassword(password);
    await db.transaction(async transaction => {
      await patchProfile(transaction, uid, { passwordHash });
      await endAllSessions(transaction, uid, keptSessionId);
      await transaction
        .delete(passwordResets)
        .where(eq(passwordResets.uid, uid));
    });
  }

  return createRouter()
    .post('/forgot-password', async context => {
      const { email } = await parseBody(context, resetRequestSchema);
      await rateLimiter.consume(context, 'resetPerIp');
      await rateLimiter.consume(context, 'resetPerAccount', email);
      // Not awaited: neither timing nor a mail error may reveal the account.
      sendResetCode(services, email).catch(error =>
        logger.error(
          { code: getErrorDetails(error).code },
          'reset mail failed',
        ),
      );
      return context.body(null, 204);
    })
    .post('/reset-password', async context => {
      const { email, code, password } = await parseBody(
        context,
        resetConfirmationSchema,
      );
      await rateLimiter.consume(context, 'resetPerIp');
      const row = await findProfileRowByEmail(db, email);
      if (!row || !(await consumeResetCode(services, row.uid, code))) {
        throw new HttpError('invalid_code', 'code is wrong or expired');
      }
      await replacePassword(row.uid, password);
      await rateLimiter.reset('signInPerAccount', email);
      const tokens = await createSession(services, row.uid);
      return context.json({ ...tokens, profile: toProfile(row) });
    })
    .post('/change-password', async context => {
      const { id: sessionId, profile } = requireSession(context);
      const body = await parseBody(context, passwordChangeSchema);
      await rateLimiter.consume(context, 'signInPerAccount', profile.email);
      const row = await findProfileRowByEmail(db, profile.email);
      if (!(await verifyPassword(row?.passwordHash, body.currentPassword))) {
        throw createInputError({
          currentPassword: 'This is not your current password',
        });
      }
      await replacePassword(profile.uid, body.password, sessionId);
      return context.body(null, 204);
    });
}
